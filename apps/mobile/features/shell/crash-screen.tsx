import type { ErrorBoundaryProps } from 'expo-router';
import { Platform, View } from 'react-native';
import { ErrorState } from '@/components/states';
import { makeStyles, space } from '@/components/theme';
import { t } from '@/lib/text';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const styles = useStyles();
  // On the web the usual cause is a screen's script that failed to arrive, which only a reload mends.
  const recover = Platform.OS === 'web' ? () => window.location.reload() : retry;
  return (
    <View role="main" style={styles.page}>
      <ErrorState message={t('shell:crashed')} onRetry={recover} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: {
    flex: 1,
    justifyContent: 'center',
    padding: space.xl,
    backgroundColor: colors.background,
  },
}));
