import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { afterEach, expect, test, vi } from 'vitest';
import { command } from './commands/preview-import.ts';

const sample = (name: string) =>
  fileURLToPath(new URL(`../../../../packages/shared/src/sheets/samples/${name}`, import.meta.url));
const expected: Record<string, { rows: object[]; errorRows: number[] }> = JSON.parse(
  readFileSync(sample('expected.json'), 'utf8'),
);

afterEach(() => vi.restoreAllMocks());

async function run(...words: string[]) {
  const print = vi.spyOn(console, 'log').mockImplementation(() => {});
  await command.parseAsync(words, { from: 'user' });
  return JSON.parse(print.mock.lastCall![0]);
}

test.each(Object.entries(expected))(
  'prints the rows and errors of %s',
  async (name, { rows, errorRows }) => {
    expect(await run(sample(name))).toEqual({
      rows,
      errors: errorRows.map((row) => ({ row, reason: expect.stringMatching(/label|UID/) })),
    });
  },
);

test('fails with the reason when a file can’t be read at all', async () => {
  await expect(run(sample('expected.json'))).rejects.toThrow('This file is not a spreadsheet');
  await expect(run(sample('title-row.xlsx'), '--sheet', 'Nope')).rejects.toThrow(
    'No sheet is named Nope',
  );
});
