import { Module } from '@nestjs/common';
import { EventsModule } from '../events/events.module.ts';
import { KeysModule } from '../keys/keys.module.ts';
import { PropertiesModule } from '../properties/properties.module.ts';
import { HomeController } from './home.controller.ts';
import { HomeService } from './home.service.ts';

@Module({
  imports: [EventsModule, KeysModule, PropertiesModule],
  controllers: [HomeController],
  providers: [HomeService],
})
export class HomeModule {}
