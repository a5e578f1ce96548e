import type { InputOf } from '@latchway/shared/contracts/call';
import type { Page } from '@latchway/shared/contracts/fields';
import type { findStores, NearbyStore, Store } from '@latchway/shared/contracts/stores';
import { distanceBetween } from '@latchway/shared/rules/distance';
import { isOpenAt, openingStateAt } from '@latchway/shared/rules/hours';
import { toInstant } from '@latchway/shared/rules/zone';
import { Injectable } from '@nestjs/common';
import { Clock } from '../../infra/clock.ts';
import { Database } from '../../infra/database/database.ts';

type Search = InputOf<typeof findStores>;
type Row = Omit<Store, 'opening'>;

// Ordering by distance alone lets the GiST index hand the rows over nearest first.
const NEAREST = {
  name: 'nearest_stores',
  text: `
    select id, name, kind, status, address, country, lat, lng, timezone, hours, outdoors, capacity,
      used, open_24h as "open24h", access_notes as "accessNotes", is_sample as "isSample"
    from stores
    where status <> 'closed'
      and ($3::text is null or kind = $3)
      and (not $4::boolean or open_24h)
      and (not $5::boolean or (used < capacity and status = 'open'))
    order by position <-> unit_vector($1, $2)
    limit $6 offset $7`,
};

/** Opening hours are judged here, not in SQL, so a page reads ahead by up to this many stores. */
const READ_AHEAD = 200;

@Injectable()
export class FinderService {
  constructor(
    private readonly db: Database,
    private readonly clock: Clock,
  ) {}

  async nearest(search: Search): Promise<Page<NearbyStore>> {
    const { limit, openNow, openAt, withinM = Infinity } = search;
    const now = this.clock.now();
    const offset = Number(search.cursor ?? 0);
    const reading = limit + (openNow || openAt ? READ_AHEAD : 0);
    const rows = await this.read(search, reading + 1, offset);

    const items: NearbyStore[] = [];
    for (const [index, row] of rows.entries()) {
      const distanceM = Math.round(distanceBetween(search, row));
      if (distanceM > withinM) break;
      if (items.length === limit || index === reading)
        return { items, nextCursor: String(offset + index) };
      if (openAt && !isOpenAt(row, toInstant(openAt, row.timezone))) continue;
      const opening = openingStateAt(row, now);
      if (opening.open || !openNow) items.push(Object.assign(row, { opening, distanceM }));
    }
    return { items, nextCursor: null };
  }

  /** Stores are public, so this one statement needs no transaction or row security around it. */
  private async read(
    { lat, lng, kind, open24h, hasSpace }: Search,
    limit: number,
    offset: number,
  ): Promise<Row[]> {
    const values = [lat, lng, kind ?? null, open24h, hasSpace, limit, offset];
    return (await this.db.asSystem(() => this.db.query<Row>(NEAREST, values))).rows;
  }
}
