import { usePathname, useSegments } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { OfflineBar } from '@/components/offline-bar';
import { makeStyles, useIsDesk } from '@/components/theme';
import { useIsOnline } from '@/lib/connection';
import { useSession } from '@/lib/session';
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
            {children}
          </View>
          {member && !isDesk && <TabBar roles={member.roles} />}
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
