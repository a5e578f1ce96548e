import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { openAuthSessionAsync } from 'expo-web-browser';
import { useSession } from '@/lib/session';
import { newEmail } from '@/test/accounts';
import { renderApp } from '@/test/render-app';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

test('the phone’s browser session returns to the app, which signs in with its verifier', async () => {
  const email = newEmail();
  // Stands in for the system browser: fills in the platform's form and follows its redirect.
  jest.mocked(openAuthSessionAsync).mockImplementation(async (url, returnUrl) => {
    const [page, query] = url.split('?');
    const form = `${query}&email=${encodeURIComponent(email)}&verified=true`;
    const { headers } = await axios.post(page!, form, { maxRedirects: 0, validateStatus: null });
    expect(returnUrl).toBe('latchway://auth/callback');
    return { type: 'success', url: headers.location };
  });

  await renderApp('/sign-in');
  await waitFor(() => expect(screen.getByLabelText('Continue with Sample Rentals')).toBeEnabled());
  fireEvent.press(screen.getByLabelText('Continue with Sample Rentals'));
  await screen.findByText('How will you use Latchway?');
  expect(useSession.getState().user?.email).toBe(email);
});
