import type { Precision } from '@latchway/shared/contracts/vocabulary';
import { distanceBetween, type Point } from '@latchway/shared/rules/distance';
import { reachOf } from './evidence.ts';
import type { KnownPostcode } from './postcodes.ts';
import { postcodeEvidence, type RankedPostcode } from './rank-postcodes.ts';
import type { RankedTown } from './rank-towns.ts';
import type { KnownAddress } from './streets.ts';
import { nameKey } from './text.ts';
import type { Town } from './town.ts';

export interface Match extends Point {
  /** From the narrowest to the widest, without the country. */
  names: string[];
  /** Null far out at sea. */
  country: string | null;
  timezone: string;
  precision: Precision;
  /** The typed text with its unfinished last name written out. */
  completion?: string;
}

export type Candidate = Omit<Match, 'timezone'> & { score: number; timezone?: string };

const STREET_REACH_M = 20_000;

export function atPostcode(postcode: KnownPostcode, score: number, town?: Town): Candidate {
  const { code, place, lat, lng, country, precision } = postcode;
  const names = [
    /\d/.test(code) && !code.endsWith('*') ? code : '',
    town?.name ?? place,
    town?.regionName ?? '',
  ];
  return { names, lat, lng, country, precision, score };
}

/** The town's centre, or the point of a postcode that lies in it and says more. */
export function atTown(ranked: RankedTown, postcodes: RankedPostcode[], text: string): Candidate {
  const { town, score, within } = ranked;
  const completion = complete(text, ranked);
  const inCountry = postcodes
    .map(({ postcode }) => postcode)
    .filter(({ country }) => country === town.country);
  const inside = inCountry.filter((postcode) => distanceBetween(postcode, town) < reachOf(town));
  const sharper = inside.find(({ precision }) => precision !== 'town');
  const total = score + postcodeEvidence(town, inCountry);
  if (sharper) return { ...atPostcode(sharper, total, town), completion };
  const { name, regionName, lat, lng, country, timezone, isDistrict } = town;
  const precision = isDistrict || within ? 'district' : 'town';
  return {
    names: [name, within?.name ?? '', regionName],
    lat,
    lng,
    country,
    timezone,
    precision,
    score: total,
    completion,
  };
}

function complete(text: string, { town, phrase }: RankedTown): string | undefined {
  if (phrase.guess !== 'unfinished') return undefined;
  const start = Array.from(text.matchAll(/\p{L}/gu), ({ index }) => index).findLast(
    (index) => nameKey(text.slice(index)) === phrase.key,
  );
  return start === undefined ? undefined : text.slice(0, start) + town.name;
}

export function atStreetAddress(
  area: Candidate,
  keys: string[],
  addresses: KnownAddress[],
): Candidate {
  const nearby = addresses.filter(
    (known) => keys.includes(known.key) && distanceBetween(known, area) < STREET_REACH_M,
  );
  const [best] = nearby.sort((a, b) => distanceBetween(a, area) - distanceBetween(b, area));
  if (!best) return area;
  return {
    ...area,
    names: [best.line, ...area.names],
    lat: best.lat,
    lng: best.lng,
    precision: 'address',
  };
}
