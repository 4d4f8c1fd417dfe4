import {
  answersEarlier,
  type NewReply,
  type OwnReview,
  type Review,
  type ReviewFields,
} from '@dos/core/api/businesses/reviews';
import type { Page, PageQuery } from '@dos/core/api/common';
import { Refusal } from '@dos/core/api/errors';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { isListedFor, requireListing, requireOwnListing } from '../../access/businesses';
import { found } from '../../access/found';
import { isActive, isUnblocked, personColumns } from '../../access/people';
import type { Viewer } from '../../access/viewer';
import type { Context } from '../../context';
import { onlyRow, type Database } from '../../db/database';
import { pastTimeCursor, toPage } from '../../db/paging';
import { users } from '../../db/schema/account/users';
import { businesses, reviews } from '../../db/schema/businesses';
import { notify } from '../inbox/notify';
import { recalculateRatings } from './ratings';

function toReview(row: { review: typeof reviews.$inferSelect; author: Review['author'] }): Review {
  const { review, author } = row;
  return { ...review, author, createdAt: review.createdAt.toISOString() };
}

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
  return rows.map(toReview);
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

/** With those of listings that a block hides, so that their author can still delete them. */
export async function listMyReviews(
  { db }: Context,
  viewer: Viewer,
  { cursor, limit }: PageQuery,
): Promise<Page<OwnReview>> {
  const rows = await db
    .select({
      review: reviews,
      author: personColumns,
      listing: { businessName: businesses.name, isListed: isListedFor(viewer.id).mapWith(Boolean) },
    })
    .from(reviews)
    .innerJoin(users, eq(users.id, reviews.authorId))
    .innerJoin(businesses, eq(businesses.id, reviews.businessId))
    .where(
      and(
        eq(reviews.authorId, viewer.id),
        pastTimeCursor(cursor, [reviews.createdAt, reviews.id], 'desc'),
      ),
    )
    .orderBy(desc(reviews.createdAt), desc(reviews.id))
    .limit(limit + 1);
  const own = rows.map((row) => ({ ...toReview(row), ...row.listing }));
  return toPage(own, limit, (row) => [row.createdAt, row.id]);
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
    const isReplyOutdated = sql`${reviews.reply} is not null and (${reviews.isReplyOutdated}
      or ${reviews.stars} <> ${fields.stars} or ${reviews.text} <> ${fields.text})`;
    const saved = onlyRow(
      await tx
        .insert(reviews)
        .values({ ...fields, businessId, authorId: viewer.id, createdAt: now })
        .onConflictDoUpdate({
          target: [reviews.authorId, reviews.businessId],
          set: { ...fields, isReplyOutdated },
        })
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
    return toReview({ review: saved, author });
  });
}

export function deleteReview({ db }: Context, viewer: Viewer, reviewId: string): Promise<void> {
  const isOwn = and(eq(reviews.id, reviewId), eq(reviews.authorId, viewer.id));
  return db.transaction(async (tx) => {
    const { businessId } = found(await tx.delete(reviews).where(isOwn).returning(), 'review');
    await recalculateRatings(tx, [businessId]);
  });
}

export function replyToReview(
  { db, clock }: Context,
  viewer: Viewer,
  reviewId: string,
  given: NewReply,
): Promise<Review> {
  const isThisReview = eq(reviews.id, reviewId);
  const read = async (tx: Database): Promise<Review> =>
    found(await selectReviews(tx, viewer, isThisReview), 'review');

  return db.transaction(async (tx) => {
    const { businessId } = await read(tx);
    const { name } = await requireOwnListing(tx, viewer.id, businessId, { forUpdate: true });
    // Read again under the lock, so that a double tap tells the author once.
    const review = await read(tx);
    const reply = given.reply || null;
    const isReplyOutdated = reply !== null && answersEarlier(given, review);
    await tx.update(reviews).set({ reply, isReplyOutdated }).where(isThisReview);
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
    return { ...review, reply, isReplyOutdated };
  });
}
