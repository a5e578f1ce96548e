import { Redirect } from 'expo-router';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '@/components/button';
import { Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { space, useIsCramped, useIsDesk } from '@/components/theme';
import { useSession } from '@/lib/session';
import { useTranslation } from '@/lib/text';
import { Brand, Entrance } from './entrance';
import { KeyCards } from './key-cards';

/** Under this height the whole picture would push the buttons out of sight. */
const ROOM_FOR_PICTURE = 720;

export function WelcomeScreen() {
  const { t } = useTranslation('sign-in');
  const isDesk = useIsDesk();
  const isCramped = useIsCramped();
  const { height, fontScale } = useWindowDimensions();
  if (useSession((session) => session.user)) return <Redirect href="/" />;
  return (
    <Entrance>
      <ScrollView contentContainerStyle={[styles.page, isDesk && styles.deskPage]}>
        {!isDesk && <Brand />}
        <Stack gap="xl" justify="center" style={!isDesk && styles.pitch}>
          {!isDesk && <KeyCards frontOnly={height / fontScale < ROOM_FOR_PICTURE} />}
          <Stack gap="md">
            <Text variant={isDesk ? 'figure' : isCramped ? 'heading' : 'title'} level={1}>
              {t('welcome.title')}
            </Text>
            <Text tone="muted">{t('welcome.message')}</Text>
          </Stack>
        </Stack>
        <Stack gap="sm">
          <Button label={t('welcome.start')} href="/sign-in" />
          <Button label={t('welcome.browse')} variant="text" href="/stores" />
          {!isDesk && (
            <Text variant="small" tone="muted" center>
              {t('welcome.free')}
            </Text>
          )}
        </Stack>
      </ScrollView>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    gap: space.xl,
    padding: space.xl,
  },
  deskPage: { paddingTop: 120 },
  pitch: { flexGrow: 1 },
});
