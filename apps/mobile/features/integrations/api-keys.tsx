import {
  API_KEY_SCOPES,
  createApiKey,
  listApiKeys,
  revokeApiKey,
  type ApiKey,
} from '@latchway/shared/contracts/api-keys';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { ChoiceField } from '@/components/fields/choice-field';
import { TextField } from '@/components/fields/text-field';
import { Section } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { ConfirmSheet, Sheet } from '@/components/sheet';
import { QueryState, Skeleton } from '@/components/states';
import { useAction, useCall } from '@/lib/api';
import { useCallForm } from '@/lib/forms';
import { useTranslation } from '@/lib/text';
import { formatRelative } from '@/lib/time';
import { CopyRow } from './copy-row';
import { ShownOnceSheet } from './shown-once-sheet';

export function ApiKeys() {
  const { t } = useTranslation('integrations');
  const keys = useCall(listApiKeys, {});
  const [adding, setAdding] = useState(false);
  return (
    <Section
      title={t('apiKeys.title')}
      hint={t('apiKeys.hint')}
      gap="none"
      action={
        <Button
          compact
          variant="text"
          icon={Plus}
          label={t('add')}
          spokenLabel={`${t('add')}: ${t('apiKeys.title')}`}
          onPress={() => setAdding(true)}
        />
      }
    >
      <QueryState query={keys} skeleton={<Skeleton rows={1} />}>
        {({ items }) => items.map((apiKey) => <ApiKeyRow key={apiKey.id} apiKey={apiKey} />)}
      </QueryState>
      {adding && <NewApiKeySheet onClose={() => setAdding(false)} />}
    </Section>
  );
}

function ApiKeyRow({ apiKey: { id, name, scope, hint, lastUsedAt } }: { apiKey: ApiKey }) {
  const { t } = useTranslation('integrations');
  const [revoking, setRevoking] = useState(false);
  const revoke = useAction(revokeApiKey, { inlineError: true });
  const use = lastUsedAt
    ? t('apiKeys.used', { when: formatRelative(lastUsedAt) })
    : t('apiKeys.neverUsed');
  return (
    <>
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
            onPress={() => setRevoking(true)}
          />
        }
      />
      <ConfirmSheet
        visible={revoking}
        destructive
        title={t('apiKeys.revokeNamed', { name })}
        message={t('apiKeys.revokeHint')}
        confirmLabel={t('apiKeys.revoke')}
        loading={revoke.isPending}
        error={revoke.error?.reason}
        onConfirm={() => revoke.mutate({ id })}
        onClose={() => setRevoking(false)}
      />
    </>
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
