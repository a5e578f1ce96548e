import {
  deleteWebhook,
  listWebhookDeliveries,
  pingWebhook,
  resumeWebhook,
  type Webhook,
  type WebhookDelivery,
} from '@latchway/shared/contracts/webhooks';
import { useState } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Section } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Pill } from '@/components/pill';
import { Sheet } from '@/components/sheet';
import { QueryState, Skeleton } from '@/components/states';
import { Text } from '@/components/text';
import { useAction, usePagedCall } from '@/lib/api';
import { useTranslation } from '@/lib/text';
import { formatDateTime, formatRelative } from '@/lib/time';
import { CopyRow } from './copy-row';
import { RemoveSheet } from './remove-sheet';

const STATUS_TONES = { pending: 'pending', delivered: 'success', failed: 'danger' } as const;
// The server waits up to 15 s for the receiver.
const PING_TIMEOUT_MS = 30_000;

export function WebhookSheet({
  webhook: { id, url, active },
  onClose,
}: {
  webhook: Webhook;
  onClose: () => void;
}) {
  const { t } = useTranslation('integrations');
  const [removing, setRemoving] = useState(false);
  const deliveries = usePagedCall(listWebhookDeliveries, { id, limit: 5 });
  const ping = useAction(pingWebhook, { timeoutMs: PING_TIMEOUT_MS });
  const resume = useAction(resumeWebhook);

  if (removing) {
    return (
      <RemoveSheet
        call={deleteWebhook}
        input={{ id }}
        title={t('webhooks.remove')}
        message={t('webhooks.removeHint')}
        onClose={() => setRemoving(false)}
      />
    );
  }
  return (
    <Sheet
      visible
      title={t('webhooks.kind.webhook')}
      onClose={onClose}
      footer={
        <>
          {active ? (
            <Button
              label={t('webhooks.ping')}
              loading={ping.isPending}
              onPress={() => ping.mutate({ id })}
            />
          ) : (
            <Button
              label={t('webhooks.resume')}
              loading={resume.isPending}
              onPress={() => resume.mutate({ id })}
            />
          )}
          <Button
            label={t('webhooks.remove')}
            variant="dangerText"
            onPress={() => setRemoving(true)}
          />
        </>
      }
    >
      <CopyRow label={t('url')} value={url} />
      {!active && <Banner tone="warning" message={t('webhooks.offHint')} />}
      <Section title={t('webhooks.deliveries')} gap="none">
        <QueryState query={deliveries} skeleton={<Skeleton rows={2} />}>
          {() =>
            deliveries.items.length === 0 ? (
              <Text tone="muted">{t('webhooks.noDeliveries')}</Text>
            ) : (
              deliveries.items.map((delivery) => (
                <DeliveryRow key={delivery.id} delivery={delivery} />
              ))
            )
          }
        </QueryState>
        {deliveries.hasNextPage && (
          <Button label={t('showMore')} variant="text" onPress={deliveries.loadMore} />
        )}
      </Section>
    </Sheet>
  );
}

function DeliveryRow({ delivery }: { delivery: WebhookDelivery }) {
  const { t } = useTranslation('integrations');
  const { type, status, responseStatus, error, nextAttemptAt, createdAt } = delivery;
  const facts = [
    formatDateTime(createdAt),
    error ? t(`webhooks.error.${error}`) : responseStatus && `HTTP ${responseStatus}`,
    nextAttemptAt && t('webhooks.nextTry', { when: formatRelative(nextAttemptAt) }),
  ];
  return (
    <ListRow
      title={type}
      subtitle={facts.filter(Boolean).join(' · ')}
      value={<Pill tone={STATUS_TONES[status]} label={t(`webhooks.status.${status}`)} />}
    />
  );
}
