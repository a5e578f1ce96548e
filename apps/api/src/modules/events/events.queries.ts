import { keyEvents } from '@latchway/db/schema/events';
import type { EventFilters, KeyEvent } from '@latchway/shared/contracts/events';
import { instant } from '@latchway/shared/contracts/fields';
import {
  and,
  desc,
  eq,
  getTableColumns,
  gte,
  lt,
  sql,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../infra/database/database.ts';
import { firstOfEach } from '../../infra/database/listing.ts';

export type EventRow = typeof keyEvents.$inferSelect;

export const toEvent = (row: EventRow & Pick<KeyEvent, 'propertyName'>): KeyEvent => ({
  ...row,
  at: row.at.toISOString(),
});

export const eventCursor = z.tuple([instant, z.int()]);
export const cursorOf = ({ at, sequence }: EventRow) => [at, sequence];

/** An agency has hundreds of keys called "Front door". */
const PROPERTY_NAME = sql<string | null>`(select p.name from properties p
  where p.id = (select k.property_id from keys k where k.id = key_events.key_id))`;

const NEWEST_FIRST = [desc(keyEvents.at), desc(keyEvents.sequence)];

export function selectEvents(
  { orm }: Database,
  tenantIds: readonly (string | Placeholder)[],
  { keyId, bookingId, personId, type, from, to }: EventFilters,
  limit: number,
  after?: z.infer<typeof eventCursor>,
) {
  const filters: (SQL | undefined)[] = [
    keyId ? eq(keyEvents.keyId, keyId) : undefined,
    bookingId ? eq(keyEvents.bookingId, bookingId) : undefined,
    type && eq(keyEvents.type, type),
    from ? gte(keyEvents.at, new Date(from)) : undefined,
    to ? lt(keyEvents.at, new Date(to)) : undefined,
    after &&
      sql`(${keyEvents.at}, ${keyEvents.sequence}) < (${new Date(after[0]).toISOString()}, ${after[1]})`,
  ];
  const sides = personId
    ? [eq(keyEvents.actorId, personId), eq(keyEvents.partyId, personId)]
    : [undefined];
  const branches = tenantIds.flatMap((tenantId) =>
    sides.map((side) => and(eq(keyEvents.tenantId, tenantId), side, ...filters)),
  );
  return orm
    .select({ ...getTableColumns(keyEvents), propertyName: PROPERTY_NAME })
    .from(keyEvents)
    .where(sql`${keyEvents.id} = any (${firstOfEach(keyEvents, branches, NEWEST_FIRST, limit)})`)
    .orderBy(...NEWEST_FIRST)
    .limit(limit);
}

export interface DayCount {
  /** From 1. */
  day: number;
  series: 'out' | 'in' | 'overdue';
  count: number;
}

/** Takes the tenants, the moment at which each day starts, and now. Reads one index range for each type. */
export const COUNT_BY_DAY = {
  text: `
    select day, sum(count)::int as count, series
    from unnest($1::uuid[]) as tenant,
      (values ('out', 'out'), ('collect', 'out'), ('retrieve', 'out'),
        ('in', 'in'), ('drop_off', 'in'), ('return', 'in')) as kinds(kind, series),
      lateral (select width_bucket(at, $2::timestamptz[]) as day, count(*) from key_events
        where tenant_id = tenant and type = kind and at >= ($2::timestamptz[])[1] group by day) as counts
    group by day, series
    union all
    select width_bucket(due_at, $2::timestamptz[]) as day, count(*)::int, 'overdue'
    from keys
    where tenant_id = any ($1) and due_at >= ($2::timestamptz[])[1] and due_at < $3
    group by day`,
};
