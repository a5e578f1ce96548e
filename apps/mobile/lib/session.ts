import { user as userSchema, type Session, type User } from '@latchway/shared/contracts/auth';
import type { Role } from '@latchway/shared/contracts/vocabulary';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { secureStorage } from './secure-storage';

const TOKEN_KEY = 'latchway.token';
const USER_KEY = 'latchway.user';

interface SessionState {
  status: 'loading' | 'signedOut' | 'signedIn';
  token: string | null;
  user: User | null;
  /** Signed out by choice, so there is no screen to return them to. */
  hasLeft?: boolean;
}

const SIGNED_OUT: SessionState = { status: 'signedOut', token: null, user: null };

export const useSession = create<SessionState>(() => ({ ...SIGNED_OUT, status: 'loading' }));

export const useHasRole = (...roles: Role[]): boolean =>
  useSession(({ user }) => roles.some((role) => user?.roles.includes(role)));

/** Reads the saved session, so that the app opens signed in without a connection. */
export async function restoreSession(): Promise<void> {
  try {
    const [token, saved] = await Promise.all([
      secureStorage.get(TOKEN_KEY),
      AsyncStorage.getItem(USER_KEY),
    ]);
    const user = userSchema.safeParse(JSON.parse(saved ?? 'null')).data;
    useSession.setState(token && user ? { status: 'signedIn', token, user } : SIGNED_OUT);
  } catch {
    // A keychain that can't be read, as after a restore to another phone, means signing in again.
    useSession.setState(SIGNED_OUT);
  }
}

export async function startSession({ token, user }: Session): Promise<void> {
  await Promise.all([
    secureStorage.set(TOKEN_KEY, token),
    AsyncStorage.setItem(USER_KEY, JSON.stringify(user)),
  ]);
  useSession.setState({ status: 'signedIn', token, user, hasLeft: false });
}

export function setSessionUser(user: User): void {
  if (useSession.getState().user?.id !== user.id) return;
  useSession.setState({ user });
  void AsyncStorage.setItem(USER_KEY, JSON.stringify(user));
}

/** Naming the token keeps a late 401 from ending the session that has replaced it. */
export function endSession(token = useSession.getState().token): void {
  if (token !== useSession.getState().token) return;
  useSession.setState(SIGNED_OUT);
  void secureStorage.remove(TOKEN_KEY);
  void AsyncStorage.removeItem(USER_KEY);
}

/** Ends the session on the person's own request. `tellServer` may fail, which leaves it open. */
export async function leaveSession(tellServer: () => Promise<unknown>): Promise<void> {
  // Set first, since the server closes the event stream before it answers.
  useSession.setState({ hasLeft: true });
  try {
    await tellServer();
  } catch (error) {
    useSession.setState({ hasLeft: false });
    throw error;
  }
  endSession();
}
