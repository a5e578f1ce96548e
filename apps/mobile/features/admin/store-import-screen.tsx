import {
  importStores,
  MOST_IMPORTED_STORES,
  STORE_COLUMNS,
  type StoreColumn,
} from '@latchway/shared/contracts/network';
import { STORE_COLUMN_HINTS } from '@latchway/shared/sheets/store-columns';
import { router } from 'expo-router';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { StatCard } from '@/components/card';
import { Row, Stack } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { toast } from '@/components/toast';
import { ColumnMapper } from '@/features/sheets/column-mapper';
import { FileChooser } from '@/features/sheets/file-chooser';
import { saveCsv } from '@/features/sheets/save-csv';
import { useSpreadsheet } from '@/features/sheets/use-spreadsheet';
import { useAction } from '@/lib/api';
import { useTranslation } from '@/lib/text';

const EXAMPLE = [
  'Corner Grocery',
  'shop',
  'Rua Augusta 1, 1100-053 Lisboa',
  'PT',
  '38.7089',
  '-9.1369',
  '30',
  'Mon-Fri 08:00-22:00; Sat-Sun 09:00-13:00',
  '',
  '',
];
const LONGEST_CELL = 2000;
const timeoutMs = 120_000;

export function StoreImportScreen() {
  const { t } = useTranslation('admin');
  const spreadsheet = useSpreadsheet<StoreColumn>(STORE_COLUMN_HINTS);
  const { file, records } = spreadsheet;
  const check = useAction(importStores, { timeoutMs });
  const confirm = useAction(importStores, {
    timeoutMs,
    onSuccess: ({ created }) => {
      toast.success(t('import.done', { count: created }));
      router.replace('/admin');
    },
  });

  if (!file) {
    const saveTemplate = () =>
      saveCsv('stores.csv', [
        STORE_COLUMNS.map((column) => STORE_COLUMN_HINTS[column].names[0]!),
        EXAMPLE,
      ]);
    return (
      <Screen back="/admin" title={t('import.title')} subtitle={t('import.subtitle')}>
        <FileChooser spreadsheet={spreadsheet} title={t('import.choose')}>
          <Button label={t('import.template')} variant="text" onPress={saveTemplate} />
        </FileChooser>
      </Screen>
    );
  }

  // A shifted row would put its values in the wrong fields, so it is never sent.
  const shifted = records
    .filter(({ overflows }) => overflows)
    .map(({ row }) => ({ row, reason: t('sheets:row.overflows') }));
  const rows = records
    .filter(({ overflows }) => !overflows)
    .map(({ row, values }) => ({
      row,
      values: Object.fromEntries(
        STORE_COLUMNS.map((column) => [column, values[column].slice(0, LONGEST_CELL)]),
      ),
    }));

  if (!check.data) {
    const tooMany =
      rows.length > MOST_IMPORTED_STORES
        ? t('sheets:file.too_many_rows', { rows: rows.length, limit: MOST_IMPORTED_STORES })
        : null;
    const obstacle = rows.length === 0 ? (shifted[0]?.reason ?? t('sheets:file.empty')) : tooMany;
    return (
      <Screen
        back={spreadsheet.close}
        title={t('import.columns')}
        subtitle={file.name}
        footer={
          <Button
            label={t('import.check')}
            disabled={obstacle !== null}
            loading={check.isPending}
            onPress={() => check.mutate({ rows, preview: true })}
          />
        }
      >
        <Banner tone="warning" message={obstacle} />
        <ColumnMapper spreadsheet={spreadsheet} nameOf={(column) => t(`field.${column}`)} />
      </Screen>
    );
  }

  const { created } = check.data;
  const errors = [...shifted, ...check.data.errors].sort((a, b) => a.row - b.row);
  return (
    <Screen
      back={check.reset}
      title={t('import.preview')}
      subtitle={file.name}
      footer={
        <Button
          label={t('import.confirm', { count: created })}
          disabled={created === 0}
          loading={confirm.isPending}
          onPress={() => confirm.mutate({ rows })}
        />
      }
    >
      <Row>
        <StatCard label={t('import.ready')} value={created} tone="success" />
        <StatCard
          label={t('import.skipped')}
          value={errors.length}
          tone={errors.length ? 'warning' : undefined}
        />
      </Row>
      <Stack gap="none">
        {errors.map(({ row, reason }) => (
          <ListRow key={row} title={t('import.row', { row })} subtitle={reason} />
        ))}
      </Stack>
    </Screen>
  );
}
