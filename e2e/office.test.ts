import { openCabinet } from '@latchway/api/test/cabinet';
import { startServer, type Client, type TestServer } from '@latchway/api/test/harness';
import { listContacts } from '@latchway/shared/contracts/contacts';
import { toggleKey } from '@latchway/shared/contracts/fobs';
import { getOffice, updateOffice } from '@latchway/shared/contracts/office';
import { afterAll, beforeAll, expect, test } from 'vitest';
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

test.each(['phone', 'desk'] as const)(
  'on a %s, the chase message is previewed as it is typed, and settings are saved',
  async (size) => {
    const manager = await server.signUp('office');
    const page = await openWindow(server, '/office', { as: manager, size });
    await see(page, 'Hi Sam Patel');
    await expectAccessible(page);
    await screenshot(page, `office-${size}`);

    await fill(page, 'Chase message', 'See example.com');
    await see(page, 'Links aren’t allowed here');
    await fill(page, 'Chase message', '{name}, bring {key} back');
    await see(page, 'Sam Patel, bring Mill House front back');
    await fill(page, 'Reminder delay in hours', '8');
    await tap(page, 'Quiet hours');
    await screenshot(page, `office-reminders-${size}`);
    await tap(page, /^Country/);
    await tap(page, 'Ireland');
    await tap(page, 'Save settings');
    await see(page, 'Settings saved');
    expect(await manager.call(getOffice)).toMatchObject({
      chaseTemplate: '{name}, bring {key} back',
      reminderHours: 8,
      country: 'IE',
      quietHours: { from: '20:00', to: '08:00' },
    });
  },
);

test('leavers’ keys are handed to a colleague, or booked in', async () => {
  const office = await openCabinet(server);
  const [ana, ben] = await Promise.all([office.addStaff('Ana'), office.addStaff('Ben')]);
  const keys = await Promise.all([office.addKey('Front'), office.addKey('Back')]);
  for (const { id } of keys) await ana.call(toggleKey, { id });
  const page = await openWindow(server, '/office', { as: office.manager });

  async function remove(leaver: Client, receiver: string) {
    await tap(page, new RegExp(`${leaver.user.email} · 2 keys out`));
    await tap(page, 'Remove from office');
    await tap(page, receiver);
    await screenshot(page, 'office-remove-phone');
    await tap(page, 'Remove from office');
    await see(page, `${leaver.user.name} was removed`);
    await seeNo(page, leaver.user.email);
    return Promise.all(keys.map(office.read));
  }
  expect(await remove(ana, 'Ben')).toMatchObject(keys.map(() => ({ holderName: 'Ben' })));
  expect(await remove(ben, 'Back in the office')).toMatchObject(
    keys.map(() => ({ status: 'in_office' })),
  );
});

test.each(['phone', 'desk'] as const)(
  'on a %s, a contact is added, found and deleted',
  async (size) => {
    const manager = await server.signUp('office');
    await manager.call(updateOffice, { country: 'GB' });
    const page = await openWindow(server, '/contacts', { as: manager, size });
    await see(page, 'No contacts yet');
    await tap(page, 'Add contact');
    await fill(page, 'Name', 'Pat Plumber');
    await fill(page, 'Mobile number', '0740');
    await tap(page, 'Save contact');
    await see(page, 'This isn’t a valid phone number');
    await screenshot(page, `contact-form-${size}`);
    await fill(page, 'Mobile number', '07400 123456');
    await tap(page, 'Save contact');
    await see(page, '+447400123456');
    await expectAccessible(page);
    await screenshot(page, `contacts-${size}`);

    await fill(page, 'Search contacts', 'nobody');
    await see(page, 'No contact matches');
    await fill(page, 'Search contacts', '07400');
    await tap(page, /Pat Plumber/);
    await tap(page, 'Delete contact');
    await tap(page, 'Delete');
    await see(page, 'Contact deleted');
    expect((await manager.call(listContacts)).items).toEqual([]);
  },
);
