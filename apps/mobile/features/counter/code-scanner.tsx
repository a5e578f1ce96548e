import { lazy, Suspense } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Stack } from '@/components/layout';
import { SurfaceInk, Text } from '@/components/text';
import { makeStyles, radius, space, useTheme } from '@/components/theme';
import { useTranslation } from '@/lib/text';
import type { CameraPanelProps } from './camera-panel';

// The camera and its decoder stay out of the web's first load.
const CameraPanel = lazy(() => import('./camera-panel'));

interface CodeScannerProps extends CameraPanelProps {
  /** Offers typing instead. */
  onManual?: () => void;
}

/** A dark QR scanner with a torch. The camera runs for as long as this is shown. */
export function CodeScanner({ onManual, ...camera }: CodeScannerProps) {
  const { t } = useTranslation('counter');
  const styles = useStyles();
  return (
    <View style={styles.scanner}>
      <SurfaceInk value={useTheme().colors.onNight}>
        <View style={styles.view}>
          <Suspense>
            <CameraPanel {...camera} />
          </Suspense>
        </View>
        <Stack gap="sm" style={styles.foot}>
          <Text variant="small" center>
            {t('scanner.hint')}
          </Text>
          {onManual && <Button label={t('scanner.type')} variant="secondary" onPress={onManual} />}
        </Stack>
      </SurfaceInk>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  scanner: { overflow: 'hidden', borderRadius: radius.sheet, backgroundColor: colors.night },
  view: { minHeight: 300, overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
  foot: { padding: space.lg },
}));
