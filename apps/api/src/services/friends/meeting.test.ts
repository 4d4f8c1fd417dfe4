import { randomUUID } from 'node:crypto';
import { afterAll, expect, it } from 'vitest';
import { addDog, ok, startTestServer } from '../../../test/harness';
import { addWalk } from '../../../test/walks';

const server = await startTestServer();
afterAll(server.close);

async function owner(name, dogName) {
  const user = await server.signUp({ name });
  return { ...user, dogId: (await addDog(user, { name: dogName })).id };
}
const twoOwners = async () => [await owner('Owner A', 'Bella'), await owner('Owner B', 'Rex')];
const ask = (from, to, fields = {}) =>
  from.post('/friendships', { viaDogId: to.dogId, fromDogId: from.dogId, ...fields });
const requestsOf = async (user) => (await ok(user.get('/friendships'))).items;
const NO_SENDERS_DOG = { fromDogId: null, fromDogName: null, theirDog: null };

it("names both dogs and a reason, and shows each side the other's dog", async () => {
  const [a, b] = await twoOwners();
  const sent = await ok(ask(a, b, { reason: 'play' }));
  const named = { fromDogId: a.dogId, fromDogName: 'Bella', viaDogName: 'Rex', reason: 'play' };
  expect(sent).toMatchObject({ ...named, theirDog: { id: b.dogId } });

  const bella = await ok(b.get(`/dogs/${a.dogId}`));
  const [received] = await requestsOf(b);
  expect(received).toMatchObject(named);
  expect(received.theirDog).toEqual({
    ...bella,
    livesWith: undefined,
    isPassed: undefined,
    distanceKm: 1,
  });
  expect((await ok(b.get('/notifications'))).items).toMatchObject([
    {
      body: 'Owner A and Bella would like to be friends with you and Rex. They suggest some play.',
    },
  ]);
});

it("refuses free text, and any dog but the sender's own listed one", async () => {
  const [a, b] = await twoOwners();
  const shared = await owner('Owner C', 'Pip');
  await server.addCoCarer(shared.dogId, a);
  const wordy = await ask(a, b, { reason: 'Call me' });
  expect([wordy.status, JSON.stringify(wordy.body)]).toEqual([400, expect.stringMatching(/play/)]);
  for (const fromDogId of [b.dogId, shared.dogId, randomUUID()]) {
    expect((await ask(a, b, { fromDogId })).status).toBe(404);
  }
  await ok(a.patch(`/dogs/${a.dogId}`, { isHidden: true }));
  expect((await ask(a, b)).body.message).toMatch(/^Others cannot see Bella/);
  expect(await requestsOf(b)).toEqual([]);
});

it.each([
  ['is hidden', (a) => a.patch(`/dogs/${a.dogId}`, { isHidden: true })],
  ['has died', (a) => a.patch(`/dogs/${a.dogId}`, { hasDied: true })],
  ['is deleted', (a) => a.delete(`/dogs/${a.dogId}`)],
  [
    'has a new owner',
    async (a) => {
      await server.addCoCarer(a.dogId, await server.signUp());
      const [, carer] = (await ok(a.get(`/dogs/${a.dogId}/carers`))).items;
      return a.post(`/dogs/${a.dogId}/transfer`, { carerId: carer.id });
    },
  ],
])('keeps the request, but not the dog, once it %s', async (_, change) => {
  const [a, b] = await twoOwners();
  await ok(ask(a, b));
  await ok(change(a));
  expect(await requestsOf(b)).toMatchObject([{ status: 'pending', ...NO_SENDERS_DOG }]);
  expect((await ok(b.get(`/people/${a.id}`))).dogs).toEqual([]);
});

it("shows a person's name, avatar and listed dogs, and nothing else", async () => {
  const [a, b] = await twoOwners();
  await addDog(a, { name: 'Secret', isHidden: true });
  await addDog(a, { name: 'Moss' });
  await server.addCoCarer((await owner('Owner C', 'Pip')).dogId, a);
  const request = await ok(ask(a, b));

  const { dogs, ...person } = await ok(b.get(`/people/${a.id}`));
  expect(dogs.map(({ name }) => name).sort()).toEqual(['Bella', 'Moss']);
  expect(person).toEqual({
    id: a.id,
    displayName: 'Owner A',
    avatarUrl: null,
    friendship: { id: request.id, state: 'incoming', conversationId: null },
  });
});

it('answers for a blocked or deleted person as for nobody', async () => {
  const [a, b] = await twoOwners();
  const gone = await server.signUp();
  await ok(a.put(`/blocks/${b.id}`));
  await ok(gone.request({ method: 'DELETE', url: '/me', body: { confirm: 'DELETE' } }));
  const { status, body } = await a.get(`/people/${randomUUID()}`);
  expect(status).toBe(404);
  for (const [viewer, person] of [
    [a, b],
    [b, a],
    [a, gone],
  ]) {
    expect(await viewer.get(`/people/${person.id}`)).toMatchObject({ status, body });
  }
});

it('counts two friends as having met once a walk that both joined is over', async () => {
  const [a, b] = await twoOwners();
  const read = () => a.get(`/people/${b.id}/acquaintance`);
  const request = await ok(ask(a, b));
  expect((await read()).status).toBe(404);
  await ok(b.post(`/friendships/${request.id}/accept`));
  expect((await ok(read())).introducedDogIds.sort()).toEqual([a.dogId, b.dogId].sort());

  const plan = () => addWalk(server, a, { inviteeIds: [b.id] });
  const [, calledOff] = [await plan(), await plan()];
  await ok(b.post(`/walks/${calledOff.id}/join`, {}));
  await ok(a.post(`/walks/${calledOff.id}/cancel`));
  server.clock.advance({ hours: 26 });
  await ok(b.post(`/walks/${(await plan()).id}/join`, {}));
  server.clock.advance({ hours: 24 });
  expect((await ok(read())).hasWalkedTogether).toBe(false);

  server.clock.advance({ hours: 1 });
  await ok(b.patch(`/dogs/${b.dogId}`, { isHidden: true }));
  expect(await ok(read())).toEqual({ hasWalkedTogether: true, introducedDogIds: [a.dogId] });
});
