import { randomUUID } from 'node:crypto';
import { getMe } from '@latchway/shared/contracts/auth';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { enqueueTap } from '@/features/fobs/tap-queue';
import { useSession } from '@/lib/session';
import { signUp } from '@/test/accounts';
import { network } from '@/test/network';
import { renderApp } from '@/test/render-app';

const press = async (text: string) => fireEvent.press(await screen.findByText(text));

test('the profile needs a name, and shows the new one after saving', async () => {
  const host = await signUp('host');
  await renderApp('/account', host);
  await press('Profile');
  fireEvent.changeText(await screen.findByLabelText('Name'), '');
  await press('Save');
  await screen.findByText('Fill this in');

  fireEvent.changeText(screen.getByLabelText('Name'), 'Ana Silva');
  await press('Save');
  await screen.findByText('Ana Silva');
  expect((await host.call(getMe, {})).name).toBe('Ana Silva');
});

test('signing out warns first about taps that have not synced', async () => {
  const staff = await signUp('office');
  await renderApp('/account', staff);
  await screen.findByText('Sign out');
  await act(async () => {
    network.setConnected(false);
    await enqueueTap({
      tapId: randomUUID(),
      userId: staff.user.id,
      keyId: randomUUID(),
      label: 'Cellar',
      at: new Date().toISOString(),
      intent: 'out',
      outcome: 'out',
      previousHolderName: null,
      state: 'sending',
    });
  });
  await press('Sign out');
  await screen.findByText(/^1 fob tap hasn’t reached the server/);
  expect(useSession.getState().status).toBe('signedIn');

  await press('Sign out anyway');
  await screen.findByText('Sign up or sign in');
});
