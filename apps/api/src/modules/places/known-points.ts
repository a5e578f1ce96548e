import { parseAddress } from '@latchway/places/address';
import { addressKeysIn, postcodeKeysIn, type SearchOptions } from '@latchway/places/geocoder';
import type { KnownPostcode } from '@latchway/places/postcodes';
import type { KnownAddress } from '@latchway/places/streets';
import type { Database } from '../../infra/database/database.ts';

// A store stands in for a postcode only where no loaded file has a better point for it.
const POSTCODES = {
  name: 'known_postcodes',
  text: `
    with loaded as (select * from postcodes where code = any ($1::text[]))
    select code, country, place, lat, lng, precision from loaded
    union all
    select code, country, '', avg(lat), avg(lng), 'postcode'
    from stores, unnest(postcodes) as code
    where postcodes && $1::text[] and code = any ($1::text[])
    group by code, country
    having (code, country) not in (select code, country from loaded where precision <> 'town')`,
};

const ADDRESSES = {
  name: 'known_addresses',
  text: 'select key, line, lat, lng from street_addresses where key = any ($1::text[])',
};

const ANY_ADDRESS = { name: 'any_address', text: 'select key from street_addresses limit 1' };

function indexBy<Row>(rows: Row[], keyOf: (row: Row) => string): (key: string) => Row[] {
  const index = new Map<string, Row[]>();
  for (const row of rows) {
    const key = keyOf(row);
    if (!index.get(key)?.push(row)) index.set(key, [row]);
  }
  return (key) => index.get(key) ?? [];
}

/** For each text, the loaded points and our own stores' points that may apply to it. */
export async function knownPoints(
  db: Database,
  texts: readonly string[],
): Promise<Pick<SearchOptions, 'parsed' | 'postcodes' | 'addresses'>[]> {
  // A text has some fifteen address keys, which are worth making only if a file of streets is loaded.
  const hasStreets = (await db.asSystem(() => db.query(ANY_ADDRESS))).rows.length > 0;
  const wanted = texts.map(parseAddress).map((parsed) => ({
    parsed,
    postcodes: postcodeKeysIn(parsed),
    addresses: hasStreets ? addressKeysIn(parsed) : [],
  }));
  const select = async <Row>(statement: typeof POSTCODES, keys: string[]) =>
    keys.length
      ? (await db.asSystem(() => db.query<Row>(statement, [[...new Set(keys)]]))).rows
      : [];
  const postcodes = await select<KnownPostcode>(
    POSTCODES,
    wanted.flatMap((keys) => keys.postcodes),
  );
  const addresses = await select<KnownAddress>(
    ADDRESSES,
    wanted.flatMap((keys) => keys.addresses),
  );
  const [withCode, withKey] = [
    indexBy(postcodes, ({ code }) => code),
    indexBy(addresses, ({ key }) => key),
  ];
  return wanted.map((keys) => ({
    parsed: keys.parsed,
    postcodes: keys.postcodes.flatMap(withCode),
    addresses: keys.addresses.flatMap(withKey),
  }));
}
