import { sessions } from '@latchway/db/schema/users';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Clock, DAY } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import { Credentials, type Caller } from '../../infra/http/caller.ts';
import { Live } from '../../infra/live/live.ts';
import { hashToken, newToken } from '../../infra/security/tokens.ts';

const PREFIX = 'lws_';
const LIFETIME = 180 * DAY;

/** The caller's fields, from `users u`. */
export const CALLER_COLUMNS = `u.id as "userId", u.name, u.roles, u.org_id as "orgId", u.language,
  array_remove(array[u.id, u.org_id], null)::text[] as "tenantIds",
  array(select store_id::text from store_partners where user_id = u.id) as "storeIds"`;

const FIND_CALLER = {
  name: 'find_session_caller',
  text: `select ${CALLER_COLUMNS}, json_build_object('kind', 'session', 'id', s.id) as credential
    from sessions s join users u on u.id = s.user_id where s.token_hash = $1 and s.expires_at > $2`,
};

@Injectable()
export class SessionsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly live: Live,
    credentials: Credentials,
  ) {
    credentials.accept(
      PREFIX,
      async (token) =>
        (await db.query<Caller>(FIND_CALLER, [hashToken(token), clock.now()])).rows[0],
    );
  }

  async open(userId: string): Promise<string> {
    const token = newToken(PREFIX);
    await this.db.orm
      .insert(sessions)
      .values({ userId, tokenHash: hashToken(token), expiresAt: this.clock.after(LIFETIME) });
    return token;
  }

  async end(id: string): Promise<void> {
    await this.db.orm.delete(sessions).where(eq(sessions.id, id));
    this.live.end(id);
  }
}
