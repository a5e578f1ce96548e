import { storeCodes } from '@latchway/db/schema/bookings';
import { Injectable } from '@nestjs/common';
import { and, eq, gte, isNull, ne, or } from 'drizzle-orm';
import { Clock } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import { BookingNoticesService, type CodeSwitch } from '../bookings/booking-notices.service.ts';
import { CodeMessages } from './code-messages.ts';
import { isCollectionCode } from './code-views.ts';

/** Tells a booking's collectors when its codes go off or on, so that none finds out at the counter. */
@Injectable()
export class CodeSwitches {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly messages: CodeMessages,
    notices: BookingNoticesService,
  ) {
    notices.onCodesSwitched((change) => this.tellCollectors(change));
  }

  private async tellCollectors({ record, areOn, takenBy }: CodeSwitch): Promise<void> {
    const { id, bookingId, status, validTo } = storeCodes;
    const codes = await this.db.orm
      .select()
      .from(storeCodes)
      .where(
        and(
          eq(bookingId, record.booking.id),
          isCollectionCode,
          eq(status, 'active'),
          or(isNull(validTo), gte(validTo, this.clock.now())),
          takenBy && ne(id, takenBy.id),
        ),
      );
    for (const code of codes) {
      const held = { ...record, code };
      await (areOn ? this.messages.sendAgain(held) : this.messages.withdraw(held));
    }
  }
}
