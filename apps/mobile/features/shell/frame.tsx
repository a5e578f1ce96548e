import { useGlobalSearchParams, usePathname, useSegments } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { OfflineBar } from '@/components/offline-bar';
import { AtTopLevel } from '@/components/screen';
import { makeStyles, useIsDesk } from '@/components/theme';
import { Palette } from '@/features/palette/palette';
import { useIsOnline } from '@/lib/connection';
import { useSession } from '@/lib/session';
import { destinationsFor, tabsFor } from './destinations';
import { Sidebar } from './sidebar';
import { TabBar } from './tab-bar';

/** What surrounds every screen: safe areas, room for the keyboard, the offline bar and navigation. */
export function Frame({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const isDesk = useIsDesk();
  const isOnline = useIsOnline();
  const pathname = usePathname();
  const [group] = useSegments();
  const user = useSession((session) => session.user);
  // The store finder is public, but it is part of the app for anyone signed in.
  const inApp = group === '(app)' || pathname === '/stores';
  const member = inApp && user?.roles.length ? user : null;
  const places = member
    ? isDesk
      ? destinationsFor(member.roles)
      : tabsFor(member.roles).tabs
    : [];
  // With a key or property named, the store finder is a step on the way from it.
  const { keyId, propertyId } = useGlobalSearchParams();
  const isStep = pathname === '/stores' && Boolean(keyId ?? propertyId);
  const atTopLevel = !isStep && places.some(({ path }) => path === pathname);

  return (
    <KeyboardAvoidingView
      behavior={Platform.OS === 'web' ? undefined : 'padding'}
      style={styles.page}
    >
      <SafeAreaView style={styles.frame}>
        {member && isDesk && <Sidebar user={member} />}
        <View style={styles.fill}>
          {!isOnline && <OfflineBar />}
          <View role="main" style={styles.fill}>
            <AtTopLevel value={atTopLevel}>{children}</AtTopLevel>
          </View>
          {member && <Palette roles={member.roles} />}
          {member && !isDesk && atTopLevel && <TabBar roles={member.roles} />}
        </View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  frame: { flex: 1, flexDirection: 'row' },
  fill: { flex: 1, minWidth: 0 },
}));
