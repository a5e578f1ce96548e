import { HEADER_SEARCH_ROWS } from '@latchway/shared/sheets/columns';
import { Select } from '@/components/fields/choice-field';
import { FieldFrame } from '@/components/fields/field-frame';
import { Section } from '@/components/layout';
import { useTranslation } from '@/lib/text';
import type { OpenFile, Spreadsheet } from './use-spreadsheet';

const ENCODINGS = [
  'utf-8',
  'windows-1252',
  'windows-1250',
  'windows-1251',
  'windows-1254',
  'macintosh',
];
const HINT_LENGTH = 80;

interface ReadingOptionsProps<Field extends string> {
  spreadsheet: Spreadsheet<Field>;
  file: OpenFile<Field>;
}

/** The guesses behind the columns: which sheet, which row is the header, which encoding. */
export function ReadingOptions<Field extends string>({
  spreadsheet,
  file,
}: ReadingOptionsProps<Field>) {
  const { t } = useTranslation('sheets');
  const sheets = file.sheets.map(({ name, rows }, value) => ({
    value,
    label: name,
    hint: t('rows', { count: rows.length }),
  }));
  const headerRows = file.sheets[file.sheetIndex]!.rows.slice(0, HEADER_SEARCH_ROWS).map(
    ({ number, cells }) => ({
      value: number,
      label: t('rowNumber', { row: number }),
      hint: cells.filter(Boolean).join(' · ').slice(0, HINT_LENGTH),
    }),
  );

  return (
    <Section title={t('reading')} gap="lg">
      {sheets.length > 1 && (
        <FieldFrame label={t('sheet')}>
          <Select
            label={t('sheet')}
            options={sheets}
            value={file.sheetIndex}
            onChange={spreadsheet.chooseSheet}
          />
        </FieldFrame>
      )}
      <FieldFrame label={t('headerRow')} hint={t('headerRowHint')}>
        <Select
          label={t('headerRow')}
          options={[{ value: 0, label: t('noHeader') }, ...headerRows]}
          value={file.layout.headerRow}
          onChange={spreadsheet.chooseHeaderRow}
        />
      </FieldFrame>
      {file.text && (
        <FieldFrame label={t('encoding')} hint={t('encodingHint')}>
          <Select<string | undefined>
            label={t('encoding')}
            options={[
              { value: undefined, label: t('encodings.automatic') },
              ...ENCODINGS.map((value) => ({ value, label: t(`encodings.${value}`) })),
            ]}
            value={file.text.encoding}
            onChange={spreadsheet.chooseEncoding}
          />
        </FieldFrame>
      )}
    </Section>
  );
}
