import { properties } from '@latchway/db/schema/properties';
import { id, storableText } from '@latchway/shared/contracts/fields';
import type { Property } from '@latchway/shared/contracts/properties';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../infra/database/database.ts';
import { firstOfEach, hasWords } from '../../infra/database/listing.ts';

const { searchText, ...plainColumns } = getTableColumns(properties);

export const PROPERTY_COLUMNS = {
  ...plainColumns,
  keyCount: sql<number>`(select count(*)::int from keys where property_id = properties.id)`,
};

type PropertyRow = Omit<typeof properties.$inferSelect, 'searchText'> & { keyCount: number };

export const toProperty = (row: PropertyRow): Property => ({
  ...row,
  // A personal tenant has its owner's id.
  orgId: row.tenantId === row.ownerId ? null : row.tenantId,
  createdAt: row.createdAt.toISOString(),
});

export const propertyCursor = z.tuple([storableText, id]);

const BY_NAME = [properties.name, properties.id];

export function selectProperties(
  { orm }: Database,
  tenantIds: readonly string[],
  search: string,
  limit: number,
  after?: z.infer<typeof propertyCursor>,
) {
  const branches = tenantIds.map((tenantId) =>
    and(
      eq(properties.tenantId, tenantId),
      ...hasWords(searchText, search),
      after && sql`(${properties.name}, ${properties.id}) > (${after[0]}, ${after[1]})`,
    ),
  );
  return orm
    .select(PROPERTY_COLUMNS)
    .from(properties)
    .where(sql`${properties.id} = any (${firstOfEach(properties, branches, BY_NAME, limit)})`)
    .orderBy(...BY_NAME)
    .limit(limit);
}
