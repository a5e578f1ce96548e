import type { KeyEventType, KeyStatus } from '@latchway/shared/contracts/vocabulary';
import {
  earnsCredit,
  moveBooking,
  takesCodes,
  type BookingMove,
} from '@latchway/shared/rules/booking';
import { Injectable } from '@nestjs/common';
import { Database } from '../../infra/database/database.ts';
import type { Actor } from '../../infra/http/caller.ts';
import { Refusal } from '../../infra/http/refusal.ts';
import { Live } from '../../infra/live/live.ts';
import { EventsService } from '../events/events.service.ts';
import { PaymentsService } from '../plans/payments.service.ts';
import { BookingNoticesService } from './booking-notices.service.ts';
import type { BookingRecord, BookingRow, CodeRow } from './booking-records.service.ts';

/** The event that each move logs, and where it leaves the key if it moves it. */
const EFFECTS: Record<BookingMove, { event: KeyEventType; key?: KeyStatus }> = {
  drop: { event: 'drop_off', key: 'in_store' },
  collect: { event: 'collect', key: 'out' },
  collect_for_good: { event: 'collect', key: 'out' },
  return: { event: 'return', key: 'in_store' },
  retrieve: { event: 'retrieve', key: 'in_office' },
  have_keys: { event: 'in', key: 'in_office' },
  lose: { event: 'lost', key: 'lost' },
  cancel: { event: 'booking_cancelled' },
  restart: { event: 'reserve' },
  expire: { event: 'booking_expired' },
};

const SAVE = {
  name: 'save_booking',
  text: `update bookings set status = $2, stopped_at = $3, ended_at = $4, held_by_code_id = $5,
    codes_withdrawn = $6 where id = $1`,
};

const PLACE_KEY = {
  name: 'place_booked_key',
  text: `update keys set status = $2, holder_type = $3, holder_id = $4, holder_name = $5, moved_at = $6,
    due_at = null, reminders_sent = 0, reminded_at = null, flagged_at = null where id = $1`,
};

// Always writes the row, so that a fob tap at the same moment waits and sees the booking gone.
const UNRESERVE_KEY = {
  name: 'unreserve_key',
  text: `update keys set status = case status when 'reserved' then 'in_office' else status end where id = $1`,
};

const RETIRE_CODES = {
  name: 'retire_booking_codes',
  text: `update store_codes set status = $2, retired_at = $3 where booking_id = $1 and status = 'active'`,
};

const FREE_SLOT = { name: 'free_slot', text: 'update stores set used = used - 1 where id = $1' };

interface Circumstances {
  actor: Actor;
  /** The moment at which the move was decided. */
  now: Date;
  /** The collection code that takes the keys. */
  takenBy?: CodeRow;
  note?: string;
}

/** The one way that a booking changes: its key, slot, codes, credit and event follow together. */
@Injectable()
export class BookingMoves {
  constructor(
    private readonly db: Database,
    private readonly events: EventsService,
    private readonly live: Live,
    private readonly notices: BookingNoticesService,
    private readonly payments: PaymentsService,
  ) {}

  /** The booking must be locked. Gives the record as it now stands. */
  async apply<Record extends BookingRecord>(
    record: Record,
    move: BookingMove,
    { actor, now, takenBy, note }: Circumstances,
  ): Promise<Record> {
    const { booking: before, key, store } = record;
    const change = moveBooking(before, move, now);
    if (!change) throw new Refusal(409, 'not_allowed_now', 'bookings:notAllowedNow');
    const codesWithdrawn = !takesCodes({ ...before, ...change }, now);
    const booking: BookingRow = {
      ...before,
      ...change,
      codesWithdrawn,
      heldByCodeId: takenBy?.id ?? null,
    };
    const { event, key: keyStatus } = EFFECTS[move];
    const holder =
      keyStatus === 'in_store'
        ? ['store', store.id, store.name]
        : [null, null, takenBy?.recipientName ?? null];

    await this.db.asSystem(async () => {
      if (codesWithdrawn !== before.codesWithdrawn)
        await this.notices.tellCollectors({ record, areOn: !codesWithdrawn, takenBy });
      const { id, status, stoppedAt, endedAt, heldByCodeId, paymentId } = booking;
      // Keys that came straight back never passed through the store.
      const party = move === 'have_keys' ? null : store;
      await Promise.all([
        this.db.query(SAVE, [id, status, stoppedAt, endedAt, heldByCodeId, codesWithdrawn]),
        keyStatus
          ? this.db.query(PLACE_KEY, [key.id, keyStatus, ...holder, now])
          : this.db.query(UNRESERVE_KEY, [key.id]),
        endedAt &&
          this.db.query(RETIRE_CODES, [id, status === 'cancelled' ? 'revoked' : 'expired', now]),
        endedAt && this.db.query(FREE_SLOT, [store.id]),
        this.events.record([{ key, type: event, actor, party, bookingId: id, note, at: now }]),
      ]);
      if (paymentId && earnsCredit(before, change)) await this.payments.returnToCredit(paymentId);
    });
    this.live.changed(store.id);
    return { ...record, booking };
  }
}
