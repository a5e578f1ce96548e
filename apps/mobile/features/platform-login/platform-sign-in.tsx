import {
  listLoginProviders,
  signInWithPlatform,
  type LoginProvider,
} from '@latchway/shared/contracts/platform-login';
import House from 'lucide-react-native/icons/house';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { send, useCall } from '@/lib/api';
import { startSession } from '@/lib/session';
import { useTranslation } from '@/lib/text';
import { usePlatformGrant } from './use-platform-grant';

/** A button for each provider that the operator has configured, or nothing. */
export function PlatformSignIn() {
  const { t } = useTranslation('sign-in');
  const providers = useCall(listLoginProviders, {}, { live: false }).data?.items;
  if (!providers?.length) return null;
  return (
    <Stack gap="sm">
      <Text variant="small" tone="muted">
        {t('platform.or')}
      </Text>
      {providers.map((provider) => (
        <ProviderButton key={provider.id} provider={provider} />
      ))}
    </Stack>
  );
}

function ProviderButton({ provider }: { provider: LoginProvider }) {
  const { t } = useTranslation('sign-in');
  const login = usePlatformGrant(provider, (grant) =>
    send(signInWithPlatform, grant).then(startSession),
  );
  return (
    <>
      <Button
        variant="secondary"
        icon={House}
        label={t('platform.continue', { name: provider.name })}
        disabled={!login.isReady}
        loading={login.isBusy}
        onPress={login.start}
      />
      <Banner tone="warning" message={login.problem} />
    </>
  );
}
