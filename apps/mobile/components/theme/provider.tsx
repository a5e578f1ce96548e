import { useMemo, type ReactNode } from 'react';
import {
  configureFonts,
  PaperProvider,
  ThemeProvider as PaperTheme,
  useTheme as usePaperTheme,
  type MD3Theme,
} from 'react-native-paper';
import { font } from './fonts';
import { useTheme, type Theme } from './index';
import { PaperIcon } from './paper-icon';

function toPaper(base: MD3Theme, { colors, tones }: Theme): MD3Theme {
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

const settings = { icon: PaperIcon };

// Reads Paper's default theme from its provider: importing it by name brings in all of Paper.
function Repainted({ children }: { children: ReactNode }) {
  const base = usePaperTheme();
  const ours = useTheme();
  const theme = useMemo(() => toPaper(base, ours), [base, ours]);
  return <PaperTheme theme={theme}>{children}</PaperTheme>;
}

export function ThemeProvider({ children }: { children: ReactNode }) {
  return (
    <PaperProvider settings={settings}>
      <Repainted>{children}</Repainted>
    </PaperProvider>
  );
}
