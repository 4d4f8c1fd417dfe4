import { randomUUID } from 'node:crypto';
import {
  nextAnnouncementAt,
  type Announcement,
  type NewAnnouncement,
} from '@dos/core/api/businesses/announcements';
import type { Page, PageQuery } from '@dos/core/api/common';
import { Refusal } from '@dos/core/api/errors';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import { requireOwnListing, requireSubscription } from '../../access/businesses';
import type { Viewer } from '../../access/viewer';
import type { Context } from '../../context';
import { isRepeatedCreate } from '../../db/client-ids';
import { onlyRow, type Database } from '../../db/database';
import { pastTimeCursor, toPage } from '../../db/paging';
import { announcements } from '../../db/schema/businesses';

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

async function requireDaySinceLast(tx: Database, businessId: string, now: Date): Promise<void> {
  const [last] = await selectAnnouncements(tx, eq(announcements.businessId, businessId));
  const waitMs = last ? nextAnnouncementAt(last.sentAt).getTime() - now.getTime() : 0;
  if (waitMs > 0) {
    throw new Refusal('limit_reached', 'You can send one announcement every 24 hours.', {
      retryAfterSeconds: Math.ceil(waitMs / 1000),
    });
  }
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
  { db, clock, jobs }: Context,
  viewer: Viewer,
  businessId: string,
  { id = randomUUID(), ...fields }: NewAnnouncement,
): Promise<Announcement> {
  return db.transaction(async (tx) => {
    const business = await requireOwnListing(tx, viewer.id, businessId, { forUpdate: true });
    const isOwn = eq(announcements.businessId, businessId);
    if (!(await isRepeatedCreate(tx, announcements.id, id, isOwn))) {
      const sentAt = clock.now();
      requireSubscription(business, sentAt);
      await requireDaySinceLast(tx, businessId, sentAt);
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
