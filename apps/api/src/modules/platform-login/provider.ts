import type { LoginProvider, PlatformGrant } from '@latchway/shared/contracts/platform-login';
import { Refusal } from '../../infra/http/refusal.ts';

/** Who a platform says that someone is. */
export interface Identity {
  subject: string;
  email: string | null;
  isEmailVerified: boolean;
  name: string | undefined;
}

export interface Provider {
  readonly id: string;
  describe(): Promise<LoginProvider>;
  /** Redeems the grant, which works once. */
  identify(grant: Required<PlatformGrant>): Promise<Identity>;
}

export const loginRefused = (): Refusal =>
  new Refusal(400, 'platform_login_refused', 'platform-login:refused');
