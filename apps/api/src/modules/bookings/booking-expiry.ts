import { bookings } from '@latchway/db/schema/bookings';
import { hasLapsed } from '@latchway/shared/rules/booking';
import { Injectable } from '@nestjs/common';
import { and, type SQL } from 'drizzle-orm';
import { Clock } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import { SYSTEM_ACTOR } from '../../infra/http/caller.ts';
import { eachApart } from '../../infra/jobs/each-apart.ts';
import { Jobs } from '../../infra/jobs/jobs.ts';
import { BookingMoves } from './booking-moves.ts';
import { BookingNoticesService } from './booking-notices.service.ts';
import { BookingRecordsService, lapsedBy } from './booking-records.service.ts';

/** Writes down what time has already decided, which frees the slot and tells the owner. */
@Injectable()
export class BookingExpiry {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly moves: BookingMoves,
    private readonly notices: BookingNoticesService,
    private readonly records: BookingRecordsService,
    jobs: Jobs,
  ) {
    jobs.every('expire-bookings', '* * * * *', () => this.expire());
  }

  /** Within a request it joins that transaction. */
  expire(among?: SQL): Promise<void> {
    return this.db.asSystem(async () => {
      const lapsed = await this.db.orm
        .select({ id: bookings.id })
        .from(bookings)
        .where(and(lapsedBy(this.clock.now()), among));
      await eachApart(this.db, lapsed, ({ id }) => this.expireOne(id));
    });
  }

  private async expireOne(id: string): Promise<void> {
    const record = await this.records.lock(id);
    const now = this.clock.now();
    if (!hasLapsed(record.booking, now)) return;
    await this.moves.apply(record, 'expire', { actor: SYSTEM_ACTOR, now });
    const { status, plan } = record.booking;
    const wording = status === 'collected' ? 'expired_while_out' : `expired_${plan}`;
    await this.notices.tell(record, { kind: 'booking_expired', wording });
  }
}
