export interface Spot {
  x: number;
  y: number;
}

const STEP_PX = 4;
const DIRECTIONS = 24;

/**
 * Gives each disc in turn the free spot nearest to the one it wants, wholly inside the frame.
 * Once the frame is full, the rest stay where they are.
 */
export function spreadOut(
  wanted: readonly Spot[],
  diameter: number,
  { width, height }: { width: number; height: number },
): Spot[] {
  const taken: Spot[] = [];
  const isFree = ({ x, y }: Spot) =>
    Math.min(x, y, width - x, height - y) >= diameter / 2 &&
    taken.every((other) => Math.hypot(other.x - x, other.y - y) >= diameter);
  const freeSpotNear = ({ x, y }: Spot): Spot => {
    for (let away = 0; away < Math.max(width, height); away += STEP_PX) {
      for (let turn = 0; turn < DIRECTIONS; turn += 1) {
        const angle = (2 * Math.PI * turn) / DIRECTIONS;
        const spot = { x: x + away * Math.cos(angle), y: y + away * Math.sin(angle) };
        if (isFree(spot)) return spot;
      }
    }
    return { x, y };
  };
  for (const spot of wanted) taken.push(freeSpotNear(spot));
  return taken;
}
