import { Camera, CameraView } from 'expo-camera';
import Flashlight from 'lucide-react-native/icons/flashlight';
import { useCallback, useEffect, useRef, useState } from 'react';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/button';
import { Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { makeStyles, radius, space } from '@/components/theme';
import { prepareDecoder } from '@/lib/camera/decoder';
import { useTranslation } from '@/lib/text';

prepareDecoder();

/** A code that stays in view is one scan, until it has been out of sight this long. */
const SAME_SCAN_MS = 2000;

export interface CameraPanelProps {
  onScan: (text: string) => void;
  facing?: 'front' | 'back';
}

export default function CameraPanel({ onScan, facing = 'back' }: CameraPanelProps) {
  const { t } = useTranslation('counter');
  const styles = useStyles();
  const [camera, setCamera] = useState<'asking' | 'on' | 'refused' | 'missing'>('asking');
  const [torch, setTorch] = useState(false);

  const ask = useCallback(() => {
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => setCamera(granted ? 'on' : 'refused'),
      () => setCamera('missing'),
    );
  }, []);
  useEffect(ask, [ask]);

  // The web camera keeps the first handler that it is given.
  const latestOnScan = useRef(onScan);
  useEffect(() => {
    latestOnScan.current = onScan;
  });
  const lastSeen = useRef({ text: '', at: 0 });
  const read = useCallback(({ data }: { data: string }) => {
    const { text, at } = lastSeen.current;
    lastSeen.current = { text: data, at: Date.now() };
    if (data !== text || Date.now() - at > SAME_SCAN_MS) latestOnScan.current(data);
  }, []);

  if (camera === 'asking') return null;
  if (camera !== 'on') {
    return (
      <Stack style={styles.problem}>
        <Text center role="alert">
          {t(`scanner.${camera}`)}
        </Text>
        <Button label={t('kit:retry')} variant="accent" onPress={ask} />
        {camera === 'refused' && Platform.OS !== 'web' && (
          <Button
            label={t('scanner.openSettings')}
            variant="text"
            onPress={() => Linking.openSettings()}
          />
        )}
      </Stack>
    );
  }
  return (
    <>
      <CameraView
        style={StyleSheet.absoluteFill}
        facing={facing}
        enableTorch={torch}
        barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
        onBarcodeScanned={read}
        onMountError={() => setCamera('missing')}
      />
      <View style={styles.sight} />
      <View style={styles.torch}>
        <IconButton
          icon={Flashlight}
          label={t(torch ? 'scanner.torchOff' : 'scanner.torchOn')}
          variant={torch ? 'accent' : 'secondary'}
          onPress={() => setTorch(!torch)}
        />
      </View>
    </>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  problem: { padding: space.xl },
  sight: {
    width: 190,
    height: 190,
    borderRadius: radius.sheet,
    borderWidth: 3,
    borderColor: tones.accent.solid,
    boxShadow: `0 0 0 600px ${colors.scrim}`,
  },
  torch: { position: 'absolute', right: space.lg, bottom: space.lg },
}));
