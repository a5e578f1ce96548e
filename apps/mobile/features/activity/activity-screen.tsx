import { listEvents, type KeyEvent } from '@latchway/shared/contracts/events';
import Activity from 'lucide-react-native/icons/activity';
import { Button } from '@/components/button';
import { Pill } from '@/components/pill';
import { Screen } from '@/components/screen';
import { Empty, NoMatches } from '@/components/states';
import { Table, type Column } from '@/components/table';
import { TwoLines } from '@/features/board/two-lines';
import { ExportButton } from '@/features/exports/export-button';
import { usePagedCall } from '@/lib/api';
import { useTranslation } from '@/lib/text';
import { formatDateTime } from '@/lib/time';
import { EVENT_LOOKS, EventRow, noteOf, peopleOf } from './event-row';
import { FilterBar } from './filter-bar';
import { useActivityFilters } from './use-activity-filters';

export function ActivityScreen() {
  const { t } = useTranslation('activity');
  const view = useActivityFilters();
  const query = usePagedCall(listEvents, view.filters, { keepPrevious: true });

  const columns: Column<KeyEvent>[] = [
    {
      key: 'key',
      title: t('filters.key'),
      flex: 5,
      cell: (event) => <TwoLines first={event.keyLabel} second={event.propertyName} />,
    },
    {
      key: 'what',
      title: t('columns.what'),
      flex: 4.6,
      cell: ({ type }) => <Pill {...EVENT_LOOKS[type]} label={t(`types.${type}`)} />,
    },
    { key: 'who', title: t('columns.who'), flex: 5, cell: peopleOf },
    { key: 'note', title: t('columns.note'), flex: 3, cell: noteOf },
    { key: 'when', title: t('columns.when'), flex: 3.5, cell: (event) => formatDateTime(event.at) },
  ];

  return (
    <Screen
      wide
      scroll={false}
      back
      title={t('title')}
      actions={<ExportButton of="events" filters={view.filters} />}
    >
      <FilterBar {...view} />
      <Table
        query={query}
        columns={columns}
        hrefOf={(event) => `/keys/${event.keyId}`}
        phoneRow={(event) => <EventRow event={event} />}
        empty={
          view.isFiltered ? (
            <NoMatches onClear={view.clear} />
          ) : (
            <Empty icon={Activity} title={t('empty.title')} message={t('empty.message')}>
              <Button label={t('empty.action')} variant="secondary" href="/keys" />
            </Empty>
          )
        }
      />
    </Screen>
  );
}
