import {
  getSupportConsent,
  getSupportLine,
  listMyMessages,
  setSupportConsent,
  writeToSupport,
} from '@latchway/shared/contracts/support';
import * as Linking from 'expo-linking';
import Phone from 'lucide-react-native/icons/phone';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Toggle } from '@/components/fields/switch-field';
import { TextField } from '@/components/fields/text-field';
import { Section, Stack } from '@/components/layout';
import { Screen } from '@/components/screen';
import { QueryState, Skeleton } from '@/components/states';
import { Text } from '@/components/text';
import { useAction, useCall, usePagedCall } from '@/lib/api';
import { useCallForm } from '@/lib/forms';
import { useHasRole } from '@/lib/session';
import { useTranslation } from '@/lib/text';
import { Conversation } from './conversation';

function CallCard() {
  const { t } = useTranslation('support');
  const line = useCall(getSupportLine, {}, { live: false });
  return (
    <QueryState query={line} skeleton={<Skeleton rows={2} />}>
      {({ phone }) => (
        <Card soft tone="accent">
          <Stack gap="none">
            <Text variant="heading" selectable>
              {phone}
            </Text>
            <Text>{t('call.hint')}</Text>
          </Stack>
          <Button
            label={t('call.button')}
            icon={Phone}
            onPress={() => Linking.openURL(`tel:${phone}`)}
          />
        </Card>
      )}
    </QueryState>
  );
}

function Chat() {
  const { t } = useTranslation('support');
  const messages = usePagedCall(listMyMessages, { limit: 20 });
  const form = useCallForm(writeToSupport, {
    defaultValues: { body: '' },
    onSuccess: (): void => form.reset(),
  });
  return (
    <Section title={t('chat.title')} hint={t('chat.hint')}>
      <Conversation messages={messages} />
      <TextField control={form.control} name="body" label={t('chat.message')} multiline />
      <Banner tone="danger" message={form.reason} />
      <Button
        label={t('chat.send')}
        variant="secondary"
        loading={form.isSending}
        onPress={form.submit}
      />
    </Section>
  );
}

function Consent() {
  const { t } = useTranslation('support');
  const consent = useCall(getSupportConsent, {});
  const change = useAction(setSupportConsent);
  return (
    <Section title={t('consent.title')}>
      <QueryState query={consent} skeleton={<Skeleton rows={1} />}>
        {({ allowed }) => (
          <Toggle
            label={t('consent.label')}
            hint={t('consent.hint')}
            value={allowed}
            disabled={change.isPending}
            onChange={(next) => change.mutate({ allowed: next })}
          />
        )}
      </QueryState>
    </Section>
  );
}

export function SupportScreen() {
  const { t } = useTranslation('support');
  const decides = useHasRole('host', 'manager');
  return (
    <Screen title={t('title')} back="/more">
      <CallCard />
      <Chat />
      {decides && <Consent />}
    </Screen>
  );
}
