import { confirmEmailChange, requestEmailChange } from '@latchway/shared/contracts/account';
import { useState } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { TextField } from '@/components/fields/text-field';
import { Screen } from '@/components/screen';
import { EmailedCode } from '@/features/sign-in/emailed-code';
import { send } from '@/lib/api';
import { useCallForm } from '@/lib/forms';
import { useSession } from '@/lib/session';
import { useTranslation } from '@/lib/text';
import { finishWith } from './finish';

export function EmailScreen() {
  const { t } = useTranslation('account');
  const current = useSession((session) => session.user?.email);
  const [email, setEmail] = useState<string>();
  const form = useCallForm(requestEmailChange, {
    defaultValues: { email: '' },
    onSuccess: (_, input) => setEmail(input.email.trim()),
  });

  if (email) {
    return (
      <Screen
        title={t('sign-in:code.title')}
        subtitle={t('sign-in:code.message', { email })}
        back={() => setEmail(undefined)}
      >
        <EmailedCode
          onCode={async (code) =>
            finishWith(await send(confirmEmailChange, { email, code }), t('email.changed'))
          }
          onResend={() => send(requestEmailChange, { email })}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('email.title')}
      subtitle={t('email.message', { email: current })}
      back="/account"
      footer={
        <Button label={t('sign-in:email.send')} loading={form.isSending} onPress={form.submit} />
      }
    >
      <TextField
        control={form.control}
        name="email"
        label={t('email.label')}
        kind="email"
        autoFocus
        onSubmitEditing={form.submit}
      />
      <Banner tone="danger" message={form.reason} />
    </Screen>
  );
}
