import { createHmac } from 'node:crypto';
import { connectChannel, setChannelSecret } from '@latchway/shared/contracts/channels';
import type { ChannelProvider } from '@latchway/shared/contracts/stays';
import type { Client } from './harness.ts';

export interface ChannelEvent {
  id: number;
  listing: number;
  status: 'new' | 'changed' | 'cancelled';
  arrival: string;
  departure: string;
  email: string;
  language?: string;
  /** Orders one reservation's versions. */
  minute: number;
}

export const SOME_BOOKING: ChannelEvent = {
  id: 41,
  listing: 7,
  status: 'new',
  arrival: '2040-06-04',
  departure: '2040-06-08',
  email: 'ana@example.org',
  language: 'pt',
  minute: 1,
};

export const GUEST_PHONE = '+12025550147';
export const CARD_NUMBER = '4111111111111111';

const changedAt = ({ minute }: ChannelEvent) =>
  `2026-05-01 10:${String(minute).padStart(2, '0')}:00`;

/** Each maker's webhook body, cut down to the fields that we read and one that we must not keep. */
export const BODIES = {
  hostaway: (event: ChannelEvent) => ({
    object: 'reservation',
    event: event.status === 'new' ? 'reservation.created' : 'reservation.updated',
    data: {
      id: event.id,
      listingMapId: event.listing,
      status: event.status === 'changed' ? 'modified' : event.status,
      guestName: 'Ana Silva',
      guestEmail: event.email,
      phone: GUEST_PHONE,
      guestLocale: event.language,
      arrivalDate: event.arrival,
      departureDate: event.departure,
      checkInTime: 16,
      checkOutTime: 10,
      updatedOn: changedAt(event),
      ccNumber: CARD_NUMBER,
    },
  }),
  hospitable: (event: ChannelEvent) => ({
    id: `delivery-${event.minute}`,
    action: event.status === 'new' ? 'reservation.created' : 'reservation.changed',
    created: `${changedAt(event).replace(' ', 'T')}Z`,
    data: {
      id: String(event.id),
      properties: [{ id: String(event.listing), name: 'Loft by the canal' }],
      guest: {
        first_name: 'Ana',
        last_name: 'Silva',
        email: event.email,
        phone_numbers: [GUEST_PHONE],
        language: event.language,
      },
      check_in: `${event.arrival}T16:00:00+09:00`,
      check_out: `${event.departure}T10:00:00+09:00`,
      reservation_status: {
        current: { category: event.status === 'cancelled' ? 'cancelled' : 'accepted' },
      },
      notes: CARD_NUMBER,
    },
  }),
  smoobu: (event: ChannelEvent) => ({
    action: { new: 'newReservation', changed: 'updateReservation', cancelled: 'cancelReservation' }[
      event.status
    ],
    data: {
      id: event.id,
      apartment: { id: event.listing, name: 'Loft by the canal' },
      'guest-name': 'Ana Silva',
      email: event.email,
      phone: GUEST_PHONE,
      language: event.language,
      arrival: event.arrival,
      departure: event.departure,
      'check-in': '16:00',
      'check-out': '10:00',
      'is-blocked-booking': false,
      modifiedAt: changedAt(event),
      notice: CARD_NUMBER,
    },
  }),
};

/** Connects a channel, and plays the channel manager's side. */
export async function connect(host: Client, provider: ChannelProvider) {
  const { id, setup } = await host.call(connectChannel, { provider });
  const signingSecret = `Hospitable chose this for ${id}`;
  if (provider === 'hospitable') await host.call(setChannelSecret, { id, secret: signingSecret });

  async function post(payload: unknown, { authentic = true, channelId = id } = {}) {
    // Indented, so that only a check of the raw bytes can pass.
    const body = JSON.stringify(payload, null, 1);
    const flaw = authentic ? '' : 'x';
    const proof: Record<string, Record<string, string>> = {
      hostaway: { authorization: `Basic ${btoa(`${setup.login}:${setup.password}${flaw}`)}` },
      hospitable: {
        signature: createHmac('sha256', signingSecret + flaw)
          .update(body)
          .digest('hex'),
      },
    };
    const url = setup.url.replace(id, channelId) + (provider === 'smoobu' ? flaw : '');
    const response = await fetch(url, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...proof[provider] },
      body,
    });
    const { outcome } = (await response.json()) as { outcome?: string };
    return { status: response.status, outcome };
  }
  return {
    id,
    post,
    send: async (event: ChannelEvent) => (await post(BODIES[provider](event))).outcome,
  };
}
