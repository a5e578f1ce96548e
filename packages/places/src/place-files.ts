import { createReadStream } from 'node:fs';
import { open } from 'node:fs/promises';
import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import type { Point } from '@latchway/shared/rules/distance';
import Papa from 'papaparse';
import { postcodeKey, type KnownPostcode } from './postcodes.ts';
import { addressKey, type KnownAddress } from './streets.ts';

export type PlaceRow =
  | { kind: 'postcode'; postcode: KnownPostcode }
  | { kind: 'address'; address: KnownAddress; postcode: string; town: string }
  | { kind: 'unusable' };

const LONGEST_FIELD = 200;
const UNUSABLE = { kind: 'unusable' } as const;
const GEONAMES_LINE = /^[A-Z]{2}\t[^\t\n]+\t/;

const clean = (field = ''): string =>
  field
    .replace(/\p{Cc}/gu, ' ')
    .trim()
    .slice(0, LONGEST_FIELD);

/** A spreadsheet may have saved it with a decimal comma. */
const degreesIn = (cell: string): number => (cell.trim() ? Number(cell.replace(',', '.')) : NaN);

function pointOf(latitude = '', longitude = ''): Point | null {
  const [lat, lng] = [degreesIn(latitude), degreesIn(longitude)];
  // Files use 0, 0 for “unknown”.
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0)
    ? { lat, lng }
    : null;
}

function fromGeoNames(cells: string[]): PlaceRow {
  const [country = '', written, place] = cells;
  // French files append “CEDEX 08” to the codes of large receivers.
  const code = postcodeKey(clean(written).replace(/ CEDEX.*/i, ''));
  const point = pointOf(cells[9], cells[10]);
  if (!point || !code || !/^[A-Z]{2}$/.test(country)) return UNUSABLE;
  return {
    kind: 'postcode',
    postcode: { ...point, code, country, place: clean(place), precision: 'postcode' },
  };
}

function fromOpenAddresses(header: string[]): (cells: string[]) => PlaceRow {
  const names = header.map((name) => name.trim().toUpperCase());
  if (!['LON', 'LAT', 'NUMBER', 'STREET'].every((name) => names.includes(name))) {
    throw new Error(
      'This is neither a GeoNames postal file nor an OpenAddresses CSV. Unpack a .zip file first.',
    );
  }
  return (cells) => {
    const cell = (name: string) => clean(cells[names.indexOf(name)]);
    const [number, street, point] = [
      cell('NUMBER'),
      cell('STREET'),
      pointOf(cell('LAT'), cell('LON')),
    ];
    if (!point || !number || !street) return UNUSABLE;
    const address = { ...point, key: addressKey(number, street), line: `${number} ${street}` };
    return {
      kind: 'address',
      address,
      postcode: postcodeKey(cell('POSTCODE')),
      town: cell('CITY'),
    };
  };
}

/** A file of places, read as a stream so that its size doesn't matter. */
export class PlaceFile {
  private source?: ReturnType<typeof createReadStream>;

  private constructor(
    private readonly path: string,
    private readonly size: number,
    private readonly isGzipped: boolean,
  ) {}

  static async open(path: string): Promise<PlaceFile> {
    const file = await open(path);
    try {
      const { buffer } = await file.read(Buffer.alloc(2), 0, 2, 0);
      return new PlaceFile(path, (await file.stat()).size, buffer.readUInt16BE() === 0x1f8b);
    } finally {
      await file.close();
    }
  }

  /** From 0 to 1. */
  get progress(): number {
    return (this.source?.bytesRead ?? 0) / Math.max(1, this.size);
  }

  async *rows(): AsyncGenerator<PlaceRow> {
    let read: ((cells: string[]) => PlaceRow) | undefined;
    let delimiter: string | undefined;
    let isGeoNames: boolean | undefined;
    for await (const lines of this.wholeLines()) {
      isGeoNames ??= GEONAMES_LINE.test(lines.replace(/^\uFEFF/, ''));
      delimiter ??= /[,;\t]/.exec(lines)?.[0];
      const { data } = Papa.parse<string[]>(lines.replace(/\r\n?/g, '\n'), {
        delimiter,
        // GeoNames never quotes, so a quotation mark in a name is just a character.
        fastMode: isGeoNames,
        skipEmptyLines: 'greedy',
      });
      read ??= isGeoNames ? fromGeoNames : fromOpenAddresses(data.shift() ?? []);
      yield* data.map((cells) => read!(cells));
    }
    if (!read) throw new Error('The file is empty.');
  }

  private async *wholeLines(): AsyncGenerator<string> {
    this.source = createReadStream(this.path);
    // A failure destroys the last stream, and so surfaces in the loop below.
    const bytes: Readable = this.isGzipped
      ? pipeline(this.source, createGunzip(), () => {})
      : this.source;
    let rest = '';
    for await (const chunk of bytes.setEncoding('utf8')) {
      const text = rest + (chunk as string);
      const end = text.lastIndexOf('\n') + 1;
      rest = text.slice(end);
      if (end > 0) yield text.slice(0, end);
    }
    if (rest) yield rest;
  }
}
