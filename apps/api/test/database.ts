import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { EmbeddedEngine } from '@latchway/db/embedded-engine';
import { migrate, readMigrations } from '@latchway/db/migrate';
import { ServerEngine } from '@latchway/db/server-engine';
import pg from 'pg';

const CACHE = fileURLToPath(new URL('../.cache', import.meta.url));

/** Races prove something only here: the embedded database runs one transaction at a time. */
export const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

export async function createPostgresDatabase(serverUrl = process.env.TEST_DATABASE_URL) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return new URL(`/${name}`, serverUrl).href;
}

/** Loading a migrated snapshot is several times quicker than a cold start. */
async function snapshot() {
  const version = createHash('sha1').update(
    JSON.stringify(readMigrations().map(({ hash }) => hash)),
  );
  const file = `${CACHE}/${version.digest('hex')}.tar`;
  if (!existsSync(file)) {
    const engine = await EmbeddedEngine.inMemory();
    await migrate(engine);
    const draft = `${file}.${randomUUID()}`;
    await mkdir(CACHE, { recursive: true });
    await writeFile(draft, (await engine.snapshot()).stream());
    await rename(draft, file);
    await engine.close();
  }
  return new Blob([await readFile(file)]);
}

export const emptyEngine = async () =>
  onPostgres ? new ServerEngine(await createPostgresDatabase()) : EmbeddedEngine.inMemory();

export const openTestEngine = async () =>
  onPostgres ? emptyEngine() : EmbeddedEngine.inMemory(await snapshot());
