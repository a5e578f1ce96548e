import { readFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { startServer, type Client, type TestServer } from '@latchway/api/test/harness';
import { importKeys } from '@latchway/shared/contracts/imports';
import { listKeys } from '@latchway/shared/contracts/keys';
import type { Page } from 'playwright-core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  expectAccessible,
  fill,
  openWindow,
  screenshot,
  see,
  seeNo,
  tap,
  textOf,
} from './support/window.ts';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

const sample = (name: string) =>
  readFileSync(new URL(`../packages/shared/src/sheets/samples/${name}`, import.meta.url));
const expected: Record<string, { rows: { label: string }[]; errorRows: number[] }> = JSON.parse(
  sample('expected.json').toString(),
);

async function choose(page: Page, name: string, content: Buffer | string) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tap(page, 'Choose a file'),
  ]);
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}

async function downloaded(page: Page, button: string) {
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, button)]);
  return readFile(await download.path());
}

async function keysOf(client: Client) {
  const { items } = await client.call(listKeys, { sort: 'label' });
  return items.map((key) => ({
    label: key.label,
    property: key.propertyName,
    address: key.propertyAddress || null,
    fobUid: key.fobUid,
  }));
}

async function undo(page: Page) {
  await tap(page, 'Undo');
  await tap(page, 'Remove the keys');
  await see(page, 'Recent imports');
}

test.each(['phone', 'desk'] as const)(
  'acceptance 10 on a %s: three keys are created and one row error is shown',
  async (size) => {
    const manager = await server.signUp('office');
    const page = await openWindow(server, '/import', { as: manager, size });
    await choose(page, 'keys.csv', sample('missing-label.csv'));
    await see(page, 'Match the columns');
    await screenshot(page, `import-columns-${size}`);
    await tap(page, 'Preview');
    await see(page, '3 keys will be created');
    await expectAccessible(page);
    await screenshot(page, `import-preview-${size}`);
    await tap(page, 'Confirm');

    await see(page, '3 keys created');
    await see(page, 'The label is missing');
    await screenshot(page, `import-result-${size}`);
    expect(await keysOf(manager)).toHaveLength(3);
    expect(String(await downloaded(page, 'Download rejected rows'))).toContain(
      '"","Mill House","","","3","The label is missing"',
    );

    await undo(page);
    await see(page, 'Undone');
    await screenshot(page, `import-start-${size}`);
    expect(await keysOf(manager)).toEqual([]);
  },
);

test('every sample file gives its keys and its rejected rows', async () => {
  const manager = await server.signUp('office');
  const page = await openWindow(server, '/import', { as: manager, size: 'desk' });
  for (const [name, { rows, errorRows }] of Object.entries(expected)) {
    await choose(page, name, sample(name));
    await tap(page, 'Preview');
    await tap(page, 'Confirm');
    await see(page, `${rows.length} keys created`);
    const keys = await keysOf(manager);
    expect(keys, name).toHaveLength(rows.length);
    expect(keys, name).toEqual(expect.arrayContaining(rows));
    const shown = await textOf(page, /^Row \d+/).allInnerTexts();
    expect(
      shown.map((text) => Number(/\d+/.exec(text))),
      name,
    ).toEqual(errorRows);
    await undo(page);
  }
});

test('unknown columns are mapped by hand, a row is fixed in place, and a second upload warns', async () => {
  const manager = await server.signUp('office');
  const page = await openWindow(server, '/import', { as: manager, size: 'desk' });
  await choose(page, 'notes.csv', '%PDF-1.7');
  await see(page, 'This file is not a spreadsheet');

  await choose(page, 'keys.csv', 'Bunch;Building\nFront;Mill House\n;Old Dairy\n');
  await see(page, 'Choose the column that holds each key’s label.');
  await tap(page, /^What “Bunch” holds/);
  await tap(page, 'Label');
  await tap(page, 'Preview');
  await tap(page, /The label is missing/);
  await screenshot(page, 'import-row-desk');
  await fill(page, 'Label', 'Cellar');
  await tap(page, 'Save');
  await seeNo(page, 'The label is missing');
  await tap(page, 'Confirm');
  await see(page, '2 keys created');

  await tap(page, 'Import another file');
  await choose(
    page,
    'keys.csv',
    'Label;Property\nFront;Mill House\nCellar;Old Dairy\nLoft;Old Dairy\n',
  );
  await tap(page, 'Preview');
  await see(page, '2 rows are keys you already have');
  await screenshot(page, 'import-repeat-desk');
  await tap(page, 'Confirm');
  await see(page, '1 key created');
  expect((await keysOf(manager)).map(({ label }) => label)).toEqual(['Cellar', 'Front', 'Loft']);
});

test('keys that a colleague adds after the preview are not made twice', async () => {
  const manager = await server.signUp('office');
  const page = await openWindow(server, '/import', { as: manager });
  await choose(page, 'keys.csv', 'Label,Property\nGarage,Mill\nGarage,Mill\nLoft,Mill\n');
  await tap(page, 'Preview');
  await see(page, /3 keys will be created/);
  await manager.call(importKeys, { rows: [{ label: 'Garage', property: 'Mill' }] });
  await tap(page, 'Confirm');
  await see(page, 'Someone has just added some of these keys');
  await screenshot(page, 'import-overtaken-phone');
  await tap(page, 'Try again');
  await see(page, /2 keys will be created/);
  await tap(page, 'Confirm');
  await see(page, '2 keys created');
  expect((await keysOf(manager)).map(({ label }) => label)).toEqual(['Garage', 'Garage', 'Loft']);
});

test('a list of bare addresses names its properties, and is known when it comes again', async () => {
  const manager = await server.signUp('office');
  const page = await openWindow(server, '/import', { as: manager });
  const file = 'Key No,Address,Postcode\n101,1 Mare Street,E8 3RH\n102,2 Mare Street,E8 3RH\n';
  await choose(page, 'keys.csv', file);
  await tap(page, 'Preview');
  await see(page, '2 rows have an address but no property name');
  await screenshot(page, 'import-unnamed-phone');
  await tap(page, 'Use the address as the name');
  await tap(page, 'Confirm');
  await see(page, '2 keys created');
  expect(await keysOf(manager)).toMatchObject([
    { label: '101', property: '1 Mare Street', address: '1 Mare Street, E8 3RH' },
    { label: '102', property: '2 Mare Street' },
  ]);

  await tap(page, 'Import another file');
  await choose(page, 'keys.csv', file);
  await tap(page, 'Preview');
  await see(page, '2 rows are keys you already have');
});

test('5,000 rows are previewed in a virtualised list, imported across a lost answer, and exported', async () => {
  const manager = await server.signUp('office');
  const page = await openWindow(server, '/import', { as: manager, size: 'desk' });
  const lines = Array.from({ length: 5000 }, (_, index) => `Bunch ${index},Flat ${index % 100}`);
  await choose(page, 'keys.csv', ['Label,Property', ...lines].join('\n'));
  await tap(page, 'Preview');
  await see(page, '5,000 keys will be created');
  expect(await textOf(page, /^Bunch \d+$/).count()).toBeLessThan(200);

  // The third part reaches the server, but its answer is lost.
  let parts = 0;
  await page.route('**/v1/import', async (route) => {
    if (++parts !== 3) return route.continue();
    await route.fetch();
    await route.abort();
  });
  await tap(page, 'Confirm');
  await see(page, 'The rows imported so far are saved');
  await see(page, 'Rows imported: 1,000 of 5,000');
  await screenshot(page, 'import-stopped-desk');
  await tap(page, 'Try again');
  await see(page, '5,000 keys created');
  await tap(page, 'See the keys');

  await tap(page, 'Export');
  await tap(page, /^CSV/);
  expect(
    String(await downloaded(page, 'Download'))
      .trim()
      .split('\r\n'),
  ).toHaveLength(5001);
});
