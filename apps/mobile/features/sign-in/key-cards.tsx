import Building2 from 'lucide-react-native/icons/building-2';
import Nfc from 'lucide-react-native/icons/nfc';
import Store from 'lucide-react-native/icons/store';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/icon';
import { Row, Stack } from '@/components/layout';
import { SurfaceInk, Text } from '@/components/text';
import { KEY_STATUS_TONES, radius, shadow, space, useTheme } from '@/components/theme';
import { useTranslation } from '@/lib/text';

const CARDS = [
  { status: 'in_office', icon: Building2 },
  { status: 'out', icon: Nfc },
  { status: 'in_store', icon: Store },
] as const;

/** A picture of the product: three keys, each in the colour of where it is. */
export function KeyCards({ frontOnly }: { frontOnly?: boolean }) {
  const { t } = useTranslation('sign-in');
  const { tones } = useTheme();
  return (
    <View aria-hidden style={styles.deck}>
      {CARDS.slice(frontOnly ? -1 : 0).map(({ status, icon }) => {
        const { solid, onSolid } = tones[KEY_STATUS_TONES[status]];
        const isFront = status === 'in_store';
        return (
          <Stack
            key={status}
            style={[styles.card, !isFront && styles.behind, { backgroundColor: solid }]}
          >
            <SurfaceInk value={onSolid}>
              <Row>
                <Icon icon={icon} size={22} />
                <Stack fill>
                  <Text variant="strong" numberOfLines={1}>
                    {t(`picture.${status}`)}
                  </Text>
                </Stack>
                <Text variant="label">{t(`kit:keyStatus.${status}`)}</Text>
              </Row>
              {isFront && (
                <Stack gap="none">
                  <Text variant="small">{t('picture.code')}</Text>
                  <Text variant="figure" maxFontSizeMultiplier={1.2} style={styles.code}>
                    482 915
                  </Text>
                </Stack>
              )}
            </SurfaceInk>
          </Stack>
        );
      })}
    </View>
  );
}

const OVERLAP = 40;

const styles = StyleSheet.create({
  deck: { width: '100%', maxWidth: 420, alignSelf: 'center' },
  card: {
    paddingHorizontal: space.xl,
    paddingVertical: space.lg,
    borderRadius: radius.sheet,
    boxShadow: shadow.raised,
  },
  behind: { paddingBottom: space.lg + OVERLAP, marginBottom: -OVERLAP },
  code: { letterSpacing: 2 },
});
