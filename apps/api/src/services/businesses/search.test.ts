import { randomUUID } from 'node:crypto';
import { CATEGORIES } from '@dos/core/api/businesses/listings';
import { limits } from '@dos/core/limits';
import { cellDistance, distanceBand } from '@dos/core/places/distance';
import { cellOf, wrapLongitude } from '@dos/core/places/grid';
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { LISTING } from '../../../test/businesses';
import { ok, startTestServer } from '../../../test/harness';
import { businesses } from '../../db/schema/businesses';

const server = await startTestServer();
afterAll(server.close);
const [owner, blockingOwner] = [await server.signUp(), await server.signUp()];

/** Listings at every scale from next door to out of reach, with many sharing a cell. */
function scatterAround({ lat, lng }) {
  const step = fc.integer({ min: -10, max: 10 });
  const scale = fc.constantFrom(0, 0.002, 0.01, 0.05, 0.2);
  const draws = fc.tuple(step, step, scale, fc.constantFrom(...CATEGORIES));
  const stretch = 1 / Math.cos((lat * Math.PI) / 180);
  return fc.sample(draws, { numRuns: 120, seed: 7 }).map(([north, east, degrees, category]) => {
    const position = {
      lat: Math.min(85, lat + north * degrees),
      lng: wrapLongitude(lng + east * degrees * stretch),
    };
    const fields = { id: randomUUID(), ownerId: owner.id, createdAt: new Date() };
    return { ...LISTING, ...fields, ...position, category, cell: cellOf(position) };
  });
}

async function readEveryPage(user, query) {
  const found = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await ok(user.get(`/businesses?${query}${cursor && `&cursor=${cursor}`}`));
    found.push(...page.items.map(({ id, distanceKm }) => ({ id, distanceKm })));
    cursor = page.nextCursor;
  }
  return found;
}

it.each([
  ['in Europe', { lat: 48.14, lng: 11.58 }],
  ['on the date line', { lat: -16.8, lng: 179.99 }],
  ['in the far north', { lat: 84.5, lng: -40 }],
])('pages through the same order as measuring every listing, %s', async (_, at) => {
  const rows = scatterAround(at);
  // Hidden listings fill the index too, and must not cut a page short.
  const hidden = rows.map((row) => ({ ...row, id: randomUUID(), ownerId: blockingOwner.id }));
  await server.db.insert(businesses).values([...rows, ...hidden]);
  const user = await server.signUp({ at });
  await server.block(blockingOwner, user);
  const expected = (category?) =>
    rows
      .map((row) => ({ ...row, distance: cellDistance(cellOf(at), row.cell) }))
      .filter((row) => row.distance <= limits.serviceKm)
      .filter((row) => !category || row.category === category)
      .sort((a, b) => a.distance - b.distance || a.cell - b.cell || (a.id < b.id ? -1 : 1))
      .map(({ id, distance }) => ({ id, distanceKm: distanceBand(distance) }));

  expect(expected().length).toBeLessThan(rows.length);
  expect(expected().at(-1).distanceKm).toBeGreaterThan(150);
  expect(await readEveryPage(user, 'limit=7')).toEqual(expected());
  expect(await readEveryPage(user, 'limit=3&category=vet')).toEqual(expected('vet'));
});

it('is empty without an area, and refuses a made-up cursor', async () => {
  const newcomer = await server.signUp({ at: null });
  expect(await ok(newcomer.get('/businesses'))).toEqual({ items: [], nextCursor: null });
  expect((await owner.get('/businesses?cursor=nonsense')).body.fields).toHaveProperty('cursor');
});
