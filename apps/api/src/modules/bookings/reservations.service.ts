import { bookings } from '@latchway/db/schema/bookings';
import { keys } from '@latchway/db/schema/keys';
import { stores } from '@latchway/db/schema/stores';
import type { Booking, createBooking } from '@latchway/shared/contracts/bookings';
import type { InputOf } from '@latchway/shared/contracts/call';
import type { getQuote, Quote } from '@latchway/shared/contracts/plans';
import { RESERVATION_HOURS } from '@latchway/shared/rules/booking';
import { Injectable } from '@nestjs/common';
import { and, eq, or } from 'drizzle-orm';
import { Clock, HOUR } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import { actorOf, type Caller } from '../../infra/http/caller.ts';
import { found, Refusal } from '../../infra/http/refusal.ts';
import { Live } from '../../infra/live/live.ts';
import { EventsService } from '../events/events.service.ts';
import { keepPayment } from '../plans/payments.service.ts';
import { PlansService } from '../plans/plans.service.ts';
import { BookingExpiry } from './booking-expiry.ts';
import { KEY_FIELDS, lapsedBy, STORE_FIELDS } from './booking-records.service.ts';
import { toBooking } from './booking-view.ts';
import { BookingsService } from './bookings.service.ts';
import { StoreCodesService } from './store-codes.service.ts';

// The row lock that this takes makes reservations at one store take turns.
const TAKE_SPOT = {
  name: 'take_spot',
  text: `update stores set used = used + 1 where id = $1 and status = 'open' and used < capacity returning used, capacity`,
};

// With `used` spots counting this one, some number up to `used` is free; usually `used` itself.
// Keys that were out when their booking ended still wear its number, and a return by that number
// would be taken for the new booking's. So it comes last for as long as their return code rests.
const FREE_SLOT_NUMBER = {
  name: 'free_slot_number',
  text: `with worn as (
      select bookings.slot from store_codes join bookings on bookings.id = booking_id
      where store_codes.store_id = $1 and holds_digits and kind = 'return'
        and store_codes.status <> 'used' and bookings.status in ('cancelled', 'expired'))
    select slot from generate_series(1, least($2::int + (select count(*)::int from worn), $3::int)) slot
    where not exists (select from bookings where store_id = $1 and bookings.slot = slot.slot and ended_at is null)
    order by slot in (select slot from worn), slot > $2, abs(slot - $2)
    limit 1`,
};

const RESERVE_KEY = {
  name: 'reserve_key',
  text: `update keys set status = 'reserved' where id = $1 and status = 'in_office'`,
};

@Injectable()
export class ReservationsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly bookings: BookingsService,
    private readonly codes: StoreCodesService,
    private readonly events: EventsService,
    private readonly expiry: BookingExpiry,
    private readonly live: Live,
    private readonly plans: PlansService,
  ) {}

  async quote({ userId }: Caller, { keyId, storeId }: InputOf<typeof getQuote>): Promise<Quote> {
    const [key, store, liveBooking] = await Promise.all([
      this.selectKey(keyId).then(found),
      this.findStore(storeId),
      this.bookings.liveForKey(keyId),
    ]);
    const lapsed = await this.db.asSystem(() =>
      this.db.orm.$count(bookings, and(eq(bookings.storeId, storeId), lapsedBy(this.clock.now()))),
    );
    return {
      key: {
        label: key.label,
        isLost: key.status === 'lost',
        liveBookingId: liveBooking?.id ?? null,
      },
      store: { ...store, free: store.capacity - store.used + lapsed },
      offers: await this.plans.offers(userId, store.country),
      weeklyCap: this.plans.weeklyCap,
    };
  }

  async reserve(caller: Caller, input: InputOf<typeof createBooking>): Promise<Booking> {
    const { store, key, order, cover, slot } = await this.admit(caller, input).catch(keepPayment);
    const now = this.clock.now();
    const booking = found(
      await this.db.orm
        .insert(bookings)
        .values({
          ...(await this.plans.pay(order, cover)),
          tenantId: key.tenantId,
          keyId: key.id,
          storeId: store.id,
          userId: caller.userId,
          plan: input.plan,
          status: 'reserved',
          slot,
          reservedAt: now,
          expiresAt: new Date(now.getTime() + RESERVATION_HOURS * HOUR),
        })
        .returning(),
    );
    const [dropCode] = await Promise.all([
      this.codes.issue(booking, { kind: 'drop' }),
      this.db.query(RESERVE_KEY, [key.id]),
    ]);
    await this.events.record([
      { key, type: 'reserve', actor: actorOf(caller), party: store, bookingId: booking.id },
    ]);
    this.live.changed(store.id);
    return toBooking({ booking, store, key, bookerIsColleague: false }, [dropCode], now);
  }

  /** Every check that can refuse. Taking the spot comes last, so a refusal leaves nothing to undo. */
  private async admit(
    { userId }: Caller,
    { keyId, storeId, plan, paymentRef }: InputOf<typeof createBooking>,
  ) {
    const store = await this.findStore(storeId);
    // A lapsed booking may be holding this key, this store's last spot, or a payment that is now credit.
    await this.expiry.expire(
      or(eq(bookings.keyId, keyId), eq(bookings.storeId, storeId), eq(bookings.userId, userId)),
    );
    const order = { userId, plan, country: store.country };
    await this.plans.accept(order, paymentRef);

    const key = found(await this.selectKey(keyId).for('no key update'));
    if (await this.bookings.unendedForKey(keyId))
      throw new Refusal(409, 'key_already_booked', 'bookings:alreadyBooked');
    if (key.status === 'lost') throw new Refusal(409, 'key_lost', 'bookings:keyLost');
    // Nobody is asked to pay for a store that can't take the key.
    this.checkRoom(await this.findStore(storeId));
    const cover = await this.plans.secureCover(order);
    return { store, key, order, cover, slot: await this.takeSlot(storeId) };
  }

  private checkRoom({
    status,
    used,
    capacity,
  }: {
    status: string;
    used: number;
    capacity: number;
  }): void {
    if (status !== 'open') throw new Refusal(409, 'store_unavailable', 'bookings:storeUnavailable');
    if (used >= capacity) throw storeFull();
  }

  private takeSlot(storeId: string): Promise<number> {
    return this.db.asSystem(async () => {
      const [spot] = (await this.db.query<{ used: number; capacity: number }>(TAKE_SPOT, [storeId]))
        .rows;
      if (!spot) throw storeFull();
      const { rows } = await this.db.query<{ slot: number }>(FREE_SLOT_NUMBER, [
        storeId,
        spot.used,
        spot.capacity,
      ]);
      return rows[0]!.slot;
    });
  }

  private selectKey(id: string) {
    return this.db.orm
      .select({ ...KEY_FIELDS, status: keys.status })
      .from(keys)
      .where(eq(keys.id, id));
  }

  private async findStore(id: string) {
    const fields = { ...STORE_FIELDS, capacity: stores.capacity, used: stores.used };
    return found(await this.db.orm.select(fields).from(stores).where(eq(stores.id, id)));
  }
}

const storeFull = () => new Refusal(409, 'store_full', 'bookings:storeFull');
