import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { utils, write, type BookType, type WorkSheet } from 'xlsx';
import { LANGUAGES } from '../contracts/vocabulary.ts';
import { joinTags, splitTags } from '../rules/import-rows.ts';
import { fieldsOf, guessColumns } from './columns.ts';
import { KEY_COLUMNS } from './key-columns.ts';
import { previewKeys } from './key-sheet.ts';
import { readSheets } from './read.ts';
import { MAX_FILE_BYTES, tidyCell } from './sheet.ts';
import { writeCsv } from './write-csv.ts';
import { writeXlsx } from './write-xlsx.ts';

const sample = (name: string) => readFileSync(new URL(`samples/${name}`, import.meta.url));
const bytesOf = (file: string | Uint8Array) => (typeof file === 'string' ? strToU8(file) : file);
const preview = async (file: string | Uint8Array, encoding?: string) =>
  previewKeys(await readSheets(bytesOf(file), encoding), (key) => key.replace('sheets:row.', ''));
const faults = async (file: string | Uint8Array) =>
  (await preview(file)).errors.map(({ row, reason }) => `${row} ${reason}`);

function workbook(sheets: Record<string, WorkSheet>, bookType: BookType = 'xlsx'): Uint8Array {
  const book = utils.book_new();
  for (const [name, sheet] of Object.entries(sheets)) utils.book_append_sheet(book, sheet, name);
  return write(book, { type: 'buffer', bookType });
}

const expected: Record<string, { rows: object[]; errorRows: number[] }> = JSON.parse(
  sample('expected.json').toString(),
);

test.each(Object.entries(expected))('reads %s', async (name, { rows, errorRows }) => {
  const { keys, errors } = await preview(sample(name));
  expect(keys).toMatchObject(rows);
  expect(errors.map(({ row }) => row)).toEqual(errorRows);
});

test.each(LANGUAGES)('the headers that we write in %s are recognised', (language) => {
  const texts = JSON.parse(
    readFileSync(new URL(`../../locales/${language}/sheets.json`, import.meta.url), 'utf8'),
  );
  const fields = fieldsOf(KEY_COLUMNS);
  expect(
    guessColumns(
      fields.map((field) => texts.field[field]),
      KEY_COLUMNS,
    ),
  ).toEqual(Object.fromEntries(fields.map((field, index) => [field, index])));
});

describe('text files', () => {
  test('terminal colours and invisible marks are removed', async () => {
    const { keys } = await preview(
      'Label;Hook\n\u001b[1;31mFront\u001b[0m;1\n\u001b[32mBack\u001b[m;2\n\u202eShed\u0007;3\n',
    );
    expect(keys.map(({ label, hook }) => `${label} ${hook}`)).toEqual([
      'Front 1',
      'Back 2',
      'Shed 3',
    ]);
  });

  test('a count may be written in words around its number', async () => {
    const { keys, errors } = await preview('Label,Qty\nA,2 sets\nB,x3\nC,4.00\nD,2 or 3\n');
    expect(keys.map(({ keyCount }) => keyCount)).toEqual([2, 3, 4]);
    expect(errors).toMatchObject([{ row: 5, field: 'keyCount' }]);
  });

  test('a row of totals is no key, whichever column has the word', async () => {
    expect(await faults('Hook,Label\n1,Front\nTotal,"2,000"\n')).toEqual(['3 total']);
    expect(await faults('Property,Label\nMill,Front\nTotal,Pump room\n')).toEqual([]);
  });

  test.each([
    ['a title with a comma over semicolons', 'Keys, May\nLabel;Address\nFront;1, Mill Lane\n'],
    ['Excel’s separator hint', 'sep=|\r\nLabel|Address\r\nFront|1, Mill Lane'],
    ['a space before the quote', 'Label, Address\nFront, "1, Mill Lane"\n'],
    ['old Mac line ends', 'Label\tAddress\rFront\t1, Mill Lane\r'],
    ['ruled lines', 'Label;Address\n-----;-----\nFront;1, Mill Lane\n```\n'],
    ['a repeated header', 'Label;Address\nFront;1, Mill Lane\nLabel;Address\n'],
    ['German headers in another order', 'Anschrift;Notiz;Schlüssel\n1, Mill Lane;x;Front\n'],
    ['an address in parts', 'Key (name),Address 1,Address 2\nFront,1,Mill Lane\n'],
    ['a stray NUL and an end-of-file mark', 'Label;Address\nFro\0nt;1, Mill Lane\n\x1a'],
  ])('%s', async (_, text) => {
    expect(await preview(text)).toMatchObject({
      keys: [{ label: 'Front', address: '1, Mill Lane' }],
      errors: [],
    });
  });

  test('town and postcode complete the address, once', async () => {
    const { keys } = await preview(
      'Label;Address;Town;Postcode\nA;2 Bath Road;Bath;BA1 1AA\nB;3 Mill Lane, Bath;Bath;',
    );
    expect(keys.map(({ address }) => address)).toEqual([
      '2 Bath Road, Bath, BA1 1AA',
      '3 Mill Lane, Bath',
    ]);
  });

  test('short Western European text keeps its accents, and another encoding can be named', async () => {
    const bytes = Buffer.from(
      'Label,Property\nFront,Crème Brûlée House\nBack,Mill House',
      'latin1',
    );
    expect((await preview(bytes)).keys[0]?.property).toBe('Crème Brûlée House');
    expect(
      (await preview(Buffer.from('Label\n\xa3\xf3d\x9f', 'latin1'), 'windows-1250')).keys[0]?.label,
    ).toBe('Łódź');
  });

  test('errors carry the spreadsheet’s row number', async () => {
    const rows = [
      'Register',
      '',
      'Label,Address,Fob',
      'A,"two\nlines",n/a',
      '',
      ',x,',
      'B,1, Mill Lane,0A1B2C3D',
      'C,,4123456789012',
      'D,,"4,1E+12"',
      'E,,xyz',
    ];
    expect(await faults(rows.join('\n'))).toEqual([
      '6 noLabel',
      '7 overflows',
      '8 lostZero',
      '9 roundedUid',
      '10 field',
    ]);
  });

  test('a closing row of totals isn’t taken for a key', async () => {
    expect(await faults('Label,Qty\nTotal,1\nBack,2\nTotal:,3')).toEqual(['4 total']);
  });

  test('a rejected row doesn’t claim its UID', async () => {
    expect(await faults('Label,Fob\n,0A1B2C3D\nA,0a1b2c3d\nB,0A:1B:2C:3D')).toEqual([
      '2 noLabel',
      '4 repeatedUid',
    ]);
  });

  test('5,000 rows are read, and one more refuses the file', async () => {
    const text = 'Label\n' + 'Key 1\n'.repeat(5000);
    expect((await preview(text)).keys).toHaveLength(5000);
    await expect(preview(text + 'Key 2')).rejects.toMatchObject({ problem: 'too_many_rows' });
  });
});

describe('workbooks', () => {
  test.each(['xlsx', 'biff8', 'ods'] as const)(
    '%s: a cover sheet is passed over and merged cells repeat',
    async (type) => {
      const keys = utils.aoa_to_sheet([
        ['Property', 'Label'],
        ['Mill House', 'Front'],
        [null, 'Back'],
      ]);
      keys['!merges'] = [utils.decode_range('A2:A3')];
      const file = workbook({ Cover: utils.aoa_to_sheet([['Read me']]), Keys: keys }, type);
      expect((await preview(file)).keys).toMatchObject([
        { label: 'Front', property: 'Mill House' },
        { label: 'Back', property: 'Mill House' },
      ]);
    },
  );

  test('numbers read as they were typed, unless digits were lost', async () => {
    const sheet = utils.aoa_to_sheet([
      ['Label', 'Fob UID'],
      [{ t: 'n', v: 7, z: '000' }, 14123456789012],
      [12, { t: 'e', v: 0x2a }],
      ['Shed', 1234567890123450000],
    ]);
    const file = workbook({ sheet });
    expect((await preview(file)).keys).toMatchObject([
      { label: '007', fobUid: '14123456789012' },
      { label: '12', fobUid: null },
    ]);
    expect(await faults(file)).toEqual(['4 roundedUid']);
  });
});

describe('files that are refused whole', () => {
  const xlsx = sample('title-row.xlsx');
  const withPart = (name: string, part: Uint8Array) =>
    zipSync({ ...unzipSync(xlsx), [name]: part });

  test.each<[string, () => string | Uint8Array]>([
    ['too_big', () => new Uint8Array(MAX_FILE_BYTES + 1)],
    ['unpacks_too_big', () => withPart('xl/sharedStrings.xml', new Uint8Array(70 * 1024 * 1024))],
    ['damaged', () => xlsx.subarray(0, 4000)],
    ['damaged', () => withPart('xl/workbook.xml', strToU8('<oops'))],
    [
      'damaged',
      () =>
        withPart(
          'xl/worksheets/sheet1.xml',
          unzipSync(xlsx)['xl/worksheets/sheet1.xml']!.subarray(0, 700),
        ),
    ],
    ['not_spreadsheet', () => zipSync({ 'word/document.xml': strToU8('<w/>') })],
    ['not_spreadsheet', () => '%PDF-1.7\nLabel'],
    ['not_spreadsheet', () => '<!doctype html><p>Label</p>'],
    ['not_spreadsheet', () => Uint8Array.from({ length: 3000 }, (_, index) => (index * 37) % 256)],
    ['broken_quote', () => 'Label,Property\n"Front,Mill\nBack,Mill\n'],
    ['empty', () => '\n,,\n'],
    ['empty', () => ''],
    ['no_label_column', () => 'Front,Mill House\nBuilding,Mill House\n'],
  ])('%s (%#)', async (problem, file) => {
    await expect(preview(file())).rejects.toMatchObject({ problem });
  });
});

describe('writing', () => {
  const awkward = fc.constantFrom(
    '=1+1',
    "'=1",
    "''-2",
    '@x',
    '+44',
    '="007"',
    '007',
    '1-2',
    'a;b',
    'a,"b"',
    "'a",
    '_x0041_',
    '<b>&amp;',
    'Zürich 🔑',
  );
  const cell = fc
    .oneof(awkward, fc.string({ unit: 'grapheme', minLength: 1 }))
    .map(tidyCell)
    .filter(Boolean);
  const table = fc
    .array(fc.tuple(cell, cell), { minLength: 1, maxLength: 6 })
    .map((rows) => [['Label', 'Property'], ...rows]);

  test.each([
    ['CSV', writeCsv],
    ['XLSX', (rows: string[][]) => writeXlsx('Keys', rows)],
  ])('%s reads back unchanged', async (_, writeFile) => {
    await fc.assert(
      fc.asyncProperty(table, async (rows) => {
        const [sheet] = await readSheets(bytesOf(writeFile(rows)));
        expect(sheet?.rows.map(({ cells }) => cells)).toEqual(rows);
      }),
      { seed: 1 },
    );
  });

  test('no CSV cell opens as a formula', () => {
    expect(writeCsv([['=A1', '+1', '-1', '@a', '\t=1', 'a=1']])).toBe(
      `\ufeff"'=A1","'+1","'-1","'@a","'\t=1","a=1"\r\n`,
    );
  });

  test('tags survive sharing one cell', () => {
    const tag = fc
      .oneof(awkward, fc.string())
      .map((text) => text.trim())
      .filter(Boolean);
    fc.assert(
      fc.property(
        fc.uniqueArray(tag),
        (tags) => void expect(splitTags(joinTags(tags))).toEqual(tags),
      ),
      { seed: 1 },
    );
  });
});
