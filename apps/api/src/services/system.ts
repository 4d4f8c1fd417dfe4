import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '@dos/core/api/errors';
import type { Health } from '@dos/core/api/system';
import { sql } from 'drizzle-orm';
import { RESERVE_BYTES, areWritable, freeBytes } from '../adapters/disk-space';
import type { Context } from '../context';
import { onlyRow } from '../db/database';
import { mediaFolder } from '../paths';

const DEADLINE_MS = 1500;

function unhealthy(cause: string): Refusal {
  return new Refusal('unavailable', cause);
}

async function checkDataFolder(dataDir: string): Promise<Health> {
  const free = await freeBytes(dataDir).catch(() => {
    throw unhealthy('The data folder cannot be reached.');
  });
  if (free < RESERVE_BYTES.writes) throw unhealthy('The disk is full.');
  if (!(await areWritable(dataDir, mediaFolder(dataDir)))) {
    throw unhealthy('The data folder is read-only.');
  }
  return { status: free < RESERVE_BYTES.uploads ? 'low_disk' : 'ok' };
}

async function checkAll({ db, settings }: Context): Promise<Health> {
  const health = await checkDataFolder(settings.dataDir);
  const { rows } = await db
    .execute<{ isReadOnly: boolean }>(
      sql`select current_setting('transaction_read_only')::boolean as "isReadOnly"`,
    )
    .catch(() => {
      throw unhealthy('The database cannot be reached.');
    });
  if (onlyRow(rows).isReadOnly) throw unhealthy('The database is read-only.');
  return health;
}

/** Answers by the deadline even if the database or the disk never does. */
export async function checkHealth(context: Context): Promise<Health> {
  const answered = new AbortController();
  const deadline = sleep(DEADLINE_MS, undefined, { signal: answered.signal }).then(() => {
    throw unhealthy('The database or the disk does not answer.');
  });
  return Promise.race([checkAll(context), deadline]).finally(() => answered.abort());
}
