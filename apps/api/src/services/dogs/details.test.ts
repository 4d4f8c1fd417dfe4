import { afterAll, describe, expect, it } from 'vitest';
import { DOG, addDog, ok, startTestServer, uploadPhoto } from '../../../test/harness';
import { walkFields } from '../../../test/walks';
import { clearLapsedDates } from './lapsed-dates';

const server = await startTestServer();
afterAll(server.close);

const DAY_MS = 86_400_000;
const inDays = (days) => new Date(+server.clock.now() + days * DAY_MS).toISOString().slice(0, 10);
const names = (dogs) => dogs.map(({ name }) => name);

async function neighbours(lat) {
  const at = { lat, lng: 11.5 };
  return [await server.signUp({ at }), await server.signUp({ at })];
}

describe('the optional answers', () => {
  it('start as not said', async () => {
    expect(await addDog(await server.signUp())).toMatchObject({
      ...{ secondBreed: null, isNeutered: null, inSeasonUntil: null, meetsDogsFrom: null },
      ...{ walkTimes: [], pace: null, hasDied: false },
    });
  });

  it('reach a neighbour, on the card and on the profile', async () => {
    const [owner, neighbour] = await neighbours(40);
    const answers = {
      ...{ sex: 'female', secondBreed: 'pug', isNeutered: false, pace: 'brisk' },
      ...{ inSeasonUntil: inDays(9), meetsDogsFrom: inDays(4), temperament: ['reactive'] },
    };
    const { id } = await addDog(owner, {
      ...answers,
      walkTimes: ['weekend-early', 'weekday-evening', 'weekend-early'],
    });
    const shown = { ...answers, isMix: true, walkTimes: ['weekday-evening', 'weekend-early'] };
    expect(await ok(neighbour.get(`/dogs/${id}`))).toMatchObject(shown);
    expect((await ok(neighbour.get('/nearby/dogs'))).items).toMatchObject([shown]);
  });

  it.each([
    ['inSeasonUntil', { sex: 'male', inSeasonUntil: inDays(9) }],
    ['inSeasonUntil', { sex: 'female', isNeutered: true, inSeasonUntil: inDays(9) }],
    ['meetsDogsFrom', { meetsDogsFrom: '2027-02-30' }],
    ['secondBreed', { secondBreed: DOG.breed }],
    ['secondBreed', { secondBreed: 'other' }],
    ['secondBreed', { secondBreed: 'pug', isMix: false }],
    ['secondBreed', { breed: 'mixed', secondBreed: 'pug' }],
    ['temperament', { temperament: ['reactive', 'say-hello'] }],
    ['pace', { pace: 'gallop' }],
  ])('refuse %s in %j, and add no dog', async (field, fields) => {
    const owner = await server.signUp();
    const { status, body } = await owner.post('/dogs', { ...DOG, ...fields });
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
    expect((await ok(owner.get('/me/dogs'))).items).toEqual([]);
  });

  it.each([
    [{ isNeutered: true }, 'inSeasonUntil'],
    [{ sex: 'male' }, 'inSeasonUntil'],
    [{ isMix: false }, 'secondBreed'],
    [{ breed: 'pug' }, 'secondBreed'],
  ])('a change to %j clears %s', async (change, field) => {
    const owner = await server.signUp();
    const dog = await addDog(owner, {
      sex: 'female',
      inSeasonUntil: inDays(9),
      secondBreed: 'pug',
    });
    expect(await ok(owner.patch(`/dogs/${dog.id}`, change))).toEqual({
      ...dog,
      ...change,
      [field]: null,
    });
  });
});

it('says who a dog lives with, leaving out the hidden and those that died', async () => {
  const [owner, neighbour] = await neighbours(41);
  const { id } = await addDog(owner);
  await addDog(owner, { name: 'Pip' });
  await addDog(owner, { name: 'Secret', isHidden: true });
  await ok(owner.patch(`/dogs/${(await addDog(owner, { name: 'Old' })).id}`, { hasDied: true }));
  await addDog(neighbour, { name: 'Next door' });
  expect(names((await ok(neighbour.get(`/dogs/${id}`))).livesWith)).toEqual(['Pip']);
});

it('tells a viewer alone that they passed on a dog', async () => {
  const [owner, neighbour] = await neighbours(41);
  const { id } = await addDog(owner);
  const path = `/dogs/${id}`;
  await ok(neighbour.put(`/passes/${id}`));
  expect((await ok(neighbour.get(path))).isPassed).toBe(true);
  expect((await ok((await server.signUp()).get(path))).isPassed).toBe(false);
  expect(await ok(owner.get(path))).not.toHaveProperty('isPassed');
});

describe('a dog that has died', () => {
  it('leaves Nearby and walks, keeps its photos and record, and can be brought back', async () => {
    const [owner, neighbour] = await neighbours(42);
    const photoUrls = [await uploadPhoto(owner)];
    const { id } = await addDog(owner, { photoUrls });
    const path = `/dogs/${id}`;
    await ok(owner.post(`${path}/health`, { type: 'vaccination', date: inDays(-9), title: 'Jab' }));
    const plan = walkFields(server, { dogIds: [id] });
    const walk = await ok(owner.post('/walks', plan));
    const whereSeen = async () => [
      names((await ok(neighbour.get('/nearby/dogs'))).items),
      names((await ok(owner.get(`/walks/${walk.id}`))).participants[0].dogs),
      (await neighbour.get(path)).status,
    ];

    expect(await ok(owner.patch(path, { hasDied: true }))).toMatchObject({ photoUrls });
    expect(await whereSeen()).toEqual([[], [], 404]);
    expect((await ok(owner.get(`${path}/health`))).items).toMatchObject([{ title: 'Jab' }]);
    expect((await owner.post('/walks', plan)).body.fields).toHaveProperty('dogIds');

    await ok(owner.patch(path, { hasDied: false }));
    expect(await whereSeen()).toEqual([['Rex'], ['Rex'], 200]);
  });

  it('is only for the owner to mark', async () => {
    const [owner, coCarer] = await neighbours(43);
    const { id } = await addDog(owner);
    await server.addCoCarer(id, coCarer);
    expect((await coCarer.patch(`/dogs/${id}`, { hasDied: true })).status).toBe(403);
  });
});

it('clears each date once its day has ended everywhere', async () => {
  const [owner, neighbour] = await neighbours(44);
  const [inSeasonUntil, meetsDogsFrom] = [inDays(2), inDays(2)];
  await addDog(owner, { sex: 'female', inSeasonUntil, meetsDogsFrom });
  const midnight = +new Date(inSeasonUntil);
  async function cardAfter(hours) {
    server.clock.set(new Date(midnight + hours * 3_600_000));
    await clearLapsedDates(server.context);
    return (await ok(neighbour.get('/nearby/dogs'))).items[0];
  }
  expect(await cardAfter(11)).toMatchObject({ inSeasonUntil, meetsDogsFrom });
  expect(await cardAfter(35)).toMatchObject({ inSeasonUntil, meetsDogsFrom: null });
  expect(await cardAfter(36)).toMatchObject({ inSeasonUntil: null });
});
