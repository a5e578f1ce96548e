import {
  cancelBooking,
  confirmKeysBack,
  issueRetrievalCode,
  restartBooking,
  revokeRetrievalCode,
  type Booking,
} from '@latchway/shared/contracts/bookings';
import { useState } from 'react';
import { Button } from '@/components/button';
import { Stack } from '@/components/layout';
import { ConfirmSheet, Sheet } from '@/components/sheet';
import { Skeleton } from '@/components/states';
import { useAction } from '@/lib/api';
import { useTranslation } from '@/lib/text';
import { BookingTicket } from './booking-ticket';
import { WaitingCollectors } from './waiting-collectors';

const cancelCase = ({ status, plan }: Booking): string =>
  status === 'reserved' ? `reserved_${plan}` : status;

/** Everything the owner can do to the booking itself. The server says which apply. */
export function BookingActions({ booking }: { booking: Booking }) {
  const { t } = useTranslation('bookings');
  const [sheet, setSheet] = useState<'cancel' | 'have_keys' | 'retrieve' | null>(null);
  const close = () => setSheet(null);
  const cancel = useAction(cancelBooking, { inlineError: true, onSuccess: close });
  const haveKeys = useAction(confirmKeysBack, { inlineError: true, onSuccess: close });
  const restart = useAction(restartBooking);
  const retrieve = useAction(issueRetrievalCode, { onError: close });
  const revoke = useAction(revokeRetrievalCode, { onSuccess: close });
  const { id, actions } = booking;
  if (actions.length === 0) return null;
  const waiting = <WaitingCollectors bookingId={id} />;

  return (
    <Stack gap="sm">
      {actions.includes('retrieve') && (
        <Button
          label={t('actions.retrieve')}
          variant="secondary"
          onPress={() => {
            setSheet('retrieve');
            if (!booking.retrievalCode) retrieve.mutate({ id });
          }}
        />
      )}
      {actions.includes('restart') && (
        <Button
          label={t('actions.restart')}
          variant="secondary"
          loading={restart.isPending}
          onPress={() => restart.mutate({ id })}
        />
      )}
      {actions.includes('have_keys') && (
        <Button
          label={t('actions.haveKeys')}
          variant="secondary"
          onPress={() => setSheet('have_keys')}
        />
      )}
      {actions.includes('cancel') && (
        <Button
          label={t('actions.cancel')}
          variant="dangerText"
          onPress={() => setSheet('cancel')}
        />
      )}

      <Sheet
        visible={sheet === 'retrieve' && actions.includes('retrieve')}
        title={t('actions.retrieve')}
        onClose={close}
        footer={
          booking.retrievalCode && (
            <Button
              label={t('codes:revoke.confirm')}
              variant="dangerText"
              loading={revoke.isPending}
              onPress={() => revoke.mutate({ id })}
            />
          )
        }
      >
        {waiting}
        {booking.retrievalCode ? (
          <BookingTicket booking={booking} kind="retrieval" />
        ) : (
          <Skeleton rows={3} />
        )}
      </Sheet>
      <ConfirmSheet
        visible={sheet === 'have_keys' && actions.includes('have_keys')}
        title={t('haveKeys.title')}
        message={t('haveKeys.message')}
        confirmLabel={t('haveKeys.confirm')}
        loading={haveKeys.isPending}
        error={haveKeys.error?.reason}
        onConfirm={() => haveKeys.mutate({ id })}
        onClose={close}
      >
        {waiting}
      </ConfirmSheet>
      <ConfirmSheet
        visible={sheet === 'cancel' && actions.includes('cancel')}
        title={t('cancel.title')}
        message={t(`cancel.message.${cancelCase(booking)}`)}
        confirmLabel={t('cancel.confirm')}
        destructive
        loading={cancel.isPending}
        error={cancel.error?.reason}
        onConfirm={() => cancel.mutate({ id })}
        onClose={close}
      >
        {waiting}
      </ConfirmSheet>
    </Stack>
  );
}
