import Nfc from 'lucide-react-native/icons/nfc';
import QrCode from 'lucide-react-native/icons/qr-code';
import Usb from 'lucide-react-native/icons/usb';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconTile } from '@/components/icon';
import { Row, Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { CodeScanner } from '@/features/counter/code-scanner';
import { nfcReader } from '@/lib/nfc/reader';
import { useTranslation } from '@/lib/text';
import type { FobReader } from './use-fob-reader';

function situationOf({ availability, state }: FobReader) {
  if (availability === 'unsupported') return Platform.OS === 'web' ? 'usb' : 'unsupported';
  return availability === 'off' ? 'off' : state;
}

interface ReaderPanelProps {
  reader: FobReader;
  /** Offers the camera, for screens where a QR tag can stand in for a fob. */
  camera?: boolean;
}

/** Says how to tap on this device, or why NFC can't be used and what to do instead. */
export function ReaderPanel({ reader, camera }: ReaderPanelProps) {
  const { t } = useTranslation('fobs');
  const [showsCamera, setShowsCamera] = useState(false);
  const situation = situationOf(reader);
  const needsStart = reader.availability === 'ready' && situation !== 'listening';

  if (showsCamera) {
    return (
      <Stack gap="xs">
        <CodeScanner onScan={reader.acceptText} />
        <Button
          label={t('reader.closeCamera')}
          variant="text"
          onPress={() => setShowsCamera(false)}
        />
      </Stack>
    );
  }
  return (
    <Card tone="neutral" gap="lg">
      <Row gap="lg">
        <IconTile
          icon={situation === 'usb' ? Usb : Nfc}
          tone={situation === 'off' || situation === 'failed' ? 'warning' : 'accent'}
        />
        <Stack gap="xs" fill aria-live="polite">
          <Text variant="subheading">{t(`reader.${situation}.title`)}</Text>
          <Text variant="small">{t(`reader.${situation}.hint`)}</Text>
        </Stack>
      </Row>
      {(needsStart || situation === 'off' || camera) && (
        <Stack gap="sm">
          {needsStart && (
            <Button label={t('reader.start')} variant="accent" icon={Nfc} onPress={reader.start} />
          )}
          {situation === 'off' && (
            <Button
              label={t('reader.openSettings')}
              variant="accent"
              onPress={nfcReader.openSettings}
            />
          )}
          {camera && (
            <Button
              label={t('reader.camera')}
              variant="secondary"
              icon={QrCode}
              onPress={() => setShowsCamera(true)}
            />
          )}
        </Stack>
      )}
    </Card>
  );
}
