import { listCounterStores } from '@latchway/shared/contracts/counter';
import { LOCKER_TOKEN_PREFIX } from '@latchway/shared/contracts/lockers';
import { useMutation } from '@tanstack/react-query';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useState } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Input } from '@/components/fields/text-field';
import { Screen } from '@/components/screen';
import { CodeScanner } from '@/features/counter/code-scanner';
import { ApiError, send } from '@/lib/api';
import { endSession } from '@/lib/session';
import { useTranslation } from '@/lib/text';

const CREDENTIAL = new RegExp(`^${LOCKER_TOKEN_PREFIX}[\\w-]+$`);

interface PairingProps {
  wasRevoked: boolean;
  onPaired: (token: string) => Promise<void>;
}

export function PairingScreen({ wasRevoked, onPaired }: PairingProps) {
  const { t } = useTranslation('lockers');
  const [text, setText] = useState('');
  const [scanning, setScanning] = useState(false);
  const pair = useMutation({
    mutationFn: async (token: string) => {
      if (!CREDENTIAL.test(token)) throw new ApiError(401, 'unauthorized', t('pairing.unknown'));
      await send(listCounterStores, {}, { token });
      // Strangers will use this screen, so whoever set it up must not stay signed in on it.
      endSession();
      await onPaired(token);
    },
  });
  const submit = () => pair.mutate(text.trim());
  const scanned = (token: string) => {
    setScanning(false);
    pair.mutate(token);
  };

  return (
    <Screen
      title={t('pairing.title')}
      subtitle={t('pairing.hint')}
      footer={
        !scanning && (
          <>
            <Button label={t('pairing.connect')} loading={pair.isPending} onPress={submit} />
            <Button
              label={t('pairing.scan')}
              variant="text"
              icon={ScanLine}
              onPress={() => setScanning(true)}
            />
          </>
        )
      }
    >
      {wasRevoked && <Banner tone="warning" message={t('pairing.revoked')} />}
      {scanning ? (
        <CodeScanner facing="front" onScan={scanned} onManual={() => setScanning(false)} />
      ) : (
        <Input
          label={t('credential')}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submit}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
          error={pair.error?.status === 401 ? t('pairing.unknown') : pair.error?.message}
        />
      )}
    </Screen>
  );
}
