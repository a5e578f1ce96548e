import { Module } from '@nestjs/common';
import { ContactsModule } from '../contacts/contacts.module.ts';
import { EventsModule } from '../events/events.module.ts';
import { CustodyService } from './custody.service.ts';
import { FobsController } from './fobs.controller.ts';
import { FobsService } from './fobs.service.ts';
import { TapsService } from './taps.service.ts';

@Module({
  imports: [ContactsModule, EventsModule],
  controllers: [FobsController],
  providers: [CustodyService, FobsService, TapsService],
  exports: [CustodyService],
})
export class FobsModule {}
