import type { Page, PageQuery } from '@dos/core/api/common';
import type { Device, InboxItem, UnreadCounts } from '@dos/core/api/inbox';
import { and, desc, eq, exists, inArray, isNull, ne, or, sql, type SQL } from 'drizzle-orm';
import { isListedFor } from '../../access/businesses';
import { isReadableBy } from '../../access/chat';
import { isVisibleTo } from '../../access/people';
import type { Viewer } from '../../access/viewer';
import type { Context } from '../../context';
import { onlyRow, prepared, type Database } from '../../db/database';
import { mapPage, pastTimeCursor, toPage } from '../../db/paging';
import { businesses } from '../../db/schema/businesses';
import { conversations, messages } from '../../db/schema/chat';
import { friendships } from '../../db/schema/friends';
import { devices, notifications } from '../../db/schema/inbox';

const { userId, actorId, createdAt, readAt } = notifications;

const isFromShownListing = exists(sql`(
  select from ${businesses}
  where ${businesses.id} = ${notifications.subjectId} and ${businesses.ownerId} = ${actorId}
    and ${isListedFor(userId)})`);

/** An item may quote whoever caused it, so it shows only while they, or their listing, do. */
const isShown = or(isNull(actorId), isVisibleTo(userId, actorId), isFromShownListing);

function toInboxItem(row: typeof notifications.$inferSelect): InboxItem {
  const { id, topic, title, body, subjectType, subjectId } = row;
  const times = {
    createdAt: row.createdAt.toISOString(),
    readAt: row.readAt?.toISOString() ?? null,
  };
  return { id, topic, title, body, subjectType, subjectId, ...times };
}

export async function listInbox(
  { db }: Context,
  viewer: Viewer,
  { cursor, limit }: PageQuery,
): Promise<Page<InboxItem>> {
  const rows = await db
    .select()
    .from(notifications)
    .where(
      and(
        eq(userId, viewer.id),
        isShown,
        pastTimeCursor(cursor, [createdAt, notifications.id], 'desc'),
      ),
    )
    .orderBy(desc(createdAt), desc(notifications.id))
    .limit(limit + 1);
  return mapPage(
    toPage(rows, limit, (row) => [row.createdAt, row.id]),
    toInboxItem,
  );
}

/** Each of these users' item for one event. */
export async function readEventItems(
  db: Database,
  eventId: string,
  userIds: string[],
): Promise<{ userId: string; item: InboxItem }[]> {
  const rows = await db
    .select()
    .from(notifications)
    .where(and(eq(notifications.eventId, eventId), inArray(userId, userIds)));
  return rows.map((row) => ({ userId: row.userId, item: toInboxItem(row) }));
}

export async function markInboxRead(
  { db, clock }: Context,
  viewer: Viewer,
  upToId: string,
): Promise<void> {
  const isNotNewer = sql`${createdAt} <= (
    select seen.created_at from notifications seen where seen.id = ${upToId} and seen.user_id = ${viewer.id})`;
  await db
    .update(notifications)
    .set({ readAt: clock.now() })
    .where(and(eq(userId, viewer.id), isNull(readAt), isNotNewer));
}

const unreadCounts = prepared((db) => {
  const viewerId = sql.placeholder('viewerId');
  const count = (from: SQL, ...conditions: (SQL | undefined)[]): SQL<number> =>
    sql`(select count(*)::int from ${from} where ${and(...conditions)})`;
  return db
    .select({
      messages: count(
        sql`${conversations}, ${messages}`,
        eq(messages.conversationId, conversations.id),
        isReadableBy(viewerId),
        ne(messages.senderId, viewerId),
        isNull(messages.readAt),
      ),
      friendRequests: count(
        sql`${friendships}`,
        eq(friendships.toUserId, viewerId),
        eq(friendships.status, 'pending'),
        isVisibleTo(viewerId, friendships.fromUserId),
      ),
      inbox: count(sql`${notifications}`, eq(userId, viewerId), isNull(readAt), isShown),
    })
    .from(sql`(select) as one_row`)
    .prepare('unread_counts');
});

export async function countUnread({ db }: Context, viewer: Viewer): Promise<UnreadCounts> {
  return onlyRow(await unreadCounts(db).execute({ viewerId: viewer.id }));
}

export async function registerDevice(
  { db, clock }: Context,
  viewer: Viewer,
  device: Device,
): Promise<void> {
  const registration = { ...device, registeredAt: clock.now() };
  await db
    .insert(devices)
    .values({ sessionId: viewer.sessionId, ...registration })
    .onConflictDoUpdate({ target: devices.sessionId, set: registration });
}
