import { Module } from '@nestjs/common';
import { PlacesModule } from '../places/places.module.ts';
import { FinderService } from './finder.service.ts';
import { SampleStores } from './sample-stores.ts';
import { StoresController } from './stores.controller.ts';
import { StoresService } from './stores.service.ts';

@Module({
  imports: [PlacesModule],
  controllers: [StoresController],
  providers: [FinderService, SampleStores, StoresService],
  exports: [StoresService],
})
export class StoresModule {}
