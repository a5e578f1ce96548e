import { createBooking } from '@latchway/shared/contracts/bookings';
import { acceptKeys, releaseKeys } from '@latchway/shared/contracts/counter';
import { createKey } from '@latchway/shared/contracts/keys';
import { createProperty } from '@latchway/shared/contracts/properties';
import { listStays } from '@latchway/shared/contracts/stays';
import { DAY_MS, wallClock } from '@latchway/shared/rules/zone';
import { openShop, paidFor } from './bookings.ts';
import type { Client, TestServer } from './harness.ts';

const TOKYO = { address: 'Tokyo, Japan', lat: 35.68, lng: 139.69 };

const STARTED_AT = Date.now();

/** A day in Tokyo, which has no clock changes. Midnight passing mid-test doesn't shift it. */
export const dayIn = (days: number): string =>
  wallClock(new Date(STARTED_AT + days * DAY_MS), 'Asia/Tokyo').date;

export async function addFlat(host: Client, name = 'Canal flat') {
  const property = await host.call(createProperty, { name, ...TOKYO });
  const key = await host.call(createKey, { label: 'Front door', propertyId: property.id });
  return { propertyId: property.id, keyId: key.id };
}

export type Rental = Awaited<ReturnType<typeof newRental>>;

/** A new host with a flat and its key, and a shop next door. */
export async function newRental(server: TestServer) {
  const host = await server.signUp('host');
  const { propertyId, keyId } = await addFlat(host);
  const { storeId, partner } = await openShop(server, {
    name: 'Corner Market',
    country: 'JP',
    ...TOKYO,
  });

  const reserve = (plan: 'weekly' | 'single' = 'weekly', key = keyId) =>
    host.call(createBooking, { keyId: key, storeId, plan, paymentRef: paidFor(plan) });
  return {
    host,
    partner,
    propertyId,
    keyId,
    storeId,
    reserve,
    async storeKey(plan?: 'weekly' | 'single') {
      const booking = await reserve(plan);
      await partner.call(acceptKeys, { storeId, code: booking.dropCode });
      return booking;
    },
    release: (code: string) => partner.attempt(releaseKeys, { storeId, code }),
    stays: async () => (await host.call(listStays, { propertyId })).items,
    /** The kinds of the host's notices about stays and integrations, oldest first. */
    notices: async (): Promise<string[]> =>
      (
        await server.sql(
          `select kind from notices where user_id = $1 and kind ~ '^(stay|calendar|channel|listing)_' order by sequence`,
          [host.user.id],
        )
      ).map(({ kind }) => String(kind)),
  };
}
