import { Module } from '@nestjs/common';
import { BookingsModule } from '../bookings/bookings.module.ts';
import { TurnoverController } from './turnover.controller.ts';
import { TurnoverService } from './turnover.service.ts';

@Module({
  imports: [BookingsModule],
  controllers: [TurnoverController],
  providers: [TurnoverService],
})
export class TurnoverModule {}
