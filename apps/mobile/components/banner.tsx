import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Row, Stack } from './layout';
import { SurfaceInk, Text } from './text';
import { radius, space, useTheme, type Tone } from './theme';

const ICONS: Partial<Record<Tone, Glyph>> = {
  danger: CircleAlert,
  warning: TriangleAlert,
  success: CircleCheck,
};

interface BannerProps {
  /** With neither a message nor a title there is no banner, so an absent error needs no check. */
  message?: string | null;
  title?: string;
  tone?: Tone;
  icon?: Glyph;
  action?: ReactNode;
}

export function Banner({ message, title, tone = 'neutral', icon, action }: BannerProps) {
  const { soft, onSoft } = useTheme().tones[tone];
  if (!message && !title) return null;
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      align="flex-start"
      style={[styles.banner, { backgroundColor: soft }]}
    >
      <SurfaceInk value={onSoft}>
        <Icon icon={icon ?? ICONS[tone] ?? Info} />
        <Stack gap="xs" fill>
          {title ? <Text variant="strong">{title}</Text> : null}
          {message ? <Text variant="small">{message}</Text> : null}
          {action && (
            <Row gap="sm" wrap style={styles.action}>
              {action}
            </Row>
          )}
        </Stack>
      </SurfaceInk>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { padding: 14, borderRadius: radius.control },
  action: { marginTop: space.xs },
});
