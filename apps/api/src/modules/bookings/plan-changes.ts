import { bookings } from '@latchway/db/schema/bookings';
import { takesCodes } from '@latchway/shared/rules/booking';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, isNull, lte, or } from 'drizzle-orm';
import { Clock } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import { eachApart } from '../../infra/jobs/each-apart.ts';
import { Jobs } from '../../infra/jobs/jobs.ts';
import { BookingNoticesService } from './booking-notices.service.ts';
import { BookingRecordsService } from './booking-records.service.ts';

/** A plan that ends or resumes switches the codes of stored keys with no move, so this tells their collectors. */
@Injectable()
export class PlanChanges {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly notices: BookingNoticesService,
    private readonly records: BookingRecordsService,
    jobs: Jobs,
  ) {
    jobs.every('tell-collectors', '* * * * *', () => this.sweep());
  }

  private async sweep(): Promise<void> {
    const { id, status, stoppedAt, codesWithdrawn, planEndsAt } = bookings;
    const now = this.clock.now();
    const switched = await this.db.orm
      .select({ id })
      .from(bookings)
      .where(
        and(
          eq(status, 'stored'),
          isNull(stoppedAt),
          or(
            and(eq(codesWithdrawn, false), lte(planEndsAt, now)),
            and(eq(codesWithdrawn, true), or(isNull(planEndsAt), gt(planEndsAt, now))),
          ),
        ),
      );
    await eachApart(this.db, switched, (booking) => this.tell(booking.id));
  }

  private async tell(id: string): Promise<void> {
    const record = await this.records.lock(id);
    const codesWithdrawn = !takesCodes(record.booking, this.clock.now());
    if (codesWithdrawn === record.booking.codesWithdrawn) return;
    await this.notices.tellCollectors({ record, areOn: !codesWithdrawn });
    await this.db.orm.update(bookings).set({ codesWithdrawn }).where(eq(bookings.id, id));
  }
}
