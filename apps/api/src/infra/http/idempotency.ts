import { idempotencyKeys } from '@latchway/db/schema/system';
import type { Call, InputOf } from '@latchway/shared/contracts/call';
import { Injectable } from '@nestjs/common';
import { lt } from 'drizzle-orm';
import { Clock, DAY } from '../clock.ts';
import { Database } from '../database/database.ts';
import { Jobs } from '../jobs/jobs.ts';
import { Secrets } from '../security/secrets.ts';
import type { CallRequest } from './caller.ts';
import { Refusal } from './refusal.ts';

const KEPT_FOR = 2 * DAY;
const OURS = 'where caller = $1 and key = $2';

// A twin request that is still running makes this insert wait for its outcome.
const CLAIM = {
  name: 'claim_idempotency_key',
  text: `insert into idempotency_keys (caller, key, fingerprint, created_at) values ($1, $2, $3, $4) on conflict do nothing`,
};
const KEEP = {
  name: 'keep_answer',
  text: `update idempotency_keys set sealed_answer = $3 ${OURS}`,
};
const RECALL = { text: `select fingerprint, sealed_answer from idempotency_keys ${OURS}` };
const RELEASE = { text: `delete from idempotency_keys ${OURS}` };

/** Runs a write once for each `Idempotency-Key`, in the same transaction as the write. */
@Injectable()
export class Idempotency {
  private readonly guards = new Map<Call, (request: CallRequest) => Promise<void>>();

  constructor(
    private readonly db: Database,
    private readonly secrets: Secrets,
    private readonly clock: Clock,
    jobs: Jobs,
  ) {
    jobs.every('forget-idempotency-keys', '23 * * * *', async () => {
      await db.orm
        .delete(idempotencyKeys)
        .where(lt(idempotencyKeys.createdAt, clock.after(-KEPT_FOR)));
    });
  }

  /** For an answer that people act on, and so can go stale. `check` refuses by throwing. */
  guardRepeats<C extends Call>(call: C, check: (input: InputOf<C>) => Promise<void>): void {
    this.guards.set(call, ({ input }) => check(input as InputOf<C>));
  }

  /** `write` gives its answer, or a refusal that commits. */
  async once(call: Call, request: CallRequest, write: () => Promise<unknown>): Promise<unknown> {
    const key = request.get('idempotency-key');
    if (!key) return write();
    if (key.length > 200) throw new Refusal(400, 'invalid_input', 'errors:idempotencyKeyTooLong');

    const fingerprint = this.secrets.sign(
      `${request.method} ${request.originalUrl} ${request.rawBody ?? ''}`,
    );
    // With no account to keep keys apart, only the very same request can share one.
    const id = [request.caller?.userId ?? fingerprint, key];
    const { rowCount } = await this.db.asSystem(() =>
      this.db.query(CLAIM, [...id, fingerprint, this.clock.now()]),
    );
    if (rowCount === 0) {
      const first = await this.recall(id, fingerprint);
      await this.guards.get(call)?.(request);
      return first;
    }

    const answer = await write();
    await this.db.asSystem(() =>
      answer instanceof Refusal
        ? this.db.query(RELEASE, id)
        : this.db.query(KEEP, [...id, this.secrets.seal(JSON.stringify(answer))]),
    );
    return answer;
  }

  private async recall(id: string[], fingerprint: string): Promise<unknown> {
    const { rows } = await this.db.asSystem(() =>
      this.db.query<{ fingerprint: string; sealed_answer: string }>(RECALL, id),
    );
    if (rows[0]?.fingerprint !== fingerprint) {
      throw new Refusal(422, 'idempotency_key_reused', 'errors:idempotencyKeyReused');
    }
    return JSON.parse(this.secrets.open(rows[0].sealed_answer));
  }
}
