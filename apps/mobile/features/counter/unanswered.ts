import type { Handover } from '@latchway/shared/contracts/counter';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const KEPT_MS = 10 * 60_000;

export interface Question {
  code: string;
  handover: Handover;
  bySlot?: boolean;
  /** Makes every Confirm of this question the same request. */
  idempotencyKey: string;
}

interface Unanswered {
  storeId: string;
  question: Question;
  until: number;
}

// A Confirm with no answer may have spent its code. Looking the code up afresh would then turn its
// owner away with the keys still here, so the question outlives a reload or a restart.
const saved = create(
  persist<{ confirms: Unanswered[] }>(() => ({ confirms: [] }), {
    name: 'latchway.unanswered',
    storage: createJSONStorage(() => AsyncStorage),
    onRehydrateStorage: () => () => save(current()),
  }),
);

const current = (): Unanswered[] =>
  saved.getState().confirms.filter(({ until }) => Date.now() < until);
const save = (confirms: Unanswered[]): void => void saved.setState({ confirms });

const isFor = (entry: Unanswered, storeId: string, code: string): boolean =>
  entry.storeId === storeId && entry.question.code === code;

export const findUnanswered = (storeId: string, code: string): Question | undefined =>
  current().find((entry) => isFor(entry, storeId, code))?.question;

export const noteAsked = (storeId: string, question: Question): void =>
  save([...current(), { storeId, question, until: Date.now() + KEPT_MS }]);

export const noteAnswered = (storeId: string, code: string): void =>
  save(current().filter((entry) => !isFor(entry, storeId, code)));
