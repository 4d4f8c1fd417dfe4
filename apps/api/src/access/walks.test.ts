import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { BERLIN, ok, startTestServer } from '../../test/harness';
import { connect } from '../../test/socket';
import { MEETING, addWalk } from '../../test/walks';
import { friendships } from '../db/schema/friends';

const server = await startTestServer();
afterAll(server.close);
// Earlier tests' walks are over by then.
beforeEach(() => server.clock.advance({ days: 2 }));

const northOfBerlin = (cells) => ({ ...BERLIN, lat: BERLIN.lat + cells / 100 });
const nearbyIds = async (user) => (await ok(user.get('/nearby/walks'))).items.map(({ id }) => id);

async function expectHidden(user, walkId) {
  for (const [method, action] of [
    ['get', ''],
    ['post', '/join'],
    ['post', '/leave'],
    ['post', '/cancel'],
  ]) {
    const reply = await user[method](`/walks/${walkId}${action}`);
    const missing = await user[method](`/walks/${randomUUID()}${action}`);
    expect([reply.status, reply.body]).toEqual([404, missing.body]);
  }
  expect([await nearbyIds(user), (await ok(user.get('/walks'))).items]).toEqual([[], []]);
}

it('opens a walk to everyone within 5 km, and to nobody further away', async () => {
  const near = await server.signUp({ at: northOfBerlin(4) });
  const { id } = await addWalk(server, await server.signUp(), { isOpen: true });
  expect((await ok(near.get('/nearby/walks'))).items).toMatchObject([{ id, distanceKm: 5 }]);
  expect(await ok(near.post(`/walks/${id}/join`, {}))).toMatchObject(MEETING);
  await expectHidden(await server.signUp({ at: northOfBerlin(5) }), id);
  await expectHidden(await server.signUp({ at: null }), id);
});

it('keeps closed, cancelled and finished walks from strangers', async () => {
  const [host, stranger] = [await server.signUp(), await server.signUp()];
  const finished = await addWalk(server, host, { isOpen: true });
  server.clock.advance({ days: 1, hours: 1 });
  const closed = await addWalk(server, host);
  const cancelled = await addWalk(server, host, { isOpen: true });
  await ok(host.post(`/walks/${cancelled.id}/cancel`));
  for (const { id } of [closed, cancelled, finished]) await expectHidden(stranger, id);
});

it('never gives the point, the label or the participants to someone who has not joined', async () => {
  const host = await server.signUp();
  const joiner = await server.signUp({ name: 'Joiner' });
  const outsiders = [await server.signUp(), await server.signUp(), await server.signUp()];
  const [invitee, leaver, stranger] = outsiders;
  const sockets = await Promise.all(outsiders.map((user) => connect(server, user)));
  for (const friend of [invitee, leaver]) await server.befriend(host, friend);
  const { id } = await addWalk(server, host, { isOpen: true, inviteeIds: [invitee.id, leaver.id] });
  for (const user of [joiner, leaver]) await ok(user.post(`/walks/${id}/join`));
  const received = [await ok(leaver.post(`/walks/${id}/leave`))];

  async function lookEverywhere() {
    for (const user of outsiders) {
      for (const path of [`/walks/${id}`, '/walks', '/walks?period=past', '/nearby/walks']) {
        received.push((await user.get(path)).body);
      }
      received.push(
        (await user.post(`/walks/${id}/cancel`)).body,
        (await user.post(`/walks/${id}/join`, { dogIds: [randomUUID()] })).body,
        await ok(user.get('/notifications')),
      );
    }
  }
  expect(await ok(stranger.get(`/walks/${id}`))).toMatchObject({
    areaName: 'Mitte',
    goingCount: 2,
  });
  await lookEverywhere();
  await ok(host.post(`/walks/${id}/cancel`));
  await lookEverywhere();
  server.clock.advance({ days: 2 });
  await lookEverywhere();

  const frames = () => JSON.stringify(sockets.map((socket) => socket.frames));
  await expect.poll(frames).toContain('cancelled a walk');
  const everything = JSON.stringify(received) + frames();
  expect(everything).toContain('River loop');
  for (const secret of [...Object.values(MEETING), joiner.id, 'Joiner', 'participants']) {
    expect(everything).not.toContain(String(secret));
  }
});

it('shows two points in one cell at the same approximate position', async () => {
  const [host, stranger] = [await server.signUp(), await server.signUp()];
  await addWalk(server, host, { isOpen: true, areaLat: 52.5151, areaLng: 13.3951 });
  await addWalk(server, host, { isOpen: true, areaLat: 52.5249, areaLng: 13.4049 });
  const { approxLat: areaLat, approxLng: areaLng } = await ok(host.get('/me'));
  expect((await ok(stranger.get('/nearby/walks'))).items).toMatchObject([
    { areaLat, areaLng },
    { areaLat, areaLng },
  ]);
});

it('tells only the organiser who has an invitation, which ends with the friendship', async () => {
  const [host, joiner, friend] = await Promise.all([1, 2, 3].map(() => server.signUp()));
  await server.befriend(host, joiner);
  const { friendshipId } = await server.befriend(host, friend);
  const { id } = await addWalk(server, host, { inviteeIds: [joiner.id, friend.id] });
  const { participants } = await ok(joiner.post(`/walks/${id}/join`));
  expect(participants.map(({ userId }) => userId)).toEqual([host.id, joiner.id]);
  expect(participants[0].friendship.state).toBe('friends');

  await server.db
    .update(friendships)
    .set({ status: 'cancelled' })
    .where(eq(friendships.id, friendshipId));
  await expectHidden(friend, id);
});

it('hides a walk across a block with its organiser, whoever made it', async () => {
  const [host, blocked, blocker, other] = await Promise.all(
    [1, 2, 3, 4].map(() => server.signUp()),
  );
  const { id } = await addWalk(server, host, { isOpen: true });
  for (const user of [blocked, blocker, other]) await ok(user.post(`/walks/${id}/join`));
  await server.block(host, blocked);
  await server.block(blocker, host);

  for (const user of [blocked, blocker]) await expectHidden(user, id);
  expect(await ok(other.get(`/walks/${id}`))).toMatchObject({
    goingCount: 2,
    participants: [{ userId: host.id }, { userId: other.id }],
  });
});

it('hides two participants with a block from each other only', async () => {
  const [host, a, b] = await Promise.all([1, 2, 3].map(() => server.signUp()));
  const { id } = await addWalk(server, host, { isOpen: true });
  for (const user of [a, b]) await ok(user.post(`/walks/${id}/join`));
  await server.block(a, b);

  for (const user of [a, b]) {
    expect(await ok(user.get(`/walks/${id}`))).toMatchObject({
      goingCount: 2,
      participants: [{ userId: host.id }, { userId: user.id }],
    });
  }
  expect((await ok(host.get(`/walks/${id}`))).participants).toHaveLength(3);
});
