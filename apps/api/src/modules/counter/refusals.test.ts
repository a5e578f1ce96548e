import { cancelBooking, createBooking } from '@latchway/shared/contracts/bookings';
import { revokeCollectionCode } from '@latchway/shared/contracts/codes';
import {
  acceptKeys,
  acceptReturnBySlot,
  dismissRefusal,
  letGuestIn,
  listRefusedGuests,
  lookUpCode,
  releaseKeys,
} from '@latchway/shared/contracts/counter';
import { listEvents } from '@latchway/shared/contracts/events';
import { updateKey } from '@latchway/shared/contracts/keys';
import { afterAll, afterEach, beforeAll, beforeEach, expect, it } from 'vitest';
import {
  addCode,
  addKey,
  openShop,
  paidFor,
  reserve,
  storeKeys,
  type Shop,
} from '../../../test/bookings.ts';
import { startServer, type Client, type TestServer } from '../../../test/harness.ts';
import { DAY, MINUTE } from '../../infra/clock.ts';

let server: TestServer;
let host: Client;
let shop: Shop;

beforeAll(async () => {
  server = await startServer();
});
beforeEach(async () => {
  [host, shop] = await Promise.all([server.signUp(), openShop(server)]);
});
afterEach(() => server.clock.reset());
afterAll(() => server.stop());

const enter = async (code: string, call = releaseKeys) =>
  (await shop.partner.attempt(call, { storeId: shop.storeId, code })).body;
const refused = async () => (await host.call(listRefusedGuests)).items;
const alerts = async () =>
  (await server.outbox(host.user.email)).filter(({ body }) => body.includes('turned away'));
const tomorrow = () => ({ validFrom: server.clock.after(DAY).toISOString() });

it('tells the host once why a guest was refused, and one tap lets them in once', async () => {
  const booking = await storeKeys(host, shop);
  const { code } = await addCode(host, booking, tomorrow());
  expect((await enter(code, lookUpCode)).details.hostTold).toBe(true);
  await enter(code);
  expect((await alerts()).map(({ channel }) => channel).sort()).toEqual(['email', 'push']);
  expect((await alerts())[0]!.body).toContain('before their code starts');

  const [guest] = await refused();
  expect(guest).toMatchObject({
    recipientName: 'Ana Guest',
    cause: 'code_too_early',
    canLetIn: true,
  });
  expect((await host.call(letGuestIn, { id: guest!.id })).letInUntil).not.toBeNull();
  server.clock.advance(MINUTE);
  expect((await enter(code)).action).toBe('release');
  expect(await refused()).toEqual([]);
  const { items } = await host.call(listEvents, { keyId: booking.keyId });
  expect(items.slice(0, 3).map(({ type }) => type)).toEqual(['collect', 'let_in', 'refused']);

  await enter((await addCode(host, booking, { reusable: true })).code, acceptKeys);
  expect((await host.attempt(letGuestIn, { id: guest!.id })).body.code).toBe('cannot_let_in');
  expect((await enter(code)).code).toBe('code_used');
});

it('tells a guest who was let in, in case they have left the store', async () => {
  server.clock.set('2027-06-01T00:10Z');
  [host, shop] = await Promise.all([server.signUp(), openShop(server)]);
  const recipientPhone = '+12025550161';
  const { code } = await addCode(host, await storeKeys(host, shop), {
    ...tomorrow(),
    recipientPhone,
  });
  await enter(code);
  await host.call(letGuestIn, { id: (await refused())[0]!.id });
  const [sms] = await server.outbox(recipientPhone);
  expect(sms!.body).toMatch(/^You can collect the keys now, until 01:40\./);
  expect(sms!.body).toContain(code);
  expect(sms!.body).not.toContain('Valid from');
});

it.each(['slot', 'cleaner'])(
  'drops the alert about a spent code once the keys are back (by %s)',
  async (way) => {
    const booking = await storeKeys(host, shop);
    const cleaner = await addCode(host, booking, { reusable: true });
    const bringBack = () =>
      way === 'slot'
        ? shop.partner.call(acceptReturnBySlot, { storeId: shop.storeId, slot: booking.slot })
        : enter(cleaner.code, acceptKeys);
    const { code } = await addCode(host, booking);
    await enter(code);
    await enter(code, lookUpCode);
    expect(await refused()).toMatchObject([{ cause: 'code_used', advice: 'holdsKeys' }]);
    expect((await alerts())[0]!.body).toContain('may just be bringing them back');

    await bringBack();
    expect(await refused()).toEqual([]);
    await enter(code, lookUpCode);
    expect(await refused()).toMatchObject([{ cause: 'code_used', advice: 'letIn' }]);
  },
);

it('tells a waiting guest, and not the cleaner who brought them, that the keys are back', async () => {
  const booking = await storeKeys(host, shop);
  const [waiting, cleaning] = ['+12025550162', '+12025550163'];
  const guest = await addCode(host, booking, { recipientPhone: waiting });
  const cleaner = await addCode(host, booking, { recipientPhone: cleaning, reusable: true });
  await enter((await addCode(host, booking)).code);
  for (const { code } of [guest, cleaner]) await enter(code, lookUpCode);
  const news = async (phone: string) =>
    (await server.outbox(phone)).filter(({ body }) => body.includes('now at the store'));

  for (const call of [acceptKeys, releaseKeys, acceptKeys]) await enter(cleaner.code, call);
  expect(await news(waiting)).toHaveLength(1);
  expect(await news(cleaning)).toEqual([]);
});

it('lets a let-in lapse after half an hour', async () => {
  const { code } = await addCode(host, await storeKeys(host, shop), tomorrow());
  await enter(code);
  await host.call(letGuestIn, { id: (await refused())[0]!.id });
  server.clock.advance(31 * MINUTE);
  expect((await enter(code)).code).toBe('code_too_early');
});

it('alerts the host when the keys are not back, and spends nothing', async () => {
  const booking = await reserve(host, shop);
  const { code } = await addCode(host, booking);
  expect(await enter(code)).toMatchObject({ code: 'keys_not_back', reason: 'Keys not back yet' });
  expect(await refused()).toMatchObject([{ cause: 'keys_not_back', canLetIn: false }]);
  expect(await alerts()).toHaveLength(2);

  await enter(booking.dropCode, acceptKeys);
  expect(await refused()).toEqual([]);
  expect((await enter(code)).action).toBe('release');
});

it('never lets in a revoked code', async () => {
  const { id, code } = await addCode(host, await storeKeys(host, shop), tomorrow());
  await enter(code);
  const [guest] = await refused();
  await host.call(revokeCollectionCode, { id });
  expect((await host.attempt(letGuestIn, { id: guest!.id })).status).toBe(409);
  expect((await enter(code)).code).toBe('code_revoked');
});

it('is for the owner alone, who may dismiss it', async () => {
  await enter((await addCode(host, await storeKeys(host, shop), tomorrow())).code);
  const { id } = (await refused())[0]!;
  const stranger = await server.signUp();
  expect((await stranger.call(listRefusedGuests)).items).toEqual([]);
  expect((await stranger.attempt(letGuestIn, { id })).status).toBe(404);
  expect((await stranger.attempt(dismissRefusal, { id })).status).toBe(404);
  await host.call(dismissRefusal, { id });
  expect(await refused()).toEqual([]);
});

it('keeps a host’s guest out of the log of an office that has the key now', async () => {
  const owner = await server.signUp('both');
  const { id: keyId } = await addKey(owner);
  await owner.call(updateKey, { id: keyId, personal: true });
  const { storeId } = shop;
  const paymentRef = paidFor('single');
  const ended = await owner.call(createBooking, { keyId, storeId, plan: 'single', paymentRef });
  const { code } = await addCode(owner, ended, { recipientName: 'Private Guest' });
  await owner.call(cancelBooking, ended);
  await owner.call(updateKey, { id: keyId, personal: false });

  expect((await enter(code)).code).toBe('code_revoked');
  const logged = 'select actor_name from key_events where tenant_id = $1';
  expect(await server.sql(logged, [owner.user.orgId])).toEqual([]);
});
