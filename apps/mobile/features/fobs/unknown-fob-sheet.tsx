import type { FobKey, FobKind } from '@latchway/shared/contracts/fobs';
import { useMemo, useState } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { useIsOnline } from '@/lib/connection';
import { useTranslation } from '@/lib/text';
import { FobKindChoice } from './fob-kind-choice';
import { KeyFinder, WithKeys } from './key-finder';
import { placeOf } from './key-lines';
import { useEnrol } from './use-enrol';

interface UnknownFobProps {
  uid: string;
  keys: FobKey[];
  onClose: () => void;
}

export function UnknownFobSheet({ uid, keys, onClose }: UnknownFobProps) {
  const { t } = useTranslation('fobs');
  const isOnline = useIsOnline();
  const [isChoosing, setIsChoosing] = useState(false);
  const [fobKind, setFobKind] = useState<FobKind>('standard');
  const enrol = useEnrol(onClose);
  const bareKeysFirst = useMemo(
    () => [...keys].sort((a, b) => Number(Boolean(a.fobUid)) - Number(Boolean(b.fobUid))),
    [keys],
  );

  if (!isChoosing) {
    return (
      <Sheet
        visible
        title={t('unknown.title')}
        message={t(isOnline ? 'unknown.message' : 'unknown.offline', { uid })}
        onClose={onClose}
        footer={
          <>
            <Button label={t('unknown.enrol')} onPress={() => setIsChoosing(true)} />
            <Button label={t('kit:notNow')} variant="text" onPress={onClose} />
          </>
        }
      />
    );
  }
  return (
    <Sheet visible anchored title={t('unknown.enrol')} onClose={onClose}>
      <WithKeys>
        <FobKindChoice value={fobKind} onChange={setFobKind} />
        <Banner tone="danger" message={enrol.error?.message} />
        <KeyFinder
          keys={bareKeysFirst}
          renderKey={(key) => {
            const label = t(key.fobUid ? 'fob.replace' : 'fob.enrol');
            return (
              <ListRow
                title={key.label}
                subtitle={placeOf(key)}
                action={
                  <Button
                    compact
                    variant="secondary"
                    label={label}
                    spokenLabel={`${label}: ${key.label}`}
                    disabled={enrol.isPending}
                    onPress={() => enrol.mutate({ id: key.id, fobUid: uid, fobKind })}
                  />
                }
              />
            );
          }}
        />
      </WithKeys>
    </Sheet>
  );
}
