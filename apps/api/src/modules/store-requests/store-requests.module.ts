import { Module } from '@nestjs/common';
import { PlacesModule } from '../places/places.module.ts';
import { StoresModule } from '../stores/stores.module.ts';
import { StoreRequestsController } from './store-requests.controller.ts';
import { StoreRequestsService } from './store-requests.service.ts';

@Module({
  imports: [PlacesModule, StoresModule],
  controllers: [StoreRequestsController],
  providers: [StoreRequestsService],
  exports: [StoreRequestsService],
})
export class StoreRequestsModule {}
