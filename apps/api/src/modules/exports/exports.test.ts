import { exportEvents, exportKeys, type ExportedFile } from '@latchway/shared/contracts/exports';
import { importKeys, undoImport } from '@latchway/shared/contracts/imports';
import { listKeys, revealAlarmNote } from '@latchway/shared/contracts/keys';
import { LANGUAGES } from '@latchway/shared/contracts/vocabulary';
import { previewKeys } from '@latchway/shared/sheets/key-sheet';
import { readSheets } from '@latchway/shared/sheets/read';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startServer, type Client, type TestServer } from '../../../test/harness.ts';
import { textIn } from '../../infra/text/text.ts';

let server: TestServer;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

const bytesOf = ({ base64 }: ExportedFile) => Buffer.from(base64, 'base64');
const tableOf = async (file: ExportedFile) =>
  (await readSheets(bytesOf(file)))[0]!.rows.map(({ cells }) => cells);

const AWKWARD_ROWS = [
  {
    label: '=HYPERLINK("x")',
    property: '+Plus; House',
    address: '1, "Mill" Lane',
    tags: ['a, b', '@c'],
    hook: '007',
    keyCount: 2,
  },
  {
    label: "'-1",
    property: 'Zürich Loft',
    fobUid: '04123456789E12',
    ownerReference: '-9',
    description: 'Red ring',
  },
  { label: '1-2', fobUid: '04123456789012' },
];

async function contentsOf(client: Client) {
  const { items } = await client.call(listKeys, { sort: 'label' });
  return items.map(({ id, propertyId, createdAt, ...content }) => content);
}

test.each(['csv', 'xlsx'] as const)(
  'keys exported as %s import again unchanged, in every language',
  async (format) => {
    const manager = await server.signUp('office');
    let { importId } = await manager.call(importKeys, { rows: AWKWARD_ROWS });
    const before = await contentsOf(manager);
    expect(before).toHaveLength(AWKWARD_ROWS.length);

    for (const language of LANGUAGES) {
      const file = await manager.call(exportKeys, { format }, { 'Accept-Language': language });
      await manager.call(undoImport, { id: importId! });
      const { keys } = previewKeys(await readSheets(bytesOf(file)), textIn('en'));
      ({ importId } = await manager.call(importKeys, { rows: keys }));
      expect(await contentsOf(manager), language).toEqual(before);
    }
    await manager.call(undoImport, { id: importId! });
  },
);

test('an export follows the filters past one page, with formulas guarded and no alarm note', async () => {
  const manager = await server.signUp('office');
  const many = Array.from({ length: 2100 }, (_, index) => ({
    label: `=Key ${index}`,
    tags: 'lets',
    alarmNote: 'Alarm 4711',
  }));
  await manager.call(importKeys, { rows: [...many, { label: 'Untagged' }] });

  const file = await manager.call(exportKeys, { tag: 'lets' });
  const text = bytesOf(file).toString();
  expect(file.rows).toBe(2100);
  expect(text).toContain(`"'=Key 2099"`);
  expect(text).not.toMatch(/Untagged|Alarm 4711|"=/);
  expect((await (await server.signUp('office')).call(exportKeys)).rows).toBe(0);
});

test('the log is written in the time zone asked for', async () => {
  const manager = await server.signUp('office');
  await manager.call(importKeys, {
    rows: ['Back', 'Front'].map((label) => ({ label, alarmNote: '1234' })),
  });
  const { items } = await manager.call(listKeys, { sort: 'label' });
  for (const { id } of items) await manager.call(revealAlarmNote, { id });

  const file = await manager.call(exportEvents, {
    keyId: items[1]!.id,
    format: 'xlsx',
    timezone: 'Asia/Kolkata',
  });
  expect(await tableOf(file)).toEqual([
    ['Time', 'Key', 'Property', 'Event', 'By', 'With', 'Note', 'Key ID'],
    [
      expect.stringMatching(/\+05:30$/),
      'Front',
      'Unassigned',
      'alarm_note_revealed',
      manager.user.name,
      '',
      '',
      items[1]!.id,
    ],
  ]);
  expect((await manager.attempt(exportEvents, { timezone: 'Nowhere' })).status).toBe(400);
});
