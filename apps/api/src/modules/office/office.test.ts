import { randomUUID } from 'node:crypto';
import { getMe } from '@latchway/shared/contracts/auth';
import { listEvents } from '@latchway/shared/contracts/events';
import { toggleKey } from '@latchway/shared/contracts/fobs';
import { importKeys, listImports, undoImport } from '@latchway/shared/contracts/imports';
import { acceptInvitation, createInvitation } from '@latchway/shared/contracts/invitations';
import { getKey, listKeys } from '@latchway/shared/contracts/keys';
import {
  getOffice,
  getOfficeChoices,
  listStaff,
  removeStaff,
  setStaffRole,
  updateOffice,
  type OfficeRole,
} from '@latchway/shared/contracts/office';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { onPostgres, startServer, type Client, type TestServer } from '../../../test/harness.ts';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

async function hire(manager: Client, role: OfficeRole = 'staff'): Promise<Client> {
  const email = `${role}-${randomUUID().slice(0, 8)}@example.org`;
  const { id } = await manager.call(createInvitation, { email, role });
  const colleague = await server.signIn(email);
  colleague.user = await colleague.call(acceptInvitation, { id });
  return colleague;
}

describe('settings', () => {
  test('a manager changes them, and staff only read them', async () => {
    const manager = await server.signUp('office');
    const staff = await hire(manager);
    expect(await staff.call(getOffice)).toMatchObject({
      isPro: true,
      reminderHours: 24,
      quietHours: null,
      chaseTemplate: expect.stringContaining('{key}'),
    });

    const settings = {
      name: 'Mill & Co',
      country: 'GB',
      timezone: 'Europe/London',
      chaseTemplate: '{name}: {key}!',
      reminderHours: 8,
      quietHours: { from: '21:00', to: '07:30' },
    };
    await manager.call(updateOffice, settings);
    await manager.call(updateOffice, {});
    expect(await staff.call(getOffice)).toMatchObject(settings);
    expect((await staff.attempt(updateOffice, { name: 'Mine' })).status).toBe(403);
  });

  test.each([
    { chaseTemplate: 'Pay at bit.ly/keys' },
    { chaseTemplate: 'Hi {nmae}' },
    { chaseTemplate: 'x'.repeat(301) },
    { reminderHours: 0 },
    { country: 'ZZ' },
    { timezone: 'Mars/Olympus' },
  ])('a bad value is refused beside its field (%#)', async (change) => {
    const { status, body } = await (await server.signUp('office')).attempt(updateOffice, change);
    expect(status).toBe(400);
    expect(Object.keys(body.details.fields)).toEqual(Object.keys(change));
  });

  test('countries are named in the reader’s language', async () => {
    const { countries, timezones } = await (
      await server.signUp('office')
    ).call(getOfficeChoices, {}, { 'Accept-Language': 'fr' });
    expect(countries).toContainEqual({ code: 'DE', name: 'Allemagne' });
    expect(timezones).toContain('Europe/Paris');
  });
});

describe('staff', () => {
  test('roles change at once, and one manager always stays', async () => {
    const manager = await server.signUp('both');
    const staff = await hire(manager);
    expect(
      (await manager.attempt(setStaffRole, { id: manager.user.id, role: 'staff' })).body.code,
    ).toBe('last_manager');
    expect((await manager.attempt(removeStaff, { id: manager.user.id })).body.code).toBe(
      'last_manager',
    );

    await manager.call(setStaffRole, { id: staff.user.id, role: 'manager' });
    await staff.call(setStaffRole, { id: manager.user.id, role: 'staff' });
    expect((await manager.call(getMe)).roles.toSorted()).toEqual(['host', 'staff']);
    expect((await manager.attempt(updateOffice, { name: 'Mine' })).status).toBe(403);
  });

  test.each(['colleague', 'office'])('a leaver’s keys go to the %s', async (receiver) => {
    const manager = await server.signUp('office');
    const leaver = await hire(manager);
    await leaver.call(importKeys, { rows: [{ label: 'Front' }] });
    const { id } = (await leaver.call(listKeys)).items[0]!;
    await leaver.call(toggleKey, { id });
    expect((await manager.call(listStaff)).items).toContainEqual(
      expect.objectContaining({ id: leaver.user.id, keysHeld: 1 }),
    );
    expect((await manager.attempt(removeStaff, { id: leaver.user.id })).body.code).toBe(
      'staff_holds_keys',
    );
    expect(
      (await manager.attempt(removeStaff, { id: leaver.user.id, handOverTo: leaver.user.id }))
        .status,
    ).toBe(400);

    await manager.call(removeStaff, {
      id: leaver.user.id,
      handOverTo: receiver === 'office' ? 'office' : manager.user.id,
    });
    expect(await manager.call(getKey, { id })).toMatchObject(
      receiver === 'office'
        ? { status: 'in_office', holderId: null }
        : { status: 'out', holderId: manager.user.id },
    );
    expect((await manager.call(listEvents, { keyId: id })).items.reverse()).toMatchObject([
      { type: 'out', actorName: leaver.user.name },
      { type: 'in', actorId: manager.user.id, partyName: leaver.user.name },
      ...(receiver === 'office' ? [] : [{ type: 'out', partyId: manager.user.id }]),
    ]);
    expect((await manager.call(listStaff)).items).toHaveLength(1);
    expect((await leaver.attempt(getKey, { id })).status).toBe(401);
  });

  test('another office’s staff are out of reach', async () => {
    const [ours, theirs] = await Promise.all([server.signUp('office'), server.signUp('office')]);
    const { id } = (await hire(theirs)).user;
    expect((await ours.attempt(setStaffRole, { id, role: 'manager' })).status).toBe(404);
    expect((await ours.attempt(removeStaff, { id })).status).toBe(404);
  });

  test('staff can’t undo a colleague’s import', async () => {
    const manager = await server.signUp('office');
    const staff = await hire(manager);
    const { importId } = await manager.call(importKeys, { rows: [{ label: 'Front' }] });
    expect((await staff.call(listImports)).items).toEqual([]);
    expect((await staff.attempt(undoImport, { id: importId! })).status).toBe(404);
  });

  test.runIf(onPostgres)('two managers removing each other leave one', async () => {
    const first = await server.signUp('office');
    const second = await hire(first, 'manager');
    await Promise.all([
      first.attempt(removeStaff, { id: second.user.id }),
      second.attempt(removeStaff, { id: first.user.id }),
    ]);
    expect(
      await server.sql('select roles from users where org_id = $1', [first.user.orgId]),
    ).toEqual([{ roles: ['manager'] }]);
  });
});
