import type { FobKey } from '@latchway/shared/contracts/fobs';
import { applyTap, type Custody, type Holder, type Tap } from '@latchway/shared/rules/custody';
import { useMemo } from 'react';
import { fold, searchLocally } from '@/lib/search';
import { useSession } from '@/lib/session';
import { serverNow, useFobMap } from './fob-map';
import { isUnsynced, useTaps, type Loan, type QueuedTap } from './tap-queue';

export type Held = Pick<
  FobKey,
  'id' | 'orgId' | 'status' | 'holderType' | 'holderId' | 'holderName' | 'dueAt' | 'movedAt'
>;

const toMs = (text: string | null) => (text === null ? null : Date.parse(text));
const toIso = (ms: number | null) => (ms === null ? null : new Date(ms).toISOString());

export function holderFor(loan?: Loan): Holder {
  if (loan) return { type: 'contact', id: loan.contactId, name: loan.contactName };
  const user = useSession.getState().user;
  return { type: 'user', id: user?.id ?? '', name: user?.name ?? '' };
}

/** The server's own rule, on the phone's copy of a key. */
export function predictTap(key: Held, tap: Tap) {
  const custody: Custody = { ...key, dueAt: toMs(key.dueAt), movedAt: toMs(key.movedAt) };
  return applyTap(custody, tap, {
    now: serverNow(),
    reminderHours: key.orgId ? (useFobMap.getState().terms?.reminderHours ?? null) : null,
    reserved: key.status === 'reserved',
  });
}

/** A key as it will be once this phone's unsent taps have synced. */
export function withUnsentTaps<Key extends Held>(key: Key, taps: QueuedTap[]): Key {
  return taps
    .filter((tap) => tap.keyId === key.id && isUnsynced(tap))
    .reduce((current, { loan, intent, at }) => {
      const dueAt = loan && Date.parse(loan.dueAt);
      const tap = { holder: holderFor(loan), intent, at: Date.parse(at), dueAt };
      const result = predictTap(current, tap);
      if ('refusal' in result) return current;
      const { custody } = result;
      return {
        ...current,
        ...custody,
        dueAt: toIso(custody.dueAt),
        movedAt: toIso(custody.movedAt),
      };
    }, key);
}

const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });

/** The order of the cabinet: by hook, then keys with no hook by property and label. */
const cabinetOrder = (a: FobKey, b: FobKey): number =>
  Number(!a.hook) - Number(!b.hook) ||
  collator.compare(a.hook ?? '', b.hook ?? '') ||
  collator.compare(a.propertyName, b.propertyName) ||
  collator.compare(a.label, b.label);

/** Every cached key in the cabinet's order, with unsent taps applied. */
export function useLocalKeys(): FobKey[] {
  const byId = useFobMap((map) => map.byId);
  const taps = useTaps((state) => state.taps);
  const sorted = useMemo(() => [...byId.values()].sort(cabinetOrder), [byId]);
  return useMemo(() => {
    const tapped = new Set(taps.map((tap) => tap.keyId));
    return sorted.map((key) => (tapped.has(key.id) ? withUnsentTaps(key, taps) : key));
  }, [sorted, taps]);
}

const searchTexts = new WeakMap<FobKey, string>();

function searchText(key: FobKey): string {
  const { label, propertyName, hook, holderName, fobUid, tags } = key;
  const text =
    searchTexts.get(key) ??
    fold([label, propertyName, hook, holderName, fobUid, ...tags].join(' '));
  searchTexts.set(key, text);
  return text;
}

export const searchKeys = (keys: FobKey[], query: string): FobKey[] =>
  searchLocally(keys, query, searchText);
