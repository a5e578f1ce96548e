import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { deserialize } from 'node:v8';
import type { Precision } from '@latchway/shared/contracts/vocabulary';
import { distanceBetween, type Point } from '@latchway/shared/rules/distance';
import { DEGREE, INDEX_FILE, type GazetteerIndex } from './index-file.ts';
import type { KnownPostcode } from './postcodes.ts';
import { remember } from './remember.ts';
import { entriesStarting, firstIndexPast, stringAt } from './string-table.ts';
import { isOneSlipFrom } from './text.ts';

export interface Town extends Point {
  id: number;
  name: string;
  country: string;
  regionName: string;
  region: string;
  county: string;
  population: number;
  isDistrict: boolean;
  timezone: string;
}

export interface NamedTown {
  town: Town;
  isMainName: boolean;
}

const METRES_PER_DEGREE = 111_195;

/** The bundled towns, regions, countries and postcodes. */
export class Gazetteer {
  private constructor(private readonly index: GazetteerIndex) {}

  static async open(): Promise<Gazetteer> {
    // Tests run from source, where no build has written the index yet.
    if (!existsSync(INDEX_FILE)) (await import('./build/compile.ts')).writeIndex();
    return new Gazetteer(deserialize(await readFile(INDEX_FILE)) as GazetteerIndex);
  }

  /** Null when no name even starts with `key`, so that a longer phrase need not be tried. */
  readonly named = remember((key): NamedTown[] | null => {
    for (const [entry, index] of entriesStarting(this.index.keys, key)) {
      return entry === key ? this.mentionsOf(index).map((mention) => this.expand(mention)) : [];
    }
    return null;
  });

  /** The largest towns with a longer name that starts with `prefix`. */
  completing(prefix: string, limit: number): NamedTown[] {
    const weight = (mention: number) =>
      (this.index.population[mention >> 1]! + 1) * (mention & 1 ? 20 : 1);
    return Array.from(entriesStarting(this.index.keys, prefix))
      .flatMap(([entry, index]) => (entry === prefix ? [] : this.mentionsOf(index)))
      .sort((a, b) => weight(b) - weight(a))
      .slice(0, limit)
      .map((mention) => this.expand(mention));
  }

  /** Towns one typing slip away, provided that the first three letters are right. */
  readonly resembling = remember((key): NamedTown[] => {
    return Array.from(entriesStarting(this.index.keys, key.slice(0, 3)))
      .flatMap(([entry, index]) => (isOneSlipFrom(key, entry) ? this.mentionsOf(index) : []))
      .map((mention) => this.expand(mention));
  });

  /** Codes of the countries, regions and counties of that name; null as for `named`. */
  readonly areasNamed = remember((key): string[] | null => {
    let codes: string[] | null = null;
    for (const [entry] of entriesStarting(this.index.areas, key)) {
      codes ??= [];
      if (entry[key.length] !== '\t') break;
      codes.push(entry.slice(key.length + 1));
    }
    return codes;
  });

  readonly postcode = remember((code): KnownPostcode[] => {
    return Array.from(entriesStarting(this.index.postcodes, `${code}\t`), ([entry]) => {
      const [, country, place, lat, lng, precision] = entry.split('\t');
      return {
        code,
        country: country!,
        place: place!,
        lat: Number(lat),
        lng: Number(lng),
        precision: precision as Precision,
      };
    });
  });

  nearest(
    point: Point,
    withinM: number,
    accept: (town: Town) => boolean = () => true,
  ): Town | null {
    const { lat, lng } = this.index;
    let best: Town | null = null;
    let reach = withinM;
    // Most of a latitude band is far to the east or west, which is cheap to rule out.
    const widestLat = Math.min(90, Math.abs(point.lat) + withinM / METRES_PER_DEGREE);
    const leastMetresEast = (METRES_PER_DEGREE / 2) * Math.cos((widestLat * Math.PI) / 180);
    const visit = (id: number): boolean => {
      if (id < 0 || id >= lat.length) return false;
      if (Math.abs(lat[id]! / DEGREE - point.lat) * METRES_PER_DEGREE > reach) return false;
      const degreesEast = Math.abs(((lng[id]! / DEGREE - point.lng + 540) % 360) - 180);
      if (degreesEast * leastMetresEast > reach) return true;
      const distance = distanceBetween(point, { lat: lat[id]! / DEGREE, lng: lng[id]! / DEGREE });
      const town = distance < reach ? this.town(id) : null;
      if (town && accept(town)) [best, reach] = [town, distance];
      return true;
    };
    const start = firstIndexPast(lat.length, (id) => lat[id]! < point.lat * DEGREE);
    for (let step = 0; ; step += 1) {
      const [north, south] = [visit(start + step), visit(start - step - 1)];
      if (!north && !south) return best;
    }
  }

  private mentionsOf(keyIndex: number): number[] {
    const { mentions, firstMention } = this.index;
    return Array.from(mentions.subarray(firstMention[keyIndex], firstMention[keyIndex + 1]));
  }

  private expand(mention: number): NamedTown {
    return { town: this.town(mention >> 1), isMainName: (mention & 1) === 1 };
  }

  private town(id: number): Town {
    const { index } = this;
    const [country, regionName, region, county] = stringAt(
      index.divisions,
      index.division[id]!,
    ).split('\t');
    return {
      id,
      name: stringAt(index.names, id),
      lat: index.lat[id]! / DEGREE,
      lng: index.lng[id]! / DEGREE,
      country: country!,
      regionName: regionName!,
      region: region!,
      county: county!,
      population: index.population[id]!,
      isDistrict: index.isDistrict[id] === 1,
      timezone: index.zones[index.zone[id]!]!,
    };
  }
}
