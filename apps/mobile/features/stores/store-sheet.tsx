import { getCountryPrice } from '@latchway/shared/contracts/prices';
import type { NearbyStore } from '@latchway/shared/contracts/stores';
import type { Precision } from '@latchway/shared/contracts/vocabulary';
import { openURL } from 'expo-linking';
import Navigation from 'lucide-react-native/icons/navigation';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Details } from '@/components/details';
import { Row, Section } from '@/components/layout';
import { Pill } from '@/components/pill';
import { Sheet } from '@/components/sheet';
import { QueryState, Skeleton } from '@/components/states';
import { Text } from '@/components/text';
import { useCall } from '@/lib/api';
import { useTranslation } from '@/lib/text';
import {
  canReserve,
  describeDistance,
  describeKind,
  describeOpening,
  describeSpace,
  directionsUrl,
} from './describe';
import { formatPrice } from './money';
import { WeekHours } from './week-hours';

interface StoreSheetProps {
  store: NearbyStore;
  precision: Precision;
  onReserve: () => void;
  onClose: () => void;
}

export function StoreSheet({ store, precision, onReserve, onClose }: StoreSheetProps) {
  const { t } = useTranslation('stores');
  const price = useCall(getCountryPrice, { country: store.country });
  const space = describeSpace(store);
  return (
    <Sheet
      visible
      title={store.name}
      message={`${store.address}\n${describeDistance(store.distanceM, precision)}`}
      onClose={onClose}
      footer={
        <>
          <Button
            label={canReserve(store) ? t('reserve') : space.label}
            disabled={!canReserve(store)}
            onPress={onReserve}
          />
          <Button
            label={t('directions')}
            icon={Navigation}
            variant="text"
            onPress={() => openURL(directionsUrl(store))}
          />
        </>
      }
    >
      <Row gap="xs" wrap>
        <Pill label={describeKind(store)} tone={store.kind === 'locker' ? 'pending' : 'info'} />
        <Pill label={describeOpening(store)} tone={store.opening.open ? 'success' : 'warning'} />
        <Pill {...space} />
      </Row>
      {store.accessNotes ? <Text>{store.accessNotes}</Text> : null}
      <Banner message={store.isSample ? t('sampleNote') : null} />
      <Section
        title={t('hours.title')}
        hint={
          store.open24h ? undefined : t('hours.zone', { zone: store.timezone.replaceAll('_', ' ') })
        }
      >
        <WeekHours store={store} />
      </Section>
      <Section title={t('price.title')}>
        <QueryState query={price} skeleton={<Skeleton rows={1} />}>
          {({ currency, weekly, single }) => (
            <Details
              rows={[
                { label: t('price.weekly'), value: formatPrice(weekly, currency) },
                { label: t('price.single'), value: formatPrice(single, currency) },
              ]}
            />
          )}
        </QueryState>
      </Section>
    </Sheet>
  );
}
