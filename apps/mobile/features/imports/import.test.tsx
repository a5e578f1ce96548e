import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { listKeys } from '@latchway/shared/contracts/keys';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { signUp, type Person } from '@/test/accounts';
import { loadCodecsWithoutNode } from '@/test/codecs';
import { phoneFiles } from '@/test/files';
import { renderApp } from '@/test/render-app';

const SAMPLES = join(__dirname, '../../../../packages/shared/src/sheets/samples');
const sample = (name: string) => Uint8Array.from(readFileSync(join(SAMPLES, name)));
const expected: Record<
  string,
  { rows: Record<string, string | null>[]; errorRows: number[] }
> = require(join(SAMPLES, 'expected.json'));

beforeAll(loadCodecsWithoutNode);

async function press(name: string) {
  await waitFor(() => expect(screen.getByLabelText(name)).toBeEnabled());
  fireEvent.press(screen.getByLabelText(name));
}

async function choose(name: string, bytes: Uint8Array): Promise<Person> {
  const manager = await signUp('office');
  await renderApp('/import', manager);
  phoneFiles.nextPick = { name, bytes };
  await press('Choose a file');
  return manager;
}

async function keysOf(manager: Person) {
  const { items } = await manager.call(listKeys, {});
  return items.map((key) => ({
    label: key.label,
    property: key.propertyName,
    address: key.propertyAddress || null,
    fobUid: key.fobUid,
  }));
}

// Previewed but never confirmed: the samples share their fobs, and the tests share one server.
describe.each(Object.entries(expected))('%s', (name, { rows, errorRows }) => {
  test('is previewed with its keys and its rejected rows', async () => {
    await choose(name, sample(name));
    await press('Preview');
    await screen.findByText(`${rows.length} keys will be created`);
    for (const { label, property } of rows) {
      expect(screen.getByText(label!)).toBeVisible();
      expect(screen.getAllByText(new RegExp(`· ${property}`))).not.toHaveLength(0);
    }
    expect(screen.queryAllByText('Problem')).toHaveLength(errorRows.length);
  });

  test('is read exactly', async () => {
    const { readSheets } = await import('@/features/sheets/codecs');
    const { previewKeys } = await import('@latchway/shared/sheets/key-sheet');
    const { keys, errors } = previewKeys(await readSheets(sample(name)), String);
    expect(keys).toMatchObject(rows);
    expect(errors.map(({ row }) => row)).toEqual(errorRows);
  });
});

test('acceptance 10: three valid rows and one without a label give three keys and one error', async () => {
  const manager = await choose(
    'keys.csv',
    Buffer.from('Label,Property\n007,Mill House\n,Mill House\nBack,Mill House\nShed,Barn\n'),
  );
  await press('Preview');
  await press('Confirm');

  await screen.findByText('3 keys created');
  expect(screen.getByText('Row 3')).toBeVisible();
  expect(screen.getByText('The label is missing')).toBeVisible();
  expect((await keysOf(manager)).map(({ label }) => label).sort()).toEqual(['007', 'Back', 'Shed']);
  expect(phoneFiles.contents.has('file:///cache/picked/keys.csv')).toBe(false);

  await press('Download rejected rows');
  await waitFor(() => expect(phoneFiles.shared).toEqual(['file:///cache/rejected-rows.csv']));
  expect(Buffer.from(phoneFiles.contents.get(phoneFiles.shared[0]!)!).toString()).toContain(
    '"","Mill House","","","3","The label is missing"',
  );
});

test('a file that is not a spreadsheet says so', async () => {
  await choose('keys.csv', Buffer.from('%PDF-1.7'));
  await screen.findByText(/not a spreadsheet/);
});
