import { bookings, storeCodes } from '@latchway/db/schema/bookings';
import { keys } from '@latchway/db/schema/keys';
import { stores } from '@latchway/db/schema/stores';
import { Injectable } from '@nestjs/common';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { Database } from '../../infra/database/database.ts';
import { found } from '../../infra/http/refusal.ts';

export type BookingRow = typeof bookings.$inferSelect;
export type CodeRow = typeof storeCodes.$inferSelect;

export const STORE_FIELDS = {
  id: stores.id,
  name: stores.name,
  kind: stores.kind,
  status: stores.status,
  address: stores.address,
  country: stores.country,
  lat: stores.lat,
  lng: stores.lng,
  timezone: stores.timezone,
  open24h: stores.open24h,
  hours: stores.hours,
};

export const KEY_FIELDS = {
  id: keys.id,
  tenantId: keys.tenantId,
  label: keys.label,
  description: keys.description,
};

const RECORD_FIELDS = {
  booking: bookings,
  store: STORE_FIELDS,
  key: KEY_FIELDS,
  bookerIsColleague: sql<boolean>`exists (select from users
    where users.id = ${bookings.userId} and users.org_id = ${bookings.tenantId})`,
};

/** A booking with what every decision and message about it needs. */
export type BookingRecord = Awaited<ReturnType<BookingRecordsService['select']>>[number];
export type CodeRecord = BookingRecord & { code: CodeRow };

export const isLiveBooking = isNull(bookings.endedAt);

/** The `hasLapsed` rule, in the shape of its index. */
export const lapsedBy = (now: Date) =>
  and(
    isLiveBooking,
    sql`${bookings.status} <> 'stored' and least(
      case when ${bookings.status} = 'reserved' then ${bookings.expiresAt} end, ${bookings.planEndsAt}) <= ${now}`,
  );

/** Reads in the caller's scope. Whatever changes a booking or its codes locks the booking first. */
@Injectable()
export class BookingRecordsService {
  private readonly byId;
  private readonly lockedById;

  constructor(private readonly db: Database) {
    const byId = () => this.select().where(eq(bookings.id, sql.placeholder('id')));
    this.byId = byId().prepare('booking_record');
    this.lockedById = byId().for('update', { of: bookings }).prepare('lock_booking_record');
  }

  select() {
    return this.db.orm
      .select(RECORD_FIELDS)
      .from(bookings)
      .innerJoin(stores, eq(stores.id, bookings.storeId))
      .innerJoin(keys, eq(keys.id, bookings.keyId));
  }

  selectWithCode() {
    return this.db.orm
      .select({ ...RECORD_FIELDS, code: storeCodes })
      .from(bookings)
      .innerJoin(storeCodes, eq(storeCodes.bookingId, bookings.id))
      .innerJoin(stores, eq(stores.id, bookings.storeId))
      .innerJoin(keys, eq(keys.id, bookings.keyId));
  }

  async get(id: string): Promise<BookingRecord> {
    return found(await this.byId.execute({ id }));
  }

  async lock(id: string): Promise<BookingRecord> {
    return found(await this.lockedById.execute({ id }));
  }
}
