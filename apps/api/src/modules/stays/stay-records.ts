import { bookings, storeCodes } from '@latchway/db/schema/bookings';
import { keys } from '@latchway/db/schema/keys';
import { reservations, stays } from '@latchway/db/schema/stays';
import { hasLapsed, isLive } from '@latchway/shared/rules/booking';
import type { StayCode } from '@latchway/shared/rules/stays';
import { eq, inArray, type SQL } from 'drizzle-orm';
import type { Database } from '../../infra/database/database.ts';

export type StayRow = typeof stays.$inferSelect;
export type ReservationRow = typeof reservations.$inferSelect;

export interface StayRecord extends StayRow {
  code: (StayCode & { id: string }) | null;
  /** Those that speak for the stay. */
  reservations: ReservationRow[];
}

/** Soonest first. */
export async function readStays(
  db: Database,
  where: SQL | undefined,
  now: Date,
  limit = 2000,
): Promise<StayRecord[]> {
  const rows = await db.orm
    .select({
      stay: stays,
      booking: bookings,
      keyPropertyId: keys.propertyId,
      code: { id: storeCodes.id, bookingId: storeCodes.bookingId, status: storeCodes.status },
    })
    .from(stays)
    .leftJoin(storeCodes, eq(storeCodes.id, stays.codeId))
    .leftJoin(bookings, eq(bookings.id, storeCodes.bookingId))
    .leftJoin(keys, eq(keys.id, bookings.keyId))
    .where(where)
    .orderBy(stays.checkIn, stays.id)
    .limit(limit);
  if (rows.length === 0) return [];

  const stayIds = rows.map(({ stay }) => stay.id);
  const told = await db.orm
    .select()
    .from(reservations)
    .where(inArray(reservations.stayId, stayIds))
    .orderBy(reservations.id);
  return rows.map(({ stay, booking, keyPropertyId, code }) => {
    // The expiry job may not have retired it yet.
    if (code?.status === 'active' && hasLapsed(booking!, now)) code.status = 'expired';
    const all = told.filter(({ stayId }) => stayId === stay.id);
    const connected = all.filter(({ isOrphan }) => !isOrphan);
    return {
      ...stay,
      code: code && { ...code, keyHasMoved: isLive(booking!) && keyPropertyId !== stay.propertyId },
      reservations: connected.length > 0 ? connected : all,
    };
  });
}
