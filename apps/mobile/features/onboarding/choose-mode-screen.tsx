import { chooseMode, type Mode } from '@latchway/shared/contracts/auth';
import { Redirect } from 'expo-router';
import { useState } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { signOutOfDevice } from '@/features/account/sign-out-of-device';
import { WaitingInvitations } from '@/features/invitations/waiting-invitations';
import { useNextRoute } from '@/features/sign-in/destination';
import { Entrance } from '@/features/sign-in/entrance';
import { useAction } from '@/lib/api';
import { setSessionUser, useSession } from '@/lib/session';
import { useTranslation } from '@/lib/text';
import { ModeChoice, modeInput } from './mode-choice';

export function ChooseModeScreen() {
  const { t } = useTranslation('onboarding');
  const user = useSession((session) => session.user);
  const next = useNextRoute();
  const [mode, setMode] = useState<Mode>('host');
  const choose = useAction(chooseMode, { inlineError: true, onSuccess: setSessionUser });

  if (!user) return <Redirect href="/welcome" />;
  if (user.roles.length > 0) return <Redirect href={next ?? '/'} />;
  return (
    <Entrance>
      <Screen
        title={t('mode.title')}
        subtitle={t('mode.message')}
        footer={
          <>
            <Button
              label={t('mode.continue')}
              loading={choose.isPending}
              onPress={() => choose.mutate(modeInput(mode))}
            />
            <Button label={t('account:signOut.action')} variant="text" onPress={signOutOfDevice} />
          </>
        }
      >
        <WaitingInvitations />
        <ModeChoice value={mode} onChange={setMode} />
        <Banner tone="danger" message={choose.error?.reason} />
      </Screen>
    </Entrance>
  );
}
