import { metresIn, type DistanceUnit } from '@latchway/shared/rules/distance';

const ROUND_STEPS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];
export const RINGS = 2;

/** The smallest round distance between rings, in `unit`, at which they take in `reachM`. */
export function ringStep(reachM: number, unit: DistanceUnit): number {
  const least = Math.max(0.1, reachM / metresIn(unit) / RINGS);
  const magnitude = 10 ** Math.floor(Math.log10(least));
  return Number(
    (ROUND_STEPS.find((step) => step * magnitude >= least)! * magnitude).toPrecision(2),
  );
}
