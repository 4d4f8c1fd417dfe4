import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createClient } from '../../../test/client';
import { ok, startTestServer } from '../../../test/harness';
import { withNextMigration } from '../../../test/migrations';
import { createReleasedStorage, readRecording } from '../../../test/released/formats';

// The release that renames a column changes its line of the schema too, and nothing else.
vi.mock('../../db/schema/dogs', async (original) => {
  const schema = await original<typeof import('../../db/schema/dogs')>();
  Object.assign(schema.dogs.birthDate, { name: 'born_on', keyAsName: false });
  return schema;
});

it('answers as format 1 did after a migration renames a dog column', async () => {
  const storage = await createReleasedStorage('format-1');
  onTestFinished(storage.remove);
  const migrationsDir = await withNextMigration(
    'alter table dogs rename column birth_date to born_on',
    // Each would fire a trigger of format 1, which reads the old name.
    'update dogs set is_hidden = not is_hidden',
    'update dogs set is_hidden = not is_hidden',
    'update users set offset_lat = -offset_lat',
    'update users set offset_lat = -offset_lat',
  );
  const server = await startTestServer({ env: storage.env, migrationsDir });
  onTestFinished(server.close);
  const { now, accounts } = readRecording('format-1');
  server.clock.set(now);

  for (const { token, replies } of accounts) {
    const asked = Object.keys(replies).filter((url) => /^\/nearby\/(dogs|counts|cells)/.test(url));
    expect(asked).toHaveLength(5);
    for (const url of asked) {
      expect(await ok(createClient(server.app, token).get(url))).toMatchObject(replies[url]);
    }
  }

  const { token, replies } = accounts.find((account) => account.replies['/nearby/dogs'].items[0]);
  const [{ id }] = replies['/nearby/dogs'].items;
  await server.db.execute(sql`update dogs set born_on = '2019-03-04' where id = ${id}`);
  const { items } = await ok(createClient(server.app, token).get('/nearby/dogs'));
  expect(items).toContainEqual(expect.objectContaining({ id, birthDate: '2019-03-04' }));
});
