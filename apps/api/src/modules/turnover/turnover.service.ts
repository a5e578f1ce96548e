import { bookings, sentTurnoverWarnings, storeCodes } from '@latchway/db/schema/bookings';
import type { TurnoverWarning } from '@latchway/shared/contracts/turnover';
import {
  noticeFor,
  TURNOVER_HORIZON_MS,
  turnoverRisks,
  type TurnoverRisk,
} from '@latchway/shared/rules/turnover';
import { toZonedIso } from '@latchway/shared/rules/zone';
import { Injectable } from '@nestjs/common';
import { and, eq, gte, inArray, isNull, lte, or, type SQL } from 'drizzle-orm';
import { Clock } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import type { Caller } from '../../infra/http/caller.ts';
import { eachApart } from '../../infra/jobs/each-apart.ts';
import { Jobs } from '../../infra/jobs/jobs.ts';
import { BookingNoticesService } from '../bookings/booking-notices.service.ts';
import {
  BookingRecordsService,
  isLiveBooking,
  type BookingRecord,
  type CodeRow,
} from '../bookings/booking-records.service.ts';

type Risk = TurnoverRisk<CodeRow> & { record: BookingRecord };

@Injectable()
export class TurnoverService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly notices: BookingNoticesService,
    private readonly records: BookingRecordsService,
    jobs: Jobs,
  ) {
    jobs.every('warn-of-turnovers', '*/5 * * * *', () => this.warnOwners());
  }

  async list({ tenantIds }: Caller): Promise<TurnoverWarning[]> {
    const risks = await this.risks(inArray(bookings.tenantId, [...tenantIds]));
    return risks
      .sort((a, b) => a.at.getTime() - b.at.getTime())
      .map(({ kind, at, code, record: { booking, key, store } }) => ({
        kind,
        bookingId: booking.id,
        codeId: code?.id ?? null,
        keyLabel: key.label,
        storeName: store.name,
        recipientName: code?.recipientName ?? null,
        at: toZonedIso(at, store.timezone),
        timezone: store.timezone,
      }));
  }

  private async warnOwners(): Promise<void> {
    const now = this.clock.now();
    const recent = (await this.risks()).filter((risk) => noticeFor(risk, null, now));
    await eachApart(this.db, recent, async (risk) => {
      const { kind, at, code, record } = risk;
      const bookingId = record.booking.id;
      const notice = noticeFor(risk, await this.keysLeftAt(record), now)!;
      const claimed = await this.db.orm
        .insert(sentTurnoverWarnings)
        .values({ bookingId, aboutId: code?.id ?? bookingId, kind, at: notice })
        .onConflictDoNothing()
        .returning();
      if (claimed.length === 0) return;
      await this.notices.tell(record, {
        kind: 'turnover',
        wording: kind,
        name: code?.recipientName,
        at,
      });
    });
  }

  /** Each collection makes a return code. */
  private async keysLeftAt({ booking }: BookingRecord): Promise<Date | null> {
    if (booking.status !== 'collected') return null;
    const { bookingId, kind, status, createdAt } = storeCodes;
    const [returnCode] = await this.db.orm
      .select({ createdAt })
      .from(storeCodes)
      .where(and(eq(bookingId, booking.id), eq(kind, 'return'), eq(status, 'active')));
    return returnCode?.createdAt ?? null;
  }

  /** The query finds the codes that could matter; the rule decides. */
  private async risks(among?: SQL): Promise<Risk[]> {
    const now = this.clock.now();
    const horizon = this.clock.after(TURNOVER_HORIZON_MS);
    const { kind, status, lastUsedAt, validFrom, validTo } = storeCodes;
    const awaited = and(
      eq(kind, 'collection'),
      isNull(lastUsedAt),
      lte(validFrom, horizon),
      or(isNull(validTo), gte(validTo, now)),
    );
    const expiring = and(eq(kind, 'drop'), lte(bookings.expiresAt, horizon));
    const rows = await this.records
      .selectWithCode()
      .where(and(among, isLiveBooking, eq(status, 'active'), or(awaited, expiring)));

    const turnovers = new Map<string, BookingRecord & { codes: CodeRow[] }>();
    for (const { code, ...record } of rows) {
      const turnover = turnovers.get(code.bookingId) ?? { ...record, codes: [] };
      if (code.kind === 'collection') turnover.codes.push(code);
      turnovers.set(code.bookingId, turnover);
    }
    return [...turnovers.values()].flatMap((record) =>
      turnoverRisks(record, now).map((risk) => ({ ...risk, record })),
    );
  }
}
