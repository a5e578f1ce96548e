import { distanceBetween, type Point } from '@latchway/shared/rules/distance';
import zoneOfPoint from '@photostructure/tz-lookup';
import { parseAddress, type Address } from './address.ts';
import { atPostcode, atStreetAddress, atTown, type Candidate, type Match } from './candidates.ts';
import { decodePlusCode, findPlusCode, isLink, readCoordinates } from './coordinates.ts';
import { Gazetteer } from './gazetteer.ts';
import { findPhrases, misspeltPhrases, unfinishedPhrases } from './phrases.ts';
import type { KnownPostcode } from './postcodes.ts';
import { rankPostcodes } from './rank-postcodes.ts';
import { rankTowns } from './rank-towns.ts';
import { possibleAddressKeys, type KnownAddress } from './streets.ts';
import { TERRITORIES } from './territories.ts';
import { nameKey } from './text.ts';
import type { Town } from './town.ts';

export interface SearchOptions {
  /** The text as `parseAddress` reads it, from a caller that has parsed it already. */
  parsed?: Address;
  /** Points known beyond the bundled ones, for the keys of `postcodeKeysIn` and `addressKeysIn`. */
  postcodes?: KnownPostcode[];
  addresses?: KnownAddress[];
  /** Read the last word as one that is still being typed. */
  suggest?: boolean;
  /** Of two equal readings, prefer the one near here. */
  near?: Point;
  /** Or the one in this country. */
  country?: string | null;
  limit?: number;
}

/** Readings further behind the best than this are not offered as choices. */
const CLOSE_SCORE = 3;
const NEAR_BONUS = 2.5;
const NEAR_M = 150_000;
const SAME_PLACE_M = 2000;
const TOWN_ZONE_M = 20_000;
const OFFSHORE_M = 300_000;

/** The postcodes whose points would sharpen a search for this address. */
export const postcodeKeysIn = ({ postcodes }: Address): string[] =>
  postcodes.flatMap(({ codes }) => codes);

/** The street addresses whose points would. */
export const addressKeysIn = ({ words }: Address): string[] =>
  possibleAddressKeys(words.map((word) => word.text));

/** Turns what people type into points, with no network. */
export class Geocoder {
  private constructor(private readonly gazetteer: Gazetteer) {}

  static async open(): Promise<Geocoder> {
    return new Geocoder(await Gazetteer.open());
  }

  /** Best first. An ambiguous name gives several, and nonsense none. */
  search(text: string, options: SearchOptions = {}): Match[] {
    const point = readCoordinates(text);
    if (point) return [this.describe(point)];
    const plusCode = findPlusCode(text);
    if (!plusCode) return isLink(text.trim()) ? [] : this.searchAddress(text, options);
    const references = plusCode.isFull
      ? [undefined]
      : this.searchAddress(plusCode.rest, { ...options, parsed: undefined }).slice(0, 1);
    return references
      .flatMap((near) => decodePlusCode(plusCode.code, near) ?? [])
      .map((at) => this.describe(at));
  }

  /** An exact point, named after the nearest town. */
  describe({ lat, lng }: Point): Match {
    const town = this.gazetteer.nearest({ lat, lng }, OFFSHORE_M);
    const names = [`${lat.toFixed(5)}, ${lng.toFixed(5)}`, ...(town ? [town.name] : [])];
    return {
      names,
      lat,
      lng,
      country: town?.country ?? null,
      timezone: this.zoneAt({ lat, lng }),
      precision: 'exact',
    };
  }

  /** A nearby town's zone is surer than the compressed zone map, which blurs borders. */
  zoneAt(point: Point, country?: string | null): string {
    const hasZone = (town: Town) => town.timezone !== '' && (!country || town.country === country);
    return (
      this.gazetteer.nearest(point, TOWN_ZONE_M, hasZone)?.timezone ??
      zoneOfPoint(point.lat, point.lng)
    );
  }

  /** Generous, since towns are far apart in places and no borders are known. */
  isInReachOf(country: string, point: Point): boolean {
    return this.gazetteer.nearest(point, OFFSHORE_M, (town) => town.country === country) !== null;
  }

  /** The ISO code of a country given by its code, or by its name in any common language. */
  countryCode(name: string): string | null {
    const codes =
      this.gazetteer.areasNamed(nameKey(name))?.filter((code) => code.length === 2) ?? [];
    // Overseas territories answer to their mother country's name too.
    return codes.find((code) => !Object.hasOwn(TERRITORIES, code)) ?? codes[0] ?? null;
  }

  /** The nearest sizeable town, which names the area that a point is in. */
  townAround(point: Point): Town | null {
    return (
      this.gazetteer.nearest(
        point,
        25_000,
        (town) => town.population >= 500_000 && !town.isDistrict,
      ) ??
      this.gazetteer.nearest(
        point,
        25_000,
        (town) => town.population >= 20_000 && !town.isDistrict,
      ) ??
      this.gazetteer.nearest(point, OFFSHORE_M)
    );
  }

  private searchAddress(text: string, options: SearchOptions): Match[] {
    const { addresses = [], limit = 5, parsed = parseAddress(text) } = options;
    const ranked = this.candidates(text, parsed, options).sort((a, b) => b.score - a.score);
    const chosen: Candidate[] = [];
    for (const candidate of ranked) {
      if (chosen.length === limit || candidate.score < ranked[0]!.score - CLOSE_SCORE) break;
      if (chosen.every((other) => distanceBetween(other, candidate) > SAME_PLACE_M))
        chosen.push(candidate);
    }
    const keys = addresses.length ? addressKeysIn(parsed) : [];
    return chosen.map((area) => {
      const { score, names, timezone, ...match } = atStreetAddress(area, keys, addresses);
      return {
        ...match,
        names: [...new Set(names.filter(Boolean))],
        timezone: timezone || this.zoneAt(match, match.country),
      };
    });
  }

  private candidates(
    text: string,
    address: Address,
    { postcodes: extra = [], suggest, near, country }: SearchOptions,
  ): Candidate[] {
    const { gazetteer } = this;
    const phrases = findPhrases(gazetteer, address);
    if (suggest) phrases.push(...unfinishedPhrases(gazetteer, address));
    const postcodes = rankPostcodes(address, phrases, (code) => [
      ...gazetteer.postcode(code),
      ...extra.filter((known) => known.code === code),
    ]);
    let towns = rankTowns(address, phrases);
    if (!towns.length)
      towns = rankTowns(address, [...phrases, ...misspeltPhrases(gazetteer, address, phrases)]);
    const candidates = towns.map((town) => atTown(town, postcodes, text));
    for (const { postcode, score } of postcodes)
      if (score !== null) candidates.push(atPostcode(postcode, score));
    for (const candidate of candidates) {
      if (candidate.country === country || (near && distanceBetween(near, candidate) < NEAR_M))
        candidate.score += NEAR_BONUS;
    }
    return candidates;
  }
}
