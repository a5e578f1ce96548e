import { findDeskStores, liftLock, type DeskStore } from '@latchway/shared/contracts/support-desk';
import { useState } from 'react';
import { Stack } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { SearchField, useDebounced } from '@/components/search-field';
import { QueryState, Skeleton } from '@/components/states';
import { Text } from '@/components/text';
import { useCall } from '@/lib/api';
import { useTranslation } from '@/lib/text';
import { formatStoreTime } from '@/lib/time';
import { ActButton } from './act-button';

/** Finds a store to pick, or without `onPick` a lock to lift. It opens on the locked ones. */
export function StoreSearch({ onPick }: { onPick?: (store: DeskStore) => void }) {
  const { t } = useTranslation('support');
  const [text, setText] = useState('');
  const q = useDebounced(text.trim());
  const stores = useCall(findDeskStores, { q }, { secret: true, keepPrevious: true });

  const row = (store: DeskStore) => (
    <ListRow
      key={store.id}
      title={store.name}
      subtitle={store.address}
      onPress={onPick && (() => onPick(store))}
      action={
        !onPick &&
        store.lockedUntil && <ActButton act="unlock" call={liftLock} input={{ id: store.id }} />
      }
    >
      {store.lockedUntil && (
        <Text variant="small" tone="warning">
          {t('counter:entry.locked', { time: formatStoreTime(store.lockedUntil, 'time') })}
        </Text>
      )}
    </ListRow>
  );
  const nothing = q ? t('stores.noMatch') : t(onPick ? 'stores.typeToFind' : 'stores.noneLocked');

  return (
    <Stack gap="sm">
      <SearchField label={t('stores.search')} value={text} onChange={setText} maxLength={100} />
      <QueryState query={stores} skeleton={<Skeleton rows={2} />}>
        {({ items }) => (items.length > 0 ? items.map(row) : <Text tone="muted">{nothing}</Text>)}
      </QueryState>
    </Stack>
  );
}
