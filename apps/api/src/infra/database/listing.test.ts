import { applyMigrations, inTransaction } from '@latchway/db/migrate';
import { createProperty, listProperties } from '@latchway/shared/contracts/properties';
import { PLAIN_LETTERS } from '@latchway/shared/rules/plain-letters';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { emptyEngine } from '../../../test/database.ts';
import { startServer } from '../../../test/harness.ts';

let server;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

const special = Object.keys(PLAIN_LETTERS).join('');
const plain = Object.values(PLAIN_LETTERS).join('');

test.each([
  ['hauptstrasse', 'Hauptstraße', 'Hauptstrand'],
  ['Hauptstraße', 'HAUPTSTRASSE', 'Hauptstrand'],
  ['lodz', 'Łódź', 'Lodge'],
  ['київ', 'КИЇВ', 'Львів'],
  [plain, special, 'Barn'],
  [plain, special.toUpperCase(), 'Barn'],
  ['12', 'Block A-12', 'Block A-112'],
  ['a-1', 'Block A-12', 'Villa 1'],
  ['14', '2/14 Bay Street', '214 Bay Street'],
  ['b', 'Garage (B)', 'Pub'],
])('"%s" finds "%s" and not "%s"', async (q, wanted, other) => {
  const host = await server.signUp();
  for (const name of [wanted, other]) await host.call(createProperty, { name, address: '' });
  expect((await host.call(listProperties, { q })).items).toMatchObject([{ name: wanted }]);
});

test('an upgrade folds the words that are already stored', async () => {
  const engine = await emptyEngine();
  const { rows } = await inTransaction(engine, async (connection) => {
    await applyMigrations(connection, 9);
    await connection.script(`
      insert into users (email, name) values ('host@example.com', 'Host');
      insert into properties (tenant_id, owner_id, name, address) select id, id, 'Straße', '' from users;
      insert into keys (tenant_id, property_id, label) select tenant_id, id, 'Door' from properties;
      insert into contacts (tenant_id, name, kind) select id, 'Straßer', 'tenant' from users`);
    await applyMigrations(connection);
    return connection.script(`
      select search_text from keys union all select search_text from properties
      union all select search_text from contacts`);
  });
  await engine.close();
  expect(rows).toEqual(Array(3).fill({ search_text: expect.stringContaining(' strasse') }));
});
