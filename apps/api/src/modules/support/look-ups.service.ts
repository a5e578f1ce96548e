import { bookings, storeCodes } from '@latchway/db/schema/bookings';
import { lockouts } from '@latchway/db/schema/counter';
import { keys } from '@latchway/db/schema/keys';
import { STORE_WORDS, stores } from '@latchway/db/schema/stores';
import { supportConsents } from '@latchway/db/schema/support';
import { users } from '@latchway/db/schema/users';
import type { InputOf } from '@latchway/shared/contracts/call';
import type {
  DeskBooking,
  DeskStore,
  lookUpBookings,
} from '@latchway/shared/contracts/support-desk';
import { bookingAt } from '@latchway/shared/rules/booking';
import { toE164 } from '@latchway/shared/rules/phone';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, gt, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import { Clock, HOUR } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import { hasWords } from '../../infra/database/listing.ts';
import type { Caller } from '../../infra/http/caller.ts';
import { FieldRefusal } from '../../infra/http/refusal.ts';
import { Limits } from '../../infra/security/limits.ts';
import { BookingRecordsService } from '../bookings/booking-records.service.ts';
import { Audit } from './audit.ts';
import { maskDigits, maskEmail, toDeskCode, toDeskStore } from './desk-views.ts';

const MOST_RESULTS = 20;
const MOST_CODES = 12;
/** A look-up by code confirms a guess, and two of its digits are on show. */
const CODE_LOOK_UPS = { max: 60, windowMs: HOUR };

const STORE_FIELDS = {
  id: stores.id,
  name: stores.name,
  address: stores.address,
  timezone: stores.timezone,
  lockedUntil: lockouts.lockedUntil,
};

interface Clue {
  /** As the log shows it. Without it, the log shows the code that was found. */
  masked?: string;
  codes?: SQL;
  bookings?: SQL;
}

function readClue({
  code,
  storeId,
  phone,
  email,
  bookingId,
  codeId,
}: InputOf<typeof lookUpBookings>): Clue {
  const liveOfOwner = (owner: SQL) =>
    and(
      isNull(bookings.endedAt),
      sql`${bookings.userId} in (select id from ${users} where ${owner})`,
    );
  if (code && storeId) {
    return {
      masked: maskDigits(code),
      codes: and(
        eq(storeCodes.storeId, storeId),
        eq(storeCodes.code, code),
        sql`${storeCodes.holdsDigits}`,
      ),
    };
  }
  if (email)
    return {
      masked: maskEmail(email),
      codes: eq(storeCodes.recipientEmail, email),
      bookings: liveOfOwner(eq(users.email, email)),
    };
  if (bookingId) return { masked: bookingId, bookings: eq(bookings.id, bookingId) };
  if (codeId) return { codes: eq(storeCodes.id, codeId) };
  const number = toE164(phone ?? '');
  if (!number) throw new FieldRefusal('phone', 'validation:phone');
  return {
    masked: maskDigits(number),
    codes: eq(storeCodes.recipientPhone, number),
    bookings: liveOfOwner(eq(users.phone, number)),
  };
}

/** What an agent may see across tenants: no whole code, no key label and no property. */
@Injectable()
export class LookUpsService {
  constructor(
    private readonly db: Database,
    private readonly audit: Audit,
    private readonly clock: Clock,
    private readonly limits: Limits,
    private readonly records: BookingRecordsService,
  ) {}

  async stores(search: string): Promise<DeskStore[]> {
    const now = this.clock.now();
    const rows = await this.db.asSystem(() =>
      this.db.orm
        .select(STORE_FIELDS)
        .from(stores)
        .leftJoin(lockouts, eq(lockouts.storeId, stores.id))
        .where(search ? and(...hasWords(STORE_WORDS, search)) : gt(lockouts.lockedUntil, now))
        .orderBy(stores.name)
        .limit(MOST_RESULTS),
    );
    return rows.map((row) => toDeskStore(row, now));
  }

  async bookings(agent: Caller, input: InputOf<typeof lookUpBookings>): Promise<DeskBooking[]> {
    const clue = readClue(input);
    if (input.code) await this.limits.enforce(`support-look-up:${agent.userId}`, CODE_LOOK_UPS);
    return this.db.asSystem(async () => {
      const { orm } = this.db;
      const [codes, owned] = await Promise.all([
        clue.codes
          ? orm
              .select({ id: storeCodes.id, bookingId: storeCodes.bookingId })
              .from(storeCodes)
              .where(clue.codes)
              .orderBy(desc(storeCodes.createdAt))
              .limit(MOST_RESULTS)
          : [],
        clue.bookings
          ? orm
              .select({ bookingId: bookings.id })
              .from(bookings)
              .where(clue.bookings)
              .orderBy(desc(bookings.reservedAt))
              .limit(MOST_RESULTS)
          : [],
      ]);
      const bookingIds = [...new Set([...codes, ...owned].map((row) => row.bookingId))];
      const results = await this.describe(
        bookingIds,
        codes.map((code) => code.id),
      );
      const [first] = results;
      await this.audit.note(agent, {
        act: 'look_up',
        detail: clue.masked ?? first?.codes[0]?.maskedCode ?? '',
        storeId: input.storeId ?? first?.store.id,
        bookingIds,
      });
      return results;
    });
  }

  private async describe(bookingIds: string[], matchedCodeIds: string[]): Promise<DeskBooking[]> {
    const now = this.clock.now();
    const rows = await this.db.orm
      .select({
        booking: bookings,
        store: STORE_FIELDS,
        keyDescription: keys.description,
        ownerName: users.name,
        consent: supportConsents.tenantId,
      })
      .from(bookings)
      .innerJoin(stores, eq(stores.id, bookings.storeId))
      .innerJoin(keys, eq(keys.id, bookings.keyId))
      .leftJoin(lockouts, eq(lockouts.storeId, stores.id))
      .leftJoin(users, eq(users.id, bookings.userId))
      .leftJoin(supportConsents, eq(supportConsents.tenantId, bookings.tenantId))
      .where(inArray(bookings.id, bookingIds))
      .orderBy(desc(bookings.reservedAt));
    const codesOf = (bookingId: string) =>
      this.records
        .selectWithCode()
        .where(eq(storeCodes.bookingId, bookingId))
        .orderBy(
          desc(sql`${storeCodes.id} = any (${sql.param(matchedCodeIds)}::uuid[])`),
          desc(eq(storeCodes.status, 'active')),
          desc(storeCodes.createdAt),
        )
        .limit(MOST_CODES);
    return Promise.all(
      rows.map(async ({ booking, store, consent, ...people }) => ({
        ...bookingAt(booking, now),
        ...people,
        helpAllowed: consent !== null,
        store: toDeskStore(store, now),
        codes: (await codesOf(booking.id)).map((record) =>
          toDeskCode(record, matchedCodeIds.includes(record.code.id), now),
        ),
      })),
    );
  }
}
