import { getBooking, type Booking } from '@latchway/shared/contracts/bookings';
import { useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '@/components/button';
import { Columns, Stack } from '@/components/layout';
import { Screen } from '@/components/screen';
import { QueryState } from '@/components/states';
import { Text } from '@/components/text';
import { useIsDesk } from '@/components/theme';
import { CodeList } from '@/features/codes/code-list';
import { RefusedGuests } from '@/features/counter/refused-guests';
import { useCall } from '@/lib/api';
import { useTranslation } from '@/lib/text';
import { BookingActions } from './booking-actions';
import { BookingPill, useBookingSummary } from './booking-stage';
import { BookingTicket } from './booking-ticket';
import { BookingTimeline } from './booking-timeline';
import { PlanEndBanner } from './plan-end-banner';
import { StoreCard } from './store-card';
import { TurnoverWarnings } from './turnover-warnings';

function BookingDetail({ booking }: { booking: Booking }) {
  const summary = useBookingSummary(booking);
  return (
    <Columns>
      <Stack gap="xl">
        <Stack gap="sm">
          <BookingPill booking={booking} />
          <Text>{summary}</Text>
        </Stack>
        <RefusedGuests bookingId={booking.id} />
        <TurnoverWarnings bookingId={booking.id} />
        {booking.live && <PlanEndBanner booking={booking} />}
        {booking.status === 'reserved' && <BookingTicket booking={booking} kind="drop" />}
        <BookingTicket booking={booking} kind="return" />
        <StoreCard booking={booking} />
      </Stack>
      <Stack gap="xl">
        <CodeList booking={booking} />
        <BookingActions booking={booking} />
        <BookingTimeline booking={booking} />
      </Stack>
    </Columns>
  );
}

function NextStep({ booking, compact }: { booking: Booking; compact: boolean }) {
  const { t } = useTranslation('bookings');
  if (!booking.live)
    return (
      <Button compact={compact} label={t('bookAgain')} href={`/stores?keyId=${booking.keyId}`} />
    );
  return (
    <Button
      compact={compact}
      label={t('addCode')}
      icon={Plus}
      href={`/bookings/${booking.id}/code`}
    />
  );
}

export function BookingScreen() {
  const { t } = useTranslation('bookings');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCall(getBooking, { id });
  const booking = query.data;
  const isDesk = useIsDesk();
  const nextStep = booking && !booking.retrievalOnly && (
    <NextStep booking={booking} compact={isDesk} />
  );
  return (
    <Screen
      title={booking?.keyLabel ?? t('title')}
      back={booking ? `/keys/${booking.keyId}` : '/home'}
      wide
      actions={isDesk && nextStep}
      footer={!isDesk && nextStep}
    >
      <QueryState query={query}>{(loaded) => <BookingDetail booking={loaded} />}</QueryState>
    </Screen>
  );
}
