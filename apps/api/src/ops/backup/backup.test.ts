import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { EmbeddedEngine } from '@latchway/db/embedded-engine';
import { withConnection } from '@latchway/db/engine';
import { migrate } from '@latchway/db/migrate';
import { ServerEngine } from '@latchway/db/server-engine';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createPostgresDatabase, emptyEngine } from '../../../test/database.ts';
import { Client, onPostgres, PRODUCTION, startServer } from '../../../test/harness.ts';
import { furnishOffice, openShop, post } from '../../../test/world.ts';
import { Samples } from '../../infra/samples.ts';
import { listTables } from './format.ts';
import { restoreBackup } from './restore-backup.ts';
import { writeBackup } from './write-backup.ts';

const RELEASED = join(import.meta.dirname, '../../../test/released-backups');

const contentsOf = (engine) =>
  withConnection(engine, async (connection) => {
    const contents = {};
    for (const { name, columns } of await listTables(connection)) {
      contents[name] = (
        await connection.script(
          `select to_jsonb(t) as row from (select ${columns} from ${name}) t order by 1`,
        )
      ).rows;
    }
    return contents;
  });

let folder, file, original, shop, office;
beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'latchway-backup-'));
  file = join(folder, 'backup.gz');
  const engine = await EmbeddedEngine.inMemory();
  const server = await startServer({ engine });
  shop = await openShop(server);
  office = await furnishOffice(server, shop);
  await writeBackup(engine, file);
  original = await contentsOf(engine);
  await server.stop();
});
afterAll(() => rm(folder, { recursive: true }));

test('an embedded database comes back whole, and carries on under a new secret', async () => {
  const engine = await emptyEngine();
  await restoreBackup(engine, file);
  expect(await contentsOf(engine)).toEqual(original);
  await expect(restoreBackup(engine, file)).rejects.toThrow('needs a new database');

  const server = await startServer({ engine, env: { APP_SECRET: 'x'.repeat(32) } });
  const owner = new Client(server.url, office.owner.token);
  expect(JSON.stringify(await post(owner, `/keys/${office.key.id}/alarm-note/reveal`))).toContain(
    office.mark,
  );
  await post(new Client(server.url, shop.partner.token), '/partner/release', {
    storeId: shop.store.id,
    code: office.code.code,
  });
  expect((await owner.http('GET', `/bookings/${office.booking.id}`)).body.status).toBe('collected');
  await expect(startServer({ engine, env: { APP_SECRET: 'y'.repeat(32) } })).rejects.toThrow(
    'APP_SECRET',
  );
  await server.stop();
});

test('a local database that goes live keeps its real stores, and loses its sample ones and its sessions', async () => {
  const engine = await emptyEngine();
  await restoreBackup(engine, file);
  const server = await startServer({ engine, env: PRODUCTION });
  expect(await server.sql(`select id from stores where status <> 'closed'`)).toEqual([
    { id: shop.store.id },
  ]);
  expect(await server.sql(`select from users where roles && '{admin,support}'`)).toEqual([]);
  expect((await new Client(server.url, office.owner.token).http('GET', '/keys')).status).toBe(401);

  await server.sql(`update stores set status = 'open' where is_sample`);
  await server.app.get(Samples).retire();
  expect(await server.sql(`select from stores where status = 'closed'`)).toEqual([]);
  await server.stop();
});

test('a cut, foreign or newer file restores nothing', async () => {
  const engine = await emptyEngine();
  const whole = await readFile(file);
  const cases = [
    [whole.subarray(0, whole.length - 200), 'damaged'],
    [whole.subarray(0, whole.length - 4), 'damaged'],
    [Buffer.from('label,property'), 'damaged'],
    [gzipSync('{"latchwayBackup":1,"migrations":2}\n'), 'damaged'],
    [gzipSync('{"latchwayBackup":1,"migrations":999}\n'), 'newer release'],
  ];
  for (const [bytes, reason] of cases) {
    await writeFile(join(folder, 'bad.gz'), bytes);
    await expect(restoreBackup(engine, join(folder, 'bad.gz'))).rejects.toThrow(reason);
    expect(await contentsOf(engine)).toEqual({});
  }
  await engine.close();
});

test('every release’s backup still opens', async () => {
  const releases = await readdir(RELEASED);
  expect(releases).toContain('0.1.0.gz');
  for (const release of releases) {
    const engine = await emptyEngine();
    await restoreBackup(engine, join(RELEASED, release));
    const server = await startServer({ engine });
    const [{ email }] = await server.sql(`select email from users where email like 'both-%'`);
    const owner = await server.signIn(email);
    const { items: keys } = (await owner.http('GET', '/keys')).body;
    expect(keys.map(({ status }) => status).sort()).toEqual([
      'in_office',
      'in_office',
      'in_store',
      'out',
    ]);
    const note = await post(
      owner,
      `/keys/${keys.find(({ fobUid }) => fobUid).id}/alarm-note/reveal`,
    );
    expect(JSON.stringify(note)).toContain('private');
    expect((await owner.http('GET', '/events')).body.items.map(({ type }) => type)).toContain(
      'drop_off',
    );
    await server.stop();
  }
});

test.runIf(onPostgres)('instances that start together migrate once', async () => {
  const url = await createPostgresDatabase();
  const servers = await Promise.all(
    [1, 2, 3].map(() => startServer({ engine: new ServerEngine(url) })),
  );
  expect(await servers[0].sql(`select from users where email = 'host@example.com'`)).toHaveLength(
    1,
  );
  await Promise.all(servers.map(({ stop }) => stop()));
});

test('a database from a newer release is refused', async () => {
  const engine = await emptyEngine();
  await migrate(engine);
  await withConnection(engine, (connection) =>
    connection.script(`insert into migrations.applied values (999, '')`),
  );
  await expect(migrate(engine)).rejects.toThrow('newer release');
  await engine.close();
});
