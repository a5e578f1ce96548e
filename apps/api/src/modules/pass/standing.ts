import { bookingAt, canMove, isLive } from '@latchway/shared/rules/booking';
import { isOpenAt } from '@latchway/shared/rules/hours';
import { collectionRefusal } from '@latchway/shared/rules/refusal';
import type { Pass } from './pass.service.ts';

/** Each standing's colour. Its words are under `pass:standing`. */
export const STANDING_TONES = {
  ready: 'success',
  ready_when_open: 'warning',
  too_early: 'info',
  keys_not_there: 'warning',
  to_return: 'info',
  collected: 'success',
  returned: 'success',
  ended: 'danger',
  expired: 'danger',
  revoked: 'danger',
  stopped: 'danger',
} as const;
export type Standing = keyof typeof STANDING_TONES;

/** The one thing that a collector most needs to know. It follows the counter's own rule. */
export function standingOf(pass: Pass, now: Date): Standing {
  const { booking, code, returnCode } = pass;
  if (returnCode || booking.heldByCodeId === code.id)
    return canMove(booking, 'return', now) ? 'to_return' : 'collected';
  switch (collectionRefusal(pass, now)?.code) {
    case undefined:
      return isOpenAt(pass.store, now) ? 'ready' : 'ready_when_open';
    case 'code_too_early':
      return 'too_early';
    case 'keys_not_back':
      return 'keys_not_there';
    case 'code_used':
      return 'returned';
    case 'code_expired':
      return isLive(bookingAt(booking, now)) ? 'expired' : 'ended';
    case 'code_revoked':
      return 'revoked';
    default:
      return 'stopped';
  }
}
