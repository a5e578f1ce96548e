import type { Precision } from '../contracts/vocabulary.ts';

export interface Point {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_M = 6_371_008.8;
const METRES_PER_MILE = 1609.344;
const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** Metres along the Earth's surface. */
export function distanceBetween(from: Point, to: Point): number {
  const haversine =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Radians clockwise from north. */
export function bearingBetween(from: Point, to: Point): number {
  const [start, end, across] = [radians(from.lat), radians(to.lat), radians(to.lng - from.lng)];
  return Math.atan2(
    Math.sin(across) * Math.cos(end),
    Math.cos(start) * Math.sin(end) - Math.sin(start) * Math.cos(end) * Math.cos(across),
  );
}

/** Where one arrives after `metres` on a `bearing` in radians. */
export function travel(from: Point, bearing: number, metres: number): Point {
  const [start, arc] = [radians(from.lat), metres / EARTH_RADIUS_M];
  const end = Math.asin(
    Math.sin(start) * Math.cos(arc) + Math.cos(start) * Math.sin(arc) * Math.cos(bearing),
  );
  const across = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * Math.cos(start),
    Math.cos(arc) - Math.sin(start) * Math.sin(end),
  );
  const lng = from.lng + (across * 180) / Math.PI;
  return { lat: (end * 180) / Math.PI, lng: ((lng + 540) % 360) - 180 };
}

/** Whether the point stands for an area, so that distances from it are rough. */
export const isGuessed = (precision: Precision): boolean =>
  precision !== 'exact' && precision !== 'address';

const STREET_DETOUR = 1.3;
const WALKING_M_PER_MINUTE = 80;
const LONGEST_WALK_MINUTES = 45;

/** Null when it is too far to walk, or when the starting point is only a guess. */
export function walkingMinutes(metres: number, precision: Precision): number | null {
  const minutes = Math.max(1, Math.round((metres * STREET_DETOUR) / WALKING_M_PER_MINUTE));
  return isGuessed(precision) || minutes > LONGEST_WALK_MINUTES ? null : minutes;
}

export type DistanceUnit = 'km' | 'mi';

/** The countries whose road signs are in miles. */
export const unitForLocale = (locale: string): DistanceUnit =>
  /[-_](US|GB|LR|MM|PR)\b/i.test(locale) ? 'mi' : 'km';

export const metresIn = (unit: DistanceUnit): number => (unit === 'mi' ? METRES_PER_MILE : 1000);

export interface ShownDistance {
  value: number;
  unit: DistanceUnit | 'm';
  /** `within` and `about` are whole units, since a guessed point supports nothing finer. */
  wording: 'measured' | 'about' | 'within';
}

export function roundDistance(
  metres: number,
  unit: DistanceUnit,
  precision: Precision,
): ShownDistance {
  const value = metres / metresIn(unit);
  if (isGuessed(precision)) {
    return value < 2
      ? { value: 2, unit, wording: 'within' }
      : { value: Math.round(value), unit, wording: 'about' };
  }
  if (unit === 'km' && metres < 995) {
    return { value: Math.max(10, Math.round(metres / 10) * 10), unit: 'm', wording: 'measured' };
  }
  const rounded = value < 10 ? Math.max(0.1, Math.round(value * 10) / 10) : Math.round(value);
  return { value: rounded, unit, wording: 'measured' };
}
