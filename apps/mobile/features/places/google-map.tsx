import type { Point } from '@latchway/shared/rules/distance';
import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE, type LatLng } from 'react-native-maps';
import { radius, useTheme } from '@/components/theme';
import type { PointMapProps } from './map-props';
import { MarkerBadge } from './marker-badge';

const METRES_PER_DEGREE = 111_195;
const MARGIN = 1.25;
const MIDDLE = { x: 0.5, y: 0.5 };

const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });

export function GoogleMap({
  centre,
  reachM,
  height,
  markers,
  selectedId,
  onSelect,
  pin,
  onPress,
}: PointMapProps) {
  const { colors, dark } = useTheme();
  const map = useRef<MapView>(null);
  const { lat, lng } = centre;
  const region = useMemo(() => {
    const degrees = Math.min(90, (2 * MARGIN * reachM) / METRES_PER_DEGREE);
    return { latitude: lat, longitude: lng, latitudeDelta: degrees, longitudeDelta: degrees };
  }, [lat, lng, reachM]);
  useEffect(() => map.current?.animateToRegion(region), [region]);

  const movePin = ({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }) =>
    onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });

  return (
    <View style={[styles.frame, { height }]}>
      <MapView
        ref={map}
        provider={PROVIDER_GOOGLE}
        initialRegion={region}
        userInterfaceStyle={dark ? 'dark' : 'light'}
        toolbarEnabled={false}
        onPress={movePin}
        style={StyleSheet.absoluteFill}
      >
        <Marker
          coordinate={toLatLng(pin ?? centre)}
          pinColor={colors.ink}
          draggable={Boolean(pin)}
          onDragEnd={movePin}
        />
        {markers.map((marker) => (
          <Marker
            key={marker.id}
            coordinate={toLatLng(marker)}
            anchor={MIDDLE}
            accessibilityLabel={marker.name}
            onPress={() => onSelect?.(marker.id)}
          >
            <MarkerBadge marker={marker} selected={marker.id === selectedId} />
          </Marker>
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: radius.card, overflow: 'hidden' } });
