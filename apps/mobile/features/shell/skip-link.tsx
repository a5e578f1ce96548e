import { useState } from 'react';
import { Platform } from 'react-native';
import { SurfaceInk, Text } from '@/components/text';
import { makeStyles, radius, space, TARGET, useTheme } from '@/components/theme';
import { Touchable } from '@/components/touchable';
import { useTranslation } from '@/lib/text';

const focusTitle = () => document.querySelector<HTMLElement>('main h1')?.focus();

/** A keyboard's way past the sidebar. It is out of sight until it has the focus. */
export function SkipLink() {
  const { t } = useTranslation('shell');
  const styles = useStyles();
  const { tones } = useTheme();
  const [isFocused, setFocused] = useState(false);
  if (Platform.OS !== 'web') return null;
  return (
    <Touchable
      onPress={focusTitle}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={[styles.link, isFocused && styles.shown]}
    >
      <SurfaceInk value={tones.accent.onSolid}>
        <Text variant="strong">{t('skip')}</Text>
      </SurfaceInk>
    </Touchable>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  link: {
    position: 'absolute',
    zIndex: 1,
    top: -2 * TARGET,
    left: space.md,
    right: space.md,
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    backgroundColor: tones.accent.solid,
  },
  shown: { top: space.lg },
}));
