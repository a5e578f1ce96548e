import { listStays } from '@latchway/shared/contracts/stays';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { Button } from '@/components/button';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { Empty } from '@/components/states';
import { usePagedCall } from '@/lib/api';
import { useHasRole } from '@/lib/session';
import { useTranslation } from '@/lib/text';
import { StayRow } from './stay-row';
import { StaySheet } from './stay-sheet';

export function StaysScreen() {
  const { t } = useTranslation('stays');
  const stays = usePagedCall(listStays, {});
  const mayIntegrate = useHasRole('host', 'manager');
  const [openId, setOpenId] = useState<string>();
  const opened = stays.items.find(({ id }) => id === openId);
  return (
    <Screen title={t('title')} subtitle={t('subtitle')} back="/home" scroll={false}>
      <PagedList
        query={stays}
        renderItem={(stay) => (
          <StayRow stay={stay} showProperty onPress={() => setOpenId(stay.id)} />
        )}
        empty={
          <Empty icon={CalendarDays} title={t('empty.title')} message={t('empty.message')}>
            <Button label={t('empty.chooseProperty')} href="/properties" />
            {mayIntegrate && (
              <Button label={t('empty.connect')} variant="text" href="/account/integrations" />
            )}
          </Empty>
        }
      />
      {opened && <StaySheet stay={opened} onClose={() => setOpenId(undefined)} />}
    </Screen>
  );
}
