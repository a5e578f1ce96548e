import type { IncomingHttpHeaders } from 'node:http';
import { email, instant, optionalLine } from '@latchway/shared/contracts/fields';
import { languageTag } from '@latchway/shared/contracts/stays';
import { nearestLanguage } from '@latchway/shared/rules/guest-language';
import type { Reservation } from '@latchway/shared/rules/stays';
import { toE164 } from '@latchway/shared/rules/phone';
import { z } from 'zod';
import { isSameSecret } from '../../../infra/security/tokens.ts';

export interface Delivery {
  headers: IncomingHttpHeaders;
  rawBody?: Buffer;
  urlSecret?: string;
}

export interface ListedReservation {
  listingId: string;
  listingName: string | null;
  reservation: Reservation;
}

/** Turns one channel manager's webhooks into our own terms. Nothing else of a body is kept. */
export interface Adapter {
  isAuthentic(delivery: Delivery, secret: string): boolean;
  /** Null for an event that we don't use. Throws a `ZodError` for a reservation that we can't read. */
  read(body: unknown): ListedReservation | null;
}

export const sameSecret = (given: unknown, expected: string): boolean =>
  typeof given === 'string' && isSameSecret(given, expected);

export const theirId = z.union([z.int().transform(String), optionalLine(200).min(1)]);

// A detail that we can't use is dropped, so that it doesn't cost the guest their code.
export const orNull = <Schema extends z.ZodType>(schema: Schema) => schema.nullable().catch(null);

export const looseName = orNull(
  z
    .string()
    .transform((text) => text.slice(0, 80))
    .pipe(optionalLine(80).min(1)),
);
export const looseEmail = orNull(email);
export const loosePhone = orNull(z.string().max(40)).transform((text) =>
  text ? toE164(text) : null,
);
export const looseLanguage = orNull(languageTag.transform(nearestLanguage));

/** `2027-03-01 10:00:00` names no zone, but is only ever compared with the same source's times. */
export const looseTimestamp = orNull(
  z
    .string()
    .transform((text) =>
      text.replace(
        /^(\S+) (\d\d:\d\d)(:\d\d)?$/,
        (_, day, time, seconds = ':00') => `${day}T${time}${seconds}Z`,
      ),
    )
    .pipe(instant)
    .transform((text) => new Date(text)),
);

export const theirDay = z.iso.date().refine((day) => day >= '2000' && day < '2200');

export const dayAndTime = (day: string, time: string | null): string =>
  time ? `${day}T${time}` : day;
