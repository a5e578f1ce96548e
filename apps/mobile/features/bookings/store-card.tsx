import type { Booking } from '@latchway/shared/contracts/bookings';
import { getStore } from '@latchway/shared/contracts/stores';
import { openURL } from 'expo-linking';
import Navigation from 'lucide-react-native/icons/navigation';
import Store from 'lucide-react-native/icons/store';
import { Banner } from '@/components/banner';
import { IconButton } from '@/components/button';
import { Card } from '@/components/card';
import { Details } from '@/components/details';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { describeOpening, directionsUrl } from '@/features/stores/describe';
import { useCall } from '@/lib/api';
import { useTranslation } from '@/lib/text';

export function StoreCard({ booking }: { booking: Booking }) {
  const { t } = useTranslation('bookings');
  const { store, live } = booking;
  const { data: listing } = useCall(getStore, { id: store.id }, { enabled: live });
  return (
    <Card gap="none">
      <ListRow
        icon={Store}
        title={store.name}
        subtitle={store.address}
        action={
          live &&
          listing && (
            <IconButton
              icon={Navigation}
              label={t('stores:directions')}
              onPress={() => openURL(directionsUrl(listing))}
            />
          )
        }
      >
        {live && listing && (
          <Text variant="label" tone={listing.opening.open ? 'success' : 'warning'}>
            {describeOpening(listing)}
          </Text>
        )}
      </ListRow>
      {live && store.status === 'closed' && <Banner tone="warning" message={t('storeClosed')} />}
      <Details
        rows={[
          { label: t(`slot.${store.kind}`), value: live && booking.slot },
          { label: t('plans:payment.plan'), value: t(`plans:name.${booking.plan}`) },
        ]}
      />
    </Card>
  );
}
