import { limits } from '@dos/core/limits';
import { eq } from 'drizzle-orm';
import { afterAll, expect, it } from 'vitest';
import { DOG, addDog, ok, startTestServer } from '../../../test/harness';
import { dogs, favourites, passes } from '../../db/schema/dogs';

const server = await startTestServer();
afterAll(server.close);

const namesOf = ({ items }) => items.map(({ name }) => name);

it('lists favourites newest first, in pages, however often each was added', async () => {
  const [owner, fan] = [await server.signUp(), await server.signUp()];
  for (const name of ['A', 'B', 'C']) {
    const { id } = await addDog(owner, { name });
    await Promise.all([ok(fan.put(`/favourites/${id}`)), ok(fan.put(`/favourites/${id}`))]);
    server.clock.advance({ seconds: 1 });
  }

  const first = await ok(fan.get('/favourites?limit=2'));
  const second = await ok(fan.get(`/favourites?limit=2&cursor=${first.nextCursor}`));
  expect([namesOf(first), namesOf(second), second.nextCursor]).toEqual([['C', 'B'], ['A'], null]);
  expect(first.items[0]).toMatchObject({ isFavourite: true, distanceKm: 1 });
  expect((await fan.get('/favourites?cursor=nonsense')).body.fields).toHaveProperty('cursor');
});

it('holds the limit under parallel requests, and names it', async () => {
  const [owner, fan] = [await server.signUp({ at: null }), await server.signUp()];
  const createdAt = server.clock.now();
  const [first, second, ...rest] = await server.db
    .insert(dogs)
    .values(Array(limits.favourites + 1).fill({ ...DOG, ownerId: owner.id, createdAt }))
    .returning();
  await server.db
    .insert(favourites)
    .values(rest.map(({ id }) => ({ userId: fan.id, dogId: id, createdAt })));

  const replies = await Promise.all([first, second].map(({ id }) => fan.put(`/favourites/${id}`)));
  expect(replies.filter(({ status }) => status !== 204).map(({ body }) => body)).toEqual([
    { code: 'limit_reached', message: expect.stringContaining('1000 favourites') },
  ]);
  await ok(fan.put(`/favourites/${rest[0].id}`));
});

it.each([
  ['favourites', favourites],
  ['passes', passes],
] as const)('counts only the %s that their user can see', async (name, table) => {
  const away = { at: null };
  const [owner, blocker] = [await server.signUp(away), await server.signUp(away)];
  const fan = await server.signUp();
  const createdAt = server.clock.now();
  const [first, second, third, fourth, hidden, dead, ...rest] = await server.db
    .insert(dogs)
    .values(Array(limits[name] + 3).fill({ ...DOG, ownerId: owner.id, createdAt }))
    .returning();
  const listed = [hidden, dead, await addDog(blocker), ...rest];
  await server.db
    .insert(table)
    .values(listed.map(({ id }) => ({ userId: fan.id, dogId: id, createdAt })));
  const add = async ({ id }) => (await fan.put(`/${name}/${id}`)).body?.code ?? 'added';
  expect(await add(first)).toBe('limit_reached');

  await ok(owner.patch(`/dogs/${hidden.id}`, { isHidden: true }));
  await server.db.update(dogs).set({ hasDied: true }).where(eq(dogs.id, dead.id));
  await server.block(blocker, fan);
  const answers = [await add(first), await add(second), await add(third), await add(fourth)];
  expect(answers).toEqual(['added', 'added', 'added', 'limit_reached']);
});

it('drops a favourite that is removed, hidden or blocked', async () => {
  const [owner, fan] = [await server.signUp(), await server.signUp()];
  const [removed, hidden, kept] = [
    await addDog(owner),
    await addDog(owner),
    await addDog(owner, { name: 'Kept' }),
  ];
  for (const { id } of [removed, hidden, kept]) await ok(fan.put(`/favourites/${id}`));

  await ok(fan.delete(`/favourites/${removed.id}`));
  await ok(owner.patch(`/dogs/${hidden.id}`, { isHidden: true }));
  expect(namesOf(await ok(fan.get('/favourites')))).toEqual(['Kept']);
  await server.block(owner, fan);
  expect(namesOf(await ok(fan.get('/favourites')))).toEqual([]);
});
