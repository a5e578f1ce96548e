import { createContext, use } from 'react';
import { StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { typography, useTheme, type Tone } from './theme';

/** Set by a coloured surface, so that the text and icons on it stay readable. */
export const SurfaceInk = createContext<string | null>(null);

export type InkTone = Tone | 'muted';

export function useInk(tone?: InkTone): string {
  const { colors, tones } = useTheme();
  const surfaceInk = use(SurfaceInk);
  if (surfaceInk) return surfaceInk;
  if (!tone) return colors.ink;
  return tone === 'muted' ? colors.muted : tones[tone].onSoft;
}

export interface TextProps extends NativeTextProps {
  variant?: Exclude<keyof typeof typography, 'input'>;
  tone?: InkTone;
  center?: boolean;
  /** Marks the text as a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
}

/** Headings are large already, and a phone's own titles grow less than its body text too. */
const MOST_GROWTH: Partial<Record<keyof typeof typography, number>> = {
  figure: 1.3,
  title: 1.3,
  heading: 1.5,
};

export function Text({
  variant = 'body',
  tone,
  center,
  level,
  style,
  children,
  ...rest
}: TextProps) {
  const color = useInk(tone);
  return (
    <PaperText
      {...(level && { role: 'heading', 'aria-level': level })}
      maxFontSizeMultiplier={MOST_GROWTH[variant]}
      {...rest}
      style={[typography[variant], styles.base, { color }, center && styles.center, style]}
    >
      {children}
    </PaperText>
  );
}

const styles = StyleSheet.create({
  base: { flexShrink: 1 },
  center: { textAlign: 'center' },
});
