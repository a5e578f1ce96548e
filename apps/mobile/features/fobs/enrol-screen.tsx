import { removeFob, type FobKey } from '@latchway/shared/contracts/fobs';
import { useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useMemo, useState } from 'react';
import { goBack } from '@/components/back-button';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Columns, Section, Stack } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { Empty } from '@/components/states';
import { useAction } from '@/lib/api';
import { useTranslation } from '@/lib/text';
import { Enroller } from './enroller';
import { rememberKey } from './fob-map';
import { KeyFinder, WithKeys } from './key-finder';
import { placeOf } from './key-lines';
import { useLocalKeys } from './local-custody';
import { Tally } from './tally';
import { useLiveFobMap } from './tap-sync';

/** Enrols the key named by `keyId`, or goes down the cabinet through the keys that have no fob. */
export function EnrolScreen() {
  const { keyId } = useLocalSearchParams<{ keyId?: string }>();
  useLiveFobMap();
  return keyId ? <EnrolOne keyId={keyId} /> : <EnrolAll />;
}

function EnrolOne({ keyId }: { keyId: string }) {
  const { t } = useTranslation('fobs');
  const key = useLocalKeys().find(({ id }) => id === keyId);
  return (
    <Screen title={t(key?.fobUid ? 'fob.replace' : 'fob.enrol')} back={`/keys/${keyId}`}>
      <WithKeys>
        {key ? (
          <Enroller keyRecord={key} onEnrolled={() => goBack(`/keys/${keyId}`)} />
        ) : (
          <Empty icon={KeyRound} title={t('enrol.noSuchKey')} />
        )}
      </WithKeys>
    </Screen>
  );
}

function EnrolAll() {
  const { t } = useTranslation('fobs');
  const keys = useLocalKeys();
  const [position, setPosition] = useState<string | null>(null);
  const [last, setLast] = useState<FobKey | null>(null);
  const undo = useAction(removeFob, {
    onSuccess: (key) => {
      rememberKey(key);
      setPosition(key.id);
      setLast(null);
    },
  });

  const bare = useMemo(() => keys.filter((key) => !key.fobUid), [keys]);
  const onward = keys.slice(
    Math.max(
      0,
      keys.findIndex(({ id }) => id === position),
    ),
  );
  const current = onward.find((key) => !key.fobUid) ?? bare[0];
  const following = current && bare[(bare.indexOf(current) + 1) % bare.length];
  const done = keys.length - bare.length;

  return (
    <Screen title={t('enrol.title')} subtitle={t('enrol.subtitle')} back="/scan" wide>
      <WithKeys>
        <Columns>
          <Stack>
            <Tally
              label={t('enrol.progress', { done, total: keys.length })}
              done={done}
              total={keys.length}
            />
            {last && (
              <Banner
                tone="success"
                message={t('enrol.last', { label: last.label, uid: last.fobUid })}
                action={
                  <Button
                    compact
                    variant="secondary"
                    label={t('enrol.undo')}
                    loading={undo.isPending}
                    onPress={() => undo.mutate({ id: last.id })}
                  />
                }
              />
            )}
            {current ? (
              <Enroller
                keyRecord={current}
                keepScanning
                onEnrolled={setLast}
                onSkip={following !== current ? () => setPosition(following!.id) : undefined}
              />
            ) : (
              <Empty icon={CircleCheck} title={t('enrol.allDone')}>
                <Button label={t('scan.title')} href="/scan" />
              </Empty>
            )}
          </Stack>
          {current && (
            <Section title={t('enrol.remaining')}>
              <KeyFinder
                keys={bare}
                renderKey={(key) => (
                  <ListRow
                    title={key.label}
                    subtitle={placeOf(key)}
                    selected={key === current}
                    onPress={() => setPosition(key.id)}
                  />
                )}
              />
            </Section>
          )}
        </Columns>
      </WithKeys>
    </Screen>
  );
}
