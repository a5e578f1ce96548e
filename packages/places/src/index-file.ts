import type { StringTable } from './string-table.ts';

/** Raise the number whenever the shape or the keys change, so that an old file is not read. */
export const INDEX_FILE = new URL('../dist/gazetteer-2.bin', import.meta.url);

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
