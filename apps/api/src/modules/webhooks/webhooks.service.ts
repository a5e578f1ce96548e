import { randomBytes, randomUUID } from 'node:crypto';
import { keyEvents } from '@latchway/db/schema/events';
import { webhookDeliveries, webhookEndpoints } from '@latchway/db/schema/integrations';
import type { InputOf } from '@latchway/shared/contracts/call';
import type { KeyEventType } from '@latchway/shared/contracts/vocabulary';
import type {
  listWebhookDeliveries,
  Webhook,
  WebhookDelivery,
} from '@latchway/shared/contracts/webhooks';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, gt, inArray, lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import { Clock, MINUTE } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import { readCursor, toPage } from '../../infra/database/paging.ts';
import type { Caller } from '../../infra/http/caller.ts';
import { found, Refusal } from '../../infra/http/refusal.ts';
import { Limits } from '../../infra/security/limits.ts';
import { Secrets } from '../../infra/security/secrets.ts';
import { EventsService } from '../events/events.service.ts';
import { readEventMessages } from './event-messages.ts';
import { WebhookSender, type Delivery, type Endpoint } from './webhook-sender.ts';

const MAX_ENDPOINTS = 50;
const SAMPLES = 3;
const PING_LIMIT = { max: 10, windowMs: MINUTE };

const toWebhook = ({ id, url, kind, eventTypes, active, createdAt }: Endpoint): Webhook => ({
  id,
  url,
  kind,
  eventTypes,
  active,
  createdAt: createdAt.toISOString(),
});

const toDelivery = (row: Delivery): WebhookDelivery => ({
  ...row,
  nextAttemptAt: row.nextAttemptAt?.toISOString() ?? null,
  createdAt: row.createdAt.toISOString(),
});

@Injectable()
export class WebhooksService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly events: EventsService,
    private readonly limits: Limits,
    private readonly secrets: Secrets,
    private readonly sender: WebhookSender,
  ) {}

  async list() {
    const latestTried = this.db.orm
      .select({ status: webhookDeliveries.status })
      .from(webhookDeliveries)
      .where(
        and(
          eq(webhookDeliveries.endpointId, webhookEndpoints.id),
          gt(webhookDeliveries.attempts, 0),
        ),
      )
      .orderBy(desc(webhookDeliveries.sequence))
      .limit(1)
      .as('latest');
    const rows = await this.db.orm
      .select({ endpoint: webhookEndpoints, status: latestTried.status })
      .from(webhookEndpoints)
      .leftJoinLateral(latestTried, sql`true`)
      .orderBy(webhookEndpoints.createdAt);
    return rows.map(({ endpoint, status }) => ({
      ...toWebhook(endpoint),
      failing: status !== null && status !== 'delivered',
    }));
  }

  async create(
    { userId, credential }: Caller,
    input: Pick<Webhook, 'url' | 'eventTypes' | 'kind'>,
  ) {
    if ((await this.db.orm.$count(webhookEndpoints)) >= MAX_ENDPOINTS) {
      throw new Refusal(409, 'limit_reached', 'integrations:tooMany', { limit: MAX_ENDPOINTS });
    }
    const secret = `whsec_${randomBytes(32).toString('base64')}`;
    const rows = await this.db.orm
      .insert(webhookEndpoints)
      .values({
        ...input,
        userId,
        apiKeyId: credential.kind === 'api_key' ? credential.id : null,
        sealedSecret: this.secrets.seal(secret),
        createdAt: this.clock.now(),
      })
      .returning();
    return { ...toWebhook(found(rows)), secret };
  }

  async resume(id: string): Promise<Webhook> {
    return toWebhook(
      found(
        await this.db.orm
          .update(webhookEndpoints)
          .set({ active: true })
          .where(eq(webhookEndpoints.id, id))
          .returning(),
      ),
    );
  }

  async remove(id: string, kind?: Webhook['kind']): Promise<void> {
    const matches = and(eq(webhookEndpoints.id, id), kind && eq(webhookEndpoints.kind, kind));
    found(await this.db.orm.delete(webhookEndpoints).where(matches).returning());
  }

  async ping(endpointId: string): Promise<WebhookDelivery> {
    const endpoint = await this.get(endpointId);
    await this.limits.enforce(`webhook-ping:${endpoint.userId}`, PING_LIMIT);
    const [id, now] = [randomUUID(), this.clock.now()];
    const { verdict, ...answer } = await this.sender.send(endpoint, id, 1, {
      type: 'ping',
      timestamp: now.toISOString(),
      data: {},
    });
    const status = verdict.status === 'delivered' ? 'delivered' : 'failed';
    const logged = {
      id,
      endpointId,
      type: 'ping',
      status,
      attempts: 1,
      ...answer,
      createdAt: now,
    } as const;
    return toDelivery(
      found(await this.db.orm.insert(webhookDeliveries).values(logged).returning()),
    );
  }

  async deliveries({ id, cursor, limit }: InputOf<typeof listWebhookDeliveries>) {
    await this.get(id);
    const before = readCursor(cursor, z.int());
    const rows = await this.db.orm
      .select()
      .from(webhookDeliveries)
      .where(
        and(
          eq(webhookDeliveries.endpointId, id),
          before === undefined ? undefined : lt(webhookDeliveries.sequence, before),
        ),
      )
      .orderBy(desc(webhookDeliveries.sequence))
      .limit(limit + 1);
    return toPage(rows, limit, toDelivery, ({ sequence }) => sequence);
  }

  async samples(caller: Caller, type: KeyEventType | undefined) {
    const { items } = await this.events.list(caller, { type, limit: SAMPLES });
    const ids = items.map(({ id }) => id);
    return readEventMessages(this.db, inArray(keyEvents.id, ids));
  }

  private async get(id: string): Promise<Endpoint> {
    return found(
      await this.db.orm.select().from(webhookEndpoints).where(eq(webhookEndpoints.id, id)),
    );
  }
}
