import type { CaredDog, DogProfile, NeighbourDog } from '@dos/core/api/dogs';
import { cellDistance, distanceBand } from '@dos/core/places/distance';
import type { Cell } from '@dos/core/places/grid';
import { and, eq, exists, ne, sql, type SQL } from 'drizzle-orm';
import { listedColumns, profileColumns } from '../../access/dog-fields';
import { isCaredForBy, isShownTo, isOnShow } from '../../access/dogs';
import { isActiveUser, type UserId } from '../../access/people';
import type { Viewer } from '../../access/viewer';
import type { Database } from '../../db/database';
import { jsonObject, type JsonFields } from '../../db/json';
import { users } from '../../db/schema/account/users';
import { dogs } from '../../db/schema/dogs';
import { friendshipLinkWith } from '../friends/links';

// The shapes in which dogs leave the server. Each selects from `dogs` joined to the owner's `users`.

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
      isRemoved: dogs.isRemoved,
      hasDied: dogs.hasDied,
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

/** The owner's other dogs that are on show. For a viewer who may see this one. */
export function selectHousemates(db: Database, { id, ownerId }: DogProfile): Promise<DogProfile[]> {
  return db
    .select(profileColumns)
    .from(dogs)
    .innerJoin(users, eq(users.id, dogs.ownerId))
    .where(and(eq(dogs.ownerId, ownerId), ne(dogs.id, id), isOnShow))
    .orderBy(dogs.createdAt, dogs.id);
}

export type NeighbourRow = Omit<NeighbourDog, 'distanceKm'> & { cell: Cell | null };

/** All but the distance, which is worked out from the owner's cell. */
function neighbourColumns(viewerId: UserId): JsonFields {
  return {
    ...listedColumns,
    isFavourite: exists(sql`(
      select from favourites favourite
      where favourite.user_id = ${viewerId} and favourite.dog_id = ${dogs.id})`),
    friendship: friendshipLinkWith(viewerId, dogs.ownerId),
  };
}

export function neighbourRow(viewerId: UserId): SQL<NeighbourRow> {
  return jsonObject({ ...neighbourColumns(viewerId), cell: users.cell });
}

export function toNeighbourDog(viewer: Viewer, { cell, ...dog }: NeighbourRow): NeighbourDog {
  return viewer.cell === null || cell === null
    ? { ...dog, distanceKm: null, approxLat: null, approxLng: null }
    : { ...dog, distanceKm: distanceBand(cellDistance(viewer.cell, cell)) };
}

/** The dogs that the viewer may see, oldest profile first. */
export async function selectNeighbourDogs(
  db: Database,
  viewer: Viewer,
  where: SQL,
): Promise<NeighbourDog[]> {
  const rows = await db
    .select({ dog: neighbourRow(viewer.id) })
    .from(dogs)
    .innerJoin(users, eq(users.id, dogs.ownerId))
    .where(and(where, isShownTo(viewer.id)))
    .orderBy(dogs.createdAt, dogs.id);
  return rows.map(({ dog }) => toNeighbourDog(viewer, dog));
}
