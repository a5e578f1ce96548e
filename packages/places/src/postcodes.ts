import type { Precision } from '@latchway/shared/contracts/vocabulary';
import type { Point } from '@latchway/shared/rules/distance';
import { fold, matchesOf } from './text.ts';

export interface KnownPostcode extends Point {
  /** Upper case, letters and digits only. */
  code: string;
  country: string;
  place: string;
  precision: Precision;
}

/** Something in an address that has the shape of a postcode. */
export interface PostcodeMention {
  /** The whole code first, then the wider areas that hold it. */
  codes: string[];
  written: string;
  countries: string[];
  /** The shape alone says which country it is, and that it is no house number. */
  isDistinctive: boolean;
  /** Character positions in the folded text. */
  from: number;
  to: number;
}

/** Each group in a pattern is a wider area. */
const shape = (pattern: string, countries: string, isDistinctive = false) => ({
  pattern: new RegExp(String.raw`(?<![a-z\d#])(?<!\d-)${pattern}(?![a-z\d]|-\d)`, 'g'),
  countries: countries.split(' '),
  isDistinctive,
});

const SHAPES = [
  shape(String.raw`(([a-z]{1,2})\d[a-z\d]?) ?\d[abd-hjlnp-uw-z]{2}`, 'GB GG JE IM', true),
  shape(String.raw`([abceghj-nprstvxy]\d[a-z])[ -]?\d[a-z]\d`, 'CA', true),
  shape(String.raw`([ac-fhknprtv-y]\d[\dw]) ?(?!\d{4})[\dac-fhknprtv-y]{4}`, 'IE', true),
  shape(String.raw`(\d{5})-\d{4}`, 'US PR', true),
  shape(String.raw`(\d{5})-\d{3}`, 'BR', true),
  shape(String.raw`(\d{4})-\d{3}`, 'PT', true),
  shape(String.raw`\d{3}-\d{4}`, 'JP', true),
  shape(String.raw`\d{2}-\d{3}`, 'PL', true),
  shape(String.raw`([1-9]\d{3}) ?[a-z]{2}`, 'NL'),
  shape(String.raw`([a-z]{1,2})\d[a-z\d]?`, 'GB'),
  shape(String.raw`[a-z]\d[a-z\d]`, 'CA IE'),
  shape(String.raw`\d{3} \d{2}`, 'SE CZ SK GR'),
  shape(
    String.raw`\d{4}`,
    'AR AT AU BD BE BG CH CY DK GE HU LI LU LV MK NL NO NZ PH PT SI TN VE ZA',
  ),
  shape(
    String.raw`\d{5}`,
    'AX BR CR CZ DE DO DZ EE EG ES FI FR GR HR ID IT KE KR LK LT MA MC ME MX MY NP PE PK PL PR RS SA SE SK TH TR TW UA US UY VN',
  ),
  shape(String.raw`\d{6}`, 'BY CN CO EC IN KZ NG RO RU SG VN'),
  shape(String.raw`\d{7}`, 'CL IL JP PT'),
];

export const postcodeKey = (text: string): string => text.toUpperCase().replace(/[^A-Z\d]/g, '');

/** A postal district is known by the digits that its postcodes open with. */
export const districtCode = (prefix: string): string =>
  /^\d/.test(prefix) ? `${prefix}*` : prefix;

export const districtCodesOf = (code: string): string[] =>
  /^\d{3}/.test(code) ? [3, 2].map((length) => districtCode(code.slice(0, length))) : [];

export function findPostcodes(folded: string): PostcodeMention[] {
  const mentions: PostcodeMention[] = [];
  for (const { pattern, countries, isDistinctive } of SHAPES) {
    for (const match of matchesOf(pattern, folded)) {
      mentions.push({
        codes: match.map(postcodeKey),
        written: match[0].toUpperCase(),
        countries,
        isDistinctive,
        from: match.index,
        to: match.index + match[0].length,
      });
    }
  }
  const isPartOfAnother = ({ from, to, isDistinctive }: PostcodeMention) =>
    !isDistinctive &&
    mentions.some((whole) => whole.isDistinctive && whole.from <= from && to <= whole.to);
  return mentions.filter((mention) => !isPartOfAnother(mention));
}

/** The codes that an address in a known country stands for, narrowest first. */
export function postcodesOf(address: string, country: string): string[] {
  const fitting = findPostcodes(fold(address)).filter(
    // A short number that opens an address is its house number.
    ({ countries, from, isDistinctive }) =>
      countries.includes(country) && (from > 0 || isDistinctive),
  );
  const [best] = fitting.sort(
    (a, b) => Number(b.isDistinctive) - Number(a.isDistinctive) || b.to - a.to,
  );
  return best?.codes.filter((code) => /\d/.test(code)) ?? [];
}
