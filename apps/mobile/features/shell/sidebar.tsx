import type { User } from '@latchway/shared/contracts/auth';
import { usePathname } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { ScrollView, View } from 'react-native';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { Logo } from '@/components/logo';
import { SurfaceInk, Text } from '@/components/text';
import { makeStyles, radius, space, TARGET, useTheme } from '@/components/theme';
import { Touchable } from '@/components/touchable';
import { openPalette } from '@/features/palette/use-palette';
import { useTranslation } from '@/lib/text';
import { destinationsFor, grouped, isAt, type Destination } from './destinations';
import { SkipLink } from './skip-link';

export function Sidebar({ user }: { user: User }) {
  const { t } = useTranslation('shell');
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View role="navigation" aria-label={t('navigation')} style={styles.sidebar}>
      <SkipLink />
      <SurfaceInk value={colors.onNight}>
        <Row style={styles.brand}>
          <Logo size={32} />
          <Text variant="subheading">Latchway</Text>
        </Row>
        <Touchable onPress={openPalette} style={[styles.link, styles.search]}>
          <SurfaceInk value={colors.onNightMuted}>
            <Icon icon={Search} size={18} />
            <Text style={styles.grow}>{t('kit:search')}</Text>
            <Text variant="caption">{t('palette.shortcut')}</Text>
          </SurfaceInk>
        </Touchable>
        <ScrollView contentContainerStyle={styles.groups}>
          {grouped(destinationsFor(user.roles)).map(({ group, places }, index) => (
            <View key={group} style={index > 0 && styles.divided}>
              {places.map((place) => (
                <SidebarLink key={place.name} place={place} />
              ))}
            </View>
          ))}
        </ScrollView>
      </SurfaceInk>
    </View>
  );
}

function SidebarLink({ place }: { place: Destination }) {
  const { t } = useTranslation('shell');
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const current = isAt(usePathname(), place);
  return (
    <Touchable
      href={place.path}
      dismissTo
      aria-current={current ? 'page' : undefined}
      rippleColor={colors.nightRaised}
      style={[styles.link, current && styles.current]}
    >
      <SurfaceInk value={current ? tones.accent.onSolid : colors.onNightMuted}>
        <Icon icon={place.icon} size={18} />
        <Text variant={current ? 'strong' : 'body'}>{t(`places.${place.name}`)}</Text>
      </SurfaceInk>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, tones }) => ({
  sidebar: { width: 240, backgroundColor: colors.night },
  brand: { paddingHorizontal: space.xl, paddingTop: space.xl, paddingBottom: space.md },
  groups: { padding: space.md, paddingTop: space.xs },
  divided: { marginTop: 6, paddingTop: 6, borderTopWidth: 1, borderColor: colors.nightRaised },
  link: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
  },
  search: {
    marginHorizontal: space.md,
    marginBottom: space.xs,
    backgroundColor: colors.nightRaised,
  },
  grow: { flex: 1 },
  current: { backgroundColor: tones.accent.solid },
}));
