import { listStays } from '@latchway/shared/contracts/stays';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { Empty } from '@/components/states';
import { Table } from '@/components/table';
import { usePagedCall } from '@/lib/api';
import { useHasRole } from '@/lib/session';
import { useTranslation } from '@/lib/text';
import { formatWallClock } from '@/lib/time';
import { guestOf, StayRow, StepPill } from './stay-row';
import { StaySheet } from './stay-sheet';

export function StaysScreen() {
  const { t } = useTranslation('stays');
  const stays = usePagedCall(listStays, {});
  const mayIntegrate = useHasRole('host', 'manager');
  const [openId, setOpenId] = useState<string>();
  const opened = stays.items.find(({ id }) => id === openId);
  return (
    <Screen title={t('title')} subtitle={t('subtitle')} back="/home" scroll={false} wide>
      <Table
        query={stays}
        columns={[
          { key: 'guest', title: t('stay'), flex: 3, cell: guestOf },
          { key: 'property', title: t('property'), flex: 3, cell: (stay) => stay.propertyName },
          {
            key: 'checkIn',
            title: t('checkIn'),
            flex: 2,
            cell: (stay) => formatWallClock(stay.checkIn),
          },
          {
            key: 'checkOut',
            title: t('checkOut'),
            flex: 2,
            cell: (stay) => formatWallClock(stay.checkOut),
          },
          { key: 'step', title: t('code'), flex: 2, cell: (stay) => <StepPill step={stay.step} /> },
        ]}
        onRowPress={(stay) => setOpenId(stay.id)}
        phoneRow={(stay) => <StayRow stay={stay} showProperty onPress={() => setOpenId(stay.id)} />}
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
