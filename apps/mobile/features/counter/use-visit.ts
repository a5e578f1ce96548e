import {
  acceptKeys,
  acceptReturnBySlot,
  enteredCode,
  lookUpCode,
  refusalFacts,
  releaseKeys,
  type Handover,
  type RefusalFacts,
} from '@latchway/shared/contracts/counter';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { useCallback, useEffect, useRef, useState } from 'react';
import { ApiError, refreshQueries, send } from '@/lib/api';
import { t } from '@/lib/text';
import { findUnanswered, noteAnswered, noteAsked, type Question } from './unanswered';

const CODE_LENGTH = 6;
/** These are no verdict on the visitor's code, so the keypad stays up for another go. */
const RETYPE = ['code_unknown', 'entry_locked', 'invalid_input'];

export type Step =
  /** `unsent` is a code that never reached the server, kept for another try. */
  | { name: 'entry'; problem?: string; unsent?: string }
  /** `problem` is why the last Confirm had no answer. */
  | ({ name: 'confirm'; problem?: string } & Question)
  | { name: 'refused'; code: string; reason: string; facts?: RefusalFacts }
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
  useEffect(() => reset, [reset]);

  /** Gives the answer, unless the visit has moved on or the screen now shows what went wrong. */
  async function ask(
    code: string,
    request: Promise<Handover>,
    unanswered: (problem: string) => Step,
  ) {
    const mine = visitNumber.current;
    setBusy(true);
    const answer = await request.catch((error: ApiError) => error);
    const failed = answer instanceof ApiError;
    if (failed) void refreshQueries();
    if (mine !== visitNumber.current) return;
    setBusy(false);
    if (failed) buzz('Error');
    if (failed && answer.isUnsettled) return setStep(unanswered(answer.reason));

    void noteAnswered(storeId, code);
    // A reusable code must not stay on show for whoever is next in the queue.
    setDigits('');
    if (!failed) return answer;
    const facts = refusalFacts.safeParse(answer.details).data;
    setStep(
      RETYPE.includes(answer.code)
        ? { name: 'entry', problem: describeMiss(answer) }
        : { name: 'refused', code, reason: answer.reason, facts },
    );
  }

  async function lookUp(text: string) {
    if (busy) return;
    const code = enteredCode.safeParse(text).data;
    if (!code) return setStep({ name: 'entry', problem: t('counter:entry.notOurs') });
    const earlier = await findUnanswered(storeId, code);
    if (earlier) {
      setDigits('');
      return setStep({ ...earlier, name: 'confirm', problem: t('core:noConnection') });
    }
    const handover = await ask(code, send(lookUpCode, { storeId, code }, { token }), (problem) => ({
      name: 'entry',
      problem,
      unsent: code,
    }));
    if (handover) setStep({ name: 'confirm', code, handover, idempotencyKey: randomUUID() });
  }

  function type(value: string) {
    if (busy || value.length > CODE_LENGTH) return;
    setDigits(value);
    setStep({ name: 'entry' });
    if (value.length === CODE_LENGTH) void lookUp(value);
  }

  /** The refused visitor came to bring the keys back. */
  function bringBack() {
    const way = step.name === 'refused' && step.facts?.bringBack;
    if (busy || !way) return;
    setStep({
      name: 'confirm',
      code: step.code,
      handover: way.handover,
      bySlot: way.by === 'slot',
      idempotencyKey: randomUUID(),
    });
  }

  async function confirm() {
    if (busy || step.name !== 'confirm') return;
    const { code, handover: asked, bySlot, idempotencyKey } = step;
    const options = { token, idempotencyKey };
    const request = noteAsked(storeId, step).then(() =>
      bySlot
        ? send(acceptReturnBySlot, { storeId, slot: asked.slot }, options)
        : send(keysComeIn(asked) ? acceptKeys : releaseKeys, { storeId, code }, options),
    );
    const handover = await ask(code, request, (problem) => ({ ...step, problem }));
    if (!handover) return;
    buzz('Success');
    setStep({ name: 'done', handover });
    void refreshQueries();
  }

  return { digits, step, busy, type, lookUp, bringBack, confirm, reset };
}

export type Visit = ReturnType<typeof useVisit>;
