import type { StringTable } from './string-table.ts';

/** Raise the number whenever the shape or the keys change, so that an old file is not read. */
export const INDEX_FILE = new URL('../dist/gazetteer-3.bin', import.meta.url);

export const DEGREE = 100_000;

/** Places are columns sorted by latitude, so that the nearest is found in a narrow band. */
export interface GazetteerIndex {
  names: StringTable;
  /** In 1/DEGREE of a degree. */
  lat: Int32Array;
  lng: Int32Array;
  population: Uint32Array;
  isDistrict: Uint8Array;
  /** Indexes into `divisions` and `zones`. */
  division: Uint32Array;
  zone: Uint16Array;
  /** `country \t region's name \t region's code \t county's code`. */
  divisions: StringTable;
  /** The first is empty, for places whose source gives no zone. */
  zones: string[];
  /** Sorted name keys. Key i owns `mentions` from `firstMention[i]` up to the next key's. */
  keys: StringTable;
  firstMention: Uint32Array;
  /** A place's index times two, plus one when the key is its main name. */
  mentions: Uint32Array;
  /** Sorted `key \t code`, where a code is `PT`, `US.IL` or `GB.ENG.P6`. */
  areas: StringTable;
  /** Sorted `code \t country \t place \t lat \t lng \t precision`. */
  postcodes: StringTable;
}

const COLUMN_TYPES = { Uint8Array, Uint16Array, Uint32Array, Int32Array };
const WORD_BYTES = 4;

interface ColumnPlace {
  type: keyof typeof COLUMN_TYPES | 'Buffer';
  start: number;
  length: number;
}

/**
 * The columns, each on a word boundary, then a JSON outline of them, then where that starts.
 * `v8.serialize` aligns nothing, so reading its output keeps a second copy of most columns.
 */
export function encodeIndex(index: GazetteerIndex): Buffer {
  const chunks: Uint8Array[] = [];
  let end = 0;
  const outline = JSON.stringify(index, function (this: Record<string, unknown>, key, value) {
    // By now `value` is whatever a Buffer's `toJSON` made of it.
    const column = this[key];
    if (!ArrayBuffer.isView(column)) return value as unknown;
    const { buffer, byteOffset, byteLength, length } = column as Uint8Array;
    const start = Math.ceil(end / WORD_BYTES) * WORD_BYTES;
    chunks.push(new Uint8Array(start - end), new Uint8Array(buffer, byteOffset, byteLength));
    end = start + byteLength;
    return { type: column.constructor.name, start, length };
  });
  const footer = Buffer.alloc(WORD_BYTES);
  footer.writeUInt32LE(end);
  return Buffer.concat([...chunks, Buffer.from(outline), footer]);
}

/** The columns are views of `file`. */
export function decodeIndex(file: Buffer<ArrayBuffer>): GazetteerIndex {
  const outlineEnd = file.length - WORD_BYTES;
  const outline = file.toString('utf8', file.readUInt32LE(outlineEnd), outlineEnd);
  return JSON.parse(outline, (_, value: Partial<ColumnPlace>) => {
    const { type, start = 0, length = 0 } = value;
    if (!type) return value;
    return type === 'Buffer'
      ? file.subarray(start, start + length)
      : new COLUMN_TYPES[type](file.buffer, file.byteOffset + start, length);
  }) as GazetteerIndex;
}
