import { currentLanguage } from '@/lib/text';

/** Hermes has no `DisplayNames`, so a phone shows the code. */
export const countryName = (code: string): string =>
  ('DisplayNames' in Intl &&
    new Intl.DisplayNames(currentLanguage(), { type: 'region' }).of(code)) ||
  code;
