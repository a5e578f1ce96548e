import { signOut } from '@latchway/shared/contracts/auth';
import { send } from '@/lib/api';
import { endSession } from '@/lib/session';

/** Works offline too. A session that the server never heard end stays listed under Devices. */
export async function signOutOfDevice(): Promise<void> {
  await send(signOut, {}, { timeoutMs: 5000 }).catch(() => undefined);
  endSession();
}
