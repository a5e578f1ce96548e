export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The only source of the time for rules, so that tests can move it. */
export class Clock {
  now(): Date {
    return new Date();
  }

  /** Negative spans give the past. */
  after(milliseconds: number): Date {
    return new Date(this.now().getTime() + milliseconds);
  }
}
