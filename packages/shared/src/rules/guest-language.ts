import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { LANGUAGES, type Language } from '../contracts/vocabulary.ts';
import type { Guest } from './stays.ts';

// The numbering plans are large: import this on the server only.

/** A guest whose language we don't write is better served by English than by the host's. */
export function nearestLanguage(tag: string): Language {
  const [primary] = tag.toLowerCase().split(/[-_]/);
  return LANGUAGES.find((language) => language === primary) ?? 'en';
}

/** The guest's own language, else the host's choice for the property, else their phone's country's. */
export function passLanguage(
  { guestLanguage, guestPhone }: Pick<Guest, 'guestLanguage' | 'guestPhone'>,
  propertyLanguage: Language | null,
): Language {
  const known = guestLanguage ?? propertyLanguage;
  if (known) return known;
  const region = guestPhone && parsePhoneNumberFromString(guestPhone)?.country;
  return region ? nearestLanguage(new Intl.Locale('und', { region }).maximize().language) : 'en';
}
