import { signOut } from '@latchway/shared/contracts/auth';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';
import { useSession } from '@/lib/session';
import { newEmail, signUp } from '@/test/accounts';
import { network } from '@/test/network';
import { renderApp } from '@/test/render-app';

const press = async (name: string) => fireEvent.press(await screen.findByLabelText(name));
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

test('a new person signs up, chooses a mode, and has the token in the keychain', async () => {
  await renderApp('/');
  await press('Sign up or sign in');
  await type('Email', newEmail());
  await press('Send code');
  await type('Six-digit code', '123456');
  await press('Office');
  await press('Continue');

  await waitFor(() => expect(useSession.getState().user?.roles).toEqual(['manager']));
  expect(await getItemAsync('latchway.token')).toBe(useSession.getState().token);
});

test('with no connection the screen says so and keeps the address', async () => {
  const email = newEmail();
  await renderApp('/sign-in');
  await type('Email', email);
  act(() => network.setConnected(false));
  await press('Send code');
  await screen.findByText('No connection – try again');

  act(() => network.setConnected(true));
  await press('Send code');
  await screen.findByText(new RegExp(email));
});

test('a session that is ended elsewhere returns to Sign-in', async () => {
  const host = await signUp('host');
  await renderApp('/more', host);
  await screen.findByText('Account');
  await host.call(signOut, {});

  await screen.findByText('What’s your email?');
  expect(await getItemAsync('latchway.token')).toBeNull();
});
