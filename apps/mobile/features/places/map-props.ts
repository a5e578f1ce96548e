import type { Point } from '@latchway/shared/rules/distance';
import type { Tone } from '@/components/theme';

export interface MapMarker extends Point {
  id: string;
  name: string;
  /** Its place in the list beside the map. A marker with none is a landmark, shown by name. */
  number?: number;
  tone?: Tone;
}

export interface PointMapProps {
  centre: Point;
  /** How far from the centre must be in view. */
  reachM: number;
  height: number;
  markers: readonly MapMarker[];
  selectedId?: string;
  onSelect?: (id: string) => void;
  /** A pin that `onPress` moves. */
  pin?: Point;
  onPress?: (point: Point) => void;
}
