import { STORE_WORDS, storeCounts, stores } from '@latchway/db/schema/stores';
import type { InputOf } from '@latchway/shared/contracts/call';
import { id, optionalLine, type Page } from '@latchway/shared/contracts/fields';
import type { CountryOccupancy, listAllStores } from '@latchway/shared/contracts/network';
import type { Store } from '@latchway/shared/contracts/stores';
import { Injectable } from '@nestjs/common';
import { and, eq, gt, or, sql, sum } from 'drizzle-orm';
import { z } from 'zod';
import { Database } from '../../infra/database/database.ts';
import { hasWords } from '../../infra/database/listing.ts';
import { readCursor, toPage } from '../../infra/database/paging.ts';
import { StoresService } from '../stores/stores.service.ts';

const nameAndId = z.tuple([optionalLine(80), id]);

@Injectable()
export class OverviewService {
  constructor(
    private readonly db: Database,
    private readonly stores: StoresService,
  ) {}

  async list({
    q,
    status,
    nearlyFull,
    cursor,
    limit,
  }: InputOf<typeof listAllStores>): Promise<Page<Store>> {
    const after = readCursor(cursor, nameAndId);
    const query = this.db.orm
      .select()
      .from(stores)
      .where(
        and(
          q ? or(and(...hasWords(STORE_WORDS, q)), eq(stores.country, q)) : undefined,
          status && eq(stores.status, status),
          nearlyFull ? eq(stores.isNearlyFull, true) : undefined,
          after && sql`(${stores.name}, ${stores.id}) > (${after[0]}, ${after[1]})`,
        ),
      )
      .orderBy(stores.name, stores.id)
      .limit(limit + 1);
    // Stores are public, and row security would keep the search from its index.
    const rows = await this.db.asSystem(() => query);
    return toPage(
      rows,
      limit,
      (row) => this.stores.present(row),
      (row) => [row.name, row.id],
    );
  }

  async occupancy(): Promise<CountryOccupancy[]> {
    const countries = await this.db.orm
      .select({
        country: storeCounts.country,
        stores: sum(storeCounts.stores).mapWith(Number),
        nearlyFull: sum(storeCounts.nearlyFull).mapWith(Number),
        capacity: sum(storeCounts.capacity).mapWith(Number),
        used: sum(storeCounts.used).mapWith(Number),
      })
      .from(storeCounts)
      .groupBy(storeCounts.country)
      .having(gt(sum(storeCounts.stores), 0));
    const share = ({ used, capacity }: CountryOccupancy) => used / Math.max(1, capacity);
    return countries.sort(
      (a, b) => share(b) - share(a) || b.stores - a.stores || a.country.localeCompare(b.country),
    );
  }
}
