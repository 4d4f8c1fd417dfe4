import { sql } from 'drizzle-orm';
import type { Database } from './database';

/**
 * Queues behind other transactions that hold the same name and ids, on any server, until this one
 * ends. Take it before counting towards a limit. The order of the ids does not matter.
 */
export async function lock(tx: Database, name: string, ...ids: string[]): Promise<void> {
  const key = [name, ...ids.toSorted()].join(':');
  await tx.execute(sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`);
}

/** Like `lock`, but says no instead of queueing. */
export async function tryLock(tx: Database, name: string): Promise<boolean> {
  const { rows } = await tx.execute<{ isHeld: boolean }>(
    sql`select pg_try_advisory_xact_lock(hashtextextended(${name}, 0)) as "isHeld"`,
  );
  return rows[0]?.isHeld === true;
}
