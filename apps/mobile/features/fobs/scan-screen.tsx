import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Nfc from 'lucide-react-native/icons/nfc';
import Printer from 'lucide-react-native/icons/printer';
import { useMemo, useState } from 'react';
import { Segmented } from '@/components/chips';
import { Columns, Section, Stack } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useIsDesk } from '@/components/theme';
import { ContactPicker } from '@/features/contacts/contact-picker';
import { useHasRole } from '@/lib/session';
import { useTranslation } from '@/lib/text';
import { DueInput } from './due-input';
import { KeyFinder, WithKeys } from './key-finder';
import { LatestTaps, TapResult } from './latest-taps';
import { useLocalKeys } from './local-custody';
import { ManualKeyRow } from './manual-key-row';
import { PendingTaps } from './pending-taps';
import { ReaderPanel } from './reader-panel';
import { isUnsynced, useTaps } from './tap-queue';
import { useLiveFobMap } from './tap-sync';
import { UnknownFobSheet } from './unknown-fob-sheet';
import { SCAN_MODES, useScan } from './use-scan';

/** The taps made since the screen opened, and any from before that were still unsent. */
function useTapsOfThisVisit() {
  const taps = useTaps((state) => state.taps);
  const [earlier] = useState(
    () => new Set(taps.filter((tap) => !isUnsynced(tap)).map((tap) => tap.tapId)),
  );
  return useMemo(() => taps.filter((tap) => !earlier.has(tap.tapId)), [taps, earlier]);
}

export function ScanScreen() {
  const { t } = useTranslation('fobs');
  const isInOffice = useHasRole('manager', 'staff');
  const scan = useScan();
  const keys = useLocalKeys();
  const taps = useTapsOfThisVisit();
  const isDesk = useIsDesk();
  // On a phone these would push the key list away from under a thumb that is using it.
  const lastTap = isDesk || scan.hasRead ? taps.at(-1) : undefined;
  const latestTaps = taps.length > 1 && <LatestTaps taps={taps} />;
  useLiveFobMap();

  const modes = SCAN_MODES.filter((mode) => isInOffice || mode !== 'contact');
  return (
    <Screen title={t('scan.title')} wide>
      <Columns>
        <Stack>
          <Stack gap="sm">
            <Segmented
              label={t('mode.label')}
              options={modes.map((value) => ({ value, label: t(`mode.${value}`) }))}
              value={scan.mode}
              onChange={scan.setMode}
            />
            <Text variant="small" tone="muted">
              {t(`modeHint.${scan.mode}`)}
            </Text>
          </Stack>
          {scan.mode === 'contact' && (
            <>
              <ContactPicker value={scan.contact} onChange={scan.setContact} />
              <DueInput value={scan.due} onChange={scan.setDue} />
            </>
          )}
          {lastTap && <TapResult tap={lastTap} />}
          <ReaderPanel reader={scan.reader} camera />
          <PendingTaps />
          {isDesk && latestTaps}
        </Stack>
        <Stack gap="xl">
          <Section title={t('scan.byHand')}>
            <WithKeys>
              <KeyFinder
                keys={keys}
                onTypedRead={scan.reader.acceptText}
                renderKey={(key) => (
                  <ManualKeyRow
                    keyRecord={key}
                    intent={scan.modeIntent}
                    onTap={(intent) => scan.tap(key, intent)}
                  />
                )}
              />
            </WithKeys>
          </Section>
          {!isDesk && latestTaps}
          <Section title={t('scan.tools')} gap="none">
            <ListRow icon={Nfc} title={t('enrol.title')} href="/fobs/enrol" />
            <ListRow icon={Printer} title={t('tags.title')} href="/fobs/tags" />
            {isInOffice && (
              <ListRow icon={ClipboardCheck} title={t('stock-take:title')} href="/stock-take" />
            )}
          </Section>
        </Stack>
      </Columns>
      {scan.unknownUid && (
        <UnknownFobSheet
          key={scan.unknownUid}
          uid={scan.unknownUid}
          keys={keys}
          onClose={scan.forgetUnknown}
        />
      )}
    </Screen>
  );
}
