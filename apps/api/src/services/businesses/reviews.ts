import type { Review, ReviewFields } from '@dos/core/api/businesses/reviews';
import type { Page, PageQuery } from '@dos/core/api/common';
import { Refusal } from '@dos/core/api/errors';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import { requireListing, requireOwnListing } from '../../access/businesses';
import { found } from '../../access/found';
import { isActive, isUnblocked, personColumns } from '../../access/people';
import type { Viewer } from '../../access/viewer';
import type { Context } from '../../context';
import { onlyRow, type Database } from '../../db/database';
import { pastTimeCursor, toPage } from '../../db/paging';
import { users } from '../../db/schema/account/users';
import { reviews } from '../../db/schema/businesses';
import { notify } from '../inbox/notify';
import { recalculateRatings } from './ratings';

/** The reviews that match and whose authors the viewer may see, newest first. */
async function selectReviews(
  db: Database,
  viewer: Viewer,
  match: SQL | undefined,
  limit = 1,
): Promise<Review[]> {
  const rows = await db
    .select({ review: reviews, author: personColumns })
    .from(reviews)
    .innerJoin(users, eq(users.id, reviews.authorId))
    .where(and(match, isActive, isUnblocked(viewer.id, reviews.authorId)))
    .orderBy(desc(reviews.createdAt), desc(reviews.id))
    .limit(limit);
  return rows.map(({ review, author }) => ({
    ...review,
    author,
    createdAt: review.createdAt.toISOString(),
  }));
}

export async function findOwnReview(
  db: Database,
  viewer: Viewer,
  businessId: string,
): Promise<Review | null> {
  const isOwn = and(eq(reviews.authorId, viewer.id), eq(reviews.businessId, businessId));
  return (await selectReviews(db, viewer, isOwn))[0] ?? null;
}

export async function listReviews(
  { db }: Context,
  viewer: Viewer,
  businessId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Review>> {
  await requireListing(db, viewer.id, businessId);
  const onPage = and(
    eq(reviews.businessId, businessId),
    pastTimeCursor(cursor, [reviews.createdAt, reviews.id], 'desc'),
  );
  const rows = await selectReviews(db, viewer, onPage, limit + 1);
  return toPage(rows, limit, (row) => [row.createdAt, row.id]);
}

/** A second review replaces the first, and keeps its date and the business's reply. */
export function writeReview(
  { db, clock }: Context,
  viewer: Viewer,
  businessId: string,
  fields: ReviewFields,
): Promise<Review> {
  return db.transaction(async (tx) => {
    // Takes turns with the author's deletion or suspension, whose recount would miss this review.
    const authors = await tx
      .select(personColumns)
      .from(users)
      .where(and(eq(users.id, viewer.id), isActive))
      .for('share');
    const author = found(authors, 'account');
    const business = await requireListing(tx, viewer.id, businessId, { forUpdate: true });
    if (business.ownerId === viewer.id) {
      throw new Refusal('forbidden', 'You cannot review your own listing.');
    }

    const now = clock.now();
    const saved = onlyRow(
      await tx
        .insert(reviews)
        .values({ ...fields, businessId, authorId: viewer.id, createdAt: now })
        .onConflictDoUpdate({ target: [reviews.authorId, reviews.businessId], set: fields })
        .returning(),
    );
    await recalculateRatings(tx, [businessId]);
    await notify(tx, {
      recipients: [business.ownerId],
      topic: 'reviews',
      title: `New review of ${business.name}`,
      body: `${viewer.displayName} wrote a review.`,
      subject: { type: 'business', id: businessId },
      actorId: viewer.id,
      at: now,
      // Edits share the event, so the owner hears of each review once.
      eventId: saved.id,
    });
    return { ...saved, author, createdAt: saved.createdAt.toISOString() };
  });
}

export function replyToReview(
  { db, clock }: Context,
  viewer: Viewer,
  reviewId: string,
  text: string,
): Promise<Review> {
  const isThisReview = eq(reviews.id, reviewId);
  const read = async (tx: Database): Promise<Review> =>
    found(await selectReviews(tx, viewer, isThisReview), 'review');

  return db.transaction(async (tx) => {
    const { businessId } = await read(tx);
    const { name } = await requireOwnListing(tx, viewer.id, businessId, { forUpdate: true });
    // Read again under the lock, so that a double tap tells the author once.
    const review = await read(tx);
    const reply = text || null;
    await tx.update(reviews).set({ reply }).where(isThisReview);
    if (reply && !review.reply) {
      await notify(tx, {
        recipients: [review.authorId],
        topic: 'reviews',
        title: `${name} replied to your review`,
        body: reply,
        subject: { type: 'business', id: businessId },
        actorId: viewer.id,
        at: clock.now(),
      });
    }
    return { ...review, reply };
  });
}
