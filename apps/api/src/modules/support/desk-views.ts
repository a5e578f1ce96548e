import type { DeskCode, DeskStore } from '@latchway/shared/contracts/support-desk';
import { codeStatus } from '@latchway/shared/rules/codes';
import { lockEnd } from '@latchway/shared/rules/lockout';
import { canLetIn, collectionRefusal, isRefusalCause } from '@latchway/shared/rules/refusal';
import { toZonedIso } from '@latchway/shared/rules/zone';
import type { CodeRecord } from '../bookings/booking-records.service.ts';

/** Enough to check what a caller reads out, and too little to use. */
export const maskDigits = (digits: string): string =>
  '•'.repeat(Math.max(digits.length - 2, 0)) + digits.slice(-2);
export const maskEmail = (email: string): string => email.replace(/(?<=^.).*(?=@)/, '•••');

export function toDeskStore(
  store: Omit<DeskStore, 'lockedUntil'> & { timezone: string; lockedUntil: Date | null },
  now: Date,
): DeskStore {
  const end = lockEnd(store, now);
  return { ...store, lockedUntil: end && toZonedIso(end, store.timezone) };
}

export function toDeskCode(record: CodeRecord, matches: boolean, now: Date): DeskCode {
  const { code, store } = record;
  const refusal = code.kind === 'collection' ? collectionRefusal(record, now)?.code : undefined;
  return {
    id: code.id,
    kind: code.kind,
    maskedCode: maskDigits(code.code),
    matches,
    status: codeStatus(code, now),
    recipientName: code.recipientName,
    recipientPhone: code.recipientPhone,
    recipientEmail: code.recipientEmail,
    validFrom: toZonedIso(code.validFrom, store.timezone),
    validTo: code.validTo && toZonedIso(code.validTo, store.timezone),
    refusal: refusal && isRefusalCause(refusal) ? refusal : null,
    canLetIn: canLetIn(record, now),
  };
}
