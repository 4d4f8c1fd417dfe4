import type { Page } from '@dos/core/api/common';
import type {
  Friendship,
  FriendshipLink,
  FriendshipsQuery,
} from '@dos/core/api/friends/friendships';
import { and, desc, eq, inArray, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { isOnShow } from '../../access/dogs';
import { found } from '../../access/found';
import { isActive, isUnblocked, isVisibleTo, personColumns } from '../../access/people';
import type { Viewer } from '../../access/viewer';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { pastTimeCursor, toPage } from '../../db/paging';
import { users } from '../../db/schema/account/users';
import { dogs } from '../../db/schema/dogs';
import { friendships } from '../../db/schema/friends';
import { neighbourRow, toNeighbourDog, type NeighbourRow } from '../dogs/profiles';
import { friendshipLinkWith } from './links';

const { fromUserId, toUserId, fromDogId, viaDogId, status } = friendships;

export const isLive = inArray(status, ['pending', 'accepted']);

/** Selects a dog that a request named, while it is still that user's and the viewer may see it. */
function namedDog<Value>(
  value: SQLWrapper,
  dogId: SQLWrapper,
  ownerId: SQLWrapper,
  viewerId: string,
): SQL<Value | null> {
  return sql`(
    select ${value} from ${dogs}
    where ${dogs.id} = ${dogId} and ${dogs.ownerId} = ${ownerId}
      and (${isOnShow} or ${dogs.ownerId} = ${viewerId}))`;
}

/** The viewer's friendships with people whom they may see, last changed first. */
async function selectFriendships(
  db: Database,
  viewer: Viewer,
  where: SQL | undefined,
  limit: number,
): Promise<(Friendship & { updatedAt: Date })[]> {
  const theirs = (ifRecipient: SQLWrapper, ifSender: SQLWrapper): SQL =>
    sql`case when ${fromUserId} = ${viewer.id} then ${ifRecipient} else ${ifSender} end`;
  const rows = await db
    .select({
      id: friendships.id,
      fromUserId,
      toUserId,
      viaDogId: namedDog<string>(dogs.id, viaDogId, toUserId, viewer.id),
      viaDogName: namedDog<string>(dogs.name, viaDogId, toUserId, viewer.id),
      fromDogId: namedDog<string>(dogs.id, fromDogId, fromUserId, viewer.id),
      fromDogName: namedDog<string>(dogs.name, fromDogId, fromUserId, viewer.id),
      reason: friendships.reason,
      theirDog: namedDog<NeighbourRow>(
        neighbourRow(viewer.id),
        theirs(viaDogId, fromDogId),
        users.id,
        viewer.id,
      ),
      status,
      conversationId: friendships.conversationId,
      person: personColumns,
      updatedAt: friendships.updatedAt,
    })
    .from(friendships)
    .innerJoin(users, eq(users.id, theirs(toUserId, fromUserId)))
    .where(
      and(
        or(eq(fromUserId, viewer.id), eq(toUserId, viewer.id)),
        isActive,
        isUnblocked(viewer.id, users.id),
        where,
      ),
    )
    .orderBy(desc(friendships.updatedAt), desc(friendships.id))
    .limit(limit);
  return rows.map(({ theirDog, ...row }) => ({
    ...row,
    theirDog: theirDog && toNeighbourDog(viewer, theirDog),
  }));
}

export async function readFriendship(
  db: Database,
  viewer: Viewer,
  id: string,
): Promise<Friendship> {
  return found(await selectFriendships(db, viewer, eq(friendships.id, id), 1), 'friend request');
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
  const rows = await selectFriendships(db, viewer, where, limit + 1);
  return toPage(rows, limit, (row) => [row.updatedAt, row.id]);
}
