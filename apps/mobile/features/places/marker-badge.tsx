import { View } from 'react-native';
import { SurfaceInk, Text } from '@/components/text';
import { makeStyles, radius, useTheme } from '@/components/theme';
import type { MapMarker } from './map-props';

/** The same numbered disc on the map and in the list. */
export function MarkerBadge({
  marker,
  selected,
}: {
  marker: Pick<MapMarker, 'number' | 'tone'>;
  selected?: boolean;
}) {
  const styles = useStyles();
  const { solid, onSolid } = useTheme().tones[selected ? 'accent' : (marker.tone ?? 'neutral')];
  if (marker.number === undefined) return <View style={styles.landmark} />;
  return (
    <View style={[styles.badge, { backgroundColor: solid }, selected && styles.selected]}>
      <SurfaceInk value={onSolid}>
        <Text variant="label" maxFontSizeMultiplier={1.3}>
          {marker.number}
        </Text>
      </SurfaceInk>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  badge: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  selected: { borderColor: colors.ink },
  landmark: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colors.outline },
}));
