import type { Subscription, SubscriptionChange } from '@dos/core/api/businesses/billing';
import { Refusal } from '@dos/core/api/errors';
import { eq } from 'drizzle-orm';
import { requireOwnListing, subscriptionAt } from '../../access/businesses';
import type { Viewer } from '../../access/viewer';
import type { Context } from '../../context';
import { onlyRow } from '../../db/database';
import { businesses } from '../../db/schema/businesses';

export async function readSubscription(
  { db, clock }: Context,
  viewer: Viewer,
  businessId: string,
): Promise<Subscription> {
  return subscriptionAt(await requireOwnListing(db, viewer.id, businessId), clock.now());
}

/** Takes the owner's word, as test payments leave no receipt. Store billing must verify one here. */
export function changeSubscription(
  { db, clock }: Context,
  viewer: Viewer,
  businessId: string,
  change: SubscriptionChange,
): Promise<Subscription> {
  return db.transaction(async (tx) => {
    const now = clock.now();
    const business = await requireOwnListing(tx, viewer.id, businessId, { forUpdate: true });
    const isPastDue = change.subscriptionStatus === 'past_due';
    if (isPastDue && !subscriptionAt(business, now).isSubscribed) {
      throw new Refusal('conflict', 'Only a running subscription can fall past due.');
    }
    const saved = await tx
      .update(businesses)
      // A second failed payment does not restart the grace period.
      .set({ ...change, pastDueSince: isPastDue ? (business.pastDueSince ?? now) : null })
      .where(eq(businesses.id, businessId))
      .returning();
    return subscriptionAt(onlyRow(saved), now);
  });
}
