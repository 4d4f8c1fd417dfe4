import { readFileSync, readdirSync } from 'node:fs';
import { cp, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import { createStorage } from '../storage';

/** Each folder holds what one release wrote, and never changes. */
export const RELEASED_FORMATS = readdirSync(import.meta.dirname).filter((name) =>
  name.startsWith('format-'),
);

export function releasedFile(format: string, ...path: string[]) {
  return join(import.meta.dirname, format, ...path);
}

/** What the release answered at `now`, by account and URL. */
export function readRecording(format: string): {
  now: string;
  accounts: { token: string; replies: Record<string, any> }[];
} {
  return JSON.parse(readFileSync(releasedFile(format, 'replies.json'), 'utf8'));
}

type Query = (text: string) => Promise<{ rows: any[] }>;

/** Every row that is neither derived nor a library's own, by `schema.table`. */
export async function storedRows(query: Query): Promise<Record<string, object[]>> {
  const tables = await query(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname in ('public', 'server')`);
  await query(`set time zone 'UTC'`);
  const stored = {};
  for (const { name } of tables.rows) {
    const { rows } = await query(`select to_jsonb(stored) as row from ${name} stored`);
    stored[name] = rows.map(({ row }) => row);
  }
  return stored;
}

async function connect({ DATA_DIR, DATABASE_URL }) {
  if (DATABASE_URL) {
    const client = new pg.Client(DATABASE_URL);
    await client.connect();
    return { query: (text) => client.query(text), close: () => client.end() };
  }
  await rm(join(DATA_DIR, 'database'), { recursive: true });
  const client = await PGlite.create(join(DATA_DIR, 'database'));
  return { query: async (text) => (await client.exec(text)).at(-1), close: () => client.close() };
}

/**
 * As `createStorage`, but holding a release's data, which today's code has not opened yet.
 * `laterWrites` is SQL for what that release went on to do.
 */
export async function createReleasedStorage(format: string, laterWrites = '') {
  const storage = await createStorage();
  await cp(releasedFile(format, 'media'), join(storage.env.DATA_DIR, 'media'), { recursive: true });
  const dump = await readFile(releasedFile(format, 'database.sql'), 'utf8');
  const { query, close } = await connect(storage.env);
  try {
    // These two lines are for psql.
    await query(dump.replace(/^\\(un)?restrict .*$/gm, '') + laterWrites);
    // The queue would give these up as the dump ages.
    const queued = await query(`
      update pgboss.job set keep_until = now() + interval '1 day'
      where state = 'created' returning id`);
    const queuedJobIds = queued.rows.map(({ id }) => id);
    return { ...storage, queuedJobIds, rows: await storedRows(query) };
  } finally {
    await close();
  }
}
