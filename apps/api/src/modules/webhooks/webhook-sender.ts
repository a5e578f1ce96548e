import type { webhookDeliveries, webhookEndpoints } from '@latchway/db/schema/integrations';
import { afterDeliveryAttempt } from '@latchway/shared/rules/webhook-retries';
import { Injectable } from '@nestjs/common';
import { Webhook } from 'standardwebhooks';
import { Clock, SECOND } from '../../infra/clock.ts';
import { OutboundClient } from '../../infra/outbound/outbound-client.ts';
import { Secrets } from '../../infra/security/secrets.ts';

export type Endpoint = typeof webhookEndpoints.$inferSelect;
export type Delivery = typeof webhookDeliveries.$inferSelect;

@Injectable()
export class WebhookSender {
  constructor(
    private readonly clock: Clock,
    private readonly outbound: OutboundClient,
    private readonly secrets: Secrets,
  ) {}

  /** One signed attempt. Call it outside any transaction: a receiver may take 15 s. */
  async send(endpoint: Endpoint, id: string, attempts: number, message: object) {
    const body = JSON.stringify(message);
    const sentAt = this.clock.now();
    const answer = await this.outbound.postJson(endpoint.url, body, {
      'webhook-id': id,
      'webhook-timestamp': String(Math.floor(sentAt.getTime() / SECOND)),
      'webhook-signature': new Webhook(this.secrets.open(endpoint.sealedSecret)).sign(
        id,
        sentAt,
        body,
      ),
    });
    const responseStatus = 'status' in answer ? answer.status : null;
    return {
      responseStatus,
      error: 'failure' in answer ? answer.failure : null,
      verdict: afterDeliveryAttempt({ attempts, responseStatus }, this.clock.now()),
    };
  }
}
