import { Module } from '@nestjs/common';
import { CodesModule } from '../codes/codes.module.ts';
import { EventsModule } from '../events/events.module.ts';
import { KeysModule } from '../keys/keys.module.ts';
import { Rentals } from './rentals.ts';
import { ReservationsService } from './reservations.service.ts';
import { StayAlerts } from './stay-alerts.ts';
import { StaySettler } from './stay-settler.ts';
import { StayUpkeep } from './stay-upkeep.ts';
import { StayViews } from './stay-views.ts';
import { StaysController } from './stays.controller.ts';
import { StaysService } from './stays.service.ts';

@Module({
  imports: [CodesModule, EventsModule, KeysModule],
  controllers: [StaysController],
  providers: [
    StaysService,
    ReservationsService,
    Rentals,
    StaySettler,
    StayAlerts,
    StayUpkeep,
    StayViews,
  ],
  exports: [ReservationsService],
})
export class StaysModule {}
