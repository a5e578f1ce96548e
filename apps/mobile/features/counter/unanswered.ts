import type { Handover } from '@latchway/shared/contracts/counter';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSession } from '@/lib/session';

// A Confirm with no answer may have spent its code. Looking the code up afresh would then turn its
// owner away with the keys still here, so its question outlives a reload or a restart.

const STORAGE_KEY = 'latchway.unanswered';
const KEPT_MS = 10 * 60_000;

export interface Question {
  code: string;
  handover: Handover;
  bySlot?: boolean;
  /** Makes every Confirm of this question the same request. */
  idempotencyKey: string;
}

type Unanswered = Record<string, { question: Question; until: number } | undefined>;

/** Read afresh each time, since a browser's tabs share it. */
async function read(): Promise<Unanswered> {
  const saved: Unanswered = JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}');
  return Object.fromEntries(Object.entries(saved).filter(([, entry]) => Date.now() < entry!.until));
}

/** Full storage must not stop a handover. */
const write = (storeId: string, code: string, entry: Unanswered[string]): Promise<void> =>
  read()
    .then((all) =>
      AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ ...all, [storeId + code]: entry })),
    )
    .catch(() => {});

export const findUnanswered = async (
  storeId: string,
  code: string,
): Promise<Question | undefined> => (await read())[storeId + code]?.question;

export const noteAsked = (storeId: string, question: Question): Promise<void> =>
  write(storeId, question.code, { question, until: Date.now() + KEPT_MS });

export const noteAnswered = (storeId: string, code: string): Promise<void> =>
  write(storeId, code, undefined);

useSession.subscribe(({ hasLeft, token }) => {
  if (hasLeft && !token) void AsyncStorage.removeItem(STORAGE_KEY);
});
