import {
  getCountries,
  getExampleNumber,
  isSupportedCountry,
  parsePhoneNumberFromString,
  type PhoneNumber,
} from 'libphonenumber-js/max';
import mobileExamples from 'libphonenumber-js/mobile/examples';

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
  if (!phone || phone.ext) return null;
  return phone.isValid() || hasMobileLength(phone) ? phone.number : null;
}

/** The plans lag behind new ranges and leave out those kept for trials. A lost digit still fails. */
const hasMobileLength = (phone: PhoneNumber): boolean =>
  phone
    .getPossibleCountries()
    .map((country) => getExampleNumber(country, mobileExamples))
    .some((example) => example?.nationalNumber.length === phone.nationalNumber.length);

/** Address books wrap numbers in invisible direction marks, and people write `00` or `(+44)`. */
const withPlainPrefix = (text: string): string =>
  text
    .replace(/\p{Cf}/gu, '')
    .trim()
    .replace(/^\(\+/, '+(')
    .replace(/^00(?!11)/, '+');

export const DIALLING_COUNTRIES: readonly string[] = getCountries();

export const isKnownCountry = (country: string): boolean => isSupportedCountry(country);
