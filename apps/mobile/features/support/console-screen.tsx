import { useState } from 'react';
import { Segmented } from '@/components/chips';
import { Screen } from '@/components/screen';
import { useTranslation } from '@/lib/text';
import { Inbox } from './inbox';
import { LookUp } from './look-up';
import { StoreSearch } from './store-search';

const TABS = ['inbox', 'lookUp', 'locks'] as const;

export function ConsoleScreen() {
  const { t } = useTranslation('support');
  const [tab, setTab] = useState<(typeof TABS)[number]>('inbox');
  return (
    <Screen title={t('console.title')} wide>
      <Segmented
        label={t('console.title')}
        options={TABS.map((value) => ({ value, label: t(`console.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'inbox' && <Inbox />}
      {tab === 'lookUp' && <LookUp />}
      {tab === 'locks' && <StoreSearch />}
    </Screen>
  );
}
