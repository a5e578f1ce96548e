import { takeOverBooking, type Booking } from '@latchway/shared/contracts/bookings';
import { getQuote } from '@latchway/shared/contracts/plans';
import { useState } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { PaymentSheet } from '@/features/plans/payment-sheet';
import { useAction, useCall } from '@/lib/api';
import { useSession } from '@/lib/session';
import { useTranslation } from '@/lib/text';
import { formatStoreTime } from '@/lib/time';

function TakeOver({ booking: { id, keyId, storeId } }: { booking: Booking }) {
  const { t } = useTranslation('bookings');
  const [isPaying, setPaying] = useState(false);
  const close = () => setPaying(false);
  const offer = useCall(getQuote, { keyId, storeId }).data?.offers.find(
    ({ plan }) => plan === 'weekly',
  );
  const takeOver = useAction(takeOverBooking, { inlineError: true, onSuccess: close });
  if (!offer) return null;
  return (
    <>
      <Button compact label={t('takeOver')} onPress={() => setPaying(true)} />
      <PaymentSheet
        visible={isPaying}
        offer={offer}
        confirmLabel={t('takeOver')}
        complete={(paymentRef) => takeOver.mutateAsync({ id, paymentRef })}
        onClose={close}
      />
    </>
  );
}

/** Says when the plan behind a booking runs out, with the way to keep its codes working. */
export function PlanEndBanner({ booking }: { booking: Booking }) {
  const { t } = useTranslation('bookings');
  const isMine = useSession(({ user }) => user?.id === booking.userId);
  const { planEndsAt } = booking;
  if (!planEndsAt) return null;
  const ending = t(new Date(planEndsAt) > new Date() ? 'planEnds' : 'planEnded', {
    end: formatStoreTime(planEndsAt),
  });
  return (
    <Banner
      tone="warning"
      message={booking.status === 'collected' ? `${ending} ${t('planEndsWhileOut')}` : ending}
      action={
        isMine ? (
          <Button compact label={t('seePlan')} href="/account/plan" />
        ) : (
          <TakeOver booking={booking} />
        )
      }
    />
  );
}
