import { expect, it } from 'vitest';
import { decodeIndex, encodeIndex, type GazetteerIndex } from './index-file.ts';
import { packStrings } from './string-table.ts';

it('reads columns back as views of the file, also after text of an odd length', () => {
  const written = {
    names: packStrings(['Évora', 'Faro!']),
    lat: Int32Array.of(-1, 3_857_000),
    zones: ['', 'Europe/Lisbon'],
  };
  const file = Buffer.from(Uint8Array.from(encodeIndex(written as GazetteerIndex)).buffer);
  const read = decodeIndex(file);
  expect(read).toEqual(written);
  expect(read.lat.buffer).toBe(file.buffer);
  expect(read.names.offsets.buffer).toBe(file.buffer);
});
