import {
  getBooking,
  issueRetrievalCode,
  revokeRetrievalCode,
} from '@latchway/shared/contracts/bookings';
import { revokeCollectionCode } from '@latchway/shared/contracts/codes';
import {
  acceptKeys,
  acceptReturnBySlot,
  listDrawer,
  lookUpCode,
  releaseKeys,
} from '@latchway/shared/contracts/counter';
import { listEvents } from '@latchway/shared/contracts/events';
import { getKey, updateKey } from '@latchway/shared/contracts/keys';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { addCode, openShop, reserve, storeKeys, type Shop } from '../../../test/bookings.ts';
import { tokenOf } from '../../../test/counter.ts';
import { startServer, type Client, type TestServer } from '../../../test/harness.ts';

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

const enter = (call: typeof lookUpCode, code: string, headers = {}) =>
  shop.partner.attempt(call, { storeId: shop.storeId, code }, headers);
const eventTypes = async (keyId: string) =>
  (await host.call(listEvents, { keyId })).items.map(({ type }) => type);
const statusOf = async (id: string) => (await host.call(getBooking, { id })).status;

/** Sessions would not outlive a jump of the clock, so people sign in after it. */
async function travelTo(moment: string) {
  server.clock.set(moment);
  [host, shop] = await Promise.all([server.signUp(), openShop(server)]);
}

describe('a drop-off', () => {
  it('stores the booking, and the host gets a push and an email (acceptance 4)', async () => {
    const booking = await reserve(host, shop);
    const before = (await server.outbox(host.user.email)).length;
    expect((await enter(lookUpCode, booking.dropCode)).body).toMatchObject({
      action: 'drop',
      slot: booking.slot,
    });
    expect(await statusOf(booking.id)).toBe('reserved');

    expect((await enter(acceptKeys, booking.dropCode)).status).toBe(200);
    expect(await statusOf(booking.id)).toBe('stored');
    expect((await host.call(getKey, { id: booking.keyId })).status).toBe('in_store');
    const outbox = await server.outbox(host.user.email);
    expect(
      outbox
        .slice(0, outbox.length - before)
        .map(({ channel }) => channel)
        .sort(),
    ).toEqual(['email', 'push']);
  });

  it('takes the QR token, and digits typed with a space', async () => {
    const [first, second] = [await reserve(host, shop), await reserve(host, shop)];
    expect((await enter(acceptKeys, first.dropToken)).status).toBe(200);
    expect((await enter(acceptKeys, second.dropCode.replace(/^.../, '$& '))).status).toBe(200);
  });

  it('never releases keys, nor works twice', async () => {
    const booking = await reserve(host, shop);
    expect((await enter(releaseKeys, booking.dropCode)).body.code).toBe('wrong_side');
    await enter(acceptKeys, booking.dropCode);
    expect((await enter(acceptKeys, booking.dropCode)).body.code).toBe('code_used');
    expect((await enter(releaseKeys, booking.dropCode)).status).toBe(409);
    expect(await statusOf(booking.id)).toBe('stored');
  });
});

describe('a collection', () => {
  it.each(['weekly', 'single'] as const)(
    'on a %s plan refuses a single-use code the second time (acceptance 5)',
    async (plan) => {
      const booking = await storeKeys(host, shop, plan);
      const { code } = await addCode(host, booking);
      expect((await enter(releaseKeys, code)).body).toMatchObject({
        action: 'release',
        collectorName: 'Ana Guest',
        slotFreed: plan === 'single',
      });
      expect(await enter(releaseKeys, code)).toMatchObject({
        status: 409,
        body: { code: 'code_used' },
      });
      expect(await statusOf(booking.id)).toBe('collected');
    },
  );

  it('is refused at 13:30 store time with "Valid from 14:00" (acceptance 6)', async () => {
    await travelTo('2027-06-01T13:30+09:00');
    shop = await openShop(server, { country: 'JP', lat: 35.68, lng: 139.76 });
    const { code } = await addCode(host, await storeKeys(host, shop), { dailyEarliest: '14:00' });
    for (const call of [lookUpCode, releaseKeys]) {
      expect((await enter(call, code)).body).toMatchObject({
        code: 'code_too_early',
        reason: 'Valid from 14:00',
      });
    }
  });

  it('follows London’s clocks on the day they go forward', async () => {
    await travelTo('2027-03-27T10:00Z');
    const { code } = await addCode(host, await storeKeys(host, shop), { dailyEarliest: '14:00' });
    server.clock.set('2027-03-28T12:59Z');
    expect((await enter(releaseKeys, code)).body.reason).toBe('Valid from 14:00');
    server.clock.set('2027-03-28T13:00Z');
    expect((await enter(releaseKeys, code)).status).toBe(200);
  });

  it('names the day when a code starts on another', async () => {
    await travelTo('2027-06-01T10:00Z');
    const { code } = await addCode(host, await storeKeys(host, shop), {
      validFrom: '2027-06-03T15:00',
    });
    expect((await enter(lookUpCode, code)).body.reason).toMatch(
      /^Valid from 15:00 on Thu,? 3 Jun$/,
    );
  });

  it('is checked again at Confirm', async () => {
    const booking = await storeKeys(host, shop);
    const { id, code } = await addCode(host, booking);
    expect((await enter(lookUpCode, code)).status).toBe(200);
    await host.call(revokeCollectionCode, { id });
    expect((await enter(releaseKeys, code)).body.code).toBe('code_revoked');
    expect(await statusOf(booking.id)).toBe('stored');
  });

  it('happens once when counters race, typed or scanned', async () => {
    const booking = await storeKeys(host, shop);
    const guest = await addCode(host, booking);
    const cleaner = await addCode(host, booking, { reusable: true });
    const entries = [guest.code, tokenOf(guest), cleaner.code, tokenOf(cleaner)];
    const answers = await Promise.all(
      [...entries, ...entries].map((entry) => enter(releaseKeys, entry)),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, ...Array(7).fill(409)]);
    expect((await eventTypes(booking.keyId)).filter((type) => type === 'collect')).toHaveLength(1);
  });

  it('gives a retried request its first answer', async () => {
    const booking = await storeKeys(host, shop);
    const { code } = await addCode(host, booking);
    const answers = await Promise.all(
      [1, 2, 3].map(() => enter(releaseKeys, code, { 'idempotency-key': booking.id })),
    );
    expect(answers.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect(await eventTypes(booking.keyId)).toEqual([
      'collect',
      'code_created',
      'drop_off',
      'reserve',
    ]);
  });

  it.each(['revoked', 'taken back', 'replaced in their slot'])(
    'does not repeat a release once the code or keys were %s',
    async (change) => {
      const isWeekly = change !== 'replaced in their slot';
      const booking = await storeKeys(host, shop, isWeekly ? 'weekly' : 'single');
      const { id, code } = await addCode(host, booking, { reusable: isWeekly });
      const confirm = () => enter(releaseKeys, code, { 'idempotency-key': booking.id });
      await confirm();
      expect((await confirm()).status).toBe(200);

      if (change === 'revoked') await host.call(revokeCollectionCode, { id });
      else if (isWeekly) await enter(acceptKeys, code);
      else await storeKeys(await server.signUp(), shop);
      expect((await confirm()).body.code).toBe('release_outdated');
    },
  );

  it('hands the keys to their owner for the retrieval code, but not for a revoked one', async () => {
    const { id } = await storeKeys(host, shop);
    const leaked = await host.call(issueRetrievalCode, { id });
    expect((await host.call(revokeRetrievalCode, { id })).retrievalCode).toBeNull();
    expect((await enter(releaseKeys, leaked.retrievalCode!)).body.code).toBe('code_revoked');

    const { retrievalCode } = await host.call(issueRetrievalCode, { id });
    expect((await enter(releaseKeys, retrievalCode!)).body.action).toBe('retrieve');
    expect(await statusOf(id)).toBe('returned');
  });
});

describe('a return', () => {
  it('works by return code, by reusable code and by slot', async () => {
    const { id, slot, ...booking } = await storeKeys(host, shop);
    const { code } = await addCode(host, { id, slot, ...booking }, { reusable: true });
    const bySlot = () => shop.partner.attempt(acceptReturnBySlot, { storeId: shop.storeId, slot });
    const ways = [
      async () => enter(acceptKeys, (await host.call(getBooking, { id })).returnCode!),
      () => enter(acceptKeys, code),
      bySlot,
    ];
    for (const bringBack of ways) {
      expect((await enter(releaseKeys, code)).status).toBe(200);
      expect((await enter(lookUpCode, code)).body.action).toBe('return');
      expect((await bringBack()).body).toMatchObject({ action: 'return', slot });
      expect(await statusOf(id)).toBe('stored');
    }
    expect((await bySlot()).body.code).toBe('slot_not_out');
  });

  it('is offered for the guest’s spent code or a cleaner’s own, and for nobody else’s', async () => {
    await travelTo('2027-06-01T10:00Z');
    const booking = await storeKeys(host, shop);
    const [guest, next] = [await addCode(host, booking), await addCode(host, booking)];
    const cleaner = await addCode(host, booking, { reusable: true });
    await enter(releaseKeys, guest.code);
    const factsOf = async ({ code }: { code: string }) =>
      (await enter(lookUpCode, code)).body.details;

    expect(await factsOf(guest)).toMatchObject({
      holdsKeys: true,
      usedAt: expect.stringContaining('2027-06-01T11:00'),
      bringBack: { by: 'slot', handover: { action: 'return', slot: booking.slot } },
    });
    expect(await factsOf(cleaner)).toMatchObject({ holdsKeys: false, bringBack: { by: 'code' } });
    expect((await factsOf(next)).bringBack).toBeNull();
  });
});

describe('what a store can see and do', () => {
  it('is the slot, the description and the collector’s name', async () => {
    const [out, , expected] = [
      await storeKeys(host, shop),
      await storeKeys(host, shop),
      await reserve(host, shop),
    ];
    await host.call(updateKey, { id: out.keyId, description: 'Two brass keys' });
    const { code } = await addCode(host, out);
    const told = { slot: 1, keyDescription: 'Two brass keys', collectorName: 'Ana Guest' };
    expect((await enter(releaseKeys, code)).body).toEqual({
      action: 'release',
      slotFreed: false,
      ...told,
    });

    const first = await shop.partner.call(listDrawer, { storeId: shop.storeId, limit: 2 });
    const rest = await shop.partner.call(listDrawer, {
      storeId: shop.storeId,
      cursor: first.nextCursor!,
    });
    expect([...first.items, ...rest.items]).toEqual([
      { state: 'out', ...told },
      { slot: 2, state: 'in_drawer', keyDescription: null, collectorName: null },
      { slot: expected.slot, state: 'expected', keyDescription: null, collectorName: null },
    ]);
  });

  it('stops at its own counter', async () => {
    const { dropCode, dropToken } = await reserve(host, shop);
    const rival = await openShop(server);
    const here = { storeId: shop.storeId, code: dropCode };
    expect((await rival.partner.attempt(acceptKeys, here)).body.code).toBe('not_found');
    expect((await rival.partner.attempt(listDrawer, here)).status).toBe(404);
    expect(
      (await rival.partner.attempt(acceptKeys, { storeId: rival.storeId, code: dropToken })).body
        .code,
    ).toBe('code_unknown');
    expect((await host.attempt(acceptKeys, here)).status).toBe(403);
  });

  it.each(['', '12345', '1234567', 'abcdef', '１２３４５６', "' or 1=1 --", 'x'.repeat(500)])(
    'answers %j with a clear 400',
    async (code) => {
      expect((await enter(releaseKeys, code)).body.code).toBe('invalid_input');
    },
  );
});
