import Delete from 'lucide-react-native/icons/delete';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useWindowDimensions } from 'react-native';
import { Icon } from '@/components/icon';
import { Row, Stack } from '@/components/layout';
import { SurfaceInk, Text } from '@/components/text';
import { makeStyles, radius, useTheme } from '@/components/theme';
import { Touchable } from '@/components/touchable';
import { useTranslation } from '@/lib/text';

const ROWS = ['123', '456', '789'];
const TALL_SCREEN = 720;

interface KeypadProps {
  onDigit: (digit: string) => void;
  onErase: () => void;
  onScan: () => void;
}

export function Keypad({ onDigit, onErase, onScan }: KeypadProps) {
  const { t } = useTranslation('counter');
  const styles = useStyles();
  const { colors } = useTheme();
  const key = [styles.key, useWindowDimensions().height >= TALL_SCREEN && styles.tall];
  const digitKey = (digit: string) => (
    <Touchable key={digit} aria-label={digit} onPress={() => onDigit(digit)} style={key}>
      <Text variant="title" maxFontSizeMultiplier={1.2}>
        {digit}
      </Text>
    </Touchable>
  );
  return (
    <Stack gap="sm">
      {ROWS.map((digits) => (
        <Row key={digits} gap="sm">
          {[...digits].map(digitKey)}
        </Row>
      ))}
      <Row gap="sm" align="stretch">
        <Touchable aria-label={t('entry.scanCode')} onPress={onScan} style={[key, styles.scan]}>
          <SurfaceInk value={colors.onInk}>
            <Icon icon={ScanLine} size={22} />
            <Text variant="label" maxFontSizeMultiplier={1.2}>
              {t('entry.scan')}
            </Text>
          </SurfaceInk>
        </Touchable>
        {digitKey('0')}
        <Touchable aria-label={t('entry.erase')} onPress={onErase} style={key}>
          <Icon icon={Delete} size={28} />
        </Touchable>
      </Row>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  key: {
    flex: 1,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.fill,
  },
  tall: { minHeight: 72 },
  scan: { backgroundColor: colors.ink },
}));
