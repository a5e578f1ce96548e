import { REFUSAL_CAUSES, type RefusalCause } from '../contracts/counter.ts';
import { decideEntry, type Entry, type Refusal } from './entry.ts';

export const isRefusalCause = (code: Refusal['code']): code is RefusalCause =>
  (REFUSAL_CAUSES as readonly string[]).includes(code);

/** Why the store would not hand over the keys for this code now, or null if it would. */
export function collectionRefusal(entry: Entry, now: Date): Refusal | null {
  const decision = decideEntry(entry, 'release', now);
  return 'refusal' in decision ? decision.refusal : null;
}

/** Letting in is offered only where it would turn a refusal into keys in hand. */
export function canLetIn(entry: Entry, now: Date): boolean {
  if (entry.code.kind !== 'collection' || !collectionRefusal(entry, now)) return false;
  const waived = { ...entry.code, letInUntil: new Date(now.getTime() + 1) };
  return !collectionRefusal({ ...entry, code: waived }, now);
}
