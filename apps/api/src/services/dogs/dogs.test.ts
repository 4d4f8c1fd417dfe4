import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it } from 'vitest';
import { DOG, addDog, ok, startTestServer, uploadPhoto } from '../../../test/harness';

const server = await startTestServer();
afterAll(server.close);

async function sharedDog(fields = {}) {
  const [owner, coCarer] = [await server.signUp(), await server.signUp()];
  const dog = await addDog(owner, fields);
  await server.addCoCarer(dog.id, coCarer);
  return { owner, coCarer, path: `/dogs/${dog.id}` };
}

describe('adding a dog', () => {
  it('shows it in My dogs, and to a neighbour without the private fields', async () => {
    const owner = await server.signUp({ name: 'Sam', at: { lat: 48.137, lng: 11.575 } });
    const neighbour = await server.signUp({ at: { lat: 48.1406, lng: 11.575 } });
    const photoUrls = [await uploadPhoto(owner), await uploadPhoto(owner)];
    const dog = await addDog(owner, {
      photoUrls,
      temperament: ['calm'],
      coverFocus: { x: 0.2, y: 0.3 },
    });

    expect(dog).toMatchObject({ ...DOG, photoUrls, role: 'owner', coverFocus: { x: 0.2, y: 0.3 } });
    expect((await ok(owner.get('/me/dogs'))).items).toEqual([dog]);
    const { livesWith, isPassed, ...seen } = await ok(neighbour.get(`/dogs/${dog.id}`));
    expect({ livesWith, isPassed }).toEqual({ livesWith: [], isPassed: false });
    expect(seen).toMatchObject({
      name: 'Rex',
      distanceKm: 1,
      isFavourite: false,
      friendship: null,
    });
    expect(seen.owner).toEqual({ id: owner.id, displayName: 'Sam', avatarUrl: null });
    expect(seen).not.toHaveProperty('createdAt');
    expect((await ok(neighbour.get('/nearby/dogs'))).items).toEqual([{ ...seen, isNew: true }]);
    expect((await ok(neighbour.get('/nearby/cells'))).items).toMatchObject([
      { count: 1, photoUrl: photoUrls[0] },
    ]);
  });

  it('makes one dog of repeated saves, keeping the latest edit', async () => {
    const owner = await server.signUp();
    const id = randomUUID();
    await Promise.all([addDog(owner, { id }), addDog(owner, { id })]);
    await addDog(owner, { id, name: 'Rexy' });
    expect((await ok(owner.get('/me/dogs'))).items).toMatchObject([{ id, name: 'Rexy' }]);
  });

  it("refuses someone else's id without showing or changing their dog", async () => {
    const [owner, other] = [await server.signUp(), await server.signUp()];
    const dog = await addDog(owner, { name: 'Secret', isHidden: true });
    const { status, body } = await other.post('/dogs', { ...DOG, id: dog.id });
    expect([status, body]).toEqual([409, { code: 'conflict', message: 'That id cannot be used.' }]);
    expect(await ok(owner.get(`/dogs/${dog.id}`))).toEqual(dog);
  });

  it('stops at 20 under parallel requests', async () => {
    const owner = await server.signUp();
    const replies = await Promise.all(Array.from({ length: 23 }, () => owner.post('/dogs', DOG)));
    const refused = replies.filter(({ status }) => status !== 200);
    expect(refused.map(({ body }) => body.message)).toEqual(
      Array(3).fill('An account can have 20 dogs at most.'),
    );
  });

  it('names each field at fault', async () => {
    const owner = await server.signUp();
    const { status, body } = await owner.post('/dogs', {
      ...DOG,
      name: ' ',
      breed: 'dragon',
      notes: 'a\0b',
      temperament: ['calm', 'energetic'],
    });
    expect(status).toBe(400);
    expect(Object.keys(body.fields).sort()).toEqual(['breed', 'name', 'notes', 'temperament']);
  });

  it('accepts a birth date that is today somewhere, and no later one', async () => {
    server.clock.set('2030-03-10T11:00:00Z');
    const owner = await server.signUp();
    await addDog(owner, { birthDate: '2030-03-11' });
    const { body } = await owner.post('/dogs', { ...DOG, birthDate: '2030-03-12' });
    expect(body.fields.birthDate).toMatch(/future/);
  });
});

describe('editing a dog', () => {
  it("keeps two carers' edits to different fields", async () => {
    const { owner, coCarer, path } = await sharedDog();
    await Promise.all([
      ok(owner.patch(path, { name: 'Max' })),
      ok(coCarer.patch(path, { notes: 'Shy' })),
    ]);
    expect(await ok(coCarer.patch(path, {}))).toMatchObject({
      name: 'Max',
      notes: 'Shy',
      role: 'cocarer',
      isShared: true,
    });
  });

  it('keeps free text only while the breed is "other"', async () => {
    const { owner, path } = await sharedDog({ breed: 'other', breedOther: 'Village dog' });
    expect((await ok(owner.patch(path, { name: 'Max' }))).breedOther).toBe('Village dog');
    expect((await ok(owner.patch(path, { breed: 'beagle' }))).breedOther).toBe('');
  });

  it("merges two carers' photo changes", async () => {
    const { owner, coCarer, path } = await sharedDog();
    const [a, b, c] = [
      await uploadPhoto(owner),
      await uploadPhoto(owner),
      await uploadPhoto(owner),
    ];
    const d = await uploadPhoto(coCarer);
    const basePhotoUrls = [a, b];
    await ok(owner.patch(path, { photoUrls: basePhotoUrls }));

    await ok(
      owner.patch(path, { basePhotoUrls, photoUrls: [b, c], coverFocus: { x: 0.1, y: 0.1 } }),
    );
    const merged = await ok(
      coCarer.patch(path, { basePhotoUrls, photoUrls: [a, b, d], coverFocus: { x: 0.9, y: 0.9 } }),
    );
    expect(merged).toMatchObject({ photoUrls: [b, c, d], coverFocus: { x: 0.1, y: 0.1 } });
  });

  it('refuses a merge that would pass ten photos, and drops none', async () => {
    const { owner, coCarer, path } = await sharedDog();
    const photoUrls = await Promise.all(Array.from({ length: 10 }, () => uploadPhoto(owner)));
    await ok(owner.patch(path, { photoUrls }));
    const { body } = await coCarer.patch(path, {
      basePhotoUrls: [],
      photoUrls: [await uploadPhoto(coCarer)],
    });
    expect(body.fields.photoUrls).toMatch(/Remove 1/);
    expect((await ok(owner.get(path))).photoUrls).toEqual(photoUrls);
  });

  it('leaves hiding and deleting to the owner', async () => {
    const { owner, coCarer, path } = await sharedDog();
    expect((await coCarer.patch(path, { isHidden: true })).status).toBe(403);
    expect((await coCarer.delete(path)).status).toBe(403);
    expect((await owner.delete(path)).status).toBe(204);
    expect((await coCarer.get(path)).status).toBe(404);
  });
});

it('answers for a hidden or blocked dog exactly as for a missing one', async () => {
  const [owner, stranger, blocked] = [
    await server.signUp(),
    await server.signUp(),
    await server.signUp(),
  ];
  const [shown, hidden] = [await addDog(owner), await addDog(owner, { isHidden: true })];
  await server.block(owner, blocked);

  const missing = await stranger.get(`/dogs/${randomUUID()}`);
  for (const { status, body } of [
    await stranger.get(`/dogs/${hidden.id}`),
    await stranger.put(`/favourites/${hidden.id}`),
    await stranger.patch(`/dogs/${shown.id}`, { name: 'Mine' }),
    await stranger.delete(`/dogs/${shown.id}`),
    await blocked.get(`/dogs/${shown.id}`),
    await blocked.put(`/favourites/${shown.id}`),
  ]) {
    expect([status, body]).toEqual([404, missing.body]);
  }
});

it('tells the viewer of a friendship with the owner', async () => {
  const [owner, friend] = [await server.signUp(), await server.signUp()];
  const dog = await addDog(owner);
  const { friendshipId, conversationId } = await server.befriend(owner, friend);
  const { friendship } = await ok(friend.get(`/dogs/${dog.id}`));
  expect(friendship).toEqual({ id: friendshipId, state: 'friends', conversationId });
});
