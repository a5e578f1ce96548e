import { setImmediate as letOthersRun } from 'node:timers/promises';
import type { Match } from '@latchway/places/candidates';
import { Geocoder, type SearchOptions } from '@latchway/places/geocoder';
import { remember } from '@latchway/places/remember';
import type { Place } from '@latchway/shared/contracts/places';
import { LANGUAGES, type Language } from '@latchway/shared/contracts/vocabulary';
import type { Point } from '@latchway/shared/rules/distance';
import { Injectable } from '@nestjs/common';
import { Database } from '../../infra/database/database.ts';
import { knownPoints } from './known-points.ts';

const COUNTRY_NAMES = new Map(
  LANGUAGES.map((language) => {
    const names = new Intl.DisplayNames(language, { type: 'region' });
    return [language, remember((country) => names.of(country))];
  }),
);
const BATCH = 250;

let opening: Promise<Geocoder> | undefined;
/** Read on first use, once a process. */
const geocoder = (): Promise<Geocoder> => (opening ??= Geocoder.open());

function toPlace({ names, ...match }: Match, language: Language = 'en'): Place {
  const country = match.country ? [COUNTRY_NAMES.get(language)!(match.country)] : [];
  return { ...match, label: [...new Set([...names, ...country])].join(', ') };
}

@Injectable()
export class PlacesService {
  constructor(private readonly db: Database) {}

  async search(text: string, options: SearchOptions = {}, language?: Language): Promise<Place[]> {
    const [known] = await knownPoints(this.db, [text]);
    return (await geocoder())
      .search(text, { ...options, ...known })
      .map((match) => toPlace(match, language));
  }

  /** The best match, or null. `country` decides between towns that share a name. */
  async locate(address: string, country?: string | null): Promise<Place | null> {
    const [place] = await this.search(address, { country, limit: 1 });
    return place ?? null;
  }

  async locateAll(
    addresses: readonly string[],
    country?: string | null,
  ): Promise<(Place | null)[]> {
    const finder = await geocoder();
    const distinct = [...new Set(addresses)];
    const places = new Map<string, Place>();
    for (let start = 0; start < distinct.length; start += BATCH) {
      const batch = distinct.slice(start, start + BATCH);
      const known = await knownPoints(this.db, batch);
      batch.forEach((address, index) => {
        const [match] = finder.search(address, { ...known[index], country, limit: 1 });
        if (match) places.set(address, toPlace(match));
      });
      await letOthersRun();
    }
    return addresses.map((address) => places.get(address) ?? null);
  }

  /** An exact point, with its country and time zone. */
  async describe(point: Point): Promise<Place> {
    return toPlace((await geocoder()).describe(point));
  }

  async zoneAt(point: Point, country?: string): Promise<string> {
    return (await geocoder()).zoneAt(point, country);
  }

  async isInReachOf(country: string, point: Point): Promise<boolean> {
    return (await geocoder()).isInReachOf(country, point);
  }

  async countryCode(name: string): Promise<string | null> {
    return (await geocoder()).countryCode(name);
  }

  /** The town whose area a point is in. */
  async areaAround(point: Point): Promise<{ area: string; country: string | null }> {
    const town = (await geocoder()).townAround(point);
    const names = town
      ? [town.name, town.regionName]
      : [point.lat.toFixed(0), point.lng.toFixed(0)];
    return { area: [...new Set(names.filter(Boolean))].join(', '), country: town?.country ?? null };
  }
}
