import type { Precision } from '@latchway/shared/contracts/vocabulary';
import type { Point } from '@latchway/shared/rules/distance';
import * as Location from 'expo-location';

export type Position = (Point & { precision: Precision }) | 'refused' | 'unavailable';

const PATIENCE_MS = 20_000;
// On the web the library would otherwise accept a cached position of any age.
const FRESH_AND_PRECISE = { accuracy: Location.Accuracy.High, maximumAge: 30_000 };

/** A desktop, or a phone that shares only its rough location, can be kilometres out. */
const precisionOf = (accuracyM: number | null): Precision =>
  (accuracyM ?? 0) <= 150 ? 'exact' : accuracyM! <= 2000 ? 'district' : 'town';

async function ask(): Promise<Position> {
  if (!(await Location.requestForegroundPermissionsAsync()).granted) return 'refused';
  const { coords } = await Location.getCurrentPositionAsync(FRESH_AND_PRECISE);
  return { lat: coords.latitude, lng: coords.longitude, precision: precisionOf(coords.accuracy) };
}

/** Where the device is, asking for permission if need be. */
export function currentPosition(): Promise<Position> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve('unavailable'), PATIENCE_MS);
    void ask()
      .then(resolve, () => resolve('unavailable'))
      .finally(() => clearTimeout(timer));
  });
}
