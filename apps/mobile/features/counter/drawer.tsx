import {
  acceptReturnBySlot,
  listDrawer,
  type DrawerSlot,
} from '@latchway/shared/contracts/counter';
import Archive from 'lucide-react-native/icons/archive';
import { useState } from 'react';
import { Button } from '@/components/button';
import { Stack } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Pill } from '@/components/pill';
import { ConfirmSheet } from '@/components/sheet';
import { Empty, QueryState } from '@/components/states';
import type { Tone } from '@/components/theme';
import { toast } from '@/components/toast';
import { useAction, usePagedCall } from '@/lib/api';
import { useTranslation } from '@/lib/text';

const TONES: Record<DrawerSlot['state'], Tone> = {
  in_drawer: 'info',
  out: 'warning',
  expected: 'pending',
};

/** What the shop holds, expects and has lent out. Keys that are out can come back by slot. */
export function Drawer({ storeId }: { storeId: string }) {
  const { t } = useTranslation('counter');
  const drawer = usePagedCall(listDrawer, { storeId, limit: 100 }, { secret: true });
  const [returning, setReturning] = useState<DrawerSlot>();
  const takeBack = useAction(acceptReturnBySlot, {
    inlineError: true,
    onSuccess: ({ slot }) => {
      setReturning(undefined);
      toast.success(t('shop.after.return', { slot }));
    },
  });
  const startReturn = (item: DrawerSlot) => {
    takeBack.reset();
    setReturning(item);
  };

  const row = (item: DrawerSlot) => (
    <ListRow
      key={item.slot}
      title={t('shop.slot', { slot: item.slot })}
      subtitle={[item.keyDescription, item.collectorName].filter(Boolean).join(' · ')}
      value={<Pill label={t(`drawer.states.${item.state}`)} tone={TONES[item.state]} />}
      action={
        item.state === 'out' && (
          <Button
            compact
            variant="secondary"
            label={t('drawer.takeBack')}
            spokenLabel={t('drawer.takeBackSlot', { slot: item.slot })}
            onPress={() => startReturn(item)}
          />
        )
      }
    />
  );

  return (
    <Stack gap="xs">
      <QueryState query={drawer}>
        {() =>
          drawer.items.length > 0 ? (
            drawer.items.map(row)
          ) : (
            <Empty icon={Archive} title={t('drawer.empty')} message={t('drawer.emptyHint')} />
          )
        }
      </QueryState>
      {drawer.hasNextPage && (
        <Button
          label={t('drawer.more')}
          variant="text"
          loading={drawer.isFetchingNextPage}
          onPress={drawer.loadMore}
        />
      )}
      {returning && (
        <ConfirmSheet
          visible
          title={t('shop.ask.return')}
          message={t('shop.before.return', { slot: returning.slot })}
          rows={[
            { label: t('takenBy'), value: returning.collectorName },
            { label: t('keys'), value: returning.keyDescription },
          ]}
          confirmLabel={t('confirm')}
          loading={takeBack.isPending}
          error={takeBack.error?.reason}
          onConfirm={() => takeBack.mutate({ storeId, slot: returning.slot })}
          onClose={() => setReturning(undefined)}
        />
      )}
    </Stack>
  );
}
