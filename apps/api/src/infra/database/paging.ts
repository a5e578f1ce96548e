import type { Page } from '@latchway/shared/contracts/fields';
import type { z } from 'zod';
import { Refusal } from '../http/refusal.ts';

/** The sort values of the previous page's last row. */
export function readCursor<Schema extends z.ZodType>(
  cursor: string | undefined,
  schema: Schema,
): z.output<Schema> | undefined {
  if (cursor === undefined) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refusal(400, 'bad_cursor', 'errors:badCursor');
  }
}

/** Fetch `limit + 1` rows: the extra one shows that another page follows. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  toItem: (row: Row) => Item,
  sortValues: (row: Row) => unknown,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(toItem),
    nextCursor: last ? Buffer.from(JSON.stringify(sortValues(last))).toString('base64url') : null,
  };
}

export const onePage = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null });
