import { chooseMode, type User } from '@latchway/shared/contracts/auth';
import { Redirect } from 'expo-router';
import { useController } from 'react-hook-form';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { TextField } from '@/components/fields/text-field';
import { Screen } from '@/components/screen';
import { signOutOfDevice } from '@/features/account/sign-out-of-device';
import { WaitingInvitations } from '@/features/invitations/waiting-invitations';
import { useNextRoute } from '@/features/sign-in/destination';
import { Entrance } from '@/features/sign-in/entrance';
import { useCallForm } from '@/lib/forms';
import { setSessionUser, useSession } from '@/lib/session';
import { useTranslation } from '@/lib/text';
import { ModeChoice, modeInput } from './mode-choice';

export function ChooseModeScreen() {
  const user = useSession((session) => session.user);
  const next = useNextRoute();
  if (!user) return <Redirect href="/welcome" />;
  if (user.roles.length > 0) return <Redirect href={next ?? '/'} />;
  return (
    <Entrance>
      <ModeForm user={user} />
    </Entrance>
  );
}

/** The names are asked here, since the first one is only a guess from the email address. */
function ModeForm({ user }: { user: User }) {
  const { t } = useTranslation('onboarding');
  const form = useCallForm(chooseMode, {
    defaultValues: { ...modeInput('host'), name: user.name, officeName: '' },
    onSuccess: setSessionUser,
  });
  const mode = useController({ control: form.control, name: 'mode' }).field;
  return (
    <Screen
      title={t('mode.title')}
      subtitle={t('mode.message')}
      footer={
        <>
          <Banner tone="danger" message={form.reason} />
          <Button label={t('mode.continue')} loading={form.isSending} onPress={form.submit} />
        </>
      }
    >
      <WaitingInvitations />
      <ModeChoice value={mode.value} onChange={mode.onChange} />
      <TextField
        control={form.control}
        name="name"
        label={t('mode.yourName')}
        autoComplete="name"
        selectTextOnFocus
      />
      {mode.value !== 'host' && (
        <TextField
          control={form.control}
          name="officeName"
          label={t('mode.officeName')}
          hint={t('mode.officeNameHint')}
          autoComplete="organization"
        />
      )}
      <Button label={t('account:signOut.action')} variant="text" onPress={signOutOfDevice} />
    </Screen>
  );
}
