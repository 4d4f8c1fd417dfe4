import { drizzle } from 'drizzle-orm/pg-proxy';
import { migrate as findPending } from 'drizzle-orm/pg-proxy/migrator';
import { MIGRATIONS_DIR } from '../paths';
import { runSql, type Database } from './database';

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
