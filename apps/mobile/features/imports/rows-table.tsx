import { fullAddress } from '@latchway/shared/sheets/key-sheet';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Row } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Pill } from '@/components/pill';
import { Empty } from '@/components/states';
import { Table, type Column } from '@/components/table';
import { Text } from '@/components/text';
import { TwoLines } from '@/features/board/two-lines';
import { useTranslation } from '@/lib/text';
import type { DraftRow } from './use-import-draft';

const TONES = { ready: 'success', rejected: 'danger', existing: 'neutral' } as const;

export function RowsTable({
  rows,
  onRowPress,
}: {
  rows: DraftRow[];
  onRowPress: (row: DraftRow) => void;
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
    {
      key: 'label',
      title: t('sheets:field.label'),
      flex: 1.4,
      cell: ({ values }) => (
        <TwoLines
          first={values.label}
          second={values.hook && t('fobs:hook', { hook: values.hook })}
        />
      ),
    },
    {
      key: 'property',
      title: t('sheets:field.property'),
      flex: 2.2,
      cell: ({ values }) => (
        <TwoLines first={values.property || t('sheets:unassigned')} second={fullAddress(values)} />
      ),
    },
    {
      key: 'fobUid',
      title: t('sheets:field.fobUid'),
      flex: 1.6,
      cell: ({ values }) => values.fobUid,
    },
    {
      key: 'state',
      title: t('preview.status'),
      flex: 1.9,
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
            row.values.property || row.values.address,
            row.values.fobUid,
          ]
            .filter(Boolean)
            .join(' · ')}
          value={pillOf(row)}
          onPress={() => onRowPress(row)}
        >
          {problemOf(row)}
        </ListRow>
      )}
    />
  );
}
