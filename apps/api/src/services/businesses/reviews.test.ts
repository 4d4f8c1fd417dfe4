import { eq } from 'drizzle-orm';
import { afterAll, expect, it } from 'vitest';
import { addListing } from '../../../test/businesses';
import { ok, startTestServer } from '../../../test/harness';
import { users } from '../../db/schema/account/users';
import { reviews } from '../../db/schema/businesses';
import { notifications } from '../../db/schema/inbox';
import { recalculateRatings } from './ratings';

const server = await startTestServer();
afterAll(server.close);
const { db } = server;

async function setUp() {
  const [owner, author] = [await server.signUp(), await server.signUp({ name: 'Owner B' })];
  const path = `/businesses/${(await addListing(owner)).id}`;
  return {
    owner,
    author,
    path,
    write: (user, stars, text?) => user.put(`${path}/review`, { stars, text }),
    listed: async (user = owner) => (await ok(user.get(`${path}/reviews`))).items,
    async rating() {
      const { ratingAvg, ratingCount } = await ok(owner.get(path));
      return [ratingAvg, ratingCount];
    },
  };
}

const titlesFor = async ({ id }) =>
  (await db.select().from(notifications).where(eq(notifications.userId, id))).map((n) => n.title);

it('replaces a second review, recalculates and tells the owner once', async () => {
  const { owner, author, path, write, listed, rating } = await setUp();
  expect(await rating()).toEqual([0, 0]);
  await ok(write(author, 4, 'Good'));
  expect(await rating()).toEqual([4, 1]);

  await ok(write(author, 2, 'Less good'));
  expect(await rating()).toEqual([2, 1]);
  const edited = { stars: 2, text: 'Less good', author: { displayName: 'Owner B' } };
  expect(await listed()).toMatchObject([edited]);
  expect((await ok(author.get(path))).myReview).toMatchObject(edited);
  expect(await titlesFor(owner)).toEqual(['New review of Paws & Suds']);
});

it('counts twenty simultaneous reviewers exactly, and pages through them', async () => {
  const { owner, path, write, rating } = await setUp();
  const crowd = [];
  while (crowd.length < 20) crowd.push(await server.signUp());
  const doubleTaps = crowd.flatMap((user, index) => [0, 1].map(() => write(user, (index % 4) + 2)));
  await Promise.all(doubleTaps.map(ok));
  expect(await rating()).toEqual([3.5, 20]);

  const first = await ok(owner.get(`${path}/reviews?limit=15`));
  const second = await ok(owner.get(`${path}/reviews?cursor=${first.nextCursor}`));
  expect([...first.items, ...second.items].map(({ authorId }) => authorId).sort()).toEqual(
    crowd.map(({ id }) => id).sort(),
  );
});

it("refuses the owner's own review, stars out of range and over-long text", async () => {
  const { owner, author, write, rating } = await setUp();
  expect((await write(owner, 5)).body.message).toBe('You cannot review your own listing.');
  for (const stars of [0, 6, 3.5, '4', undefined]) {
    expect((await write(author, stars)).body.fields).toHaveProperty('stars');
  }
  expect((await write(author, 5, '🐕'.repeat(1001))).body.fields).toHaveProperty('text');
  expect(await rating()).toEqual([0, 0]);
  await ok(write(author, 5, '🐕'.repeat(1000)));
});

it('lets only the business reply, with no subscription, and tells the author once', async () => {
  const { owner, author, write, listed } = await setUp();
  const { id } = await ok(write(author, 3));
  const reply = (user, text) => user.put(`/reviews/${id}/reply`, { reply: text });
  expect((await reply(author, 'Me again')).status).toBe(403);

  await Promise.all([ok(reply(owner, 'Thank you')), ok(reply(owner, 'Thank you'))]);
  await ok(write(author, 4));
  expect(await listed(author)).toMatchObject([{ stars: 4, reply: 'Thank you' }]);
  expect(await titlesFor(author)).toEqual(['Paws & Suds replied to your review']);
  expect((await ok(reply(owner, ' '))).reply).toBeNull();
});

it('marks a reply as outdated by an edit, until the business answers what is there', async () => {
  const { owner, author, write, listed } = await setUp();
  await ok(write(author, 4, 'Fine'));
  const { id, isReplyOutdated } = await ok(write(author, 5, 'Great'));
  const reply = (answers?) => ok(owner.put(`/reviews/${id}/reply`, { reply: 'Thanks', answers }));
  const marks = [isReplyOutdated];
  for (const step of [
    () => reply(),
    () => write(author, 5, 'Great'),
    () => write(author, 5, 'Awful'),
    () => write(author, 5, 'Awful'),
    () => reply({ stars: 5, text: 'Great' }),
    () => reply({ stars: 5, text: 'Awful' }),
    () => write(author, 1, 'Awful'),
  ]) {
    await step();
    marks.push((await listed())[0].isReplyOutdated);
  }
  expect(marks).toEqual([false, false, false, true, true, true, false, true]);
});

it.each(['nobody', 'the owner', 'the author'])(
  'keeps a review and its stars when %s blocks, and lets only its author delete it',
  async (blocker) => {
    const { owner, author, write, listed, rating } = await setUp();
    const reader = await server.signUp();
    await ok(write(reader, 5));
    const { id } = await ok(write(author, 1, 'Poor'));
    if (blocker === 'the owner') await ok(owner.put(`/blocks/${author.id}`));
    if (blocker === 'the author') await ok(author.put(`/blocks/${owner.id}`));
    const own = async () => (await ok(author.get('/me/reviews'))).items;

    expect((await owner.delete(`/reviews/${id}`)).status).toBe(404);
    expect([await rating(), (await listed(reader)).length]).toEqual([[3, 2], 2]);
    expect(await own()).toMatchObject([
      { id, text: 'Poor', businessName: 'Paws & Suds', isListed: blocker !== 'the owner' },
    ]);

    await ok(author.delete(`/reviews/${id}`));
    expect([await rating(), (await listed(reader)).length, await own()]).toEqual([[5, 1], 1, []]);
  },
);

it('hides a review across a block, from that reader only', async () => {
  const { author, write, listed } = await setUp();
  const reader = await server.signUp();
  await ok(write(author, 1));
  await server.block(reader, author);
  expect([(await listed(reader)).length, (await listed()).length]).toEqual([0, 1]);
});

it.each(['deletedAt', 'suspendedAt'])(
  "drops a review once its author's %s is set",
  async (field) => {
    const { author, write, listed, rating } = await setUp();
    await ok(write(author, 1));
    await ok(write(await server.signUp(), 5));

    await db.transaction(async (tx) => {
      await tx
        .update(users)
        .set({ [field]: new Date() })
        .where(eq(users.id, author.id));
      await recalculateRatings(
        tx,
        tx.select({ id: reviews.businessId }).from(reviews).where(eq(reviews.authorId, author.id)),
      );
    });
    expect(await rating()).toEqual([5, 1]);
    expect(await listed()).toMatchObject([{ stars: 5 }]);
  },
);
