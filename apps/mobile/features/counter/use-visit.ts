import {
  acceptKeys,
  enteredCode,
  lookUpCode,
  releaseKeys,
  type Handover,
} from '@latchway/shared/contracts/counter';
import * as Haptics from 'expo-haptics';
import { useCallback, useRef, useState } from 'react';
import { ApiError, refreshQueries, send } from '@/lib/api';
import { t } from '@/lib/text';

const CODE_LENGTH = 6;
/** These are no verdict on the visitor's code, so the keypad stays up for another go. */
const RETYPE = ['code_unknown', 'entry_locked', 'invalid_input'];

export type Step =
  /** `unsent` is a code that never reached the server, kept for another try. */
  | { name: 'entry'; problem?: string; unsent?: string }
  | { name: 'confirm'; code: string; handover: Handover; problem?: string }
  | { name: 'refused'; code: string; error: ApiError }
  | { name: 'done'; handover: Handover };

export const keysComeIn = ({ action }: Handover): boolean =>
  action === 'drop' || action === 'return';

const buzz = (type: 'Success' | 'Error') =>
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType[type]).catch(() => {});

function describeMiss({ reason, details }: ApiError): string {
  const left = details['triesLeft'];
  return typeof left === 'number' && left > 0
    ? `${reason} ${t('counter:entry.triesLeft', { left })}`
    : reason;
}

/** One person's visit, from the first digit to keys changing hands. */
export function useVisit(storeId: string, token?: string) {
  const [digits, setDigits] = useState('');
  const [step, setStep] = useState<Step>({ name: 'entry' });
  const [busy, setBusy] = useState(false);
  // An answer that arrives after a reset belongs to someone who has left, and is dropped.
  const visitNumber = useRef(0);

  const reset = useCallback(() => {
    visitNumber.current++;
    setDigits('');
    setBusy(false);
    setStep({ name: 'entry' });
  }, []);

  async function ask(call: typeof lookUpCode, code: string, next: (handover: Handover) => Step) {
    const mine = visitNumber.current;
    setBusy(true);
    const answer = await send(call, { storeId, code }, { token }).catch((error: ApiError) => error);
    const failed = answer instanceof ApiError;
    if (failed || call !== lookUpCode) void refreshQueries();
    if (mine !== visitNumber.current) return;
    setBusy(false);
    // A reusable code must not stay on show for whoever is next in the queue.
    if (!failed || !answer.isUnsettled) setDigits('');
    if (!failed) return setStep(next(answer));

    buzz('Error');
    if (answer.isUnsettled) {
      const problem = answer.reason;
      return setStep(
        step.name === 'confirm' ? { ...step, problem } : { name: 'entry', problem, unsent: code },
      );
    }
    const retype = RETYPE.includes(answer.code);
    setStep(
      retype
        ? { name: 'entry', problem: describeMiss(answer) }
        : { name: 'refused', code, error: answer },
    );
  }

  function lookUp(text: string) {
    if (busy) return;
    const code = enteredCode.safeParse(text).data;
    if (!code) return setStep({ name: 'entry', problem: t('counter:entry.notOurs') });
    void ask(lookUpCode, code, (handover) => ({ name: 'confirm', code, handover }));
  }

  function type(value: string) {
    if (busy || value.length > CODE_LENGTH) return;
    setDigits(value);
    setStep({ name: 'entry' });
    if (value.length === CODE_LENGTH) lookUp(value);
  }

  function confirm() {
    if (busy || step.name !== 'confirm') return;
    void ask(keysComeIn(step.handover) ? acceptKeys : releaseKeys, step.code, (handover) => {
      buzz('Success');
      return { name: 'done', handover };
    });
  }

  return { digits, step, busy, type, lookUp, confirm, reset };
}

export type Visit = ReturnType<typeof useVisit>;
