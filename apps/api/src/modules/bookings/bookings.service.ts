import { bookings, storeCodes } from '@latchway/db/schema/bookings';
import type {
  Booking,
  getBookingTimeline,
  listBookings,
} from '@latchway/shared/contracts/bookings';
import type { InputOf } from '@latchway/shared/contracts/call';
import type { KeyEvent } from '@latchway/shared/contracts/events';
import { id as uuid, instant, type Page } from '@latchway/shared/contracts/fields';
import { canMove, hasLapsed } from '@latchway/shared/rules/booking';
import { toZonedIso } from '@latchway/shared/rules/zone';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, inArray, ne, not, or, sql } from 'drizzle-orm';
import { z } from 'zod';
import { Clock } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import { readCursor, toPage } from '../../infra/database/paging.ts';
import { SYSTEM_ACTOR, type Actor, type Caller } from '../../infra/http/caller.ts';
import { Refusal } from '../../infra/http/refusal.ts';
import { EventsService } from '../events/events.service.ts';
import { BookingMoves } from './booking-moves.ts';
import { BookingNoticesService } from './booking-notices.service.ts';
import {
  BookingRecordsService,
  isLiveBooking,
  lapsedBy,
  type BookingRecord,
  type BookingRow,
  type CodeRow,
} from './booking-records.service.ts';
import { toBooking } from './booking-view.ts';
import { StoreCodesService } from './store-codes.service.ts';

@Injectable()
export class BookingsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly codes: StoreCodesService,
    private readonly events: EventsService,
    private readonly moves: BookingMoves,
    private readonly notices: BookingNoticesService,
    private readonly records: BookingRecordsService,
  ) {}

  async get(id: string): Promise<Booking> {
    return this.describe(await this.records.get(id));
  }

  async list(
    { tenantIds }: Caller,
    { keyId, live, cursor, limit }: InputOf<typeof listBookings>,
  ): Promise<Page<Booking>> {
    const now = this.clock.now();
    const after = readCursor(cursor, z.tuple([instant, uuid]));
    const isLiveNow = sql`(${isLiveBooking} and ${lapsedBy(now)} is not true)`;
    const records = await this.records
      .select()
      .where(
        and(
          inArray(bookings.tenantId, [...tenantIds]),
          keyId ? eq(bookings.keyId, keyId) : undefined,
          live === undefined ? undefined : live ? isLiveNow : not(isLiveNow),
          after &&
            sql`(${bookings.reservedAt}, ${bookings.id}) < (${new Date(after[0])}, ${after[1]})`,
        ),
      )
      .orderBy(desc(bookings.reservedAt), desc(bookings.id))
      .limit(limit + 1);
    const codes = await this.shownCodes(records);
    return toPage(
      records,
      limit,
      (record) => toBooking(record, codes, now),
      ({ booking }) => [booking.reservedAt, booking.id],
    );
  }

  async liveForKey(keyId: string): Promise<BookingRow | undefined> {
    const booking = await this.unendedForKey(keyId);
    return booking && !hasLapsed(booking, this.clock.now()) ? booking : undefined;
  }

  /** Counts a booking that has lapsed but still holds its slot. */
  async unendedForKey(keyId: string): Promise<BookingRow | undefined> {
    const [booking] = await this.db.orm
      .select()
      .from(bookings)
      .where(and(eq(bookings.keyId, keyId), isLiveBooking));
    return booking;
  }

  async timeline(
    caller: Caller,
    { id, ...paging }: InputOf<typeof getBookingTimeline>,
  ): Promise<Page<KeyEvent>> {
    const { store, key } = await this.records.get(id);
    const page = await this.events.list(caller, { keyId: key.id, bookingId: id, ...paging });
    const items = page.items.map((event) => ({
      ...event,
      at: toZonedIso(new Date(event.at), store.timezone),
    }));
    return { ...page, items };
  }

  async move(actor: Actor, id: string, move: 'cancel' | 'restart' | 'have_keys'): Promise<Booking> {
    const record = await this.records.lock(id);
    return this.describe(await this.moves.apply(record, move, { actor, now: this.clock.now() }));
  }

  /** Free, and whatever the state of the plan: keys are never stranded. */
  async issueRetrievalCode(id: string): Promise<Booking> {
    const record = await this.records.lock(id);
    if (!canMove(record.booking, 'retrieve', this.clock.now())) {
      throw new Refusal(409, 'not_allowed_now', 'bookings:nothingToRetrieve');
    }
    const booking = await this.describe(record);
    if (booking.retrievalCode) return booking;
    const { code, token } = await this.codes.issue(record.booking, { kind: 'retrieval' });
    return { ...booking, retrievalCode: code, retrievalToken: token };
  }

  async revokeRetrievalCode(id: string): Promise<Booking> {
    const record = await this.records.lock(id);
    await this.codes.revokeRetrievalCode(id);
    return this.describe(record);
  }

  /** Ends the bookings that would need the store to take keys in. Stored keys stay collectable. */
  closeStore(storeId: string): Promise<void> {
    return this.db.asSystem(async () => {
      const records = await this.records
        .select()
        .where(and(eq(bookings.storeId, storeId), isLiveBooking))
        .for('update', { of: bookings });
      for (const record of records) {
        const now = this.clock.now();
        const { status } = record.booking;
        if (hasLapsed(record.booking, now)) continue;
        if (status !== 'stored')
          await this.moves.apply(record, 'cancel', { actor: SYSTEM_ACTOR, now });
        await this.notices.tell(record, {
          kind: 'store_closed',
          wording: `store_closed_${status}`,
        });
      }
    });
  }

  private async describe(record: BookingRecord): Promise<Booking> {
    return toBooking(record, await this.shownCodes([record]), this.clock.now());
  }

  private shownCodes(records: BookingRecord[]): Promise<CodeRow[]> {
    const { id, bookingId, kind, status } = storeCodes;
    return this.db.orm
      .select()
      .from(storeCodes)
      .where(
        and(
          inArray(
            bookingId,
            records.map(({ booking }) => booking.id),
          ),
          or(
            eq(kind, 'drop'),
            and(ne(kind, 'collection'), eq(status, 'active')),
            inArray(
              id,
              records.flatMap(({ booking }) => booking.heldByCodeId ?? []),
            ),
          ),
        ),
      );
  }
}
