import { LANGUAGES } from '@latchway/shared/contracts/vocabulary';
import { LANGUAGE_NAMES } from '@/lib/text';

/** `unset` names what happens when no language is chosen. */
export const languageOptions = (unset: string) => [
  { value: null, label: unset },
  ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] })),
];
