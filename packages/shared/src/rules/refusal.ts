import { REFUSAL_CAUSES, type RefusalAdvice, type RefusalCause } from '../contracts/counter.ts';
import { canMove } from './booking.ts';
import { decideEntry, type Entry, type Refusal } from './entry.ts';

export const isRefusalCause = (code: Refusal['code']): code is RefusalCause =>
  (REFUSAL_CAUSES as readonly string[]).includes(code);

/** Why the store would not hand over the keys for this code now, or null if it would. */
export function collectionRefusal(entry: Entry, now: Date): Refusal | null {
  const decision = decideEntry(entry, 'release', now);
  return 'refusal' in decision ? decision.refusal : null;
}

/** This code took the keys, and the store expects them back. */
export const holdsKeys = ({ code, booking }: Entry, now: Date): boolean =>
  booking.heldByCodeId === code.id && canMove(booking, 'return', now);

const refusalOnceLetIn = (entry: Entry, now: Date): Refusal | null =>
  collectionRefusal(
    { ...entry, code: { ...entry.code, letInUntil: new Date(now.getTime() + 1) } },
    now,
  );

/** Letting in is offered only where it would turn a refusal into keys in hand. */
export function canLetIn(entry: Entry, now: Date): boolean {
  if (entry.code.kind !== 'collection' || !collectionRefusal(entry, now)) return false;
  return !refusalOnceLetIn(entry, now);
}

/** What the owner of a refused code should know or do next. */
export function adviceFor(entry: Entry, now: Date): RefusalAdvice {
  if (canLetIn(entry, now)) return 'letIn';
  if (holdsKeys(entry, now)) return 'holdsKeys';
  return refusalOnceLetIn(entry, now)?.code === 'keys_not_back' ? 'keysNotBack' : 'other';
}
