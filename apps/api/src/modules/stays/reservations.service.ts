import { reservations, stays } from '@latchway/db/schema/stays';
import type { ReservationOutcome, StaySource } from '@latchway/shared/contracts/stays';
import { stayDays, stayWindow } from '@latchway/shared/rules/stay-times';
import {
  afterMissedPoll,
  combineReservations,
  findSameStay,
  judgeDelivery,
  type Reservation,
} from '@latchway/shared/rules/stays';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, gte, inArray, isNull, lte } from 'drizzle-orm';
import { Clock, DAY } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import { found } from '../../infra/http/refusal.ts';
import { Rentals, type Rental } from './rentals.ts';
import { readStays, type ReservationRow } from './stay-records.ts';
import { StaySettler } from './stay-settler.ts';

export interface Origin {
  source: StaySource;
  sourceId: string;
  listingId?: string;
}

const MAX_STAYS_A_FEED = 400;

/** The one way in for feeds, channel managers and the reservation call. Call it in a transaction. */
@Injectable()
export class ReservationsService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
    private readonly rentals: Rentals,
    private readonly settler: StaySettler,
  ) {}

  async record(propertyId: string, origin: Origin, sent: Reservation) {
    const rental = await this.rentals.lock(propertyId);
    const known =
      (await this.find(origin, sent)) ?? (await this.findInherited(propertyId, origin, sent));
    const left =
      known && known.propertyId !== propertyId
        ? await this.rentals.lock(known.propertyId)
        : undefined;
    const result = await this.apply(rental, origin, sent, known);
    for (const changed of left ? [left, rental] : [rental]) {
      await this.settler.settle(changed, { including: [known?.stayId, result.stayId] });
    }
    return result;
  }

  /** A reservation whose listing leads to no property now must not keep a code at its old one. */
  async withdraw(origin: Origin, sent: Reservation): Promise<ReservationOutcome> {
    const known = await this.find(origin, sent);
    const verdict = judgeDelivery(known, sent);
    if (!known || verdict === 'stale') return verdict;
    const rental = await this.rentals.lock(known.propertyId);
    await this.db.orm.delete(reservations).where(eq(reservations.id, known.id));
    await this.settler.settle(rental, { including: [known.stayId] });
    return verdict;
  }

  /** A listing's reservations whose stays have not ended. */
  ofListing({ sourceId, listingId }: Required<Origin>): Promise<Reservation[]> {
    const { externalId, status, arrival, departure, changedAt } = reservations;
    const { guestName, guestEmail, guestPhone, guestLanguage } = reservations;
    return this.db.orm
      .select({
        externalId,
        status,
        arrival,
        departure,
        changedAt,
        guestName,
        guestEmail,
        guestPhone,
        guestLanguage,
      })
      .from(reservations)
      .innerJoin(stays, eq(stays.id, reservations.stayId))
      .where(
        and(
          eq(reservations.sourceId, sourceId),
          eq(reservations.listingId, listingId),
          gt(stays.checkOut, this.clock.now()),
        ),
      );
  }

  /** Takes the whole of one good poll, so that what is missing counts too. */
  async recordFeed(
    propertyId: string,
    origin: Origin,
    entries: Reservation[],
    polledAt: Date,
  ): Promise<void> {
    const rental = await this.rentals.lock(propertyId);
    const rows = await this.db.orm
      .select()
      .from(reservations)
      .where(eq(reservations.sourceId, origin.sourceId));
    const known = new Map(rows.map((row) => [row.externalId, row]));
    const windowOf = (entry: Reservation) => stayWindow(entry, rental.settings, rental.timezone);
    const isOver = (entry: Reservation) => windowOf(entry).checkOut <= polledAt;

    const listed = new Set(entries.map(({ externalId }) => externalId));
    for (const row of rows) {
      if (listed.has(row.externalId) || row.status === 'cancelled' || isOver(row)) continue;
      const { missedPolls, cancelled } = afterMissedPoll({ ...row, ...windowOf(row) }, polledAt);
      await this.update(row, {
        missedPolls,
        ...(cancelled && { status: 'cancelled', changedAt: polledAt }),
      });
    }

    const current = entries
      .filter((entry) => known.has(entry.externalId) || !isOver(entry))
      .sort((a, b) => a.arrival.localeCompare(b.arrival))
      .slice(0, MAX_STAYS_A_FEED);
    for (const entry of current) {
      const row = known.get(entry.externalId);
      const sent = { ...entry, changedAt: polledAt };
      if (row?.missedPolls !== 0 || judgeDelivery(row, sent) !== 'repeat')
        await this.apply(rental, origin, sent, row);
    }
    await this.settler.settle(rental);
  }

  /** A disconnected source's stays go with it, except those that already have a code. */
  async forget(sourceId: string): Promise<void> {
    const ours = eq(reservations.sourceId, sourceId);
    const touched = await this.db.orm
      .selectDistinct({ id: reservations.propertyId })
      .from(reservations)
      .where(ours)
      .orderBy(reservations.propertyId);
    for (const { id } of touched) {
      const rental = await this.rentals.lock(id);
      const codeless = this.db.orm
        .select({ id: stays.id })
        .from(stays)
        .where(and(eq(stays.propertyId, id), isNull(stays.codeId)));
      await this.db.orm
        .delete(reservations)
        .where(and(ours, inArray(reservations.stayId, codeless)));
      await this.db.orm
        .update(reservations)
        .set({ isOrphan: true })
        .where(and(ours, eq(reservations.propertyId, id)));
      await this.settler.settle(rental);
    }
  }

  private async apply(
    rental: Rental,
    origin: Origin,
    sent: Reservation,
    known: ReservationRow | undefined,
  ): Promise<{ outcome: ReservationOutcome; stayId: string | null }> {
    const verdict = judgeDelivery(known, sent);
    if (known && verdict === 'stale') return { outcome: verdict, stayId: known.stayId };
    const here = known?.propertyId === rental.id ? known : undefined;
    const stayId = await this.stayFor(rental, origin, sent, here);
    const values = {
      ...sent,
      ...origin,
      changedAt: sent.changedAt ?? known?.changedAt ?? null,
      tenantId: rental.tenantId,
      propertyId: rental.id,
      stayId,
      missedPolls: 0,
      isOrphan: false,
    };
    await (known ? this.update(known, values) : this.db.orm.insert(reservations).values(values));
    return { outcome: here ? verdict : 'applied', stayId };
  }

  private async stayFor(
    rental: Rental,
    origin: Origin,
    sent: Reservation,
    known: ReservationRow | undefined,
  ): Promise<string | null> {
    const own = known?.stayId ?? null;
    if (sent.status === 'cancelled') return own;
    if (own && known?.arrival === sent.arrival && known.departure === sent.departure) return own;
    // A stay that several sources share keeps them all; a lone one may now be another source's twin.
    if (own && (await this.db.orm.$count(reservations, eq(reservations.stayId, own))) > 1)
      return own;

    const window = stayWindow(sent, rental.settings, rental.timezone);
    const near = and(
      eq(stays.propertyId, rental.id),
      gte(stays.checkOut, new Date(window.checkIn.getTime() - DAY)),
      lte(stays.checkIn, new Date(window.checkOut.getTime() + DAY)),
    );
    const candidates = (await readStays(this.db, near, this.clock.now())).flatMap((stay) => {
      const said = combineReservations(stay.reservations, stay.isStay);
      return said ? [{ ...stay, status: said.status, days: stayDays(said, rental.timezone) }] : [];
    });
    const twin = findSameStay(candidates, {
      ...origin,
      status: sent.status,
      days: stayDays(sent, rental.timezone),
    });
    if (twin || own) return twin?.id ?? own;

    const fresh = {
      tenantId: rental.tenantId,
      propertyId: rental.id,
      timezone: rental.timezone,
      status: sent.status,
      ...window,
      createdAt: this.clock.now(),
    };
    return found(await this.db.orm.insert(stays).values(fresh).returning({ id: stays.id })).id;
  }

  private async find(
    { sourceId }: Origin,
    { externalId }: Reservation,
  ): Promise<ReservationRow | undefined> {
    const [known] = await this.db.orm
      .select()
      .from(reservations)
      .where(and(eq(reservations.sourceId, sourceId), eq(reservations.externalId, externalId)));
    return known;
  }

  /** A channel manager that was connected afresh goes on where its earlier connection stopped. */
  private async findInherited(
    propertyId: string,
    { source }: Origin,
    { externalId }: Reservation,
  ): Promise<ReservationRow | undefined> {
    const [known] = await this.db.orm
      .select()
      .from(reservations)
      .where(
        and(
          eq(reservations.propertyId, propertyId),
          eq(reservations.source, source),
          eq(reservations.externalId, externalId),
        ),
      );
    return known;
  }

  private update({ id }: ReservationRow, changes: Partial<ReservationRow>) {
    return this.db.orm.update(reservations).set(changes).where(eq(reservations.id, id));
  }
}
