import { bookings } from '@latchway/db/schema/bookings';
import { keys } from '@latchway/db/schema/keys';
import { properties } from '@latchway/db/schema/properties';
import { stores } from '@latchway/db/schema/stores';
import { users } from '@latchway/db/schema/users';
import { eq } from 'drizzle-orm';
import type { Database } from '../../infra/database/database.ts';
import { found } from '../../infra/http/refusal.ts';
import type { StoreRow } from './stores.service.ts';

/** Puts a sample neighbour's keys in every spot. One-time use neither renews nor lapses once stored. */
export async function fillStore(orm: Database['orm'], store: StoreRow, now: Date): Promise<void> {
  const { id: storeId, capacity, lat, lng, timezone, address } = store;
  const { id: userId } = found(
    await orm
      .insert(users)
      .values({ email: 'neighbour@example.com', name: 'Sample neighbour', roles: ['host'] })
      .returning(),
  );
  const owned = { tenantId: userId };
  const place = { address, lat, lng, timezone, precision: 'exact' as const };
  const { id: propertyId } = found(
    await orm
      .insert(properties)
      .values({ ...owned, ...place, ownerId: userId, name: 'Flat above the kiosk' })
      .returning(),
  );
  for (let slot = 1; slot <= capacity; slot += 1) {
    const holder = { holderType: 'store' as const, holderId: storeId, holderName: store.name };
    const { id: keyId } = found(
      await orm
        .insert(keys)
        .values({
          ...owned,
          ...holder,
          propertyId,
          label: `Set ${slot}`,
          status: 'in_store',
          movedAt: now,
        })
        .returning(),
    );
    await orm.insert(bookings).values({
      ...owned,
      keyId,
      storeId,
      userId,
      slot,
      plan: 'single',
      status: 'stored',
      reservedAt: now,
      expiresAt: now,
    });
  }
  await orm.update(stores).set({ used: capacity }).where(eq(stores.id, storeId));
}
