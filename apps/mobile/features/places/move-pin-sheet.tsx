import { findStores } from '@latchway/shared/contracts/stores';
import { distanceBetween, isGuessed, travel, type Point } from '@latchway/shared/rules/distance';
import { openURL } from 'expo-linking';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import MapIcon from 'lucide-react-native/icons/map';
import { useState } from 'react';
import { Button, IconButton } from '@/components/button';
import { Row } from '@/components/layout';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useCall } from '@/lib/api';
import { useTranslation } from '@/lib/text';
import { coordinatesOf, type Pin } from './pin';
import { PointMap } from './point-map';

const DIRECTIONS = [
  { name: 'west', icon: ArrowLeft, bearing: -Math.PI / 2 },
  { name: 'north', icon: ArrowUp, bearing: 0 },
  { name: 'south', icon: ArrowDown, bearing: Math.PI },
  { name: 'east', icon: ArrowRight, bearing: Math.PI / 2 },
];
const STEPS_ACROSS_REACH = 20;

const mapUrl = ({ lat, lng }: Point): string =>
  `https://www.google.com/maps/search/?api=1&query=${lat.toFixed(6)},${lng.toFixed(6)}`;

interface MovePinSheetProps {
  from: Pin;
  onMoved: (pin: Pin) => void;
  onClose: () => void;
}

export function MovePinSheet({ from, onMoved, onClose }: MovePinSheetProps) {
  const { t } = useTranslation('places');
  const [point, setPoint] = useState<Point>(from);
  const reachM = isGuessed(from.precision) ? 3000 : 300;
  const { data } = useCall(
    findStores,
    { lat: from.lat, lng: from.lng, withinM: reachM, limit: 8 },
    { live: false },
  );
  const landmarks = data?.items ?? [];

  return (
    <Sheet
      visible
      title={t('move.title')}
      message={t('move.message')}
      onClose={onClose}
      footer={
        <>
          <Button
            label={t('move.confirm')}
            disabled={point === from}
            onPress={() => onMoved({ ...point, precision: 'exact' })}
          />
          <Button
            label={t('move.check')}
            icon={MapIcon}
            variant="text"
            onPress={() => openURL(mapUrl(point))}
          />
        </>
      }
    >
      <PointMap
        centre={from}
        reachM={Math.max(reachM, distanceBetween(from, point))}
        height={260}
        pin={point}
        onPress={setPoint}
        markers={landmarks}
      />
      <Row justify="center">
        {DIRECTIONS.map(({ name, icon, bearing }) => (
          <IconButton
            key={name}
            icon={icon}
            label={t(`move.${name}`)}
            onPress={() => setPoint(travel(point, bearing, reachM / STEPS_ACROSS_REACH))}
          />
        ))}
      </Row>
      <Text variant="small" tone="muted" center role="status">
        {coordinatesOf(point)}
      </Text>
    </Sheet>
  );
}
