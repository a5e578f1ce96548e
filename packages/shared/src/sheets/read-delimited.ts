import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding-browser.js';
import { analyse } from 'chardet';
import Papa from 'papaparse';
import { withoutHiddenCodes } from '../rules/plain-text.ts';
import { unguardFormula } from './formulas.ts';
import { isFilled, MAX_COLUMNS, SheetError, tidyCell, type Sheet } from './sheet.ts';

/**
 * A tie goes to the first, as the least likely to be part of a value. The last two are typed by
 * hand; with them a quote after the space still opens a cell.
 */
const SEPARATORS = ['\t', ';', '|', ',', '; ', ', '];
/** Excel's hint. It isn't shown as a row. */
const SEPARATOR_HINT = /^"?sep=(.)"?\n/i;
/** The opening of a PDF, RTF, HTML, XML or JSON document. */
const OTHER_DOCUMENT = /^\s*(%PDF-|\{\\rtf|<[!?]|<(html|table|svg)\b|\[\s*\{|\{\s*")/i;
/** In a short list chardet can't tell these from Western European, which is what our languages use. */
const LOOKALIKE_ENCODINGS = /^(ISO-8859-[29]|windows-125[0478])$/;
const SAMPLE_ROWS = 60;

export function readDelimited(bytes: Uint8Array, encoding?: string): Sheet {
  const detected = analyse(bytes).find(({ name }) => !LOOKALIKE_ENCODINGS.test(name))?.name;
  // Before splitting, since a colour code may hold a semicolon.
  const decoded = withoutHiddenCodes(
    legacyHookDecode(bytes, encoding ?? normalizeEncoding(detected ?? '') ?? 'utf-8'),
  );
  if (!looksLikeTable(decoded.slice(0, 2000))) throw new SheetError('not_spreadsheet');

  const whole = decoded.replace(/\r+\n|\r/g, '\n');
  const text = whole.replace(SEPARATOR_HINT, '');
  const delimiter = SEPARATOR_HINT.exec(whole)?.[1] ?? chooseSeparator(text);
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  // An open quote swallows the rows after it, so nothing below it can be trusted.
  if (errors[0]) throw new SheetError('broken_quote', { row: (errors[0].row ?? 0) + 1 });

  const rows = data.map((cells, index) => ({
    number: index + 1,
    cells: cells.slice(0, MAX_COLUMNS).map((cell) => unguardFormula(tidyCell(cell))),
  }));
  return { name: '', rows: rows.filter(isFilled) };
}

/** A stray unprintable character is forgiven; in pictures and programs they are one in ten. */
function looksLikeTable(opening: string): boolean {
  const unprintable = opening.match(/[^\P{Cc}\s]|[\ue000-\uf8ff]/gu)?.length ?? 0;
  return unprintable <= 2 + opening.length / 50 && !OTHER_DOCUMENT.test(opening);
}

/**
 * The separator that splits the most rows, most evenly. Papa's own guess looks at ten rows, so a
 * title above the header, or commas in addresses, mislead it.
 */
function chooseSeparator(text: string): string {
  const scores = SEPARATORS.map((delimiter) => {
    const { data, errors } = Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      preview: SAMPLE_ROWS,
    });
    const widths = data.map((cells) => cells.length).filter((width) => width > 1);
    const evenRows = Math.max(
      0,
      ...widths.map((width) => widths.filter((other) => other === width).length),
    );
    return widths.length + evenRows - Math.min(errors.length, 1);
  });
  return SEPARATORS[scores.indexOf(Math.max(...scores))]!;
}
