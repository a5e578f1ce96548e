import { requestSignInCode, verifySignInCode } from '@latchway/shared/contracts/auth';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { TextField } from '@/components/fields/text-field';
import { Screen } from '@/components/screen';
import { PlatformSignIn } from '@/features/platform-login/platform-sign-in';
import { send } from '@/lib/api';
import { useCallForm } from '@/lib/forms';
import { startSession, useSession } from '@/lib/session';
import { useTranslation } from '@/lib/text';
import { destinationOf, useNextRoute } from './destination';
import { EmailedCode } from './emailed-code';
import { Entrance } from './entrance';

/** Signing in and signing up are the same two steps. */
export function SignInScreen() {
  const { t } = useTranslation('sign-in');
  const user = useSession((session) => session.user);
  const next = useNextRoute();
  const params = useLocalSearchParams<{ email?: string }>();
  const [sent, setSent] = useState<{ email: string; localCode?: string }>();
  const email = sent?.email;
  const form = useCallForm(requestSignInCode, {
    defaultValues: { email: params.email ?? '' },
    onSuccess: ({ localCode }, input) => setSent({ email: input.email.trim(), localCode }),
  });

  if (user) return <Redirect href={destinationOf(user, next)} />;
  return (
    <Entrance>
      {email ? (
        <Screen
          title={t('code.title')}
          subtitle={t('code.message', { email })}
          back={() => setSent(undefined)}
        >
          <EmailedCode
            localCode={sent.localCode}
            onCode={(code) => send(verifySignInCode, { email, code }).then(startSession)}
            onResend={() => send(requestSignInCode, { email })}
          />
        </Screen>
      ) : (
        <Screen title={t('email.title')} subtitle={t('email.message')} back="/welcome">
          <TextField
            control={form.control}
            name="email"
            label={t('email.label')}
            kind="email"
            autoComplete="email"
            enterKeyHint="send"
            autoFocus
            onSubmitEditing={form.submit}
          />
          <Banner tone="danger" message={form.reason} />
          <Button label={t('email.send')} loading={form.isSending} onPress={form.submit} />
          <PlatformSignIn />
        </Screen>
      )}
    </Entrance>
  );
}
