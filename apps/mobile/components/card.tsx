import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Stack } from './layout';
import { SurfaceInk, Text } from './text';
import {
  makeStyles,
  radius,
  shadow,
  space,
  useIsCramped,
  useTheme,
  type Space,
  type Tone,
} from './theme';
import { Touchable, type Pressing } from './touchable';

interface CardProps extends Pressing {
  children: ReactNode;
  /** Fills the card with a vivid colour, or with its tint when `soft`. */
  tone?: Tone;
  soft?: boolean;
  selected?: boolean;
  fill?: boolean;
  /** Less padding, for a card that shares a narrow row. */
  tight?: boolean;
  gap?: Space;
  /** Read out in place of the content of a pressable card. */
  label?: string;
}

export function Card({
  children,
  tone,
  soft,
  selected,
  fill,
  tight,
  gap = 'md',
  label,
  ...pressing
}: CardProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  const colour = tone && tones[tone][soft ? 'soft' : 'solid'];
  const style = [
    styles.card,
    { gap: space[gap] },
    colour && { backgroundColor: colour, borderColor: colour },
    selected && styles.selected,
    fill && styles.fill,
    tight && styles.tight,
  ];
  const content = (
    <SurfaceInk value={tone && !soft ? tones[tone].onSolid : null}>{children}</SurfaceInk>
  );
  if (!pressing.onPress && !pressing.href) return <View style={style}>{content}</View>;
  return (
    <Touchable
      {...pressing}
      {...(selected !== undefined && { role: 'radio', 'aria-checked': selected })}
      aria-label={label}
      style={style}
    >
      {content}
    </Touchable>
  );
}

interface StatCardProps extends Pressing {
  label: string;
  value: string | number;
  tone?: Tone;
  icon?: Glyph;
}

/** One big figure. It shares a `Row` evenly with its siblings. */
export function StatCard({ label, value, icon, ...rest }: StatCardProps) {
  const isCramped = useIsCramped();
  const isSmall = isCramped || String(value).length > 3;
  return (
    <Card {...rest} fill tight={isCramped}>
      {icon && <Icon icon={icon} size={22} />}
      <Stack gap="none">
        <Text variant={isSmall ? 'heading' : 'figure'}>{value}</Text>
        <Text variant={isCramped ? 'caption' : 'label'} maxFontSizeMultiplier={1.4}>
          {label}
        </Text>
      </Stack>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
    boxShadow: shadow.card,
  },
  selected: { borderColor: colors.ink, borderWidth: 2, padding: space.lg - 1 },
  tight: { paddingHorizontal: 10 },
  fill: { flex: 1, minWidth: 0, alignSelf: 'stretch' },
}));
