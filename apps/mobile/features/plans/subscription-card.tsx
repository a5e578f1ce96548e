import {
  cancelPlan,
  resumePlan,
  type PlanOffer,
  type PlanOverview,
  type Subscription,
} from '@latchway/shared/contracts/plans';
import { useState } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Details } from '@/components/details';
import { Row, Stack } from '@/components/layout';
import { Pill } from '@/components/pill';
import { ConfirmSheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useAction } from '@/lib/api';
import { formatPrice } from '@/features/stores/money';
import { useTranslation } from '@/lib/text';
import { formatDateTime } from '@/lib/time';
import { billing } from './billing';
import { PaymentSheet } from './payment-sheet';

const TONES = { active: 'success', past_due: 'danger', cancelled: 'neutral' } as const;

function coverOf({ credit, billing: mode }: PlanOverview): PlanOffer['cover'] {
  if (credit.weekly > 0) return 'credit';
  return mode === 'invoice' ? 'invoice' : 'payment';
}

export function SubscriptionCard({
  overview,
  plan,
}: {
  overview: PlanOverview;
  plan: Subscription;
}) {
  const { t } = useTranslation('plans');
  const [sheet, setSheet] = useState<'cancel' | 'pay' | null>(null);
  const close = () => setSheet(null);
  const cancel = useAction(cancelPlan, {
    inlineError: true,
    onSuccess: () => billing.cancel().finally(close),
  });
  const resume = useAction(resumePlan);
  const restart = useAction(resumePlan, { inlineError: true, onSuccess: close });

  const { status, amount, currency, endsAt } = plan;
  const end = formatDateTime(endsAt ?? plan.periodEnd);
  const dateLabel = status === 'cancelled' ? 'ended' : endsAt ? 'ends' : 'renews';

  return (
    <Stack>
      <Card>
        <Row justify="space-between">
          <Text variant="subheading" level={2}>
            {t('name.weekly')}
          </Text>
          <Pill label={t(`status.${status}`)} tone={TONES[status]} />
        </Row>
        <Details
          rows={[
            { label: t(`account.${dateLabel}`), value: end },
            {
              label: t('account.price'),
              value: t('account.aWeek', { price: formatPrice(amount, currency) }),
            },
            {
              label: t('account.keys'),
              value: t('account.keysOf', {
                used: overview.weeklyBookings,
                cap: overview.weeklyCap,
              }),
            },
          ]}
        />
      </Card>
      {endsAt && (
        <Banner
          tone={status === 'cancelled' ? 'neutral' : 'warning'}
          message={t(`account.ending.${status}`, { end })}
        />
      )}
      <Stack gap="xs">
        {status !== 'active' && (
          <Button label={t('account.restart')} onPress={() => setSheet('pay')} />
        )}
        {status === 'active' && plan.cancelAtPeriodEnd && (
          <Button
            label={t('account.resume')}
            loading={resume.isPending}
            onPress={() => resume.mutate({})}
          />
        )}
        {status !== 'cancelled' && !plan.cancelAtPeriodEnd && (
          <Button
            label={t('account.cancel')}
            variant="dangerText"
            onPress={() => setSheet('cancel')}
          />
        )}
      </Stack>
      <ConfirmSheet
        visible={sheet === 'cancel'}
        title={t('account.cancelTitle')}
        message={t('account.cancelMessage', { end })}
        confirmLabel={t('account.cancelConfirm')}
        destructive
        loading={cancel.isPending}
        error={cancel.error?.reason}
        onConfirm={() => cancel.mutate({})}
        onClose={close}
      />
      <PaymentSheet
        visible={sheet === 'pay'}
        offer={{ plan: 'weekly', amount, currency, cover: coverOf(overview) }}
        confirmLabel={t('account.restart')}
        complete={(paymentRef) => restart.mutateAsync({ paymentRef })}
        onClose={close}
      />
    </Stack>
  );
}
