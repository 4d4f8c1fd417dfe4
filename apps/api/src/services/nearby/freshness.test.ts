import { cellOf } from '@dos/core/location/grid';
import { eq, sql } from 'drizzle-orm';
import { afterAll, expect, it } from 'vitest';
import { addDog, ok, startTestServer } from '../../../test/harness';
import { postgresUrl } from '../../../test/storage';
import { dogs } from '../../db/schema/dogs';
import { MOST_CHANGES, changedStrips, trimChanges } from './changes';
import { Matcher } from './filters';
import { countInCell, findInCell } from './search';
import { authenticateSeeker } from './seeker';
import { stripOf } from './strip';

const server = await startTestServer();
afterAll(server.close);
const { db } = server;

const anyDog = new Matcher({ breed: [], size: [], ageBand: [], temperament: [] }, new Date());
let streets = 0;

/** An owner and a viewer far from all others, and a dog that the server has cached. */
async function street() {
  const at = { lat: 10 + streets++, lng: 10 };
  const [owner, viewer] = [await server.signUp({ at }), await server.signUp({ at })];
  const dog = await addDog(owner);
  const names = async () => (await ok(viewer.get('/nearby/dogs'))).items.map(({ name }) => name);
  expect(await names()).toEqual(['Rex']);
  const edit = (changes, tx = db) => tx.update(dogs).set(changes).where(eq(dogs.id, dog.id));
  return { cell: cellOf(at), owner, viewer, names, edit };
}

const logChangesElsewhere = (count: number) =>
  db.execute(sql`insert into nearby.changes (strip) select generate_series(1, ${count}::int)`);

async function find({ strips, ties }, cell) {
  const found = [];
  await strips.walk([cell], anyDog, (strip) => {
    found.push(...findInCell(strip, cell, { matcher: anyDog, ties }, 50));
    expect(countInCell(strip, cell, { matcher: anyDog, ties })).toBe(found.length);
  });
  return found;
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
  await logChangesElsewhere(MOST_CHANGES + 1);
  // On PostgreSQL, another test's open transaction can hold the cut back.
  await expect
    .poll(
      async () => {
        await trimChanges(db);
        return (await db.execute(sql`select from nearby.changes where strip = ${stripOf(cell)}`))
          .rows;
      },
      { timeout: 60_000 },
    )
    .toEqual([]);
  // With one row left, only the log's reach can tell that something is missing.
  await db.execute(sql`delete from nearby.changes where strip > 1`);
  expect(await names()).toEqual(['Max']);
});

it('trusts nothing from before the database restarted', () => {
  const bookmark = { snapshot: '7:7:', databaseStart: 'Monday' };
  const changes = { bookmark, isUnbroken: true, strips: [3] };
  expect(changedStrips(bookmark, changes)).toEqual([3]);
  expect(changedStrips({ ...bookmark, databaseStart: 'Sunday' }, changes)).toBeNull();
});

it('does not keep a strip that changed while it was loading', async () => {
  const { cell, viewer, edit } = await street();
  const seeker = await authenticateSeeker(db, viewer.token);
  seeker.strips.clear();
  const whileLoading = find(seeker, cell);
  seeker.strips.forget([stripOf(cell)]);
  expect(await whileLoading).toHaveLength(1);

  await edit({ isHidden: true });
  expect(await find(seeker, cell)).toEqual([]);
});

it('keeps out a dog that a blocked owner adds in the middle of a request', async () => {
  const { cell, owner, viewer } = await street();
  await server.block(owner, viewer);
  const seeker = await authenticateSeeker(db, viewer.token);
  await addDog(owner);
  seeker.strips.clear();
  expect(await find(seeker, cell)).toEqual([]);
});

it.each(['hidden', 'moved', 'handed over'])(
  'shows no card for a dog %s once found',
  async (how) => {
    const { cell, owner, viewer, edit } = await street();
    await addDog(owner, {
      name: 'Last',
      id: `ffffffff-ffff-4fff-8fff-${String(streets).padStart(12, '0')}`,
    });
    const seeker = await authenticateSeeker(db, viewer.token);
    const found = await find(seeker, cell);
    seeker.cards.clear();

    if (how === 'moved') await ok(owner.patch('/me', { approxLat: -40, approxLng: 10 }));
    else await edit(how === 'hidden' ? { isHidden: true } : { ownerId: viewer.id });
    const cards = await seeker.cards.read(found);
    expect(cards.map((card) => card && JSON.parse(card.json).name)).toEqual([
      undefined,
      how === 'moved' ? undefined : 'Last',
    ]);
  },
);
