import type { PlanOffer } from '@latchway/shared/contracts/plans';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Row, Stack } from '@/components/layout';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { formatPrice } from '@/features/stores/money';
import { useTranslation } from '@/lib/text';

const TERMS = {
  weekly: { includes: ['unlimited', 'reusable', 'cancelAnyTime'], lacks: [] },
  single: { includes: ['oneCycle'], lacks: ['noReturns'] },
} as const;

interface OfferCardProps {
  offer: PlanOffer;
  weeklyCap: number;
  selected: boolean;
  onSelect: () => void;
}

export function OfferCard({ offer, weeklyCap, selected, onSelect }: OfferCardProps) {
  const { t } = useTranslation('plans');
  const { plan, cover } = offer;
  const { includes, lacks } = TERMS[plan];
  return (
    <Card selected={selected} onPress={onSelect}>
      <Row justify="space-between" align="flex-start">
        <Text variant="subheading">{t(`name.${plan}`)}</Text>
        <Stack gap="none" align="flex-end">
          <Text variant="heading">{formatPrice(offer.amount, offer.currency)}</Text>
          <Text variant="small" tone="muted">
            {t(`per.${plan}`)}
          </Text>
        </Stack>
      </Row>
      {cover !== 'payment' && (
        <Pill
          label={t(`cover.${cover}`, { cap: weeklyCap })}
          tone={cover === 'cap_reached' ? 'warning' : cover === 'invoice' ? 'neutral' : 'success'}
        />
      )}
      <Stack gap="xs">
        {includes.map((term) => (
          <Row key={term} gap="sm">
            <Icon icon={Check} size={16} tone="success" />
            <Text variant="small">{t(`terms.${term}`, { cap: weeklyCap })}</Text>
          </Row>
        ))}
        {lacks.map((term) => (
          <Row key={term} gap="sm">
            <Icon icon={Minus} size={16} tone="muted" />
            <Text variant="small" tone="muted">
              {t(`terms.${term}`)}
            </Text>
          </Row>
        ))}
      </Stack>
    </Card>
  );
}
