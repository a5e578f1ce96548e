import { randomUUID } from 'node:crypto';
import { storeCodes } from '@latchway/db/schema/bookings';
import { CODE_REST_DAYS } from '@latchway/shared/rules/codes';
import { Injectable } from '@nestjs/common';
import { and, eq, lt } from 'drizzle-orm';
import { Clock, DAY } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import { insertRows } from '../../infra/database/insert-rows.ts';
import { Refusal } from '../../infra/http/refusal.ts';
import { Jobs } from '../../infra/jobs/jobs.ts';
import { newSixDigits, newToken } from '../../infra/security/tokens.ts';
import type { BookingRow, CodeRow } from './booking-records.service.ts';

const DRAWS = 25;

const SPEND = {
  name: 'spend_code',
  text: `update store_codes set last_used_at = $2, let_in_until = null,
      uses_left = case when reusable then null else 0 end,
      status = case when reusable then status else 'used' end,
      retired_at = case when reusable then null else $2::timestamptz end
    where id = $1`,
};

const SPEND_RETURN_CODE = {
  name: 'spend_return_code',
  text: `update store_codes set last_used_at = $2, uses_left = 0, status = 'used', retired_at = $2
    where booking_id = $1 and kind = 'return' and status = 'active'`,
};

/** The six digits of every kind of code. One unique index keeps a store's live and resting codes apart. */
@Injectable()
export class StoreCodesService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    jobs: Jobs,
  ) {
    jobs.every('free-rested-codes', '41 3 * * *', async () => {
      const rested = lt(storeCodes.retiredAt, clock.after(-CODE_REST_DAYS * DAY));
      await db.orm
        .update(storeCodes)
        .set({ holdsDigits: false })
        .where(and(eq(storeCodes.holdsDigits, true), rested));
    });
  }

  async issue(
    booking: BookingRow,
    fields: Pick<CodeRow, 'kind'> & Partial<CodeRow>,
  ): Promise<CodeRow> {
    const now = this.clock.now();
    for (let draw = 0; draw < DRAWS; draw++) {
      const code: CodeRow = {
        id: randomUUID(),
        tenantId: booking.tenantId,
        bookingId: booking.id,
        storeId: booking.storeId,
        code: this.drawDigits(),
        token: newToken(),
        status: 'active',
        recipientType: 'other',
        recipientName: '',
        recipientPhone: null,
        recipientEmail: null,
        sentTo: [],
        isWithdrawn: false,
        language: 'en',
        reusable: false,
        usesLeft: fields.reusable ? null : 1,
        validFrom: now,
        validTo: null,
        dailyEarliest: null,
        letInUntil: null,
        issuedForCodeId: null,
        lastUsedAt: null,
        retiredAt: null,
        holdsDigits: true,
        createdAt: now,
        ...fields,
      };
      const { rowCount } = await this.db.query(
        ...insertRows(storeCodes, [code], 'on conflict do nothing'),
      );
      if (rowCount) return code;
    }
    throw new Refusal(409, 'no_free_code', 'bookings:noFreeCode');
  }

  drawDigits(): string {
    return newSixDigits();
  }

  async spend(code: CodeRow): Promise<void> {
    await this.db.query(SPEND, [code.id, this.clock.now()]);
  }

  async revokeRetrievalCode(id: string): Promise<void> {
    const { bookingId, kind, status } = storeCodes;
    await this.db.orm
      .update(storeCodes)
      .set({ status: 'revoked', retiredAt: this.clock.now() })
      .where(and(eq(bookingId, id), eq(kind, 'retrieval'), eq(status, 'active')));
  }

  /** However the keys came back, their return code has done its job. */
  async spendReturnCode(bookingId: string): Promise<void> {
    await this.db.query(SPEND_RETURN_CODE, [bookingId, this.clock.now()]);
  }
}
