import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import type { Logger } from 'pino';
import { onlyRow, type Database } from '../../../db/database';
import type { DerivedTables } from '../../../db/migrate';
import { restartChanges } from './changes';
import { TRAITS } from './codes';
import { DEFINITION, FILLING, READY, STATE } from './definition';
import { TRAIT_NAMES } from './rows';

const FIRST_ID = '00000000-0000-0000-0000-000000000000';
const PAUSE_MS = 5;
const RETRY_AFTER_MS = 5000;

async function runBlock(db: Database, statements: string): Promise<void> {
  await db.execute(sql.raw(`do $block$ declare item record; begin ${statements} end $block$`));
}

async function readState(db: Database): Promise<string | null> {
  const { rows } = await db.execute<{ state: string | null }>(sql.raw(`select ${STATE} as state`));
  return onlyRow(rows).state;
}

async function fillBatch(db: Database, firstId: string): Promise<string | null> {
  const { rows } = await db.execute<{ nextId: string | null }>(
    sql`select nearby.fill(${firstId}::uuid) as "nextId"`,
  );
  return onlyRow(rows).nextId;
}

/** Dropping the triggers instead would lock readers out of their tables. */
const SWITCH_OFF = `
  for item in
    select tgrelid::regclass as on_table, tgname from pg_trigger join pg_proc on pg_proc.oid = tgfoid
    where pronamespace = to_regnamespace('nearby') order by tgrelid::regclass::text
  loop
    execute format('alter table %s disable trigger %I', item.on_table, item.tgname);
  end loop;
  if ${STATE} is not null then comment on schema nearby is null; end if;`;

const SET_TRAITS = `
  create or replace function nearby.trait_names() returns text[] language sql immutable
    as $$ select ${TRAIT_NAMES} $$;`;

export const nearbyTables: DerivedTables = {
  detach: (tx) => runBlock(tx, SWITCH_OFF),

  async attach(tx) {
    const state = await readState(tx);
    if (state === READY || state === FILLING) {
      // An earlier release that starts again must not shorten the list.
      const isShorter = `cardinality(nearby.trait_names()) < ${TRAITS.length}`;
      return runBlock(tx, `if ${isShorter} then ${SET_TRAITS} end if;`);
    }
    await runBlock(
      tx,
      `${SWITCH_OFF} create schema if not exists nearby; ${SET_TRAITS} ${DEFINITION}`,
    );
    await restartChanges(tx);
    // This proves that the definition fits the tables, and is all that a small database needs.
    await fillBatch(tx, FIRST_ID);
  },
};

async function fill(db: Database, log: Logger, stopping: AbortSignal): Promise<void> {
  log.info("Rebuilding Nearby's index");
  let nextId: string | null = FIRST_ID;
  while (nextId !== null && !stopping.aborted) {
    let pauseMs = PAUSE_MS;
    try {
      nextId = await fillBatch(db, nextId);
    } catch (err) {
      log.warn({ err }, "Rebuilding Nearby's index failed, and will be tried again");
      pauseMs = RETRY_AFTER_MS;
    }
    await sleep(pauseMs, undefined, { signal: stopping }).catch(() => undefined);
  }
  if (nextId === null) log.info("Finished rebuilding Nearby's index");
}

/**
 * Finishes in the background what `attach` began, on any server. Returns a function that stops it,
 * after which the next start carries on.
 */
export async function startRebuilding(db: Database, log: Logger): Promise<() => Promise<void>> {
  const stopping = new AbortController();
  const filling = (await readState(db)) === FILLING && fill(db, log, stopping.signal);
  return async () => {
    stopping.abort();
    await filling;
  };
}
