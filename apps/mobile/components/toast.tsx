import Bell from 'lucide-react-native/icons/bell';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { AccessibilityInfo, Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { Icon } from './icon';
import { Stack } from './layout';
import { SurfaceInk, Text } from './text';
import { makeStyles, radius, shadow, space, useTheme } from './theme';

const KINDS = {
  success: { icon: CircleCheck, tone: 'success' },
  error: { icon: CircleAlert, tone: 'warning' },
  info: { icon: Bell, tone: 'accent' },
} as const;
type Kind = keyof typeof KINDS;

interface ToastOptions {
  detail?: string;
  onPress?: () => void;
}

const show =
  (type: Kind) =>
  (message: string, { detail, onPress }: ToastOptions = {}) => {
    AccessibilityInfo.announceForAccessibility(message);
    Toast.show({
      type,
      text1: message,
      text2: detail,
      visibilityTime: type === 'success' ? 3000 : 6000,
      onPress: () => {
        Toast.hide();
        onPress?.();
      },
    });
  };

export const toast = { success: show('success'), error: show('error'), info: show('info') };

function ToastCard({ type, text1, text2, isVisible, onPress }: ToastConfigParams<unknown>) {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const { icon, tone } = KINDS[type as Kind];
  if (!isVisible) return null;
  return (
    <Pressable role="alert" tabIndex={-1} onPress={onPress} style={styles.card}>
      <SurfaceInk value={colors.onNight}>
        <Icon icon={icon} color={tones[tone].solid} />
        <Stack gap="none" fill>
          <Text variant="strong">{text1}</Text>
          {text2 ? <Text variant="small">{text2}</Text> : null}
        </Stack>
      </SurfaceInk>
    </Pressable>
  );
}

const renderCard = (params: ToastConfigParams<unknown>) => <ToastCard {...params} />;
const config = { success: renderCard, error: renderCard, info: renderCard };

export function ToastHost() {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + space.md} />;
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    width: '90%',
    maxWidth: 420,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.nightRaised,
    boxShadow: shadow.raised,
  },
}));
