import { randomUUID } from 'node:crypto';
import type { Announcement, NewAnnouncement } from '@dos/core/api/businesses/announcements';
import type { Page, PageQuery } from '@dos/core/api/common';
import { limits } from '@dos/core/limits';
import { and, desc, eq, exists, type SQL } from 'drizzle-orm';
import { requireOwnListing, requireSubscription } from '../../access/businesses';
import type { Viewer } from '../../access/viewer';
import type { Context } from '../../context';
import { isRepeatedCreate } from '../../db/client-ids';
import { onlyRow, type Database } from '../../db/database';
import { pastTimeCursor, toPage } from '../../db/paging';
import { announcements } from '../../db/schema/businesses';
import { notifications } from '../../db/schema/inbox';
import { spend } from '../safety/caps/caps';

async function selectAnnouncements(
  db: Database,
  match: SQL | undefined,
  limit = 1,
): Promise<Announcement[]> {
  const rows = await db
    .select()
    .from(announcements)
    .where(match)
    .orderBy(desc(announcements.sentAt), desc(announcements.id))
    .limit(limit);
  return rows.map((row) => ({ ...row, sentAt: row.sentAt.toISOString() }));
}

export function announcementsSentTo(
  db: Database,
  userId: string,
  businessId: string,
): Promise<Announcement[]> {
  const notices = db
    .select({ id: notifications.id })
    .from(notifications)
    .where(and(eq(notifications.eventId, announcements.id), eq(notifications.userId, userId)));
  const wasSent = and(eq(announcements.businessId, businessId), exists(notices));
  return selectAnnouncements(db, wasSent, limits.pageSize);
}

export async function listAnnouncements(
  { db, clock }: Context,
  viewer: Viewer,
  businessId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Announcement>> {
  requireSubscription(await requireOwnListing(db, viewer.id, businessId), clock.now());
  const onPage = and(
    eq(announcements.businessId, businessId),
    pastTimeCursor(cursor, [announcements.sentAt, announcements.id], 'desc'),
  );
  const rows = await selectAnnouncements(db, onPage, limit + 1);
  return toPage(rows, limit, (row) => [row.sentAt, row.id]);
}

/** Answers once it is stored. A job delivers it. A repeat gets the announcement as first sent. */
export function sendAnnouncement(
  context: Context,
  viewer: Viewer,
  businessId: string,
  { id = randomUUID(), ...fields }: NewAnnouncement,
): Promise<Announcement> {
  const { db, clock, jobs } = context;
  return db.transaction(async (tx) => {
    const business = await requireOwnListing(tx, viewer.id, businessId, { forUpdate: true });
    const isOwn = eq(announcements.businessId, businessId);
    if (!(await isRepeatedCreate(tx, announcements.id, id, isOwn))) {
      const sentAt = clock.now();
      requireSubscription(business, sentAt);
      await spend(tx, context, ['announcements', businessId]);
      await tx.insert(announcements).values({ ...fields, id, businessId, sentAt });
      await jobs.enqueue(tx, 'deliver-announcement', {
        announcementId: id,
        cell: business.cell,
        radiusKm: fields.radiusKm,
      });
    }
    return onlyRow(await selectAnnouncements(tx, eq(announcements.id, id)));
  });
}
