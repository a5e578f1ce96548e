import { signOut } from '@latchway/shared/contracts/auth';
import { send } from '@/lib/api';
import { leaveSession } from '@/lib/session';

/** Works offline too. A session that the server never heard end stays listed under Devices. */
export const signOutOfDevice = (): Promise<void> =>
  leaveSession(() => send(signOut, {}, { timeoutMs: 5000 }).catch(() => undefined));
