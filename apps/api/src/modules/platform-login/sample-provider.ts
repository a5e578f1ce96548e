import type { LoginProvider, PlatformGrant } from '@latchway/shared/contracts/platform-login';
import { Injectable } from '@nestjs/common';
import { Clock, MINUTE } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import { Limits } from '../../infra/security/limits.ts';
import { Secrets } from '../../infra/security/secrets.ts';
import { hashToken, newToken } from '../../infra/security/tokens.ts';
import { loginRefused, type Identity, type Provider } from './provider.ts';

export const SAMPLE_NAME = 'Sample Rentals';
export const SAMPLE_LOGIN_PATH = '/local/platform/authorize';
const CODE_LIFETIME = 5 * MINUTE;

interface Consent {
  email: string;
  isEmailVerified: boolean;
  challenge: string;
  redirectUri: string;
}

/** A made-up rental platform for local use. It holds PKCE and single use as a real one would. */
@Injectable()
export class SampleProvider implements Provider {
  readonly id = 'sample';

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly limits: Limits,
    private readonly secrets: Secrets,
  ) {}

  async describe(): Promise<LoginProvider> {
    return {
      id: this.id,
      name: SAMPLE_NAME,
      clientId: 'latchway',
      scopes: ['email'],
      authorizationUrl: SAMPLE_LOGIN_PATH,
    };
  }

  issueCode(consent: Consent): string {
    const expiresAt = this.clock.after(CODE_LIFETIME).getTime();
    return this.secrets.seal(JSON.stringify({ ...consent, id: newToken(), expiresAt }));
  }

  async identify({ code, verifier, redirectUri }: Required<PlatformGrant>): Promise<Identity> {
    const consent = this.open(code);
    const [use] = await this.db.transaction(() =>
      this.limits.count([`sample-login:${consent.id}`], CODE_LIFETIME),
    );
    const isGood =
      use === 1 &&
      consent.expiresAt > this.clock.now().getTime() &&
      consent.redirectUri === redirectUri &&
      consent.challenge === hashToken(verifier);
    if (!isGood) throw loginRefused();
    const { email, isEmailVerified } = consent;
    return { subject: email, email, isEmailVerified, name: undefined };
  }

  private open(code: string): Consent & { id: string; expiresAt: number } {
    try {
      return JSON.parse(this.secrets.open(code));
    } catch {
      throw loginRefused();
    }
  }
}
