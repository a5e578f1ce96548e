import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { withConnection } from '@latchway/db/engine';
import { ServerEngine } from '@latchway/db/server-engine';
import { createBooking } from '@latchway/shared/contracts/bookings';
import { listPayments } from '@latchway/shared/contracts/plans';
import type { Command } from 'commander';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { addKey, openShop } from '../../test/bookings.ts';
import { startServer, type TestServer } from '../../test/harness.ts';
import { DAY } from '../infra/clock.ts';
import { Database } from '../infra/database/database.ts';
import { explainFailure } from '../infra/explain-failure.ts';
import { command as addAdmin } from './commands/add-admin.ts';
import { command as charges } from './commands/charges.ts';
import { command as markCharge } from './commands/mark-charge.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startServer({ env: { BILLING: 'invoice' } });
});
afterAll(() => server.stop());

// The commands share the test server's database, and must leave it open.
vi.mock('../infra/database/open-engine.ts', () => ({
  openEngine: async () =>
    Object.assign(Object.create(server.app.get(Database).engine), {
      connect: () => server.app.get(Database).engine.connect(),
      close: async () => {},
    }),
}));

/** Gives what the command printed. */
async function run(command: Command, ...words: string[]): Promise<string> {
  const spies = [
    vi.spyOn(console, 'log').mockImplementation(() => {}),
    vi.spyOn(process.stdout, 'write').mockReturnValue(true),
  ];
  try {
    command.exitOverride().configureOutput({ writeErr: () => {} });
    await command.parseAsync(words, { from: 'user' });
    return spies.flatMap(({ mock }) => mock.calls.map(([text]) => text)).join('');
  } finally {
    for (const spy of spies) spy.mockRestore();
  }
}

test('charges exports what is owed in a period, and mark-charge holds back or frees the account', async () => {
  const [host, { storeId }] = [await server.signUp(), await openShop(server)];
  const book = async () =>
    host.attempt(createBooking, { keyId: (await addKey(host)).id, storeId, plan: 'single' });
  const linesOf = async (...words: string[]) =>
    (await run(charges, ...words)).split('\r\n').filter((line) => line.includes(host.user.email));
  await book();
  server.clock.advance(2 * DAY);
  await book();
  const [second, first] = (await host.call(listPayments)).items;
  const secondDay = second.createdAt.slice(0, 10);
  const line = ({ id, createdAt, amount }, state) =>
    `"${id}","${createdAt}","${host.user.email}","single","${amount}","GBP","${state}"`;

  expect(await run(charges, '--before', '2000-01-01')).toBe(
    '\ufeff"id","createdAt","email","plan","amount","currency","state"\r\n',
  );
  expect(await linesOf('--before', secondDay)).toEqual([line(first, 'invoiced')]);
  expect(await linesOf('--from', secondDay)).toEqual([line(second, 'invoiced')]);

  await run(markCharge, first.id, 'unpaid');
  expect(await linesOf()).toEqual([line(first, 'unpaid'), line(second, 'invoiced')]);
  expect((await book()).body.code).toBe('payment_declined');
  await run(markCharge, first.id, 'paid');
  expect((await book()).status).toBe(200);

  await expect(run(charges, '--from', '2027-02-30')).rejects.toThrow('Write it like');
  await expect(run(markCharge, first.id, 'settled')).rejects.toThrow('paid, unpaid');
  for (const id of ['7', crypto.randomUUID()])
    await expect(run(markCharge, id, 'paid')).rejects.toThrow(`There is no charge ${id}`);
});

test('add-admin makes an account, or adds the role once to one that exists', async () => {
  const { email } = (await server.signUp()).user;
  for (const address of ['Boss@Example.org', email, email]) await run(addAdmin, address);
  expect((await server.signIn('boss@example.org')).user.roles).toEqual(['admin']);
  expect((await server.signIn(email)).user.roles).toEqual(['host', 'admin']);
  await expect(run(addAdmin, 'boss')).rejects.toThrow('boss is not an email address');
});

test('a failure names what the operator should check', async () => {
  const taken = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void taken.close());
  await once(taken, 'listening');
  const { port } = taken.address();
  const [inUse] = await once(createServer().listen(port, '127.0.0.1'), 'error');
  expect(explainFailure(inUse)).toContain(`Port ${port} is in use`);

  await once(taken.close(), 'close');
  const engine = new ServerEngine(`postgres://127.0.0.1:${port}/gone`);
  expect(await withConnection(engine, async () => '').catch(explainFailure)).toContain(
    'doesn’t answer at DATABASE_URL',
  );
  expect(await readFile('missing.gz').catch(explainFailure)).toBe(
    'There is no such file or folder: missing.gz',
  );
  expect(await readFile(import.meta.dirname).catch(explainFailure)).toContain('That is a folder');
});
