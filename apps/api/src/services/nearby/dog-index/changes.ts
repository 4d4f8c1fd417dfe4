import { sql, type SQL } from 'drizzle-orm';
import { opaqueParameter, type Database } from '../../../db/database';
import { jsonObject } from '../../../db/json';

// Transactions commit out of order, so a reader's place in `nearby.changes` is a snapshot, which
// says exactly which of them it has seen.

/** A reader that is further behind than this forgets everything instead. */
export const MOST_CHANGES = 5000;

export interface Bookmark {
  snapshot: string;
  /** After a restart or a failover, the database may have lost commits that were seen. */
  databaseStart: string;
}

/** Without a dog, any of the strip's may have changed. */
export type Change = [strip: number, dogId: string | null];

interface Log {
  bookmark: Bookmark;
  /** The log reaches back to the bookmark that was given. */
  isUnbroken: boolean;
  changes: Change[];
}

const seen = opaqueParameter('snapshot', 'pg_snapshot');
const change = sql`json_build_array(strip, dog_id)`;
const current = sql`pg_current_snapshot()`;

// The upper bound skips rows that a dump brought from a cluster with higher transaction ids.
const begunSince = sql`
  select ${change} from nearby.changes
  where xid >= pg_snapshot_xmax(${seen}) and xid < pg_snapshot_xmax(${current})`;
const openAtTheTime = sql`
  select ${change} from nearby.changes where xid = any(array(select pg_snapshot_xip(${seen})))`;

/** Selects what has changed since the `snapshot` parameter. */
export const changesSinceSnapshot: SQL<Log> = jsonObject({
  bookmark: { snapshot: current, databaseStart: sql`pg_postmaster_start_time()` },
  isUnbroken: sql`coalesce(
    (select xid from nearby.changes order by xid limit 1) < pg_snapshot_xmin(${seen}), false)`,
  changes: sql`array(${begunSince} union all ${openAtTheTime} limit ${sql.raw(String(MOST_CHANGES))})`,
});

/** What changed since `since`, or null if that cannot be told. */
export function changesSince(
  since: Bookmark | null,
  { bookmark, isUnbroken, changes }: Log,
): Change[] | null {
  const isSameDatabase = since?.databaseStart === bookmark.databaseStart;
  return isSameDatabase && isUnbroken && changes.length < MOST_CHANGES ? changes : null;
}

/** No strip has this number. */
const MARK = -1;

async function addMark(db: Database): Promise<void> {
  await db.execute(sql`insert into nearby.changes (strip) values (${MARK})`);
}

/**
 * Deletes what is older than the last call, since the log is also a trace of who moved. It cuts only
 * below every open transaction, so the oldest row left shows how far the log reaches.
 */
export async function trimChanges(db: Database): Promise<void> {
  await db.execute(sql`
    delete from nearby.changes where xid < (
      select xid from nearby.changes where strip = ${MARK} and xid < pg_snapshot_xmin(${current})
      order by xid desc limit 1)`);
  await addMark(db);
}

/** Breaks the log, which makes every server forget its copy once. */
export async function restartChanges(db: Database): Promise<void> {
  await db.execute(sql`delete from nearby.changes`);
  await addMark(db);
}
