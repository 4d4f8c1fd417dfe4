import { randomUUID } from 'node:crypto';
import { cellOf } from '@dos/core/places/grid';
import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, it } from 'vitest';
import { addListing, northOf, reportSubscription } from '../../../test/businesses';
import { ok, startTestServer } from '../../../test/harness';
import { users } from '../../db/schema/account/users';
import { notifications } from '../../db/schema/inbox';
import { deliverAnnouncement } from './deliver-announcement';

const server = await startTestServer();
afterAll(server.close);
const { db, clock } = server;
let townsIssued = 0;

async function setUp({ isSubscribed = true, lng = 0 } = {}) {
  const at = { lat: 10 + townsIssued++, lng };
  const owner = await server.signUp({ at });
  const { id } = await addListing(owner, at);
  const report = (status) => reportSubscription(owner, id, status);
  if (isSubscribed) await ok(report('active'));
  const path = `/businesses/${id}`;
  return {
    at,
    owner,
    path,
    report,
    announce: (fields = {}) => owner.post(`${path}/announcements`, { text: 'Open day', ...fields }),
    statistics: () => owner.get(`${path}/statistics`),
  };
}

const recipientsOf = async ({ id }) =>
  (await db.select().from(notifications).where(eq(notifications.eventId, id))).map((n) => n.userId);

describe('a subscription', () => {
  it('opens announcements and statistics until it is cancelled', async () => {
    const { owner, path, report, announce, statistics } = await setUp({ isSubscribed: false });
    const statuses = async () =>
      [await announce(), await owner.get(`${path}/announcements`), await statistics()].map(
        ({ status }) => status,
      );
    expect(await statuses()).toEqual([402, 402, 402]);
    await ok(report('active'));
    expect(await statuses()).toEqual([200, 200, 200]);
    await ok(report('cancelled'));
    expect(await statuses()).toEqual([402, 402, 402]);
  });

  it('keeps access for exactly 7 days from the first failed payment', async () => {
    const { owner, path, report, announce, statistics } = await setUp();
    clock.set('2027-03-25T10:00:00Z');
    await ok(report('past_due'));
    clock.set('2027-04-01T09:59:59.999Z');
    expect(await ok(report('past_due'))).toEqual({
      subscriptionStatus: 'past_due',
      isSubscribed: true,
      graceEndsAt: '2027-04-01T10:00:00.000Z',
    });
    await ok(statistics());

    clock.set('2027-04-01T10:00:00Z');
    expect([(await announce()).status, (await statistics()).status]).toEqual([402, 402]);
    expect((await ok(owner.get(`${path}/subscription`))).subscriptionStatus).toBe('cancelled');
    expect((await report('past_due')).status).toBe(409);

    await ok(report('active'));
    expect((await ok(report('past_due'))).graceEndsAt).toBe('2027-04-08T10:00:00.000Z');
  });
});

describe('an announcement', () => {
  it('reaches an owner 5 km away, but not at 12 km, muted or across a block', async () => {
    const { at, owner, announce, statistics } = await setUp();
    const livingAt = (km) => server.signUp({ at: northOf(at, km) });
    const near = await livingAt(5);
    const [muted, blocker, blocked] = [await livingAt(1), await livingAt(1), await livingAt(1)];
    await livingAt(12);
    await ok(muted.patch('/me', { mutedTopics: ['announcements'] }));
    await server.block(blocker, owner);
    await server.block(owner, blocked);

    const sent = await ok(announce());
    await server.runJobs();
    expect(await recipientsOf(sent)).toEqual([near.id]);
    expect((await ok(statistics())).items).toMatchObject([{ announcementReach: 1 }]);

    clock.advance({ hours: 24 });
    const local = await ok(announce({ radiusKm: 3 }));
    await server.runJobs();
    expect(await recipientsOf(local)).toEqual([]);
  });

  it('goes out once in a rolling 24 hours, even when two are sent together', async () => {
    const { owner, path, announce } = await setUp();
    const replies = await Promise.all([announce(), announce()]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);

    clock.advance({ hours: 23, minutes: 59 });
    expect((await announce()).body).toMatchObject({ code: 'limit_reached', retryAfterSeconds: 60 });
    clock.advance({ minutes: 1 });
    const retried = { id: randomUUID(), text: 'Second' };
    await Promise.all([ok(announce(retried)), ok(announce(retried))]);
    const { items } = await ok(owner.get(`${path}/announcements`));
    expect(items.map(({ text }) => text)).toEqual(['Second', 'Open day']);
  });

  it.each([{ radiusKm: 11 }, { radiusKm: 0 }, { text: ' ' }, { text: 'x'.repeat(501) }])(
    'refuses a wrong field (%#)',
    async (fields) => {
      const { announce } = await setUp();
      expect(Object.keys((await announce(fields)).body.fields)).toEqual(Object.keys(fields));
    },
  );

  it('tells and counts a crowded cell once, however often the job runs', async () => {
    const { at, announce, statistics } = await setUp();
    const resident = { cell: cellOf(at), offsetLat: 0, offsetLng: 0, createdAt: clock.now() };
    await db.insert(users).values(Array(450).fill(resident));
    const sent = await ok(announce({ radiusKm: 1 }));
    await server.runJobs();
    const job = { announcementId: sent.id, cell: resident.cell, radiusKm: 1 };
    await deliverAnnouncement(server.context, job);

    expect(await recipientsOf(sent)).toHaveLength(450);
    expect((await ok(statistics())).items).toMatchObject([{ announcementReach: 450 }]);
  });

  it.each([
    ['its listing is deleted', ({ owner, path }) => ok(owner.delete(path))],
    [
      'its sender is suspended',
      ({ owner }) =>
        db.update(users).set({ suspendedAt: clock.now() }).where(eq(users.id, owner.id)),
    ],
  ])('is dropped if %s before delivery', async (_, withdraw) => {
    const business = await setUp();
    await server.signUp({ at: business.at });
    const sent = await ok(business.announce());
    await withdraw(business);
    await server.runJobs();
    expect(await recipientsOf(sent)).toEqual([]);
  });
});

it("counts visitors' taps by the listing's own day, for 30 days", async () => {
  const { owner, path, report, statistics } = await setUp({ isSubscribed: false, lng: -120 });
  const visitor = await server.signUp();
  const tap = (user, kind) => ok(user.post(`${path}/taps`, { kind }));
  clock.set('2027-06-02T03:00:00Z');
  await Promise.all([tap(visitor, 'view'), tap(visitor, 'view'), tap(owner, 'view')]);
  clock.set('2027-06-02T18:00:00Z');
  await tap(visitor, 'call');

  await ok(report('active'));
  const second = { day: '2027-06-02', views: 0, callTaps: 1, announcementReach: 0 };
  const first = { day: '2027-06-01', views: 2, callTaps: 0, announcementReach: 0 };
  expect((await ok(statistics())).items).toEqual([second, first]);
  clock.set('2027-07-01T18:00:00Z');
  expect((await ok(statistics())).items).toEqual([second]);
});

it('does not let anyone find the owner of a listing by blocking people', async () => {
  const { at, owner, path, announce } = await setUp();
  const neighbour = await server.signUp({ at });
  const review = await ok(neighbour.put(`${path}/review`, { stars: 4 }));
  await ok(owner.put(`/reviews/${review.id}/reply`, { reply: 'Thanks' }));
  await ok(announce());
  await server.runJobs();
  const paths = ['/businesses', path, `${path}/reviews`, '/notifications', '/me/unread'];
  const look = () => Promise.all(paths.map(async (url) => (await neighbour.get(url)).body));
  const before = await look();
  expect(before.at(-1).inbox).toBe(2);

  await ok(neighbour.put(`/blocks/${owner.id}`));
  expect(await look()).toEqual(before);
  expect((await ok(owner.get('/notifications'))).items).toEqual([]);

  await ok(owner.put(`/blocks/${neighbour.id}`));
  expect((await ok(neighbour.get('/notifications'))).items).toEqual([]);
});

it('shows on the listing the announcements that reached the viewer, newest first', async () => {
  const { at, path, announce } = await setUp();
  const [near, far] = [await server.signUp({ at }), await server.signUp({ at: northOf(at, 8) })];
  for (const fields of [{ text: 'For all' }, { text: 'For neighbours', radiusKm: 3 }]) {
    await ok(announce(fields));
    await server.runJobs();
    clock.advance({ hours: 25 });
  }
  const shownTo = async (user) => (await ok(user.get(path))).announcements.map(({ text }) => text);
  expect([await shownTo(near), await shownTo(far)]).toEqual([
    ['For neighbours', 'For all'],
    ['For all'],
  ]);
});
