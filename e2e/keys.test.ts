import { randomUUID } from 'node:crypto';
import { openCabinet } from '@latchway/api/test/cabinet';
import { startServer, type Client, type TestServer } from '@latchway/api/test/harness';
import { moveKeys } from '@latchway/shared/contracts/fobs';
import { createKey, getKey, listKeys } from '@latchway/shared/contracts/keys';
import { createProperty } from '@latchway/shared/contracts/properties';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { expectAccessible, fill, openWindow, see, seeNo, tap } from './support/window.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

async function addKeys(owner: Client, ...labels: string[]) {
  const property = await owner.call(createProperty, {
    name: 'Mews',
    address: '4 Baker Street, London',
  });
  const ids: string[] = [];
  for (const label of labels)
    ids.push((await owner.call(createKey, { label, propertyId: property.id })).id);
  return ids;
}

test('acceptance 1: a new user adds a property and a key, which appears under In office', async () => {
  const page = await openWindow(server, '/', { as: await server.signUp('host') });
  await see(page, 'No keys yet');
  await expectAccessible(page);
  await page.getByRole('link', { name: 'Add property' }).first().click();

  await tap(page, 'Save property');
  await page.getByRole('alert').first().waitFor();
  await fill(page, 'Name', 'Garden flat');
  await fill(page, 'Address', '12 Baker Street, London');
  await expectAccessible(page);
  await tap(page, 'Save property');

  await fill(page, 'Label', 'Front door');
  await fill(page, 'Tags', 'spare, guests');
  await expectAccessible(page);
  await tap(page, 'Save key');
  await see(page, 'spare, guests');
  await expectAccessible(page);

  await tap(page, 'Back');
  await see(page.getByRole('group', { name: 'In office' }), 'Front door');
  await seeNo(page, 'No keys yet');
  await expectAccessible(page);
});

test('leaving a half-filled form asks first', async () => {
  const page = await openWindow(server, '/properties/edit', { as: await server.signUp('host') });
  await fill(page, 'Name', 'Half done');
  await tap(page, 'Back');
  await see(page, 'Discard your changes?');
  await expectAccessible(page);
  await tap(page, 'Keep editing');
  expect(await page.getByLabel('Name', { exact: true }).inputValue()).toBe('Half done');
  await tap(page, 'Back');
  await tap(page, 'Discard');
  await see(page, 'No properties yet');
});

test.each(['light', 'dark'] as const)(
  'the %s board follows taps live, searches and acts in bulk',
  async (colorScheme) => {
    const manager = await server.signUp('office');
    const [cellar] = await addKeys(manager, 'Cellar', 'Flat 1', 'Flat 2');
    const page = await openWindow(server, '/keys', { as: manager, size: 'desk', colorScheme });
    await see(page, 'In office 3');
    await manager.call(moveKeys, { keyIds: [cellar!], intent: 'out' });
    await see(page, 'Out 1');
    await tap(page, 'Show chart');
    await see(page, 'Went out 1');
    await expectAccessible(page);

    await fill(page, 'Search keys', 'baker flat');
    await seeNo(page, 'Cellar');
    await tap(page, 'Select all listed keys');
    await tap(page, 'Book out to me');
    await see(page, 'Keys changed: 2 of 2');
    expect((await manager.call(listKeys, { status: 'out' })).items).toHaveLength(3);

    await tap(page, /^Flat 2/);
    await see(page, 'History');
    await tap(page, 'Back');
    expect(await page.getByLabel('Search keys').inputValue()).toBe('baker flat');
  },
);

test('the palette finds a key by keyboard; its alarm note is logged when read', async () => {
  const manager = await server.signUp('office');
  const [id] = await addKeys(manager, 'Boiler room', 'Roof');
  const page = await openWindow(server, '/activity', { as: manager, size: 'desk' });
  await see(page, 'Nothing yet');
  await page.keyboard.press('Control+k');
  await page.getByRole('searchbox').waitFor();
  await page.keyboard.type('boil');
  await see(page, 'Enter opens Boiler room');
  await expectAccessible(page);
  await page.keyboard.press('Enter');

  await tap(page, 'Edit key');
  await fill(page, 'Alarm note', 'Panel 4471#');
  await fill(page, 'Keys on the ring', '3');
  await tap(page, 'Save key');
  await tap(page, /Hidden until you ask/);
  await seeNo(page, '4471#');
  await tap(page, 'Show the note');
  await see(page, 'Panel 4471#');
  await tap(page, 'Close');
  expect(await page.evaluate('JSON.stringify(localStorage)')).not.toContain('4471#');
  expect((await manager.call(getKey, { id: id! })).proFields.keyCount).toBe(3);

  await manager.call(moveKeys, { keyIds: [id!], intent: 'out' });
  await tap(page, 'Activity');
  await see(page, 'Booked out');
  await tap(page, 'Type');
  await tap(page, 'Alarm note read');
  await seeNo(page, 'Booked out');
  await see(page, 'Boiler room');
  await expectAccessible(page);
});

test('a manager makes an office key personal, and gives it back', async () => {
  const office = await openCabinet(server);
  const key = await office.addKey('Allotment');
  const page = await openWindow(server, `/keys/${key.id}`, { as: office.manager });
  for (const [owner, orgId] of [
    [/^You$/, null],
    [/^The office$/, office.orgId],
  ] as const) {
    await tap(page, 'Edit key');
    await tap(page, 'Personal key');
    await tap(page, 'Save key');
    await see(page, owner);
    expect(await office.read(key)).toMatchObject({ orgId, propertyName: 'Mill House' });
  }
});

test('a property goes only after its keys', async () => {
  const host = await server.signUp('host');
  await addKeys(host, 'Padlock');
  const page = await openWindow(server, '/properties', { as: host, size: 'desk' });
  await tap(page, 'Delete property');
  await tap(page, 'Delete');
  await see(page, 'This property still has keys');
  await tap(page, 'Not now');

  await tap(page, /^Padlock/);
  await tap(page, 'Delete key');
  await tap(page, 'Delete');
  await see(page, 'No keys yet');
  await tap(page, 'Properties');
  await tap(page, 'Delete property');
  await tap(page, 'Delete');
  await see(page, 'No properties yet');
});

test.each([
  ['host', '/home'],
  ['partner', '/counter'],
  ['support', '/support-console'],
  ['admin', '/admin'],
])('a %s lands on %s', async (role, path) => {
  const page = await openWindow(server, '/', { as: await server.signIn(`${role}@example.com`) });
  await page.waitForURL((url) => url.pathname.startsWith(path));
  await page.getByRole('navigation').waitFor();
});

test('a link to a key that is gone says so, and leads back', async () => {
  const page = await openWindow(server, `/keys/${randomUUID()}`, {
    as: await server.signUp('host'),
  });
  await see(page, 'We couldn’t find that');
  await seeNo(page, 'Try again');
  await page.getByRole('button', { name: 'Back' }).last().click();
  await see(page, 'No keys yet');
});
