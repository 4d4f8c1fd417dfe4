import { eq, sql } from 'drizzle-orm';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';
import { DOG, ok, startTestServer } from '../../../../test/harness';
import { withNextMigration } from '../../../../test/migrations';
import { postgresUrl } from '../../../../test/storage';
import { migrate } from '../../../db/migrate';
import { dogs } from '../../../db/schema/dogs';
import { TRAITS } from './codes';
import { BATCH_DOGS, DEFINITION } from './definition';
import { nearbyTables, startRebuilding } from './rebuild';
import { isIndexReady } from './source';

const server = await startTestServer();
afterAll(server.close);
const { db, log } = server.context;

const [owner, viewer] = [await server.signUp(), await server.signUp()];
const idOf = (number: number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
const COUNT = 2 * BATCH_DOGS + 50;
await db.insert(dogs).values(
  Array.from({ length: COUNT }, (_, number) => ({
    ...DOG,
    id: idOf(number),
    ownerId: owner.id,
    createdAt: server.clock.now(),
    photoUrls: [`/media/${number}`],
    // The first batch of a rebuild does not reach these.
    ...(number >= COUNT - 3 && { breed: 'pug', temperament: ['in-training'] }),
  })),
);

const PATHS = ['dogs', 'dogs?breed=pug', 'dogs?temperament=in-training', 'counts', 'cells'];
const answers = () => Promise.all(PATHS.map((path) => ok(viewer.get(`/nearby/${path}`))));
const pugs = async () =>
  (await ok(viewer.get('/nearby/dogs?breed=pug'))).items.map(({ name }) => name);
const editLastDog = (changes, tx = db) =>
  tx
    .update(dogs)
    .set(changes)
    .where(eq(dogs.id, idOf(COUNT - 1)));

const valueOf = async (value) => (await db.execute(sql`select ${value} as value`)).rows[0].value;
const storedCount = () => valueOf(sql`(select count(*)::int from nearby.dogs)`);
const lastRevision = () => valueOf(sql`(select max(revision)::int from nearby.dogs)`);

const beginRebuild = () =>
  db.transaction((tx) => nearbyTables.detach(tx).then(() => nearbyTables.attach(tx)));

async function finishRebuild() {
  onTestFinished(await startRebuilding(db, log));
  await vi.waitFor(async () => expect(await valueOf(isIndexReady)).toBe(true), 30_000);
  expect(await storedCount()).toBe(COUNT);
}

it('answers the same before, during and after a rebuild', async () => {
  const before = await answers();
  expect(before.map(({ items }) => items.length)).toEqual([20, 3, 3, 4, 1]);
  await beginRebuild();
  expect(await storedCount()).toBe(BATCH_DOGS);
  expect(await answers()).toEqual(before);
  await finishRebuild();
  expect(await answers()).toEqual(before);
});

it('shows each change at once during a rebuild', async () => {
  await beginRebuild();
  expect(await pugs()).toEqual(['Rex', 'Rex', 'Rex']);
  await editLastDog({ isHidden: true });
  expect(await pugs()).toEqual(['Rex', 'Rex']);
  await editLastDog({ isHidden: false, name: 'Max' });
  expect(await pugs()).toEqual(['Rex', 'Rex', 'Max']);
  await finishRebuild();
  expect(await pugs()).toEqual(['Rex', 'Rex', 'Max']);
});

it('carries on with a rebuild after a restart', async () => {
  await beginRebuild();
  await (
    await startRebuilding(db, log)
  )();
  const revision = await lastRevision();
  await migrate(db, { derived: nearbyTables });
  expect([await lastRevision(), await valueOf(isIndexReady)]).toEqual([revision, false]);
  await finishRebuild();
});

it.runIf(postgresUrl)('comes back for a dog that was locked when its turn came', async () => {
  await beginRebuild();
  await db.transaction(async (tx) => {
    await editLastDog({ breed: 'pug' }, tx);
    onTestFinished(await startRebuilding(db, log));
    await vi.waitFor(async () => expect(await storedCount()).toBe(COUNT - 1), 30_000);
    expect(await valueOf(isIndexReady)).toBe(false);
  });
  await finishRebuild();
});

it.runIf(postgresUrl)('keeps answering while another server migrates', async () => {
  // Only memory can answer while the table is being replaced. A server keeps nothing there until the
  // restarted log is older than every open transaction, and other tests share this cluster.
  const logStart = sql`(select xid from nearby.changes order by xid limit 1)`;
  await expect
    .poll(() => valueOf(sql`${logStart} < pg_snapshot_xmin(pg_current_snapshot())`), {
      timeout: 100_000,
    })
    .toBe(true);
  await answers();

  const before = await answers();
  await db.transaction(async (tx) => {
    await nearbyTables.detach(tx);
    expect(await answers()).toEqual(before);
    await nearbyTables.attach(tx);
    expect(await answers()).toEqual(before);
  });
  expect(await answers()).toEqual(before);
  await finishRebuild();
});

it('answers when another release replaces the table in the middle of a request', async () => {
  const before = await answers();
  // The request finds the index ready, and the columns gone only when it reads them.
  await db.execute(sql`delete from nearby.changes`);
  await db.execute(sql`alter table nearby.dogs drop column card, drop column record`);
  expect(await answers()).toEqual(before);
  await beginRebuild();
  await finishRebuild();
});

it('learns a new tag without a rebuild, and keeps one that a later release added', async () => {
  expect(DEFINITION).not.toMatch(/beagle|in-training/);
  const revision = await lastRevision();
  async function startAfterReleaseWith(traits) {
    await db.execute(
      sql.raw(`create or replace function nearby.trait_names() returns text[] language sql
        immutable as $$ select '{${traits.join()}}'::text[] $$`),
    );
    await migrate(db, { derived: nearbyTables });
    return valueOf(sql`nearby.trait_names()`);
  }
  expect(await startAfterReleaseWith(TRAITS.slice(0, -1))).toEqual(TRAITS);
  expect(await startAfterReleaseWith([...TRAITS, 'digs'])).toEqual([...TRAITS, 'digs']);
  expect([await lastRevision(), await valueOf(isIndexReady)]).toEqual([revision, true]);
});

it('lists a dog whose breed and tag only a later release knows', async () => {
  await db
    .update(dogs)
    .set({ breed: 'new-breed', temperament: ['digs'] })
    .where(eq(dogs.id, idOf(0)));
  expect((await ok(viewer.get('/nearby/dogs'))).items[0].breed).toBe('new-breed');
  expect(await pugs()).toHaveLength(3);
});

it('is left as it was by a migration that fails', async () => {
  const folder = await withNextMigration(`update dogs set name = 'Lost'`, 'select 1 / 0');
  await expect(migrate(db, { derived: nearbyTables, folder })).rejects.toThrow();
  expect(await valueOf(isIndexReady)).toBe(true);
  await editLastDog({ name: 'Kept' });
  expect(await pugs()).toEqual(['Rex', 'Rex', 'Kept']);
});

it('shows what a migration changed', async () => {
  const folder = await withNextMigration(`update dogs set name = 'Bo' where breed = 'pug'`);
  await migrate(db, { derived: nearbyTables, folder });
  expect(await pugs()).toEqual(['Bo', 'Bo', 'Bo']);
  await finishRebuild();
  expect(await pugs()).toEqual(['Bo', 'Bo', 'Bo']);
});
