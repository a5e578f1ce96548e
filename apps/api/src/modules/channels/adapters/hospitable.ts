import { createHmac } from 'node:crypto';
import { stayMoment } from '@latchway/shared/contracts/stays';
import { z } from 'zod';
import {
  looseEmail,
  looseLanguage,
  looseName,
  loosePhone,
  looseTimestamp,
  orNull,
  sameSecret,
  theirId,
  type Adapter,
} from './adapter.ts';

const used = z.object({
  action: z.string().startsWith('reservation.'),
  created: looseTimestamp,
  data: z.unknown(),
});

const progress = z.object({
  reservation_status: z.object({ current: z.object({ category: z.string() }) }),
});

const reservation = z.object({
  id: theirId,
  properties: z.tuple([z.object({ id: theirId, name: looseName })], z.unknown()),
  check_in: stayMoment,
  check_out: stayMoment,
  guest: orNull(
    z.object({
      first_name: looseName,
      last_name: looseName,
      email: looseEmail,
      language: looseLanguage,
      phone_numbers: z.array(loosePhone).max(20).catch([]),
    }),
  ),
});

export const hospitable: Adapter = {
  isAuthentic: ({ headers, rawBody = Buffer.alloc(0) }, secret) =>
    sameSecret(headers.signature, createHmac('sha256', secret).update(rawBody).digest('hex')),

  read(body) {
    const event = used.safeParse(body).data;
    if (!event) return null;
    const { category } = progress.parse(event.data).reservation_status.current;
    if (category !== 'accepted' && category !== 'cancelled') return null;
    const { id, properties, check_in, check_out, guest } = reservation.parse(event.data);
    return {
      listingId: properties[0].id,
      listingName: properties[0].name,
      reservation: {
        externalId: id,
        status: category === 'accepted' ? 'confirmed' : 'cancelled',
        arrival: check_in,
        departure: check_out,
        guestName: looseName.parse(`${guest?.first_name ?? ''} ${guest?.last_name ?? ''}`),
        guestEmail: guest?.email ?? null,
        guestPhone: guest?.phone_numbers.find(Boolean) ?? null,
        guestLanguage: guest?.language ?? null,
        changedAt: event.created,
      },
    };
  },
};
