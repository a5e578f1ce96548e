import { distanceBetween } from '@latchway/shared/rules/distance';
import { nameKey } from '../text.ts';
import { readCounties, withoutGenericWords } from './areas.ts';
import type { SourceTown } from './sources.ts';

/** A division whose towns all lie this near its middle is as good a point as a town is. */
const COMPACT_M = 15_000;
const SOME_PEOPLE = 1000;

/**
 * People address mail to merged municipalities and city wards, such as Leidschendam-Voorburg and
 * Mapo-gu, which the town lists lack. Each is put in the middle of the towns that it holds.
 */
export function municipalities(towns: SourceTown[]): SourceTown[] {
  const byCounty = new Map<string, SourceTown[]>();
  for (const town of towns) {
    if (!byCounty.get(town.county)?.push(town)) byCounty.set(town.county, [town]);
  }
  return readCounties().flatMap(({ code, name: official }) => {
    const members = byCounty.get(code) ?? [];
    const name = withoutGenericWords(official);
    const key = nameKey(name);
    const mean = (axis: 'lat' | 'lng') =>
      members.reduce((sum, town) => sum + town[axis], 0) / members.length;
    const middle = { lat: mean('lat'), lng: mean('lng') };
    const isWanted = (town: SourceTown) =>
      distanceBetween(town, middle) < COMPACT_M && !nameKey(town.name).startsWith(key);
    if (members.length === 0 || / County$/.test(official) || !members.every(isWanted)) return [];
    const place = { name, otherNames: [], municipality: '', population: SOME_PEOPLE };
    return [{ ...members[0]!, ...middle, ...place, isDistrict: false, isRegionSeat: false }];
  });
}
