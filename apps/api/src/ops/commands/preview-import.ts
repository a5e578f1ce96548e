import { readFile, stat } from 'node:fs/promises';
import { previewKeys } from '@latchway/shared/sheets/key-sheet';
import { readSheets } from '@latchway/shared/sheets/read';
import { refuseOversized, SheetError } from '@latchway/shared/sheets/sheet';
import { Command } from 'commander';
import { textIn } from '../../infra/text/text.ts';

const t = textIn('en');

export const command = new Command('preview-import')
  .description('Print the keys and row errors in a CSV or XLSX file, as the Import screen reads it')
  .argument('<file>')
  .option(
    '--sheet <name>',
    'the sheet to read, in place of the one that looks most like a key list',
  )
  .option('--encoding <name>', 'the encoding of a text file, such as windows-1250')
  .action(async (file: string, options: Options) => {
    const { keys, errors } = await preview(file, options).catch((error: unknown) => {
      throw error instanceof SheetError ? new Error(t(error.textKey, error.values)) : error;
    });
    const result = {
      rows: keys.map(({ label, property, address, fobUid }) => ({
        label,
        property,
        address,
        fobUid,
      })),
      errors: errors.map(({ row, reason }) => ({ row, reason })),
    };
    console.log(JSON.stringify(result, null, 2));
  });

interface Options {
  sheet?: string;
  encoding?: string;
}

async function preview(file: string, { sheet, encoding }: Options) {
  refuseOversized((await stat(file)).size);
  const sheets = await readSheets(await readFile(file), encoding);
  const wanted = sheets.filter(({ name }) => sheet === undefined || name === sheet);
  if (wanted.length === 0)
    throw new Error(
      `No sheet is named ${sheet}. The file has: ${sheets.map(({ name }) => name).join(', ')}`,
    );
  return previewKeys(wanted, t);
}
