import { updateProfile } from '@latchway/shared/contracts/account';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { TextField } from '@/components/fields/text-field';
import { Screen } from '@/components/screen';
import { useCallForm } from '@/lib/forms';
import { useSession } from '@/lib/session';
import { useTranslation } from '@/lib/text';
import { finishWith } from './finish';

const saveProfile = { ...updateProfile, input: updateProfile.input.required({ name: true }) };

export function ProfileScreen() {
  const { t } = useTranslation('account');
  const user = useSession((session) => session.user);
  const form = useCallForm(saveProfile, {
    defaultValues: { name: user?.name, phone: user?.phone ?? '' },
    onSuccess: (saved) => finishWith(saved, t('profile.saved')),
  });
  return (
    <Screen
      title={t('profile.title')}
      back="/account"
      unsaved={form.formState.isDirty}
      footer={<Button label={t('kit:save')} loading={form.isSending} onPress={form.submit} />}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('profile.name')}
        hint={t('profile.nameHint')}
        autoComplete="name"
      />
      <TextField
        control={form.control}
        name="phone"
        label={t('profile.phone')}
        hint={t('profile.phoneHint')}
        kind="phone"
        autoComplete="tel"
        onSubmitEditing={form.submit}
      />
      <Banner tone="danger" message={form.reason} />
    </Screen>
  );
}
