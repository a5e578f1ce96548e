import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row, Stack } from '@/components/layout';
import { Logo } from '@/components/logo';
import { SurfaceInk, Text } from '@/components/text';
import { makeStyles, space, useIsDesk, useTheme } from '@/components/theme';
import { useTranslation } from '@/lib/text';
import { KeyCards } from './key-cards';

export function Brand() {
  return (
    <Row>
      <Logo />
      <Text variant="subheading">Latchway</Text>
    </Row>
  );
}

/** Frames the screens that come before Home. A desk has room for a picture beside them. */
export function Entrance({ children }: { children: ReactNode }) {
  const { t } = useTranslation('sign-in');
  const styles = useStyles();
  const { colors } = useTheme();
  const isDesk = useIsDesk();
  return (
    <View style={styles.frame}>
      {isDesk && (
        <Stack justify="space-between" style={styles.poster}>
          <SurfaceInk value={colors.onNight}>
            <Brand />
            <KeyCards />
            <Text>{t('welcome.free')}</Text>
          </SurfaceInk>
        </Stack>
      )}
      <View style={[styles.content, isDesk && styles.deskContent]}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  poster: { flex: 1, padding: space.xxl, backgroundColor: colors.night },
  content: { flex: 1 },
  deskContent: { paddingTop: 120, paddingHorizontal: '4%', backgroundColor: colors.canvas },
}));
