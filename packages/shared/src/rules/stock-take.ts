import type { KeyStatus } from '../contracts/vocabulary.ts';

export interface StockedKey {
  status: KeyStatus;
  /** Epoch milliseconds. */
  movedAt: number | null;
}

export type StockFinding = 'found' | 'missing' | 'unexpected' | 'away';

export const belongsInCabinet = (status: KeyStatus): boolean =>
  status === 'in_office' || status === 'reserved';

/**
 * The office keeps working during a count. A key that moved after the count began is accounted for
 * by its log, whichever side of the move the counter reached its hook.
 */
export function stockFinding(key: StockedKey, seen: boolean, startedAt: number): StockFinding {
  const movedMeanwhile = key.movedAt !== null && key.movedAt > startedAt;
  if (belongsInCabinet(key.status)) return seen || movedMeanwhile ? 'found' : 'missing';
  return seen && !movedMeanwhile ? 'unexpected' : 'away';
}
