import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { font } from './fonts';
import { dark, light } from './palette';

export { KEY_STATUS_TONES, type Tone } from './palette';

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = { control: 14, card: 18, sheet: 26, pill: 999 } as const;

/** The smallest thing that a thumb is asked to hit. */
export const TARGET = 44;

export const typography = {
  figure: { ...font.bold, fontSize: 44, lineHeight: 52, letterSpacing: -1.4 },
  title: { ...font.bold, fontSize: 32, lineHeight: 38, letterSpacing: -1 },
  heading: { ...font.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.6 },
  subheading: { ...font.bold, fontSize: 19, lineHeight: 25, letterSpacing: -0.3 },
  body: { ...font.regular, fontSize: 15, lineHeight: 22, letterSpacing: 0 },
  strong: { ...font.bold, fontSize: 15, lineHeight: 22, letterSpacing: 0 },
  small: { ...font.regular, fontSize: 13, lineHeight: 19, letterSpacing: 0 },
  label: { ...font.bold, fontSize: 13, lineHeight: 19, letterSpacing: 0 },
  caption: { ...font.bold, fontSize: 11, lineHeight: 15, letterSpacing: 0 },
  // Safari on a phone zooms in on any input under 16 px.
  input: { ...font.regular, fontSize: 16 },
};

export const shadow = {
  card: '0 6px 18px rgba(23, 22, 18, 0.04)',
  raised: '0 8px 28px rgba(23, 22, 18, 0.14)',
};

export const themes = { light: { ...light, dark: false }, dark: { ...dark, dark: true } };
export type Theme = typeof themes.light;

export const useTheme = (): Theme => (useColorScheme() === 'dark' ? themes.dark : themes.light);

/** Builds a style sheet once for each scheme, and returns the hook that picks between them. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(build(themes.light));
  const darkStyles = StyleSheet.create(build(themes.dark));
  return function useStyles() {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}

const DESK_WIDTH = 900;

export const useIsDesk = (): boolean => useWindowDimensions().width >= DESK_WIDTH;

const CRAMPED_WIDTH = 350;

/** True on the smallest phones and with large text, where what sits side by side must stack. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < CRAMPED_WIDTH;
}
