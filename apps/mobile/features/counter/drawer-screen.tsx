import { Screen } from '@/components/screen';
import { QueryState } from '@/components/states';
import { useTranslation } from '@/lib/text';
import { Drawer } from './drawer';
import { useCounterStore } from './use-counter-store';

export function DrawerScreen() {
  const { t } = useTranslation('counter');
  const { query, store } = useCounterStore();
  return (
    <Screen title={t('drawer.title')} subtitle={store?.name} back="/counter">
      <QueryState query={query}>{() => store && <Drawer storeId={store.id} />}</QueryState>
    </Screen>
  );
}
