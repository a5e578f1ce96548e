import {
  guessColumns,
  guessLayout,
  guessSheet,
  headerOf,
  recordsOf,
  type ColumnHints,
  type ColumnMap,
  type Layout,
} from '@latchway/shared/sheets/columns';
import { refuseOversized, SheetError, type Sheet } from '@latchway/shared/sheets/sheet';
import { useMemo, useState } from 'react';
import { pickDocument } from '@/lib/documents';
import { t } from '@/lib/text';

export interface OpenFile<Field extends string> {
  name: string;
  sheets: Sheet[];
  sheetIndex: number;
  layout: Layout<Field>;
  /** Set for a text file, whose bytes can be read again in another encoding. */
  text?: { bytes: Uint8Array; encoding?: string };
}

export type Spreadsheet<Field extends string> = ReturnType<typeof useSpreadsheet<Field>>;

/** Picks and reads a file, guesses its sheet, header and columns, and lets each guess be changed. */
export function useSpreadsheet<Field extends string>(hints: ColumnHints<Field>) {
  const [file, setFile] = useState<OpenFile<Field> | null>(null);
  const [problem, setProblem] = useState<string | null>(null);
  const [isReading, setIsReading] = useState(false);

  async function open(name: string, read: () => Promise<Uint8Array>, encoding?: string) {
    setProblem(null);
    setIsReading(true);
    try {
      const [bytes, { isWorkbook, readSheets }] = await Promise.all([read(), import('./codecs')]);
      const sheets = await readSheets(bytes, encoding);
      const sheetIndex = guessSheet(sheets, hints);
      const text = isWorkbook(bytes) ? undefined : { bytes, encoding };
      setFile({ name, sheets, sheetIndex, layout: guessLayout(sheets[sheetIndex]!, hints), text });
    } catch (error) {
      setProblem(
        error instanceof SheetError ? t(error.textKey, error.values) : t('sheets:readFailed'),
      );
    } finally {
      setIsReading(false);
    }
  }

  async function chooseFile() {
    const picked = await pickDocument().catch(() => setProblem(t('sheets:readFailed')));
    if (!picked) return;
    await open(picked.name, async () => {
      refuseOversized(picked.size);
      return picked.read();
    });
  }

  const change = (changesTo: (current: OpenFile<Field>) => Partial<OpenFile<Field>>) =>
    setFile((current) => current && { ...current, ...changesTo(current) });

  const records = useMemo(
    () => (file ? recordsOf(file.sheets[file.sheetIndex]!, file.layout, hints) : []),
    [file, hints],
  );

  return {
    hints,
    file,
    records,
    problem,
    isReading,
    chooseFile,
    close() {
      setFile(null);
      setProblem(null);
    },
    chooseEncoding(encoding: string | undefined) {
      const bytes = file?.text?.bytes;
      if (bytes) void open(file.name, async () => bytes, encoding);
    },
    chooseSheet: (sheetIndex: number) =>
      change(({ sheets }) => ({ sheetIndex, layout: guessLayout(sheets[sheetIndex]!, hints) })),
    chooseHeaderRow: (headerRow: number) =>
      change(({ sheets, sheetIndex, layout }) => {
        const guessed = guessColumns(headerOf(sheets[sheetIndex]!, headerRow) ?? [], hints);
        return {
          layout: { headerRow, columns: Object.keys(guessed).length ? guessed : layout.columns },
        };
      }),
    /** A field has one column, so giving it to this one takes it from any other. */
    assignColumn: (column: number, field: Field | null) =>
      change(({ layout }) => {
        const others = Object.entries(layout.columns).filter(([, index]) => index !== column);
        const columns = Object.fromEntries(
          field ? [...others, [field, column]] : others,
        ) as ColumnMap<Field>;
        return { layout: { ...layout, columns } };
      }),
  };
}
