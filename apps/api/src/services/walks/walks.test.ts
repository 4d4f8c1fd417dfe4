import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterAll, expect, it } from 'vitest';
import { addDog, ok, startTestServer } from '../../../test/harness';
import { MEETING, addWalk, walkFields } from '../../../test/walks';
import { notifications } from '../../db/schema/inbox';

const server = await startTestServer();
afterAll(server.close);

async function friends() {
  const host = await server.signUp({ name: 'Host' });
  const friend = await server.signUp({ name: 'Friend' });
  await server.befriend(host, friend);
  return { host, friend };
}

async function noticesOf(user) {
  const rows = await server.db
    .select()
    .from(notifications)
    .where(eq(notifications.userId, user.id));
  return rows.map(({ title }) => title).sort();
}

const titlesOf = async (user, query = '') =>
  (await ok(user.get(`/walks${query}`))).items.map(({ title }) => title);

const rollCall = async (user, walk) =>
  (await ok(user.get(`/walks/${walk.id}`))).participants.map(({ person, status, dogs }) =>
    [person.displayName, status, ...dogs.map(({ name }) => name)].join(' '),
  );

it('takes a friend from invited to going to left, and leaves the organiser the latest news', async () => {
  const { host, friend } = await friends();
  const dogIds = [(await addDog(friend, { name: 'Pip' })).id];
  const walk = await addWalk(server, host, { inviteeIds: [friend.id] });
  expect(walk).toMatchObject({ ...MEETING, status: 'planned', myStatus: 'going' });
  expect((await ok(friend.get('/walks'))).items).toMatchObject([{ myStatus: 'invited' }]);
  expect(await rollCall(host, walk)).toEqual(['Host going', 'Friend invited']);

  await Promise.all([1, 2].map(() => ok(friend.post(`/walks/${walk.id}/join`, { dogIds }))));
  expect(await rollCall(host, walk)).toEqual(['Host going', 'Friend going Pip']);

  await Promise.all([1, 2].map(() => ok(friend.post(`/walks/${walk.id}/leave`))));
  expect(await rollCall(host, walk)).toEqual(['Host going', 'Friend left']);
  expect(await titlesOf(friend)).toEqual([]);
  expect(await noticesOf(friend)).toEqual(['Host invited you to a walk']);
  expect(await noticesOf(host)).toEqual(["Friend can't come to your walk"]);
  expect((await ok(friend.post(`/walks/${walk.id}/join`))).goingCount).toBe(2);
});

it.each([
  ['startAt', () => server.clock.now().toISOString()],
  ['startAt', () => '0000-01-01T00:00:00Z'],
  ['startAt', () => '2100-01-01T10:00:00'],
  ['startAt', () => '9999-12-31T23:59:59-12:00'],
  ['durationMin', () => 14],
  ['durationMin', () => 241],
  ['title', () => ' '],
  ['areaLat', () => 86],
  ['inviteeIds', () => [randomUUID()]],
  ['dogIds', () => [randomUUID()]],
])('refuses a bad %s and keeps nothing (%#)', async (field, value) => {
  const host = await server.signUp();
  const { status, body } = await host.post('/walks', walkFields(server, { [field]: value() }));
  expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  expect(await titlesOf(host)).toEqual([]);
});

it('reads a start in any time zone as one instant, and wraps longitudes', async () => {
  const fields = { startAt: '2100-06-01T09:00:00+02:00', areaLng: -190 };
  expect(await addWalk(server, await server.signUp(), fields)).toMatchObject({
    startAt: '2100-06-01T07:00:00.000Z',
    areaLng: 170,
  });
});

it('makes one walk from a retry, with the latest edits until someone has answered', async () => {
  const { host, friend } = await friends();
  const first = { id: randomUUID(), inviteeIds: [friend.id] };
  await Promise.all([addWalk(server, host, first), addWalk(server, host, first)]);
  await addWalk(server, host, { ...first, title: 'Edited' });
  await ok(friend.post(`/walks/${first.id}/join`));
  await addWalk(server, host, { ...first, title: 'Too late' });

  expect(await titlesOf(friend)).toEqual(['Edited']);
  expect(await noticesOf(friend)).toHaveLength(1);
  expect((await friend.post('/walks', walkFields(server, { id: first.id }))).status).toBe(409);
});

it('brings the invitations in line with a retry', async () => {
  const { host, friend } = await friends();
  const dropped = await server.signUp();
  await server.befriend(host, dropped);
  const { id } = await addWalk(server, host, { inviteeIds: [friend.id, dropped.id] });
  await addWalk(server, host, { id, inviteeIds: [friend.id] });
  expect(await noticesOf(dropped)).toEqual([]);

  await addWalk(server, host, { id, inviteeIds: [friend.id], title: 'Edited' });
  expect((await ok(friend.get('/notifications'))).items).toMatchObject([{ body: 'Edited' }]);
});

it('lets only the organiser cancel, and tells everyone still in the walk once', async () => {
  const { host, friend } = await friends();
  const [joiner, leaver] = [await server.signUp(), await server.signUp()];
  const { id } = await addWalk(server, host, { isOpen: true, inviteeIds: [friend.id] });
  for (const user of [joiner, leaver]) await ok(user.post(`/walks/${id}/join`));
  await ok(leaver.post(`/walks/${id}/leave`));
  expect((await joiner.post(`/walks/${id}/cancel`)).status).toBe(403);
  expect((await host.post(`/walks/${id}/leave`)).status).toBe(409);

  await Promise.all([1, 2].map(() => ok(host.post(`/walks/${id}/cancel`))));
  expect(await noticesOf(joiner)).toEqual(['Host cancelled a walk']);
  expect(await noticesOf(friend)).toContain('Host cancelled a walk');
  expect(await noticesOf(leaver)).toEqual([]);
  expect((await ok(joiner.get('/walks'))).items).toMatchObject([{ status: 'cancelled' }]);
  expect((await friend.post(`/walks/${id}/join`)).body.message).toBe('This walk was cancelled.');
});

it('is done once its time has passed, and not before', async () => {
  const { host, friend } = await friends();
  const { id } = await addWalk(server, host, { durationMin: 240, inviteeIds: [friend.id] });
  server.clock.advance({ days: 1, minutes: 239 });
  expect((await ok(host.get('/walks'))).items).toMatchObject([{ status: 'planned' }]);

  server.clock.advance({ minutes: 1 });
  expect(await titlesOf(host)).toEqual([]);
  expect((await ok(host.get('/walks?period=past'))).items).toMatchObject([{ status: 'done' }]);
  expect(await titlesOf(friend, '?period=past')).toEqual([]);
  expect((await friend.post(`/walks/${id}/join`)).body.message).toBe('This walk is over.');
  expect((await host.post(`/walks/${id}/cancel`)).status).toBe(409);
});

it('pages upcoming walks soonest first and past walks latest first', async () => {
  const host = await server.signUp();
  for (const title of ['A', 'B', 'C']) {
    await addWalk(server, host, { title });
    server.clock.advance({ hours: 1 });
  }
  const { nextCursor } = await ok(host.get('/walks?limit=2'));
  expect(await titlesOf(host, `?cursor=${nextCursor}`)).toEqual(['C']);
  server.clock.advance({ days: 2 });
  expect(await titlesOf(host, '?period=past')).toEqual(['C', 'B', 'A']);
});

it("lets a co-carer bring a shared dog, but nobody a stranger's", async () => {
  const { host, friend } = await friends();
  const owner = await server.signUp();
  const dog = await addDog(owner, { name: 'Shared' });
  const walk = await addWalk(server, host, { inviteeIds: [friend.id] });
  const join = () => friend.post(`/walks/${walk.id}/join`, { dogIds: [dog.id] });
  expect((await join()).body.fields).toHaveProperty('dogIds');

  await server.addCoCarer(dog.id, friend);
  await ok(join());
  expect(await rollCall(host, walk)).toContain('Friend going Shared');
  await ok(owner.patch(`/dogs/${dog.id}`, { isHidden: true }));
  expect(await rollCall(host, walk)).toContain('Friend going');
  expect(await rollCall(friend, walk)).toContain('Friend going Shared');
});

it('refuses a Join that was tapped before another phone answered', async () => {
  const { host, friend } = await friends();
  const dog = await addDog(friend, { name: 'Rex' });
  const walk = await addWalk(server, host, { inviteeIds: [friend.id] });
  const join = (expected, dogIds = []) =>
    friend.post(`/walks/${walk.id}/join?expected=${expected}`, { dogIds });
  await ok(join('invited', [dog.id]));

  expect((await join('invited')).body.message).toBe('You have already joined this walk.');
  expect(await rollCall(host, walk)).toEqual(['Host going', 'Friend going Rex']);
});

it('does not take someone off a walk on a Decline that was meant for the invitation', async () => {
  const { host, friend } = await friends();
  const walk = await addWalk(server, host, { inviteeIds: [friend.id] });
  await ok(friend.post(`/walks/${walk.id}/join`));

  expect((await friend.post(`/walks/${walk.id}/leave?expected=invited`)).status).toBe(409);
  expect(await rollCall(host, walk)).toEqual(['Host going', 'Friend going']);
  await ok(friend.post(`/walks/${walk.id}/leave?expected=going`));
  expect(await rollCall(host, walk)).not.toContain('Friend going');
});
