import type { LoginProvider, PlatformGrant } from '@latchway/shared/contracts/platform-login';
import { makeRedirectUri, useAuthRequest } from 'expo-auth-session';
import { useMemo, useState } from 'react';
import { reasonOf, serverUrl } from '@/lib/api';
import { useTranslation } from '@/lib/text';

/**
 * Runs a provider's login with PKCE and hands the grant on. The request is prepared ahead, since
 * browsers block a window that doesn't open straight from the tap.
 */
export function usePlatformGrant(
  provider: LoginProvider,
  onGrant: (grant: PlatformGrant) => Promise<unknown>,
) {
  const { t } = useTranslation('sign-in');
  const [isBusy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();
  const { id, name, clientId, scopes, authorizationUrl } = provider;
  const redirectUri = makeRedirectUri({ path: 'auth/callback' });
  const discovery = useMemo(
    () => ({ authorizationEndpoint: new URL(authorizationUrl, serverUrl).href }),
    [authorizationUrl],
  );
  const [request, , prompt] = useAuthRequest({ clientId, scopes, redirectUri }, discovery);

  async function start() {
    setBusy(true);
    setProblem(undefined);
    try {
      const result = await prompt();
      if (result.type === 'success') {
        await onGrant({
          provider: id,
          code: result.params.code ?? '',
          verifier: request?.codeVerifier ?? '',
          redirectUri,
        });
      } else if (result.type === 'error' && result.error?.code !== 'access_denied') {
        setProblem(t('platform.failed', { name }));
      } else {
        setProblem(t('platform.cancelled', { name }));
      }
    } catch (error) {
      setProblem(reasonOf(error));
    } finally {
      setBusy(false);
    }
  }

  return { start, isReady: request !== null, isBusy, problem };
}
