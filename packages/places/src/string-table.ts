/** Many strings in one buffer: a fraction of the memory of an array, and nothing to parse. */
export interface StringTable {
  bytes: Buffer;
  offsets: Uint32Array;
}

export function packStrings(strings: string[]): StringTable {
  const offsets = new Uint32Array(strings.length + 1);
  strings.forEach((text, index) => {
    offsets[index + 1] = offsets[index]! + Buffer.byteLength(text);
  });
  return { bytes: Buffer.from(strings.join('')), offsets };
}

export const stringAt = ({ bytes, offsets }: StringTable, index: number): string =>
  bytes.toString('utf8', offsets[index], offsets[index + 1]);

/** The first index below `length` that is not `before`, which must hold for a leading run. */
export function firstIndexPast(length: number, before: (index: number) => boolean): number {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (before(middle)) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Decodes the entry only if its ASCII opening leaves the order open, which is seldom. */
function isBefore(table: StringTable, index: number, text: string): boolean {
  const start = table.offsets[index]!;
  const end = table.offsets[index + 1]!;
  for (let at = 0; at < text.length; at += 1) {
    if (start + at === end) return true;
    const byte = table.bytes[start + at]!;
    const code = text.charCodeAt(at);
    if (byte > 127 && code > 127) return stringAt(table, index) < text;
    if (byte !== code) return byte < code;
  }
  return false;
}

/** False only if the entry surely doesn't start with `prefix`, which saves decoding it. */
function mayStartWith({ bytes, offsets }: StringTable, index: number, prefix: string): boolean {
  for (let at = 0; at < prefix.length && prefix.charCodeAt(at) < 128; at += 1)
    if (bytes[offsets[index]! + at] !== prefix.charCodeAt(at)) return false;
  return true;
}

/** The entries of a sorted table that start with `prefix`, each with its index. */
export function* entriesStarting(table: StringTable, prefix: string): Generator<[string, number]> {
  const length = table.offsets.length - 1;
  const first = firstIndexPast(length, (index) => isBefore(table, index, prefix));
  for (let index = first; index < length && mayStartWith(table, index, prefix); index += 1) {
    const entry = stringAt(table, index);
    if (!entry.startsWith(prefix)) return;
    yield [entry, index];
  }
}
