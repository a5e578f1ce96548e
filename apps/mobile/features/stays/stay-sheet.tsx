import { decideStay, type Stay } from '@latchway/shared/contracts/stays';
import { router, type Href } from 'expo-router';
import { useState } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Details } from '@/components/details';
import { Sheet } from '@/components/sheet';
import { useAction } from '@/lib/api';
import { shareText } from '@/lib/share';
import { LANGUAGE_NAMES, useTranslation } from '@/lib/text';
import { formatWallClock } from '@/lib/time';
import { GuestSheet } from './guest-sheet';
import { STEP_TONES } from './stay-row';

/** One stay, with whatever the host must do next as its main button. */
export function StaySheet({ stay, onClose }: { stay: Stay; onClose: () => void }) {
  const { t } = useTranslation('stays');
  const [editingGuest, setEditingGuest] = useState(false);
  const decide = useAction(decideStay);
  const { id, step, code } = stay;
  if (editingGuest) return <GuestSheet stay={stay} onClose={() => setEditingGuest(false)} />;

  const open = (href: Href) => () => {
    onClose();
    router.push(href);
  };
  const isLive = ['share', 'scheduled', 'sent', 'undelivered'].includes(step);
  const footer = (
    <>
      {(step === 'confirm' || step === 'blocked') && (
        <Button
          label={t('isStay')}
          loading={decide.isPending}
          onPress={() => decide.mutate({ id, isStay: true })}
        />
      )}
      {step === 'confirm' && (
        <Button
          label={t('isBlock')}
          variant="text"
          disabled={decide.isPending}
          onPress={() => decide.mutate({ id, isStay: false })}
        />
      )}
      {step === 'needs_booking' &&
        (stay.keyId ? (
          <Button label={t('storeKey')} onPress={open(`/keys/${stay.keyId}`)} />
        ) : (
          <Button label={t('addKey')} onPress={open(`/keys/edit?propertyId=${stay.propertyId}`)} />
        ))}
      {isLive && code && (
        <Button label={t('sharePass')} onPress={() => shareText(code.shareText)} />
      )}
      {(isLive || step === 'needs_booking') && (
        <Button label={t('guest.title')} variant="text" onPress={() => setEditingGuest(true)} />
      )}
      {code && (
        <Button
          label={t('openBooking')}
          variant="text"
          onPress={open(`/bookings/${code.bookingId}`)}
        />
      )}
    </>
  );

  return (
    <Sheet visible title={stay.guestName ?? t('stay')} onClose={onClose} footer={footer}>
      <Banner
        tone={STEP_TONES[step]}
        title={t(`step.${step}`)}
        message={t(`stepHint.${step}`, { time: formatWallClock(stay.toldAt ?? stay.tellAt) })}
      />
      {isLive &&
        code?.deliveries.map(({ channel, reason }) => (
          <Banner key={channel} tone="warning" message={reason} />
        ))}
      <Details
        rows={[
          { label: t('property'), value: stay.propertyName },
          { label: t('checkIn'), value: formatWallClock(stay.checkIn) },
          { label: t('checkOut'), value: formatWallClock(stay.checkOut) },
          { label: t('code'), value: isLive && code?.code },
          { label: t('guest.email'), value: stay.guestEmail },
          { label: t('guest.phone'), value: stay.guestPhone },
          { label: t('guest.language'), value: isLive && LANGUAGE_NAMES[stay.language] },
          { label: t('from'), value: stay.sources.map((one) => t(`source.${one}`)).join(', ') },
        ]}
      />
    </Sheet>
  );
}
