import { inArray, lte, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import { capUses } from '../../../db/schema/safety';

/** A hash, so that the table leads to no account. Hash a number or an address with a key first. */
export function capKey(name: string, holders: (string | SQL)[]): SQL {
  const parts = sql.join(
    [name, ...holders].map((part) => sql`${part}::text`),
    sql`, `,
  );
  return sql`encode(sha256(convert_to(concat_ws(':', ${parts}), 'UTF8')), 'base64')`;
}

/** Selects when each use under this key stops counting. */
export function liveUses(key: SQL, now: Date): SQL {
  return sql`select lifts_at from cap_uses where cap_key = ${key} and lifts_at > ${now.toISOString()}`;
}

/** Takes back uses for work that turned out not to happen. */
export async function refundUses(db: Database, useIds: string[]): Promise<void> {
  await db.delete(capUses).where(inArray(capUses.id, useIds));
}

export async function forgetLapsedUses({ db, clock }: Context): Promise<void> {
  await db.delete(capUses).where(lte(capUses.liftsAt, clock.now()));
}
