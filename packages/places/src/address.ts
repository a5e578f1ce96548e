import { findPostcodes, type PostcodeMention } from './postcodes.ts';
import { STREET_COMPOUND, STREET_ENDINGS, STREET_OPENINGS } from './streets.ts';
import { fold, TOKEN } from './text.ts';

export interface Word {
  text: string;
  /** Which comma-separated part of the address holds it. */
  part: number;
  isNumber: boolean;
  inStreet: boolean;
  inPostcode: boolean;
  /** The “BN” of “BN2 9NA” is not Brunei. */
  canBeName: boolean;
}

export interface Address {
  words: Word[];
  postcodes: PostcodeMention[];
}

const MOST_WORDS = 48;
const PARTICLES = new Set(
  'de del della di da do dos das du des la le les el l d san santa saint st sao'.split(' '),
);

/** Marks the street's name, so that “London Road” and “Rue de Lyon” do not pass for towns. */
function markStreet(part: Word[], isLastPart: boolean): void {
  const mark = (from: number, to: number) =>
    part.slice(from, to).forEach((word) => (word.inStreet = true));
  for (const [at, { text }] of part.entries()) {
    const isDutchPostcode = text.length === 2 && /^\d{4}$/.test(part[at - 1]?.text ?? '');
    if (isDutchPostcode) continue;
    const followsName = at > 0 && !part[at - 1]!.isNumber;
    const numberBefore = part.slice(0, at).some(({ isNumber }) => isNumber);
    // “St” is a saint in “Bury St Edmunds”, and a street after a house number or before a comma.
    const isSaint = text === 'st' && !numberBefore && at < part.length - 1;
    if (followsName && STREET_ENDINGS.has(text) && !isSaint) {
      return mark(part.findLastIndex((word, index) => index < at && word.isNumber) + 1, at + 1);
    }
    if (STREET_COMPOUND.test(text)) return mark(at, at + 1);
    if (STREET_OPENINGS.has(text)) {
      const number = part.findIndex((word, index) => index > at && word.isNumber);
      if (number > 0 && !numberBefore && part[number]!.text.length < 4) return mark(at, number);
      if (!isLastPart) return mark(at, part.length);
      const name = part.findIndex((word, index) => index > at && !PARTICLES.has(word.text));
      return mark(at, name + 1);
    }
  }
}

export function parseAddress(text: string): Address {
  const folded = fold(text);
  const matches = Array.from(folded.matchAll(TOKEN)).slice(-MOST_WORDS);
  const words = matches.map((match) => ({
    text: match[0],
    part: folded.slice(0, match.index).split(/[,;\n、،]/).length,
    isNumber: /^\d/.test(match[0]),
    inStreet: false,
    inPostcode: false,
    canBeName: !/^\d/.test(match[0]),
  }));
  for (const part of new Set(words.map((word) => word.part))) {
    markStreet(
      words.filter((word) => word.part === part),
      part === words.at(-1)!.part,
    );
  }

  const postcodes = findPostcodes(folded).filter(({ from, to, isDistinctive }) => {
    const inside = words.filter((_, at) => matches[at]!.index >= from && matches[at]!.index < to);
    const [first] = inside;
    if (!first) return false;
    const next = words[words.indexOf(first) + 1];
    const isHouseNumber =
      next?.part === first.part && (next.inStreet || words[words.indexOf(first) + 2]?.inStreet);
    if (!isDistinctive && isHouseNumber && words[words.indexOf(first) - 1]?.part !== first.part)
      return false;
    for (const word of inside) {
      word.inPostcode = true;
      if (isDistinctive) word.canBeName = false;
    }
    return true;
  });
  return { words, postcodes };
}
