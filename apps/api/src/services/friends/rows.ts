import type { Page } from '@dos/core/api/common';
import type { Friendship, FriendshipLink, FriendshipsQuery } from '@dos/core/api/friends';
import { and, desc, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import { found } from '../../access/found';
import { isOnShow } from '../../access/dogs';
import { isActive, isUnblocked, isVisibleTo, personColumns } from '../../access/people';
import type { Viewer } from '../../access/viewer';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { pastTimeCursor, toPage } from '../../db/paging';
import { users } from '../../db/schema/account/users';
import { dogs } from '../../db/schema/dogs';
import { friendships } from '../../db/schema/friends';
import { friendshipLinkWith } from './links';

const { fromUserId, toUserId, status } = friendships;

export const isLive = inArray(status, ['pending', 'accepted']);

/** The viewer's friendships with people whom they may see, last changed first. */
function selectFriendships(
  db: Database,
  viewerId: string,
  where: SQL | undefined,
  limit: number,
): Promise<(Friendship & { updatedAt: Date })[]> {
  const otherId = sql`case when ${fromUserId} = ${viewerId} then ${toUserId} else ${fromUserId} end`;
  return db
    .select({
      id: friendships.id,
      fromUserId,
      toUserId,
      viaDogId: dogs.id,
      viaDogName: dogs.name,
      status,
      conversationId: friendships.conversationId,
      person: personColumns,
      updatedAt: friendships.updatedAt,
    })
    .from(friendships)
    .innerJoin(users, eq(users.id, otherId))
    .leftJoin(
      dogs,
      and(
        eq(dogs.id, friendships.viaDogId),
        eq(dogs.ownerId, toUserId),
        or(isOnShow, eq(dogs.ownerId, viewerId)),
      ),
    )
    .where(
      and(
        or(eq(fromUserId, viewerId), eq(toUserId, viewerId)),
        isActive,
        isUnblocked(viewerId, users.id),
        where,
      ),
    )
    .orderBy(desc(friendships.updatedAt), desc(friendships.id))
    .limit(limit);
}

export async function readFriendship(
  db: Database,
  viewerId: string,
  id: string,
): Promise<Friendship> {
  return found(await selectFriendships(db, viewerId, eq(friendships.id, id), 1), 'friend request');
}

export async function readFriendshipLink(
  db: Database,
  viewerId: string,
  userId: string,
): Promise<FriendshipLink | null> {
  const { rows } = await db.execute<{ link: FriendshipLink | null }>(
    sql`select ${friendshipLinkWith(viewerId, userId)} as link where ${isVisibleTo(viewerId, userId)}`,
  );
  return rows[0]?.link ?? null;
}

export async function listFriendships(
  { db }: Context,
  viewer: Viewer,
  { state, cursor, limit }: FriendshipsQuery,
): Promise<Page<Friendship>> {
  const byState = {
    requested: and(eq(status, 'pending'), eq(fromUserId, viewer.id)),
    incoming: and(eq(status, 'pending'), eq(toUserId, viewer.id)),
    friends: eq(status, 'accepted'),
  };
  const where = and(
    state ? byState[state] : isLive,
    pastTimeCursor(cursor, [friendships.updatedAt, friendships.id], 'desc'),
  );
  const rows = await selectFriendships(db, viewer.id, where, limit + 1);
  return toPage(rows, limit, (row) => [row.updatedAt, row.id]);
}
