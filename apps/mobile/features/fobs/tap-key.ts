import type { FobKey } from '@latchway/shared/contracts/fobs';
import type { TapIntent } from '@latchway/shared/rules/custody';
import { randomUUID } from 'expo-crypto';
import { isOnline } from '@/lib/connection';
import { useSession } from '@/lib/session';
import { t } from '@/lib/text';
import { signal } from './feedback';
import { serverNow, useFobMap } from './fob-map';
import { placeOf } from './key-lines';
import { holderFor, predictTap, withUnsentTaps, type Held } from './local-custody';
import { enqueueTap, useTaps, type Loan, type QueuedTap } from './tap-queue';

export type TappableKey = Held & Pick<FobKey, 'label' | 'propertyName' | 'hook'>;

export interface TapChoice {
  /** Left out, the tap toggles. */
  intent?: TapIntent;
  loan?: Loan;
}

/** What a tap did, without the key's label. */
export function describeTap({ intent, loan }: QueuedTap): string {
  if (intent === 'in') return t('fobs:tap.in');
  return loan ? t('fobs:tap.outTo', { name: loan.contactName }) : t('fobs:tap.out');
}

/** Moves a key on this phone at once and queues the tap. Returns the sentence that was shown. */
export function tapKey(cached: TappableKey, { intent, loan }: TapChoice = {}): string {
  const userId = useSession.getState().user?.id;
  if (!userId) return t('core:unexpected');
  const key = withUnsentTaps(cached, useTaps.getState().taps);
  const { label } = key;
  // The phone has seen the key's last movement, so this tap follows it whatever the clock says.
  const at = Math.max(serverNow(), Date.parse(key.movedAt ?? '') + 1 || 0);
  const result = predictTap(key, { holder: holderFor(loan), intent: loan ? 'out' : intent, at });
  if ('refusal' in result) return signal('error', t(`fobs:refusal.${result.refusal}`, { label }));

  const tap: QueuedTap = {
    tapId: randomUUID(),
    userId,
    keyId: key.id,
    label,
    propertyName: key.propertyName,
    at: new Date(at).toISOString(),
    intent: result.intent,
    loan,
    outcome: result.outcome,
    previousHolderName: key.holderName,
    state: isOnline() ? 'sending' : 'waiting',
  };
  enqueueTap(tap).catch(() => signal('error', t('fobs:queue.notStored')));

  const message = t('fobs:tap.summary', { label, result: describeTap(tap) });
  return signal('success', message, {
    detail: tap.state === 'waiting' ? t('fobs:queue.savedHere') : placeOf(key),
  });
}

/** At reception, a tap on someone else's key is usually its return. */
export function bookInInstead({ keyId }: QueuedTap): void {
  const key = useFobMap.getState().byId.get(keyId);
  if (key) tapKey(key, { intent: 'in' });
}
