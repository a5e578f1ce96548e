import type { Handover, HandoverAction, RefusalFacts } from '@latchway/shared/contracts/counter';
import { decideEntry, type Refusal } from '@latchway/shared/rules/entry';
import { holdsKeys } from '@latchway/shared/rules/refusal';
import { toZonedIso } from '@latchway/shared/rules/zone';
import type { Caller } from '../../infra/http/caller.ts';
import type { Found } from '../bookings/handover.service.ts';

const isAttended = ({ credential }: Caller): boolean => credential.kind !== 'device';

/** Anyone can stand at a locker, so it is told the compartment and nothing more. */
export function describeHandover(
  caller: Caller,
  { booking, code, key }: Found,
  action: HandoverAction,
): Handover {
  const attended = isAttended(caller);
  return {
    action,
    slot: booking.slot,
    keyDescription: (attended && key.description) || null,
    collectorName: (attended && code.recipientName) || null,
    slotFreed: booking.endedAt !== null,
  };
}

/** People bring keys back with whatever code they have: a cleaner's own, or a guest's spent one. */
function wayBack(caller: Caller, found: Found, now: Date): 'code' | 'slot' | null {
  if (found.code.kind !== 'collection') return null;
  if ('action' in decideEntry(found, 'drop', now)) return 'code';
  return isAttended(caller) && holdsKeys(found, now) ? 'slot' : null;
}

export function describeRefusal(
  caller: Caller,
  found: Found,
  refusal: Refusal,
  now: Date,
): Omit<RefusalFacts, 'hostTold'> {
  const usedAt = refusal.code === 'code_used' ? found.code.lastUsedAt : null;
  const by = wayBack(caller, found, now);
  return {
    holdsKeys: holdsKeys(found, now),
    usedAt: usedAt && toZonedIso(usedAt, found.store.timezone),
    bringBack: by && { by, handover: describeHandover(caller, found, 'return') },
  };
}
