import { distanceBetween, type Point } from '@latchway/shared/rules/distance';
import type { Address } from './address.ts';
import { isRegionOf, namedCountries, reachOf, WEIGHT } from './evidence.ts';
import type { Phrase } from './phrases.ts';
import { districtCodesOf, type KnownPostcode } from './postcodes.ts';
import { nameKey, shortForm } from './text.ts';
import type { Town } from './town.ts';

export interface RankedPostcode {
  postcode: KnownPostcode;
  /** Null when the number is believable only beside a town that agrees with it. */
  score: number | null;
}

const BASE_SCORE = 5;
const PLACE_NAMED = 8;
/** “7451 JL” is Dutch before its digits are Belgian. */
const OWN_SHAPE = 0.5;

/** Of the places that share a code, the one in their middle. */
function mostCentral(places: KnownPostcode[]): KnownPostcode {
  if (places.length <= 2) return places[0]!;
  const spread = (from: Point) => places.reduce((sum, to) => sum + distanceBetween(from, to), 0);
  return places
    .map((place) => ({ place, spread: spread(place) }))
    .sort((a, b) => a.spread - b.spread)[0]!.place;
}

function namesPlace(texts: string[], place: string): boolean {
  const key = nameKey(place);
  return texts.some((_, from) => {
    let run = '';
    for (let at = from; at < texts.length && key.startsWith(run); at += 1) {
      run += texts[at];
      if (run === key) return true;
    }
    return false;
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
  const texts = address.words.map(({ text, inStreet }) => (inStreet ? ' ' : shortForm(text)));
  return address.postcodes.flatMap(({ codes, written, countries: using, isDistinctive }) => {
    const isPlainNumber = /^\d+$/.test(codes[0]!) && !isDistinctive;
    const known = new Map<string, KnownPostcode[]>();
    for (const code of [...codes, ...districtCodesOf(codes[0]!)]) {
      const fitsAnywhere = isPlainNumber && codes.includes(code);
      for (const place of lookUp(code)) {
        if (!fitsAnywhere && !using.includes(place.country)) continue;
        if (!known.get(place.country)?.push(place)) known.set(place.country, [place]);
      }
    }
    return [...known].map(([country, inCountry]) => {
      const best = inCountry.find(({ precision }) => precision !== 'town') ?? inCountry[0]!;
      const places = inCountry.filter(
        ({ code, precision }) => code === best.code && precision === best.precision,
      );
      const named = places.filter(({ place }) => namesPlace(texts, place));
      const inNamedCountry = countries.some(({ areas }) => areas.includes(country));
      const inNamedRegion = phrases.some(({ areas }) =>
        areas.some((code) => isRegionOf(country, code)),
      );
      // Nearly any number falls in some district, so a district needs its country to be evident.
      const isDistrict = best.code.endsWith('*');
      const inStreetCountry =
        address.postcodeCountries.includes(country) &&
        (using.length === 1 || address.streetCountries.includes(country));
      const isVouchedFor =
        isDistinctive ||
        (!isDistrict && named.length > 0) ||
        (isAllThereIs && (!isDistrict || using.length === 1)) ||
        ((inNamedCountry || inNamedRegion || inStreetCountry) && /^\d/.test(best.code));
      const inOtherCountry =
        !inNamedCountry &&
        !named.length &&
        !isDistinctive &&
        // The “SA” of “Totness SA 5250” is not Saudi Arabia.
        countries.some(({ areas }) => !areas.some((code) => isRegionOf(country, code)));
      const score =
        (best.precision === 'town' ? BASE_SCORE - 1 : BASE_SCORE) +
        (named.length && best.precision !== 'town' ? PLACE_NAMED : 0) +
        (isDistinctive ? WEIGHT.distinctivePostcode : 0) +
        (using.length === 1 ? OWN_SHAPE : 0) +
        (inStreetCountry ? WEIGHT.streetLanguage : 0) +
        (inNamedCountry ? WEIGHT.country : 0);
      const central = mostCentral(named.length ? named : places);
      return {
        postcode: best.code === codes[0] ? { ...central, code: written } : central,
        score: isVouchedFor && !inOtherCountry ? score : null,
      };
    });
  });
}

const DISTRICT_REACH_M = 100_000;
/** Where districts can be far wider, how distant a head town may be and prove nothing. */
const WIDEST_DISTRICT_M: Partial<Record<string, number>> = {
  ES: 250_000,
  FI: 400_000,
  NO: 400_000,
  NZ: 300_000,
  SE: 400_000,
  ZA: 500_000,
  AU: 1_500_000,
  CA: Infinity,
  US: Infinity,
};

/** What the address's postcodes, as read in the town's country, say for or against the town. */
export function postcodeEvidence(town: Town, postcodes: KnownPostcode[]): number {
  const verdicts = postcodes.map((postcode) => {
    const distance = distanceBetween(postcode, town);
    if (distance < reachOf(town) && postcode.precision !== 'town') return WEIGHT.postcodeNearby;
    if (distance < DISTRICT_REACH_M)
      return WEIGHT.postalDistrictNearby - distance / DISTRICT_REACH_M;
    return distance < (WIDEST_DISTRICT_M[town.country] ?? 0) ? 0 : WEIGHT.postcodeElsewhere;
  });
  return verdicts.length ? Math.max(...verdicts) : 0;
}
