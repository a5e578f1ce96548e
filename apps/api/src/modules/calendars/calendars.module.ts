import { Module } from '@nestjs/common';
import { OutboundModule } from '../../infra/outbound/outbound.module.ts';
import { StaysModule } from '../stays/stays.module.ts';
import { CalendarPoller } from './calendar-poller.ts';
import { CalendarsController } from './calendars.controller.ts';
import { CalendarsService } from './calendars.service.ts';

@Module({
  imports: [OutboundModule, StaysModule],
  controllers: [CalendarsController],
  providers: [CalendarsService, CalendarPoller],
})
export class CalendarsModule {}
