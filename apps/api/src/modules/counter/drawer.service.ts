import { bookings, storeCodes } from '@latchway/db/schema/bookings';
import { lockouts } from '@latchway/db/schema/counter';
import { keys } from '@latchway/db/schema/keys';
import { stores } from '@latchway/db/schema/stores';
import type { InputOf } from '@latchway/shared/contracts/call';
import type {
  CounterStore,
  DrawerSlot,
  listCounterStores,
  listDrawer,
} from '@latchway/shared/contracts/counter';
import { id, optionalLine, type Page } from '@latchway/shared/contracts/fields';
import { lockEnd } from '@latchway/shared/rules/lockout';
import { toZonedIso } from '@latchway/shared/rules/zone';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, inArray, isNull, sql } from 'drizzle-orm';
import { z } from 'zod';
import { Clock } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';
import { readCursor, toPage } from '../../infra/database/paging.ts';
import type { Caller } from '../../infra/http/caller.ts';
import { atOwnStore } from './own-store.ts';

/** What a store may see between customers. */
@Injectable()
export class DrawerService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async storesOf(
    { storeIds }: Caller,
    { cursor, limit }: InputOf<typeof listCounterStores>,
  ): Promise<Page<CounterStore>> {
    const after = readCursor(cursor, z.tuple([optionalLine(200), id]));
    const rows = await this.db.asSystem(() =>
      this.db.orm
        .select({
          id: stores.id,
          name: stores.name,
          kind: stores.kind,
          status: stores.status,
          timezone: stores.timezone,
          lockedUntil: lockouts.lockedUntil,
        })
        .from(stores)
        .leftJoin(lockouts, eq(lockouts.storeId, stores.id))
        .where(
          and(
            inArray(stores.id, [...storeIds]),
            after && sql`(${stores.name}, ${stores.id}) > (${after[0]}, ${after[1]})`,
          ),
        )
        .orderBy(stores.name, stores.id)
        .limit(limit + 1),
    );
    const toStore = (row: (typeof rows)[number]): CounterStore => {
      const end = lockEnd(row, this.clock.now());
      return { ...row, lockedUntil: end && toZonedIso(end, row.timezone) };
    };
    return toPage(rows, limit, toStore, (row) => [row.name, row.id]);
  }

  async slots(
    caller: Caller,
    { storeId, cursor, limit }: InputOf<typeof listDrawer>,
  ): Promise<Page<DrawerSlot>> {
    const after = readCursor(cursor, z.int32()) ?? 0;
    const rows = await atOwnStore(this.db, caller, storeId, () =>
      this.db.orm
        .select({
          slot: bookings.slot,
          status: bookings.status,
          description: keys.description,
          holder: storeCodes.recipientName,
        })
        .from(bookings)
        .innerJoin(keys, eq(keys.id, bookings.keyId))
        .leftJoin(storeCodes, eq(storeCodes.id, bookings.heldByCodeId))
        .where(
          and(eq(bookings.storeId, storeId), isNull(bookings.endedAt), gt(bookings.slot, after)),
        )
        .orderBy(bookings.slot)
        .limit(limit + 1),
    );
    const toSlot = ({ slot, status, description, holder }: (typeof rows)[number]): DrawerSlot => ({
      slot,
      state: status === 'stored' ? 'in_drawer' : status === 'collected' ? 'out' : 'expected',
      keyDescription: description || null,
      collectorName: status === 'collected' ? holder : null,
    });
    return toPage(rows, limit, toSlot, (row) => row.slot);
  }
}
