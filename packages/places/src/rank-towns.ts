import { distanceBetween } from '@latchway/shared/rules/distance';
import type { Address, Word } from './address.ts';
import type { NamedTown, Town } from './gazetteer.ts';
import { overlap, type Phrase } from './phrases.ts';
import { UNSPACED_SCRIPT } from './text.ts';

export interface RankedTown {
  town: Town;
  score: number;
  /** The larger town named beside it, as London is in “Soho, London”. */
  within: Town | null;
}

/** Evidence, on the scale of a town's size: one point is ten times the population. */
export const WEIGHT = {
  mainName: 1,
  standsAlone: 3,
  country: 4,
  otherCountry: -8,
  region: 4,
  county: 3,
  withinTown: 1.5,
  distinctivePostcode: 4,
  plainPostcode: 1.5,
  postcodeNearby: 6,
  postalDistrictNearby: 3,
  postcodeElsewhere: -5,
  partOfLongerName: -4,
  guessedName: -2.5,
};

const CITY_POPULATION = 100_000;
const FILLERS = new Set(['co', 'county', 'city', 'region', 'cedex', 'shi', 'ku', 'arrondissement']);

/** How far a town's addresses lie from its centre. */
export const reachOf = ({ population }: Town): number =>
  Math.min(45_000, 12_000 + 20 * Math.sqrt(population));

const covers = ({ from, to }: Phrase, at: number): boolean => from <= at && at < to;

/** A country's name counts at either end of an address, or as a part of its own. */
export function namedCountries({ words }: Address, phrases: Phrase[]): Phrase[] {
  return phrases.filter(({ from, to, areas, key }) => {
    if (!areas.some((code) => code.length === 2)) return false;
    const endsAddress = words.slice(to).every((word) => word.inPostcode || word.isNumber);
    const fillsPart =
      words[from - 1]?.part !== words[from]!.part && words[to]?.part !== words[from]!.part;
    return (
      endsAddress || (fillsPart && key.length > 3) || (from === 0 && UNSPACED_SCRIPT.test(key))
    );
  });
}

function enclosingTown(town: Town, others: Phrase[], words: Word[]) {
  for (const phrase of others) {
    if (phrase.guess === 'misspelt' || phrase.key.length < 2 || words[phrase.to - 1]!.inStreet)
      continue;
    for (const { town: larger } of phrase.towns) {
      if (
        larger.population < Math.max(20_000, town.population * 2) ||
        larger.country !== town.country
      )
        continue;
      if (distanceBetween(town, larger) < reachOf(larger) / 2) return { phrase, town: larger };
    }
  }
  return null;
}

function judge(
  { words, postcodes }: Address,
  phrase: Phrase,
  { town, isMainName }: NamedTown,
  others: Phrase[],
  countries: Phrase[],
): RankedTown | null {
  const naming = (code: string, among = others) =>
    among.filter(({ areas }) => areas.includes(code));
  const [country, region] = [naming(town.country, countries), naming(town.region)];
  const county = naming(town.county).filter((named) => !region.includes(named));
  const within = enclosingTown(town, others, words);
  const agreeing = [phrase, ...country, ...region, ...county, ...(within ? [within.phrase] : [])];
  const isExplained = (word: Word, at: number) =>
    word.isNumber ||
    word.inPostcode ||
    FILLERS.has(word.text) ||
    agreeing.some((named) => covers(named, at));

  const { part } = words[phrase.from]!;
  const standsAlone = words.every(
    (word, at) => word.part !== part || word.inStreet || isExplained(word, at),
  );
  const endsAddress = words.every((word, at) => at < phrase.to || isExplained(word, at));
  const followsNumber = words.some(
    (word, at) => at < phrase.from && (word.isNumber || word.inStreet),
  );
  const isCity = town.population >= CITY_POPULATION;
  const isPlaced = region.length + county.length > 0;
  const touchesTown =
    within && (within.phrase.from === phrase.to || within.phrase.to === phrase.from);
  const shapes = postcodes.filter(({ countries: using }) => using.includes(town.country));
  const isCorroborated = isPlaced || country.length > 0 || shapes.length > 0;

  // A word that happens to be a village somewhere is no address: something must vouch for it.
  const isVouchedFor =
    standsAlone ||
    touchesTown ||
    (followsNumber && (endsAddress || isCorroborated)) ||
    (isCorroborated && endsAddress) ||
    (isCity &&
      (endsAddress || isCorroborated || followsNumber || UNSPACED_SCRIPT.test(phrase.key)));
  if (!isVouchedFor) return null;
  if (phrase.guess === 'misspelt' && !isCorroborated && !isCity) return null;
  if (/^[a-z]{1,3}$/.test(phrase.key) && !(standsAlone && (isMainName || isCity))) return null;

  const inOtherCountry =
    !country.length && countries.some((named) => !agreeing.some((own) => overlap(own, named)));
  // A district named beside its city is as likely as the city, and says more.
  const city = standsAlone || touchesTown ? within?.town : undefined;
  const score =
    Math.log10((city ?? town).population + 100) +
    (isMainName ? WEIGHT.mainName : 0) +
    (standsAlone ? WEIGHT.standsAlone : 0) +
    (country.length ? WEIGHT.country : 0) +
    (inOtherCountry ? WEIGHT.otherCountry : 0) +
    (region.length ? WEIGHT.region : 0) +
    (county.length ? WEIGHT.county : 0) +
    (city ? WEIGHT.withinTown : 0) +
    (shapes.some(({ isDistinctive }) => isDistinctive)
      ? WEIGHT.distinctivePostcode
      : shapes.length
        ? WEIGHT.plainPostcode
        : 0) +
    (phrase.guess ? WEIGHT.guessedName : 0);
  return inOtherCountry && !isPlaced ? null : { town, score, within: within?.town ?? null };
}

/** Every town that the address may mean, scored by how much of the rest agrees with it. */
export function rankTowns(address: Address, phrases: Phrase[]): RankedTown[] {
  const { words } = address;
  const countries = namedCountries(address, phrases);
  return phrases.flatMap((phrase) => {
    const { part, inStreet } = words[phrase.to - 1]!;
    // “Federal Way” is a town when it is all that a later part says.
    const fillsLaterPart = words.every(
      (word, at) => word.part !== part || word.inPostcode || covers(phrase, at),
    );
    if (inStreet && !(fillsLaterPart && (phrase.from > 0 || phrase.to === words.length))) return [];
    if (words.slice(phrase.from, phrase.to).every((word) => word.inPostcode)) return [];

    if (
      countries.some(
        (named) =>
          named.key !== phrase.key &&
          covers(named, phrase.from) &&
          covers(named, phrase.to - 1) &&
          !phrase.guess,
      )
    )
      return [];

    const isPartOfLonger = phrases.some(
      (longer) =>
        !longer.guess &&
        longer.key !== phrase.key &&
        covers(longer, phrase.from) &&
        covers(longer, phrase.to - 1),
    );
    const others = phrases.filter((other) => !overlap(other, phrase));
    const otherCountries = countries.filter((named) => others.includes(named));
    // “Portugal” and “Texas” are other names of villages, which nobody means by them.
    const isWiderArea = phrase.areas.some((code) => code.split('.').length < 3);
    return phrase.towns.flatMap((named) => {
      const ranked = judge(address, phrase, named, others, otherCountries);
      if (!ranked || (inStreet && !named.isMainName)) return [];
      const { country, region, population } = named.town;
      const isOwnArea = phrase.areas.includes(country) || phrase.areas.includes(region);
      if (isWiderArea && !isOwnArea && population < CITY_POPULATION && ranked.score < 10) return [];
      return [{ ...ranked, score: ranked.score + (isPartOfLonger ? WEIGHT.partOfLongerName : 0) }];
    });
  });
}
