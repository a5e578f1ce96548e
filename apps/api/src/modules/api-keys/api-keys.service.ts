import { apiKeys } from '@latchway/db/schema/integrations';
import { users } from '@latchway/db/schema/users';
import type { ApiKey, createApiKey } from '@latchway/shared/contracts/api-keys';
import { KEY_OWNERS } from '@latchway/shared/contracts/bookings';
import type { InputOf } from '@latchway/shared/contracts/call';
import { Injectable } from '@nestjs/common';
import { desc, eq, sql } from 'drizzle-orm';
import { Clock, MINUTE } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import { Credentials, type Caller } from '../../infra/http/caller.ts';
import { found, Refusal } from '../../infra/http/refusal.ts';
import { Limits } from '../../infra/security/limits.ts';
import { hashToken, newToken } from '../../infra/security/tokens.ts';

const TOKEN_PREFIX = 'lwk_';
const MAX_KEYS = 20;
export const CALL_LIMIT = { max: 600, windowMs: MINUTE };

const toApiKey = (row: typeof apiKeys.$inferSelect): ApiKey => ({
  id: row.id,
  name: row.name,
  scope: row.scope,
  hint: row.hint,
  lastUsedAt: row.lastUsedAt?.toISOString() ?? null,
  createdAt: row.createdAt.toISOString(),
});

@Injectable()
export class ApiKeysService {
  private readonly byTokenHash;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly limits: Limits,
    credentials: Credentials,
  ) {
    this.byTokenHash = db.orm
      .select({ key: apiKeys, owner: users })
      .from(apiKeys)
      .innerJoin(users, eq(users.id, apiKeys.userId))
      .where(eq(apiKeys.tokenHash, sql.placeholder('tokenHash')))
      .prepare('api_key_by_token');
    credentials.accept(TOKEN_PREFIX, (token) => this.admit(token));
  }

  async list(): Promise<ApiKey[]> {
    return (await this.db.orm.select().from(apiKeys).orderBy(desc(apiKeys.createdAt))).map(
      toApiKey,
    );
  }

  async create({ userId }: Caller, input: InputOf<typeof createApiKey>) {
    if ((await this.db.orm.$count(apiKeys)) >= MAX_KEYS) {
      throw new Refusal(409, 'limit_reached', 'integrations:tooMany', { limit: MAX_KEYS });
    }
    const token = newToken(TOKEN_PREFIX);
    const values = {
      ...input,
      userId,
      tokenHash: hashToken(token),
      hint: token.slice(-4),
      createdAt: this.clock.now(),
    };
    return {
      ...toApiKey(found(await this.db.orm.insert(apiKeys).values(values).returning())),
      token,
    };
  }

  async revoke(id: string): Promise<void> {
    found(await this.db.orm.delete(apiKeys).where(eq(apiKeys.id, id)).returning());
  }

  private async admit(token: string): Promise<Caller | undefined> {
    const [match] = await this.byTokenHash.execute({ tokenHash: hashToken(token) });
    if (!match) return undefined;
    const { key, owner } = match;
    await this.limits.enforce(`api-key:${key.id}`, CALL_LIMIT);
    if (!key.lastUsedAt || key.lastUsedAt < this.clock.after(-MINUTE)) {
      await this.db.orm
        .update(apiKeys)
        .set({ lastUsedAt: this.clock.now() })
        .where(eq(apiKeys.id, key.id));
    }
    return {
      userId: owner.id,
      name: owner.name,
      orgId: owner.orgId,
      language: owner.language,
      tenantIds: owner.orgId ? [owner.id, owner.orgId] : [owner.id],
      // A key never carries its owner's rights at a counter or over the network.
      roles: KEY_OWNERS.filter((role) => owner.roles.includes(role)),
      storeIds: [],
      credential: { kind: 'api_key', id: key.id, isReadOnly: key.scope === 'read' },
    };
  }
}
