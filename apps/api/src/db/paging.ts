import { id, type Page } from '@dos/core/api/common';
import { fieldRefusal } from '@dos/core/api/errors';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';

/** The sort key of a page's last row. */
type CursorKey = (string | number | Date | null)[];

export function readCursor<Key>(schema: z.ZodType<Key>, cursor: string): Key {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw fieldRefusal('cursor', 'That cursor is not valid. Start from the first page.');
  }
}

/** Makes a page from a query that asked for `limit + 1` rows. */
export function toPage<Row>(rows: Row[], limit: number, keyOf: (row: Row) => CursorKey): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null,
  };
}

export function mapPage<Row, Item>(page: Page<Row>, present: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(present), nextCursor: page.nextCursor };
}

const timeKey = z.tuple([z.iso.datetime().refine((time) => time >= '0001'), id]);

/** The rows after the cursor in a list that is sorted by `[time, id]`, both in `direction`. */
export function pastTimeCursor(
  cursor: string | undefined,
  [timeColumn, idColumn]: [SQLWrapper, SQLWrapper],
  direction: 'asc' | 'desc',
): SQL | undefined {
  if (cursor === undefined) return undefined;
  const [lastTime, lastId] = readCursor(timeKey, cursor);
  const beyond = direction === 'asc' ? sql`>` : sql`<`;
  return sql`(${timeColumn}, ${idColumn}) ${beyond} (${lastTime}::timestamptz, ${lastId}::uuid)`;
}
