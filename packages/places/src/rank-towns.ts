import { distanceBetween } from '@latchway/shared/rules/distance';
import type { Address } from './address.ts';
import { CITY_POPULATION, isRegionOf, namedCountries, reachOf, WEIGHT } from './evidence.ts';
import type { NamedTown } from './gazetteer.ts';
import { overlap, type Phrase } from './phrases.ts';
import { surroundingsOf, type Surroundings } from './surroundings.ts';
import { UNSPACED_SCRIPT } from './text.ts';
import type { Town } from './town.ts';

export interface RankedTown {
  town: Town;
  /** The words that name it. */
  phrase: Phrase;
  score: number;
  /** The larger town named beside it, as London is in “Soho, London”. */
  within: Town | null;
}

const SAME_AREA_M = 100_000;
/** What a village must score to be meant by the name of a country or region. */
const CONVINCING_SCORE = 10;

const covers = ({ from, to }: Phrase, at: number): boolean => from <= at && at < to;

const enclosingTown = (town: Town, { sizeableTowns }: Surroundings) =>
  sizeableTowns.find(
    ({ town: larger }) =>
      larger.country === town.country &&
      larger.population >= town.population * 2 &&
      distanceBetween(town, larger) < reachOf(larger) / 2,
  );

/** “Pa Tan, Chiang Mai” is not Patan in Nepal. */
const isFollowedByOtherCity = (town: Town, { laterCities }: Surroundings) =>
  laterCities.some(
    ({ towns, areas }) =>
      towns.every((other) => distanceBetween(town, other.town) > SAME_AREA_M) &&
      ![town.country, town.region, town.county].some((code) => areas.includes(code)),
  );

function judge(
  { postcodes, streetCountries, postcodeCountries }: Address,
  around: Surroundings,
  { town, isMainName }: NamedTown,
): RankedTown | null {
  const { phrase, countries, followsNumber } = around;
  const naming = (code: string, among = around.areas) =>
    among.filter(({ areas }) => areas.includes(code));
  const [country, region] = [naming(town.country, countries), naming(town.region)];
  const county = naming(town.county).filter((named) => !region.includes(named));
  const within = enclosingTown(town, around);
  const agreeing = country.concat(region, county, within?.phrase ?? []);
  const isExplained = (at: number) => agreeing.some((named) => covers(named, at));

  const standsAlone = around.besideIt.every(isExplained);
  const endsAddress = around.afterIt.every(isExplained);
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
  if (inOtherCountry && !isPlaced) return null;
  // “Albion QLD” is not the Albion in Victoria.
  const inOtherRegion =
    !isPlaced && around.nextAreas.some((code) => isRegionOf(town.country, code));
  const hasForeignPostcode =
    postcodeCountries.length > 0 &&
    !postcodeCountries.includes(town.country) &&
    !isPlaced &&
    !country.length;
  // Against a postcode from elsewhere, part of a name or a resemblance is too little to go on.
  const isPlainlyNamed = isMainName && !phrase.guess && (standsAlone || around.followsPostcode);
  if (hasForeignPostcode && !isCity && !isPlainlyNamed) return null;

  // A district named beside its city is as likely as the city, and says more.
  const city = standsAlone || touchesTown ? within?.town : undefined;
  const score =
    Math.log10((city ?? town).population + 100) +
    (isMainName ? WEIGHT.mainName : 0) +
    (standsAlone ? WEIGHT.standsAlone : 0) +
    (country.length ? WEIGHT.country : 0) +
    (inOtherCountry ? WEIGHT.otherCountry : 0) +
    (region.length ? WEIGHT.region : 0) +
    (inOtherRegion ? WEIGHT.otherRegion : 0) +
    (county.length ? WEIGHT.county : 0) +
    (city ? WEIGHT.withinTown : 0) +
    (shapes.some(({ isDistinctive }) => isDistinctive)
      ? WEIGHT.distinctivePostcode
      : shapes.length
        ? WEIGHT.plainPostcode
        : 0) +
    (hasForeignPostcode ? WEIGHT.foreignPostcode : 0) +
    (streetCountries.includes(town.country) ? WEIGHT.streetLanguage : 0) +
    (isFollowedByOtherCity(town, around) ? WEIGHT.otherCityFollows : 0) +
    (phrase.guess ? WEIGHT[phrase.guess] : 0);
  return { town, phrase, score, within: within?.town ?? null };
}

/** Whether the words can name a town at all, as opposed to a street, a postcode or a country. */
function mayBeTown(phrase: Phrase, { words }: Address, countries: Phrase[]): boolean {
  const { part, inStreet } = words[phrase.to - 1]!;
  // “Federal Way” is a town when it is all that a later part says.
  const fillsLaterPart =
    (phrase.from > 0 || phrase.to === words.length) &&
    words.every((word, at) => word.part !== part || word.inPostcode || covers(phrase, at));
  return (
    phrase.towns.length > 0 &&
    (!inStreet || fillsLaterPart) &&
    words.slice(phrase.from, phrase.to).some((word) => !word.inPostcode) &&
    (phrase.guess !== undefined || !countries.some((named) => holds(named, phrase)))
  );
}

const holds = (longer: Phrase, phrase: Phrase): boolean =>
  longer.key !== phrase.key && covers(longer, phrase.from) && covers(longer, phrase.to - 1);

/** Every town that the address may mean, scored by how much of the rest agrees with it. */
export function rankTowns(address: Address, phrases: Phrase[]): RankedTown[] {
  const countries = namedCountries(address, phrases);
  const ranked: RankedTown[] = [];
  for (const phrase of phrases) {
    if (!mayBeTown(phrase, address, countries)) continue;
    const around = surroundingsOf(phrase, address, phrases, countries);
    const { inStreet } = address.words[phrase.to - 1]!;
    const isPartOfLonger = phrases.some((longer) => !longer.guess && holds(longer, phrase));
    // “Portugal” and “Texas” are other names of villages, which nobody means by them.
    const isWiderArea = phrase.areas.some((code) => code.split('.').length < 3);
    for (const named of phrase.towns) {
      const reading = inStreet && !named.isMainName ? null : judge(address, around, named);
      if (!reading) continue;
      const { country, region, population } = named.town;
      const isOwnArea = phrase.areas.includes(country) || phrase.areas.includes(region);
      const isUnlikely = population < CITY_POPULATION && reading.score < CONVINCING_SCORE;
      if (isWiderArea && !isOwnArea && isUnlikely) continue;
      if (isPartOfLonger) reading.score += WEIGHT.partOfLongerName;
      ranked.push(reading);
    }
  }
  return ranked;
}
