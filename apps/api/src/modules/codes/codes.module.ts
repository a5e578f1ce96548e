import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module.ts';
import { EventsModule } from '../events/events.module.ts';
import { CodeMessages } from './code-messages.ts';
import { CodeSwitches } from './code-switches.ts';
import { CodeViews } from './code-views.ts';
import { CodesController } from './codes.controller.ts';
import { CodesService } from './codes.service.ts';

@Module({
  imports: [BookingsModule, EventsModule],
  controllers: [CodesController],
  providers: [CodeMessages, CodesService, CodeSwitches, CodeViews],
  exports: [CodesService],
})
export class CodesModule {}
