import { randomUUID } from 'node:crypto';
import { addDays } from 'date-fns';
import { afterAll, expect, it } from 'vitest';
import { BERLIN, addDog, newPhone, ok, startTestServer } from '../../../test/harness';

const server = await startTestServer();
afterAll(server.close);

async function owner(name = 'Owner') {
  const user = await server.signUp({ name });
  return { ...user, dogId: (await addDog(user)).id };
}
const ask = (from, to, id?) => from.post('/friendships', { id, viaDogId: to.dogId });
const decide = (user, { id }, decision) => user.post(`/friendships/${id}/${decision}`);
const linkTo = async (viewer, other) => (await ok(viewer.get(`/dogs/${other.dogId}`))).friendship;
const listed = async (user, state) => (await ok(user.get(`/friendships?state=${state}`))).items;
const inboxOf = async (user) =>
  (await ok(user.get('/notifications'))).items.map(({ body }) => body);

it('turns a request from someone without a dog into a friendship, and tells each side', async () => {
  const [a, b] = [await server.signUp({ name: 'Owner A' }), await owner('Owner B')];
  const request = await ok(ask(a, b));
  expect(await linkTo(a, b)).toEqual({ id: request.id, state: 'requested', conversationId: null });
  expect(await listed(b, 'incoming')).toMatchObject([{ viaDogName: 'Rex', person: { id: a.id } }]);
  expect(await listed(b, 'requested')).toEqual([]);
  expect(await inboxOf(b)).toEqual(['Owner A would like to be friends with you and Rex.']);
  expect(await ok(b.get('/me/unread'))).toEqual({ messages: 0, friendRequests: 1, inbox: 1 });

  const { conversationId } = await ok(decide(b, request, 'accept'));
  await ok(decide(b, request, 'accept'));
  expect(await linkTo(a, b)).toEqual({ id: request.id, state: 'friends', conversationId });
  expect(await inboxOf(a)).toEqual(['Owner B accepted your friend request.']);
  expect(await ok(b.get('/me/unread'))).toEqual({ messages: 0, friendRequests: 0, inbox: 0 });
});

it('lets only the recipient answer and only the sender cancel', async () => {
  const [a, b, c] = [await owner(), await owner(), await owner()];
  const request = await ok(ask(a, b));
  expect((await decide(a, request, 'accept')).status).toBe(403);
  expect((await decide(b, request, 'cancel')).status).toBe(403);
  expect((await decide(c, request, 'accept')).status).toBe(404);
  expect((await ask(a, a)).status).toBe(400);

  await ok(decide(a, request, 'cancel'));
  expect(await inboxOf(b)).toEqual([]);
  expect((await decide(b, request, 'accept')).status).toBe(409);
});

it('makes one friendship of repeated and crossing requests', async () => {
  const [a, b] = [await owner(), await owner()];
  const id = randomUUID();
  await Promise.all([ask(a, b, id), ask(a, b, id), ask(b, a), ask(a, b)].map(ok));
  expect(await listed(a, 'friends')).toHaveLength(1);
  expect((await ok(b.get('/friendships'))).items).toMatchObject([{ status: 'accepted' }]);
});

it('holds a declined request back for 7 days, also through a block', async () => {
  const [a, b] = [await owner(), await owner()];
  await ok(decide(b, await ok(ask(a, b)), 'decline'));
  await ok(a.put(`/blocks/${b.id}`));
  await ok(a.delete(`/blocks/${b.id}`));
  server.clock.advance({ hours: 7 * 24 - 1 });
  expect((await ask(a, b)).body.message).toBe(
    'You can send this person another request in 1 hour.',
  );
  server.clock.advance({ hours: 1 });
  expect((await ok(ask(a, b))).status).toBe('pending');
});

it('allows 20 pending requests, however many are sent at once', async () => {
  const asker = await server.signUp();
  const owners = await Promise.all(Array.from({ length: 22 }, () => owner()));
  const replies = await Promise.all(owners.map((other) => ask(asker, other)));
  const refused = replies.filter(({ status }) => status !== 200);
  expect(refused.map(({ body }) => body.code)).toEqual(['limit_reached', 'limit_reached']);

  await ok(decide(asker, (await listed(asker, 'requested'))[0], 'cancel'));
  await ok(ask(asker, owners[replies.indexOf(refused[0])]));
});

it('lets either friend unfriend, and keeps the conversation for next time', async () => {
  const [a, b] = [await owner(), await owner()];
  const first = await ok(decide(b, await ok(ask(a, b)), 'accept'));
  await ok(decide(b, first, 'cancel'));
  expect(await linkTo(a, b)).toBeNull();
  const second = await ok(decide(a, await ok(ask(b, a)), 'accept'));
  expect(second.conversationId).toBe(first.conversationId);
});

it('takes a request between two people who are going on the same walk', async () => {
  const [a, b, onlooker] = [await server.signUp(), await server.signUp(), await server.signUp()];
  const { id: walkId } = await ok(
    a.post('/walks', {
      title: 'Walk',
      startAt: addDays(server.clock.now(), 1),
      durationMin: 30,
      areaLat: BERLIN.lat,
      areaLng: BERLIN.lng,
      areaLabel: 'Park',
      isOpen: true,
    }),
  );
  await ok(b.post(`/walks/${walkId}/join`));
  const askOnWalk = (from, to) => from.post('/friendships', { viaWalkId: walkId, toUserId: to.id });

  expect((await askOnWalk(onlooker, b)).status).toBe(404);
  expect(await ok(askOnWalk(b, a))).toMatchObject({ status: 'pending', viaDogId: null });
});

it('hides blocked people from each other, and unblocking restores no friendship', async () => {
  const [a, b] = [await owner(), await owner('Owner B')];
  await ok(decide(b, await ok(ask(a, b)), 'accept'));
  await ok(a.put(`/blocks/${b.id}`));

  for (const [viewer, other] of [
    [a, b],
    [b, a],
  ]) {
    expect((await ask(viewer, other)).body).toEqual(
      (await ask(viewer, { dogId: randomUUID() })).body,
    );
    expect((await ok(viewer.get('/friendships'))).items).toEqual([]);
    expect(await inboxOf(viewer)).toEqual([]);
  }
  expect((await ok(a.get('/blocks'))).items).toEqual([
    { id: b.id, displayName: 'Owner B', avatarUrl: null, isDeleted: false },
  ]);
  expect((await ok(b.get('/blocks'))).items).toEqual([]);

  await ok(b.delete(`/blocks/${a.id}`));
  expect((await b.get(`/dogs/${a.dogId}`)).status).toBe(404);
  await ok(a.delete(`/blocks/${b.id}`));
  expect(await linkTo(b, a)).toBeNull();
  expect((await a.put(`/blocks/${a.id}`)).status).toBe(400);
});

it('stops naming the dog behind a request once it has another owner', async () => {
  const [asker, former, heir] = [await owner(), await owner(), await owner()];
  await ok(ask(asker, former));
  await server.addCoCarer(former.dogId, heir);
  const [, carer] = (await ok(former.get(`/dogs/${former.dogId}/carers`))).items;
  await ok(former.post(`/dogs/${former.dogId}/transfer`, { carerId: carer.id }));
  await server.block(heir, asker);

  expect(await listed(asker, 'requested')).toMatchObject([{ viaDogId: null, viaDogName: null }]);
});

it('words a notice properly for someone who has set no name', async () => {
  const [nameless, b] = [await server.signIn(newPhone()), await owner()];
  await ok(ask(nameless, b));
  expect(await inboxOf(b)).toEqual(['Someone would like to be friends with you and Rex.']);
});

it('does not unfriend on a Cancel that was meant for the request', async () => {
  const [a, b] = [await owner(), await owner('Owner B')];
  const withdrawn = await ok(ask(a, b));
  await ok(decide(a, withdrawn, 'cancel?expected=pending'));
  await ok(decide(a, withdrawn, 'cancel?expected=pending'));

  const request = await ok(ask(a, b));
  await ok(decide(b, request, 'accept'));
  expect(await decide(a, request, 'cancel?expected=pending')).toMatchObject({
    status: 409,
    body: { message: 'Owner B has already accepted, so you are now friends.' },
  });
  expect((await decide(a, request, 'cancel?expected=maybe')).status).toBe(400);
  expect((await linkTo(a, b)).state).toBe('friends');
  await ok(decide(a, request, 'cancel?expected=accepted'));
  expect(await linkTo(a, b)).toBeNull();
});
