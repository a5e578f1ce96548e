import type { Language } from '@latchway/shared/contracts/vocabulary';
import type { Refusal as EntryRefusal } from '@latchway/shared/rules/entry';
import { toZonedIso } from '@latchway/shared/rules/zone';
import { MINUTE } from '../../infra/clock.ts';
import { Refusal } from '../../infra/http/refusal.ts';
import { storeClock } from '../../infra/text/store-clock.ts';

/** Why a real code was turned down, in the words that the counter shows. */
export function explainRefusal(
  refusal: EntryRefusal,
  timezone: string,
  language: Language,
  now: Date,
): Refusal {
  if (refusal.code !== 'code_too_early')
    return new Refusal(409, refusal.code, `counter:reasons.${refusal.code}`);
  const { from } = refusal;
  const clock = storeClock(timezone, language);
  const text = clock.isSameDay(from, now) ? 'code_too_early' : 'code_too_early_on';
  return new Refusal(409, refusal.code, `counter:reasons.${text}`, {
    time: clock.time(from),
    day: clock.day(from),
  }).withDetails({ validFrom: toZonedIso(from, timezone) });
}

export const unknownCode = (): Refusal =>
  new Refusal(404, 'code_unknown', 'counter:reasons.code_unknown');

export const entryLocked = (until: Date, now: Date): Refusal =>
  new Refusal(429, 'entry_locked', 'counter:reasons.entry_locked', {
    minutes: Math.ceil((until.getTime() - now.getTime()) / MINUTE),
  }).withDetails({ lockedUntil: until.toISOString() });
