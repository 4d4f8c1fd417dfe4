import { randomUUID } from 'node:crypto';
import { RADII_KM } from '@dos/core/api/nearby';
import { AGE_BANDS, AGE_BAND_YEARS, SEXES, SIZES } from '@dos/core/dogs/traits';
import { cellDistance, distanceBand } from '@dos/core/places/distance';
import { GRID_ROWS, cellAt, cellCentre } from '@dos/core/places/grid';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { createClient, type Client } from '../../../test/client';
import { ok, startTestServer } from '../../../test/harness';
import { users } from '../../db/schema/account/users';
import { carers } from '../../db/schema/carers';
import { dogs } from '../../db/schema/dogs';
import { blocks } from '../../db/schema/safety';
import { startSession } from '../account/sessions';

const server = await startTestServer();
afterAll(server.close);
const { db } = server;
const now = server.clock.now();

const BREEDS = ['beagle', 'border-collie', 'mixed'];
const TAGS = ['calm', 'swim', 'in-training'] as const;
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

const profile = fc.record({
  breed: fc.constantFrom(...BREEDS),
  size: fc.constantFrom(...SIZES),
  sex: fc.constantFrom(...SEXES),
  temperament: fc.subarray([...TAGS]),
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
});
const dog = fc.record({ id: fc.uuid({ version: 4 }), owner: ownerIndex, profile });

const change = fc.oneof(
  fc.record({ kind: fc.constant('move'), owner: ownerIndex, home }),
  fc.record({
    kind: fc.constantFrom('suspend', 'reinstate', 'delete', 'purge', 'block', 'be-blocked'),
    owner: fc.integer({ min: 1, max: OWNERS - 1 }),
  }),
  fc.record({ kind: fc.constant('edit'), dog: fc.nat(), profile }),
  fc.record({
    kind: fc.constantFrom('transfer', 'remove', 'share', 'share-then-revoke'),
    dog: fc.nat(),
    owner: ownerIndex,
  }),
);

const sometimes = <Item>(values: readonly Item[]) =>
  fc.oneof(fc.constant([]), fc.subarray([...values]));
const filters = fc.record({
  breed: sometimes(BREEDS),
  size: sometimes(SIZES),
  ageBand: sometimes(AGE_BANDS),
  sex: fc.constantFrom([], [], ['male'], ['female']),
  temperament: fc.oneof(fc.constant([]), fc.subarray([...TAGS], { maxLength: 2 })),
  today: fc.constantFrom('2028-02-28', '2028-02-29', '2028-03-01', '2029-02-28', '2029-03-01'),
});
const NO_FILTERS = {
  breed: [],
  size: [],
  ageBand: [],
  sex: [],
  temperament: [],
  today: '2028-03-01',
};
const search = fc.record({
  filters: fc.oneof(fc.constant(NO_FILTERS), filters, filters),
  radiusKm: fc.constantFrom(...RADII_KM, 10),
  limit: fc.integer({ min: 2, max: 20 }),
});

const world = fc.record({
  anchor,
  homes: fc.array(home, fixedLength(OWNERS)),
  pack: fc.uniqueArray(dog, { ...fixedLength(50), selector: ({ id }) => id }),
  changes: fc.array(change, fixedLength(14)),
  searches: fc.array(search, fixedLength(4)),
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
  await db.insert(dogs).values(
    pack.map(({ id, owner, profile }) => ({
      id,
      ownerId: ids[owner],
      name: 'Rex',
      createdAt: now,
      ...profile,
    })),
  );

  const viewer = createClient(server.app, await startSession(db, viewerId, now));

  for (const [step, { kind, owner, dog = 0, home, profile }] of changes.entries()) {
    if (step % 5 === 0) await ok(viewer.get('/nearby/dogs?radiusKm=10&limit=50'));
    const [userId, dogId] = [ids[owner], pack[dog % pack.length].id];
    const setUser = (values) => db.update(users).set(values).where(eq(users.id, userId));
    const setDog = (values) => db.update(dogs).set(values).where(eq(dogs.id, dogId));
    const block = (blockerId, blockedId) =>
      db.insert(blocks).values({ blockerId, blockedId, createdAt: now }).onConflictDoNothing();
    const share = (status) =>
      db
        .insert(carers)
        .values({ dogId, userId: viewerId, status, invitedPhone: '', invitedAt: now })
        .onConflictDoNothing();
    const steps = {
      move: () => setUser({ cell: cellFor(anchor, home) }),
      suspend: () => setUser({ suspendedAt: now }),
      reinstate: () => setUser({ suspendedAt: null }),
      delete: () => setUser({ deletedAt: now }),
      purge: () => db.delete(users).where(eq(users.id, userId)),
      block: () => block(viewerId, userId),
      'be-blocked': () => block(userId, viewerId),
      edit: () => setDog(profile),
      transfer: () => setDog({ ownerId: userId }),
      remove: () => db.delete(dogs).where(eq(dogs.id, dogId)),
      share: () => share('active'),
      'share-then-revoke': () => share('revoked'),
    };
    await steps[kind]().catch((error) => {
      const isAboutARemovedRow = error.cause?.code === '23503';
      if (!isAboutARemovedRow) throw error;
    });
  }
  return { viewerId, viewer };
}

/** Every dog that the viewer may see, at any distance, worked out from the plain tables. */
async function visibleDogs(viewerId: string) {
  const people = new Map((await db.select().from(users)).map((user) => [user.id, user]));
  const blocked = (await db.select().from(blocks)).flatMap(({ blockerId, blockedId }) => [
    blockerId,
    blockedId,
  ]);
  const caredFor = (await db.select().from(carers)).filter(({ status }) => status === 'active');
  const origin = people.get(viewerId).cell;
  return (await db.select().from(dogs)).flatMap((dog) => {
    const { id, cell, suspendedAt, deletedAt } = people.get(dog.ownerId);
    if (origin === null || cell === null || suspendedAt || deletedAt || dog.isHidden) return [];
    if (id === viewerId || blocked.includes(id) || caredFor.some(({ dogId }) => dogId === dog.id))
      return [];
    const distance = cellDistance(origin, cell);
    return { ...dog, cell, distance, distanceKm: distanceBand(distance) };
  });
}

function matches(dog, { breed, size, sex, ageBand, temperament, today }) {
  const hadBirthday = today.slice(5) >= dog.birthDate.slice(5);
  const years = parseInt(today) - parseInt(dog.birthDate) - (hadBirthday ? 0 : 1);
  const band = AGE_BANDS.findLast((name) => years >= AGE_BAND_YEARS[name].from);
  const allows = (wanted, value) => wanted.length === 0 || wanted.includes(value);
  return (
    allows(breed, dog.breed) &&
    allows(size, dog.size) &&
    allows(sex, dog.sex) &&
    allows(ageBand, band) &&
    temperament.every((tag) => dog.temperament.includes(tag))
  );
}

async function readAllPages(client: Client, path: string) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await ok(client.get(`${path}&cursor=${cursor}`));
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

const summary = (list) =>
  list
    .map(({ id, ownerId, distanceKm, breed, photoUrls }) =>
      [id, ownerId, distanceKm, breed, photoUrls].join(),
    )
    .sort();

it('agrees with a brute-force search in the list, the counts and the map', async () => {
  let dogsCompared = 0;
  const property = fc.asyncProperty(world, async (plan) => {
    const { viewerId, viewer } = await build(plan);
    const visible = await visibleDogs(viewerId);

    for (const { filters, radiusKm, limit } of plan.searches) {
      const given = Object.entries(filters).filter(([, value]) => value.length > 0);
      const query = given.map(([name, value]) => `${name}=${value}`).join('&');
      const within = (km: number) =>
        visible.filter((dog) => dog.distanceKm <= km && matches(dog, filters));
      const expected = within(radiusKm);
      dogsCompared += expected.length;

      const listPath = `/nearby/dogs?${query}&radiusKm=${radiusKm}&limit=${limit}`;
      const listed = await readAllPages(viewer, listPath);
      expect(summary(listed)).toEqual(summary(expected));
      const metres = listed.map(({ id }) =>
        Math.round(expected.find((dog) => dog.id === id).distance * 1000),
      );
      expect(metres).toEqual(metres.toSorted((a, b) => a - b));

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

  await fc.assert(property, {
    seed: 4,
    numRuns: 40,
    endOnFailure: true,
  });
  expect(dogsCompared).toBeGreaterThan(400);
});
