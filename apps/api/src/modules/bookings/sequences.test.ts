import {
  cancelBooking,
  confirmKeysBack,
  createBooking,
  issueRetrievalCode,
  listBookings,
  restartBooking,
  type Booking,
} from '@latchway/shared/contracts/bookings';
import { createCollectionCode, revokeCollectionCode } from '@latchway/shared/contracts/codes';
import { acceptKeys, releaseKeys } from '@latchway/shared/contracts/counter';
import { listKeys } from '@latchway/shared/contracts/keys';
import { cancelPlan, resumePlan } from '@latchway/shared/contracts/plans';
import { getStore } from '@latchway/shared/contracts/stores';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { addKey, openShop, paidFor, type Shop } from '../../../test/bookings.ts';
import { startServer, type Client, type TestServer } from '../../../test/harness.ts';
import { HOUR } from '../../infra/clock.ts';

/** What the test itself knows of a collection code, apart from the server. */
interface Issued {
  id: string;
  bookingId: string;
  code: string;
  reusable: boolean;
  from: number;
  to: number;
  isSpent: boolean;
}

/** Three keys competing for a two-slot shop, with the shop's drawer kept by hand. */
class World {
  bookings: Booking[] = [];
  readonly codes: Issued[] = [];
  readonly drawer = new Set<string>();
  readonly cancelled = new Set<string>();

  constructor(
    readonly host: Client,
    readonly shop: Shop,
    readonly keyIds: string[],
  ) {}

  /** Mostly a live booking, and now and then one that has ended. */
  pick(n: number): Booking | undefined {
    const live = this.bookings.filter((booking) => booking.live || n % 7 === 6);
    return live[n % live.length];
  }

  async reserve(n: number, plan: 'weekly' | 'single') {
    const { storeId } = this.shop;
    return this.host.attempt(createBooking, {
      keyId: this.keyIds[n % 3]!,
      storeId,
      plan,
      paymentRef: paidFor(plan),
    });
  }

  async handIn(bookingId: string, code: string) {
    const answer = await this.shop.partner.attempt(acceptKeys, {
      storeId: this.shop.storeId,
      code,
    });
    if (answer.status === 200) {
      expect(this.drawer.has(bookingId), 'taken in twice').toBe(false);
      this.drawer.add(bookingId);
      seen.add(answer.body.action);
    }
    return answer;
  }

  async handOut(bookingId: string, code: string) {
    const answer = await this.shop.partner.attempt(releaseKeys, {
      storeId: this.shop.storeId,
      code,
    });
    if (answer.status === 200)
      expect(this.drawer.delete(bookingId), 'released while not there').toBe(true);
    seen.add(answer.body.action ?? answer.body.code);
    return answer;
  }

  async retrieve({ id }: Booking) {
    const issued = await this.host.attempt(issueRetrievalCode, { id });
    expect(issued.status === 200, 'retrievable exactly when stored').toBe(this.drawer.has(id));
    if (issued.status === 200)
      expect((await this.handOut(id, issued.body.retrievalCode)).status).toBe(200);
    return issued;
  }

  async collect(issued: Issued) {
    const { bookingId, from, to } = issued;
    const now = server.clock.now().getTime();
    const { planEndsAt } = this.bookings.find(({ id }) => id === bookingId)!;
    const isValid = !issued.isSpent && from <= now && now <= to;
    const isCovered =
      !this.cancelled.has(bookingId) && !(planEndsAt && Date.parse(planEndsAt) <= now);
    const shouldRelease = isValid && isCovered && this.drawer.has(bookingId);
    const answer = await this.handOut(bookingId, issued.code);
    expect(answer.status === 200, JSON.stringify(answer.body)).toBe(shouldRelease);
    if (shouldRelease && !issued.reusable) issued.isSpent = true;
    return answer;
  }

  async check() {
    this.bookings = (await this.host.call(listBookings)).items;
    const held = await server.sql(
      'select slot from bookings where store_id = $1 and ended_at is null',
      [this.shop.storeId],
    );
    expect((await this.host.call(getStore, { id: this.shop.storeId })).used).toBe(held.length);
    expect(held.every(({ slot }) => slot === 1 || slot === 2)).toBe(true);
    const stored = this.bookings.filter(({ status }) => status === 'stored');
    expect(new Set(stored.map(({ id }) => id))).toEqual(this.drawer);
    const inStore = (await this.host.call(listKeys, { status: 'in_store' })).items;
    expect(new Set(inStore.map(({ id }) => id))).toEqual(new Set(stored.map(({ keyId }) => keyId)));
  }
}

type Step = (world: World, n: number) => Promise<{ status: number } | void> | undefined;
const onBooking =
  (act: (world: World, booking: Booking, n: number) => ReturnType<Step>): Step =>
  (world, n) => {
    const booking = world.pick(n);
    return booking && act(world, booking, n);
  };
const onCode =
  (act: (world: World, code: Issued) => ReturnType<Step>): Step =>
  (world, n) => {
    const code = world.codes.at(-1 - (n % Math.min(world.codes.length, 3)));
    return code && act(world, code);
  };

/** Each step with how often it is drawn. */
const STEPS: Record<string, [number, Step]> = {
  reserve: [3, (world, n) => world.reserve(n, n % 4 === 0 ? 'single' : 'weekly')],
  drop: [
    5,
    onBooking((world, { id, dropCode, returnCode }) => world.handIn(id, returnCode ?? dropCode)),
  ],
  collect: [7, onCode((world, code) => world.collect(code))],
  bringBack: [2, onCode((world, { bookingId, code }) => world.handIn(bookingId, code))],
  retrieve: [1, onBooking((world, booking) => world.retrieve(booking))],
  haveKeys: [1, onBooking((world, { id }) => world.host.attempt(confirmKeysBack, { id }))],
  releaseWithDropCode: [
    1,
    onBooking(async (world, { id, dropCode, returnCode }) => {
      expect((await world.handOut(id, returnCode ?? dropCode)).status).toBe(409);
    }),
  ],
  addCode: [
    5,
    onBooking(async (world, { id: bookingId }, n) => {
      // Whole waits never land on these edges, however long the calls take.
      const from = server.clock.now().getTime() + (n % 3 === 0 ? 10 : -1) * HOUR;
      const [to, reusable] = [from + 100 * HOUR, n % 2 === 0];
      const window = {
        validFrom: new Date(from).toISOString(),
        validTo: new Date(to).toISOString(),
      };
      const answer = await world.host.attempt(createCollectionCode, {
        bookingId,
        recipientName: 'Guest',
        reusable,
        ...window,
      });
      if (answer.status === 200) world.codes.push({ ...answer.body, from, to, isSpent: false });
      return answer;
    }),
  ],
  revoke: [
    1,
    onCode(async (world, code) => {
      await world.host.call(revokeCollectionCode, { id: code.id });
      code.isSpent = true;
    }),
  ],
  cancel: [
    1,
    onBooking(async (world, { id }) => {
      if ((await world.host.attempt(cancelBooking, { id })).status === 200) world.cancelled.add(id);
    }),
  ],
  restart: [
    1,
    onBooking(async (world, { id }) => {
      if ((await world.host.attempt(restartBooking, { id })).status === 200)
        world.cancelled.delete(id);
    }),
  ],
  cancelPlan: [2, (world) => world.host.attempt(cancelPlan)],
  resumePlan: [1, (world) => world.host.attempt(resumePlan, { paymentRef: paidFor('weekly') })],
  wait: [2, async (_, n) => server.clock.advance((n % 2 ? 35 : 70) * HOUR)],
  runJobs: [1, async () => void (await server.runJobs())],
};

let server: TestServer;
const seen = new Set<string>();
beforeAll(async () => {
  server = await startServer({ env: { REQUESTS_PER_MINUTE: '1000000' } });
});
afterAll(() => server.stop());

it(
  'keeps slots counted, keys guarded and stored keys retrievable through any sequence',
  { timeout: 600_000 },
  async () => {
    const names = Object.entries(STEPS).flatMap(([name, [weight]]) =>
      Array<string>(weight).fill(name),
    );
    const steps = fc.array(fc.tuple(fc.constantFrom(...names), fc.nat(83)), {
      minLength: 35,
      maxLength: 50,
    });
    await fc.assert(
      fc.asyncProperty(fc.noBias(steps), async (sequence) => {
        server.clock.reset();
        const host = await server.signUp();
        const keys = [await addKey(host), await addKey(host), await addKey(host)];
        const world = new World(
          host,
          await openShop(server, { capacity: 2 }),
          keys.map(({ id }) => id),
        );
        await world.reserve(0, 'weekly');
        await world.check();
        for (const [name, n] of sequence) {
          expect((await STEPS[name]![1](world, n))?.status ?? 200).toBeLessThan(500);
          await world.check();
        }
        for (const booking of world.bookings) await world.retrieve(booking);
        await world.check();
        expect(world.drawer.size).toBe(0);
      }),
      { seed: 2027, numRuns: 15, endOnFailure: true },
    );
    // The sequences must have reached the cases that matter.
    expect([...seen]).toEqual(
      expect.arrayContaining([
        'drop',
        'release',
        'return',
        'retrieve',
        'keys_not_back',
        'code_used',
        'code_too_early',
        'code_revoked',
        'code_expired',
        'collections_stopped',
      ]),
    );
  },
);
