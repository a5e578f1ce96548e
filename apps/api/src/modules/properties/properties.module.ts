import { Module } from '@nestjs/common';
import { PlacesModule } from '../places/places.module.ts';
import { PropertiesController } from './properties.controller.ts';
import { PropertiesService } from './properties.service.ts';

@Module({
  imports: [PlacesModule],
  controllers: [PropertiesController],
  providers: [PropertiesService],
  exports: [PropertiesService],
})
export class PropertiesModule {}
