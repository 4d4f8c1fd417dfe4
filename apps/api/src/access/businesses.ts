import type { Subscription } from '@dos/core/api/businesses/billing';
import { Refusal } from '@dos/core/api/errors';
import { limits } from '@dos/core/limits';
import { addHours } from 'date-fns/addHours';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import { businesses } from '../db/schema/businesses';
import { found } from './found';
import { hasNotBlocked, isActiveUser, type UserId } from './people';

export type Business = typeof businesses.$inferSelect;

interface Locking {
  /** Other changes to the listing and its reviews wait until the transaction ends. */
  forUpdate?: boolean;
}

/**
 * For queries on `businesses`: the viewer may see the listing. Their own blocks hide none, or they
 * could block a dog's owner, see which listing goes, and so learn that person's address.
 */
export function isListedFor(viewerId: UserId): SQL {
  return sql`(${isActiveUser(businesses.ownerId)} and ${hasNotBlocked(businesses.ownerId, viewerId)})`;
}

export async function requireListing(
  db: Database,
  viewerId: string,
  businessId: string,
  { forUpdate = false }: Locking = {},
): Promise<Business> {
  const query = db
    .select()
    .from(businesses)
    .where(and(eq(businesses.id, businessId), isListedFor(viewerId)));
  return found(await (forUpdate ? query.for('no key update') : query), 'listing');
}

export async function requireOwnListing(
  db: Database,
  viewerId: string,
  businessId: string,
  locking?: Locking,
): Promise<Business> {
  const business = await requireListing(db, viewerId, businessId, locking);
  if (business.ownerId !== viewerId) {
    throw new Refusal('forbidden', 'Only the owner of this listing can do that.');
  }
  return business;
}

/** The downgrade is read from the clock, so it happens on time with no job to wait for. */
export function subscriptionAt(
  { subscriptionStatus, pastDueSince }: Business,
  now: Date,
): Subscription {
  if (subscriptionStatus !== 'past_due') {
    return { subscriptionStatus, isSubscribed: subscriptionStatus === 'active', graceEndsAt: null };
  }
  const graceEnd = pastDueSince && addHours(pastDueSince, limits.subscriptionGraceDays * 24);
  return graceEnd && now < graceEnd
    ? { subscriptionStatus, isSubscribed: true, graceEndsAt: graceEnd.toISOString() }
    : { subscriptionStatus: 'cancelled', isSubscribed: false, graceEndsAt: null };
}

export function requireSubscription(business: Business, now: Date): void {
  if (!subscriptionAt(business, now).isSubscribed) {
    throw new Refusal('subscription_required', 'Announcements and statistics need a subscription.');
  }
}
