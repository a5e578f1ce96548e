import { randomUUID } from 'node:crypto';
import { chooseMode, getMe } from '@latchway/shared/contracts/auth';
import {
  acceptInvitation,
  createInvitation,
  declineInvitation,
  listInvitations,
  listMyInvitations,
  readInvitation,
  withdrawInvitation,
} from '@latchway/shared/contracts/invitations';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { startServer, type Client, type TestServer } from '../../../test/harness.ts';
import { DAY } from '../../infra/clock.ts';
import { MembershipsService } from '../auth/memberships.service.ts';

let server: TestServer;
let admin: Client;
beforeAll(async () => {
  server = await startServer();
  admin = await server.signIn('admin@example.com');
});
afterEach(() => server.clock.reset());
afterAll(() => server.stop());

const newEmail = () => `${randomUUID()}@example.org`;

async function addStore(): Promise<string> {
  const [store] = await server.sql(
    `insert into stores (name, kind, address, country, lat, lng, timezone, hours, open_24h, capacity)
     values ('Corner Shop', 'shop', '1 High St', 'GB', 51.5, 0, 'Europe/London', '{"weekly":{},"closures":[]}', true, 5) returning id`,
  );
  return store.id;
}

async function invitedStaff(role: 'staff' | 'manager' = 'staff') {
  const manager = await server.signUp('office');
  const invitation = await manager.call(createInvitation, { email: newEmail(), role });
  return { manager, invitation, invitee: await server.signIn(invitation.email) };
}

test('a new person follows the emailed link and joins the office', async () => {
  const { manager, invitation, invitee } = await invitedStaff();
  const [mail] = await server.outbox(invitation.email);
  const token = /\/invitations\/([\w-]+)/.exec(mail.body)![1]!;
  expect(await server.anonymous.call(readInvitation, { token })).toMatchObject({
    role: 'staff',
    status: 'pending',
    inviterName: manager.user.name,
  });
  expect(invitee.user.roles).toEqual([]);

  expect(await invitee.call(acceptInvitation, { id: token })).toMatchObject({
    roles: ['staff'],
    orgId: manager.user.orgId,
  });
  expect((await manager.call(listInvitations)).items).toEqual([]);
  const again = await manager.attempt(createInvitation, { email: invitation.email, role: 'staff' });
  expect(again.body.details.fields.email).toMatch(/already/);
});

test('an existing host joins only by accepting, and stays a host', async () => {
  const [manager, host] = [await server.signUp('office'), await server.signUp('host')];
  const { id } = await manager.call(createInvitation, { email: host.user.email, role: 'manager' });
  expect((await server.signIn(host.user.email)).user.orgId).toBeNull();
  expect((await host.call(listMyInvitations)).items).toMatchObject([{ id }]);
  expect((await host.call(acceptInvitation, { id })).roles).toEqual(['host', 'manager']);
});

test('the link is no use to anyone else, and another office can’t see or withdraw it', async () => {
  const {
    invitation: { id },
  } = await invitedStaff();
  const stranger = await server.signUp('office');
  for (const call of [acceptInvitation, declineInvitation, withdrawInvitation]) {
    expect((await stranger.attempt(call, { id })).status).toBe(404);
  }
  expect((await admin.attempt(withdrawInvitation, { id })).status).toBe(404);
  expect((await stranger.call(listInvitations)).items).toEqual([]);
});

test.each([
  ['expired', () => server.clock.advance(14 * DAY + 1)],
  ['withdrawn', ({ manager, invitation }) => manager.call(withdrawInvitation, invitation)],
  ['withdrawn', ({ manager, invitation }) => manager.call(createInvitation, invitation)],
  ['declined', ({ invitee, invitation }) => invitee.call(declineInvitation, invitation)],
])('one that is %s can’t be accepted', async (status, close) => {
  const scene = await invitedStaff();
  await close(scene);
  const answer = await scene.invitee.attempt(acceptInvitation, scene.invitation);
  expect([answer.status, answer.body.code]).toEqual([410, `invitation_${status}`]);
  expect((await scene.invitee.call(getMe)).orgId).toBeNull();
});

test('an unused office of one’s own is given up, but a shared one is not', async () => {
  const { manager, invitation, invitee } = await invitedStaff();
  const mistake = await invitee.call(chooseMode, { mode: 'office' });
  expect(await invitee.call(acceptInvitation, invitation)).toMatchObject({
    roles: ['staff'],
    orgId: manager.user.orgId,
  });
  expect(await server.sql('select from orgs where id = $1', [mistake.orgId])).toEqual([]);

  const rival = await server.signUp('office');
  const poached = await rival.call(createInvitation, { email: invitation.email, role: 'staff' });
  expect((await invitee.attempt(acceptInvitation, poached)).body.code).toBe('in_another_office');
  expect((await invitee.call(listMyInvitations)).items).toHaveLength(1);
});

test('partners and support get their role on signing in, or at once if they have an account', async () => {
  const storeId = await addStore();
  const { email } = await admin.call(createInvitation, {
    email: newEmail(),
    role: 'partner',
    storeId,
  });
  expect((await admin.call(listInvitations, { to: 'store', storeId })).items).toMatchObject([
    { email, placeName: 'Corner Shop' },
  ]);
  const partner = await server.signIn(email);
  expect(partner.user).toMatchObject({ roles: ['partner'], storeIds: [storeId] });

  await admin.call(createInvitation, { email, role: 'support' });
  expect((await partner.call(getMe)).roles).toEqual(['partner', 'support']);
});

test('a withdrawn or expired operator invitation gives nothing on signing in', async () => {
  const withdrawn = await admin.call(createInvitation, { email: newEmail(), role: 'admin' });
  await admin.call(withdrawInvitation, withdrawn);
  expect((await server.signIn(withdrawn.email)).user.roles).toEqual([]);
  const expired = await admin.call(createInvitation, { email: newEmail(), role: 'admin' });
  server.clock.advance(15 * DAY);
  expect((await server.signIn(expired.email)).user.roles).toEqual([]);
});

test('a manager can’t hand out the operator’s roles', async () => {
  const manager = await server.signUp('office');
  const storeId = await addStore();
  for (const role of ['partner', 'support', 'admin'] as const) {
    expect(
      (await manager.attempt(createInvitation, { email: newEmail(), role, storeId })).status,
    ).toBe(403);
  }
  expect((await manager.attempt(listInvitations, { to: 'team' })).status).toBe(403);
});

test('removal from an office ends sessions, streams and the leaver’s own invitations', async () => {
  const { manager, invitation, invitee } = await invitedStaff('manager');
  await invitee.call(acceptInvitation, invitation);
  await invitee.call(createInvitation, { email: newEmail(), role: 'manager' });
  const stream = await invitee.listen();

  await server.app.get(MembershipsService).removeFromOffice(invitee.user.id);
  await expect.poll(() => stream.hasEnded, { timeout: 20_000 }).toBe(true);
  expect((await invitee.attempt(getMe)).status).toBe(401);
  expect((await manager.call(listInvitations)).items).toEqual([]);
  expect((await server.signIn(invitation.email)).user).toMatchObject({ roles: [], orgId: null });
});

test('removal from one store ends sessions, and leaves the other store', async () => {
  const [first, second, email] = [await addStore(), await addStore(), newEmail()];
  for (const storeId of [first, second])
    await admin.call(createInvitation, { email, role: 'partner', storeId });
  const partner = await server.signIn(email);
  await server.app.get(MembershipsService).removeFromStore(partner.user.id, first);
  expect((await partner.attempt(getMe)).status).toBe(401);
  expect((await server.signIn(email)).user).toMatchObject({
    roles: ['partner'],
    storeIds: [second],
  });
});
