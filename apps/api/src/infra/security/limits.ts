import { rateWindows } from '@latchway/db/schema/system';
import { Injectable } from '@nestjs/common';
import { inArray, lt } from 'drizzle-orm';
import { Clock } from '../clock.ts';
import { Database } from '../database/database.ts';
import { Refusal } from '../http/refusal.ts';
import { Jobs } from '../jobs/jobs.ts';

export interface Limit {
  max: number;
  windowMs: number;
}

const COUNT_USES = {
  name: 'count_uses',
  text: `
    insert into rate_windows as w (key, count, ends_at)
    select key, count(*), $3 from unnest($1::text[]) as key group by key order by key
    on conflict (key) do update set
      count = excluded.count + case when w.ends_at > $2 then w.count else 0 end,
      ends_at = case when w.ends_at > $2 then w.ends_at else excluded.ends_at end
    returning key, count`,
};

/** Counts kept in the database, so they hold across restarts and instances. */
@Injectable()
export class Limits {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    jobs: Jobs,
  ) {
    jobs.every('forget-rate-windows', '17 * * * *', async () => {
      await db.orm.delete(rateWindows).where(lt(rateWindows.endsAt, clock.now()));
    });
  }

  /** Counts one use for each key, and gives each use's number within its window, from 1. */
  async count(keys: readonly string[], windowMs: number): Promise<number[]> {
    const { rows } = await this.db.asSystem(() =>
      this.db.query<{ key: string; count: number }>(COUNT_USES, [
        keys,
        this.clock.now(),
        this.clock.after(windowMs),
      ]),
    );
    const totals = new Map(rows.map(({ key, count }) => [key, count]));
    const numberOfLastUse = (key: string): number => {
      const total = totals.get(key)!;
      totals.set(key, total - 1);
      return total;
    };
    return keys.toReversed().map(numberOfLastUse).reverse();
  }

  /** The use counts only if the transaction commits. */
  async enforce(key: string, { max, windowMs }: Limit): Promise<void> {
    const [use] = await this.count([key], windowMs);
    if (use! > max) throw tooManyRequests();
  }

  async reset(keys: string[]): Promise<void> {
    await this.db.asSystem(() =>
      this.db.orm.delete(rateWindows).where(inArray(rateWindows.key, keys)),
    );
  }
}

export const tooManyRequests = (): Refusal =>
  new Refusal(429, 'rate_limited', 'errors:rateLimited');
