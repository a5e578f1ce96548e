import { getBookingTimeline } from '@latchway/shared/contracts/bookings';
import { Button } from '@/components/button';
import { Section } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { QueryState, Skeleton } from '@/components/states';
import { usePagedCall } from '@/lib/api';
import { useTranslation } from '@/lib/text';
import { formatStoreTime } from '@/lib/time';

export function BookingTimeline({ bookingId }: { bookingId: string }) {
  const { t } = useTranslation('bookings');
  const query = usePagedCall(getBookingTimeline, { id: bookingId, limit: 10 });
  return (
    <Section title={t('timeline')} gap="none">
      <QueryState query={query} skeleton={<Skeleton rows={2} />}>
        {() =>
          query.items.map((event) => (
            <ListRow key={event.id} title={event.type} subtitle={formatStoreTime(event.at)} />
          ))
        }
      </QueryState>
      {query.hasNextPage && <Button label={t('earlier')} variant="text" onPress={query.loadMore} />}
    </Section>
  );
}
