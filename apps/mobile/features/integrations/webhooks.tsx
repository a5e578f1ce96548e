import { createWebhook, listWebhooks } from '@latchway/shared/contracts/webhooks';
import Plus from 'lucide-react-native/icons/plus';
import WebhookIcon from 'lucide-react-native/icons/webhook';
import { useState } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { TextField } from '@/components/fields/text-field';
import { Section } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Pill } from '@/components/pill';
import { Sheet } from '@/components/sheet';
import { QueryState, Skeleton } from '@/components/states';
import { useCall } from '@/lib/api';
import { useCallForm } from '@/lib/forms';
import { useTranslation } from '@/lib/text';
import { CopyRow } from './copy-row';
import { ShownOnceSheet } from './shown-once-sheet';
import { WebhookSheet } from './webhook-sheet';

export function Webhooks() {
  const { t } = useTranslation('integrations');
  const webhooks = useCall(listWebhooks, {}, { secret: true });
  const [adding, setAdding] = useState(false);
  const [openId, setOpenId] = useState<string>();
  const opened = webhooks.data?.items.find(({ id }) => id === openId);
  return (
    <Section
      title={t('webhooks.title')}
      hint={t('webhooks.hint')}
      gap="none"
      action={
        <Button
          compact
          variant="text"
          icon={Plus}
          label={t('add')}
          spokenLabel={`${t('add')}: ${t('webhooks.title')}`}
          onPress={() => setAdding(true)}
        />
      }
    >
      <QueryState query={webhooks} skeleton={<Skeleton rows={1} />}>
        {({ items }) =>
          items.map(({ id, url, kind, active }) => (
            <ListRow
              key={id}
              icon={WebhookIcon}
              title={new URL(url).host}
              subtitle={t(`webhooks.kind.${kind}`)}
              value={active ? undefined : <Pill tone="danger" label={t('webhooks.off')} />}
              onPress={() => setOpenId(id)}
            />
          ))
        }
      </QueryState>
      {adding && <NewWebhookSheet onClose={() => setAdding(false)} />}
      {opened && <WebhookSheet webhook={opened} onClose={() => setOpenId(undefined)} />}
    </Section>
  );
}

function NewWebhookSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('integrations');
  const [secret, setSecret] = useState<string>();
  const { control, submit, isSending, reason } = useCallForm(createWebhook, {
    defaultValues: { url: '' },
    onSuccess: (created) => setSecret(created.secret),
  });
  if (secret) {
    return (
      <ShownOnceSheet title={t('webhooks.new')} message={t('webhooks.verify')} onClose={onClose}>
        <CopyRow label={t('signingSecret')} value={secret} />
      </ShownOnceSheet>
    );
  }
  return (
    <Sheet
      visible
      title={t('webhooks.new')}
      onClose={onClose}
      footer={<Button label={t('create')} loading={isSending} onPress={submit} />}
    >
      <TextField
        control={control}
        name="url"
        kind="url"
        label={t('url')}
        onSubmitEditing={submit}
      />
      <Banner tone="danger" message={reason} />
    </Sheet>
  );
}
