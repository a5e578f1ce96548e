import { pino, type Logger } from 'pino';
import type { Config } from './config/config.ts';
import { sqlState } from './database/sql-errors.ts';

export class Log {
  readonly lines: Logger;

  constructor(private readonly config: Config) {
    this.lines = pino({
      level: config.settings.LOG_LEVEL ?? (config.isProduction ? 'info' : 'warn'),
    });
  }

  /** An error's message can quote codes and addresses, so production logs only its kind and stack. */
  failure(what: string, error: unknown, context: Record<string, unknown> = {}): void {
    const {
      name,
      message,
      stack = '',
      cause,
    } = error instanceof Error ? error : new Error(String(error));
    const frames = stack.slice(stack.indexOf(message) + message.length).trim();
    const detail = this.config.isLocal
      ? { message, cause: (cause as Error | undefined)?.message }
      : {};
    this.lines.error(
      { ...context, error: { name, code: sqlState(error), ...detail, frames } },
      what,
    );
  }
}
