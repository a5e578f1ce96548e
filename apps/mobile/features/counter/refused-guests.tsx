import {
  dismissRefusal,
  letGuestIn,
  listRefusedGuests,
  type RefusedGuest,
} from '@latchway/shared/contracts/counter';
import * as Linking from 'expo-linking';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Phone from 'lucide-react-native/icons/phone';
import { Banner } from '@/components/banner';
import { Button, IconButton } from '@/components/button';
import { Stack } from '@/components/layout';
import { useAction, useCall } from '@/lib/api';
import { useTranslation } from '@/lib/text';
import { formatStoreTime } from '@/lib/time';

function RefusedGuestBanner({ guest, linked }: { guest: RefusedGuest; linked: boolean }) {
  const { t } = useTranslation('counter');
  const letIn = useAction(letGuestIn);
  const dismiss = useAction(dismissRefusal);
  const { id, recipientName: name, recipientPhone, letInUntil } = guest;

  if (letInUntil) {
    return (
      <Banner
        tone="success"
        title={t('refused.letInTitle', { name })}
        message={t('refused.letInUntil', {
          store: guest.storeName,
          time: formatStoreTime(letInUntil, 'time'),
        })}
      />
    );
  }
  const where = t('refused.where', {
    key: guest.keyLabel,
    store: guest.storeName,
    time: formatStoreTime(guest.at, 'time'),
  });
  const advice =
    guest.advice === 'letIn' && guest.cause === 'code_used' ? 'checkWho' : guest.advice;
  const why = [t(`refused.causes.${guest.cause}`)];
  if (advice !== 'letIn' && advice !== 'other') why.push(t(`refused.advice.${advice}`));
  return (
    <Banner
      tone={advice === 'holdsKeys' ? 'warning' : 'danger'}
      title={t('refused.title', { name })}
      message={`${why.join(' ')}\n${where}`}
      action={
        <>
          {guest.canLetIn && (
            <Button
              compact
              icon={DoorOpen}
              label={t('refused.letIn')}
              loading={letIn.isPending}
              onPress={() => letIn.mutate({ id })}
            />
          )}
          {linked && !guest.canLetIn && (
            <Button
              compact
              label={t('refused.openBooking')}
              href={`/bookings/${guest.bookingId}`}
            />
          )}
          {recipientPhone && (
            <IconButton
              variant="text"
              icon={Phone}
              label={t('refused.call')}
              onPress={() => Linking.openURL(`tel:${recipientPhone}`)}
            />
          )}
          <Button
            compact
            variant="text"
            label={t('refused.dismiss')}
            loading={dismiss.isPending}
            onPress={() => dismiss.mutate({ id })}
          />
        </>
      }
    />
  );
}

/** Collectors who were just turned away, and the one tap that lets them in. Usually empty. */
export function RefusedGuests({ bookingId }: { bookingId?: string }) {
  const guests = useCall(listRefusedGuests, { bookingId }, { secret: true }).data?.items;
  if (!guests?.length) return null;
  return (
    <Stack gap="sm">
      {guests.map((guest) => (
        <RefusedGuestBanner key={guest.id} guest={guest} linked={!bookingId} />
      ))}
    </Stack>
  );
}
