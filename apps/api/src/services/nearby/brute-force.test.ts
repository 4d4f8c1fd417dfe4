import { randomUUID } from 'node:crypto';
import { NEARBY_SORTS, RADII_KM } from '@dos/core/api/nearby';
import { utcToday } from '@dos/core/calendar';
import { fitHints, fitRank } from '@dos/core/dogs/fit';
import { PACES, WALK_TIMES } from '@dos/core/dogs/routine';
import { TEMPERAMENTS } from '@dos/core/dogs/temperament';
import { AGE_BANDS, SEXES, SIZES } from '@dos/core/dogs/traits';
import { passesFilters } from '@dos/core/nearby/search';
import { cellDistance, distanceBand, nearness } from '@dos/core/places/distance';
import { GRID_ROWS, cellAt, cellCentre } from '@dos/core/places/grid';
import { millisecondsInDay } from 'date-fns/constants';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { createClient } from '../../../test/client';
import { ok, startTestServer } from '../../../test/harness';
import { users } from '../../db/schema/account/users';
import { carers } from '../../db/schema/carers';
import { dogs, passes } from '../../db/schema/dogs';
import { friendships } from '../../db/schema/friends';
import { blocks } from '../../db/schema/safety';
import { startSession } from '../account/sessions';

const server = await startTestServer();
afterAll(server.close);
const { db } = server;
const now = server.clock.now();
const daysAgo = (days: number) => new Date(now.getTime() - days * millisecondsInDay);

const BREEDS = ['beagle', 'border-collie', 'mixed'];
const TAGS = ['calm', 'swim', 'reactive'] as const;
const TIMES = [WALK_TIMES[0], WALK_TIMES[3], WALK_TIMES[7]];
const DAYS = ['2028-02-28', '2028-02-29', '2028-03-01', '2029-02-28', '2029-03-01'];
const OWNERS = 12;
const rarely = fc.integer({ min: 0, max: 7 }).map((roll) => roll === 7);
const fixedLength = (length: number) => ({ minLength: length, maxLength: length });

const anchor = fc.record({
  row: fc.oneof(fc.nat(GRID_ROWS - 1), fc.constantFrom(0, 3, 8500, 13_752, 16_300, GRID_ROWS - 1)),
  column: fc.oneof(fc.nat(35_999), fc.constantFrom(0, 2, 18_000, 35_999)),
});
/** In kilometres north and east, often very close, and now and then nowhere. */
const away = fc.oneof(fc.integer({ min: -1, max: 1 }), fc.integer({ min: -11, max: 11 }));
const home = fc.option(fc.tuple(away, away), { freq: 12 });
const ownerIndex = fc.nat(OWNERS - 1);

const someDay = fc.oneof(
  { arbitrary: fc.constant(null), weight: 4 },
  { arbitrary: fc.constantFrom(...DAYS), weight: 1 },
);

const profile = fc.record({
  name: fc.constantFrom('Rex', 'Zoë', 'ZOEY', 'Bjørn', 'Mr. Rex', 'ポチ', 'Two\nlines', '…'),
  breed: fc.constantFrom(...BREEDS),
  secondBreed: fc.constantFrom(null, null, 'beagle'),
  isMix: rarely,
  size: fc.constantFrom(...SIZES),
  sex: fc.constantFrom(...SEXES),
  temperament: fc
    .tuple(
      fc.subarray([...TAGS], { maxLength: 2 }),
      fc.subarray([...TEMPERAMENTS], { maxLength: 4 }),
    )
    .map((lists) => lists.flat()),
  isNeutered: fc.constantFrom(null, true, false),
  inSeasonUntil: someDay,
  meetsDogsFrom: someDay,
  walkTimes: fc.subarray(TIMES),
  pace: fc.constantFrom(null, ...PACES),
  createdAt: fc.constantFrom(0, 0.001, 13.9, 14, 400).map(daysAgo),
  birthDate: fc
    .tuple(
      fc.constantFrom(2015, 2020, 2021, 2025, 2027),
      fc.constantFrom('02-28', '03-01', '03-02', '12-31'),
    )
    .map((parts) => parts.join('-')),
  photoUrls: fc.oneof(
    fc.constant([]),
    fc.uuid().map((name) => [name]),
  ),
  isHidden: rarely,
  hasDied: rarely,
});
const dog = fc.record({ id: fc.uuid({ version: 4 }), owner: ownerIndex, profile });

const otherOwner = fc.integer({ min: 1, max: OWNERS - 1 });
const changeToOthers = fc.oneof(
  fc.record({ kind: fc.constant('move'), owner: otherOwner, home }),
  fc.record({
    kind: fc.constantFrom('suspend', 'reinstate', 'delete', 'purge', 'block', 'be-blocked'),
    owner: otherOwner,
  }),
  fc.record({ kind: fc.constantFrom('befriend', 'be-asked'), owner: otherOwner }),
  fc.record({ kind: fc.constant('rest'), owner: otherOwner, days: fc.constantFrom(0, 89, 90) }),
  fc.record({ kind: fc.constant('add'), owner: otherOwner, profile }),
  fc.record({ kind: fc.constant('edit'), dog: fc.nat(), profile }),
  fc.record({ kind: fc.constantFrom('pass', 'unpass', 'remove'), dog: fc.nat() }),
);
const changeToViewer = fc.oneof(
  fc.record({ kind: fc.constantFrom('move', 'visit'), owner: fc.constant(0), home }),
  fc.record({
    kind: fc.constantFrom('transfer', 'share', 'share-then-revoke'),
    dog: fc.nat(),
    owner: ownerIndex,
  }),
);
const change = fc.oneof({ arbitrary: changeToOthers, weight: 5 }, changeToViewer);

/** Most filters are off, or few searches would find anything. */
const seldom = <Item>(arbitrary: fc.Arbitrary<Item>, off: Item) =>
  fc.oneof({ arbitrary: fc.constant(off), weight: 5 }, arbitrary);
const some = <Item>(values: readonly Item[], maxLength = values.length) =>
  seldom(fc.subarray([...values], { minLength: 1, maxLength }), []);
const filters = fc.record({
  breed: some(BREEDS),
  size: some(SIZES),
  ageBand: some(AGE_BANDS),
  sex: seldom(fc.constantFrom(...SEXES), undefined),
  temperament: some(TAGS, 2),
  anyTag: some(TAGS),
  avoidTag: some(TAGS, 2),
  walkTime: some(TIMES),
  q: seldom(fc.constantFrom('rex', 'ZOE', 'ø', 'e', 'r r', 'チ', 'oli', 'xz'), undefined),
  suits: seldom(fc.constant(true), false),
  hideFriends: fc.boolean(),
  today: fc.constantFrom(...DAYS),
});
const search = fc.record({
  filters,
  sort: fc.constantFrom(...NEARBY_SORTS),
  chosenDog: fc.option(fc.nat(), { freq: 3 }),
  radiusKm: fc.constantFrom(...RADII_KM, 10, 10),
  limit: fc.integer({ min: 2, max: 12 }),
});

const world = fc.record({
  anchor,
  homes: fc.array(home, fixedLength(OWNERS)),
  pack: fc.uniqueArray(dog, { ...fixedLength(50), selector: ({ id }) => id }),
  changes: fc.array(change, fixedLength(14)),
  searches: fc.array(search, fixedLength(5)),
  changesWhilePaging: fc.array(changeToOthers, fixedLength(10)),
});

function cellFor({ row, column }, home) {
  if (!home) return null;
  const cellWidthKm = 1.11 * Math.cos((cellCentre(cellAt(row, 0)).lat * Math.PI) / 180);
  const clampedRow = Math.min(GRID_ROWS - 1, Math.max(0, row + home[0]));
  return cellAt(clampedRow, column + Math.round(home[1] / cellWidthKm));
}

/** Writes straight to the tables, as any feature might, after the server has cached the dogs. */
async function build({ anchor, homes, pack, changes }) {
  await db.delete(users);
  const ids = homes.map(() => randomUUID());
  const [viewerId] = ids;
  await db.insert(users).values(
    ids.map((id, index) => ({
      id,
      cell: cellFor(anchor, index === 0 ? [0, 0] : homes[index]),
      offsetLat: 0,
      offsetLng: 0,
      createdAt: now,
    })),
  );
  await db
    .insert(dogs)
    .values(pack.map(({ id, owner, profile }) => ({ id, ownerId: ids[owner], ...profile })));
  const viewer = createClient(server.app, await startSession(db, viewerId, now));

  async function apply({ kind, owner, dog = 0, home, profile, days }) {
    const [userId, dogId] = [ids[owner], pack[dog % pack.length].id];
    const setUser = (values) => db.update(users).set(values).where(eq(users.id, userId));
    const setDog = (values) => db.update(dogs).set(values).where(eq(dogs.id, dogId));
    const add = (table, values) => db.insert(table).values(values).onConflictDoNothing();
    const block = (blockerId, blockedId) => add(blocks, { blockerId, blockedId, createdAt: now });
    const share = (status) =>
      add(carers, { dogId, userId: viewerId, status, invitedPhone: '', invitedAt: now });
    const link = (status) =>
      add(friendships, { fromUserId: userId, toUserId: viewerId, status, updatedAt: now });
    const steps = {
      move: () => setUser({ cell: cellFor(anchor, home) }),
      visit: () => setUser({ visitingCell: cellFor(anchor, home) }),
      suspend: () => setUser({ suspendedAt: now }),
      reinstate: () => setUser({ suspendedAt: null }),
      delete: () => setUser({ deletedAt: now }),
      purge: () => db.delete(users).where(eq(users.id, userId)),
      rest: () => setUser({ lastUsedOn: utcToday(daysAgo(days)) }),
      block: () => block(viewerId, userId),
      'be-blocked': () => block(userId, viewerId),
      befriend: () => link('accepted'),
      'be-asked': () => link('pending'),
      add: () => add(dogs, { ownerId: userId, ...profile }),
      edit: () => setDog(profile),
      transfer: () => setDog({ ownerId: userId }),
      remove: () => db.delete(dogs).where(eq(dogs.id, dogId)),
      pass: () => add(passes, { userId: viewerId, dogId, createdAt: now }),
      unpass: () => db.delete(passes),
      share: () => share('active'),
      'share-then-revoke': () => share('revoked'),
    };
    await steps[kind]().catch((error) => {
      const isAboutARemovedRow = error.cause?.code === '23503';
      if (!isAboutARemovedRow) throw error;
    });
  }

  for (const [step, change] of changes.entries()) {
    if (step % 5 === 0) await ok(viewer.get('/nearby/dogs?radiusKm=10&limit=50&sort=match'));
    await apply(change);
  }
  return { viewerId, viewer, apply };
}

/** The viewer's own dogs, and all that they may see at any distance, from the plain tables. */
async function readTables(viewerId: string) {
  const people = new Map((await db.select().from(users)).map((user) => [user.id, user]));
  const blocked = (await db.select().from(blocks))
    .flatMap(({ blockerId, blockedId }) => [blockerId, blockedId])
    .filter((id) => id !== viewerId);
  const shared = (await db.select().from(carers).where(eq(carers.status, 'active'))).map(
    ({ dogId }) => dogId,
  );
  const passed = (await db.select().from(passes)).map(({ dogId }) => dogId);
  const friends = (
    await db.select().from(friendships).where(eq(friendships.status, 'accepted'))
  ).map(({ fromUserId }) => fromUserId);
  const origin = people.get(viewerId).visitingCell ?? people.get(viewerId).cell;

  const living = (await db.select().from(dogs).orderBy(dogs.id)).filter(({ ownerId, hasDied }) => {
    const { suspendedAt, deletedAt } = people.get(ownerId);
    return !hasDied && !suspendedAt && !deletedAt && !blocked.includes(ownerId);
  });
  const ownDogs = living.filter(({ id, ownerId }) => ownerId === viewerId || shared.includes(id));
  const visible = living.flatMap((dog) => {
    const { cell, lastUsedOn } = people.get(dog.ownerId);
    if (origin === null || cell === null || lastUsedOn <= utcToday(daysAgo(90))) return [];
    if (dog.isHidden || ownDogs.includes(dog) || passed.includes(dog.id)) return [];
    return {
      ...dog,
      cell,
      near: nearness(origin, cell),
      distanceKm: distanceBand(cellDistance(origin, cell)),
      isNew: dog.createdAt > daysAgo(14),
      friendship: friends.includes(dog.ownerId) ? { state: 'friends' } : null,
    };
  });
  return { ownDogs, visible };
}

/** What a search should find within 10 km, in order, and the query that asks for it. */
function bruteForce({ ownDogs: all, visible }, { filters, sort, chosenDog }) {
  const forDog = chosenDog === null ? undefined : all[chosenDog % all.length];
  const searcher = { ownDogs: forDog ? [forDog] : all, today: filters.today };
  const scoreOf = {
    nearest: () => 0,
    newest: (dog) => -dog.createdAt,
    match: (dog) => fitRank(fitHints(dog, searcher.ownDogs, searcher.today)),
  }[sort];
  const matches = visible
    .filter((dog) => passesFilters(dog, filters, searcher))
    .map((dog) => ({ ...dog, score: scoreOf(dog) }))
    .sort((a, b) => a.score - b.score || a.near - b.near || (a.id < b.id ? -1 : 1));
  const given = Object.entries({ ...filters, forDog: forDog?.id }).filter(([, value]) => value);
  return {
    within: (km: number) => matches.filter(({ distanceKm }) => distanceKm <= km),
    query: String(new URLSearchParams(given)),
  };
}

async function readAllPages(client, path: string) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await ok(client.get(`${path}&cursor=${cursor}`));
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

const summary = (list) =>
  list.map(({ id, ownerId, name, distanceKm, breed, photoUrls, isNew }) =>
    [id, ownerId, name, distanceKm, breed, photoUrls, isNew].join(),
  );

it('agrees with a brute-force search in the list, the counts and the map', async () => {
  const compared = new Map<string, number>();
  const property = fc.asyncProperty(world, async (plan) => {
    const { viewerId, viewer } = await build(plan);
    const tables = await readTables(viewerId);

    for (const search of plan.searches) {
      const { sort, radiusKm, limit } = search;
      const { within, query } = bruteForce(tables, search);
      const expected = within(radiusKm);
      const used = [...new URLSearchParams(query)]
        .filter(([, value]) => value)
        .map(([name]) => name);
      for (const name of [sort, ...used]) {
        compared.set(name, (compared.get(name) ?? 0) + expected.length);
      }

      const listPath = `/nearby/dogs?${query}&sort=${sort}&radiusKm=${radiusKm}&limit=${limit}`;
      expect(summary(await readAllPages(viewer, listPath))).toEqual(summary(expected));

      const counts = await ok(viewer.get(`/nearby/counts?${query}`));
      expect(counts.items).toEqual(
        RADII_KM.map((km) => ({ radiusKm: km, count: within(km).length })),
      );

      const occupied = [...new Set(expected.map(({ cell }) => cell))].sort((a, b) => a - b);
      const map = await ok(viewer.get(`/nearby/cells?${query}&radiusKm=${radiusKm}`));
      expect(map.items).toEqual(
        occupied.map((cell) => {
          const here = expected.filter((dog) => dog.cell === cell);
          const covers = here.flatMap(({ photoUrls }) => photoUrls);
          const photoUrl = covers.length > 0 ? expect.toBeOneOf(covers) : null;
          return { cell, distanceKm: here[0].distanceKm, count: here.length, photoUrl };
        }),
      );

      const tapped = occupied.filter((_, index) => index % 2 === 0);
      const inTapped = await readAllPages(viewer, `${listPath}&cell=${[...tapped, ...tapped]}`);
      expect(summary(inTapped)).toEqual(
        summary(expected.filter(({ cell }) => tapped.includes(cell))),
      );
    }
  });

  await fc.assert(property, { seed: 4, numRuns: 50, endOnFailure: true });
  const options = [...NEARBY_SORTS, 'forDog', ...Object.keys(fc.sample(filters, 1)[0])];
  expect(options.filter((name) => !(compared.get(name) >= 15))).toEqual([]);
});

it('carries on from the last dog shown, in every order, while dogs change between pages', async () => {
  let laterPages = 0;
  const property = fc.asyncProperty(world, fc.constantFrom(...NEARBY_SORTS), async (plan, sort) => {
    const { viewerId, viewer, apply } = await build({ ...plan, changes: [] });
    const search = { sort, chosenDog: null, filters: { today: plan.searches[0].filters.today } };
    let [cursor, last] = ['', null];

    for (const change of plan.changesWhilePaging) {
      const { within, query } = bruteForce(await readTables(viewerId), search);
      const unread = within(10).filter(
        ({ score, near, id }) =>
          !last || (score - last.score || near - last.near || (id > last.id ? 1 : -1)) > 0,
      );
      const page = await ok(
        viewer.get(`/nearby/dogs?${query}&sort=${sort}&radiusKm=10&limit=3&cursor=${cursor}`),
      );
      expect(summary(page.items)).toEqual(summary(unread.slice(0, 3)));
      expect(page.nextCursor !== null).toBe(unread.length > 3);
      if (page.nextCursor === null) break;

      [cursor, last] = [page.nextCursor, unread[2]];
      laterPages++;
      await apply(change);
      // Now and then the very dog that the cursor names goes.
      if (laterPages % 4 === 0) await db.delete(dogs).where(eq(dogs.id, last.id));
    }
  });

  await fc.assert(property, { seed: 5, numRuns: 18, endOnFailure: true });
  expect(laterPages).toBeGreaterThan(80);
});
