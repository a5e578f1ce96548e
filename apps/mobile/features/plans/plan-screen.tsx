import { getPlan, listPayments } from '@latchway/shared/contracts/plans';
import { PLANS } from '@latchway/shared/contracts/vocabulary';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Gift from 'lucide-react-native/icons/gift';
import Receipt from 'lucide-react-native/icons/receipt';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Section } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Pill } from '@/components/pill';
import { Screen } from '@/components/screen';
import { Empty, QueryState } from '@/components/states';
import { useCall, usePagedCall } from '@/lib/api';
import { formatPrice } from '@/features/stores/money';
import { useTranslation } from '@/lib/text';
import { formatDate } from '@/lib/time';
import { SubscriptionCard } from './subscription-card';

const TONES = { paid: 'neutral', credit: 'success', invoiced: 'info', unpaid: 'danger' } as const;

function Payments() {
  const { t } = useTranslation('plans');
  const query = usePagedCall(listPayments, { limit: 10 });
  if (query.data && query.items.length === 0) return null;
  return (
    <Section title={t('account.payments')} gap="none">
      <QueryState query={query}>
        {() =>
          query.items.map(({ id, plan, amount, currency, state, createdAt }) => (
            <ListRow
              key={id}
              icon={Receipt}
              title={formatPrice(amount, currency)}
              subtitle={`${t(`name.${plan}`)} · ${formatDate(createdAt)}`}
              value={<Pill label={t(`paymentState.${state}`)} tone={TONES[state]} />}
            />
          ))
        }
      </QueryState>
      {query.hasNextPage && (
        <Button label={t('account.more')} variant="text" onPress={query.loadMore} />
      )}
    </Section>
  );
}

export function PlanScreen() {
  const { t } = useTranslation('plans');
  const query = useCall(getPlan, {});
  return (
    <Screen title={t('account.title')} back="/account">
      <QueryState query={query}>
        {(overview) => (
          <>
            {overview.subscription ? (
              <SubscriptionCard overview={overview} plan={overview.subscription} />
            ) : (
              <Empty icon={CalendarSync} title={t('account.none')} message={t('account.noneHint')}>
                <Button label={t('account.chooseKey')} variant="secondary" href="/keys" />
              </Empty>
            )}
            {PLANS.filter((plan) => overview.credit[plan] > 0).map((plan) => (
              <Banner
                key={plan}
                tone="success"
                icon={Gift}
                title={t('account.credit', {
                  number: overview.credit[plan],
                  plan: t(`name.${plan}`),
                })}
                message={t(`account.creditHint.${plan}`)}
              />
            ))}
            <Payments />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
