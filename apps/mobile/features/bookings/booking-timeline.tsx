import { getBookingTimeline, type Booking } from '@latchway/shared/contracts/bookings';
import type { KeyEvent } from '@latchway/shared/contracts/events';
import { Button } from '@/components/button';
import { Section } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { QueryState, Skeleton } from '@/components/states';
import { Text } from '@/components/text';
import { EVENT_LOOKS, noteOf, peopleOf } from '@/features/activity/event-row';
import { usePagedCall } from '@/lib/api';
import { useTranslation } from '@/lib/text';
import { formatStoreTime } from '@/lib/time';

function TimelineRow({ event, storeId }: { event: KeyEvent; storeId: string }) {
  const { t } = useTranslation('activity');
  // Every row would otherwise repeat the store's name.
  const people = peopleOf(event.partyId === storeId ? { ...event, partyName: null } : event);
  return (
    <ListRow
      {...EVENT_LOOKS[event.type]}
      title={t(`types.${event.type}`)}
      subtitle={[formatStoreTime(event.at), people].filter(Boolean).join(' · ')}
    >
      {event.note ? <Text variant="small">{noteOf(event)}</Text> : null}
    </ListRow>
  );
}

export function BookingTimeline({ booking }: { booking: Booking }) {
  const { t } = useTranslation('bookings');
  const query = usePagedCall(getBookingTimeline, { id: booking.id, limit: 10 });
  return (
    <Section title={t('timeline')} gap="none">
      <QueryState query={query} skeleton={<Skeleton rows={2} />}>
        {() =>
          query.items.map((event) => (
            <TimelineRow key={event.id} event={event} storeId={booking.storeId} />
          ))
        }
      </QueryState>
      {query.hasNextPage && <Button label={t('earlier')} variant="text" onPress={query.loadMore} />}
    </Section>
  );
}
