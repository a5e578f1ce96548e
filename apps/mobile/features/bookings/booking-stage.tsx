import type { Booking } from '@latchway/shared/contracts/bookings';
import { Pill } from '@/components/pill';
import { useTranslation } from '@/lib/text';
import { formatStoreTime } from '@/lib/time';

const TONES = {
  reserved: 'pending',
  stored: 'info',
  retrieval_only: 'danger',
  collected: 'warning',
  finished: 'neutral',
  returned: 'success',
  cancelled: 'neutral',
  expired: 'neutral',
} as const;

/** The status as its owner sees it: two statuses each mean two different things. */
function stageOf({ status, live, retrievalOnly }: Booking): keyof typeof TONES {
  if (retrievalOnly) return 'retrieval_only';
  return status === 'collected' && !live ? 'finished' : status;
}

export function BookingPill({ booking }: { booking: Booking }) {
  const { t } = useTranslation('bookings');
  const stage = stageOf(booking);
  return <Pill label={t(`stage.${stage}`)} tone={TONES[stage]} />;
}

/** One sentence on where the keys are and what happens next. */
export function useBookingSummary(booking: Booking): string {
  const { t } = useTranslation('bookings');
  return t(`summary.${stageOf(booking)}`, {
    store: booking.store.name,
    slot: booking.slot,
    name: booking.collectedBy,
    deadline: formatStoreTime(booking.expiresAt),
  });
}
