import { randomUUID } from 'node:crypto';
import { listOutbox, runJobs } from '@latchway/shared/contracts/service';
import { createApp } from '../src/app.ts';
import { Clock } from '../src/infra/clock.ts';
import { Config } from '../src/infra/config/config.ts';
import { Database } from '../src/infra/database/database.ts';
import { serve } from '../src/server.ts';
import { Client, signIn } from './client.ts';
import { openTestEngine } from './database.ts';

export { Client } from './client.ts';
export { onPostgres } from './database.ts';

/** Keeps ticking from wherever it is put. */
export class MovableClock extends Clock {
  private offset = 0;

  override now() {
    return new Date(Date.now() + this.offset);
  }

  set(moment: string | Date) {
    this.offset = new Date(moment).getTime() - Date.now();
  }

  advance(milliseconds: number) {
    this.offset += milliseconds;
  }

  reset() {
    this.offset = 0;
  }
}

/** Settings that production accepts. Nothing listens on the mail and SMS port, and no job runs. */
export const PRODUCTION = {
  NODE_ENV: 'production',
  HOST: '127.0.0.1',
  DATABASE_URL: 'postgres://127.0.0.1/unused',
  PUBLIC_URL: 'https://keys.example',
  APP_SECRET: 'a secret that only these tests ever use',
  SUPPORT_PHONE: '+12025550123',
  SMTP_URL: 'smtp://127.0.0.1:1',
  MAIL_FROM: 'keys@keys.example',
  SMS_URL: 'http://127.0.0.1:1',
  BILLING: 'invoice',
};

/** The real server on a database of its own. Jobs run only on `runJobs`, unless `runsJobs` is set. */
export async function startServer({ env = {}, runsJobs = false, engine = undefined } = {}) {
  const clock = new MovableClock();
  const config = new Config({ PORT: '0', LOG_LEVEL: 'error', ...env });
  const app = await createApp(config, engine ?? (await openTestEngine()), clock);
  const { stop } = await serve(app, { runsJobs });
  const url = `http://localhost:${app.getHttpServer().address().port}`;
  const anonymous = new Client(url);
  const db = app.get(Database);
  return {
    url,
    app,
    clock,
    anonymous,
    stop,
    signIn: (email: string, mode?: 'host' | 'office' | 'both') => signIn(url, email, mode),
    /** A new person with no data. */
    signUp: (mode: 'host' | 'office' | 'both' = 'host') =>
      signIn(url, `${mode}-${randomUUID().slice(0, 8)}@example.org`, mode),
    outbox: async (to?: string) => (await anonymous.call(listOutbox, { to })).items,
    runJobs: () => anonymous.call(runJobs),
    /** Outside row security. */
    sql: async (text: string, values: unknown[] = []) =>
      (await db.inBackground(() => db.query({ text }, values))).rows,
  };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;
