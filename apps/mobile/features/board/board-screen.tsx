import { listKeys, MAX_BULK_KEYS, type Key } from '@latchway/shared/contracts/keys';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { AddButton, IconButton } from '@/components/button';
import { Card } from '@/components/card';
import { Checkbox } from '@/components/checkbox';
import { Screen } from '@/components/screen';
import { NoMatches } from '@/components/states';
import { Table, type Column } from '@/components/table';
import { useIsDesk } from '@/components/theme';
import { ExportButton } from '@/features/exports/export-button';
import { KeyPill, KeyRow } from '@/features/keys/key-row';
import { NoKeys } from '@/features/keys/no-keys';
import { usePagedCall } from '@/lib/api';
import { useTranslation } from '@/lib/text';
import { formatRelative } from '@/lib/time';
import { BoardChips, BoardSearch } from './board-filters';
import { BulkBar } from './bulk-bar';
import { MovementChart } from './movement-chart';
import { TwoLines } from './two-lines';
import { useBoardFilters } from './use-board-filters';

function useColumns(): Column<Key>[] {
  const { t } = useTranslation('board');
  return [
    {
      key: 'label',
      title: t('keys:one'),
      flex: 6,
      sortable: true,
      cell: (key) => (
        <TwoLines first={key.label} second={[key.propertyName, ...key.tags].join(' · ')} />
      ),
    },
    {
      key: 'status',
      title: t('columns.status'),
      flex: 3,
      cell: (key) => <KeyPill keyRecord={key} />,
    },
    { key: 'holder', title: t('columns.holder'), flex: 5, cell: (key) => key.holderName },
    {
      key: 'due',
      title: t('columns.due'),
      flex: 3.6,
      sortable: true,
      cell: (key) => key.dueAt && formatRelative(key.dueAt),
    },
    {
      key: 'moved',
      title: t('columns.moved'),
      flex: 4.2,
      sortable: true,
      cell: (key) => key.movedAt && formatRelative(key.movedAt),
    },
    { key: 'hook', title: t('keys:fields.hook'), flex: 1.8, cell: (key) => key.hook },
  ];
}

/** Who has what, overdue first. */
export function BoardScreen() {
  const { t } = useTranslation('board');
  const isDesk = useIsDesk();
  const view = useBoardFilters();
  const query = usePagedCall(listKeys, view.filters, { keepPrevious: true });
  const columns = useColumns();
  const [showChart, setShowChart] = useState(false);
  // Null while nothing is being selected.
  const [selected, setSelected] = useState<string[] | null>(null);

  const select = (ids: string[]) =>
    setSelected(ids.length === 0 && isDesk ? null : ids.slice(0, MAX_BULK_KEYS));
  const isSelected = (key: Key) => selected?.includes(key.id) ?? false;
  const checkbox = (key: Key) => (
    <Checkbox
      label={t('select', { label: key.label })}
      checked={isSelected(key)}
      onChange={(on) =>
        select(on ? [...(selected ?? []), key.id] : (selected ?? []).filter((id) => id !== key.id))
      }
    />
  );
  const selectable = query.items.slice(0, MAX_BULK_KEYS);

  return (
    <Screen
      wide
      scroll={false}
      title={t('keys:title')}
      actions={
        <>
          {!isDesk && (
            <IconButton icon={ListChecks} label={t('bulk.start')} onPress={() => setSelected([])} />
          )}
          <IconButton
            icon={ChartColumn}
            variant={showChart ? 'accent' : 'secondary'}
            label={t(showChart ? 'chart.hide' : 'chart.show')}
            onPress={() => setShowChart(!showChart)}
          />
          {isDesk && <ExportButton of="keys" filters={view.filters} />}
          <AddButton label={t('keys:add')} href="/keys/edit" />
        </>
      }
    >
      {showChart && (
        <Card>
          <MovementChart />
        </Card>
      )}
      <BoardSearch {...view} />
      {selected ? (
        <BulkBar keyIds={selected} onDone={() => setSelected(null)} />
      ) : (
        <BoardChips {...view} sample={query.items[0]} />
      )}
      <Table
        query={query}
        columns={columns}
        hrefOf={(key) => `/keys/${key.id}`}
        isSelected={isSelected}
        leading={checkbox}
        leadingHeader={
          selectable.length > 0 && (
            <Checkbox
              label={t('selectAll')}
              checked={selectable.every(isSelected)}
              onChange={(on) => select(on ? selectable.map((key) => key.id) : [])}
            />
          )
        }
        sortedBy={view.filters.sort}
        onSort={(sort) => view.set({ sort })}
        phoneRow={(key) => <KeyRow keyRecord={key} leading={selected && checkbox(key)} />}
        empty={view.isFiltered ? <NoMatches onClear={view.clear} /> : <NoKeys hasProperties />}
      />
    </Screen>
  );
}
