import { listKeys } from '@latchway/shared/contracts/keys';
import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { Button } from '@/components/button';
import { ListRow } from '@/components/list-row';
import { PagedList } from '@/components/paged-list';
import { KeyStatusPill } from '@/components/pill';
import { Screen } from '@/components/screen';
import { SearchField, useDebounced } from '@/components/search-field';
import { Empty } from '@/components/states';
import { usePagedCall } from '@/lib/api';
import { useTranslation } from '@/lib/text';

/** The first step for someone who picked the store before the key. */
export function KeyChoice() {
  const { t } = useTranslation('plans');
  const [search, setSearch] = useState('');
  const q = useDebounced(search);
  const query = usePagedCall(listKeys, { q, sort: 'label' }, { keepPrevious: true });
  return (
    <Screen title={t('keyChoice.title')} back="/stores" scroll={false}>
      <SearchField label={t('keyChoice.search')} value={search} onChange={setSearch} />
      <PagedList
        query={query}
        renderItem={(key) => (
          <ListRow
            icon={KeyRound}
            title={key.label}
            subtitle={key.propertyName}
            value={<KeyStatusPill status={key.status} />}
            onPress={() => router.setParams({ keyId: key.id })}
          />
        )}
        empty={
          <Empty icon={KeyRound} title={t('keyChoice.none')}>
            <Button label={t('keyChoice.add')} href="/keys/edit" />
          </Empty>
        }
      />
    </Screen>
  );
}
