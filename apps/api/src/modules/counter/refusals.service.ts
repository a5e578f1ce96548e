import { storeCodes } from '@latchway/db/schema/bookings';
import { refusals } from '@latchway/db/schema/counter';
import type { RefusedGuest } from '@latchway/shared/contracts/counter';
import type { Refusal as EntryRefusal } from '@latchway/shared/rules/entry';
import {
  adviceFor,
  canLetIn,
  collectionRefusal,
  isRefusalCause,
} from '@latchway/shared/rules/refusal';
import { toZonedIso } from '@latchway/shared/rules/zone';
import { Injectable } from '@nestjs/common';
import { and, desc, eq, gt, inArray, isNull, lte, ne, or } from 'drizzle-orm';
import { Clock, HOUR, MINUTE } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import type { Actor, Caller } from '../../infra/http/caller.ts';
import { found, Refusal } from '../../infra/http/refusal.ts';
import { Notifier } from '../../infra/messages/notifier.ts';
import { ownersOf } from '../bookings/booking-notices.service.ts';
import { BookingRecordsService, type CodeRecord } from '../bookings/booking-records.service.ts';
import { CodesService } from '../codes/codes.service.ts';
import { EventsService } from '../events/events.service.ts';

/** A shopkeeper who tries again and again while the guest waits raises one alert. */
const QUIET_FOR = 10 * MINUTE;
const SHOWN_FOR = 12 * HOUR;
const MOST_SHOWN = 50;

type RefusalRow = typeof refusals.$inferSelect;

const hasCollectedSince = ({ at }: RefusalRow, { code }: CodeRecord): boolean =>
  code.lastUsedAt !== null && code.lastUsedAt > at;

function toRefusedGuest(
  { id, cause, at }: RefusalRow,
  record: CodeRecord,
  now: Date,
): RefusedGuest {
  const { code, store, key } = record;
  const refusal = collectionRefusal(record, now)?.code;
  const isLetIn = !refusal && code.letInUntil && code.letInUntil > now;
  return {
    id,
    bookingId: code.bookingId,
    codeId: code.id,
    keyLabel: key.label,
    storeName: store.name,
    recipientName: code.recipientName,
    recipientPhone: code.recipientPhone,
    cause,
    at: toZonedIso(at, store.timezone),
    canLetIn: canLetIn(record, now),
    advice: adviceFor(record, now),
    letInUntil: isLetIn ? toZonedIso(code.letInUntil!, store.timezone) : null,
  };
}

/** Collectors whom a store turned away: telling their host, and the host's answer. */
@Injectable()
export class RefusalsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly codes: CodesService,
    private readonly events: EventsService,
    private readonly notifier: Notifier,
    private readonly records: BookingRecordsService,
  ) {}

  /** Whether this is a refusal that the owner hears of. Call it as the system. */
  async report(record: CodeRecord, { code: cause }: EntryRefusal): Promise<boolean> {
    const { code, key, store } = record;
    if (code.kind !== 'collection' || !isRefusalCause(cause)) return false;
    // The key has changed hands since, and neither owner's records are for the other.
    if (key.tenantId !== code.tenantId) return false;
    const { bookingId, recipientName: name } = code;
    const at = this.clock.now();
    const quietSince = Math.max(at.getTime() - QUIET_FOR, code.lastUsedAt?.getTime() ?? 0);
    const news = await this.db.orm
      .insert(refusals)
      .values({ tenantId: code.tenantId, bookingId, codeId: code.id, cause, at })
      .onConflictDoUpdate({
        target: refusals.codeId,
        set: { cause, at, dismissedAt: null },
        setWhere: or(ne(refusals.cause, cause), lte(refusals.at, new Date(quietSince))),
      })
      .returning({ id: refusals.id });
    if (news.length === 0) return true;

    await this.events.record([
      {
        key,
        type: 'refused',
        actor: { type: 'collector', id: code.id, name },
        party: store,
        bookingId,
        note: cause,
      },
    ]);
    const advice = adviceFor(record, at);
    await this.notifier.send([
      {
        to: ownersOf(record),
        kind: 'refused',
        link: `/bookings/${bookingId}`,
        email: true,
        text: (t) => ({
          title: t('counter:alert.title', { name, store: store.name }),
          body: `${key.label}: ${t(`counter:alert.causes.${cause}`)} ${t(`counter:alert.${advice}`)}`,
        }),
      },
    ]);
    return true;
  }

  /**
   * Whoever brought the keys, or has had them, is not waiting to be let in, and those who came for
   * them in vain hear that they can come again. Call it as the system.
   */
  async keysCameIn({ code }: CodeRecord): Promise<void> {
    const bringer = code.issuedForCodeId ?? code.id;
    const settled = await this.db.orm
      .delete(refusals)
      .where(
        and(
          eq(refusals.bookingId, code.bookingId),
          or(eq(refusals.codeId, bringer), inArray(refusals.cause, ['code_used', 'keys_not_back'])),
        ),
      )
      .returning();
    for (const row of settled) {
      if (row.codeId === bringer || row.at < this.clock.after(-SHOWN_FOR)) continue;
      const record = await this.recordOf(row);
      if (!hasCollectedSince(row, record) && !collectionRefusal(record, this.clock.now()))
        await this.codes.tellKeysAreBack(record);
    }
  }

  async list({ tenantIds }: Caller, bookingId?: string): Promise<RefusedGuest[]> {
    const rows = await this.db.orm
      .select()
      .from(refusals)
      .where(
        and(
          inArray(refusals.tenantId, [...tenantIds]),
          gt(refusals.at, this.clock.after(-SHOWN_FOR)),
          isNull(refusals.dismissedAt),
          bookingId ? eq(refusals.bookingId, bookingId) : undefined,
        ),
      )
      .orderBy(desc(refusals.at))
      .limit(MOST_SHOWN);
    if (rows.length === 0) return [];
    const records = await this.records.selectWithCode().where(
      inArray(
        storeCodes.id,
        rows.map((row) => row.codeId),
      ),
    );
    const now = this.clock.now();
    return rows.flatMap((row) => {
      const record = records.find(({ code }) => code.id === row.codeId);
      if (!record || hasCollectedSince(row, record)) return [];
      const guest = toRefusedGuest(row, record, now);
      return guest.letInUntil || collectionRefusal(record, now) ? [guest] : [];
    });
  }

  async letIn(id: string, actor: Actor): Promise<RefusedGuest> {
    const row = found(await this.db.orm.select().from(refusals).where(eq(refusals.id, id)));
    await this.records.lock(row.bookingId);
    const record = await this.recordOf(row);
    const now = this.clock.now();
    const refusal = collectionRefusal(record, now);
    if (!refusal) return toRefusedGuest(row, record, now);
    // A late tap on an old alert must not give a second collection to someone who has had theirs.
    if (hasCollectedSince(row, record) || !canLetIn(record, now))
      throw new Refusal(409, 'cannot_let_in', 'counter:cannotLetIn');
    return toRefusedGuest(row, { ...record, code: await this.codes.letIn(row.codeId, actor) }, now);
  }

  async dismiss(id: string): Promise<RefusedGuest> {
    const now = this.clock.now();
    const row = found(
      await this.db.orm
        .update(refusals)
        .set({ dismissedAt: now })
        .where(eq(refusals.id, id))
        .returning(),
    );
    return toRefusedGuest(row, await this.recordOf(row), now);
  }

  private async recordOf({ codeId }: RefusalRow): Promise<CodeRecord> {
    return found(await this.records.selectWithCode().where(eq(storeCodes.id, codeId)));
  }
}
