import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { LISTING, addListing, reportSubscription } from '../../../../test/businesses';
import { BERLIN, addDog, ok, plainImage, startTestServer } from '../../../../test/harness';
import { addWalk, walkFields } from '../../../../test/walks';
import { authenticate } from '../../../access/viewer';
import { media } from '../../../db/schema/photos';
import { sendMessage } from '../../chat/messages';
import { spend } from './caps';
import { capKey } from './uses';

const server = await startTestServer();
afterAll(server.close);
// Set after the start, so that the caps are on and the limits per minute are not.
server.context.settings.hasRateLimits = true;
server.context.settings.smsDailyLimit = 100_000;

const signUpTwo = async () => [await server.signUp(), await server.signUp()];
const inboxOf = async (user) => (await ok(user.get('/notifications'))).items;

/** Makes the requests at once. Gives how many were accepted, and the one refusal of the rest. */
async function burst(times, send) {
  const replies = await Promise.all(Array.from({ length: times }, (_, turn) => send(turn)));
  const refusals = replies.filter(({ status }) => status >= 300);
  expect(new Set(refusals.map(({ status, body }) => `${status} ${body.code}`))).toEqual(
    new Set(['409 limit_reached']),
  );
  return [replies.length - refusals.length, refusals[0].body.message];
}

function alreadyUsed(times, name, ...holders) {
  const liftsAt = new Date(server.clock.now().getTime() + 3_600_000).toISOString();
  return server.db.execute(sql`
    insert into cap_uses (cap_key, lifts_at)
    select ${capKey(name, holders)}, ${liftsAt} from generate_series(1, ${times}::int)`);
}

it('allows 50 planned walks, and another once one is cancelled or over', async () => {
  const user = await server.signUp();
  const plan = (fields?) => user.post('/walks', walkFields(server, fields));
  const first = await ok(plan());
  expect(await burst(55, () => plan())).toEqual([
    49,
    'You can have 50 walks planned at once. Try again in 2 days. Cancelling one makes room now.',
  ]);
  expect(await ok(user.get('/me/limits'))).toEqual({ plannedWalks: expect.stringMatching(/50/) });
  await ok(plan({ id: first.id }));
  await ok(user.post(`/walks/${first.id}/cancel`));
  await ok(plan());
  server.clock.advance({ hours: 25 });
  await ok(plan());
  await alreadyUsed(99, 'newWalks', user.id);
  expect((await plan()).body.message).toMatch(/^You can plan 100 walks a day/);
});

it('allows 10 listings, and a retry of the tenth', async () => {
  const user = await server.signUp();
  const create = (id?) => user.post('/businesses', { ...LISTING, ...BERLIN, id });
  const first = await ok(create());
  expect(await burst(14, () => create())).toEqual([
    9,
    'An account can have 10 listings at most. Delete one first.',
  ]);
  await ok(create(first.id));
});

it('allows 30 reports in any 24 hours, and says when the next is due', async () => {
  const [user, other] = await signUpTwo();
  const report = (targetId = other.id) =>
    user.post('/reports', { targetType: 'user', targetId, reason: 'Spam' });
  expect((await report(randomUUID())).status).toBe(404);
  await ok(report());
  server.clock.advance({ hours: 21 });
  expect(await burst(35, () => report())).toEqual([
    29,
    'You can send 30 reports a day. Try again in 3 hours.',
  ]);
  expect((await report()).headers['retry-after']).toBe(String(3 * 3600));
  server.clock.advance({ hours: 3 });
  expect((await burst(3, () => report()))[0]).toBe(1);
});

it('allows 30 changes of area, visits included, and always the way home', async () => {
  const user = await server.signUp();
  const place = (turn) => ({ approxLat: 50 + turn / 10, approxLng: 10 });
  const [accepted] = await burst(36, (turn) =>
    turn % 2 ? user.patch('/me', place(turn)) : user.put('/me/visiting', place(turn)),
  );
  expect(accepted).toBe(30);
  const { approxLat, approxLng } = await ok(user.delete('/me/visiting'));
  await ok(user.patch('/me', { displayName: 'Sam', approxLat, approxLng }));
});

it('allows 300 uploads a day, and stores nothing of the rest', async () => {
  const user = await server.signUp();
  await alreadyUsed(297, 'uploads', user.id);
  const photo = await plainImage().jpeg().toBuffer();
  expect(await burst(6, () => user.upload(photo))).toEqual([
    3,
    'You can upload 300 photos a day. Try again in 1 hour.',
  ]);
  expect(await server.db.$count(media, eq(media.uploaderId, user.id))).toBe(3);
});

it('allows 100 friend requests a day and 1,000 messages to one friend', async () => {
  const [[user, friend], stranger] = [await signUpTwo(), await server.signUp()];
  await alreadyUsed(100, 'friendRequests', user.id);
  const refused = await user.post('/friendships', { viaDogId: (await addDog(stranger)).id });
  expect(refused.body.message).toMatch(/^You can send 100 friend requests a day/);

  const { conversationId } = await server.befriend(user, friend);
  const viewer = await authenticate(server.db, user.token);
  const say = () => sendMessage(server.context, viewer, { conversationId, text: 'Hi' });
  await alreadyUsed(999, 'messagesToOne', user.id, friend.id);
  await say();
  await expect(say()).rejects.toThrow('You can send one person 1000 messages a day.');
});

it('stops request, withdraw, repeat at three a week, in one inbox item', async () => {
  const [user, other] = await signUpTwo();
  const viaDogId = (await addDog(other)).id;
  for (let turn = 0; turn < 3; turn++) {
    const { id } = await ok(user.post('/friendships', { viaDogId }));
    const [item, ...older] = await inboxOf(other);
    expect(older).toEqual([]);
    await ok(other.post('/notifications/read', { upToId: item.id }));
    await ok(user.post(`/friendships/${id}/cancel`));
  }
  expect((await user.post('/friendships', { viaDogId })).body.message).toBe(
    'You can send one person 3 requests a week. Try again in 7 days.',
  );
  server.clock.advance({ hours: 7 * 24 });
  await ok(user.post('/friendships', { viaDogId }));
});

it('stops join, leave, repeat at five a day, in one inbox item', async () => {
  const [host, guest] = await signUpTwo();
  const path = `/walks/${(await addWalk(server, host, { isOpen: true })).id}`;
  for (let turn = 0; turn < 5; turn++) {
    await ok(guest.post(`${path}/join`));
    await ok(guest.post(`${path}/join`));
    await ok(guest.post(`${path}/leave`));
  }
  expect((await guest.post(`${path}/join`)).body.message).toMatch(/same walk 5 times a day/);
  expect(await inboxOf(host)).toMatchObject([{ title: "Alex can't come to your walk" }]);
});

it('stops alerts of invite, cancel, repeat, but never for someone who is going', async () => {
  const [host, friend] = await signUpTwo();
  await server.befriend(host, friend);
  const invite = () => addWalk(server, host, { inviteeIds: [friend.id] });
  const cancel = ({ id }) => ok(host.post(`/walks/${id}/cancel`));
  for (let turn = 0; turn < 12; turn++) await cancel(await invite());
  expect(await inboxOf(friend)).toHaveLength(10);

  const walk = await invite();
  await ok(friend.post(`/walks/${walk.id}/join`));
  await cancel(walk);
  expect(await inboxOf(friend)).toContainEqual(
    expect.objectContaining({ subjectId: walk.id, title: 'Alex cancelled a walk' }),
  );
});

it("lets one account's listings reach a neighbour once a day between them", async () => {
  const at = { lat: 48.14, lng: 11.58 };
  const [owner, neighbour] = [await server.signUp({ at }), await server.signUp({ at })];
  const announce = ({ id }) => ok(owner.post(`/businesses/${id}/announcements`, { text: 'Sale' }));
  async function announceFromNewListing() {
    const listing = await addListing(owner, at);
    await ok(reportSubscription(owner, listing.id, 'active'));
    await announce(listing);
    return listing;
  }
  const [listing] = await Promise.all(Array.from({ length: 4 }, announceFromNewListing));
  await server.runJobs();
  await ok(owner.delete(`/businesses/${listing.id}`));
  const another = await announceFromNewListing();
  await server.runJobs();
  expect(await inboxOf(neighbour)).toHaveLength(1);

  server.clock.advance({ hours: 24 });
  await announce(another);
  await server.runJobs();
  expect(await inboxOf(neighbour)).toHaveLength(2);
});

it('lifts the daily caps with RATE_LIMITS=off', async () => {
  const { context, db } = server;
  const userId = randomUUID();
  await alreadyUsed(30, 'reports', userId);
  const claim = () => db.transaction((tx) => spend(tx, context, ['reports', userId]));
  await expect(claim()).rejects.toThrow('30 reports');
  context.settings.hasRateLimits = false;
  onTestFinished(() => void (context.settings.hasRateLimits = true));
  expect(await claim()).toEqual([]);
});
