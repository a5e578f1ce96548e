import type { Role } from '@latchway/shared/contracts/vocabulary';
import { usePathname } from 'expo-router';
import { useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { makeStyles, radius, shadow, space, useTheme } from '@/components/theme';
import { Touchable } from '@/components/touchable';
import { useTranslation } from '@/lib/text';
import { tabsFor } from './destinations';

function useKeyboardShown(): boolean {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setShown(true)),
      Keyboard.addListener('keyboardDidHide', () => setShown(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return shown;
}

export function TabBar({ roles }: { roles: Role[] }) {
  const { t } = useTranslation('shell');
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const pathname = usePathname();
  const { tabs, raised } = tabsFor(roles);
  if (useKeyboardShown()) return null;

  return (
    <View role="navigation" aria-label={t('navigation')} style={styles.dock}>
      <View style={styles.pill} />
      {tabs.map((tab) => {
        const current = tab.path === pathname;
        const label = t(`places.${tab.name}`);
        return (
          <Touchable
            key={tab.name}
            href={tab.path}
            dismissTo
            aria-label={label}
            aria-current={current ? 'page' : undefined}
            accessibilityState={{ selected: current }}
            style={styles.tab}
          >
            {tab === raised ? (
              <View style={[styles.disc, current && styles.currentDisc]}>
                <Icon
                  icon={tab.icon}
                  size={24}
                  color={current ? tones.accent.onSolid : colors.onInk}
                />
              </View>
            ) : (
              <View style={[styles.mark, current && styles.currentMark]}>
                <Icon icon={tab.icon} color={current ? tones.accent.onSolid : colors.muted} />
              </View>
            )}
            <Text
              variant="caption"
              tone={current ? undefined : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  dock: {
    width: '94%',
    height: 80,
    maxWidth: 480,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'flex-end',
    // The raised button reaches up over the screen, which runs on to the pill's edge.
    marginTop: -14,
    pointerEvents: 'box-none',
    marginBottom: space.sm,
    paddingHorizontal: space.sm,
  },
  pill: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 66,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
    boxShadow: shadow.raised,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingBottom: 9, borderRadius: radius.card },
  mark: {
    width: 46,
    height: 30,
    marginTop: 10,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  currentMark: { backgroundColor: tones.accent.solid },
  disc: {
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.ink,
  },
  currentDisc: { backgroundColor: tones.accent.solid },
}));
