import type { Address } from './address.ts';
import type { Phrase } from './phrases.ts';
import { UNSPACED_SCRIPT } from './text.ts';
import type { Town } from './town.ts';

/** Evidence, on the scale of a town's size: one point is ten times the population. */
export const WEIGHT = {
  mainName: 1,
  standsAlone: 3,
  country: 4,
  otherCountry: -8,
  region: 4,
  otherRegion: -6,
  county: 3,
  withinTown: 1.5,
  otherCityFollows: -3,
  streetLanguage: 2,
  foreignPostcode: -4,
  distinctivePostcode: 4,
  plainPostcode: 1.5,
  postcodeNearby: 6,
  postalDistrictNearby: 3,
  postcodeElsewhere: -5,
  partOfLongerName: -4,
  unfinished: -2.5,
  misspelt: -4.5,
};

export const CITY_POPULATION = 100_000;

/** How far a town's addresses lie from its centre. */
export const reachOf = ({ population }: Town): number =>
  Math.min(45_000, 12_000 + 20 * Math.sqrt(population));

export const isRegionOf = (country: string, code: string): boolean =>
  code.startsWith(country) && code.split('.').length === 2;

/** A country's name counts at either end of an address, as a part of its own, or as in “CH-8001”. */
export function namedCountries({ words }: Address, phrases: Phrase[]): Phrase[] {
  return phrases.filter(({ from, to, areas, key }) => {
    if (!areas.some((code) => code.length === 2)) return false;
    const endsAddress = words.slice(to).every((word) => word.inPostcode || word.isNumber);
    const fillsPart =
      words[from - 1]?.part !== words[from]!.part && words[to]?.part !== words[from]!.part;
    return (
      endsAddress ||
      (words[to]?.gap === '-' && words[to].inPostcode) ||
      (fillsPart && key.length > 3) ||
      (from === 0 && UNSPACED_SCRIPT.test(key))
    );
  });
}
