export const MAX_REMINDERS = 3;
export const REMINDER_GAP_MS = 24 * 3_600_000;

/** A key that is out. Times are epoch milliseconds. */
export interface Loan {
  dueAt: number | null;
  remindersSent: number;
  remindedAt: number | null;
  flaggedAt: number | null;
}

/** Three messages a day apart; a day after the last one, the flag. */
export function nextOverdueStep(loan: Loan, now: number): 'remind' | 'flag' | null {
  if (loan.dueAt === null || loan.dueAt > now || loan.flaggedAt !== null) return null;
  if (loan.remindedAt !== null && now - loan.remindedAt < REMINDER_GAP_MS) return null;
  return loan.remindersSent < MAX_REMINDERS ? 'remind' : 'flag';
}

/** All three are "HH:mm" on the office's clock. Quiet hours usually span midnight. */
export function isQuietTime(time: string, from: string, until: string): boolean {
  return from <= until ? time >= from && time < until : time >= from || time < until;
}
