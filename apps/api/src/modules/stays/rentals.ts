import { bookings } from '@latchway/db/schema/bookings';
import { keys } from '@latchway/db/schema/keys';
import { properties } from '@latchway/db/schema/properties';
import { staySettings } from '@latchway/db/schema/stays';
import { stores } from '@latchway/db/schema/stores';
import type { StaySettings } from '@latchway/shared/contracts/stays';
import { takesCodes } from '@latchway/shared/rules/booking';
import { DEFAULT_STAY_SETTINGS } from '@latchway/shared/rules/stay-times';
import { Injectable } from '@nestjs/common';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { Clock } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import { found } from '../../infra/http/refusal.ts';

/** A property as its stays see it. */
export interface Rental {
  id: string;
  tenantId: string;
  name: string;
  timezone: string;
  settings: StaySettings;
  /** The key that guests collect, and its booking if that can take codes now. */
  keyId: string | null;
  bookingId: string | null;
}

@Injectable()
export class Rentals {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  /** Everything that changes a property's stays takes this lock, so one stay never makes two codes. */
  async lock(propertyId: string): Promise<Rental> {
    const { tenantId } = found(
      await this.db.orm
        .select({ tenantId: properties.tenantId })
        .from(properties)
        .where(eq(properties.id, propertyId)),
    );
    await this.db.orm
      .insert(staySettings)
      .values({ propertyId, tenantId, ...DEFAULT_STAY_SETTINGS })
      .onConflictDoUpdate({ target: staySettings.propertyId, set: { tenantId } });
    return found(await this.read([propertyId]));
  }

  async read(propertyIds: string[]): Promise<Rental[]> {
    const rows = await this.db.orm
      .select({ property: properties, saved: staySettings })
      .from(properties)
      .leftJoin(staySettings, eq(staySettings.propertyId, properties.id))
      .where(inArray(properties.id, propertyIds));
    const allKeys = await this.keysOf(propertyIds);
    const now = this.clock.now();

    return rows.map(({ property, saved }) => {
      const settings = saved ?? DEFAULT_STAY_SETTINGS;
      const own = allKeys.filter(({ propertyId }) => propertyId === property.id);
      const chosen = own.find(({ id }) => id === settings.keyId);
      const booked = (chosen ? [chosen] : own).find(
        ({ booking }) => booking && takesCodes(booking, now),
      );
      return {
        id: property.id,
        tenantId: property.tenantId,
        name: property.name,
        // An address that couldn't be located has no zone, but its store is next door.
        timezone: property.timezone ?? booked?.storeTimezone ?? 'UTC',
        settings,
        keyId: (booked ?? chosen ?? own[0])?.id ?? null,
        bookingId: booked?.booking?.id ?? null,
      };
    });
  }

  /** The longest-booked key comes first, so that booking a second one moves no guest's code. */
  private keysOf(propertyIds: string[]) {
    return this.db.orm
      .select({
        id: keys.id,
        propertyId: keys.propertyId,
        booking: bookings,
        storeTimezone: stores.timezone,
      })
      .from(keys)
      .leftJoin(bookings, and(eq(bookings.keyId, keys.id), isNull(bookings.endedAt)))
      .leftJoin(stores, eq(stores.id, bookings.storeId))
      .where(inArray(keys.propertyId, propertyIds))
      .orderBy(bookings.reservedAt, keys.createdAt);
  }
}
