import type { Translate } from '@latchway/shared/contracts/validation';
import type { Language } from '@latchway/shared/contracts/vocabulary';
import { storeClock } from '../../infra/text/store-clock.ts';
import { textIn } from '../../infra/text/text.ts';
import type { Pass } from './pass.service.ts';

/** A pass as one reader sees it at one moment. */
export interface PassView extends Pass {
  language: Language;
  now: Date;
  supportPhone: string;
  /** Keys are in the `pass` namespace. */
  t: Translate;
  clock: ReturnType<typeof storeClock>;
  /** The address of this pass, or of a page below it, in the reader's language. */
  link: (below?: string, language?: Language) => string;
}

export function viewOf(pass: Pass, language: Language, now: Date, supportPhone: string): PassView {
  const text = textIn(language);
  return {
    ...pass,
    language,
    now,
    supportPhone,
    t: (key, values) => text(`pass:${key}`, values),
    clock: storeClock(pass.store.timezone, language),
    link: (below = '', chosen = language) => `/p/${pass.code.token}${below}?lang=${chosen}`,
  };
}
