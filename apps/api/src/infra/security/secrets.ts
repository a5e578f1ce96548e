import { createCipheriv, createDecipheriv, createHmac, hkdfSync, randomBytes } from 'node:crypto';
import { dataKeys } from '@latchway/db/schema/system';
import type { Database } from '../database/database.ts';

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

const derive = (secret: string, purpose: string): Buffer =>
  Buffer.from(hkdfSync('sha256', secret, '', purpose, 32));

export class Secrets {
  private readonly sealingKey: Buffer;
  private readonly signingKey: Buffer;

  constructor(secret: string) {
    this.sealingKey = derive(secret, 'seal');
    this.signingKey = derive(secret, 'sign');
  }

  /**
   * The data key travels with the data, so a backup opens on another server. The first start with
   * `APP_SECRET` encrypts it, and from then on the data needs that secret.
   */
  static load(db: Database, appSecret: string | undefined): Promise<Secrets> {
    const wrapper = appSecret === undefined ? undefined : new Secrets(appSecret);
    return db.asSystem(() =>
      db.transaction(async () => {
        const fresh = {
          name: 'data',
          value: randomBytes(32).toString('base64url'),
          isWrapped: false,
        };
        await db.orm.insert(dataKeys).values(fresh).onConflictDoNothing();
        const { value, isWrapped } = (await db.orm.select().from(dataKeys).for('update'))[0]!;
        if (isWrapped) return new Secrets(unwrap(value, wrapper));
        if (wrapper)
          await db.orm.update(dataKeys).set({ value: wrapper.seal(value), isWrapped: true });
        return new Secrets(value);
      }),
    );
  }

  seal(text: string): string {
    const nonce = randomBytes(NONCE_BYTES);
    const cipher = createCipheriv('aes-256-gcm', this.sealingKey, nonce);
    return Buffer.concat([
      nonce,
      cipher.update(text),
      cipher.final(),
      cipher.getAuthTag(),
    ]).toString('base64');
  }

  open(sealed: string): string {
    const bytes = Buffer.from(sealed, 'base64');
    const decipher = createDecipheriv(
      'aes-256-gcm',
      this.sealingKey,
      bytes.subarray(0, NONCE_BYTES),
    );
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    return Buffer.concat([
      decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)),
      decipher.final(),
    ]).toString();
  }

  /** A keyed hash. */
  sign(text: string): string {
    return createHmac('sha256', this.signingKey).update(text).digest('base64url');
  }
}

function unwrap(value: string, wrapper: Secrets | undefined): string {
  try {
    return wrapper!.open(value);
  } catch {
    throw new Error('Set APP_SECRET to the secret that this data was written with.');
  }
}
