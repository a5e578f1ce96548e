import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module.ts';
import { CodesModule } from '../codes/codes.module.ts';
import { CounterModule } from '../counter/counter.module.ts';
import { EventsModule } from '../events/events.module.ts';
import { ActsService } from './acts.service.ts';
import { Audit } from './audit.ts';
import { ConsentService } from './consent.service.ts';
import { DeskController } from './desk.controller.ts';
import { LookUpsService } from './look-ups.service.ts';
import { Replies } from './replies.ts';
import { SupportController } from './support.controller.ts';
import { ThreadsService } from './threads.service.ts';

@Module({
  imports: [BookingsModule, CodesModule, CounterModule, EventsModule],
  controllers: [DeskController, SupportController],
  providers: [ActsService, Audit, ConsentService, LookUpsService, Replies, ThreadsService],
  exports: [ThreadsService],
})
export class SupportModule {}
