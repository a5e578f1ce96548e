import type { ReactNode } from 'react';
import { configureFonts, MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';
import { font } from './fonts';
import { themes, useTheme, type Theme } from './index';
import { PaperIcon } from './paper-icon';

function toPaper({ colors, tones, dark }: Theme) {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: font.regular.fontFamily } }),
    colors: {
      ...base.colors,
      primary: colors.ink,
      onPrimary: colors.onInk,
      primaryContainer: tones.accent.solid,
      onPrimaryContainer: tones.accent.onSolid,
      tertiaryContainer: tones.accent.solid,
      onTertiaryContainer: tones.accent.onSolid,
      background: colors.background,
      onBackground: colors.ink,
      surface: colors.surface,
      onSurface: colors.ink,
      surfaceVariant: colors.fill,
      onSurfaceVariant: colors.muted,
      outline: colors.outline,
      outlineVariant: colors.hairline,
      error: tones.danger.onSoft,
      backdrop: colors.scrim,
      elevation: { ...base.colors.elevation, level2: colors.surface, level3: colors.surface },
    },
  };
}

const paperLight = toPaper(themes.light);
const paperDark = toPaper(themes.dark);
const settings = { icon: PaperIcon };

export function ThemeProvider({ children }: { children: ReactNode }) {
  return <PaperProvider settings={settings} theme={useTheme().dark ? paperDark : paperLight}>{children}</PaperProvider>;
}
