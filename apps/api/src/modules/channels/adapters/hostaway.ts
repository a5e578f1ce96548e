import { z } from 'zod';
import {
  dayAndTime,
  looseEmail,
  looseLanguage,
  looseName,
  loosePhone,
  looseTimestamp,
  orNull,
  sameSecret,
  theirDay,
  theirId,
  type Adapter,
} from './adapter.ts';

export const HOSTAWAY_LOGIN = 'latchway';

const LIVE = ['new', 'modified'];
const ENDED = ['cancelled', 'declined', 'expired'];

const used = z.object({
  object: z.literal('reservation'),
  data: z.looseObject({ status: z.enum([...LIVE, ...ENDED]) }),
});

const wholeHour = orNull(
  z
    .int()
    .min(0)
    .max(23)
    .transform((hour) => `${String(hour).padStart(2, '0')}:00`),
);

const reservation = z.object({
  id: theirId,
  listingMapId: theirId,
  listingName: looseName,
  guestName: looseName,
  guestEmail: looseEmail,
  phone: loosePhone,
  guestLocale: looseLanguage,
  arrivalDate: theirDay,
  departureDate: theirDay,
  checkInTime: wholeHour,
  checkOutTime: wholeHour,
  updatedOn: looseTimestamp,
  latestActivityOn: looseTimestamp,
});

export const hostaway: Adapter = {
  isAuthentic: ({ headers }, secret) =>
    sameSecret(headers.authorization, `Basic ${btoa(`${HOSTAWAY_LOGIN}:${secret}`)}`),

  read(body) {
    const event = used.safeParse(body).data;
    if (!event) return null;
    const data = reservation.parse(event.data);
    return {
      listingId: data.listingMapId,
      listingName: data.listingName,
      reservation: {
        externalId: data.id,
        status: LIVE.includes(event.data.status) ? 'confirmed' : 'cancelled',
        arrival: dayAndTime(data.arrivalDate, data.checkInTime),
        departure: dayAndTime(data.departureDate, data.checkOutTime),
        guestName: data.guestName,
        guestEmail: data.guestEmail,
        guestPhone: data.phone,
        guestLanguage: data.guestLocale,
        changedAt: data.updatedOn ?? data.latestActivityOn,
      },
    };
  },
};
