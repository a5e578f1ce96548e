import { findPostcodes, type PostcodeMention } from './postcodes.ts';
import { oneWordStreet, STREET_ENDINGS, STREET_OPENINGS } from './street-words.ts';
import { fold, tokensOf } from './text.ts';

export interface Word {
  text: string;
  /** Its character position in the folded text. */
  at: number;
  /** Which comma-separated part of the address holds it. */
  part: number;
  /** What separates it from the word before. */
  gap: string;
  isNumber: boolean;
  inStreet: boolean;
  inPostcode: boolean;
  /** The “BN” of “BN2 9NA” is not Brunei, nor the “si” of “Andong-si” Slovenia. */
  canBeName: boolean;
}

export interface Address {
  words: Word[];
  postcodes: PostcodeMention[];
  /** Where streets are named as this one is. */
  streetCountries: string[];
  /** The countries that its postcode fits. Empty unless something in it is surely a postcode. */
  postcodeCountries: string[];
}

const MOST_WORDS = 48;
const PARTICLES = new Set(
  'de del della di da do dos das du des la le les el l d san santa saint st sao'.split(' '),
);
/** What Korean and Japanese append to the name of a city or district. */
export const TOWN_SUFFIXES = new Set(['si', 'gu', 'gun', 'shi', 'ku']);

const isHouseNumber = (word?: Word): boolean =>
  word !== undefined && word.isNumber && word.text.length < 4;

/**
 * Marks the street's name, so that “London Road” and “Rue de Lyon” do not pass for towns.
 * Gives the countries that its wording points to.
 */
function markStreet(part: Word[], isLastPart: boolean): string[] {
  const mark = (from: number, to: number) =>
    part.slice(from, to).forEach((word) => (word.inStreet = true));
  for (const [at, { text, gap }] of part.entries()) {
    const isDutchPostcode = text.length === 2 && /^\d{4}$/.test(part[at - 1]?.text ?? '');
    if (isDutchPostcode) continue;
    const followsName = at > 0 && !part[at - 1]!.isNumber;
    const numberBefore = part.slice(0, at).some(({ isNumber }) => isNumber);
    // “St” is a saint in “Bury St Edmunds”, and a street after a house number or before a comma.
    const isSaint = text === 'st' && !numberBefore && at < part.length - 1;
    const ending = STREET_ENDINGS.get(text) ?? STREET_ENDINGS.get(gap + text);
    if (ending && followsName && !isSaint) {
      // The name reaches back past an ordinal, as in “Zhongshan 2nd Road”.
      const number = part.findLastIndex(
        (word, index) => index < at && word.isNumber && !isOrdinalEnding(part[index + 1]!),
      );
      mark(number + 1, at + 1);
      return ending;
    }
    const compound = oneWordStreet(text);
    if (compound) {
      mark(at, at + 1);
      return compound;
    }
    const opening = STREET_OPENINGS.get(text);
    if (!opening) continue;
    const number = part.findIndex((word, index) => index > at && word.isNumber);
    const name = part.findIndex((word, index) => index > at && !PARTICLES.has(word.text));
    if (!numberBefore && isHouseNumber(part[number])) mark(at, number);
    else mark(at, isLastPart ? name + 1 : part.length);
    // Of these languages only French puts the number first: “100 Camino Real” is in California.
    return numberBefore && (!opening.includes('FR') || number === at + 1) ? [] : opening;
  }
  return [];
}

const isOrdinalEnding = ({ gap, text }: Word): boolean => /^(st|nd|rd|th)$/.test(gap + text);

/** In “San Fernando 90, 45800 Quintanar” only its number and what follows show a street. */
function markUnlabelledStreet(words: Word[]): void {
  const first = words.filter(({ part }) => part === words[0]!.part);
  const rest = words.slice(first.length);
  const hasTownLine = rest.some(
    (word, at) => word.inPostcode && rest[at + 1]?.part === word.part && !rest[at + 1]!.inPostcode,
  );
  const isNumbered =
    isHouseNumber(first.at(-1)) ||
    (isHouseNumber(first[0]) && !first.some(({ inStreet }) => inStreet));
  if (hasTownLine && isNumbered && !first.some(({ inPostcode }) => inPostcode))
    for (const word of first) word.inStreet = !word.isNumber;
}

function splitWords(folded: string): Word[] {
  let [part, end] = [0, 0];
  return tokensOf(folded)
    .slice(-MOST_WORDS)
    .map(({ 0: text, index: at }) => {
      const gap = folded.slice(end, at);
      end = at + text.length;
      if (/[,;\n、،]/.test(gap)) part += 1;
      const isNumber = /^\d/.test(text);
      const canBeName = !isNumber && !(gap === '-' && TOWN_SUFFIXES.has(text));
      return { text, at, gap, part, isNumber, inStreet: false, inPostcode: false, canBeName };
    });
}

export function parseAddress(text: string): Address {
  const folded = fold(text);
  const words = splitWords(folded);
  // Austria and Switzerland share a postcode shape, but the Swiss never write ß.
  const unlikely = /straße/i.test(text) ? 'CH' : /strasse/i.test(text) ? 'AT' : null;
  const streetCountries = [...new Set(words.map(({ part }) => part))]
    .flatMap((part) =>
      markStreet(
        words.filter((word) => word.part === part),
        part === words.at(-1)!.part,
      ),
    )
    .filter((country) => country !== unlikely);

  const postcodeCountries: string[] = [];
  const postcodes = findPostcodes(folded).filter(({ from, to, isDistinctive, countries }) => {
    const inside = words.filter(({ at }) => at >= from && at < to);
    const [first] = inside;
    if (!first) return false;
    const index = words.indexOf(first);
    const [before, next] = [words[index - 1], words[index + 1]];
    const opensPart = before?.part !== first.part;
    const opensStreet = next?.part === first.part && (next.inStreet || words[index + 2]?.inStreet);
    if (!isDistinctive && opensPart && opensStreet) return false;
    for (const word of inside) {
      word.inPostcode = true;
      if (isDistinctive) word.canBeName = false;
    }
    // A number that opens the address, or ends a street, may well be the house's.
    if (before && (isDistinctive || (first.isNumber && (opensPart || !before.inStreet))))
      postcodeCountries.push(...countries);
    return true;
  });
  markUnlabelledStreet(words);
  return { words, postcodes, streetCountries, postcodeCountries };
}
