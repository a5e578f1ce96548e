import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { PlaceFile } from '@latchway/places/place-files';
import { geocode } from '@latchway/shared/contracts/places';
import { createProperty } from '@latchway/shared/contracts/properties';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { openShop } from '../../../test/bookings.ts';
import { startServer, type TestServer } from '../../../test/harness.ts';
import { Database } from '../../infra/database/database.ts';
import { PlaceLoader } from './place-loader.service.ts';
import { PlacesService } from './places.service.ts';

let server: TestServer;
let folder: string;
beforeAll(async () => {
  server = await startServer();
  folder = await mkdtemp(join(tmpdir(), 'places-'));
});
afterAll(() => Promise.all([server.stop(), rm(folder, { recursive: true })]));

const best = async (q: string) => (await server.anonymous.call(geocode, { q })).items[0];

async function load(content: string | Buffer) {
  const path = join(folder, 'places');
  await writeFile(path, content);
  const file = await PlaceFile.open(path);
  return server.app.get(Database).inBackground(() => server.app.get(PlaceLoader).load(file));
}

const postalFile = (...rows: [string, string, string, number, number][]) =>
  rows
    .map(([country, code, place, lat, lng]) =>
      [country, code, place, '', '', '', '', '', '', lat, lng, 4].join('\t'),
    )
    .join('\n');

it('finds a town with its zone and precision, and names the country in the caller’s language', async () => {
  const { items } = await server.anonymous.call(
    geocode,
    { q: 'Rua Augusta 1, Lisboa' },
    { 'accept-language': 'it' },
  );
  expect(items[0]).toMatchObject({
    label: 'Lisbon, Portogallo',
    country: 'PT',
    timezone: 'Europe/Lisbon',
    precision: 'town',
  });
  expect(await best('qwxz vbnm')).toBeUndefined();
  expect((await server.anonymous.attempt(geocode, { q: ' ' })).status).toBe(400);
});

it('locates a property from its address, and keeps one that can’t be located', async () => {
  const host = await server.signUp();
  expect(await host.call(createProperty, { name: 'Flat', address: '東京都新宿区' })).toMatchObject({
    timezone: 'Asia/Tokyo',
  });
  expect(await host.call(createProperty, { name: 'Flat', address: 'qwxz' })).toMatchObject({
    lat: null,
  });
  expect(
    await host.call(createProperty, { name: 'Flat', address: 'qwxz', lat: 27.7, lng: 85.3 }),
  ).toMatchObject({ timezone: 'Asia/Kathmandu', precision: 'exact' });
});

it('locates many addresses at once, in the hinted country', async () => {
  const places = await server.app
    .get(PlacesService)
    .locateAll(['1 High St, Perth', 'qwxz', '1 High St, Perth'], 'GB');
  expect(places.map((place) => place?.country)).toEqual(['GB', undefined, 'GB']);
});

it('learns a postcode from a store that has it', async () => {
  const address = '9 Mare Street, London E8 3QE';
  expect((await best(address))!.precision).toBe('town');
  await openShop(server, { address: '140 Wilton Way, London E8 1BG', lat: 51.546, lng: -0.061 });
  expect(await best(address)).toMatchObject({ lat: 51.546, lng: -0.061, precision: 'postcode' });
});

it('loads a gzipped postal file, twice over, and treats a shared centre point as the town', async () => {
  const file = gzipSync(
    postalFile(
      ['DE', '12047', 'Berlin', 52.49, 13.428],
      ['DE', '99999', 'Nowhere', 999, 0],
      ...['00118', '00119', '00120'].map((code): [string, string, string, number, number] => [
        'IT',
        code,
        'Roma',
        41.89,
        12.48,
      ]),
    ),
  );
  await load(file);
  expect(await load(file)).toEqual({ postcodes: 4, addresses: 0, skipped: 1 });
  expect(await best('Weserstraße 12, 12047 Berlin')).toMatchObject({
    lat: 52.49,
    precision: 'postcode',
  });
  expect(await best('12047 Deutschland')).toMatchObject({ lat: 52.49 });
  expect((await best('Via Appia 3, 00118 Roma'))!.precision).toBe('town');
});

it('loads OpenAddresses rows as street addresses and postcode centres', async () => {
  const rows = [
    '\uFEFFLON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE,ID,HASH',
    '4.8800,52.3700,263,Prinsengracht,,Amsterdam,,,1016GV,,a',
    '4.8800,52.3700,263,Prinsengracht,"2, rear",Amsterdam,,,1016GV,,b',
    '4.8830,52.3730,265,Prinsengracht,,Amsterdam,,,1016GV,,c',
    ',,267,Prinsengracht,,Amsterdam,,,1016GV,,d',
  ];
  expect(await load(rows.join('\r\n'))).toEqual({ postcodes: 1, addresses: 3, skipped: 1 });
  expect(await best('Prinsengracht 265, Amsterdam')).toMatchObject({
    lat: 52.373,
    precision: 'address',
  });
  expect(await best('Prinsengracht 999, 1016 GV Amsterdam')).toMatchObject({
    lat: expect.closeTo(52.371, 4),
    precision: 'postcode',
  });
});

it('loads a file that a spreadsheet saved with semicolons, decimal commas and mixed line ends', async () => {
  const file =
    'LON;LAT;NUMBER;STREET\r\n11,5755;48,1374;8;Marienplatz\n13,7373;51,0504;1;Altmarkt\r\n';
  expect(await load(file)).toEqual({ postcodes: 0, addresses: 2, skipped: 0 });
  expect(await best('Altmarkt 1, Dresden')).toMatchObject({ lat: 51.0504, lng: 13.7373 });
});

it('refuses a file of another kind, an empty one and a truncated one', async () => {
  await expect(load('name,age\nAna,3\n')).rejects.toThrow('neither');
  await expect(load('')).rejects.toThrow('empty');
  await expect(
    load(gzipSync(postalFile(['DE', '12049', 'Berlin', 52.47, 13.42])).subarray(0, 20)),
  ).rejects.toThrow('unexpected end');
});
