import { Module } from '@nestjs/common';
import { EventsModule } from '../events/events.module.ts';
import { KeysModule } from '../keys/keys.module.ts';
import { ExportsController } from './exports.controller.ts';
import { ExportsService } from './exports.service.ts';

@Module({
  imports: [EventsModule, KeysModule],
  controllers: [ExportsController],
  providers: [ExportsService],
})
export class ExportsModule {}
