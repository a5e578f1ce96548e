import { findStores, type NearbyStore } from '@latchway/shared/contracts/stores';
import { router } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '@/components/button';
import { Row, Stack } from '@/components/layout';
import { PagedList } from '@/components/paged-list';
import { Empty } from '@/components/states';
import { Text } from '@/components/text';
import { useIsDesk } from '@/components/theme';
import { toast } from '@/components/toast';
import { PointMap } from '@/features/places/point-map';
import { usePagedCall } from '@/lib/api';
import { useSession } from '@/lib/session';
import { useTranslation } from '@/lib/text';
import { canReserve, markerTone } from './describe';
import { Filters, type StoreFilters } from './filters';
import { NothingNearNote, PriceNote, requestHref, RoughOriginNote } from './origin-notes';
import { StoreRow } from './store-row';
import { StoreSheet } from './store-sheet';
import type { Origin } from './use-origin';

/** The list ends this far beyond the nearest store, before it reaches the next city. */
const LIST_DEPTH_M = 50_000;
const NEAR_M = 10_000;
const STORES_IN_VIEW = 8;
const SMALLEST_VIEW_M = 300;
const MINUTE_MS = 60_000;
/** What the title, search and filters leave for the map at a desk. */
const DESK_HEADER_HEIGHT = 270;

function useNearby({ lat, lng }: Origin, filters: StoreFilters) {
  // Opening times and free spots change with no event for this person.
  const query = usePagedCall(findStores, { lat, lng, ...filters }, { refetchInterval: MINUTE_MS });
  const edge = (query.items[0]?.distanceM ?? 0) + LIST_DEPTH_M;
  const items = query.items.filter(({ distanceM }) => distanceM <= edge);
  return { ...query, items, hasNextPage: query.hasNextPage && items.length === query.items.length };
}

export function NearbyStores({ origin, keyId }: { origin: Origin; keyId?: string }) {
  const { t } = useTranslation('stores');
  const isDesk = useIsDesk();
  const { height } = useWindowDimensions();
  const isSignedIn = useSession((session) => Boolean(session.user));
  const [filters, setFilters] = useState<StoreFilters>({});
  const [selection, setSelection] = useState<{ id: string; isOpen: boolean }>();
  const query = useNearby(origin, filters);
  const { items } = query;
  const [nearest] = items;
  const selected = items.find(({ id }) => id === selection?.id);
  const isFiltered = Object.values(filters).some(Boolean);
  const select = (id: string) => setSelection({ id, isOpen: true });
  const closeSheet = () => setSelection(selection && { ...selection, isOpen: false });

  function reserve(store: NearbyStore) {
    if (!canReserve(store))
      return toast.error(t(store.status === 'open' ? 'isFull' : 'isPaused', { name: store.name }));
    closeSheet();
    const next =
      `/bookings/new?${new URLSearchParams({ storeId: store.id, ...(keyId && { keyId }) })}` as const;
    router.push(isSignedIn ? next : { pathname: '/sign-in', params: { next } });
  }

  const inView = [...items.slice(0, STORES_IN_VIEW), ...(selected ? [selected] : [])];
  const reachM = Math.max(SMALLEST_VIEW_M, ...inView.map(({ distanceM }) => distanceM));
  const map = (
    <PointMap
      centre={origin}
      reachM={reachM}
      height={isDesk ? Math.max(320, height - DESK_HEADER_HEIGHT) : 220}
      markers={items
        .filter(({ distanceM }) => distanceM <= reachM)
        .map((store, index) => ({ ...store, number: index + 1, tone: markerTone(store) }))}
      selectedId={selected?.id}
      onSelect={select}
    />
  );
  const filterRow = <Filters value={filters} onChange={setFilters} />;

  const list = (
    <PagedList
      query={query}
      header={
        <Stack gap="md">
          {!isDesk && filterRow}
          {nearest && nearest.distanceM > NEAR_M && !isFiltered && (
            <NothingNearNote origin={origin} />
          )}
          {!isDesk && map}
          <RoughOriginNote origin={origin} />
          {nearest && <PriceNote country={nearest.country} />}
        </Stack>
      }
      renderItem={(store, index) => (
        <StoreRow
          store={store}
          number={index + 1}
          precision={origin.precision}
          selected={store === selected}
          onSelect={() => select(store.id)}
          onReserve={() => reserve(store)}
        />
      )}
      empty={
        <Empty
          icon={SearchX}
          title={t(isFiltered ? 'finder.noMatch' : 'finder.nothingNear')}
          message={t('finder.onRequest')}
        >
          {isFiltered && (
            <Button label={t('filter.clear')} variant="secondary" onPress={() => setFilters({})} />
          )}
        </Empty>
      }
      footer={
        <Stack gap="sm">
          <Button label={t('request.title')} variant="text" href={requestHref(origin)} />
          <Text variant="small" tone="muted" center>
            {t('places:credit')}
          </Text>
        </Stack>
      }
    />
  );

  return (
    <>
      {isDesk && filterRow}
      {isDesk ? (
        <Row fill gap="xl" align="stretch">
          <Stack style={styles.list}>{list}</Stack>
          <Stack fill>{map}</Stack>
        </Row>
      ) : (
        list
      )}
      {selected && selection?.isOpen && (
        <StoreSheet
          store={selected}
          precision={origin.precision}
          onReserve={() => reserve(selected)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ list: { width: '45%', maxWidth: 440 } });
