import { postcodes, streetAddresses } from '@latchway/db/schema/places';
import type { PlaceFile } from '@latchway/places/place-files';
import type { KnownPostcode } from '@latchway/places/postcodes';
import type { KnownAddress } from '@latchway/places/streets';
import type { Point } from '@latchway/shared/rules/distance';
import { Injectable } from '@nestjs/common';
import { Database } from '../../infra/database/database.ts';
import { insertRows } from '../../infra/database/insert-rows.ts';
import { PlacesService } from './places.service.ts';

const BATCH = 2000;
const TAKE_NEW_POINT = 'do update set lat = excluded.lat, lng = excluded.lng';

// Postal files put every code of some cities on the city's centre, which says no more than its name.
const MARK_SHARED_POINTS = `
  update postcodes set precision = 'town'
  where precision <> 'town' and (country, lat, lng) in (
    select country, lat, lng from postcodes where country = any ($1::text[])
    group by country, lat, lng having count(distinct code) > 2)`;

const cellOf = ({ lat, lng }: Point): number =>
  Math.floor((lat + 90) * 100) * 36_001 + Math.floor((lng + 180) * 100);

/** One statement may not touch a row twice. */
const lastOfEach = <Row>(rows: Row[], identify: (row: Row) => string): Row[] => [
  ...new Map(rows.map((row) => [identify(row), row])).values(),
];

interface PointSum extends Point {
  code: string;
  place: string;
  count: number;
}

/** Loading a file again updates its rows, so an interrupted load can simply be repeated. */
@Injectable()
export class PlaceLoader {
  constructor(
    private readonly db: Database,
    private readonly places: PlacesService,
  ) {}

  async load(file: PlaceFile, onProgress: () => void = () => {}) {
    const totals = { postcodes: 0, addresses: 0, skipped: 0 };
    const countries = new Set<string>();
    const sums = new Map<string, PointSum>();
    const [codes, addresses]: [KnownPostcode[], KnownAddress[]] = [[], []];
    const flush = async () => {
      for (const { country } of codes) countries.add(country);
      totals.postcodes += await this.savePostcodes(codes.splice(0));
      totals.addresses += await this.saveAddresses(addresses.splice(0));
      onProgress();
    };

    for await (const row of file.rows()) {
      if (row.kind === 'unusable') totals.skipped += 1;
      else if (row.kind === 'postcode') codes.push(row.postcode);
      else {
        addresses.push(row.address);
        if (row.postcode) addTo(sums, row.postcode, row.town, row.address);
      }
      if (codes.length + addresses.length >= BATCH) await flush();
    }
    // A postcode lies in the middle of its addresses.
    for (const { code, place, lat, lng, count } of sums.values()) {
      const middle = { lat: lat / count, lng: lng / count };
      const { country } = await this.places.describe(middle);
      if (country) codes.push({ ...middle, code, country, place, precision: 'postcode' });
      if (codes.length >= BATCH) await flush();
    }
    await flush();
    await this.db.query({ text: MARK_SHARED_POINTS }, [[...countries]]);
    await this.db.query({ text: 'analyze postcodes, street_addresses' });
    return totals;
  }

  private async savePostcodes(rows: KnownPostcode[]): Promise<number> {
    const distinct = lastOfEach(rows, ({ code, country, place }) => `${code} ${country} ${place}`);
    const upsert = `on conflict (code, country, place) ${TAKE_NEW_POINT}, precision = excluded.precision`;
    if (distinct.length > 0) await this.db.query(...insertRows(postcodes, distinct, upsert));
    return rows.length;
  }

  private async saveAddresses(rows: KnownAddress[]): Promise<number> {
    const placed = rows.map((row) => ({ ...row, cell: cellOf(row) }));
    const distinct = lastOfEach(placed, ({ key, cell }) => `${key} ${cell}`);
    if (distinct.length > 0)
      await this.db.query(
        ...insertRows(streetAddresses, distinct, `on conflict (key, cell) ${TAKE_NEW_POINT}`),
      );
    return rows.length;
  }
}

function addTo(
  sums: Map<string, PointSum>,
  code: string,
  place: string,
  { lat, lng }: Point,
): void {
  const key = `${code} ${place}`;
  const sum = sums.get(key) ?? { code, place, lat: 0, lng: 0, count: 0 };
  sums.set(key, { code, place, lat: sum.lat + lat, lng: sum.lng + lng, count: sum.count + 1 });
}
