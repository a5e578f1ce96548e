import { DUE_ORDER, keys, MOVE_ORDER } from '@latchway/db/schema/keys';
import { properties } from '@latchway/db/schema/properties';
import { id, instant, storableText } from '@latchway/shared/contracts/fields';
import type { Key, KeyFilters, KeySort } from '@latchway/shared/contracts/keys';
import { KEY_STATUSES } from '@latchway/shared/contracts/vocabulary';
import { normaliseFobUid } from '@latchway/shared/rules/fob-uid';
import {
  and,
  arrayContains,
  desc,
  eq,
  getTableColumns,
  isNotNull,
  isNull,
  or,
  sql,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../infra/database/database.ts';
import { firstOfEach, hasWords } from '../../infra/database/listing.ts';

const { searchText, sealedAlarmNote, ...plainColumns } = getTableColumns(keys);

export const selectKeys = ({ orm }: Database) =>
  orm
    .select({
      ...plainColumns,
      hasAlarmNote: sql<boolean>`${sealedAlarmNote} is not null`,
      propertyName: properties.name,
      propertyAddress: properties.address,
    })
    .from(keys)
    .innerJoin(properties, eq(properties.id, keys.propertyId));

type KeyRow = Awaited<ReturnType<typeof selectKeys>>[number];

export const toKey = (row: KeyRow): Key => ({
  ...row,
  dueAt: row.dueAt?.toISOString() ?? null,
  movedAt: row.movedAt?.toISOString() ?? null,
  flaggedAt: row.flaggedAt?.toISOString() ?? null,
  createdAt: row.createdAt.toISOString(),
  proFields: {
    ownerReference: row.ownerReference,
    keyCount: row.keyCount,
    hasAlarmNote: row.hasAlarmNote,
  },
});

/** A time, a label and an id: each sort reads the parts that it orders by. */
export const keyCursor = z.tuple([
  instant.transform((text) => new Date(text).toISOString()).nullable(),
  storableText,
  id,
]);
type KeyCursor = z.output<typeof keyCursor>;

export const cursorOf = (row: KeyRow, sort: KeySort) => [
  sort === 'moved' ? row.movedAt : row.dueAt,
  row.sortLabel,
  row.id,
];

const SORTS: Record<KeySort, { order: SQL[]; after: (cursor: KeyCursor) => SQL }> = {
  due: {
    order: [DUE_ORDER, sql`${keys.sortLabel}`, sql`${keys.id}`],
    after: ([at, label, keyId]) =>
      sql`(${DUE_ORDER}, ${keys.sortLabel}, ${keys.id}) > (${at ?? 'infinity'}, ${label}, ${keyId})`,
  },
  label: {
    order: [sql`${keys.sortLabel}`, sql`${keys.id}`],
    after: ([, label, keyId]) => sql`(${keys.sortLabel}, ${keys.id}) > (${label}, ${keyId})`,
  },
  moved: {
    order: [desc(MOVE_ORDER), desc(keys.id)],
    after: ([at, , keyId]) => sql`(${MOVE_ORDER}, ${keys.id}) < (${at ?? '-infinity'}, ${keyId})`,
  },
};

function matches(search: string): SQL | undefined {
  const uid = normaliseFobUid(search);
  return or(
    and(...hasWords(searchText, search)),
    uid ? and(...hasWords(searchText, uid)) : undefined,
  );
}

function conditionsOf(
  { q, status, overdue, hasFob, propertyId, holderId, tag }: KeyFilters,
  now: Date,
) {
  return [
    q ? matches(q) : undefined,
    status && eq(keys.status, status),
    overdue === undefined
      ? undefined
      : sql`${DUE_ORDER} ${overdue ? sql`<` : sql`>=`} ${now.toISOString()}`,
    hasFob === undefined ? undefined : (hasFob ? isNotNull : isNull)(keys.fobUid),
    propertyId ? eq(keys.propertyId, propertyId) : undefined,
    holderId ? eq(keys.holderId, holderId) : undefined,
    // The words narrow it down by index, and the exact test settles it.
    tag ? and(matches(tag), arrayContains(keys.tags, [tag])) : undefined,
  ];
}

const selectAmong = (db: Database, branches: (SQL | undefined)[], order: SQL[], limit: number) =>
  selectKeys(db)
    .where(sql`${keys.id} = any (${firstOfEach(keys, branches, order, limit)})`)
    .orderBy(...order);

export function selectKeyPage(
  db: Database,
  tenantIds: readonly string[],
  filters: KeyFilters & { sort: KeySort },
  now: Date,
  limit: number,
  after?: KeyCursor,
) {
  const sort = SORTS[filters.sort];
  const conditions = [...conditionsOf(filters, now), after && sort.after(after)];
  const branches = tenantIds.map((tenantId) => and(eq(keys.tenantId, tenantId), ...conditions));
  return selectAmong(db, branches, sort.order, limit).limit(limit);
}

/** Up to `limit` keys of each status from each tenant. */
export function selectFirstOfEachStatus(db: Database, tenantIds: Placeholder[], limit: number) {
  const branches = tenantIds.flatMap((tenantId) =>
    KEY_STATUSES.map((status) =>
      and(eq(keys.tenantId, tenantId), eq(keys.status, status).inlineParams()),
    ),
  );
  return selectAmong(db, branches, SORTS.due.order, limit);
}
