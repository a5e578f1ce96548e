import type { Booking } from '@latchway/shared/contracts/bookings';
import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { Details } from '@/components/details';
import { ListRow } from '@/components/list-row';
import { useTranslation } from '@/lib/text';
import Store from 'lucide-react-native/icons/store';

export function StoreCard({ booking }: { booking: Booking }) {
  const { t } = useTranslation('bookings');
  const { store } = booking;
  return (
    <Card gap="none">
      <ListRow icon={Store} title={store.name} subtitle={store.address} />
      {booking.live && store.status === 'closed' && <Banner tone="warning" message={t('storeClosed')} />}
      <Details
        rows={[
          { label: t(`slot.${store.kind}`), value: booking.live && booking.slot },
          { label: t('plans:payment.plan'), value: t(`plans:name.${booking.plan}`) },
        ]}
      />
    </Card>
  );
}
