import type { HolderType, KeyStatus } from '../contracts/vocabulary.ts';

export const TAP_INTENTS = ['out', 'in'] as const;
export type TapIntent = (typeof TAP_INTENTS)[number];

/** `late` is a tap older than the key's latest movement: logged, but the key stays put. */
export const TAP_OUTCOMES = ['out', 'in', 'transfer', 'late'] as const;
export type TapOutcome = (typeof TAP_OUTCOMES)[number];

export type TapRefusal = 'key_in_store' | 'key_lost';

/** Where a key is. Times are epoch milliseconds. */
export interface Custody {
  status: KeyStatus;
  holderType: HolderType | null;
  holderId: string | null;
  holderName: string | null;
  dueAt: number | null;
  movedAt: number | null;
}

export interface Holder {
  type: 'user' | 'contact';
  id: string;
  name: string;
}

export interface Tap {
  /** Who has the key if it goes out: the tapper, or the contact they log it out to. Null books it in. */
  holder: Holder | null;
  /** What the phone showed. Without it the tap toggles. */
  intent?: TapIntent | undefined;
  at?: number | undefined;
  /** Chosen by the tapper; otherwise the loan period runs from the tap. */
  dueAt?: number | undefined;
}

export interface TapTerms {
  now: number;
  /** The office's loan period. A personal key has none of its own. */
  reminderHours: number | null;
  /** A store is holding a slot for this key, so booking it in shows it as reserved again. */
  reserved: boolean;
}

export interface AppliedTap {
  outcome: TapOutcome;
  intent: TapIntent;
  at: number;
  custody: Custody;
  /** True on a return, a new holder or a new due time. */
  resetsReminders: boolean;
}

const HOUR_MS = 3_600_000;
const DEFAULT_REMINDER_HOURS = 24;

export const emptyHanded = (status: KeyStatus, movedAt: number): Custody => ({
  status,
  holderType: null,
  holderId: null,
  holderName: null,
  dueAt: null,
  movedAt,
});

export const isHeldBy = (
  key: Pick<Custody, 'status' | 'holderType' | 'holderId'>,
  holder: Holder,
): boolean => key.status === 'out' && key.holderType === holder.type && key.holderId === holder.id;

export function refusalFor(status: KeyStatus): TapRefusal | null {
  if (status === 'in_store') return 'key_in_store';
  return status === 'lost' ? 'key_lost' : null;
}

/**
 * The effect of one tap. The server applies it to the locked key, and the phone to its cached
 * copy. Since the latest tap alone names the holder, taps may arrive in any order.
 */
export function applyTap(
  key: Custody,
  tap: Tap,
  { now, reminderHours, reserved }: TapTerms,
): AppliedTap | { refusal: TapRefusal } {
  const { holder } = tap;
  const keepsHolder = holder !== null && isHeldBy(key, holder);
  const intent = holder ? (tap.intent ?? (keepsHolder ? 'in' : 'out')) : 'in';
  const movedAt = key.movedAt ?? -Infinity;
  // A tap made "now" is never late, even if another server's clock runs slightly ahead.
  const at = tap.at === undefined || tap.at > now ? Math.max(now, movedAt) : tap.at;
  if (at < movedAt) return { outcome: 'late', intent, at, custody: key, resetsReminders: false };

  const refusal = refusalFor(key.status);
  if (refusal) return { refusal };

  if (!holder || intent === 'in') {
    const custody = emptyHanded(reserved ? 'reserved' : 'in_office', at);
    return { outcome: 'in', intent, at, custody, resetsReminders: true };
  }

  const loanMs = (reminderHours ?? DEFAULT_REMINDER_HOURS) * HOUR_MS;
  const dueAt = tap.dueAt ?? (keepsHolder ? key.dueAt : null) ?? at + loanMs;
  return {
    outcome: key.status === 'out' && !keepsHolder ? 'transfer' : 'out',
    intent,
    at,
    custody: {
      status: 'out',
      holderType: holder.type,
      holderId: holder.id,
      holderName: holder.name,
      dueAt,
      movedAt: at,
    },
    resetsReminders: !keepsHolder || dueAt !== key.dueAt,
  };
}

const DOUBLE_READ_MS = 2000;

/**
 * Tells a new tap from a second read of the same one. Each read restarts the two seconds, so a fob
 * left lying on the reader stays one tap.
 */
export function createReadFilter(): (fob: string, now: number) => boolean {
  const lastRead = new Map<string, number>();
  return (fob, now) => {
    const previous = lastRead.get(fob);
    lastRead.set(fob, now);
    return previous === undefined || Math.abs(now - previous) >= DOUBLE_READ_MS;
  };
}
