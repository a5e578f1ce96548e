import type { NearbyStore } from '@latchway/shared/contracts/stores';
import type { Precision } from '@latchway/shared/contracts/vocabulary';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Row, Stack } from '@/components/layout';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { makeStyles, radius, space } from '@/components/theme';
import { Touchable } from '@/components/touchable';
import { MarkerBadge } from '@/features/places/marker-badge';
import { useTranslation } from '@/lib/text';
import {
  canReserve,
  describeDistance,
  describeKind,
  describeOpening,
  describeSpace,
  markerTone,
} from './describe';

interface StoreRowProps {
  store: NearbyStore;
  number: number;
  precision: Precision;
  selected: boolean;
  onSelect: () => void;
  onReserve: () => void;
}

export function StoreRow({
  store,
  number,
  precision,
  selected,
  onSelect,
  onReserve,
}: StoreRowProps) {
  const { t } = useTranslation('stores');
  const styles = useStyles();
  return (
    <View testID="store" style={[styles.card, selected && styles.selected]}>
      <Touchable onPress={onSelect} style={styles.summary}>
        <MarkerBadge marker={{ number, tone: markerTone(store) }} selected={selected} />
        <Stack gap="none" fill>
          <Text variant="strong">{store.name}</Text>
          <Text variant="small" tone="muted">
            {describeKind(store)} · {describeDistance(store.distanceM, precision)}
          </Text>
          <Text variant="label" tone={store.opening.open ? 'success' : 'warning'}>
            {describeOpening(store)}
          </Text>
        </Stack>
      </Touchable>
      <Row justify="space-between" style={styles.actions}>
        <Row gap="xs" wrap fill>
          <Pill {...describeSpace(store)} />
          {store.isSample && <Pill label={t('sample')} />}
        </Row>
        <Button
          compact
          label={t('reserve')}
          spokenLabel={t('reserveAt', { name: store.name })}
          variant={canReserve(store) ? 'primary' : 'secondary'}
          onPress={onReserve}
        />
      </Row>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    marginBottom: space.sm,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.ink },
  summary: {
    flexDirection: 'row',
    gap: space.md,
    padding: space.md,
    paddingBottom: space.xs,
    outlineOffset: -3,
  },
  actions: { paddingHorizontal: space.md, paddingBottom: space.md },
}));
