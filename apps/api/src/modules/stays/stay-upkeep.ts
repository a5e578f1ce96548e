import { keys } from '@latchway/db/schema/keys';
import { reservations, stays } from '@latchway/db/schema/stays';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, isNull, lt, lte, sql } from 'drizzle-orm';
import { Clock, DAY } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import { Jobs } from '../../infra/jobs/jobs.ts';
import { Log } from '../../infra/log.ts';
import { EventsService, type RecordedEvent } from '../events/events.service.ts';
import { KeyEditsService } from '../keys/key-edits.service.ts';
import { Rentals } from './rentals.ts';
import { StaySettler } from './stay-settler.ts';

/** Stays hold guests' details, so they don't outlive their use by long. */
const KEPT_AFTER_CHECK_OUT = 90 * DAY;

// A code that has stopped working, or a booking that has begun to take codes again.
const DRIFTED = {
  text: `
    select s.property_id as id from stays s
    left join store_codes c on c.id = s.code_id
    left join bookings b on b.id = c.booking_id
    where s.step in ('share', 'scheduled', 'sent', 'undelivered') and s.check_out > $1
      and (c.status is distinct from 'active' or b.stopped_at is not null or b.plan_ends_at <= $1)
    union
    select s.property_id from stays s
    join keys k on k.property_id = s.property_id
    join bookings b on b.key_id = k.id and b.ended_at is null and b.stopped_at is null
    where s.step = 'needs_booking' and s.check_out > $1`,
};

/** Settles stays when time passes, a booking changes or a key moves, with no word from any source. */
@Injectable()
export class StayUpkeep {
  private readonly awaitingKey;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly log: Log,
    private readonly rentals: Rentals,
    private readonly settler: StaySettler,
    events: EventsService,
    jobs: Jobs,
    keyEdits: KeyEditsService,
  ) {
    this.awaitingKey = db.orm
      .select({ id: stays.propertyId })
      .from(stays)
      .innerJoin(keys, eq(keys.propertyId, stays.propertyId))
      .where(and(eq(keys.id, sql.placeholder('keyId')), gt(stays.checkOut, sql.placeholder('now'))))
      .limit(1)
      .prepare('stay_awaiting_key');
    events.onRecorded((recorded) => this.onReserved(recorded));
    keyEdits.onMoved(async (propertyIds) => {
      // In one order, so that two opposite moves don't wait for each other.
      for (const id of propertyIds.toSorted()) await this.settle(id);
    });
    jobs.every('tell-guests', '* * * * *', () => this.tellGuests());
    jobs.every('recheck-stays', '*/5 * * * *', () => this.recheck());
    jobs.every('forget-stays', '37 3 * * *', () => this.forgetOld());
  }

  private async onReserved(events: readonly RecordedEvent[]): Promise<void> {
    for (const { type, keyId } of events) {
      if (type !== 'reserve') continue;
      const [property] = await this.awaitingKey.execute({
        keyId,
        now: this.clock.now().toISOString(),
      });
      if (property) await this.settle(property.id);
    }
  }

  private async tellGuests(): Promise<void> {
    const now = this.clock.now();
    const due = and(eq(stays.step, 'scheduled'), gt(stays.checkOut, now), lte(stays.tellAt, now));
    await this.settleEach(
      await this.db.orm.selectDistinct({ id: stays.propertyId }).from(stays).where(due),
    );
  }

  private async recheck(): Promise<void> {
    await this.settleEach((await this.db.query<{ id: string }>(DRIFTED, [this.clock.now()])).rows);
  }

  private async forgetOld(): Promise<void> {
    const before = this.clock.after(-KEPT_AFTER_CHECK_OUT);
    await this.db.orm.delete(stays).where(lt(stays.checkOut, before));
    await this.db.orm
      .delete(reservations)
      .where(and(isNull(reservations.stayId), lt(reservations.departure, before.toISOString())));
  }

  /** One property's failure must not leave the others' guests untold. */
  private async settleEach(properties: { id: string }[]): Promise<void> {
    for (const { id } of properties) {
      await this.settle(id).catch((error: unknown) =>
        this.log.failure('Settling stays failed', error, { propertyId: id }),
      );
    }
  }

  private settle(propertyId: string): Promise<void> {
    return this.db.transaction(async () =>
      this.settler.settle(await this.rentals.lock(propertyId)),
    );
  }
}
