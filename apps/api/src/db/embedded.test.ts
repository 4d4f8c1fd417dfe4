import { fsyncSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, it, vi } from 'vitest';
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

it('analyzes a table soon after it has outgrown its statistics', async () => {
  await driver.runScript('create table grown as select generate_series(1, 5000) n');

  vi.advanceTimersByTime(10_000);

  const knownRows = "select reltuples from pg_class where relname = 'grown'";
  await vi.waitFor(async () => expect(await valueOf(knownRows)).toBe(5000), { timeout: 30_000 });
});

describe('kept statements', () => {
  const keptLike = (text) =>
    valueOf(`select count(*) from pg_prepared_statements where statement like '%${text}%'`);
  const divide = async (db, by) => (await db.execute(sql`select 12 / ${by}::int as share`)).rows;

  it('prepares a statement once, in and out of transactions', async () => {
    expect(await divide(driver.db, 2)).toEqual([{ share: 6 }]);
    expect(await driver.db.transaction((tx) => divide(tx, 3))).toEqual([{ share: 4 }]);
    expect(await divide(driver.db, null)).toEqual([{ share: null }]);
    expect(await keptLike('as share')).toBe(1);
  });

  it('rolls back when one fails, and runs it again afterwards', async () => {
    await driver.runScript('create table undone (n int)');
    const failing = driver.db.transaction(async (tx) => {
      await tx.execute(sql`insert into undone values (${1})`);
      await divide(tx, 0);
    });
    await expect(failing).rejects.toMatchObject({ cause: { code: '22012' } });
    await expect(driver.db.execute(sql`select ${1} from nowhere`)).rejects.toThrow();
    expect(await valueOf('select count(*) from undone')).toBe(0);
    expect(await divide(driver.db, 4)).toEqual([{ share: 3 }]);
  });

  it("waits for another caller's transaction, and refuses one that has ended", async () => {
    await driver.runScript('create table unseen (n int)');
    let outside, ended;
    const rolledBack = driver.db.transaction(async (tx) => {
      ended = tx;
      await tx.execute(sql`insert into unseen values (${1})`);
      outside = driver.db.execute(sql`select n from unseen where n = ${1}`).execute();
      await sleep(20);
      tx.rollback();
    });
    await expect(rolledBack).rejects.toThrow(/rollback/i);
    expect((await outside).rows).toEqual([]);
    await expect(divide(ended, 1)).rejects.toThrow();
  });

  it('keeps a bounded number', async () => {
    for (let n = 0; n < 500; n++)
      await driver.db.execute(sql`select ${1}::int + ${sql.raw(`${n}`)}`);
    expect(await keptLike('')).toBeLessThanOrEqual(401);
    expect(await divide(driver.db, 6)).toEqual([{ share: 2 }]);
  });
});
