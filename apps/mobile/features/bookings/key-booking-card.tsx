import { listBookings, type Booking } from '@latchway/shared/contracts/bookings';
import Store from 'lucide-react-native/icons/store';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Row } from '@/components/layout';
import { QueryState, Skeleton } from '@/components/states';
import { Text } from '@/components/text';
import { useCall } from '@/lib/api';
import { useTranslation } from '@/lib/text';
import { BookingPill, useBookingSummary } from './booking-stage';

function LiveBooking({ booking }: { booking: Booking }) {
  const { t } = useTranslation('bookings');
  const summary = useBookingSummary(booking);
  return (
    <Card>
      <Row justify="space-between">
        <Text variant="subheading">{booking.store.name}</Text>
        <BookingPill booking={booking} />
      </Row>
      <Text tone="muted">{summary}</Text>
      <Button label={t('openBooking')} href={`/bookings/${booking.id}`} />
    </Card>
  );
}

/** The key's live booking, or the way to make one. */
export function KeyBookingCard({ keyId }: { keyId: string }) {
  const { t } = useTranslation('bookings');
  const query = useCall(listBookings, { keyId, live: true });
  return (
    <QueryState query={query} skeleton={<Skeleton rows={1} />}>
      {({ items: [booking] }) =>
        booking ? (
          <LiveBooking booking={booking} />
        ) : (
          <Button
            label={t('storeAtShop')}
            icon={Store}
            variant="secondary"
            href={`/stores?keyId=${keyId}`}
          />
        )
      }
    </QueryState>
  );
}
