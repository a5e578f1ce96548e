import { distanceBetween, type Point } from '@latchway/shared/rules/distance';
import type { Address } from './address.ts';
import type { Town } from './gazetteer.ts';
import type { Phrase } from './phrases.ts';
import { districtCodesOf, type KnownPostcode } from './postcodes.ts';
import { namedCountries, reachOf, WEIGHT } from './rank-towns.ts';
import { nameKey, shortForm } from './text.ts';

export interface RankedPostcode {
  postcode: KnownPostcode;
  /** Null when the number is believable only beside a town that agrees with it. */
  score: number | null;
}

const BASE_SCORE = 5;
const PLACE_NAMED = 8;

/** Of the places that share a code, the one in their middle. */
function mostCentral(places: KnownPostcode[]): KnownPostcode {
  const spread = (from: Point) => places.reduce((sum, to) => sum + distanceBetween(from, to), 0);
  return places
    .map((place) => ({ place, spread: spread(place) }))
    .sort((a, b) => a.spread - b.spread)[0]!.place;
}

function namesPlace({ words }: Address, place: string): boolean {
  const key = nameKey(place);
  const texts = words.map(({ text, inStreet }) => (inStreet ? ' ' : shortForm(text)));
  return texts.some((_, from) => {
    let run = '';
    for (let at = from; at < texts.length && run.length < key.length; at += 1) run += texts[at];
    return run !== '' && run === key;
  });
}

/** For each postcode in the address and each country that has it, the best known point. */
export function rankPostcodes(
  address: Address,
  phrases: Phrase[],
  lookUp: (code: string) => KnownPostcode[],
): RankedPostcode[] {
  const countries = namedCountries(address, phrases);
  const isAllThereIs = address.words.every(
    (word, at) => word.inPostcode || countries.some(({ from, to }) => from <= at && at < to),
  );
  return address.postcodes.flatMap(({ codes, written, countries: using, isDistinctive }) => {
    const isPlainNumber = /^\d+$/.test(codes[0]!) && !isDistinctive;
    const known = [
      ...codes.flatMap(lookUp).filter(({ country }) => isPlainNumber || using.includes(country)),
      ...districtCodesOf(codes[0]!)
        .flatMap(lookUp)
        .filter(({ country }) => using.includes(country)),
    ];
    return Array.from(new Set(known.map(({ country }) => country)), (country) => {
      const inCountry = known.filter((place) => place.country === country);
      const best = inCountry.find(({ precision }) => precision !== 'town') ?? inCountry[0]!;
      const places = inCountry.filter(
        ({ code, precision }) => code === best.code && precision === best.precision,
      );
      const named = places.filter(({ place }) => namesPlace(address, place));
      const inNamedCountry = countries.some(({ areas }) => areas.includes(country));
      const inNamedRegion = phrases.some(({ areas }) =>
        areas.some((code) => code.startsWith(`${country}.`) && code.split('.').length === 2),
      );
      // Nearly any number falls in some district, so a district needs its country to be evident.
      const isDistrict = best.code.endsWith('*');
      const isVouchedFor =
        isDistinctive ||
        (!isDistrict && (named.length > 0 || isAllThereIs)) ||
        ((inNamedCountry || inNamedRegion) && /^\d/.test(best.code));
      const inOtherCountry =
        countries.length > 0 && !inNamedCountry && !named.length && !isDistinctive;
      const score =
        (best.precision === 'town' ? BASE_SCORE - 1 : BASE_SCORE) +
        (named.length && best.precision !== 'town' ? PLACE_NAMED : 0) +
        (isDistinctive ? WEIGHT.distinctivePostcode : 0) +
        (inNamedCountry ? WEIGHT.country : 0);
      return {
        postcode: {
          ...mostCentral(named.length ? named : places),
          ...(best.code === codes[0] && { code: written }),
        },
        score: isVouchedFor && !inOtherCountry ? score : null,
      };
    });
  });
}

const DISTRICT_REACH_M = 100_000;
/** Here a postal district can be far wider than that, so a distant head town proves nothing. */
const SPARSE_COUNTRIES = new Set(['AU', 'CA', 'ES', 'FI', 'NZ', 'US', 'ZA']);

/** What the address's postcodes, as read in the town's country, say for or against the town. */
export function postcodeEvidence(town: Town, postcodes: KnownPostcode[]): number {
  const verdicts = postcodes.map((postcode) => {
    const distance = distanceBetween(postcode, town);
    if (distance < reachOf(town) && postcode.precision !== 'town') return WEIGHT.postcodeNearby;
    if (distance < DISTRICT_REACH_M)
      return WEIGHT.postalDistrictNearby - distance / DISTRICT_REACH_M;
    return SPARSE_COUNTRIES.has(town.country) ? 0 : WEIGHT.postcodeElsewhere;
  });
  return verdicts.length ? Math.max(...verdicts) : 0;
}
