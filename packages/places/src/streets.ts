import type { Point } from '@latchway/shared/rules/distance';
import { wordsOf } from './text.ts';

export interface KnownAddress extends Point {
  /** From `addressKey`. */
  key: string;
  /** The number and street, as written. */
  line: string;
}

const SHORT_WORDS = new Map(
  'street:st saint:st road:rd avenue:av ave:av avenida:av lane:ln drive:dr place:pl court:ct square:sq boulevard:bd blvd:bd crescent:cres terrace:tce highway:hwy north:n south:s east:e west:w rua:r calle:c'
    .split(' ')
    .map((pair) => pair.split(':') as [string, string]),
);

const streetKey = (streetWords: string[]): string =>
  streetWords.map((word) => SHORT_WORDS.get(word) ?? word.replace(/strasse$/, 'str')).join('');

export const addressKey = (number: string, street: string): string =>
  `${streetKey(wordsOf(street))} ${wordsOf(number).join('')}`;

const LONGEST_STREET_WORDS = 6;
const MOST_NUMBERS = 4;

/** Each way of reading a number and the words before or after it as a street address. */
export function possibleAddressKeys(all: string[]): string[] {
  const numbers = all.flatMap((word, at) => (/^\d/.test(word) ? [at] : [])).slice(0, MOST_NUMBERS);
  return numbers.flatMap((at) => {
    const letter = /^[a-z]$/.test(all[at + 1] ?? '') ? [all[at + 1]!] : [];
    const keys = new Set<string>();
    for (const suffix of [...letter, '']) {
      const after = at + 1 + suffix.length;
      for (let length = 1; length <= LONGEST_STREET_WORDS; length += 1) {
        for (const street of [
          all.slice(after, after + length),
          all.slice(Math.max(0, at - length), at),
        ]) {
          if (street.length) keys.add(`${streetKey(street)} ${all[at]}${suffix}`);
        }
      }
    }
    return [...keys];
  });
}
