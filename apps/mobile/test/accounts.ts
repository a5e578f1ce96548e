import { randomUUID } from 'node:crypto';
import {
  chooseMode,
  requestSignInCode,
  verifySignInCode,
  type Mode,
  type Session,
} from '@latchway/shared/contracts/auth';
import type { Call, OutputOf, RequestOf } from '@latchway/shared/contracts/call';
import { send } from '@/lib/api';

export interface Person extends Session {
  /** Calls the API as this person, whoever the app is signed in as. */
  call<C extends Call>(call: C, input: RequestOf<C>): Promise<OutputOf<C>>;
}

/** Test files share one server, so each test brings its own people. */
export const newEmail = (): string => `${randomUUID().slice(0, 13)}@example.com`;

export async function signIn(email: string): Promise<Person> {
  await send(requestSignInCode, { email });
  const session = await send(verifySignInCode, { email, code: '123456' });
  return {
    ...session,
    call: (call, input) =>
      send(call, input, { token: session.token, idempotencyKey: randomUUID() }),
  };
}

export async function signUp(mode: Mode): Promise<Person> {
  const person = await signIn(newEmail());
  return { ...person, user: await person.call(chooseMode, { mode }) };
}
