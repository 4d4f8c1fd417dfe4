import { and, eq, inArray, sql, type SQLWrapper } from 'drizzle-orm';
import { isActiveUser } from '../../access/people';
import type { Database } from '../../db/database';
import { businesses, reviews } from '../../db/schema/businesses';

/**
 * Counts the listings' ratings afresh from the reviews of active accounts. Call it in the
 * transaction that changes a review, or that deletes, suspends or restores its author, after the
 * change. `businessIds` may be a subquery.
 */
export async function recalculateRatings(
  tx: Database,
  businessIds: string[] | SQLWrapper,
): Promise<void> {
  // Locked first, in a fixed order, so that the count sees whoever held the lock before.
  const locked = await tx
    .select({ id: businesses.id })
    .from(businesses)
    .where(inArray(businesses.id, businessIds))
    .orderBy(businesses.id)
    .for('no key update');
  await tx.execute(sql`
    update ${businesses} set (rating_sum, rating_count) = (
      select coalesce(sum(${reviews.stars}), 0), count(*) from ${reviews}
      where ${and(eq(reviews.businessId, businesses.id), isActiveUser(reviews.authorId))})
    where ${businesses.id} = any(${sql.param(locked.map(({ id }) => id))}::uuid[])`);
}
