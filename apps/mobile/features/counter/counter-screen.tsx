import type { CounterStore } from '@latchway/shared/contracts/counter';
import Archive from 'lucide-react-native/icons/archive';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { Button, IconButton } from '@/components/button';
import { Card } from '@/components/card';
import { RadioList } from '@/components/fields/choice-field';
import { Section } from '@/components/layout';
import { Screen } from '@/components/screen';
import { Sheet } from '@/components/sheet';
import { Empty, QueryState } from '@/components/states';
import { useIsDesk } from '@/components/theme';
import { useTranslation } from '@/lib/text';
import { CodeEntry } from './code-entry';
import { Drawer } from './drawer';
import { chooseStore, useCounterStore } from './use-counter-store';
import { useVisit } from './use-visit';

function StoreSwitch({ store, stores }: { store: CounterStore; stores: CounterStore[] }) {
  const { t } = useTranslation('counter');
  const [open, setOpen] = useState(false);
  const choose = (storeId: string) => {
    setOpen(false);
    chooseStore(storeId);
  };
  return (
    <>
      <IconButton icon={Store} label={t('changeStore')} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={t('changeStore')} onClose={() => setOpen(false)}>
        <RadioList
          label={t('changeStore')}
          options={stores.map(({ id, name }) => ({ value: id, label: name }))}
          value={store.id}
          onChange={choose}
        />
      </Sheet>
    </>
  );
}

function Counter({ store, stores }: { store: CounterStore; stores: CounterStore[] }) {
  const { t } = useTranslation('counter');
  const isDesk = useIsDesk();
  const visit = useVisit(store.id);
  return (
    <CodeEntry
      store={store}
      visit={visit}
      reader="shop"
      actions={
        <>
          {stores.length > 1 && <StoreSwitch store={store} stores={stores} />}
          {!isDesk && (
            <IconButton icon={Archive} label={t('drawer.title')} href="/counter/drawer" />
          )}
        </>
      }
      aside={
        <Card>
          <Section title={t('drawer.title')}>
            <Drawer storeId={store.id} />
          </Section>
        </Card>
      }
    />
  );
}

export function CounterScreen() {
  const { t } = useTranslation('counter');
  const { query, stores, store } = useCounterStore();
  if (store) return <Counter key={store.id} store={store} stores={stores} />;
  return (
    <Screen title={t('shop.title')}>
      <QueryState query={query}>
        {() => (
          <Empty icon={Store} title={t('noStore.title')} message={t('noStore.message')}>
            <Button label={t('noStore.ask')} variant="secondary" href="/support" />
          </Empty>
        )}
      </QueryState>
    </Screen>
  );
}
