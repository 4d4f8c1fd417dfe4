import { sql } from 'drizzle-orm';
import { afterAll, expect, it } from 'vitest';
import { startTestServer } from '../../test/harness';

const server = await startTestServer();
afterAll(server.close);

it('has an index for every foreign key, so that deletes never scan a table', async () => {
  const { rows } = await server.db.execute(sql`
    select conname from pg_constraint
    where contype = 'f' and connamespace <> 'pgboss'::regnamespace
      and not exists (select from pg_index where indrelid = conrelid and indkey[0] = conkey[1])`);
  expect(rows).toEqual([]);
});
