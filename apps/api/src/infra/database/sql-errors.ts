interface DriverError {
  code?: string;
  constraint?: string;
}

/** Drizzle wraps the driver's error. */
const driverError = (error: unknown): DriverError =>
  (error instanceof Error ? (error.cause ?? error) : {}) as DriverError;

export const sqlState = (error: unknown): string | undefined => driverError(error).code;

export const violates = (error: unknown, constraint: string): boolean =>
  driverError(error).constraint === constraint;

export const isDeadlock = (error: unknown): boolean => sqlState(error) === '40P01';

/** The server is down, restarting or out of connections. */
export const isOutage = (error: unknown): boolean =>
  /^(08|53|57P|ECONN|EPIPE|ETIMEDOUT)/.test(sqlState(error) ?? '') ||
  /^(Connection terminated|timeout exceeded when|Client has encountered)/.test(
    (driverError(error) as Error).message ?? '',
  );
