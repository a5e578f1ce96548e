import { Module } from '@nestjs/common';
import { OutboundModule } from '../../infra/outbound/outbound.module.ts';
import { EventsModule } from '../events/events.module.ts';
import { DeliveryQueue } from './delivery-queue.ts';
import { WebhookSender } from './webhook-sender.ts';
import { WebhooksController } from './webhooks.controller.ts';
import { WebhooksService } from './webhooks.service.ts';

@Module({
  imports: [EventsModule, OutboundModule],
  controllers: [WebhooksController],
  providers: [WebhooksService, DeliveryQueue, WebhookSender],
})
export class WebhooksModule {}
