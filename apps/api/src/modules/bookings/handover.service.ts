import { bookings, storeCodes } from '@latchway/db/schema/bookings';
import { canMove, type BookingMove } from '@latchway/shared/rules/booking';
import {
  decideEntry,
  type EntryAction,
  type EntrySide,
  type Refusal,
} from '@latchway/shared/rules/entry';
import { Injectable } from '@nestjs/common';
import { and, eq, sql } from 'drizzle-orm';
import { Clock } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import type { Actor } from '../../infra/http/caller.ts';
import { BookingMoves } from './booking-moves.ts';
import { BookingNoticesService } from './booking-notices.service.ts';
import {
  BookingRecordsService,
  isLiveBooking,
  type CodeRecord,
} from './booking-records.service.ts';
import { StoreCodesService } from './store-codes.service.ts';

/** An entered code with its booking, store and key. The key's label is not for the store's eyes. */
export type Found = CodeRecord;

/** After an action, `found.booking` is as the action left it. */
export type Handover =
  | { found: Found; refusal: Refusal }
  | { found: Found; action: EntryAction; returnCode: string | null };

const isSixDigits = (entry: string): boolean => /^\d{6}$/.test(entry);

const collectorOf = ({ code }: Found): Actor => ({
  type: 'collector',
  id: code.issuedForCodeId ?? code.id,
  name: code.recipientName,
});

/**
 * Keys going into and out of a store. It acts as the system, so the caller must have checked that
 * the actor works that store. A refusal is a value, which lets the caller commit a record of it.
 */
@Injectable()
export class HandoverService {
  private readonly lookUps;

  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly codes: StoreCodesService,
    private readonly moves: BookingMoves,
    private readonly notices: BookingNoticesService,
    private readonly records: BookingRecordsService,
  ) {
    const lookUpBy = (field: 'code' | 'token') => {
      const select = () =>
        records
          .selectWithCode()
          .where(
            and(
              eq(storeCodes.storeId, sql.placeholder('storeId')),
              eq(storeCodes[field], sql.placeholder('entry')),
              sql`${storeCodes.holdsDigits}`,
            ),
          );
      return {
        read: select().prepare(`entry_by_${field}`),
        lock: select()
          .for('update', { of: [bookings, storeCodes] })
          .prepare(`lock_entry_by_${field}`),
      };
    };
    this.lookUps = { code: lookUpBy('code'), token: lookUpBy('token') };
  }

  /** `entry` is six digits or a QR code's token. It changes nothing. */
  find(storeId: string, entry: string): Promise<Found | null> {
    return this.lookUp(storeId, entry, 'read');
  }

  /** Decides again under the booking's lock, and acts. Null if the entry matches nothing. */
  confirm(storeId: string, entry: string, side: EntrySide, actor: Actor): Promise<Handover | null> {
    return this.asSystem(async () => {
      const found = await this.lookUp(storeId, entry, 'lock');
      return found && this.decideAndAct(found, side, actor);
    });
  }

  /** Whether a release already made with this entry may still hand the keys over. */
  async releaseStands(storeId: string, entry: string): Promise<boolean> {
    const found = await this.find(storeId, entry);
    if (!found) return false;
    const { booking, code } = found;
    const tookThem = code.kind === 'retrieval' || booking.heldByCodeId === code.id;
    if (!tookThem || code.status === 'revoked') return false;
    const othersInSlot = and(
      eq(bookings.storeId, storeId),
      eq(bookings.slot, booking.slot),
      isLiveBooking,
      eq(bookings.status, 'stored'),
    );
    return (await this.db.asSystem(() => this.db.orm.$count(bookings, othersInSlot))) === 0;
  }

  /** For keys handed in with only their tag. Null unless that slot's keys are out. */
  returnBySlot(storeId: string, slot: number, actor: Actor): Promise<Handover | null> {
    return this.asSystem(async () => {
      const [found] = await this.records
        .selectWithCode()
        .where(
          and(
            eq(bookings.storeId, storeId),
            eq(bookings.slot, slot),
            isLiveBooking,
            eq(storeCodes.kind, 'return'),
            eq(storeCodes.status, 'active'),
          ),
        )
        .for('update', { of: [bookings, storeCodes] });
      return found ? this.decideAndAct(found, 'drop', actor, actor) : null;
    });
  }

  /** False unless the keys were in the store. */
  recordLoss(bookingId: string, actor: Actor, note?: string): Promise<boolean> {
    return this.asSystem(async () => {
      const record = await this.records.lock(bookingId);
      const now = this.clock.now();
      if (!canMove(record.booking, 'lose', now)) return false;
      await this.moves.apply(record, 'lose', { actor, now, note });
      await this.notices.tell(record, { kind: 'lost' });
      return true;
    });
  }

  private async lookUp(
    storeId: string,
    entry: string,
    how: 'read' | 'lock',
  ): Promise<Found | null> {
    const statement = this.lookUps[isSixDigits(entry) ? 'code' : 'token'][how];
    const [found] = await this.db.asSystem(() => statement.execute({ storeId, entry }));
    return found ?? null;
  }

  private async decideAndAct(
    found: Found,
    side: EntrySide,
    operator: Actor,
    returner = collectorOf(found),
  ): Promise<Handover> {
    const now = this.clock.now();
    const decision = decideEntry(found, side, now);
    if ('refusal' in decision) return { found, refusal: decision.refusal };
    const { action } = decision;
    if (action === 'release') return this.release(found, now);

    const actor = action === 'return' ? returner : operator;
    await (action === 'return'
      ? this.codes.spendReturnCode(found.booking.id)
      : this.codes.spend(found.code));
    const moved = await this.moves.apply(found, action, { actor, now });
    await this.notices.tell(moved, { kind: action === 'drop' ? 'drop_off' : action });
    return { found: moved, action, returnCode: null };
  }

  private async release(found: Found, now: Date): Promise<Handover> {
    const { code, store } = found;
    const move: BookingMove = store.status === 'closed' ? 'collect_for_good' : 'collect';
    const [moved] = await Promise.all([
      this.moves.apply(found, move, {
        actor: collectorOf(found),
        now,
        takenBy: code,
      }),
      this.codes.spend(code),
    ]);
    const { recipientType, recipientName, language } = code;
    const isLast = moved.booking.endedAt !== null;
    const [returnCode] = await Promise.all([
      isLast
        ? null
        : this.codes.issue(moved.booking, {
            kind: 'return',
            issuedForCodeId: code.id,
            recipientType,
            recipientName,
            language,
          }),
      this.notices.tell(moved, {
        kind: 'collect',
        wording: isLast ? 'collect_last' : 'collect',
        name: recipientName,
      }),
    ]);
    return { found: moved, action: 'release', returnCode: returnCode?.code ?? null };
  }

  private asSystem<T>(work: () => Promise<T>): Promise<T> {
    return this.db.asSystem(() => this.db.transaction(work));
  }
}
