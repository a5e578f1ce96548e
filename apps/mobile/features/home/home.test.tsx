import { moveKeys } from '@latchway/shared/contracts/fobs';
import { createKey } from '@latchway/shared/contracts/keys';
import { createProperty } from '@latchway/shared/contracts/properties';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { signUp } from '@/test/accounts';
import { renderApp } from '@/test/render-app';

const press = async (name: string) => fireEvent.press((await screen.findAllByLabelText(name))[0]!);
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

test('acceptance 1: a new user adds a property and a key, which appears under In office', async () => {
  await renderApp('/', await signUp('host'));
  await screen.findByText('No keys yet');
  await press('Add property');
  await type('Name', 'Garden flat');
  await type('Address', '12 Baker Street, London');
  await press('Save property');
  await type('Label', 'Front door');
  await press('Save key');
  await screen.findByText('History');
  await press('Back');

  expect(within(await screen.findByLabelText('In office')).getByText('Front door')).toBeTruthy();
  expect(screen.queryByText('No keys yet')).toBeNull();
});

test('the tabs lead to the board and the log, which can be searched and filtered', async () => {
  const manager = await signUp('office');
  const { id: propertyId } = await manager.call(createProperty, { name: 'Mews', address: '' });
  await manager.call(createKey, { label: 'Roof', propertyId });
  const cellar = await manager.call(createKey, { label: 'Cellar', propertyId });
  await manager.call(moveKeys, { keyIds: [cellar.id], intent: 'out' });
  await renderApp('/home', manager);

  await press('Keys');
  await screen.findByText('All 2');
  await type('Search keys', 'cell');
  await waitFor(() => expect(screen.queryByText('Roof')).not.toBeOnTheScreen());
  expect(screen.getByText('Cellar')).toBeTruthy();

  await press('Activity');
  await screen.findByText(/Booked out/);
  await press('Type');
  fireEvent.press(await screen.findByText('Marked lost'));
  await screen.findByText('Nothing matches');
});
