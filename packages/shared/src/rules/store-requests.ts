import type { RequestStatus } from '../contracts/store-requests.ts';

export const WAITING: readonly RequestStatus[] = ['open', 'planned'];

/** A request only moves forward, and may skip being planned. */
export const canAnswer = (from: RequestStatus, to: RequestStatus): boolean =>
  WAITING.includes(from) && to !== from && to !== 'open';
