import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module.ts';
import { CodesModule } from '../codes/codes.module.ts';
import { EventsModule } from '../events/events.module.ts';
import { CounterController } from './counter.controller.ts';
import { CounterService } from './counter.service.ts';
import { DrawerService } from './drawer.service.ts';
import { LockoutsService } from './lockouts.service.ts';
import { RefusalsController } from './refusals.controller.ts';
import { RefusalsService } from './refusals.service.ts';

@Module({
  imports: [BookingsModule, CodesModule, EventsModule],
  controllers: [CounterController, RefusalsController],
  providers: [CounterService, DrawerService, LockoutsService, RefusalsService],
  exports: [LockoutsService],
})
export class CounterModule {}
