import { listAllStores } from '@latchway/shared/contracts/network';
import type { Store } from '@latchway/shared/contracts/stores';
import { useLocalSearchParams } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import StoreIcon from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { AddButton, Button, IconButton } from '@/components/button';
import { Select } from '@/components/fields/choice-field';
import { Columns } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { SearchField, useDebounced } from '@/components/search-field';
import { Empty, NoMatches } from '@/components/states';
import { Table } from '@/components/table';
import { describeKind } from '@/features/stores/describe';
import { usePagedCall } from '@/lib/api';
import { useTranslation } from '@/lib/text';
import { AdminScreen } from './admin-screen';
import { Occupancy, StoreStatusPill } from './store-status';

const VIEWS = {
  all: {},
  nearlyFull: { nearlyFull: true },
  paused: { status: 'paused' },
  closed: { status: 'closed' },
} as const;
type View = keyof typeof VIEWS;

const hrefOf = ({ id }: Store) => `/admin/stores/${id}` as const;

export function StoresScreen() {
  const { t } = useTranslation('admin');
  const [text, setText] = useState(useLocalSearchParams<{ q?: string }>().q ?? '');
  const [view, setView] = useState<View>('all');
  const q = useDebounced(text);
  const query = usePagedCall(listAllStores, { q, ...VIEWS[view] }, { keepPrevious: true });
  const clear = () => {
    setText('');
    setView('all');
  };

  return (
    <AdminScreen
      section="stores"
      scroll={false}
      actions={
        <>
          <IconButton icon={FileUp} label={t('import.title')} href="/admin/stores/import" />
          <AddButton label={t('store.add')} href="/admin/stores/edit" />
        </>
      }
    >
      <Columns weights={[3, 1]} gap="sm">
        <SearchField label={t('stores.search')} value={text} onChange={setText} />
        <Select
          label={t('stores.show')}
          value={view}
          onChange={setView}
          options={(Object.keys(VIEWS) as View[]).map((value) => ({
            value,
            label: t(`stores.view.${value}`),
          }))}
        />
      </Columns>
      <Table
        query={query}
        hrefOf={hrefOf}
        columns={[
          { key: 'name', title: t('field.name'), cell: ({ name }) => name, flex: 3 },
          {
            key: 'address',
            title: t('field.address'),
            cell: ({ address, country }) => `${address} · ${country}`,
            flex: 3,
          },
          { key: 'kind', title: t('field.kind'), cell: describeKind, flex: 1.7 },
          {
            key: 'use',
            title: t('section.occupancy'),
            cell: (store) => <Occupancy {...store} />,
            flex: 1.7,
          },
          {
            key: 'status',
            title: t('field.status'),
            cell: (store) => <StoreStatusPill {...store} />,
            flex: 1.6,
          },
        ]}
        phoneRow={(store) => (
          <ListRow
            title={store.name}
            subtitle={`${describeKind(store)} · ${t('inUse', { used: store.used, capacity: store.capacity })}`}
            href={hrefOf(store)}
            value={store.status === 'open' ? undefined : <StoreStatusPill {...store} />}
          />
        )}
        empty={
          q || view !== 'all' ? (
            <NoMatches onClear={clear} />
          ) : (
            <Empty icon={StoreIcon} title={t('stores.none')}>
              <Button label={t('store.add')} href="/admin/stores/edit" />
              <Button label={t('import.title')} variant="text" href="/admin/stores/import" />
            </Empty>
          )
        }
      />
    </AdminScreen>
  );
}
