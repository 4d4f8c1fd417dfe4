import { nearbyApi } from '@dos/core/api/nearby';
import { cellOf } from '@dos/core/places/grid';
import { eq, sql } from 'drizzle-orm';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';
import { DOG, addDog, ok, startTestServer } from '../../../../test/harness';
import { postgresUrl } from '../../../../test/storage';
import { users } from '../../../db/schema/account/users';
import { dogs } from '../../../db/schema/dogs';
import { MOST_CHANGES, changesSince, trimChanges } from './changes';
import { MOST_LOGGED_DOGS } from './definition';
import { Matcher } from './matcher';
import { orderFor } from './orders';
import { readPage } from './page';
import { nearbyTables } from './rebuild';
import { AT } from './record';
import { findBest } from './search';
import { stripOf } from './strip';
import { authenticateWithView } from './view';
import { warmUpNearby } from './warm-up';

const server = await startTestServer();
afterAll(server.close);
const { db } = server;

let streets = 0;

/** An owner and a viewer far from all others, and a dog that the server has cached. */
async function street() {
  const at = { lat: 10 + streets++, lng: 10 };
  const [owner, viewer] = [await server.signUp({ at }), await server.signUp({ at })];
  const dog = await addDog(owner);
  const names = async () => (await ok(viewer.get('/nearby/dogs'))).items.map(({ name }) => name);
  expect(await names()).toEqual(['Rex']);
  const edit = (changes, tx = db) => tx.update(dogs).set(changes).where(eq(dogs.id, dog.id));
  return { at, cell: cellOf(at), owner, viewer, names, edit };
}

const editUser = ({ id }, changes) => db.update(users).set(changes).where(eq(users.id, id));

const logChangesElsewhere = (count: number) =>
  db.execute(sql`insert into nearby.changes (strip) select generate_series(1, ${count}::int)`);

function find({ strips, relations }, cell) {
  const matcher = new Matcher(nearbyApi.counts.query.parse({}), relations, server.clock.now());
  const order = orderFor('nearest', matcher);
  return findBest(strips, { cells: [cell], matcher, order, after: null, most: 50 });
}

it.runIf(postgresUrl)('sees a change that commits after later ones were seen', async () => {
  const [slow, quick] = [await street(), await street()];
  await db.transaction(async (tx) => {
    await slow.edit({ isHidden: true }, tx);
    await quick.edit({ name: 'Max' });
    expect([await quick.names(), await slow.names()]).toEqual([['Max'], ['Rex']]);
  });
  expect(await slow.names()).toEqual([]);
});

it('sees a change behind more changes than one request reads', async () => {
  const { names, edit } = await street();
  await logChangesElsewhere(MOST_CHANGES);
  await edit({ name: 'Max' });
  expect(await names()).toEqual(['Max']);
});

it('sees a change that has since been trimmed from the log', async () => {
  const { cell, names, edit } = await street();
  await edit({ name: 'Max' });
  // On PostgreSQL, another test's open transaction can hold the cut back.
  await vi.waitFor(async () => {
    await trimChanges(db);
    const logged = await db.execute(sql`select from nearby.changes where strip = ${stripOf(cell)}`);
    expect(logged.rows).toEqual([]);
  }, 60_000);
  expect(await names()).toEqual(['Max']);
});

it.runIf(postgresUrl)('trims nothing above an open transaction', async () => {
  const { edit } = await street();
  await db.transaction(async (tx) => {
    await edit({ name: 'Max' }, tx);
    await trimChanges(db);
    await trimChanges(db);
    const { rows } = await tx.execute(sql`
      select min(xid::text::bigint) < pg_current_xact_id()::text::bigint as reaches from nearby.changes
      where xid <> pg_current_xact_id()`);
    expect(rows).toEqual([{ reaches: true }]);
  });
});

it('forgets the dogs of a table that was truncated', async () => {
  const { names } = await street();
  await db.execute(sql`truncate dogs cascade`);
  expect(await names()).toEqual([]);
});

it('reads past an index that another release built, and mixes up no cards after a rebuild', async () => {
  const [{ cell, viewer, names, edit }] = [await street(), await street()];
  const { view } = await authenticateWithView(db, viewer.token);
  const [{ strip, index }] = await find(view, cell);
  await db.execute(sql`comment on schema nearby is 'another release'`);
  await edit({ name: 'Max' });
  await db.execute(sql`update nearby.dogs set card = 'unreadable'`);
  expect(await names()).toEqual(['Max']);

  await db.transaction(nearbyTables.attach);
  expect(await names()).toEqual(['Max']);
  const reused = sql`select from nearby.dogs where revision <= ${strip.numberAt(AT.revision, index)}`;
  expect((await db.execute(reused)).rows).toEqual([]);
});

it('lists a dog once when its owner moves in the middle of a request', async () => {
  const { at, owner, viewer } = await street();
  const { view } = await authenticateWithView(db, viewer.token);
  await ok(owner.patch('/me', { approxLat: at.lat + 0.06, approxLng: at.lng }));
  const query = nearbyApi.dogs.query.parse({ radiusKm: 10 });
  const { bytes } = await readPage(server.context, view, query);
  expect(JSON.parse(bytes).items).toMatchObject([{ name: 'Rex' }]);
});

it('trusts nothing from before the database restarted', () => {
  const bookmark = { snapshot: '7:7:', databaseStart: 'Monday' };
  const log = { bookmark, isUnbroken: true, changes: [[3, null]] };
  expect(changesSince(bookmark, log)).toEqual([[3, null]]);
  expect(changesSince({ ...bookmark, databaseStart: 'Sunday' }, log)).toBeNull();
});

it.each([
  ['its strip changed', (strips, cell) => strips.apply([[stripOf(cell), null]])],
  ['all was forgotten', (strips) => strips.clear()],
])('does not keep a strip that was loading when %s', async (_, drop) => {
  const { cell, viewer, edit } = await street();
  const { view } = await authenticateWithView(db, viewer.token);
  view.strips.clear();
  const whileLoading = find(view, cell);
  drop(view.strips, cell);
  expect(await whileLoading).toHaveLength(1);

  await edit({ isHidden: true });
  expect(await find(view, cell)).toEqual([]);
});

it('reads only the changed dogs again, unless one statement changes many', async () => {
  const { owner, viewer, names, edit } = await street();
  const { strips } = (await authenticateWithView(db, viewer.token)).view;
  const wholeReads = vi.spyOn(strips.reader, 'strips');
  onTestFinished(() => wholeReads.mockRestore());

  await edit({ name: 'Max' });
  await addDog(owner, { id: '00000000-0000-4000-8000-000000000001', name: 'Ada' });
  expect(await names()).toEqual(['Ada', 'Max']);
  await edit({ isHidden: true });
  expect(await names()).toEqual(['Ada']);
  expect(wholeReads).not.toHaveBeenCalled();

  const dog = { ...DOG, ownerId: owner.id, createdAt: server.clock.now() };
  await db.insert(dogs).values(Array.from({ length: MOST_LOGGED_DOGS + 1 }, () => dog));
  expect(await names()).toHaveLength(20);
  expect(wholeReads).toHaveBeenCalledOnce();
});

it('applies a change to a strip that is still loading', async () => {
  const { cell, viewer, names, edit } = await street();
  const { view } = await authenticateWithView(db, viewer.token);
  const before = await view.strips.reader.strips([stripOf(cell)]);
  let finishLoad;
  const slowLoad = new Promise((resolve) => (finishLoad = () => resolve(before)));
  const load = vi.spyOn(view.strips.reader, 'strips').mockReturnValueOnce(slowLoad);
  onTestFinished(() => load.mockRestore());
  view.strips.clear();
  const whileLoading = find(view, cell);

  await edit({ isHidden: true });
  await authenticateWithView(db, viewer.token);
  finishLoad();
  expect(await whileLoading).toHaveLength(1);
  expect([await find(view, cell), await names()]).toEqual([[], []]);
});

it('loads a strip anew after its changed dogs could not be read', async () => {
  const { viewer, names, edit } = await street();
  const { strips } = (await authenticateWithView(db, viewer.token)).view;
  const read = vi.spyOn(strips.reader, 'dogs').mockRejectedValueOnce(new Error('Lost'));
  onTestFinished(() => read.mockRestore());
  await edit({ name: 'Max' });
  await authenticateWithView(db, viewer.token);
  expect(await names()).toEqual(['Max']);
});

it('has the dogs in memory once it has warmed up', async () => {
  const { cell, viewer } = await street();
  const { view } = await authenticateWithView(db, viewer.token);
  view.strips.clear();
  await warmUpNearby(db);
  const wholeReads = vi.spyOn(view.strips.reader, 'strips');
  onTestFinished(() => wholeReads.mockRestore());
  expect(await find(view, cell)).toHaveLength(1);
  expect(wholeReads).not.toHaveBeenCalled();
});

it('keeps out a dog that a blocked owner adds in the middle of a request', async () => {
  const { cell, owner, viewer } = await street();
  await server.block(owner, viewer);
  const { view } = await authenticateWithView(db, viewer.token);
  await addDog(owner);
  view.strips.clear();
  expect(await find(view, cell)).toEqual([]);
});

it.each([
  { how: 'hidden', change: ({ edit }) => edit({ isHidden: true }), left: ['Max'] },
  { how: 'handed over', change: ({ edit, viewer }) => edit({ ownerId: viewer.id }), left: ['Max'] },
  { how: 'moved', change: ({ owner }) => editUser(owner, { cell: 1 }), left: [] },
  {
    how: 'suspended',
    change: ({ owner }) => editUser(owner, { suspendedAt: new Date() }),
    left: [],
  },
])('gives no card for a dog that is $how once found', async ({ change, left }) => {
  const here = await street();
  await addDog(here.owner, { name: 'Max' });
  const { view } = await authenticateWithView(db, here.viewer.token);
  const found = await find(view, here.cell);
  view.cards.clear();

  await change(here);
  const cards = await view.cards.read(found);
  expect(cards.map(({ json }) => JSON.parse(json).name)).toEqual(left);
});
