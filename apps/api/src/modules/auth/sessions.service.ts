import { sessions } from '@latchway/db/schema/users';
import type { Device } from '@latchway/shared/contracts/account';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, gt, lt, ne, type SQL } from 'drizzle-orm';
import { Clock, DAY } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import { Credentials, type Caller } from '../../infra/http/caller.ts';
import { found } from '../../infra/http/refusal.ts';
import { Jobs } from '../../infra/jobs/jobs.ts';
import { Live } from '../../infra/live/live.ts';
import { hashToken, newToken } from '../../infra/security/tokens.ts';

const PREFIX = 'lws_';
const LIFETIME = 180 * DAY;
const MOST_LISTED = 100;

/** The caller's fields, from `users u`. */
export const CALLER_COLUMNS = `u.id as "userId", u.name, u.roles, u.org_id as "orgId", u.language,
  array_remove(array[u.id, u.org_id], null)::text[] as "tenantIds",
  array(select store_id::text from store_partners where user_id = u.id) as "storeIds"`;

const FIND_CALLER = {
  name: 'find_session_caller',
  text: `select ${CALLER_COLUMNS}, json_build_object('kind', 'session', 'id', s.id) as credential,
      s.last_seen_at < $2::timestamptz - interval '1 hour' as "wasAway"
    from sessions s join users u on u.id = s.user_id where s.token_hash = $1 and s.expires_at > $2`,
};

@Injectable()
export class SessionsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly live: Live,
    credentials: Credentials,
    jobs: Jobs,
  ) {
    credentials.accept(PREFIX, (token) => this.resolve(token));
    jobs.every('forget-sessions', '41 3 * * *', async () => {
      await db.orm.delete(sessions).where(lt(sessions.expiresAt, clock.now()));
    });
  }

  async open(userId: string, deviceName: string | null = null): Promise<string> {
    const token = newToken(PREFIX);
    const now = this.clock.now();
    await this.db.orm.insert(sessions).values({
      userId,
      deviceName,
      tokenHash: hashToken(token),
      createdAt: now,
      lastSeenAt: now,
      expiresAt: this.clock.after(LIFETIME),
    });
    return token;
  }

  async devicesOf({ userId, credential }: Caller): Promise<Device[]> {
    const rows = await this.db.orm
      .select()
      .from(sessions)
      .where(and(eq(sessions.userId, userId), gt(sessions.expiresAt, this.clock.now())))
      .orderBy(desc(eq(sessions.id, credential.id)), desc(sessions.lastSeenAt))
      .limit(MOST_LISTED);
    return rows.map(({ id, deviceName, createdAt, lastSeenAt }) => ({
      id,
      name: deviceName,
      isCurrent: id === credential.id,
      createdAt: createdAt.toISOString(),
      lastSeenAt: lastSeenAt.toISOString(),
    }));
  }

  async end(id: string): Promise<void> {
    found(await this.endWhere(eq(sessions.id, id)));
  }

  async endAll(userId: string, keptId?: string): Promise<void> {
    await this.endWhere(
      and(eq(sessions.userId, userId), keptId ? ne(sessions.id, keptId) : undefined),
    );
  }

  private endWhere(condition: SQL | undefined): Promise<string[]> {
    return this.db.transaction(async () => {
      const ended = await this.db.orm
        .delete(sessions)
        .where(condition)
        .returning({ id: sessions.id });
      const ids = ended.map(({ id }) => id);
      for (const id of ids) this.live.end(id);
      return ids;
    });
  }

  /** Last use is kept to the hour, so that nearly every request only reads. */
  private async resolve(token: string): Promise<Caller | undefined> {
    const now = this.clock.now();
    const {
      rows: [caller],
    } = await this.db.query<Caller & { wasAway: boolean }>(FIND_CALLER, [hashToken(token), now]);
    if (caller?.wasAway) {
      await this.db.orm
        .update(sessions)
        .set({ lastSeenAt: now })
        .where(eq(sessions.id, caller.credential.id));
    }
    return caller;
  }
}
