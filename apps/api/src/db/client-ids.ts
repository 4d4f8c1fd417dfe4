import { Refusal } from '@dos/core/api/errors';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Database } from './database';
import { lock } from './locks';

/**
 * Whether a create with this client id has already happened. `isOwn` says that the existing row is
 * the caller's; anyone else's is refused without a word about it. Parallel repeats queue here.
 */
export async function isRepeatedCreate(
  tx: Database,
  idColumn: PgColumn,
  id: string,
  isOwn: SQL,
): Promise<boolean> {
  await lock(tx, 'create', id);
  const [existing] = await tx
    .select({ isOwn: sql<boolean | null>`${isOwn}` })
    .from(idColumn.table)
    .where(eq(idColumn, id));
  if (existing && !existing.isOwn) throw new Refusal('conflict', 'That id cannot be used.');
  return existing !== undefined;
}
