import { Module } from '@nestjs/common';
import { EventsModule } from '../events/events.module.ts';
import { PropertiesModule } from '../properties/properties.module.ts';
import { KeyEditsService } from './key-edits.service.ts';
import { KeysController } from './keys.controller.ts';
import { KeysService } from './keys.service.ts';

@Module({
  imports: [EventsModule, PropertiesModule],
  controllers: [KeysController],
  providers: [KeysService, KeyEditsService],
  exports: [KeysService, KeyEditsService],
})
export class KeysModule {}
