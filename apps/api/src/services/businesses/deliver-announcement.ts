import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { cellsWithin } from '@dos/core/places/distance';
import { subHours } from 'date-fns/subHours';
import { and, eq, gt } from 'drizzle-orm';
import { isActiveUser } from '../../access/people';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { users } from '../../db/schema/account/users';
import { announcements, businesses } from '../../db/schema/businesses';
import type { JobData, Jobs } from '../../jobs/catalogue';
import { notify } from '../inbox/notify';
import { addToStatistics } from './statistics';

/** Small, because the embedded database holds up every request while a statement runs. */
const BATCH_SIZE = 200;

/** False when the listing or its owner's account has gone, which ends the delivery. */
async function deliverTo(
  tx: Database,
  announcementId: string,
  recipients: string[],
): Promise<boolean> {
  const [sent] = await tx
    .select({ business: businesses, text: announcements.text, at: announcements.sentAt })
    .from(announcements)
    .innerJoin(businesses, eq(businesses.id, announcements.businessId))
    .where(and(eq(announcements.id, announcementId), isActiveUser(businesses.ownerId)))
    .for('key share', { of: businesses });
  if (!sent) return false;

  const { business, text, at } = sent;
  const told = await notify(tx, {
    recipients,
    topic: 'announcements',
    title: business.name,
    body: text,
    subject: { type: 'business', id: business.id },
    actorId: business.ownerId,
    at,
    eventId: announcementId,
  });
  if (told.length > 0) await addToStatistics(tx, business, at, 'announcementReach', told.length);
  return true;
}

/** Nearest owners first. A second run tells, and counts, only those whom the first did not. */
export async function deliverAnnouncement(
  { db }: Context,
  { announcementId, cell: origin, radiusKm }: JobData['deliver-announcement'],
): Promise<void> {
  for (const { cell } of cellsWithin(origin, radiusKm)) {
    const residents = await db.select({ id: users.id }).from(users).where(eq(users.cell, cell));
    await yieldToRequests();
    for (let start = 0; start < residents.length; start += BATCH_SIZE) {
      const batch = residents.slice(start, start + BATCH_SIZE).map(({ id }) => id);
      if (!(await db.transaction((tx) => deliverTo(tx, announcementId, batch)))) return;
      await yieldToRequests();
    }
  }
}

/** For a queue that was lost at `lostAt`: delivers that day's announcements to whoever lacks them. */
export async function resumeAnnouncements(tx: Database, jobs: Jobs, lostAt: Date): Promise<void> {
  const { id: announcementId, radiusKm, sentAt } = announcements;
  const recent = await tx
    .select({ announcementId, radiusKm, cell: businesses.cell })
    .from(announcements)
    .innerJoin(businesses, eq(businesses.id, announcements.businessId))
    .where(gt(sentAt, subHours(lostAt, 24)));
  for (const delivery of recent) await jobs.enqueue(tx, 'deliver-announcement', delivery);
}
