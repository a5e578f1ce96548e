import type { Precision } from '@latchway/shared/contracts/vocabulary';
import type { Point } from '@latchway/shared/rules/distance';

export interface Pin extends Point {
  precision: Precision;
}

export const pinOf = ({ lat, lng, precision }: Pin): Pin => ({ lat, lng, precision });

export const coordinatesOf = ({ lat, lng }: Point): string =>
  `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
