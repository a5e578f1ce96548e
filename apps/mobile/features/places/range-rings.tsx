import {
  bearingBetween,
  distanceBetween,
  metresIn,
  travel,
  type Point,
} from '@latchway/shared/rules/distance';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, G, Line } from 'react-native-svg';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { makeStyles, radius, space, TARGET, useTheme } from '@/components/theme';
import { Touchable } from '@/components/touchable';
import { useTranslation } from '@/lib/text';
import type { PointMapProps } from './map-props';
import { MarkerBadge } from './marker-badge';
import { RINGS, ringStep } from './ring-scale';
import { spreadOut, type Spot } from './spread-out';
import { distanceUnit, formatLength } from './units';

const PIN_SIZE = 30;
const LANDMARK_WIDTH = 120;

const corner = ({ x, y }: Spot, dx: number, dy: number) => ({ left: x - dx, top: y - dy });

/**
 * A map with no tiles: north is up, and each place is at its true bearing and distance.
 * A marker that would cover another steps aside, with a line back to its place.
 */
export function RangeRings({
  centre,
  reachM,
  height,
  markers,
  selectedId,
  onSelect,
  pin,
  onPress,
}: PointMapProps) {
  const { t } = useTranslation('places');
  const styles = useStyles();
  const { colors } = useTheme();
  const [width, setWidth] = useState(height);
  const unit = distanceUnit();
  const step = ringStep(reachM, unit);
  const pxPerMetre = (Math.min(width, height) / 2 - space.lg) / reachM;
  const ringPx = step * metresIn(unit) * pxPerMetre;
  const [x, y] = [width / 2, height / 2];
  const rings = Array.from(
    { length: Math.ceil(Math.hypot(x, y) / ringPx) },
    (_, index) => index + 1,
  );

  const spotOf = (point: Point): Spot => {
    const [bearing, px] = [
      bearingBetween(centre, point),
      distanceBetween(centre, point) * pxPerMetre,
    ];
    return { x: x + px * Math.sin(bearing), y: y - px * Math.cos(bearing) };
  };
  const landmarks = markers.filter(({ number }) => number === undefined);
  const numbered = markers.filter(({ number }) => number !== undefined);
  const trueSpots = numbered.map(spotOf);
  const shownSpots = spreadOut(trueSpots, TARGET, { width, height });
  const press = ({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) => {
    const [east, north] = [locationX - x, y - locationY];
    onPress?.(travel(centre, Math.atan2(east, north), Math.hypot(east, north) / pxPerMetre));
  };

  return (
    <View
      role="group"
      aria-label={t('map.label')}
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.width > TARGET && setWidth(nativeEvent.layout.width)
      }
      style={[styles.frame, { height }]}
    >
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width={width} height={height}>
          <Circle cx={x} cy={y} r={ringPx * RINGS} fill={colors.surface} fillOpacity={0.6} />
          <Line x1={x} x2={x} y1={0} y2={height} stroke={colors.hairline} />
          <Line x1={0} x2={width} y1={y} y2={y} stroke={colors.hairline} />
          {rings.map((ring) => (
            <Circle
              key={ring}
              cx={x}
              cy={y}
              r={ring * ringPx}
              fill="none"
              stroke={colors.outline}
              strokeOpacity={ring > RINGS ? 0.2 : 0.5}
            />
          ))}
          <Circle cx={x} cy={y} r={14} fill={colors.ink} fillOpacity={0.12} />
          <Circle cx={x} cy={y} r={5} fill={colors.ink} />
          {trueSpots.map((from, index) => (
            <G key={numbered[index]!.id} stroke={colors.outline} fill={colors.outline}>
              <Line x1={from.x} y1={from.y} x2={shownSpots[index]!.x} y2={shownSpots[index]!.y} />
              <Circle cx={from.x} cy={from.y} r={2} />
            </G>
          ))}
        </Svg>
        <Text variant="caption" tone="muted" style={styles.north}>
          {t('map.north')}
        </Text>
        <Text variant="caption" tone="muted" style={styles.scale}>
          {t('map.scale', { distance: formatLength(step, unit) })}
        </Text>
      </View>
      {landmarks.map((marker) => (
        <View
          key={marker.id}
          style={[styles.landmark, corner(spotOf(marker), LANDMARK_WIDTH / 2, 4)]}
        >
          <MarkerBadge marker={marker} />
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {marker.name}
          </Text>
        </View>
      ))}
      {numbered.map((marker, index) => (
        <Touchable
          key={marker.id}
          aria-label={t('map.marker', { number: marker.number, name: marker.name })}
          onPress={() => onSelect?.(marker.id)}
          style={[
            styles.marker,
            corner(shownSpots[index]!, TARGET / 2, TARGET / 2),
            marker.id === selectedId && styles.onTop,
          ]}
        >
          <MarkerBadge marker={marker} selected={marker.id === selectedId} />
        </Touchable>
      ))}
      {pin && (
        <View style={[styles.pin, corner(spotOf(pin), PIN_SIZE / 2, PIN_SIZE)]}>
          <Icon icon={MapPin} size={PIN_SIZE} tone="info" />
        </View>
      )}
      {onPress && (
        <View
          testID="map-surface"
          onStartShouldSetResponder={() => true}
          onResponderRelease={press}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { borderRadius: radius.card, overflow: 'hidden', backgroundColor: colors.fill },
  north: { position: 'absolute', top: space.sm, right: space.md },
  scale: { position: 'absolute', bottom: space.sm, left: space.md },
  marker: {
    position: 'absolute',
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  onTop: { zIndex: 1 },
  landmark: { position: 'absolute', width: LANDMARK_WIDTH, alignItems: 'center' },
  pin: { position: 'absolute' },
}));
