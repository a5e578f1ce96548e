import type { StoreColumn } from '../contracts/network.ts';
import type { ColumnHints } from './columns.ts';

const named = (list: string) => ({ names: list.split(', ') });

export const STORE_COLUMN_HINTS: ColumnHints<StoreColumn> = {
  name: named('name, store name, store, shop, nom, nombre, nome'),
  kind: named('kind, type, tipo, Art, Typ'),
  address: named('address, adresse, dirección, indirizzo, morada'),
  country: named('country, country code, pays, país, Land, paese'),
  lat: named('latitude, lat, latitud, Breitengrad, latitudine'),
  lng: named('longitude, lng, lon, long, longitud, Längengrad, longitudine'),
  capacity: named('capacity, spots, slots, capacité, capacidad, Kapazität, capienza, capacidade'),
  hours: named('opening hours, hours, horaires, horario, Öffnungszeiten, orari'),
  accessNotes: named('access notes, notes, access, accès, acceso, Zugang, accesso, acesso'),
  partnerEmail: { ...named('partner email, email'), pattern: /mail|correo/ },
};
