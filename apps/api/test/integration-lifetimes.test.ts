import { deleteAccount } from '@latchway/shared/contracts/account';
import { createApiKey } from '@latchway/shared/contracts/api-keys';
import { getMe } from '@latchway/shared/contracts/auth';
import { mapListing } from '@latchway/shared/contracts/channels';
import { toggleKey } from '@latchway/shared/contracts/fobs';
import { acceptInvitation, createInvitation } from '@latchway/shared/contracts/invitations';
import { deleteKey, getKey } from '@latchway/shared/contracts/keys';
import { removeStaff } from '@latchway/shared/contracts/office';
import { deleteProperty } from '@latchway/shared/contracts/properties';
import { addCalendar, listStays } from '@latchway/shared/contracts/stays';
import { createWebhook } from '@latchway/shared/contracts/webhooks';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { BODIES, connect, type ChannelEvent } from './channel-events.ts';
import { feedOf } from './feeds.ts';
import { Client, startServer, type TestServer } from './harness.ts';
import { reachMocks, startMock, type Mock } from './loopback.ts';
import { addFlat, dayIn } from './rentals.ts';

let server: TestServer;
let outside: Mock;
beforeAll(async () => {
  server = await startServer({ runsJobs: true });
  reachMocks(server.app);
});
afterAll(() => server.stop());
beforeEach(async () => {
  outside = await startMock();
  outside.respond = (response) =>
    response.end(feedOf('airbnb', [{ uid: 'a', summary: 'Reserved', ...booked }]));
  return () => outside.close();
});

const booked: ChannelEvent = {
  id: 41,
  listing: 7,
  status: 'new',
  arrival: dayIn(5),
  departure: dayIn(8),
  email: 'ana@example.org',
  minute: 1,
};
const hooksReceived = () => outside.received.filter(({ path }) => path === '/hook');

async function connectEverything(owner: Client) {
  const flat = await addFlat(owner);
  const channel = await connect(owner, 'hostaway');
  await owner.call(mapListing, { id: channel.id, listingId: '7', propertyId: flat.propertyId });
  await channel.send(booked);
  await owner.call(addCalendar, { propertyId: flat.propertyId, url: outside.url });
  await owner.call(createWebhook, { url: `${outside.url}/hook` });
  const { token } = await owner.call(createApiKey, { name: 'Script' });
  return { ...flat, channel, script: new Client(server.url, token) };
}

it('the background worker delivers a webhook unprompted', async () => {
  const { keyId, script } = await connectEverything(await server.signUp('office'));
  await script.call(toggleKey, { id: keyId });
  await expect.poll(hooksReceived, { timeout: 100_000 }).toHaveLength(1);
});

it('someone who leaves an office keeps no way into it', async () => {
  const [founder, newcomer] = [await server.signUp('office'), await server.signUp('host')];
  const invitation = await founder.call(createInvitation, {
    email: newcomer.user.email,
    role: 'staff',
  });
  await newcomer.call(acceptInvitation, { id: invitation.id });
  const { keyId, channel, script } = await connectEverything(
    await server.signIn(newcomer.user.email),
  );
  await founder.call(removeStaff, { id: newcomer.user.id });

  expect((await script.attempt(getKey, { id: keyId })).status).toBe(404);
  expect(await channel.send({ ...booked, id: 42, arrival: dayIn(10), departure: dayIn(12) })).toBe(
    'unmapped',
  );
  expect(await channel.send({ ...booked, status: 'cancelled', minute: 2 })).toBe('unmapped');
  expect((await founder.call(listStays)).items).toMatchObject([
    { status: 'confirmed', sources: ['airbnb', 'hostaway'] },
  ]);
  await founder.call(toggleKey, { id: keyId });
  await server.runJobs();
  expect(hooksReceived()).toEqual([]);
});

it('deleting a property takes its stays and calendars, and unlinks its listing', async () => {
  const host = await server.signUp();
  const { keyId, propertyId, channel } = await connectEverything(host);
  await host.call(deleteKey, { id: keyId });
  await host.call(deleteProperty, { id: propertyId });
  expect(await server.sql('select id from calendars where property_id = $1', [propertyId])).toEqual(
    [],
  );
  expect((await host.call(listStays)).items).toEqual([]);
  expect(await channel.send(booked)).toBe('unmapped');
});

it('deleting an account ends its keys and channels', async () => {
  const host = await server.signUp();
  const { channel, script } = await connectEverything(host);
  await host.call(deleteAccount);
  expect((await script.attempt(getMe)).status).toBe(401);
  expect((await channel.post(BODIES.hostaway(booked))).status).toBe(404);
});
