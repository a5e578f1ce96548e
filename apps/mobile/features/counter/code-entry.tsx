import type { CounterStore } from '@latchway/shared/contracts/counter';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { CodeInput } from '@/components/code-input';
import { Details } from '@/components/details';
import { Columns, Stack } from '@/components/layout';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useIsDesk } from '@/components/theme';
import { useTranslation } from '@/lib/text';
import { formatStoreTime } from '@/lib/time';
import { CodeScanner } from './code-scanner';
import { Keypad } from './keypad';
import { useSupportLine } from './support-line';
import type { Visit } from './use-visit';
import { VisitSheet, type Reader } from './visit-sheet';

interface CodeEntryProps {
  store: CounterStore;
  visit: Visit;
  reader: Reader;
  actions?: ReactNode;
  /** Shown beside the keypad at a desk. */
  aside?: ReactNode;
}

/** Six boxes and a keypad within a thumb's reach, or the scanner in their place. */
export function CodeEntry({ store, visit, reader, actions, aside }: CodeEntryProps) {
  const { t } = useTranslation('counter');
  const isDesk = useIsDesk();
  const supportLine = useSupportLine();
  const [scanning, setScanning] = useState(false);
  const { digits, step, busy, type } = visit;
  const waiting = step.name === 'entry';
  const problem = waiting ? step.problem : undefined;
  const unsent = waiting ? step.unsent : undefined;

  // A desk has a keyboard, which should work for each new visitor without a click.
  const input = useRef<TextInput>(null);
  useEffect(() => {
    if (isDesk && waiting) input.current?.focus();
  }, [isDesk, waiting, scanning]);

  const scanned = (text: string) => {
    setScanning(false);
    visit.lookUp(text);
  };

  const keypad = !scanning && (
    <Keypad
      onDigit={(digit) => type(digits + digit)}
      onErase={() => type(digits.slice(0, -1))}
      onScan={() => setScanning(true)}
    />
  );
  const entry = (
    <Stack>
      {store.lockedUntil && !problem && (
        <Banner
          tone="warning"
          title={t('entry.locked', { time: formatStoreTime(store.lockedUntil, 'time') })}
          message={t('entry.scanStillWorks')}
        />
      )}
      {scanning ? (
        <CodeScanner
          facing={reader === 'locker' ? 'front' : 'back'}
          onScan={scanned}
          onManual={() => setScanning(false)}
        />
      ) : (
        <Stack gap="sm">
          <CodeInput
            ref={input}
            label={t('entry.label')}
            value={digits}
            onChange={type}
            error={problem}
          />
          {unsent ? (
            <Button
              label={t('kit:retry')}
              variant="secondary"
              loading={busy}
              onPress={() => visit.lookUp(unsent)}
            />
          ) : (
            busy && waiting && <Text tone="muted">{t('entry.checking')}</Text>
          )}
        </Stack>
      )}
      {store.lockedUntil && !scanning && <Details rows={[supportLine]} />}
      {isDesk && keypad}
    </Stack>
  );

  return (
    <Screen
      title={t(`${reader}.title`)}
      subtitle={store.name}
      actions={actions}
      wide={Boolean(aside)}
      footer={!isDesk && keypad}
    >
      {aside && isDesk ? (
        <Columns gap="xxl" weights={[2, 3]}>
          {entry}
          {aside}
        </Columns>
      ) : (
        entry
      )}
      <VisitSheet visit={visit} reader={reader} />
    </Screen>
  );
}
