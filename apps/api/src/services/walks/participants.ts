import type { WalkParticipant } from '@dos/core/api/walks';
import { and, desc, eq, or, sql } from 'drizzle-orm';
import { isCaredForBy, isShownTo } from '../../access/dogs';
import { personColumns } from '../../access/people';
import { isFellowWalker } from '../../access/walks';
import type { Database } from '../../db/database';
import { users } from '../../db/schema/account/users';
import { dogs } from '../../db/schema/dogs';
import { walkCompanions, walkParticipants, walks } from '../../db/schema/walks';
import { friendshipLinkWith } from '../friends/links';

/** For a viewer who is going. Only the organiser learns who was invited and who has left. */
export async function selectParticipants(
  db: Database,
  viewerId: string,
  walkId: string,
): Promise<WalkParticipant[]> {
  const people = await db
    .select({
      userId: users.id,
      person: personColumns,
      status: walkParticipants.status,
      friendship: friendshipLinkWith(viewerId, users.id),
    })
    .from(walkParticipants)
    .innerJoin(walks, eq(walks.id, walkParticipants.walkId))
    .innerJoin(users, eq(users.id, walkParticipants.userId))
    .where(
      and(
        eq(walks.id, walkId),
        isFellowWalker(viewerId, users.id),
        eq(walkParticipants.isRemoved, false),
        or(eq(walkParticipants.status, 'going'), eq(walks.organizerId, viewerId)),
      ),
    )
    .orderBy(
      desc(eq(users.id, walks.organizerId)),
      walkParticipants.status,
      users.displayName,
      users.id,
    );

  const companions = await db
    .select({
      userId: walkCompanions.userId,
      dog: { id: dogs.id, name: dogs.name, photoUrl: sql<string | null>`${dogs.photoUrls}[1]` },
    })
    .from(walkCompanions)
    .innerJoin(dogs, eq(dogs.id, walkCompanions.dogId))
    .where(
      and(
        eq(walkCompanions.walkId, walkId),
        eq(dogs.hasDied, false),
        isCaredForBy(walkCompanions.userId),
        or(isShownTo(viewerId), isCaredForBy(viewerId)),
      ),
    )
    .orderBy(dogs.createdAt, dogs.id);

  return people.map((participant) => {
    const theirs = companions.filter(({ userId }) => userId === participant.userId);
    return {
      ...participant,
      dogs: theirs.map(({ dog }) => dog),
      dogIds: theirs.map(({ dog }) => dog.id),
    };
  });
}
