import { openCabinet } from '@latchway/api/test/cabinet';
import { startServer, type TestServer } from '@latchway/api/test/harness';
import { getTagSheet, toggleKey } from '@latchway/shared/contracts/fobs';
import { keyTagText } from '@latchway/shared/rules/key-tag';
import type { Page } from 'playwright-core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { cameraFacing } from './support/counter.ts';
import {
  expectAccessible,
  fill,
  openWindow,
  screenshot,
  see,
  seeNo,
  tap,
} from './support/window.ts';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

const eventually = <Value>(read: () => Promise<Value>) => expect.poll(read, { timeout: 45_000 });

/** A USB reader types the UID and Enter in one burst, wherever the focus is. */
const typeLikeAReader = (page: Page, text: string | null) =>
  page.locator('body').evaluate(
    (body, keys) => {
      for (const key of keys)
        body.dispatchEvent(new KeyboardEvent('keydown', { key, bubbles: true }));
    },
    [...text!, 'Enter'],
  );

test('a tap books the key out in the tapper’s name, and shows in a colleague’s window', async () => {
  const office = await openCabinet(server);
  const [ana, key] = await Promise.all([
    office.addStaff('Ana Lima'),
    office.addKey('Front door', { hook: 'A1' }),
  ]);
  await Promise.all([
    office.addKey('Back door', { hook: 'A2' }),
    office.addKey('Garage', { hook: 'B4' }),
  ]);
  const desk = await openWindow(server, '/scan', { as: office.manager, size: 'desk' });
  const phone = await openWindow(server, '/scan', { as: ana });
  await Promise.all([
    see(desk, 'Front door'),
    see(phone, 'Front door'),
    see(phone, 'This browser has no NFC'),
  ]);
  await screenshot(phone, 'scan-phone');

  await typeLikeAReader(phone, key.fobUid!.toLowerCase().replace(/..(?!$)/g, '$&:'));
  await see(phone, 'Out with you');
  await see(desk, 'Out · Ana Lima');
  expect(await office.log(key)).toMatchObject([{ type: 'out', actorName: 'Ana Lima' }]);
  await screenshot(phone, 'scan-out-phone');

  await fill(desk, 'Search keys', key.fobUid!);
  await desk.keyboard.press('Enter');
  await see(desk, 'Was with Ana Lima');
  await screenshot(desk, 'scan-transfer-desk');
  await Promise.all([desk, phone].map(expectAccessible));
  await tap(desk, 'Book in instead');
  await eventually(() => office.read(key)).toMatchObject({ status: 'in_office' });
  await seeNo(phone, 'Out · Ana Lima');
});

test('an offline tap is queued, survives a reload, and syncs when back online', async () => {
  const office = await openCabinet(server);
  const [ana, key, contested] = await Promise.all([
    office.addStaff('Ana'),
    office.addKey('Basement'),
    office.addKey('Attic'),
  ]);
  const page = await openWindow(server, '/scan', { as: ana });
  await see(page, 'Basement');

  await page.context().setOffline(true);
  await typeLikeAReader(page, keyTagText(key.id));
  await tap(page, 'Book out to me: Attic');
  await see(page, '2 taps waiting to sync');
  await screenshot(page, 'scan-offline-phone');

  await page.route('**/v1/**', (route) => route.abort());
  await page.context().setOffline(false);
  await page.reload();
  await see(page, '2 taps waiting to sync');
  await see(page, 'Mill House');
  expect(await office.log(key)).toEqual([]);
  await office.manager.call(toggleKey, { id: contested.id });

  await page.context().setOffline(true);
  await page.unrouteAll();
  await page.context().setOffline(false);
  await see(page, /^Attic · Mill House: your tap of .* didn’t move the key/);
  await seeNo(page, /waiting to sync/);
  await screenshot(page, 'scan-late-phone');
  expect(await office.log(key)).toMatchObject([{ type: 'out', actorName: 'Ana' }]);
  expect((await office.read(contested)).holderName).toBe('Maya');
});

test('in a basement the app starts, and a printed tag sends a key out to a contact', async () => {
  const office = await openCabinet(server);
  const [key] = await Promise.all([office.addKey('Boiler room'), office.addContact('Dev Patel')]);
  const paper = await openWindow(server, '/welcome');
  await paper.setContent((await office.manager.call(getTagSheet, { keyIds: key.id })).html);
  const browserArgs = await cameraFacing(paper);
  const page = await openWindow(server, '/home', {
    as: office.manager,
    browserArgs,
    serviceWorkers: 'allow',
  });
  await page.evaluate('navigator.serviceWorker.ready.then(() => true)');
  const saved = () => page.evaluate<string>('JSON.stringify(localStorage)');
  await eventually(saved).toContain('Dev Patel');
  await eventually(saved).toContain('latchway.fobs.terms');

  await page.context().setOffline(true);
  await page.reload();
  await tap(page, 'Tap fob');
  await page.getByRole('radio', { name: 'Contact' }).click();
  await tap(page, /^Contact:/);
  await fill(page, 'Search contacts', 'patel');
  await tap(page, /Dev Patel/);
  await tap(page, 'Scan a QR tag');
  await see(page, 'Out with Dev Patel');
  await tap(page, 'Close the camera');
  await see(page, /waiting to sync/);
  expect(await office.log(key)).toEqual([]);

  await page.context().setOffline(false);
  await eventually(() => office.read(key)).toMatchObject({ holderName: 'Dev Patel' });
});

test('an overdue contractor is chased, replies without an account, and the manager confirms', async () => {
  const office = await openCabinet(server);
  const [key, contact] = await Promise.all([
    office.addKey('Boiler room'),
    office.addContact('Dev Patel'),
  ]);
  const page = await openWindow(server, `/keys/${key.id}`, { as: office.manager });
  await tap(page, 'Log out to contact');
  await tap(page, 'Log out key');
  await see(page, 'Fill this in');
  await tap(page, /^Contact:/);
  await tap(page, /Dev Patel/);
  await fill(page, 'Due back', '2020-01-06T17:00');
  await screenshot(page, 'log-out-phone');
  await tap(page, 'Log out key');
  await eventually(() => office.read(key)).toMatchObject({
    holderId: contact.id,
    dueAt: '2020-01-06T17:00:00.000Z',
  });

  await server.runJobs();
  const [sms] = await server.outbox(contact.phone!);
  expect(sms!.body).toMatch(/Dev Patel.*Boiler room/);
  const reply = await openWindow(server, /\/r\/\S+/.exec(sms!.body)![0]);
  await fill(reply, 'Message (optional)', 'Left it with reception');
  await tap(reply, 'I’ve returned it');
  await see(reply, /has your reply/);
  await screenshot(reply, 'reply-phone');

  await see(page, /Left it with reception/);
  await screenshot(page, 'key-reply-phone');
  await tap(page, 'Confirm return');
  await eventually(() => office.read(key)).toMatchObject({ status: 'in_office' });
});

test('Web NFC sends a bunch of keys out to one contact', async () => {
  const office = await openCabinet(server);
  const keys = await Promise.all([office.addKey('Flat 1'), office.addKey('Flat 2')]);
  await office.addContact('Clean Team');
  const page = await openWindow(server, '/scan', { as: office.manager });
  await page.addInitScript('window.NDEFReader = class { async scan() { window.reader = this } }');
  await page.reload();
  await see(page, 'Flat 2');
  await page.getByRole('radio', { name: 'Contact' }).click();
  await tap(page, /^Contact:/);
  await tap(page, /Clean Team/);
  await tap(page, 'Scan a fob');
  await see(page, 'Hold a fob to the phone');
  for (const { fobUid } of keys)
    await page.evaluate(`reader.onreading({ serialNumber: '${fobUid}' })`);
  for (const key of keys)
    await eventually(() => office.read(key)).toMatchObject({ holderName: 'Clean Team' });
  await screenshot(page, 'scan-contact-phone');
});

test('fobs are enrolled one after another down the hooks, and tags print', async () => {
  const office = await openCabinet(server);
  const add = (label: string, hook: string) => office.addKey(label, { hook, fobUid: null });
  const [tenth, second, third] = await Promise.all([
    add('Roof', '10'),
    add('Lobby', '2'),
    add('Cellar', '3'),
  ]);
  const page = await openWindow(server, '/fobs/enrol', { as: office.manager, size: 'desk' });
  await see(page, 'Keys with a fob: 0 of 3');
  await typeLikeAReader(page, 'AA000001');
  await see(page, 'Lobby now has fob AA000001.');
  await screenshot(page, 'enrol-desk');
  await tap(page, 'Skip this key');
  await fill(page, 'Fob UID', 'aa-00-00-01');
  await tap(page, 'Enrol fob');
  await see(page, /already in use on Lobby/);
  await fill(page, 'Fob UID', 'aa-00-00-02');
  await page.keyboard.press('Enter');
  await see(page, 'Keys with a fob: 2 of 3');
  const enrolled = await Promise.all([second, third, tenth].map(office.read));
  expect(enrolled.map(({ fobUid }) => fobUid)).toEqual(['AA000001', null, 'AA000002']);

  await page.goto('/fobs/tags');
  await tap(page, 'Without a fob');
  await screenshot(page, 'tags-desk');
  await tap(page, 'Print 1 tag');
  await eventually(() =>
    page.frameLocator('#printed-page').locator('.tag').allTextContents(),
  ).toEqual([expect.stringContaining('Cellar')]);
});

test('a stock-take shows what is missing or unexpected', async () => {
  const office = await openCabinet(server);
  const [there, unreturned] = await Promise.all([
    office.addKey('Front door'),
    office.addKey('Side gate'),
    office.addKey('Meter box'),
  ]);
  await office.manager.call(toggleKey, { id: unreturned.id });
  const page = await openWindow(server, '/stock-take', { as: office.manager });
  await see(page, 'No stock-takes yet');
  await screenshot(page, 'stock-start-phone');
  await tap(page, 'Start stock-take');
  await see(page, 'Counted: 0 of 2');
  for (const uid of [there.fobUid, unreturned.fobUid, '0A1B2C3D']) await typeLikeAReader(page, uid);
  await see(page, 'Counted: 1 of 2');
  await page.reload();
  await see(page, 'Counted: 1 of 2');
  await screenshot(page, 'stock-count-phone');

  await tap(page, 'Finish and compare');
  await see(page, 'Finish with 1 key not counted?');
  await tap(page, 'Finish and compare');
  await Promise.all([see(page, 'Recorded as: Out'), see(page, 'Meter box'), see(page, '0A1B2C3D')]);
  await screenshot(page, 'stock-report-phone');
  await tap(page, 'Book in: Side gate');
  await eventually(() => office.read(unreturned)).toMatchObject({ status: 'in_office' });
});
