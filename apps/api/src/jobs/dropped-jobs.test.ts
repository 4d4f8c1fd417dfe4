import { eq, sql } from 'drizzle-orm';
import { afterAll, expect, it } from 'vitest';
import { ok, startTestServer } from '../../test/harness';
import { users } from '../db/schema/account/users';
import { jobHandlers } from './handlers';

const server = await startTestServer();
afterAll(server.close);

it('finishes a purge and an export whose jobs the queue gave up', async () => {
  const [leaver, waiter] = [await server.signUp(), await server.signUp()];
  await ok(leaver.delete('/me', { confirm: 'DELETE' }));
  await ok(waiter.post('/me/export'));
  await server.db.execute(sql`delete from pgboss.job`);

  server.clock.advance({ days: 15 });
  for (const { run, cron } of Object.values(jobHandlers)) if (cron) await run(server.context, {});

  expect(await server.db.$count(users, eq(users.id, leaver.id))).toBe(0);
  expect(await ok(waiter.get('/me/export'))).toMatchObject({ status: 'ready' });
});
