import { randomUUID } from 'node:crypto';
import { createBooking, type Booking } from '@latchway/shared/contracts/bookings';
import type { RequestOf } from '@latchway/shared/contracts/call';
import { createCollectionCode } from '@latchway/shared/contracts/codes';
import { acceptKeys } from '@latchway/shared/contracts/counter';
import { createKey } from '@latchway/shared/contracts/keys';
import { createProperty } from '@latchway/shared/contracts/properties';
import { createStore } from '@latchway/shared/contracts/stores';
import type { Plan } from '@latchway/shared/contracts/vocabulary';
import { localPaymentRef } from '@latchway/shared/rules/plans';
import { signIn, type Client } from './client.ts';

export const PROPERTY_ADDRESS = '14 Hidden Mews, London';

export const paidFor = (plan: Plan): string => localPaymentRef(plan, randomUUID());

/** A new 24-hour shop in London, with someone at its counter. */
export async function openShop(
  { url }: { url: string },
  fields: Partial<RequestOf<typeof createStore>> = {},
) {
  const partnerEmail = `partner-${randomUUID().slice(0, 8)}@example.org`;
  const admin = await signIn(url, 'admin@example.com');
  const store = await admin.call(createStore, {
    name: 'Lantern Stores',
    kind: 'shop',
    address: '2 Market Row, London',
    country: 'GB',
    lat: 51.51,
    lng: -0.12,
    capacity: 10,
    open24h: true,
    partnerEmail,
    ...fields,
  });
  return { store, storeId: store.id, admin, partner: await signIn(url, partnerEmail) };
}
export type Shop = Awaited<ReturnType<typeof openShop>>;

export async function addKey(owner: Client, label = 'Mews front door') {
  const property = await owner.call(createProperty, {
    name: 'The Mews',
    address: PROPERTY_ADDRESS,
    lat: 51.5,
    lng: -0.12,
  });
  return owner.call(createKey, { label, propertyId: property.id });
}

/** Reserves for a new key, with a new payment. */
export async function reserve(
  owner: Client,
  { storeId }: { storeId: string },
  plan: Plan = 'weekly',
): Promise<Booking> {
  const { id: keyId } = await addKey(owner);
  return owner.call(createBooking, { keyId, storeId, plan, paymentRef: paidFor(plan) });
}

/** Reserves and drops off. The answer is the booking as it was reserved. */
export async function storeKeys(
  owner: Client,
  shop: Shop,
  plan: Plan = 'weekly',
): Promise<Booking> {
  const booking = await reserve(owner, shop, plan);
  await shop.partner.call(acceptKeys, { storeId: shop.storeId, code: booking.dropCode });
  return booking;
}

export const addCode = (
  owner: Client,
  booking: Booking,
  fields: Partial<RequestOf<typeof createCollectionCode>> = {},
) =>
  owner.call(createCollectionCode, {
    bookingId: booking.id,
    recipientName: 'Ana Guest',
    reusable: false,
    ...fields,
  });
