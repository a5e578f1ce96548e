import { join } from 'node:path';
import type { Engine } from '@latchway/db/engine';
import { ServerEngine } from '@latchway/db/server-engine';
import type { Config } from '../config/config.ts';

export async function openEngine({ settings, dataDir }: Config): Promise<Engine> {
  if (settings.DATABASE_URL) {
    return new ServerEngine(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE);
  }
  const { EmbeddedEngine } = await import('@latchway/db/embedded-engine');
  return settings.DATA_DIR === 'memory'
    ? EmbeddedEngine.inMemory()
    : EmbeddedEngine.inFolder(join(dataDir, 'database'));
}
