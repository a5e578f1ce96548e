import { fieldsOf, headerOf } from '@latchway/shared/sheets/columns';
import { columnLetters, type Sheet } from '@latchway/shared/sheets/sheet';
import { Fragment } from 'react';
import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { Select } from '@/components/fields/choice-field';
import { Divider, Row, Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/text';
import { ReadingOptions } from './reading-options';
import type { Spreadsheet } from './use-spreadsheet';

const EXAMPLES = 3;

interface ColumnMapperProps<Field extends string> {
  spreadsheet: Spreadsheet<Field>;
  nameOf: (field: Field) => string;
}

/** Each column of the file, with a few of its values and the field that it fills. */
export function ColumnMapper<Field extends string>({
  spreadsheet,
  nameOf,
}: ColumnMapperProps<Field>) {
  const { t } = useTranslation('sheets');
  const { file, hints } = spreadsheet;
  if (!file) return null;
  const fields = fieldsOf(hints);
  const options = [
    { value: null, label: t('skipColumn') },
    ...fields.map((field) => ({ value: field, label: nameOf(field) })),
  ];

  return (
    <>
      <Banner tone="danger" message={spreadsheet.problem} />
      <Card>
        {describeColumns(file.sheets[file.sheetIndex]!, file.layout.headerRow).map(
          ({ index, header, examples }, place) => {
            const title = header || t('column', { letters: columnLetters(index) });
            return (
              <Fragment key={index}>
                {place > 0 && <Divider />}
                <Row>
                  <Stack gap="none" fill>
                    <Text variant="strong" numberOfLines={2}>
                      {title}
                    </Text>
                    <Text variant="small" tone="muted" numberOfLines={2}>
                      {examples.join(' · ') || t('noValues')}
                    </Text>
                  </Stack>
                  <Stack fill>
                    <Select<Field | null>
                      label={t('columnHolds', { title })}
                      options={options}
                      value={fields.find((field) => file.layout.columns[field] === index) ?? null}
                      onChange={(field) => spreadsheet.assignColumn(index, field)}
                    />
                  </Stack>
                </Row>
              </Fragment>
            );
          },
        )}
      </Card>
      <ReadingOptions spreadsheet={spreadsheet} file={file} />
    </>
  );
}

function describeColumns(sheet: Sheet, headerRow: number) {
  const headers = headerOf(sheet, headerRow) ?? [];
  const examples = headers.map(() => new Set<string>());
  for (const { number, cells } of sheet.rows) {
    if (number <= headerRow) continue;
    cells.forEach((cell, index) => {
      const found = (examples[index] ??= new Set());
      if (cell && found.size < EXAMPLES) found.add(cell);
    });
  }
  return examples
    .map((found, index) => ({ index, header: headers[index], examples: [...found] }))
    .filter((column) => column.header || column.examples.length > 0);
}
