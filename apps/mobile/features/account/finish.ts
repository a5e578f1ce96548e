import type { User } from '@latchway/shared/contracts/auth';
import { goBack } from '@/components/back-button';
import { toast } from '@/components/toast';
import { setSessionUser } from '@/lib/session';

/** How each account page ends: the change shows at once, back on Account. */
export function finishWith(user: User, message: string): void {
  setSessionUser(user);
  toast.success(message);
  goBack('/account');
}
