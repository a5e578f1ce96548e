import { bookings } from '@latchway/db/schema/bookings';
import type { Booking, takeOverBooking } from '@latchway/shared/contracts/bookings';
import type { InputOf } from '@latchway/shared/contracts/call';
import { bookingAt, isLive } from '@latchway/shared/rules/booking';
import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Clock } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import type { Caller } from '../../infra/http/caller.ts';
import { Refusal } from '../../infra/http/refusal.ts';
import { Live } from '../../infra/live/live.ts';
import { keepPayment, type Order } from '../plans/payments.service.ts';
import { PlansService } from '../plans/plans.service.ts';
import { BookingRecordsService } from './booking-records.service.ts';
import { BookingsService } from './bookings.service.ts';

/** An office's booking, and its codes, outlive the plan of the colleague who made it. */
@Injectable()
export class TakeOvers {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly bookings: BookingsService,
    private readonly live: Live,
    private readonly plans: PlansService,
    private readonly records: BookingRecordsService,
  ) {}

  async takeOver(
    { userId }: Caller,
    { id, paymentRef }: InputOf<typeof takeOverBooking>,
  ): Promise<Booking> {
    const { store } = await this.records.get(id);
    const order: Order = { userId, plan: 'weekly', country: store.country };
    await this.plans.accept(order, paymentRef);
    const formerPayer = await this.lockForNewPayer(id, userId).catch(keepPayment);
    const cover = await this.plans.secureCover(order).catch(keepPayment);
    const { planEndsAt } = await this.plans.pay(order, cover);
    await this.db.orm.update(bookings).set({ userId, planEndsAt }).where(eq(bookings.id, id));
    this.live.changed(formerPayer);
    return this.bookings.get(id);
  }

  /** Gives the present payer. */
  private async lockForNewPayer(id: string, newPayer: string): Promise<string> {
    const { booking } = await this.records.lock(id);
    const isOpen = booking.plan === 'weekly' && isLive(bookingAt(booking, this.clock.now()));
    if (!isOpen || booking.userId === newPayer)
      throw new Refusal(409, 'not_allowed_now', 'bookings:notAllowedNow');
    return booking.userId;
  }
}
