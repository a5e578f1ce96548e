import { Module } from '@nestjs/common';
import { PricesModule } from '../prices/prices.module.ts';
import { PaymentsService } from './payments.service.ts';
import { PlansController } from './plans.controller.ts';
import { PlansService } from './plans.service.ts';
import { Renewals } from './renewals.ts';
import { Subscriptions } from './subscriptions.ts';

@Module({
  imports: [PricesModule],
  controllers: [PlansController],
  providers: [PaymentsService, PlansService, Renewals, Subscriptions],
  exports: [PaymentsService, PlansService],
})
export class PlansModule {}
