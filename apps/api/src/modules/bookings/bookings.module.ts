import { Module } from '@nestjs/common';
import { EventsModule } from '../events/events.module.ts';
import { PlansModule } from '../plans/plans.module.ts';
import { BookingExpiry } from './booking-expiry.ts';
import { BookingMoves } from './booking-moves.ts';
import { BookingNoticesService } from './booking-notices.service.ts';
import { BookingRecordsService } from './booking-records.service.ts';
import { BookingsController } from './bookings.controller.ts';
import { BookingsService } from './bookings.service.ts';
import { HandoverService } from './handover.service.ts';
import { PlanChanges } from './plan-changes.ts';
import { ReservationsService } from './reservations.service.ts';
import { StoreCodesService } from './store-codes.service.ts';
import { TakeOvers } from './take-overs.ts';

const services = [
  BookingNoticesService,
  BookingRecordsService,
  BookingsService,
  HandoverService,
  ReservationsService,
  StoreCodesService,
];

@Module({
  imports: [EventsModule, PlansModule],
  controllers: [BookingsController],
  providers: [PlanChanges, ...services, BookingExpiry, BookingMoves, TakeOvers],
  exports: services,
})
export class BookingsModule {}
