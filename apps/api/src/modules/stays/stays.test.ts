import { cancelBooking, restartBooking } from '@latchway/shared/contracts/bookings';
import type { RequestOf } from '@latchway/shared/contracts/call';
import { getCollectionCode, revokeCollectionCode } from '@latchway/shared/contracts/codes';
import {
  acceptReturnBySlot,
  letGuestIn,
  listRefusedGuests,
} from '@latchway/shared/contracts/counter';
import { createKey, updateKey } from '@latchway/shared/contracts/keys';
import { createProperty, deleteProperty } from '@latchway/shared/contracts/properties';
import {
  getStaySettings,
  listStays,
  putReservation,
  setStayGuest,
  updateStaySettings,
} from '@latchway/shared/contracts/stays';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import { startServer, type TestServer } from '../../../test/harness.ts';
import { addFlat, dayIn, newRental, type Rental } from '../../../test/rentals.ts';
import { DAY, MINUTE } from '../../infra/clock.ts';
import { Limits } from '../../infra/security/limits.ts';

let server: TestServer;
let rental: Rental;
let guestEmail: string;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  server.clock.reset();
  rental = await newRental(server);
  guestEmail = `guest-${rental.keyId}@example.org`;
});

type Changes = Partial<RequestOf<typeof putReservation>>;
const reservation = (changes: Changes = {}) => ({
  externalId: 'R-1',
  propertyId: rental.propertyId,
  arrival: dayIn(4),
  departure: dayIn(6),
  guestName: 'Ana Silva',
  guestEmail,
  ...changes,
});
const put = async (changes?: Changes) =>
  (await rental.host.call(putReservation, reservation(changes))).stay!;

async function guestMail(): Promise<string[]> {
  await server.runJobs();
  return (await server.outbox(guestEmail)).map(({ body }) => body);
}

it('tells the guest once, at the host’s lead time, and the code opens at check-in', async () => {
  await rental.storeKey();
  await rental.host.call(updateStaySettings, {
    id: rental.propertyId,
    leadHours: 48,
    checkInTime: '14:00',
  });
  const stay = await put();
  expect(stay).toMatchObject({ step: 'scheduled', tellAt: `${dayIn(2)}T14:00:00+09:00` });
  server.clock.set(new Date(Date.parse(stay.tellAt) - 30 * MINUTE));
  expect(await guestMail()).toEqual([]);

  server.clock.set(stay.tellAt);
  await server.runJobs();
  const mail = await guestMail();
  expect(mail).toEqual([expect.stringContaining('Corner Market')]);
  expect(mail[0]).toContain(stay.code!.passUrl);
  expect((await rental.release(stay.code!.code)).body.code).toBe('code_too_early');

  server.clock.set(stay.checkIn);
  expect((await rental.release(stay.code!.code)).status).toBe(200);
  expect(await rental.stays()).toMatchObject([{ step: 'collected' }]);
});

it('tells a guest nothing until the code exists', async () => {
  expect(await put({ arrival: dayIn(0) })).toMatchObject({ step: 'needs_booking' });
  expect(await guestMail()).toEqual([]);
  await rental.reserve();
  const [stay] = await rental.stays();
  expect(await guestMail()).toEqual([expect.stringContaining(stay!.code!.passUrl)]);
});

it('tells a guest again when their dates change, and not when a delivery repeats', async () => {
  await rental.storeKey();
  const arrival = dayIn(0);
  const { code } = await put({ arrival });
  await put({ arrival });
  expect(await guestMail()).toHaveLength(1);
  expect(await put({ arrival, departure: dayIn(7) })).toMatchObject({
    step: 'sent',
    code: { code: code!.code },
  });
  expect(await guestMail()).toHaveLength(2);
});

it('sends the pass once the host adds the guest’s details, which no source overwrites', async () => {
  await rental.storeKey();
  const { id, step } = await put({ guestEmail: undefined });
  expect(step).toBe('share');
  expect((await rental.host.attempt(setStayGuest, { id, sendNow: true })).status).toBe(400);
  expect((await rental.host.attempt(setStayGuest, { id, guestPhone: '12345' })).status).toBe(400);

  expect(
    await rental.host.call(setStayGuest, { id, guestName: 'Ana', guestEmail, sendNow: true }),
  ).toMatchObject({ step: 'sent' });
  expect(await put({ guestEmail: 'relay@example.org' })).toMatchObject({ guestEmail });
  expect(await guestMail()).toHaveLength(1);
});

it('writes to the guest in the property’s language until their own is known', async () => {
  await rental.storeKey();
  const { code } = await put({ guestName: null, guestPhone: null, guestLanguage: null });
  await rental.host.call(updateStaySettings, { id: rental.propertyId, language: 'it' });
  expect(await rental.host.call(getCollectionCode, code!)).toMatchObject({
    language: 'it',
    recipientName: 'Ospite',
  });

  expect(await put({ arrival: dayIn(0), guestLanguage: 'de-AT' })).toMatchObject({
    language: 'de',
  });
  expect(await guestMail()).toEqual([expect.stringContaining('Schlüssel')]);
});

it('tells the host when the guest’s only message is held back', async () => {
  await rental.storeKey();
  await server.app.get(Limits).count(Array(1000).fill(`sms-from:${rental.host.user.id}`), DAY);
  const stay = await put({ arrival: dayIn(0), guestEmail: undefined, guestPhone: '+12025550147' });
  expect(stay).toMatchObject({
    step: 'undelivered',
    code: { deliveries: [{ status: 'held', reason: expect.any(String) }] },
  });
  expect(await rental.notices()).toEqual(['stay_undelivered']);
});

it('carries later stays over to the next booking when a one-time use is spent', async () => {
  await rental.storeKey('single');
  const now = await put({ arrival: dayIn(-1), departure: dayIn(2) });
  await put({ externalId: 'R-2' });
  expect((await rental.release(now.code!.code)).status).toBe(200);
  await server.runJobs();
  expect(await rental.stays()).toMatchObject([{ step: 'collected' }, { step: 'needs_booking' }]);
  await rental.reserve('single');
  expect(await rental.stays()).toMatchObject([{ step: 'collected' }, { step: 'scheduled' }]);
});

it('holds a pass back while the booking is for retrieval only, and sends it once restarted', async () => {
  const booking = await rental.storeKey();
  const { code } = await put();
  await rental.host.call(cancelBooking, booking);
  expect(await put({ arrival: dayIn(0) })).toMatchObject({ step: 'needs_booking' });
  expect(await guestMail()).toEqual([]);
  await rental.host.call(restartBooking, booking);
  expect(await guestMail()).toEqual([expect.stringContaining(code!.passUrl)]);
});

it('moves codes with the property’s times, and to the key that the host picks', async () => {
  await rental.storeKey();
  const { code } = await put();
  const settings = { id: rental.propertyId };
  await rental.host.call(updateStaySettings, { ...settings, checkOutTime: '12:30' });
  expect((await rental.host.call(getCollectionCode, code!)).validTo).toBe(
    `${dayIn(6)}T12:30:00+09:00`,
  );

  const spare = await rental.host.call(createKey, {
    label: 'Guest set',
    propertyId: rental.propertyId,
  });
  const booking = await rental.reserve('weekly', spare.id);
  expect(await rental.stays()).toMatchObject([{ code: { id: code!.id } }]);
  await rental.host.call(updateStaySettings, { ...settings, keyId: spare.id });
  expect(await rental.stays()).toMatchObject([{ code: { bookingId: booking.id } }]);
  expect((await rental.host.call(getCollectionCode, code!)).status).toBe('revoked');

  const elsewhere = await addFlat(rental.host);
  expect(
    (await rental.host.attempt(updateStaySettings, { ...settings, keyId: elsewhere.keyId })).status,
  ).toBe(400);
});

it('makes a new code for a new booking, but never undoes the host’s own revocation', async () => {
  const first = await rental.reserve();
  await put();
  await rental.host.call(cancelBooking, first);
  await server.runJobs();
  expect(await rental.notices()).toEqual(['stay_needs_booking']);

  const second = await rental.reserve();
  const [stay] = await rental.stays();
  expect(stay).toMatchObject({ step: 'scheduled', code: { bookingId: second.id } });
  await rental.host.call(revokeCollectionCode, stay!.code!);
  await server.runJobs();
  expect(await put()).toMatchObject({ step: 'code_revoked' });
});

it('pages through stays, and keeps them from other accounts', async () => {
  for (const day of [9, 3, 6])
    await put({
      externalId: `R-${day}`,
      arrival: dayIn(day),
      departure: dayIn(day + 1),
    });
  const first = await rental.host.call(listStays, { limit: 2 });
  const rest = await rental.host.call(listStays, { limit: 2, cursor: first.nextCursor! });
  expect([...first.items, ...rest.items].map(({ checkIn }) => checkIn.slice(0, 10))).toEqual(
    [3, 6, 9].map((day) => dayIn(day)),
  );

  const stranger = await server.signUp();
  expect((await stranger.call(listStays)).items).toEqual([]);
  expect((await stranger.attempt(putReservation, reservation())).status).toBe(404);
  expect((await stranger.attempt(setStayGuest, { id: first.items[0]!.id })).status).toBe(404);
  expect((await stranger.attempt(getStaySettings, { id: rental.propertyId })).status).toBe(404);
});

it.each([
  { departure: '2001-01-01' },
  { arrival: '2027-02-30' },
  { arrival: 'tomorrow' },
  { guestEmail: 'ana' },
  { externalId: '' },
])('refuses %o', async (changes) => {
  expect((await rental.host.attempt(putReservation, reservation(changes))).status).toBe(400);
});

it('forgets a guest three months after check-out', async () => {
  await put();
  server.clock.advance(97 * DAY);
  await server.runJobs();
  expect(
    await server.sql(
      'select id from stays where property_id = $1 union all select id from reservations where property_id = $1',
      [rental.propertyId],
    ),
  ).toEqual([]);
});

it('takes a guest’s code away when its key turns out to be another property’s', async () => {
  await rental.storeKey();
  const { code, step } = await put({ arrival: dayIn(-1) });
  expect(step).toBe('sent');
  const other = await rental.host.call(createProperty, { name: 'Next door', address: 'Tokyo' });
  await rental.host.call(updateKey, { id: rental.keyId, propertyId: other.id });

  expect((await rental.release(code!.code)).body.code).toBe('code_revoked');
  expect(await guestMail()).toContainEqual(expect.stringContaining('no longer works'));
  expect(await rental.stays()).toMatchObject([{ step: 'needs_booking' }]);
});

it('leaves no guest a code when the key is moved and their property deleted', async () => {
  await rental.storeKey();
  const { code } = await put({ arrival: dayIn(-1) });
  const other = await rental.host.call(createProperty, { name: 'Next door', address: 'Tokyo' });
  await rental.host.call(updateKey, { id: rental.keyId, propertyId: other.id });
  await rental.host.call(deleteProperty, { id: rental.propertyId });
  expect((await rental.release(code!.code)).body.code).toBe('code_revoked');
});

it('takes back a let-in on a used code when its key is moved', async () => {
  const { host, partner, storeId, keyId } = rental;
  const { slot } = await rental.storeKey();
  const { code } = (await put({ arrival: dayIn(-1) })).code!;
  await rental.release(code);
  await partner.call(acceptReturnBySlot, { storeId, slot });
  await rental.release(code);
  await host.call(letGuestIn, { id: (await host.call(listRefusedGuests)).items[0]!.id });

  const other = await host.call(createProperty, { name: 'Next door', address: 'Tokyo' });
  await host.call(updateKey, { id: keyId, propertyId: other.id });
  expect((await rental.release(code)).body.code).toBe('code_used');
});
