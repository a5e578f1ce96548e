import { messages } from '@latchway/db/schema/messages';
import { Injectable } from '@nestjs/common';
import { and, eq, lt, lte, ne, sql } from 'drizzle-orm';
import { Clock, DAY, MINUTE, SECOND } from '../clock.ts';
import { Config } from '../config/config.ts';
import { Database } from '../database/database.ts';
import { Jobs } from '../jobs/jobs.ts';
import { Live } from '../live/live.ts';
import { Log } from '../log.ts';
import { Secrets } from '../security/secrets.ts';
import { openTransports } from './open-transports.ts';
import type { Channel } from './outbox.ts';
import { Rejected, type Transport } from './transport.ts';

const BATCH = 20;
const POLL = 2 * SECOND;
// After it, another instance takes over from one that died.
const LEASE = 2 * MINUTE;
const LONGEST_WAIT = MINUTE;
const KEPT_FOR = 30 * DAY;

type Row = typeof messages.$inferSelect;

/** Takes waiting messages to the mail and SMS servers, at least once each. */
@Injectable()
export class Courier {
  private transports = new Map<Channel, Transport<never>>();
  private readonly rounds = new Map<Channel, Promise<void>>();
  private readonly wakeAgain = new Set<Channel>();
  private poll: NodeJS.Timeout | undefined;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly secrets: Secrets,
    private readonly live: Live,
    private readonly log: Log,
    private readonly config: Config,
    jobs: Jobs,
  ) {
    jobs.every('forget-messages', '41 3 * * *', async () => {
      await db.orm
        .delete(messages)
        .where(and(ne(messages.status, 'waiting'), lt(messages.createdAt, clock.after(-KEPT_FOR))));
    });
  }

  async onModuleInit(): Promise<void> {
    this.transports = await openTransports(this.config);
  }

  /** Locally a channel may have no server; its messages then end at the outbox page. */
  carries(channel: Channel): boolean {
    return this.transports.has(channel);
  }

  start(): void {
    this.poll = setInterval(
      () => this.transports.forEach((_, channel) => this.wake(channel)),
      POLL,
    );
  }

  async stop(): Promise<void> {
    clearInterval(this.poll);
    this.poll = undefined;
    await Promise.all(this.rounds.values());
    this.transports.forEach((transport) => transport.close());
  }

  wake(channel: Channel): void {
    if (!this.poll || !this.carries(channel)) return;
    if (this.rounds.has(channel)) return void this.wakeAgain.add(channel);
    const round = this.deliverDue(channel, () => this.poll === undefined)
      .catch((error) => this.log.failure('Delivery round failed', error))
      .finally(() => {
        this.rounds.delete(channel);
        if (this.wakeAgain.delete(channel)) this.wake(channel);
      });
    this.rounds.set(channel, round);
  }

  async deliverNow(): Promise<void> {
    await Promise.all([
      ...this.rounds.values(),
      ...Array.from(this.transports.keys(), (channel) => this.deliverDue(channel)),
    ]);
  }

  private deliverDue(channel: Channel, isStopping = (): boolean => false): Promise<void> {
    return this.db.inBackground(async () => {
      while (!isStopping()) {
        const batch = await this.lease(channel);
        await Promise.all(batch.map(async (row) => this.record(row, await this.attempt(row))));
        if (batch.length < BATCH) return;
      }
    });
  }

  private lease(channel: Channel): Promise<Row[]> {
    const due = this.db.orm
      .select({ id: messages.id })
      .from(messages)
      .where(
        and(
          sql`status = 'waiting'`,
          eq(messages.channel, channel),
          lte(messages.nextAttemptAt, this.clock.now()),
        ),
      )
      .orderBy(messages.nextAttemptAt)
      .limit(BATCH)
      .for('update', { skipLocked: true });
    return this.db.orm
      .update(messages)
      .set({ nextAttemptAt: this.clock.after(LEASE), attempts: sql`attempts + 1` })
      .where(sql`id = any (array${due})`)
      .returning();
  }

  private async attempt(row: Row): Promise<Partial<Row>> {
    if (row.expiresAt <= this.clock.now()) return { status: 'expired', problem: 'expired' };
    try {
      await this.transports
        .get(row.channel)!
        .send(JSON.parse(this.secrets.open(row.sealedContent)) as never, row.id);
      return { status: 'sent', problem: null };
    } catch (error) {
      if (error instanceof Rejected) return { status: 'failed', problem: 'rejected' };
      if (row.attempts === 1)
        this.log.failure('Delivery will be retried', error, { channel: row.channel });
      return {
        problem: 'retrying',
        nextAttemptAt: this.clock.after(Math.min(2 ** row.attempts * SECOND, LONGEST_WAIT)),
      };
    }
  }

  private record({ id, tenantId, problem }: Row, outcome: Partial<Row>): Promise<void> {
    return this.db.transaction(async () => {
      await this.db.orm.update(messages).set(outcome).where(eq(messages.id, id));
      if (tenantId && (outcome.status || outcome.problem !== problem)) this.live.changed(tenantId);
    });
  }
}
