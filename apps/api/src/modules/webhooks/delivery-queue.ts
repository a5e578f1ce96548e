import { keyEvents } from '@latchway/db/schema/events';
import { webhookDeliveries, webhookEndpoints } from '@latchway/db/schema/integrations';
import { Injectable } from '@nestjs/common';
import { and, eq, lt, lte, min } from 'drizzle-orm';
import { Clock, DAY, MINUTE, SECOND } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import { Jobs, type JobQueue } from '../../infra/jobs/jobs.ts';
import { Live } from '../../infra/live/live.ts';
import { Notifier } from '../../infra/messages/notifier.ts';
import { EventsService, type RecordedEvent } from '../events/events.service.ts';
import { readEventMessages } from './event-messages.ts';
import { WebhookSender, type Delivery, type Endpoint } from './webhook-sender.ts';

const ENDPOINTS_AT_ONCE = 50;
/** One endpoint's turn, so that a backlog can't hold a worker. */
const TURN = 30 * SECOND;
/** After this, a delivery taken by an instance that then died is due again. */
const LEASE = 2 * MINUTE;
const LOG_KEPT_FOR = 30 * DAY;

// The one statement that webhooks add to a tap or a handover. The sub-selects hide the arrays'
// sizes from PostgreSQL, which would otherwise plan it afresh each time.
const ENQUEUE = {
  name: 'enqueue_webhooks',
  text: `
    insert into webhook_deliveries (endpoint_id, event_id, type, next_attempt_at, created_at)
    select w.id, e.id, 'key.' || e.type, $4, $4
    from unnest((select $1::uuid[]), (select $2::uuid[]), (select $3::text[]))
      with ordinality as e (id, tenant_id, type, position)
    cross join lateral (
      select id from users where id = e.tenant_id union all select id from users where org_id = e.tenant_id
    ) as member
    join webhook_endpoints w on w.user_id = member.id
    where w.active and (w.event_types = '{}' or e.type = any (w.event_types))
    order by e.position
    for key share of w`,
};

const isPending = eq(webhookDeliveries.status, 'pending');

/** Queues a delivery with each key event, and tries it until it arrives or is given up. */
@Injectable()
export class DeliveryQueue {
  private readonly wakeUps: JobQueue<object>;
  private readonly turns = new Map<string, Promise<void>>();

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly live: Live,
    private readonly notifier: Notifier,
    private readonly sender: WebhookSender,
    events: EventsService,
    jobs: Jobs,
  ) {
    events.onRecorded((recorded) => this.enqueue(recorded));
    this.wakeUps = jobs.queue('deliver-webhooks', { retryLimit: 0 }, () => this.deliverDue());
    jobs.every('retry-webhooks', '* * * * *', async () => {
      await this.deliverDue();
      await Promise.allSettled(this.turns.values());
    });
    jobs.every('forget-webhook-deliveries', '41 3 * * *', async () => {
      await db.orm
        .delete(webhookDeliveries)
        .where(lt(webhookDeliveries.createdAt, clock.after(-LOG_KEPT_FOR)));
    });
  }

  private async enqueue(events: readonly RecordedEvent[]): Promise<void> {
    const columns = (['id', 'tenantId', 'type'] as const).map((field) =>
      events.map((event) => event[field]),
    );
    const { rowCount } = await this.db.asSystem(() =>
      this.db.query(ENQUEUE, [...columns, this.clock.now()]),
    );
    if (rowCount) await this.wakeUps.add([{}]);
  }

  /** Endpoints are served side by side, so a slow one delays only itself. */
  private async deliverDue(): Promise<void> {
    const due = await this.db.orm
      .select({ id: webhookDeliveries.endpointId })
      .from(webhookDeliveries)
      .where(and(isPending, lte(webhookDeliveries.nextAttemptAt, this.clock.now())))
      .groupBy(webhookDeliveries.endpointId)
      .orderBy(min(webhookDeliveries.nextAttemptAt))
      .limit(ENDPOINTS_AT_ONCE);
    const started = due
      .filter(({ id }) => !this.turns.has(id))
      .map(({ id }) => {
        const turn = this.serve(id).finally(() => this.turns.delete(id));
        this.turns.set(id, turn);
        return turn;
      });
    await Promise.all(started);
  }

  private async serve(endpointId: string): Promise<void> {
    const endsAt = this.clock.after(TURN);
    while (this.clock.now() < endsAt) {
      const delivery = await this.claim(endpointId);
      if (!delivery) return;
      const [endpoint] = await this.db.orm
        .select()
        .from(webhookEndpoints)
        .where(eq(webhookEndpoints.id, endpointId));
      if (endpoint) await this.attempt(endpoint, delivery);
    }
  }

  private async claim(endpointId: string): Promise<Delivery | undefined> {
    const oldest = this.db.orm
      .select({ id: webhookDeliveries.id })
      .from(webhookDeliveries)
      .where(
        and(
          isPending,
          eq(webhookDeliveries.endpointId, endpointId),
          lte(webhookDeliveries.nextAttemptAt, this.clock.now()),
        ),
      )
      .orderBy(webhookDeliveries.sequence)
      .limit(1)
      .for('update', { skipLocked: true });
    const [claimed] = await this.db.orm
      .update(webhookDeliveries)
      .set({ nextAttemptAt: this.clock.after(LEASE) })
      .where(eq(webhookDeliveries.id, oldest))
      .returning();
    return claimed;
  }

  private async attempt(endpoint: Endpoint, { id, eventId, attempts }: Delivery): Promise<void> {
    const [message] = await readEventMessages(this.db, eq(keyEvents.id, eventId!));
    if (!message) {
      await this.db.orm.delete(webhookDeliveries).where(eq(webhookDeliveries.id, id));
      return;
    }
    const { verdict, ...answer } = await this.sender.send(endpoint, id, attempts + 1, message);
    const { disableEndpoint, ...progress } = verdict;
    await this.db.transaction(async () => {
      await this.db.orm
        .update(webhookDeliveries)
        .set({ ...answer, ...progress, attempts: attempts + 1 })
        .where(eq(webhookDeliveries.id, id));
      if (disableEndpoint) await this.disable(endpoint);
      this.live.changed(endpoint.userId);
    });
  }

  private async disable({ id, userId, kind, url }: Endpoint): Promise<void> {
    // A 410 is how an automation platform says that its hook has ended.
    if (kind === 'rest_hook') {
      await this.db.orm.delete(webhookEndpoints).where(eq(webhookEndpoints.id, id));
      return;
    }
    await this.db.orm
      .update(webhookEndpoints)
      .set({ active: false })
      .where(eq(webhookEndpoints.id, id));
    await this.db.orm
      .update(webhookDeliveries)
      .set({ status: 'failed', nextAttemptAt: null })
      .where(and(isPending, eq(webhookDeliveries.endpointId, id)));
    await this.notifier.send([
      {
        to: [userId],
        kind: 'webhook_off',
        text: (t) => ({
          title: t('integrations:notice.webhook_off.title'),
          body: t('integrations:notice.webhook_off.body', { host: new URL(url).host }),
        }),
        link: '/account/integrations',
        email: true,
      },
    ]);
  }
}
