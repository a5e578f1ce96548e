import { createWebhook, listWebhooks } from '@latchway/shared/contracts/webhooks';
import WebhookIcon from 'lucide-react-native/icons/webhook';
import { useState } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { TextField } from '@/components/fields/text-field';
import { ListRow } from '@/components/list-row';
import { Pill } from '@/components/pill';
import { Sheet } from '@/components/sheet';
import { useCall } from '@/lib/api';
import { useCallForm } from '@/lib/forms';
import { useTranslation } from '@/lib/text';
import { ConnectionList } from './connection-list';
import { CopyRow } from './copy-row';
import { ShownOnceSheet } from './shown-once-sheet';
import { WebhookSheet } from './webhook-sheet';

export function Webhooks() {
  const { t } = useTranslation('integrations');
  return (
    <ConnectionList
      title={t('webhooks.title')}
      hint={t('webhooks.hint')}
      query={useCall(listWebhooks, {}, { secret: true })}
      row={({ url, kind, active, failing }, open) => (
        <ListRow
          icon={WebhookIcon}
          title={new URL(url).host}
          subtitle={t(`webhooks.kind.${kind}`)}
          value={
            active && !failing ? undefined : (
              <Pill tone="danger" label={t(active ? 'webhooks.failing' : 'webhooks.off')} />
            )
          }
          onPress={open}
        />
      )}
      itemSheet={(webhook, close) => <WebhookSheet webhook={webhook} onClose={close} />}
      addSheet={(close) => <NewWebhookSheet onClose={close} />}
    />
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
