import { Module } from '@nestjs/common';
import { PlacesModule } from '../places/places.module.ts';
import { ImportChecksService } from './import-checks.service.ts';
import { ImportHistoryService } from './import-history.service.ts';
import { ImportsController } from './imports.controller.ts';
import { ImportsService } from './imports.service.ts';

@Module({
  imports: [PlacesModule],
  controllers: [ImportsController],
  providers: [ImportChecksService, ImportsService, ImportHistoryService],
})
export class ImportsModule {}
