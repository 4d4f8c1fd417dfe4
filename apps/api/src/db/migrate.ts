import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/pg-proxy';
import { migrate as findPending } from 'drizzle-orm/pg-proxy/migrator';
import { MIGRATIONS_DIR } from '../paths';
import { onlyRow, runSql, type Database } from './database';

/** Tables that triggers derive from the stored ones. No migration has to know of them. */
export interface DerivedTables {
  /** Switches the triggers off, whichever release made them, and marks the tables out of date. */
  detach: (tx: Database) => Promise<void>;
  /** Gives the tables and triggers this release's definition, unless they have it. */
  attach: (tx: Database) => Promise<void>;
}

export interface MigrationOptions {
  derived: DerivedTables;
  folder?: string;
}

export function countKnownMigrations(folder = MIGRATIONS_DIR): number {
  return readMigrationFiles({ migrationsFolder: folder }).length;
}

/** Zero for a database that no release has opened. */
export async function countAppliedMigrations(db: Database): Promise<number> {
  const journal = await db.execute(
    sql`select 1 where to_regclass('drizzle.__drizzle_migrations') is not null`,
  );
  if (journal.rows.length === 0) return 0;
  const { rows } = await db.execute<{ count: number }>(
    sql`select count(*)::int from drizzle.__drizzle_migrations`,
  );
  return onlyRow(rows).count;
}

/** One transaction, so other servers never see the triggers off, and a failure changes nothing. */
export async function migrate(
  db: Database,
  { derived, folder = MIGRATIONS_DIR }: MigrationOptions,
): Promise<void> {
  await db.transaction(async (tx) => {
    // Of Drizzle's migrators, only the proxy's leaves the running of the statements to its caller.
    await findPending(
      drizzle((text, values) => runSql(tx, text, values)),
      async (statements) => {
        if (statements.length > 0) await derived.detach(tx);
        for (const statement of statements) await runSql(tx, statement, []);
      },
      { migrationsFolder: folder },
    );
    await derived.attach(tx);
  });
}
