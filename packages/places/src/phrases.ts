import type { Address, Word } from './address.ts';
import type { Gazetteer, NamedTown } from './gazetteer.ts';
import { shortForm, UNSPACED_SCRIPT } from './text.ts';

/** A run of words, `from` up to but not including `to`, and what it may name. */
export interface Phrase {
  from: number;
  to: number;
  key: string;
  towns: NamedTown[];
  /** Country, region and county codes. */
  areas: string[];
  /** Set when the towns' names only begin like, or resemble, what was typed. */
  guess?: 'unfinished' | 'misspelt';
}

export const overlap = (a: Phrase, b: Phrase): boolean => a.from < b.to && b.from < a.to;

const LONGEST_NAME_WORDS = 8;
const keyOf = (words: Word[]): string => words.map(({ text }) => shortForm(text)).join('');

/** “de”, “in” and “or” are a country or state only when little but a postcode follows them. */
function canBeArea(words: Word[], to: number, key: string): boolean {
  if (key.length > 3 || UNSPACED_SCRIPT.test(key)) return true;
  const rest = words.slice(to).filter((word) => !word.inPostcode && !word.isNumber);
  return (
    rest.every(({ part }) => part > words[to - 1]!.part) ||
    words[to]!.inPostcode ||
    rest.length === 1
  );
}

export function findPhrases(gazetteer: Gazetteer, { words }: Address): Phrase[] {
  const phrases: Phrase[] = [];
  for (const [from, first] of words.entries()) {
    if (!first.canBeName) continue;
    for (
      let to = from + 1;
      to <= from + LONGEST_NAME_WORDS && words[to - 1]?.part === first.part;
      to += 1
    ) {
      const key = keyOf(words.slice(from, to));
      const [towns, areas] = [gazetteer.named(key), gazetteer.areasNamed(key)];
      if (!towns && !areas) break;
      const isArea = areas?.length && !words[to - 1]!.inStreet && canBeArea(words, to, key);
      if (towns?.length || isArea)
        phrases.push({ from, to, key, towns: towns ?? [], areas: isArea ? areas : [] });
    }
  }
  return phrases;
}

/** Each stretch of one part that is neither street, number nor postcode. */
function nameStretches({ words }: Address): Phrase[] {
  const stretches: Phrase[] = [];
  for (const [at, word] of words.entries()) {
    if (word.isNumber || word.inStreet || word.inPostcode) continue;
    const last = stretches.at(-1);
    if (last?.to === at && words[last.from]!.part === word.part) last.to += 1;
    else stretches.push({ from: at, to: at + 1, key: '', towns: [], areas: [] });
  }
  return stretches.map((stretch) => ({
    ...stretch,
    key: keyOf(words.slice(stretch.from, stretch.to)),
  }));
}

const SHORTEST_PREFIX = 3;
const MOST_COMPLETIONS = 30;
const SHORTEST_MISSPELLING = 6;

/** Towns that the last words may grow into as typing goes on. */
export function unfinishedPhrases(gazetteer: Gazetteer, address: Address): Phrase[] {
  const last = nameStretches(address).at(-1);
  if (last?.to !== address.words.length || last.key.length < SHORTEST_PREFIX) return [];
  return [
    { ...last, towns: gazetteer.completing(last.key, MOST_COMPLETIONS), guess: 'unfinished' },
  ];
}

export function misspeltPhrases(gazetteer: Gazetteer, address: Address, exact: Phrase[]): Phrase[] {
  return nameStretches(address)
    .filter(
      ({ key }) =>
        key.length >= SHORTEST_MISSPELLING &&
        !exact.some((phrase) => !phrase.guess && phrase.key === key),
    )
    .slice(-3)
    .map((stretch) => ({
      ...stretch,
      towns: gazetteer.resembling(stretch.key),
      guess: 'misspelt',
    }));
}
