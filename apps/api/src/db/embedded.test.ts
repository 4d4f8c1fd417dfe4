import { fsyncSync } from 'node:fs';
import { sql } from 'drizzle-orm';
import { afterAll, expect, it, vi } from 'vitest';
import { createStorage } from '../../test/storage';
import { createLog } from '../log';
import { openEmbedded } from './embedded';

vi.mock('node:fs', async (original) => {
  const fs = await original<typeof import('node:fs')>();
  return { ...fs, fsyncSync: vi.fn(fs.fsyncSync) };
});

vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
const storage = await createStorage({ embedded: true });
const driver = await openEmbedded(storage.env.DATA_DIR, createLog('error'));
afterAll(() => driver.close().finally(storage.remove));

async function valueOf(query: string) {
  return Object.values((await driver.db.execute(sql.raw(query))).rows[0])[0];
}

it('syncs to disk before a commit returns', async () => {
  await driver.runScript('create table synced (n int)');
  vi.mocked(fsyncSync).mockClear();
  await driver.db.execute(sql`insert into synced values (1)`);
  expect(fsyncSync).toHaveBeenCalled();
});

it('checkpoints, vacuums and analyzes by itself', async () => {
  const lastCheckpoint = 'select checkpoint_lsn::text from pg_control_checkpoint()';
  const before = await valueOf(lastCheckpoint);
  await driver.runScript('create table kept as select generate_series(1, 500) n');

  vi.advanceTimersByTime(15 * 60_000);

  await vi.waitFor(
    async () => {
      expect(await valueOf("select count(*) from pg_stats where tablename = 'kept'")).toBe(1);
      expect(await valueOf("select relallvisible from pg_class where relname = 'kept'")).not.toBe(
        0,
      );
    },
    { timeout: 30_000 },
  );
  expect(await valueOf(lastCheckpoint)).not.toBe(before);
});

it('stays usable after a script fails inside its own transaction', async () => {
  await expect(driver.runScript('begin; select 1 / 0; commit')).rejects.toThrow(/zero/);
  expect(await valueOf('select 1')).toBe(1);
});
