import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useInk, type InkTone } from './text';
import { radius, useTheme, type Tone } from './theme';

/** Import each one by itself, as `lucide-react-native/icons/plus`: the index holds thousands. */
export type Glyph = LucideIcon;

interface IconProps {
  icon: Glyph;
  size?: number;
  tone?: InkTone;
  color?: string;
}

export function Icon({ icon: Drawing, size = 20, tone, color }: IconProps) {
  const ink = useInk(tone);
  return (
    <View aria-hidden>
      <Drawing size={size} color={color ?? ink} strokeWidth={1.8} />
    </View>
  );
}

interface IconTileProps {
  icon: Glyph;
  tone?: Tone;
  /** A big vivid disc, for the outcome of an action. */
  large?: boolean;
}

export function IconTile({ icon, tone = 'neutral', large }: IconTileProps) {
  const { solid, onSolid, soft, onSoft } = useTheme().tones[tone];
  return (
    <View style={[styles.tile, large && styles.large, { backgroundColor: large ? solid : soft }]}>
      <Icon icon={icon} size={large ? 36 : 20} color={large ? onSolid : onSoft} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 42,
    height: 42,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: { width: 88, height: 88, borderRadius: radius.pill },
});
