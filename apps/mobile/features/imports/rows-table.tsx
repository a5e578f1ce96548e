import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Row } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Pill } from '@/components/pill';
import { Empty } from '@/components/states';
import { Table, type Column } from '@/components/table';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/text';
import { MAIN_FIELDS } from './downloads';
import type { DraftRow } from './use-import-draft';

const TONES = { ready: 'success', rejected: 'danger', existing: 'neutral' } as const;

export function RowsTable({
  rows,
  onRowPress,
}: {
  rows: DraftRow[];
  onRowPress?: (row: DraftRow) => void;
}) {
  const { t } = useTranslation('imports');
  const pillOf = ({ state }: DraftRow) => (
    <Pill label={t(`preview.state.${state}`)} tone={TONES[state]} />
  );
  const problemOf = ({ error }: DraftRow) =>
    error && (
      <Text variant="small" tone="danger">
        {error.reason}
      </Text>
    );

  const columns: Column<DraftRow>[] = [
    { key: 'row', title: t('preview.row'), flex: 0.45, cell: ({ row }) => String(row) },
    ...MAIN_FIELDS.map((field) => ({
      key: field,
      title: t(`sheets:field.${field}`),
      flex: field === 'address' ? 1.6 : field === 'fobUid' ? 1.3 : 1,
      cell: ({ values }: DraftRow) => values[field],
    })),
    {
      key: 'state',
      title: t('preview.status'),
      flex: 1.5,
      cell: (row) => problemOf(row) ?? <Row>{pillOf(row)}</Row>,
    },
  ];

  return (
    <Table
      query={{ items: rows }}
      keyOf={({ row }) => String(row)}
      columns={columns}
      onRowPress={onRowPress}
      empty={<Empty icon={CircleCheck} title={t('preview.noneLeft')} />}
      phoneRow={(row) => (
        <ListRow
          title={row.values.label || t('preview.noLabel')}
          subtitle={[
            t('sheets:rowNumber', { row: row.row }),
            row.values.property,
            row.values.fobUid,
          ]
            .filter(Boolean)
            .join(' · ')}
          value={pillOf(row)}
          onPress={onRowPress && (() => onRowPress(row))}
        >
          {problemOf(row)}
        </ListRow>
      )}
    />
  );
}
