import { createBooking } from '@latchway/shared/contracts/bookings';
import { getQuote, type Quote } from '@latchway/shared/contracts/plans';
import type { Plan } from '@latchway/shared/contracts/vocabulary';
import { RESERVATION_HOURS } from '@latchway/shared/rules/booking';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { RadioGroup } from '@/components/radio-group';
import { Screen } from '@/components/screen';
import { QueryState } from '@/components/states';
import { Text } from '@/components/text';
import { useAction, useCall } from '@/lib/api';
import { useTranslation } from '@/lib/text';
import { KeyChoice } from './key-choice';
import { OfferCard } from './offer-card';
import { PaymentSheet } from './payment-sheet';

/** Known before any money moves, so nobody pays for a booking that cannot be made. */
function obstacleOf({ key, store }: Quote) {
  if (key.liveBookingId) return 'booked';
  if (key.isLost) return 'lost';
  if (store.status !== 'open') return 'unavailable';
  return store.free === 0 ? 'full' : null;
}

function PlanChoice({ keyId, storeId }: { keyId: string; storeId: string }) {
  const { t } = useTranslation('plans');
  const query = useCall(getQuote, { keyId, storeId });
  const [picked, setPicked] = useState<Plan>();
  const [isPaying, setPaying] = useState(false);
  const reserve = useAction(createBooking, {
    inlineError: true,
    onSuccess: (booking) => router.replace(`/bookings/${booking.id}`),
  });

  const quote = query.data;
  const offer =
    quote?.offers.find(({ plan }) => plan === picked) ??
    quote?.offers.find(({ cover }) => cover === 'plan' || cover === 'credit') ??
    quote?.offers.find(({ cover }) => cover !== 'cap_reached');
  const obstacle = quote && !reserve.isPending && !reserve.isSuccess ? obstacleOf(quote) : null;

  const footer = () => {
    if (obstacle === 'booked') {
      return (
        <Button label={t('choice.openBooking')} href={`/bookings/${quote?.key.liveBookingId}`} />
      );
    }
    if (obstacle === 'lost') return <Button label={t('choice.openKey')} href={`/keys/${keyId}`} />;
    if (obstacle) return <Button label={t('choice.otherStore')} href={`/stores?keyId=${keyId}`} />;
    return (
      <Button
        label={t('choice.continue')}
        disabled={!offer || offer.cover === 'cap_reached'}
        onPress={() => setPaying(true)}
      />
    );
  };

  return (
    <Screen
      title={t('choice.title')}
      subtitle={quote && t('choice.subtitle', { key: quote.key.label, store: quote.store.name })}
      back={`/stores?keyId=${keyId}`}
      footer={footer()}
    >
      <QueryState query={query}>
        {({ key, store, offers, weeklyCap }) => (
          <>
            {obstacle && <Banner tone="warning" message={t(`choice.obstacle.${obstacle}`)} />}
            <RadioGroup gap="md" label={t('choice.title')}>
              {offers.map((candidate) => (
                <OfferCard
                  key={candidate.plan}
                  offer={candidate}
                  weeklyCap={weeklyCap}
                  selected={candidate === offer}
                  onSelect={() => setPicked(candidate.plan)}
                />
              ))}
            </RadioGroup>
            <Text variant="small" tone="muted">
              {t('choice.smallPrint', { hours: RESERVATION_HOURS })}
            </Text>
            {offer && (
              <PaymentSheet
                visible={isPaying}
                offer={offer}
                rows={[
                  { label: t('payment.key'), value: key.label },
                  { label: t('payment.store'), value: store.name },
                ]}
                confirmLabel={t('choice.reserve')}
                complete={(paymentRef) =>
                  reserve.mutateAsync({ keyId, storeId, plan: offer.plan, paymentRef })
                }
                onClose={() => setPaying(false)}
              />
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

export function PlanChoiceScreen() {
  const { keyId, storeId } = useLocalSearchParams<{ keyId?: string; storeId?: string }>();
  if (!storeId) return <Redirect href={keyId ? `/stores?keyId=${keyId}` : '/stores'} />;
  return keyId ? <PlanChoice keyId={keyId} storeId={storeId} /> : <KeyChoice />;
}
