import type { KeyStatus } from '@latchway/shared/contracts/vocabulary';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { SurfaceInk, Text } from './text';
import { KEY_STATUS_TONES, radius, space, useTheme, type Tone } from './theme';

interface PillProps {
  label: string;
  tone?: Tone;
  icon?: Glyph;
  solid?: boolean;
}

export function Pill({ label, tone = 'neutral', icon, solid }: PillProps) {
  const colours = useTheme().tones[tone];
  return (
    <View style={styles.hug}>
      <View style={[styles.pill, { backgroundColor: solid ? colours.solid : colours.soft }]}>
        <SurfaceInk value={solid ? colours.onSolid : colours.onSoft}>
          {icon && <Icon icon={icon} size={14} />}
          <Text variant="label">{label}</Text>
        </SurfaceInk>
      </View>
    </View>
  );
}

export function KeyStatusPill({ status }: { status: KeyStatus }) {
  const { t } = useTranslation('kit');
  return <Pill label={t(`keyStatus.${status}`)} tone={KEY_STATUS_TONES[status]} />;
}

const styles = StyleSheet.create({
  // Keeps the pill as wide as its label in a column, and centred in a row.
  hug: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.control,
  },
});
