import { logOutKey, toggleKey } from '@latchway/shared/contracts/fobs';
import type { TapIntent, TapOutcome } from '@latchway/shared/rules/custody';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { ApiError, refreshQueries, send } from '@/lib/api';
import { oneAtATime } from '@/lib/one-at-a-time';
import { useSession } from '@/lib/session';
import { rememberKey } from './fob-map';

export interface Loan {
  contactId: string;
  contactName: string;
  dueAt: string;
  note?: string;
}

export interface QueuedTap {
  tapId: string;
  userId: string;
  keyId: string;
  label: string;
  propertyName?: string;
  at: string;
  intent: TapIntent;
  /** Set when the key goes out to a contact instead of the tapper. */
  loan?: Loan;
  /** What the phone expects, until the server says. */
  outcome: TapOutcome;
  previousHolderName: string | null;
  /** `waiting` is `sending` after a failed try. */
  state: 'sending' | 'waiting' | 'synced' | 'refused';
  reason?: string;
}

const MAX_SYNCED_SHOWN = 50;

/** The signed-in person's taps, oldest first: all that need attention, and the latest synced. */
export const useTaps = create<{ taps: QueuedTap[] }>(() => ({ taps: [] }));

export const isUnsynced = ({ state }: QueuedTap) => state === 'sending' || state === 'waiting';
/** The key did not move as the phone showed, and the tapper has yet to dismiss that. */
export const needsNotice = (tap: QueuedTap) => tap.state === 'refused' || tap.outcome === 'late';

export const useUnsyncedTapCount = (): number =>
  useTaps(({ taps }) => taps.filter(isUnsynced).length);

// One item a tap, so two browser tabs never overwrite each other's queue.
const prefixFor = (userId: string) => `latchway.tap.${userId}.`;
const itemFor = (tap: QueuedTap) => prefixFor(tap.userId) + tap.tapId;
const isSignedIn = (userId: string) => useSession.getState().user?.id === userId;

function show(changed: QueuedTap[]): void {
  useTaps.setState(({ taps }) => {
    const byId = new Map([...taps, ...changed].map((tap) => [tap.tapId, tap]));
    const all = [...byId.values()]
      .filter((tap) => isSignedIn(tap.userId))
      .sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
    const settled = all.filter((tap) => !isUnsynced(tap) && !needsNotice(tap));
    const forgotten = new Set(settled.slice(0, -MAX_SYNCED_SHOWN));
    return { taps: all.filter((tap) => !forgotten.has(tap)) };
  });
}

async function save(tap: QueuedTap): Promise<void> {
  show([tap]);
  if (isUnsynced(tap) || needsNotice(tap)) {
    await AsyncStorage.setItem(itemFor(tap), JSON.stringify(tap));
  } else {
    await AsyncStorage.removeItem(itemFor(tap));
  }
}

/** Loads what this person left unsent, whether before a restart or a 401. */
export async function restoreTaps(userId: string): Promise<void> {
  const items = (await AsyncStorage.getAllKeys()).filter((item) =>
    item.startsWith(prefixFor(userId)),
  );
  if (items.length === 0) return;
  const saved = await AsyncStorage.multiGet(items);
  const inMemory = new Set(useTaps.getState().taps.map((tap) => tap.tapId));
  show(
    saved
      .flatMap(([, text]) => (text ? [JSON.parse(text) as QueuedTap] : []))
      .filter((tap) => !inMemory.has(tap.tapId)),
  );
}

/** Rejects if the device could not store the tap, which is then sent only while the app is open. */
export async function enqueueTap(tap: QueuedTap): Promise<void> {
  try {
    await save(tap);
  } finally {
    void syncTaps();
  }
}

export function dismissTap(tap: QueuedTap): void {
  useTaps.setState(({ taps }) => ({ taps: taps.filter(({ tapId }) => tapId !== tap.tapId) }));
  void AsyncStorage.removeItem(itemFor(tap));
}

function post({ tapId, keyId: id, at, intent, loan }: QueuedTap) {
  if (!loan) return send(toggleKey, { id, tapId, at, intent });
  const { contactId, dueAt, note } = loan;
  return send(logOutKey, { id, tapId, at, contactId, dueAt, note });
}

const TRY_LATER = new Set([0, 401, 408, 429]);

/** Gives the tap as the server settled it, or null if that tap alone is worth another try. */
async function deliver(tap: QueuedTap): Promise<QueuedTap | null> {
  try {
    const { tap: answer, ...key } = await post(tap);
    if (isSignedIn(tap.userId)) rememberKey(key);
    const { outcome, previousHolderName } = answer;
    return { ...tap, state: 'synced', outcome, previousHolderName };
  } catch (error) {
    if (!(error instanceof ApiError) || TRY_LATER.has(error.status)) throw error;
    return error.isUnsettled ? null : { ...tap, state: 'refused', reason: error.reason };
  }
}

async function drain(): Promise<void> {
  const unsynced = () => useTaps.getState().taps.filter(isUnsynced);
  let settledAny = false;
  try {
    for (const tap of unsynced()) {
      if (!isSignedIn(tap.userId)) return;
      const settled = await deliver(tap);
      if (!settled) {
        show([{ ...tap, state: 'waiting' }]);
        continue;
      }
      settledAny = true;
      await save(settled);
    }
  } catch {
    show(unsynced().map((tap) => ({ ...tap, state: 'waiting' })));
  }
  if (settledAny) void refreshQueries();
}

/** Sends the queue in order. Never rejects; what could not be sent stays queued. */
export const syncTaps = oneAtATime(drain);

// The stored taps stay for when this person signs in again.
useSession.subscribe(({ user }, before) => {
  if (user?.id !== before.user?.id) useTaps.setState({ taps: [] });
});
