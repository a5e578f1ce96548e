import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { Button } from '@/components/button';
import { Row } from '@/components/layout';
import { ConfirmSheet } from '@/components/sheet';
import { useUnsyncedTapCount } from '@/features/fobs/tap-queue';
import { useTranslation } from '@/lib/text';
import { signOutOfDevice } from './sign-out-of-device';

export function SignOutButton() {
  const { t } = useTranslation('account');
  const unsynced = useUnsyncedTapCount();
  const [step, setStep] = useState<'idle' | 'asking' | 'leaving'>('idle');
  const leave = () => {
    setStep('leaving');
    void signOutOfDevice();
  };
  return (
    <Row>
      <Button
        compact
        variant="secondary"
        icon={LogOut}
        label={t('signOut.action')}
        loading={step === 'leaving'}
        onPress={unsynced > 0 ? () => setStep('asking') : leave}
      />
      <ConfirmSheet
        visible={step === 'asking'}
        title={t('signOut.unsyncedTitle')}
        message={t('signOut.unsynced', { count: unsynced })}
        confirmLabel={t('signOut.anyway')}
        destructive
        onConfirm={leave}
        onClose={() => setStep('idle')}
      />
    </Row>
  );
}
