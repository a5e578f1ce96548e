import { Injectable } from '@nestjs/common';
import { Config } from '../../infra/config/config.ts';
import { Secrets } from '../../infra/security/secrets.ts';
import { isSameSecret } from '../../infra/security/tokens.ts';

interface LentKey {
  id: string;
  holderId: string | null;
  movedAt: Date | null;
}

const ID_LENGTH = 22;
/** 96 bits: short enough for an SMS, and far past guessing. */
const SIGNATURE_LENGTH = 16;
const TOKEN = new RegExp(`^[\\w-]{${ID_LENGTH + SIGNATURE_LENGTH}}$`);

/** A link signs one loan, so it stops working when the key next moves, and nothing is stored. */
@Injectable()
export class ReplyLinks {
  constructor(
    private readonly config: Config,
    private readonly secrets: Secrets,
  ) {}

  urlFor(key: LentKey): string {
    return `${this.config.publicUrl}/r/${this.tokenFor(key)}`;
  }

  /** The key that a token claims to be for. `isFor` checks the claim. */
  keyIdIn(token: string): string | null {
    return TOKEN.test(token)
      ? Buffer.from(token.slice(0, ID_LENGTH), 'base64url').toString('hex')
      : null;
  }

  isFor(token: string, key: LentKey): boolean {
    return isSameSecret(token, this.tokenFor(key));
  }

  private tokenFor({ id, holderId, movedAt }: LentKey): string {
    const signature = this.secrets.sign(`reply ${id} ${holderId} ${movedAt?.getTime()}`);
    return (
      Buffer.from(id.replaceAll('-', ''), 'hex').toString('base64url') +
      signature.slice(0, SIGNATURE_LENGTH)
    );
  }
}
