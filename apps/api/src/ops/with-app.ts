import type { Engine } from '@latchway/db/engine';
import type { INestApplicationContext } from '@nestjs/common';

// Imports are late so that commands with no use for the database start quickly.

export async function withEngine<T>(work: (engine: Engine) => Promise<T>): Promise<T> {
  const { Config } = await import('../infra/config/config.ts');
  const { openEngine } = await import('../infra/database/open-engine.ts');
  const engine = await openEngine(new Config(process.env));
  try {
    return await work(engine);
  } finally {
    await engine.close();
  }
}

/** Runs `work` as the system, with the server's modules but no HTTP and no jobs. */
export const withApp = <T>(work: (app: INestApplicationContext) => Promise<T>): Promise<T> =>
  withEngine(async (engine) => {
    const { createApp } = await import('../app.ts');
    const { Config } = await import('../infra/config/config.ts');
    const { Database } = await import('../infra/database/database.ts');
    const app = await (await createApp(new Config(process.env), engine)).init();
    return app.get(Database).inBackground(() => work(app));
  });
