import { getCountryPrice } from '@latchway/shared/contracts/prices';
import { isGuessed } from '@latchway/shared/rules/distance';
import type { Href } from 'expo-router';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { useCall } from '@/lib/api';
import { useTranslation } from '@/lib/text';
import { formatPrice } from './money';
import type { Origin } from './use-origin';

export const requestHref = ({ lat, lng, precision, address }: Origin): Href => ({
  pathname: '/request-store',
  params: { lat, lng, precision, address: address ?? '' },
});

export function RoughOriginNote({ origin: { precision, propertyId } }: { origin: Origin }) {
  const { t } = useTranslation('stores');
  if (!isGuessed(precision)) return null;
  return (
    <Banner
      tone="warning"
      message={t('finder.rough', { precision: t(`places:precision.${precision}`) })}
      action={
        propertyId && (
          <Button
            compact
            label={t('finder.fixPin')}
            href={{ pathname: '/properties/edit', params: { id: propertyId } }}
          />
        )
      }
    />
  );
}

export function NothingNearNote({ origin }: { origin: Origin }) {
  const { t } = useTranslation('stores');
  return (
    <Banner
      tone="accent"
      title={t('finder.nothingNear')}
      message={t('finder.onRequest')}
      action={<Button compact label={t('request.title')} href={requestHref(origin)} />}
    />
  );
}

export function PriceNote({ country, center }: { country: string; center?: boolean }) {
  const { t } = useTranslation('stores');
  const { data: price } = useCall(getCountryPrice, { country });
  if (!price) return null;
  const [weekly, single] = [price.weekly, price.single].map((amount) =>
    formatPrice(amount, price.currency),
  );
  return (
    <Text variant="small" tone="muted" center={center}>
      {t('price.summary', { weekly, single })}
    </Text>
  );
}
