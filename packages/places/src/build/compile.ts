import { randomUUID } from 'node:crypto';
import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { DEGREE, encodeIndex, INDEX_FILE, type GazetteerIndex } from '../index-file.ts';
import { packStrings } from '../string-table.ts';
import { nameKey, wordsOf } from '../text.ts';
import { areaEntries, readRegions } from './areas.ts';
import { municipalities } from './municipalities.ts';
import { postcodeEntries } from './postcodes.ts';
import { readTowns, type SourceTown } from './sources.ts';

const UMLAUTS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };

/** The main name in full, with umlauts spelt out, and without “am Main” or “-shi”. */
function spellingsOf({ name }: SourceTown): string[] {
  return [
    nameKey(name),
    wordsOf(name).join(''),
    nameKey(name.toLowerCase().replace(/[äöüøå]/g, (letter) => UMLAUTS[letter]!)),
    nameKey(
      name.replace(/( (am|an der|auf|im|in der|bei|ob der|upon) .*| ?[(/].*|-(shi|ku|machi))$/, ''),
    ),
  ];
}

/** Where merged towns keep both names, as Rebecq-Rognon does, and people use either. */
const MERGING_COUNTRIES = new Set(['AT', 'BE', 'CH', 'DE', 'GB', 'NL']);
const MERGED_NAME = /^(?!Saint|Sankt|Nieuw|Klein|Gross|Grand|Petit)(\p{L}{5,})-(\p{L}{5,})$/u;

const halvesOf = ({ name, country }: SourceTown): string[] =>
  MERGING_COUNTRIES.has(country) ? (MERGED_NAME.exec(name)?.slice(1) ?? []) : [];

function nameColumns(towns: SourceTown[]) {
  const byKey = new Map<string, number[]>();
  towns.forEach((town, id) => {
    const main = spellingsOf(town);
    for (const key of new Set([...main, ...[...town.otherNames, ...halvesOf(town)].map(nameKey)])) {
      if (key.length < 2) continue;
      const mention = id * 2 + Number(main.includes(key));
      const others = byKey.get(key);
      if (others) others.push(mention);
      else byKey.set(key, [mention]);
    }
  });
  const keys = [...byKey.keys()].sort();
  const firstMention = new Uint32Array(keys.length + 1);
  const mentions: number[] = [];
  keys.forEach((key, index) => {
    firstMention[index + 1] = mentions.push(...byKey.get(key)!);
  });
  return { keys: packStrings(keys), firstMention, mentions: Uint32Array.from(mentions) };
}

/** Each distinct value once, and for each input its index among them. */
function dictionary(values: string[], first: string[] = []) {
  const distinct = [...new Set([...first, ...values])];
  const positions = new Map(distinct.map((value, index) => [value, index]));
  return { distinct, indexes: values.map((value) => positions.get(value)!) };
}

function compile(): GazetteerIndex {
  const listed = readTowns();
  const towns = [...listed, ...municipalities(listed)].sort((a, b) => a.lat - b.lat);
  const regions = readRegions();
  const regionNames = new Map(regions.map(({ code, name }) => [code, name]));
  const divisions = dictionary(
    towns.map(({ country, region, county }) =>
      [country, regionNames.get(region) ?? '', region, county].join('\t'),
    ),
  );
  const zones = dictionary(
    towns.map(({ timezone }) => timezone),
    [''],
  );
  return {
    ...nameColumns(towns),
    names: packStrings(towns.map(({ name }) => name)),
    lat: Int32Array.from(towns, ({ lat }) => Math.round(lat * DEGREE)),
    lng: Int32Array.from(towns, ({ lng }) => Math.round(lng * DEGREE)),
    population: Uint32Array.from(towns, ({ population }) => population),
    isDistrict: Uint8Array.from(towns, ({ isDistrict }) => Number(isDistrict)),
    division: Uint32Array.from(divisions.indexes),
    divisions: packStrings(divisions.distinct),
    zone: Uint16Array.from(zones.indexes),
    zones: zones.distinct,
    areas: packStrings(areaEntries(regions, towns)),
    postcodes: packStrings(postcodeEntries(towns)),
  };
}

/** Written aside and renamed, so that a reader never meets half a file. */
export function writeIndex(): void {
  const draft = new URL(`${randomUUID()}.tmp`, INDEX_FILE);
  mkdirSync(new URL('.', INDEX_FILE), { recursive: true });
  writeFileSync(draft, encodeIndex(compile()));
  renameSync(draft, INDEX_FILE);
}
