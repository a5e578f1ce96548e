import { toggleKey } from '@latchway/shared/contracts/fobs';
import {
  finishStockTake,
  getStockTake,
  listStockTakes,
} from '@latchway/shared/contracts/stock-take';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { openCabinet } from '../../../test/cabinet.ts';
import { startServer, type TestServer } from '../../../test/harness.ts';
import { MINUTE } from '../../infra/clock.ts';

let server: TestServer;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

it('reports what is missing or unexpected, allows for moves during the count, and moves nothing', async () => {
  const { manager, addKey, addStaff, read } = await openCabinet(server);
  const ana = await addStaff('Ana');
  const [seen, seenByUid, unreturned, takenMeanwhile, away] = await Promise.all([
    addKey('Seen'),
    addKey('By UID'),
    addKey('Unreturned'),
    addKey('Taken'),
    addKey('Away'),
  ]);
  await Promise.all([addKey('Gone'), addKey('Personal', { personal: true })]);
  await Promise.all([unreturned, away].map(({ id }) => ana.call(toggleKey, { id })));

  server.clock.advance(MINUTE);
  const startedAt = server.clock.now().toISOString();
  server.clock.advance(MINUTE);
  await ana.call(toggleKey, { id: takenMeanwhile.id });
  const report = await manager.call(finishStockTake, {
    startedAt,
    keyIds: [seen.id, unreturned.id, takenMeanwhile.id],
    fobUids: [seenByUid.fobUid!, '0a:1b:2c:3d'],
  });

  expect(report).toMatchObject({
    takenBy: 'Maya',
    foundCount: 2,
    missing: [{ label: 'Gone' }],
    unexpected: [{ label: 'Unreturned', status: 'out' }],
    unknownFobs: ['0A1B2C3D'],
  });
  expect((await read(unreturned)).status).toBe('out');
  expect(await ana.call(getStockTake, { id: report.id })).toEqual(report);
  expect((await ana.call(listStockTakes)).items).toMatchObject([
    { missingCount: 1, unexpectedCount: 2 },
  ]);

  const stranger = await server.signUp('office');
  expect((await stranger.attempt(getStockTake, { id: report.id })).status).toBe(404);
});
