import type { Acquaintance, PersonPage } from '@dos/core/api/friends/people';
import { and, eq, exists, inArray, isNull, not, or, sql, type SQL } from 'drizzle-orm';
import { isOnShow } from '../../access/dogs';
import { found } from '../../access/found';
import { areFriends, isPair, isVisibleTo, personColumns } from '../../access/people';
import type { Viewer } from '../../access/viewer';
import { isNotOver } from '../../access/walks';
import type { Context } from '../../context';
import { users } from '../../db/schema/account/users';
import { dogs } from '../../db/schema/dogs';
import { friendships } from '../../db/schema/friends';
import { walkParticipants, walks } from '../../db/schema/walks';
import { selectNeighbourDogs } from '../dogs/profiles';
import { friendshipLinkWith } from './links';

export async function readPerson(
  { db }: Context,
  viewer: Viewer,
  userId: string,
): Promise<PersonPage> {
  const rows = await db
    .select({ ...personColumns, friendship: friendshipLinkWith(viewer.id, userId) })
    .from(users)
    .where(and(eq(users.id, userId), isVisibleTo(viewer.id, userId)));
  const person = found(rows, 'person');
  return { ...person, dogs: await selectNeighbourDogs(db, viewer, eq(dogs.ownerId, userId)) };
}

export async function readAcquaintance(
  { db, clock }: Context,
  viewer: Viewer,
  userId: string,
): Promise<Acquaintance> {
  const { fromUserId, toUserId, fromDogId, viaDogId } = friendships;
  const walksOf = (id: string): SQL =>
    inArray(
      walks.id,
      db
        .select({ id: walkParticipants.walkId })
        .from(walkParticipants)
        .where(and(eq(walkParticipants.userId, id), eq(walkParticipants.status, 'going'))),
    );
  const finishedWalks = db
    .select({ id: walks.id })
    .from(walks)
    .where(
      and(
        walksOf(viewer.id),
        walksOf(userId),
        isNull(walks.cancelledAt),
        not(isNotOver(clock.now())),
      ),
    );
  const introduced = db
    .select({ id: dogs.id })
    .from(dogs)
    .where(
      and(
        sql`${dogs.id} in (${fromDogId}, ${viaDogId})`,
        or(isOnShow, eq(dogs.ownerId, viewer.id)),
      ),
    );
  const rows = await db
    .select({
      introducedDogIds: sql<string[]>`to_json(array(${introduced}))`,
      hasWalkedTogether: sql<boolean>`${exists(finishedWalks)}`,
    })
    .from(friendships)
    .where(and(isPair([fromUserId, toUserId], viewer.id, userId), areFriends(viewer.id, userId)));
  return found(rows, 'friend');
}
