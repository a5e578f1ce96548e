import {
  getCountries,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/max';

// The numbering plans are large: import this on the server only.

/**
 * A number in E.164, or null if it isn't one that can be dialled. `country` (ISO 3166-1 alpha-2)
 * says how to read a national number such as `07400 123456`.
 */
export function toE164(text: string, country?: string | null): string | null {
  const phone = parsePhoneNumberFromString(withPlainPrefix(text), {
    defaultCountry: country && isSupportedCountry(country) ? country : undefined,
    extract: false,
  });
  // A text message can't reach an extension.
  return phone?.isValid() && !phone.ext ? phone.number : null;
}

/** Address books wrap numbers in invisible direction marks, and people write `00` or `(+44)`. */
const withPlainPrefix = (text: string): string =>
  text
    .replace(/\p{Cf}/gu, '')
    .trim()
    .replace(/^\(\+/, '+(')
    .replace(/^00(?!11)/, '+');

export const DIALLING_COUNTRIES: readonly string[] = getCountries();

export const isKnownCountry = (country: string): boolean => isSupportedCountry(country);
