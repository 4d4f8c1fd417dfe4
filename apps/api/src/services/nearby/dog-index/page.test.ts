import { cellAt, cellCentre } from '@dos/core/places/grid';
import { afterAll, expect, it } from 'vitest';
import { createClient } from '../../../../test/client';
import { DOG, addDog, ok, startTestServer } from '../../../../test/harness';
import { dogs } from '../../../db/schema/dogs';
import { STRIP_CELLS } from './rows';

const server = await startTestServer();
afterAll(server.close);

const idsOf = ({ items }) => items.map(({ id }) => id);

it('shows each of 45 dogs in one cell once, while more are added between pages', async () => {
  const at = { lat: 10, lng: 10 };
  const ids: string[] = [];
  for (let owners = 0; owners < 3; owners++) {
    const owner = await server.signUp({ at });
    for (let count = 0; count < 15; count++) ids.push((await addDog(owner)).id);
  }
  const [viewer, newcomer] = [await server.signUp({ at }), await server.signUp({ at })];

  const first = await ok(viewer.get('/nearby/dogs'));
  await addDog(newcomer, { id: '00000000-0000-4000-8000-000000000000' });
  const second = await ok(viewer.get(`/nearby/dogs?cursor=${first.nextCursor}`));
  const late = await addDog(newcomer, { id: 'ffffffff-ffff-4fff-8fff-ffffffffffff' });
  const third = await ok(viewer.get(`/nearby/dogs?cursor=${second.nextCursor}`));

  expect([first, second, third].map(({ items }) => items.length)).toEqual([20, 20, 6]);
  expect([first, second, third].flatMap(idsOf).sort()).toEqual([...ids, late.id].sort());
  expect(third.nextCursor).toBeNull();
});

it('shows a neighbour 400 m away as within 1 km, and never their position', async () => {
  const device = { lat: 20.0049, lng: 20.0031 };
  const owner = await server.signUp({ at: device });
  const viewer = await server.signUp({ at: { lat: device.lat + 0.0036, lng: device.lng } });
  await addDog(owner);

  const [card] = (await ok(viewer.get('/nearby/dogs?radiusKm=1'))).items;
  const { approxLat, approxLng } = await ok(owner.get('/me'));
  expect(card).toMatchObject({ ownerId: owner.id, distanceKm: 1, approxLat, approxLng });
  expect([card.approxLat, card.approxLng]).not.toContain(device.lat);
  expect(JSON.stringify(card)).not.toContain(owner.phone);
});

it('reflects every change on the very next request', async () => {
  const at = { lat: 30, lng: 30 };
  const [owner, viewer] = [await server.signUp({ at }), await server.signUp({ at })];
  const { id } = await addDog(owner);
  const cards = async () => (await ok(viewer.get('/nearby/dogs'))).items;
  expect(await cards()).toMatchObject([{ id, isFavourite: false, friendship: null }]);

  await ok(owner.patch('/me', { displayName: 'Zoë 犬' }));
  await ok(owner.patch(`/dogs/${id}`, { notes: 'Says "hi"\n\\ é 🐕' }));
  await ok(viewer.put(`/favourites/${id}`));
  await server.befriend(viewer, owner);
  const profile = await ok(viewer.get(`/dogs/${id}`));
  expect(await cards()).toEqual([
    { ...profile, livesWith: undefined, isPassed: undefined, isNew: true },
  ]);
  expect(await cards()).toMatchObject([
    {
      owner: { displayName: 'Zoë 犬' },
      notes: 'Says "hi"\n\\ é 🐕',
      isFavourite: true,
      friendship: { state: 'friends' },
    },
  ]);

  await ok(owner.patch('/me', { approxLat: 31, approxLng: 30 }));
  expect(await cards()).toEqual([]);
  await ok(viewer.patch('/me', { approxLat: 31, approxLng: 30 }));
  expect(await cards()).toHaveLength(1);
  await ok(owner.patch(`/dogs/${id}`, { isHidden: true }));
  expect(await cards()).toEqual([]);
});

it('is empty for someone without an area, and refuses a made-up cursor', async () => {
  expect(idsOf(await ok((await server.signUp({ at: null })).get('/nearby/dogs')))).toEqual([]);
  const viewer = await server.signUp();
  expect((await viewer.get('/nearby/dogs?cursor=made-up')).body.fields).toHaveProperty('cursor');
});

it('finds a rare breed in each cell of a crowded strip, and across its edges', async () => {
  const middle = 100 * STRIP_CELLS;
  const ownersAt = [-2, -1, 0, 1].map((step) => cellCentre(cellAt(12_500, middle + step)));
  const pugs: string[] = [];
  for (const [index, at] of ownersAt.entries()) {
    const owner = await server.signUp({ at });
    const beagle = { ...DOG, ownerId: owner.id, createdAt: server.clock.now() };
    await server.db.insert(dogs).values(Array.from({ length: 150 }, () => beagle));
    if (index === 0) continue;
    const [pug] = await server.db
      .insert(dogs)
      .values({ ...beagle, breed: 'pug' })
      .returning();
    pugs.push(pug.id);
  }
  const viewer = await server.signUp({ at: ownersAt[1] });

  expect(idsOf(await ok(viewer.get('/nearby/dogs?breed=pug')))).toEqual(pugs);
  const { items } = await ok(viewer.get('/nearby/cells?breed=pug,beagle'));
  expect(items.map(({ count }) => count)).toEqual([150, 151, 151, 151]);
});

it('answers each of many requests that arrive together for its own viewer', async () => {
  const at = { lat: -20, lng: 40 };
  const owners = await Promise.all([0, 1, 2].map(() => server.signUp({ at })));
  const [first, second, third] = await Promise.all(owners.map((owner) => addDog(owner)));
  await server.block(owners[0], owners[1]);
  await ok(owners[2].put(`/favourites/${first.id}`));
  const clients = [owners[0], createClient(server.app, 'made-up'), owners[1], owners[2], owners[0]];

  const lists = await Promise.all(clients.map((client) => client.get('/nearby/dogs')));
  const hearts = ({ items }) => Object.fromEntries(items.map((dog) => [dog.id, dog.isFavourite]));
  expect(lists.map(({ body }) => body.code ?? hearts(body))).toEqual([
    { [third.id]: false },
    'unauthenticated',
    { [third.id]: false },
    { [first.id]: true, [second.id]: false },
    { [third.id]: false },
  ]);
  const accounts = await Promise.all(clients.map((client) => client.get('/me')));
  expect(accounts.map(({ body }) => body.id)).toEqual(clients.map(({ id }) => id));
});
