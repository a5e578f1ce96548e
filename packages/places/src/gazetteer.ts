import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import type { Precision } from '@latchway/shared/contracts/vocabulary';
import { distanceBetween, type Point } from '@latchway/shared/rules/distance';
import { decodeIndex, DEGREE, INDEX_FILE, type GazetteerIndex } from './index-file.ts';
import type { KnownPostcode } from './postcodes.ts';
import { remember } from './remember.ts';
import { entriesStarting, firstIndexPast } from './string-table.ts';
import { isOneSlipFrom } from './text.ts';
import { Town } from './town.ts';

export interface NamedTown {
  town: Town;
  isMainName: boolean;
}

const METRES_PER_DEGREE = 111_195;

/** The bundled towns, regions, countries and postcodes. */
export class Gazetteer {
  /** Nearly every number in an address asks for two of these, and there are only 1,100 prefixes. */
  private readonly districts = new Map<string, KnownPostcode[]>();

  private constructor(private readonly index: GazetteerIndex) {}

  static async open(): Promise<Gazetteer> {
    // Tests run from source, where no build has written the index yet.
    if (!existsSync(INDEX_FILE)) (await import('./build/compile.ts')).writeIndex();
    return new Gazetteer(decodeIndex(await readFile(INDEX_FILE)));
  }

  /** Null when no name even starts with `key`, so that a longer phrase need not be tried. */
  named(key: string): NamedTown[] | null {
    for (const [entry, index] of entriesStarting(this.index.keys, key)) {
      return entry === key ? this.mentionsOf(index).map((mention) => this.expand(mention)) : [];
    }
    return null;
  }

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
    const mentions: number[] = [];
    for (const [entry, index] of entriesStarting(this.index.keys, key.slice(0, 3)))
      if (isOneSlipFrom(key, entry)) mentions.push(...this.mentionsOf(index));
    return mentions.map((mention) => this.expand(mention));
  });

  /** Codes of the countries, regions and counties of that name; null as for `named`. */
  areasNamed(key: string): string[] | null {
    let codes: string[] | null = null;
    for (const [entry] of entriesStarting(this.index.areas, key)) {
      codes ??= [];
      if (entry[key.length] !== '\t') break;
      codes.push(entry.slice(key.length + 1));
    }
    return codes;
  }

  postcode(code: string): KnownPostcode[] {
    const kept = this.districts.get(code);
    if (kept) return kept;
    const places = [...entriesStarting(this.index.postcodes, `${code}\t`)].map(([entry]) => {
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
    if (code.endsWith('*')) this.districts.set(code, places);
    return places;
  }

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
      const town = distance < reach ? new Town(this.index, id) : null;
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
    const found: number[] = [];
    for (let at = firstMention[keyIndex]!; at < firstMention[keyIndex + 1]!; at += 1)
      found.push(mentions[at]!);
    return found;
  }

  private expand(mention: number): NamedTown {
    return { town: new Town(this.index, mention >> 1), isMainName: (mention & 1) === 1 };
  }
}
