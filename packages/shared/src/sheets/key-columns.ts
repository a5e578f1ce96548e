import type { ColumnHints } from './columns.ts';

const names = (...lists: string[]): string[] => lists.flatMap((list) => list.split(', '));

/** What offices call each column: English first, then French, Spanish, German, Italian and Portuguese. */
export const KEY_COLUMNS = {
  label: {
    names: names(
      'label, key label, key name, key, keys, key description, key title, key set, name, key ref, key reference',
      'key id, key no, key nr, key number, key code, description, title, reference, ref',
      'libellé, clé, clés, clef, nom de la clé, nom, désignation, étiquette',
      'etiqueta, llave, llaves, nombre de la llave, nombre, descripción',
      'Bezeichnung, Schlüssel, Schluessel, Schlüsselname, Schlüsselbezeichnung, Schlüsselnummer, Beschreibung',
      'etichetta, chiave, chiavi, nome chiave, nome, descrizione',
      'chave, chaves, nome da chave, designação, descrição',
    ),
    pattern: /label|^key.*(name|desc)|nameofkey/,
  },
  property: {
    names: names(
      'property, property name, properties, building, building name, premises, site, site name, listing',
      'house, block, development, apartment, flat, unit, property ref, property reference, property id',
      'bien, propriété, logement, immeuble, propiedad, inmueble, vivienda, edificio',
      'Objekt, Immobilie, Liegenschaft, Gebäude, Wohnung, immobile, proprietà, imóvel, propriedade',
    ),
    pattern: /^(property|building)(?!.*(addr|manager|type|owner|status|postcode|town|city))/,
  },
  address: {
    names: names(
      'address, property address, full address, street address, postal address, addr, adress',
      'address 1, address line 1, street, location',
      'adresse, dirección, domicilio, Anschrift, Straße, indirizzo, morada, endereço',
    ),
    pattern: /^(?!.*(mail|owner|landlord|tenant|2|3)).*address/,
  },
  addressLine2: {
    names: names(
      'address 2, address line 2, complément d’adresse, Adresszusatz, dirección 2, indirizzo 2, morada 2',
    ),
  },
  town: {
    names: names(
      'town, city, town/city, city/town, ville, ciudad, Ort, Stadt, città, cidade, localidade',
    ),
  },
  postcode: {
    names: names(
      'postcode, postal code, zip, zip code, eircode, code postal, código postal, PLZ, Postleitzahl, CAP',
    ),
  },
  fobUid: {
    names: names(
      'fob UID, UID, fob, fob ID, fob no, fob nr, fob number, fob code, fob serial, key fob, tag UID, NFC UID',
      'NFC, NFC ID, NFC tag, RFID, RFID tag, tag ID, chip, chip ID, serial number, serial',
      'badge, llavero, llavero NFC, Schlüsselanhänger, Anhänger, Transponder, porta-chaves, porta-chaves NFC',
    ),
    pattern: /^(?!.*(type|kind|colou?r)).*(fob|nfc|rfid)|^uid|[^g]uid$/,
  },
  // Shops see this, so a column merely called "Description", which may name the address, isn't taken.
  description: {
    names: names('appearance, aspect, aspecto, Aussehen, aspetto, aspeto'),
  },
  tags: {
    names: names(
      'tags, tag, categories, category, groups, group, labels, mots-clés, étiquettes, etiquetas, Schlagwörter, etichette, categorie',
    ),
  },
  hook: {
    names: names(
      'hook, hook no, hook number, peg, peg no, cabinet position, crochet, gancho, Haken, gancio',
    ),
    pattern: /hook/,
  },
  ownerReference: {
    names: names(
      'owner reference, owner ref, landlord reference, landlord ref, client ref, owner, landlord',
      'référence du propriétaire, propriétaire, referencia del propietario, propietario, Eigentümerreferenz, Eigentümer',
      'riferimento del proprietario, referência do proprietário, proprietario',
    ),
  },
  keyCount: {
    names: names(
      'key count, number of keys, no of keys, keys in set, quantity, qty, count, copies',
      'nombre de clés, número de llaves, Anzahl Schlüssel, Anzahl, numero di chiavi, número de chaves',
    ),
  },
  alarmNote: {
    names: names(
      'alarm note, alarm code note, alarm code, alarm, code alarme, alarme, alarma, Alarmcode, allarme',
    ),
    pattern: /al+arm/,
  },
} satisfies ColumnHints<string>;

export type KeyColumn = keyof typeof KEY_COLUMNS;
