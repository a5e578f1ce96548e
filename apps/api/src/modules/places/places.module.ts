import { Module } from '@nestjs/common';
import { PlaceLoader } from './place-loader.service.ts';
import { PlacesController } from './places.controller.ts';
import { PlacesService } from './places.service.ts';

@Module({
  controllers: [PlacesController],
  providers: [PlaceLoader, PlacesService],
  exports: [PlacesService],
})
export class PlacesModule {}
