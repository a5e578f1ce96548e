import { readDelimited } from './read-delimited.ts';
import { refuseOversized, SheetError, type Sheet } from './sheet.ts';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** Old `.xls` files, and `.xlsx` files that have a password. */
const COMPOUND_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

/**
 * The sheets of a CSV, XLSX, XLS or ODS file that hold anything. The content decides the format,
 * since names often lie. `encoding` overrides the detected encoding of a text file.
 *
 * @throws SheetError
 */
export async function readSheets(bytes: Uint8Array, encoding?: string): Promise<Sheet[]> {
  refuseOversized(bytes.length);
  const sheets = (await readAny(bytes, encoding)).filter(({ rows }) => rows.length > 0);
  if (sheets.length === 0) throw new SheetError('empty');
  return sheets;
}

export const isWorkbook = (bytes: Uint8Array): boolean =>
  opensWith(bytes, ZIP_SIGNATURE) || opensWith(bytes, COMPOUND_SIGNATURE);

async function readAny(bytes: Uint8Array, encoding?: string): Promise<Sheet[]> {
  if (!isWorkbook(bytes)) return [readDelimited(bytes, encoding)];
  // SheetJS is large, and a CSV file doesn't need it.
  const { readWorkbook, repack } = await import('./read-workbook.ts');
  return readWorkbook(opensWith(bytes, ZIP_SIGNATURE) ? repack(bytes) : bytes);
}

const opensWith = (bytes: Uint8Array, signature: number[]): boolean =>
  signature.every((byte, index) => bytes[index] === byte);
