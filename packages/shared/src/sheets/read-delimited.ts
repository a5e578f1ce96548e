import { legacyHookDecode, normalizeEncoding } from '@exodus/bytes/encoding-browser.js';
import { detect } from 'chardet';
import Papa from 'papaparse';
import { unguardFormula } from './formulas.ts';
import { isFilled, MAX_COLUMNS, SheetError, tidyCell, type Sheet } from './sheet.ts';

/** The last two are typed by hand; with them a quote after the space still opens a cell. */
const SEPARATORS = [',', ';', '\t', '|', ', ', '; '];
/** Excel's hint. It isn't shown as a row. */
const SEPARATOR_HINT = /^"?sep=(.)"?\n/i;
/** Bytes that no text file has, or the opening of a PDF, RTF, HTML, XML or JSON document. */
const NOT_A_TABLE =
  /[^\P{Cc}\t\n\r\v\f\x1a\x7f-\x9f]|^\s*(%PDF-|\{\\rtf|<[!?a-z]|\[\s*\{|\{\s*")/iu; // eslint-disable-line no-control-regex
const SAMPLE_ROWS = 60;

export function readDelimited(bytes: Uint8Array, encoding?: string): Sheet {
  const decoded = legacyHookDecode(
    bytes,
    encoding ?? normalizeEncoding(detect(bytes) ?? '') ?? 'utf-8',
  );
  if (NOT_A_TABLE.test(decoded.slice(0, 2000))) throw new SheetError('not_spreadsheet');

  const whole = decoded.replace(/\r+\n|\r/g, '\n').replace(/\x1a\s*$/, ''); // eslint-disable-line no-control-regex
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
