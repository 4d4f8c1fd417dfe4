import type { CaredDog, DogProfile, NeighbourDog } from '@dos/core/api/dogs';
import type { FriendshipLink } from '@dos/core/api/friendships';
import { cellDistance, distanceBand } from '@dos/core/location/distance';
import type { Cell } from '@dos/core/location/grid';
import { and, eq, exists, sql, type SQL } from 'drizzle-orm';
import { isCaredForBy } from '../access/dogs';
import { isActiveUser, isPair, personColumns, type UserId } from '../access/people';
import type { Viewer } from '../access/viewer';
import type { Database } from '../db/database';
import { jsonObject } from '../db/json';
import { dogs } from '../db/schema/dogs';
import { users } from '../db/schema/users';

// The shapes in which dogs leave the server. Each selects from `dogs` joined to the owner's `users`.

const profileColumns = {
  id: dogs.id,
  ownerId: dogs.ownerId,
  owner: personColumns,
  name: dogs.name,
  breed: dogs.breed,
  breedOther: dogs.breedOther,
  isMix: dogs.isMix,
  birthDate: dogs.birthDate,
  isBirthDateEstimated: dogs.isBirthDateEstimated,
  sex: dogs.sex,
  size: dogs.size,
  temperament: dogs.temperament,
  notes: dogs.notes,
  photoUrls: dogs.photoUrls,
  coverFocus: { x: dogs.coverFocusX, y: dogs.coverFocusY },
} satisfies Record<keyof DogProfile, unknown>;

/** The dogs that the viewer cares for, oldest profile first. */
export async function selectCaredDogs(
  db: Database,
  viewerId: string,
  where?: SQL,
): Promise<CaredDog[]> {
  const hasCoCarer = exists(sql`(
    select from carers carer
    where carer.dog_id = ${dogs.id} and carer.status = 'active' and ${isActiveUser(sql`carer.user_id`)})`);
  const rows = await db
    .select({
      ...profileColumns,
      isHidden: dogs.isHidden,
      isShared: sql<boolean>`${hasCoCarer}`,
      createdAt: dogs.createdAt,
    })
    .from(dogs)
    .innerJoin(users, eq(users.id, dogs.ownerId))
    .where(and(isCaredForBy(viewerId), where))
    .orderBy(dogs.createdAt, dogs.id);
  return rows.map((row) => ({
    ...row,
    role: row.ownerId === viewerId ? 'owner' : 'cocarer',
    createdAt: row.createdAt.toISOString(),
  }));
}

/** The viewer's live friendship or request with this user, or null. */
export function friendshipLinkWith(viewerId: UserId, userId: UserId): SQL<FriendshipLink | null> {
  return sql`(
    select json_build_object(
      'id', link.id,
      'state', case when link.status = 'accepted' then 'friends'
        when link.from_user_id = ${viewerId} then 'requested' else 'incoming' end,
      'conversationId', case when link.status = 'accepted' then link.conversation_id end)
    from friendships link
    where ${isPair([sql`link.from_user_id`, sql`link.to_user_id`], viewerId, userId)}
      and link.status in ('pending', 'accepted'))`;
}

type NeighbourRow = Omit<NeighbourDog, 'distanceKm'> & { cell: Cell | null };

export function neighbourRow(viewerId: UserId): SQL<NeighbourRow> {
  return jsonObject({
    ...profileColumns,
    cell: users.cell,
    approxLat: users.approxLat,
    approxLng: users.approxLng,
    isFavourite: exists(sql`(
      select from favourites favourite
      where favourite.user_id = ${viewerId} and favourite.dog_id = ${dogs.id})`),
    friendship: friendshipLinkWith(viewerId, dogs.ownerId),
  });
}

/** Completes the row in place: copying twenty of them shows in Nearby's profile. */
export function toNeighbourDog(viewer: Viewer, row: NeighbourRow): NeighbourDog {
  return Object.assign(
    row,
    viewer.cell === null || row.cell === null
      ? { distanceKm: null, approxLat: null, approxLng: null }
      : { distanceKm: distanceBand(cellDistance(viewer.cell, row.cell)) },
  );
}
