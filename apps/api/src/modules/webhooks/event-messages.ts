import { keyEvents } from '@latchway/db/schema/events';
import { keys } from '@latchway/db/schema/keys';
import { properties } from '@latchway/db/schema/properties';
import type { KeyEventMessage } from '@latchway/shared/contracts/webhooks';
import { desc, eq, type SQL } from 'drizzle-orm';
import type { Database } from '../../infra/database/database.ts';

/** Newest first. Fields are named one by one, so that an event's note can never leave. */
export async function readEventMessages(db: Database, where: SQL): Promise<KeyEventMessage[]> {
  const rows = await db.orm
    .select({
      id: keyEvents.id,
      type: keyEvents.type,
      keyId: keyEvents.keyId,
      keyLabel: keyEvents.keyLabel,
      propertyId: properties.id,
      propertyName: properties.name,
      bookingId: keyEvents.bookingId,
      actorType: keyEvents.actorType,
      actorName: keyEvents.actorName,
      partyName: keyEvents.partyName,
      at: keyEvents.at,
    })
    .from(keyEvents)
    .leftJoin(keys, eq(keys.id, keyEvents.keyId))
    .leftJoin(properties, eq(properties.id, keys.propertyId))
    .where(where)
    .orderBy(desc(keyEvents.at), desc(keyEvents.sequence));
  return rows.map(({ at, ...data }) => ({
    type: `key.${data.type}`,
    timestamp: at.toISOString(),
    data,
  }));
}
