import { metresIn, type DistanceUnit } from '@latchway/shared/rules/distance';

const ROUND_STEPS = [1, 1.5, 2, 2.5, 3, 4, 5];
export const RINGS = 2;

/** The largest round distance between rings, in `unit`, at which they fit inside `reachM`. */
export function ringStep(reachM: number, unit: DistanceUnit): number {
  const most = reachM / metresIn(unit) / RINGS;
  const magnitude = 10 ** Math.floor(Math.log10(most));
  const step = ROUND_STEPS.findLast((round) => round * magnitude <= most) ?? 1;
  return Number((step * magnitude).toPrecision(2));
}
