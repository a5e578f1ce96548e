import { distanceBetween, type Point } from '@latchway/shared/rules/distance';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { parseAddress } from './address.ts';
import { addressKeysIn, Geocoder, postcodeKeysIn } from './geocoder.ts';
import { postcodesOf, type KnownPostcode } from './postcodes.ts';
import { addressKey } from './streets.ts';

let geocoder: Geocoder;
beforeAll(async () => {
  geocoder = await Geocoder.open();
}, 300_000);

const kmFrom = (match: Point | undefined, lat: number, lng: number) =>
  match ? distanceBetween(match, { lat, lng }) / 1000 : Infinity;

describe('addresses as people write them', () => {
  it.each([
    ['Rua Augusta 100, 1100-053 Lisboa', 38.72, -9.13, 'town'],
    ['rua augusta 100 lisbon portugal', 38.72, -9.13, 'town'],
    ['Marienplatz 8, 80331 MÜNCHEN', 48.14, 11.58, 'town'],
    ['Marienplatz 8 Muenchen', 48.14, 11.58, 'town'],
    ['東京都渋谷区神宮前1-2-3', 35.66, 139.7, 'district'],
    ['Москва, Тверская 1', 55.75, 37.62, 'town'],
    ['Oxford Street, London', 51.51, -0.13, 'town'],
    ['Soho, London', 51.51, -0.135, 'district'],
    ['12 rue de Lyon 75012 Paris', 48.84, 2.39, 'district'],
    ['Calle de Toledo 5 Madrid', 40.42, -3.7, 'town'],
    ['Paris TX', 33.66, -95.56, 'town'],
    ['Newark, New Jersey', 40.74, -74.17, 'town'],
    ['350 5th Ave, New York, NY 10118', 40.75, -73.99, 'postcode'],
    ['10115 Berlin', 52.52, 13.41, 'town'],
    ['90210', 34.09, -118.41, 'postcode'],
    ['m5v 3l9', 43.64, -79.4, 'postcode'],
    ['EH1 1YZ', 55.95, -3.2, 'town'],
    ['Hauptstraße 1, 35037 Nirgendweiler, Deutschland', 50.59, 8.68, 'town'],
    ['Barcelna', 41.39, 2.16, 'town'],
  ])('%s', (text, lat, lng, precision) => {
    const [best] = geocoder.search(text);
    expect(kmFrom(best, lat, lng)).toBeLessThan(5);
    expect(best!.precision).toBe(precision);
  });

  it.each([
    ['a street’s language, for an unknown village', 'Mühlweg 1, 80999 Nirgendweiler', 48.14, 11.58],
    ['a street’s language, between namesakes', 'Calle Real 8, 10200 Trujillo', 39.46, -5.88],
    ['a Dutch postcode alone', '1012 AB', 52.37, 4.89],
    ['a Japanese postcode alone', '150-0001', 35.66, 139.7],
    ['a street named like a city', 'Valencia 3, 45800 Quintanar de la Orden', 39.59, -3.04],
    ['a street with an ordinal', '5 Zhongshan 1st Road, Kaohsiung', 22.62, 120.31],
    ['a postcode of another country', 'Main Street, Baltimore, T23 AE12', 51.9, -8.47],
    ['a state that the namesake is not in', '1 Hill Road, Bendigo QLD 4000', -27.47, 153.03],
    ['a state that is also a country code', '1 Hill Road, Nowhereton SA 5000', -34.93, 138.6],
    ['a district named like a far city', 'Pa Tan, Chiang Mai', 18.79, 98.98],
    ['a Korean city with its suffix', '1, Jungang-ro, Andong-si 36700', 36.57, 128.72],
    ['half of a merged municipality', 'Leidschendam', 52.08, 4.38],
    ['a country before the postcode', 'CH-8001', 47.37, 8.55],
  ])('reads %s', (_, text, lat, lng) => {
    expect(kmFrom(geocoder.search(text)[0], lat, lng)).toBeLessThan(6);
  });

  it('offers choices for an ambiguous name, the nearby one first', () => {
    expect(geocoder.search('Springfield').length).toBeGreaterThan(2);
    const [best] = geocoder.search('Cambridge', { near: { lat: 42.36, lng: -71.06 } });
    expect(best).toMatchObject({ country: 'US', timezone: 'America/New_York' });
  });

  it('completes the last word only when suggesting', () => {
    expect(geocoder.search('Rua Augusta 1, Lisb', { suggest: true })[0]).toMatchObject({
      country: 'PT',
      completion: 'Rua Augusta 1, Lisbon',
    });
    expect(geocoder.search('Lisb')).toEqual([]);
  });

  it.each([
    'asdf qwer',
    'the quick brown fox',
    '123 Fake Street',
    '123 Fake Street, Nowhereton 1234',
    'xyzzy 12345',
    'London Road',
    '',
    ',,,',
    'https://maps.app.goo.gl/paris',
    '91.5, 10.0',
  ])('finds nothing for “%s”', (text) =>
    expect(geocoder.search(text, { suggest: true })).toEqual([]),
  );

  it('never throws', () => {
    const piece = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom(
        'Paris',
        ',',
        '+',
        '%',
        'rue',
        'St',
        '75011',
        'XX2X+XX',
        'geo:',
        'CFX2X2X2+X2',
      ),
    );
    fc.assert(
      fc.property(fc.array(piece, { maxLength: 8 }), (pieces) => {
        geocoder.search(pieces.join(' '), { suggest: true });
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('exact points', () => {
  it.each([
    '38.71381, -9.13939',
    '38,71381 -9,13939',
    '38°42\'49.7"N 9°08\'21.8"W',
    '8CCGPV76+G6',
    'PV76+G6 Lisboa',
    'https://www.google.com/maps/place/Rossio/@38.7,-9.1,17z/data=!3d38.71381!4d-9.13939',
    'https://maps.apple.com/?ll=38.71381%2C-9.13939&q=Rossio',
    'https://www.openstreetmap.org/#map=19/38.71381/-9.13939',
    'geo:38.71381,-9.13939',
  ])('%s', (text) => {
    const [best] = geocoder.search(text);
    expect(kmFrom(best, 38.71381, -9.13939)).toBeLessThan(0.03);
    expect(best).toMatchObject({ precision: 'exact', country: 'PT', timezone: 'Europe/Lisbon' });
  });

  it('tells zones apart across a border', () => {
    expect(geocoder.zoneAt({ lat: 42.047, lng: -8.644 }, 'ES')).toBe('Europe/Madrid');
    expect(geocoder.zoneAt({ lat: 42.028, lng: -8.642 }, 'PT')).toBe('Europe/Lisbon');
  });
});

describe('points beyond the bundled ones', () => {
  const text = 'Weserstraße 12, 12047 Berlin';
  const neukoelln: KnownPostcode = {
    code: '12047',
    country: 'DE',
    place: 'Berlin',
    lat: 52.49,
    lng: 13.428,
    precision: 'postcode',
  };

  it('prefers a known postcode to the town centre, unless it is a shared centre point', () => {
    expect(postcodeKeysIn(parseAddress(text))).toContain('12047');
    expect(geocoder.search(text, { postcodes: [neukoelln] })[0]).toMatchObject({
      lat: 52.49,
      precision: 'postcode',
    });
    expect(
      geocoder.search(text, { postcodes: [{ ...neukoelln, precision: 'town' }] })[0]!.precision,
    ).toBe('town');
  });

  it('takes a street address only in the town that was named', () => {
    const key = addressKey('12', 'Weserstr.');
    const [berlin, bremen] = [
      { key, line: 'Weserstr. 12', lat: 52.488, lng: 13.429 },
      { key, line: 'Weserstr. 12', lat: 53.17, lng: 8.62 },
    ];
    expect(addressKeysIn(parseAddress(text))).toContain(key);
    expect(geocoder.search(text, { addresses: [bremen, berlin] })[0]).toMatchObject({
      lat: 52.488,
      precision: 'address',
    });
    expect(geocoder.search(text, { addresses: [bremen] })[0]!.precision).toBe('town');
  });

  it('reads the postcode, not the house number, from a store’s address', () => {
    expect(postcodesOf('12 Old Street, London EC1V 9BE', 'GB')).toEqual(['EC1V9BE', 'EC1V']);
    expect(postcodesOf('12240 Main St, Austin, TX 78701', 'US')).toEqual(['78701']);
    expect(postcodesOf('12240 Main St, Austin', 'US')).toEqual([]);
  });
});

it('knows countries by code and by name', () => {
  expect(
    ['gb', 'UK', 'United Kingdom', 'Deutschland', 'Finland', 'Atlantis'].map((name) =>
      geocoder.countryCode(name),
    ),
  ).toEqual(['GB', 'GB', 'GB', 'DE', 'FI', null]);
});
