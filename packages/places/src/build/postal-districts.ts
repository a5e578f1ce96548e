import { readFileSync } from 'node:fs';
import { districtCode, type KnownPostcode } from '../postcodes.ts';
import { nameKey } from '../text.ts';
import type { SourceTown } from './sources.ts';

const TABLE = new URL('../../data/postal-districts.tsv', import.meta.url);

const headOf = (town: SourceTown, prefix: string): KnownPostcode => ({
  ...town,
  code: districtCode(prefix),
  place: town.name,
  precision: 'town',
});

/** French and Spanish postcodes open with a number that also opens each town's official code. */
function byDepartment(largestFirst: SourceTown[]): KnownPostcode[] {
  const heads = new Map<string, KnownPostcode>();
  for (const town of largestFirst) {
    const prefix = /^\d\d(?=\d{3}$)/.exec(town.municipality)?.[0];
    if (!prefix || !['FR', 'ES'].includes(town.country) || heads.has(town.country + prefix))
      continue;
    heads.set(town.country + prefix, headOf(town, prefix));
  }
  return [...heads.values()];
}

export function postalDistricts(towns: SourceTown[]): KnownPostcode[] {
  const rows = readFileSync(TABLE, 'utf8')
    .split(/\r?\n/)
    .filter((line) => /^\w/.test(line))
    .map((line) => line.split('\t'));
  const countries = new Set(['FR', 'ES', ...rows.map(([country]) => country)]);
  const largestFirst = towns
    .filter(({ country }) => countries.has(country))
    .sort((a, b) => b.population - a.population);
  const byName = new Map<string, SourceTown>();
  for (const town of largestFirst.toReversed()) {
    for (const name of [town.name.replace(/ \(.*/, ''), town.name, ...town.otherNames])
      byName.set(town.country + nameKey(name), town);
  }
  const listed = rows.flatMap(([country, prefixes, name]) => {
    const town = byName.get(country + nameKey(name!));
    return town ? prefixes!.split(' ').map((prefix) => headOf(town, prefix)) : [];
  });
  return [...listed, ...byDepartment(largestFirst)];
}
