import type { CodeFields, CodeWindowInput } from '@latchway/shared/contracts/codes';
import type { CodeWindow } from '@latchway/shared/rules/codes';
import { passLanguage } from '@latchway/shared/rules/guest-language';
import { toE164 } from '@latchway/shared/rules/phone';
import { toInstant } from '@latchway/shared/rules/zone';
import { FieldRefusal } from '../../infra/http/refusal.ts';
import type { BookingRecord, CodeRow } from '../bookings/booking-records.service.ts';

export const readWindow = (input: CodeWindowInput, timezone: string, now: Date): CodeWindow => ({
  validFrom: input.validFrom ? toInstant(input.validFrom, timezone, 'start') : now,
  validTo: input.validTo ? toInstant(input.validTo, timezone, 'end') : null,
  dailyEarliest: input.dailyEarliest ?? null,
});

/** A code's present values as input, for changes to be laid over. */
export const fieldsOf = (code: CodeRow): CodeFields => ({
  ...code,
  validFrom: code.validFrom.toISOString(),
  validTo: code.validTo?.toISOString(),
});

/** Checks the fields against their booking and turns them into columns. */
export function readFields(fields: CodeFields, { booking, store }: BookingRecord, now: Date) {
  if (fields.reusable && booking.plan === 'single')
    throw new FieldRefusal('reusable', 'codes:singlePlan');
  const window = readWindow(fields, store.timezone, now);
  if (window.validTo && window.validTo <= window.validFrom)
    throw new FieldRefusal('validTo', 'codes:endsBeforeStart');
  // Guests come from anywhere: guessing a country would text the code to a stranger.
  const recipientPhone = fields.recipientPhone ? toE164(fields.recipientPhone) : null;
  if (fields.recipientPhone && !recipientPhone)
    throw new FieldRefusal('recipientPhone', 'validation:phone');
  return {
    ...window,
    recipientType: fields.recipientType ?? 'guest',
    recipientName: fields.recipientName,
    recipientPhone,
    recipientEmail: fields.recipientEmail ?? null,
    language:
      fields.language === null
        ? passLanguage({ guestLanguage: null, guestPhone: recipientPhone }, null)
        : (fields.language ?? 'en'),
    reusable: fields.reusable,
    usesLeft: fields.reusable ? null : 1,
  } satisfies Partial<CodeRow>;
}
