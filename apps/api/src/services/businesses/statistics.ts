import type { DayCounts, ListingTap } from '@dos/core/api/businesses/listings';
import type { Page } from '@dos/core/api/common';
import type { CalendarDate } from '@dos/core/calendar';
import { limits } from '@dos/core/limits';
import { addHours } from 'date-fns/addHours';
import { and, desc, eq, gt, sql } from 'drizzle-orm';
import {
  requireListing,
  requireOwnListing,
  requireSubscription,
  type Business,
} from '../../access/businesses';
import type { Viewer } from '../../access/viewer';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { businessStats } from '../../db/schema/businesses';

type Counter = Exclude<keyof DayCounts, 'day'>;

const COUNTER_OF: Record<ListingTap, Counter> = { view: 'views', call: 'callTaps' };
const DEGREES_PER_HOUR = 15;

/** A listing has no time zone, so its days turn at midnight by the sun at its longitude. */
function dayAt({ lng }: Business, instant: Date): CalendarDate {
  return addHours(instant, Math.round(lng / DEGREES_PER_HOUR))
    .toISOString()
    .slice(0, 10);
}

/** The caller's transaction must hold the listing, so that it cannot be deleted meanwhile. */
export async function addToStatistics(
  tx: Database,
  business: Business,
  at: Date,
  counter: Counter,
  amount: number,
): Promise<void> {
  await tx
    .insert(businessStats)
    .values({ businessId: business.id, day: dayAt(business, at), [counter]: amount })
    .onConflictDoUpdate({
      target: [businessStats.businessId, businessStats.day],
      set: { [counter]: sql`${businessStats[counter]} + ${amount}` },
    });
}

/** Counted with or without a subscription, so a new subscriber starts with a history. */
export function countTap(
  { db, clock }: Context,
  viewer: Viewer,
  businessId: string,
  kind: ListingTap,
): Promise<void> {
  return db.transaction(async (tx) => {
    const business = await requireListing(tx, viewer.id, businessId, { forUpdate: true });
    if (business.ownerId === viewer.id) return;
    await addToStatistics(tx, business, clock.now(), COUNTER_OF[kind], 1);
  });
}

/** Newest first. Days on which nothing happened are left out. */
export async function readStatistics(
  { db, clock }: Context,
  viewer: Viewer,
  businessId: string,
): Promise<Page<DayCounts>> {
  const now = clock.now();
  const business = await requireOwnListing(db, viewer.id, businessId);
  requireSubscription(business, now);
  const dayBeforeFirst = dayAt(business, addHours(now, -24 * limits.statisticsDays));
  const items = await db
    .select()
    .from(businessStats)
    .where(and(eq(businessStats.businessId, businessId), gt(businessStats.day, dayBeforeFirst)))
    .orderBy(desc(businessStats.day));
  return { items, nextCursor: null };
}
