import type { InputOf } from '@latchway/shared/contracts/call';
import { DONE } from '@latchway/shared/contracts/fields';
import {
  createWebhook,
  deleteWebhook,
  listRestHookSamples,
  listWebhookDeliveries,
  listWebhooks,
  pingWebhook,
  resumeWebhook,
  subscribeRestHook,
  unsubscribeRestHook,
} from '@latchway/shared/contracts/webhooks';
import { Controller } from '@nestjs/common';
import { onePage } from '../../infra/database/paging.ts';
import { Caller } from '../../infra/http/caller.ts';
import { Input, Route } from '../../infra/http/route.ts';
import { WebhooksService } from './webhooks.service.ts';

@Controller()
export class WebhooksController {
  constructor(private readonly webhooks: WebhooksService) {}

  @Route(listWebhooks)
  async list() {
    return onePage(await this.webhooks.list());
  }

  @Route(createWebhook)
  create(@Caller() caller: Caller, @Input() input: InputOf<typeof createWebhook>) {
    return this.webhooks.create(caller, { ...input, kind: 'webhook' });
  }

  @Route(resumeWebhook)
  resume(@Input() { id }: InputOf<typeof resumeWebhook>) {
    return this.webhooks.resume(id);
  }

  @Route(deleteWebhook)
  async remove(@Input() { id }: InputOf<typeof deleteWebhook>) {
    await this.webhooks.remove(id);
    return DONE;
  }

  @Route(pingWebhook, { ownTransactions: true })
  ping(@Input() { id }: InputOf<typeof pingWebhook>) {
    return this.webhooks.ping(id);
  }

  @Route(listWebhookDeliveries)
  deliveries(@Input() input: InputOf<typeof listWebhookDeliveries>) {
    return this.webhooks.deliveries(input);
  }

  @Route(subscribeRestHook)
  subscribe(
    @Caller() caller: Caller,
    @Input() { targetUrl, eventTypes }: InputOf<typeof subscribeRestHook>,
  ) {
    return this.webhooks.create(caller, { url: targetUrl, eventTypes, kind: 'rest_hook' });
  }

  @Route(unsubscribeRestHook)
  async unsubscribe(@Input() { id }: InputOf<typeof unsubscribeRestHook>) {
    await this.webhooks.remove(id, 'rest_hook');
    return DONE;
  }

  @Route(listRestHookSamples)
  async samples(
    @Caller() caller: Caller,
    @Input() { eventType }: InputOf<typeof listRestHookSamples>,
  ) {
    return onePage(await this.webhooks.samples(caller, eventType));
  }
}
