import { limits } from '@dos/core/limits';
import { approximate } from '@dos/core/places/grid';
import { afterAll, describe, expect, it } from 'vitest';
import { DOG, addDog, ok, startTestServer } from '../../../test/harness';
import { dogs, passes } from '../../db/schema/dogs';

const server = await startTestServer();
afterAll(server.close);

let towns = 0;
const nextTown = () => ({ lat: 40 + towns++, lng: 20 });

async function neighbours() {
  const at = nextTown();
  return { at, viewer: await server.signUp({ at }), owner: await server.signUp({ at }) };
}

const names = async (viewer, query = '') =>
  (await ok(viewer.get(`/nearby/dogs?${query}`))).items.map(({ name }) => name);

/** How many dogs the list, the counts and the map each hold. */
async function tallies(viewer) {
  const [list, counts, map] = await Promise.all(
    ['dogs', 'counts', 'cells'].map((path) => ok(viewer.get(`/nearby/${path}`))),
  );
  const onMap = map.items.reduce((sum, { count }) => sum + count, 0);
  return [list.items.length, counts.items.at(-1).count, onMap];
}

describe('best match', () => {
  it('is for all of your living dogs, or for the one you choose', async () => {
    const { viewer, owner } = await neighbours();
    const senior = await addDog(viewer, { birthDate: '2012-01-01', temperament: ['calm'] });
    const wrestler = await addDog(viewer, { temperament: ['wrestle'] });
    await addDog(owner, { name: 'Rough', temperament: ['wrestle'] });
    await addDog(owner, { name: 'Quiet', temperament: ['calm'] });

    expect(await names(viewer, 'sort=match')).toEqual(['Quiet', 'Rough']);
    expect(await names(viewer, 'suits=true')).toEqual(['Quiet']);
    expect(await names(viewer, `sort=match&forDog=${wrestler.id}`)).toEqual(['Rough', 'Quiet']);
    await ok(viewer.patch(`/dogs/${senior.id}`, { hasDied: true }));
    expect(await names(viewer, 'sort=match&suits=true')).toEqual(['Rough', 'Quiet']);
  });

  it("answers for someone else's dog as for one that does not exist", async () => {
    const { viewer, owner } = await neighbours();
    const [theirs, none] = [(await addDog(owner)).id, '00000000-0000-4000-8000-000000000000'];
    const [first, second] = await Promise.all(
      [theirs, none].map((id) => viewer.get(`/nearby/dogs?sort=match&forDog=${id}`)),
    );
    expect([first.status, first.body]).toEqual([404, second.body]);
  });
});

it('lists the newest first, marks them for 14 days, and never tells when they came', async () => {
  const { viewer, owner } = await neighbours();
  await addDog(owner, { name: 'First' });
  server.clock.advance({ days: limits.newDogDays });
  await addDog(owner, { name: 'Second' });

  const page = await ok(viewer.get('/nearby/dogs?sort=newest&limit=1'));
  expect(page.items).toMatchObject([{ name: 'Second', isNew: true }]);
  const cursor = String(Buffer.from(page.nextCursor, 'base64url'));
  expect(cursor).not.toContain(String(server.clock.now().getTime()));
  const next = await ok(viewer.get(`/nearby/dogs?sort=newest&cursor=${page.nextCursor}`));
  expect(next.items).toMatchObject([{ name: 'First', isNew: false }]);

  const [cell, id] = JSON.parse(cursor);
  const forged = Buffer.from(JSON.stringify([cell, id, '-1'])).toString('base64url');
  for (const query of [`sort=newest&cursor=${forged}`, `sort=match&cursor=${page.nextCursor}`]) {
    expect((await viewer.get(`/nearby/dogs?${query}`)).body.fields).toHaveProperty('cursor');
  }
});

it('drops the dogs of an account unused for 90 days, until it is opened again', async () => {
  const { viewer, owner } = await neighbours();
  await addDog(owner);
  server.clock.advance({ hours: 24 * (limits.unusedAccountDays - 1) });
  expect(await tallies(viewer)).toEqual([1, 1, 1]);
  server.clock.advance({ hours: 24 });
  expect(await tallies(viewer)).toEqual([0, 0, 0]);
  await ok(owner.get('/me'));
  expect(await tallies(viewer)).toEqual([1, 1, 1]);
});

describe('a pass', () => {
  it('takes a dog from the list, counts and map of one viewer, until it is undone', async () => {
    const { at, viewer, owner } = await neighbours();
    const { id } = await addDog(owner);
    const asOwnerSees = await ok(owner.get(`/dogs/${id}`));
    await Promise.all([ok(viewer.put(`/passes/${id}`)), ok(viewer.put(`/passes/${id}`))]);

    expect(await tallies(viewer)).toEqual([0, 0, 0]);
    expect((await ok(viewer.get('/passes'))).items).toMatchObject([{ id, name: 'Rex' }]);
    expect(await tallies(await server.signUp({ at }))).toEqual([1, 1, 1]);
    expect(await ok(owner.get(`/dogs/${id}`))).toEqual(asOwnerSees);
    expect((await ok(owner.get('/notifications'))).items).toEqual([]);

    await ok(viewer.delete(`/passes/${id}`));
    expect(await tallies(viewer)).toEqual([1, 1, 1]);
    expect((await ok(viewer.get('/passes'))).items).toEqual([]);
  });

  it('is refused past the limit, also in parallel', async () => {
    const { viewer, owner } = await neighbours();
    const createdAt = server.clock.now();
    const [first, second, ...passed] = await server.db
      .insert(dogs)
      .values(Array(limits.passes + 1).fill({ ...DOG, ownerId: owner.id, createdAt }))
      .returning({ dogId: dogs.id });
    await server.db
      .insert(passes)
      .values(passed.map(({ dogId }) => ({ userId: viewer.id, dogId, createdAt })));

    const replies = await Promise.all(
      [first, second].map(({ dogId }) => viewer.put(`/passes/${dogId}`)),
    );
    expect(replies.filter(({ status }) => status !== 204)).toMatchObject([
      { body: { code: 'limit_reached', message: expect.stringContaining('1000') } },
    ]);
    expect(await tallies(viewer)).toEqual([1, 1, 1]);
  });
});

describe('visiting', () => {
  const PARIS = { lat: 48.856613, lng: 2.352222 };
  const visit = (viewer, { lat, lng }) =>
    ok(viewer.put('/me/visiting', { approxLat: lat, approxLng: lng }));

  it('moves only what the visitor sees in Nearby', async () => {
    const { viewer, owner } = await neighbours();
    const parisian = await server.signUp({ at: PARIS });
    await addDog(owner, { name: 'Home' });
    await addDog(viewer, { name: 'Mine' });
    await addDog(parisian, { name: 'Away' });
    await addDog(parisian, { name: 'Away' });
    const [before, asOthersSee] = [
      await ok(viewer.get('/me')),
      await ok(owner.get('/nearby/dogs')),
    ];

    const account = await visit(viewer, PARIS);
    const { lat, lng } = approximate(PARIS, before.locationOffset);
    const visiting = { approxLat: lat, approxLng: lng, areaName: expect.stringMatching(/Paris/) };
    expect(account).toEqual({ ...before, visiting });
    expect(await ok(viewer.get('/me'))).toEqual(account);
    expect(await names(viewer)).toEqual(['Away', 'Away']);
    expect(await tallies(viewer)).toEqual([2, 2, 2]);
    expect(await ok(owner.get('/nearby/dogs'))).toEqual(asOthersSee);
    expect(await names(parisian)).toEqual([]);

    expect(await ok(viewer.delete('/me/visiting'))).toEqual(before);
    expect(await names(viewer)).toEqual(['Home']);
  });

  it('ends with a move, or with a visit to home', async () => {
    const { at, viewer } = await neighbours();
    await visit(viewer, PARIS);
    expect((await visit(viewer, at)).visiting).toBeNull();
    await visit(viewer, PARIS);
    expect((await ok(viewer.patch('/me', { displayName: 'Sam' }))).visiting).not.toBeNull();
    expect((await ok(viewer.patch('/me', { approxLat: 1, approxLng: 1 }))).visiting).toBeNull();
  });
});
