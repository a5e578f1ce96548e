import type { Session } from '@latchway/shared/contracts/auth';
import { render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { join } from 'node:path';
import { queryClient } from '@/lib/api/queries';
import { startSession, useSession } from '@/lib/session';

/**
 * Starts the whole app at a route, against the real API. Expo's own `renderRouter` is no use here:
 * it fakes the timers that real requests need.
 */
export async function renderApp(route: string, person?: Session) {
  if (person) await startSession(person);
  useSession.setState(useSession.getInitialState());
  queryClient.clear();
  return render(<ExpoRoot context={getMockContext(join(__dirname, '../app'))} location={route} />);
}
