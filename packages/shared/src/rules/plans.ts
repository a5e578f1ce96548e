import type { Plan } from '../contracts/vocabulary.ts';

const HOUR_MS = 3_600_000;
const PERIOD_MS = 7 * 24 * HOUR_MS;

/** Codes keep working this long after a failed renewal, so that a card cannot lock a guest out. */
export const GRACE_HOURS = 72;
export const WARNING_HOURS = [24, 72] as const;

export const PLAN_STATUSES = ['active', 'past_due', 'cancelled'] as const;
export type PlanStatus = (typeof PLAN_STATUSES)[number];

export interface PlanState {
  status: PlanStatus;
  periodEnd: Date;
  cancelAtPeriodEnd: boolean;
}

/** When the plan's bookings lose their cover; null while it renews. */
export function planEndsAt({ status, periodEnd, cancelAtPeriodEnd }: PlanState): Date | null {
  if (status === 'past_due') return new Date(periodEnd.getTime() + GRACE_HOURS * HOUR_MS);
  return status === 'cancelled' || cancelAtPeriodEnd ? periodEnd : null;
}

/** The status at `now`, whether or not a job has recorded it. */
export function planStatusAt(plan: PlanState, now: Date): PlanStatus {
  const end = planEndsAt(plan);
  return end !== null && end <= now ? 'cancelled' : plan.status;
}

export const coversNewBookings = (plan: PlanState | undefined, now: Date): boolean =>
  plan !== undefined && planStatusAt(plan, now) === 'active';

export const isRenewalDue = (plan: PlanState, now: Date): boolean =>
  planStatusAt(plan, now) !== 'cancelled' && !plan.cancelAtPeriodEnd && plan.periodEnd <= now;

/** A renewal keeps the weekday, unless a whole period went by without one: that is not billed. */
export function nextPeriodEnd(lastPeriodEnd: Date | null, now: Date): Date {
  const following = (lastPeriodEnd ?? now).getTime() + PERIOD_MS;
  return new Date(following > now.getTime() ? following : now.getTime() + PERIOD_MS);
}

/** The warning that is owed now (72 or 24 hours before the end), given the last one sent. */
export function endWarningDue(plan: PlanState, lastSent: number | null, now: Date): number | null {
  const end = planEndsAt(plan);
  if (end === null || end <= now) return null;
  const due = WARNING_HOURS.find((hours) => end.getTime() - now.getTime() <= hours * HOUR_MS);
  return due !== undefined && (lastSent === null || due < lastSent) ? due : null;
}

const LOCAL_REFERENCE = /^local:(weekly|single):[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

export const localPaymentRef = (plan: Plan, uuid: string): string => `local:${plan}:${uuid}`;

export const isLocalPaymentFor = (plan: Plan, paymentRef: string): boolean =>
  LOCAL_REFERENCE.exec(paymentRef)?.[1] === plan;
