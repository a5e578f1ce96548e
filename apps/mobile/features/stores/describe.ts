import type { Store } from '@latchway/shared/contracts/stores';
import type { Precision } from '@latchway/shared/contracts/vocabulary';
import { roundDistance, walkingMinutes } from '@latchway/shared/rules/distance';
import type { Tone } from '@/components/theme';
import { distanceUnit, formatLength } from '@/features/places/units';
import { t } from '@/lib/text';
import { formatStoreTime } from '@/lib/time';

const HOUR_MS = 3_600_000;
const FEW_SPOTS = 3;

export const describeKind = ({ kind, outdoors }: Store): string =>
  t(`stores:kind.${kind === 'shop' ? 'shop' : outdoors ? 'outdoorLocker' : 'indoorLocker'}`);

export function describeDistance(metres: number, precision: Precision): string {
  const { value, unit, wording } = roundDistance(metres, distanceUnit(), precision);
  const distance = t(`stores:distance.${wording}`, { distance: formatLength(value, unit) });
  const minutes = walkingMinutes(metres, precision);
  return minutes === null ? distance : `${distance} · ${t('stores:walk', { minutes })}`;
}

export function describeOpening({ opening: { open, closesAt, opensAt }, open24h }: Store): string {
  const change = open ? closesAt : opensAt;
  const hoursAway = change ? (Date.parse(change) - Date.now()) / HOUR_MS : Infinity;
  if (open && (!change || (open24h && hoursAway > 72))) return t('stores:opening.always');
  if (!change) return t('stores:opening.closed');
  const time = formatStoreTime(change, hoursAway < 24 ? 'time' : 'dateTime');
  return t(open ? 'stores:opening.until' : 'stores:opening.from', { time });
}

export const canReserve = ({ status, used, capacity }: Store): boolean =>
  status === 'open' && used < capacity;

export function describeSpace({ status, used, capacity }: Store): { label: string; tone: Tone } {
  const count = capacity - used;
  if (status !== 'open') return { label: t(`stores:status.${status}`), tone: 'neutral' };
  if (count <= 0) return { label: t('stores:full'), tone: 'danger' };
  return { label: t('stores:free', { count }), tone: count <= FEW_SPOTS ? 'warning' : 'success' };
}

export const markerTone = (store: Store): Tone =>
  !canReserve(store) ? 'danger' : store.kind === 'locker' ? 'pending' : 'info';

export const directionsUrl = ({ lat, lng }: Store): string =>
  `https://www.google.com/maps/dir/?api=1&destination=${lat.toFixed(6)},${lng.toFixed(6)}&travelmode=walking`;
