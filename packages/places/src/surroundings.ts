import { TOWN_SUFFIXES, type Address, type Word } from './address.ts';
import { CITY_POPULATION } from './evidence.ts';
import { overlap, type Phrase } from './phrases.ts';
import { UNSPACED_SCRIPT } from './text.ts';
import type { Town } from './town.ts';

const FILLERS = new Set([
  'co',
  'county',
  'city',
  'region',
  'cedex',
  'arrondissement',
  ...TOWN_SUFFIXES,
]);
const SIZEABLE_POPULATION = 20_000;

/** What the rest of an address says around one name, whichever of its namesakes is meant. */
export interface Surroundings {
  phrase: Phrase;
  countries: Phrase[];
  /** Phrases that name a country, region or county. */
  areas: Phrase[];
  /** Named towns that are large enough to hold districts, the last and longest name first. */
  sizeableTowns: { phrase: Phrase; town: Town }[];
  /** Cities named further on. Addresses run from narrow to wide, except in unspaced scripts. */
  laterCities: Phrase[];
  /** Areas named right after it. One that is also a town may mean the town, and is left out. */
  nextAreas: string[];
  /** Positions of the words that only another phrase can explain: in its part, and after it. */
  besideIt: number[];
  afterIt: number[];
  followsNumber: boolean;
  followsPostcode: boolean;
}

export function surroundingsOf(
  phrase: Phrase,
  { words }: Address,
  phrases: Phrase[],
  countries: Phrase[],
): Surroundings {
  const others = phrases.filter((other) => !overlap(other, phrase));
  const offStreet = others.filter(({ to }) => !words[to - 1]!.inStreet);
  const sizeableTowns: Surroundings['sizeableTowns'] = [];
  for (const other of offStreet.toReversed()) {
    if (other.guess === 'misspelt' || other.key.length < 2) continue;
    for (const { town } of other.towns)
      if (town.population >= SIZEABLE_POPULATION) sizeableTowns.push({ phrase: other, town });
  }
  const unexplained = (counts: (word: Word, at: number) => boolean) =>
    words
      .map((word, at) => {
        const isPlain = word.isNumber || word.inPostcode || FILLERS.has(word.text);
        return !isPlain && (at < phrase.from || at >= phrase.to) && counts(word, at) ? at : -1;
      })
      .filter((at) => at >= 0);
  const { part } = words[phrase.from]!;
  return {
    phrase,
    countries: countries.filter((named) => others.includes(named)),
    areas: others.filter(({ areas }) => areas.length > 0),
    sizeableTowns,
    laterCities: offStreet.filter(
      ({ from, key, towns, guess }) =>
        from >= phrase.to &&
        !guess &&
        towns.some(({ town, isMainName }) => isMainName && town.population >= CITY_POPULATION) &&
        !UNSPACED_SCRIPT.test(key),
    ),
    nextAreas: others
      .filter(({ from, key, towns }) => from === phrase.to && (key.length <= 3 || !towns.length))
      .flatMap(({ areas }) => areas),
    besideIt: unexplained((word) => word.part === part && !word.inStreet),
    afterIt: unexplained((_, at) => at >= phrase.to),
    followsNumber: words.some((word, at) => at < phrase.from && (word.isNumber || word.inStreet)),
    followsPostcode: words[phrase.from - 1]?.inPostcode ?? false,
  };
}
