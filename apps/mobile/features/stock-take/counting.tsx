import type { FobKey } from '@latchway/shared/contracts/fobs';
import { finishStockTake } from '@latchway/shared/contracts/stock-take';
import { belongsInCabinet } from '@latchway/shared/rules/stock-take';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Columns, Section, Stack } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { ConfirmSheet } from '@/components/sheet';
import { signal } from '@/features/fobs/feedback';
import { cachedKeyFor } from '@/features/fobs/fob-read';
import { KeyFinder, WithKeys } from '@/features/fobs/key-finder';
import { placeOf, whereabouts } from '@/features/fobs/key-lines';
import { useLocalKeys } from '@/features/fobs/local-custody';
import { ReaderPanel } from '@/features/fobs/reader-panel';
import { Tally } from '@/features/fobs/tally';
import { syncTaps } from '@/features/fobs/tap-queue';
import { useFobReader } from '@/features/fobs/use-fob-reader';
import { useAction } from '@/lib/api';
import { useTranslation } from '@/lib/text';
import { addToCount, endCount, type Count } from './count';

export function Counting({ count }: { count: Count }) {
  const { t } = useTranslation('stock-take');
  const keys = useLocalKeys();
  const [asking, setAsking] = useState<'discard' | 'finish' | null>(null);
  const finish = useAction(finishStockTake, {
    inlineError: true,
    onSuccess: ({ id }) => {
      router.push(`/stock-take/${id}`);
      endCount();
    },
  });
  // Queued taps go first, or the keys that they moved would be reported as differences.
  const compare = () => syncTaps().then(() => finish.mutate(count));

  const { expected, unseen } = useMemo(() => {
    const seen = new Set(count.keyIds);
    const inCabinet = keys.filter((key) => key.orgId && belongsInCabinet(key.status));
    return { expected: inCabinet.length, unseen: inCabinet.filter(({ id }) => !seen.has(id)) };
  }, [keys, count.keyIds]);
  const done = expected - unseen.length;

  function see(key: FobKey): string {
    const { label } = key;
    if (!addToCount('keyIds', key.id)) return signal('success', t('seenBefore', { label }));
    if (belongsInCabinet(key.status)) return signal('success', t('seen', { label }));
    return signal('info', t('seenUnexpected', { label }), { detail: whereabouts(key) });
  }

  const reader = useFobReader({
    keepScanning: true,
    onRead: (read) => {
      const key = cachedKeyFor(read);
      if (key) return see(key);
      if ('keyId' in read) return signal('error', t('fobs:unknown.tag'));
      addToCount('fobUids', read.uid);
      return signal('info', t('fobs:unknown.toast'));
    },
  });

  return (
    <Screen
      title={t('title')}
      subtitle={t('counting')}
      back="/scan"
      wide
      footer={
        <>
          <Banner tone="danger" message={finish.error?.message} />
          <Button
            label={t('finish')}
            loading={finish.isPending}
            onPress={unseen.length > 0 ? () => setAsking('finish') : compare}
          />
          <Button label={t('discard')} variant="text" onPress={() => setAsking('discard')} />
        </>
      }
    >
      <WithKeys>
        <Columns>
          <Stack>
            <Tally label={t('progress', { done, total: expected })} done={done} total={expected} />
            <ReaderPanel reader={reader} camera />
          </Stack>
          {unseen.length === 0 ? (
            <Banner tone="success" message={t('allSeen')} />
          ) : (
            <Section title={t('unseen')}>
              <KeyFinder
                keys={unseen}
                onTypedRead={reader.acceptText}
                renderKey={(key) => (
                  <ListRow
                    title={key.label}
                    subtitle={placeOf(key)}
                    action={
                      <Button
                        compact
                        variant="secondary"
                        label={t('here')}
                        spokenLabel={`${t('here')}: ${key.label}`}
                        onPress={() => see(key)}
                      />
                    }
                  />
                )}
              />
            </Section>
          )}
        </Columns>
      </WithKeys>
      <ConfirmSheet
        visible={asking === 'finish'}
        title={t('finishTitle', { count: unseen.length })}
        message={t('finishMessage')}
        confirmLabel={t('finish')}
        onConfirm={() => {
          setAsking(null);
          void compare();
        }}
        onClose={() => setAsking(null)}
      />
      <ConfirmSheet
        visible={asking === 'discard'}
        destructive
        title={t('discardTitle')}
        message={t('discardMessage')}
        confirmLabel={t('discard')}
        onConfirm={endCount}
        onClose={() => setAsking(null)}
      />
    </Screen>
  );
}
