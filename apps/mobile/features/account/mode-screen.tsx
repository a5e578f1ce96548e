import { chooseMode, modeOf } from '@latchway/shared/contracts/auth';
import { useState } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { ConfirmSheet } from '@/components/sheet';
import { ModeChoice, modeInput } from '@/features/onboarding/mode-choice';
import { useAction } from '@/lib/api';
import { useSession } from '@/lib/session';
import { useTranslation } from '@/lib/text';
import { finishWith } from './finish';

export function ModeScreen() {
  const { t } = useTranslation('account');
  const user = useSession((session) => session.user);
  const [mode, setMode] = useState((user && modeOf(user)) ?? 'host');
  const [isAsking, setAsking] = useState(false);
  const choose = useAction(chooseMode, {
    inlineError: true,
    onSuccess: (saved) => finishWith(saved, t('mode.saved')),
  });
  const leavesOffice = mode === 'host' && Boolean(user?.orgId);
  const save = () => {
    setAsking(false);
    choose.mutate(modeInput(mode));
  };
  return (
    <Screen
      title={t('mode.title')}
      back="/account"
      footer={
        <Button
          label={t('kit:save')}
          loading={choose.isPending}
          onPress={leavesOffice ? () => setAsking(true) : save}
        />
      }
    >
      <ModeChoice value={mode} onChange={setMode} />
      <Banner tone="danger" message={choose.error?.reason} />
      <ConfirmSheet
        visible={isAsking}
        title={t('mode.leaveTitle')}
        message={t('mode.leaveMessage')}
        confirmLabel={t('mode.leave')}
        destructive
        onConfirm={save}
        onClose={() => setAsking(false)}
      />
    </Screen>
  );
}
