import { Injectable } from '@nestjs/common';
import { Jobs } from '../jobs/jobs.ts';
import { Database } from './database.ts';

const CHANGED_TABLES = {
  text: `select relid::regclass::text as name from pg_stat_user_tables
    where n_mod_since_analyze > 500 + n_live_tup / 10`,
};

/** The embedded engine has no autovacuum, so its plans would go stale and its files only grow. */
@Injectable()
export class Upkeep {
  constructor(db: Database, jobs: Jobs) {
    if (!db.engine.isEmbedded) return;
    jobs.every('vacuum', '* * * * *', async () => {
      const { rows } = await db.query<{ name: string }>(CHANGED_TABLES);
      for (const { name } of rows) await db.query({ text: `vacuum analyze ${name}` });
    });
  }
}
