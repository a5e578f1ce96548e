import {
  API_KEY_SCOPES,
  createApiKey,
  listApiKeys,
  revokeApiKey,
  type ApiKey,
} from '@latchway/shared/contracts/api-keys';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { ChoiceField } from '@/components/fields/choice-field';
import { TextField } from '@/components/fields/text-field';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { useCall } from '@/lib/api';
import { useCallForm } from '@/lib/forms';
import { useTranslation } from '@/lib/text';
import { formatRelative } from '@/lib/time';
import { ConnectionList } from './connection-list';
import { CopyRow } from './copy-row';
import { RemoveSheet } from './remove-sheet';
import { ShownOnceSheet } from './shown-once-sheet';

export function ApiKeys() {
  const { t } = useTranslation('integrations');
  return (
    <ConnectionList
      title={t('apiKeys.title')}
      hint={t('apiKeys.hint')}
      query={useCall(listApiKeys, {})}
      row={(apiKey, open) => <ApiKeyRow apiKey={apiKey} onRevoke={open} />}
      itemSheet={({ id, name }, close) => (
        <RemoveSheet
          call={revokeApiKey}
          input={{ id }}
          title={t('apiKeys.revokeNamed', { name })}
          message={t('apiKeys.revokeHint')}
          confirmLabel={t('apiKeys.revoke')}
          onClose={close}
        />
      )}
      addSheet={(close) => <NewApiKeySheet onClose={close} />}
    />
  );
}

function ApiKeyRow({ apiKey, onRevoke }: { apiKey: ApiKey; onRevoke: () => void }) {
  const { t } = useTranslation('integrations');
  const { name, scope, hint, lastUsedAt } = apiKey;
  const use = lastUsedAt
    ? t('apiKeys.used', { when: formatRelative(lastUsedAt) })
    : t('apiKeys.neverUsed');
  return (
    <ListRow
      icon={KeyRound}
      title={name}
      subtitle={`…${hint} · ${t(`apiKeys.scope.${scope}`)} · ${use}`}
      action={
        <Button
          compact
          variant="dangerText"
          label={t('apiKeys.revoke')}
          spokenLabel={t('apiKeys.revokeNamed', { name })}
          onPress={onRevoke}
        />
      }
    />
  );
}

function NewApiKeySheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('integrations');
  const [token, setToken] = useState<string>();
  const { control, submit, isSending, reason } = useCallForm(createApiKey, {
    defaultValues: { name: '', scope: 'full' },
    onSuccess: (created) => setToken(created.token),
  });
  if (token) {
    return (
      <ShownOnceSheet title={t('apiKeys.new')} message={t('apiKeys.usage')} onClose={onClose}>
        <CopyRow label={t('apiKeys.token')} value={token} />
      </ShownOnceSheet>
    );
  }
  return (
    <Sheet
      visible
      title={t('apiKeys.new')}
      onClose={onClose}
      footer={<Button label={t('create')} loading={isSending} onPress={submit} />}
    >
      <TextField control={control} name="name" label={t('apiKeys.name')} />
      <ChoiceField
        control={control}
        name="scope"
        look="segmented"
        label={t('apiKeys.access')}
        options={API_KEY_SCOPES.map((value) => ({ value, label: t(`apiKeys.scope.${value}`) }))}
      />
      <Banner tone="danger" message={reason} />
    </Sheet>
  );
}
