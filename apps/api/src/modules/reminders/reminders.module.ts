import { Module } from '@nestjs/common';
import { EventsModule } from '../events/events.module.ts';
import { FobsModule } from '../fobs/fobs.module.ts';
import { Offices } from './offices.ts';
import { RemindersService } from './reminders.service.ts';
import { RepliesController } from './replies.controller.ts';
import { RepliesService } from './replies.service.ts';
import { ReplyLinks } from './reply-links.ts';

@Module({
  imports: [EventsModule, FobsModule],
  controllers: [RepliesController],
  providers: [Offices, RemindersService, RepliesService, ReplyLinks],
})
export class RemindersModule {}
