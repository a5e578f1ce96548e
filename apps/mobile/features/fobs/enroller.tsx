import { enrolFob, type FobKey, type FobKind } from '@latchway/shared/contracts/fobs';
import { useState } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Input } from '@/components/fields/text-field';
import { Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { useTranslation } from '@/lib/text';
import { signal } from './feedback';
import { FobKindChoice } from './fob-kind-choice';
import { placeOf } from './key-lines';
import { ReaderPanel } from './reader-panel';
import { useEnrol } from './use-enrol';
import { useFobReader } from './use-fob-reader';

interface EnrollerProps {
  keyRecord: FobKey;
  keepScanning?: boolean;
  onEnrolled: (key: FobKey) => void;
  onSkip?: () => void;
}

/** Puts the next fob that is tapped or typed on one key. */
export function Enroller({
  keyRecord: key,
  keepScanning = false,
  onEnrolled,
  onSkip,
}: EnrollerProps) {
  const { t } = useTranslation('fobs');
  const [fobKind, setFobKind] = useState<FobKind>('standard');
  const [typed, setTyped] = useState('');
  const [typedError, setTypedError] = useState<string>();
  const enrol = useEnrol((enrolled) => {
    setTyped('');
    onEnrolled(enrolled);
  });

  const reader = useFobReader({
    keepScanning,
    onRead: (read) => {
      if (!('uid' in read)) return signal('error', t('reader.notATag'));
      // Otherwise this fob would replace the one that is still being saved on the same key.
      if (enrol.isPending) return signal('error', t('enrol.busy'));
      enrol.mutate({ id: key.id, fobUid: read.uid, fobKind });
      return key.label;
    },
  });

  const submitTyped = () => {
    const { data } = enrolFob.input.safeParse({ id: key.id, fobUid: typed, fobKind });
    setTypedError(data ? undefined : t('validation:fobUid'));
    if (data && !enrol.isPending) enrol.mutate(data);
  };

  return (
    <Stack>
      <Card tone="accent">
        <Text variant="strong">{t('enrol.tapFor')}</Text>
        <Stack gap="none">
          <Text variant="heading">{key.label}</Text>
          <Text>{placeOf(key)}</Text>
        </Stack>
        {key.fobUid && <Text variant="small">{t('enrol.replaces', { uid: key.fobUid })}</Text>}
        {onSkip && <Button label={t('enrol.skip')} variant="secondary" onPress={onSkip} />}
      </Card>
      <Banner tone="danger" message={enrol.error?.message} />
      <ReaderPanel reader={reader} />
      <FobKindChoice value={fobKind} onChange={setFobKind} />
      <Input
        label={t('enrol.uid')}
        hint={t('enrol.uidHint')}
        value={typed}
        error={typedError}
        autoCapitalize="characters"
        autoCorrect={false}
        submitBehavior="submit"
        blurOnSubmit={false}
        onChangeText={setTyped}
        onSubmitEditing={submitTyped}
      />
      <Button label={t('fob.enrol')} loading={enrol.isPending} onPress={submitTyped} />
    </Stack>
  );
}
