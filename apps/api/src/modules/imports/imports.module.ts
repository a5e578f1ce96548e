import { Module } from '@nestjs/common';
import { PlacesModule } from '../places/places.module.ts';
import { ImportHistoryService } from './import-history.service.ts';
import { ImportsController } from './imports.controller.ts';
import { ImportsService } from './imports.service.ts';

@Module({
  imports: [PlacesModule],
  controllers: [ImportsController],
  providers: [ImportsService, ImportHistoryService],
})
export class ImportsModule {}
