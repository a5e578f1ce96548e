import { clockTime } from '@latchway/shared/contracts/hours';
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

const used = z.object({
  action: z.enum(['newReservation', 'updateReservation', 'cancelReservation', 'deleteReservation']),
  data: z.looseObject({ 'is-blocked-booking': z.boolean().catch(false) }),
});

const reservation = z.object({
  id: theirId,
  type: orNull(z.string()),
  apartment: z.object({ id: theirId, name: looseName }),
  'guest-name': looseName,
  email: looseEmail,
  phone: loosePhone,
  language: looseLanguage,
  arrival: theirDay,
  departure: theirDay,
  'check-in': orNull(clockTime),
  'check-out': orNull(clockTime),
  modifiedAt: looseTimestamp,
});

export const smoobu: Adapter = {
  isAuthentic: ({ urlSecret }, secret) => sameSecret(urlSecret, secret),

  read(body) {
    const event = used.safeParse(body).data;
    if (!event || event.data['is-blocked-booking']) return null;
    const data = reservation.parse(event.data);
    const cancelled =
      event.action === 'cancelReservation' ||
      event.action === 'deleteReservation' ||
      data.type === 'cancellation';
    return {
      listingId: data.apartment.id,
      listingName: data.apartment.name,
      reservation: {
        externalId: data.id,
        status: cancelled ? 'cancelled' : 'confirmed',
        arrival: dayAndTime(data.arrival, data['check-in']),
        departure: dayAndTime(data.departure, data['check-out']),
        guestName: data['guest-name'],
        guestEmail: data.email,
        guestPhone: data.phone,
        guestLanguage: data.language,
        changedAt: data.modifiedAt,
      },
    };
  },
};
