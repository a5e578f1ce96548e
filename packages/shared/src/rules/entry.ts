import type { CodeKind } from '../contracts/codes.ts';
import type { StoreStatus } from '../contracts/vocabulary.ts';
import { bookingAt, canMove, isLive, isRetrievalOnly, type BookingState } from './booking.ts';
import { codeFault, type CodeFault, type CodeState } from './codes.ts';

export type EntryAction = 'drop' | 'return' | 'release' | 'retrieve';
/** Whether keys are coming in or going out; a look-up asks with `any`. */
export type EntrySide = 'drop' | 'release' | 'any';

export type Refusal =
  CodeFault | { code: 'keys_not_back' | 'collections_stopped' | 'wrong_side' | 'store_closed' };

export type EntryDecision = { action: EntryAction } | { refusal: Refusal };

export interface Entry {
  code: CodeState & { id: string; kind: CodeKind; reusable: boolean };
  booking: BookingState & { heldByCodeId: string | null };
  store: { timezone: string; status: StoreStatus };
}

const refuse = (code: Exclude<Refusal['code'], 'code_too_early'>) => ({ refusal: { code } });

/**
 * Any reusable code that is not revoked brings the keys back, even outside its times. A look-up
 * assumes that only of the code that took them: anyone else has come to collect.
 */
function bringsKeysBack({ code, booking }: Entry, side: EntrySide, now: Date): boolean {
  if (!code.reusable || code.status !== 'active' || !canMove(booking, 'return', now)) return false;
  return side === 'drop' || (side === 'any' && booking.heldByCodeId === code.id);
}

function acceptKeys({ store }: Entry, action: 'drop' | 'return'): EntryDecision {
  return store.status === 'closed' ? refuse('store_closed') : { action };
}

/** What a store does with a code presented now. This is the only way that keys leave a store. */
export function decideEntry(entry: Entry, side: EntrySide, now: Date): EntryDecision {
  const { code, booking, store } = entry;
  if (bringsKeysBack(entry, side, now)) return acceptKeys(entry, 'return');

  const fault = codeFault(code, store.timezone, now);
  if (fault) return { refusal: fault };
  if (!isLive(bookingAt(booking, now))) return refuse('code_expired');

  if (code.kind === 'drop' || code.kind === 'return') {
    if (!canMove(booking, code.kind, now)) return refuse('code_used');
    return side === 'release' ? refuse('wrong_side') : acceptKeys(entry, code.kind);
  }

  if (side === 'drop') return refuse('wrong_side');
  if (booking.status !== 'stored') return refuse('keys_not_back');
  if (code.kind === 'retrieval') return { action: 'retrieve' };
  return isRetrievalOnly(booking, now) ? refuse('collections_stopped') : { action: 'release' };
}
