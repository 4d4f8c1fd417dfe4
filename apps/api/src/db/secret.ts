import { randomBytes } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { onlyRow, type Database } from './database';
import { lock } from './locks';

/**
 * The key behind code hashes and signed links, made on first use. It is in the database so that
 * every server shares it, and outside the `public` schema so that backups leave it out.
 */
export function loadSecret(db: Database): Promise<string> {
  return db.transaction(async (tx) => {
    await lock(tx, 'secret');
    await tx.execute(sql`create schema if not exists server`);
    await tx.execute(sql`create table if not exists server.secret (value text not null)`);
    await tx.execute(sql`
      insert into server.secret
      select ${randomBytes(32).toString('hex')} where not exists (select from server.secret)`);
    const { rows } = await tx.execute<{ value: string }>(sql`select value from server.secret`);
    return onlyRow(rows).value;
  });
}
