import type { Page, PageQuery } from '@dos/core/api/common';
import type { NeighbourDog } from '@dos/core/api/dogs';
import { Refusal } from '@dos/core/api/errors';
import { limits } from '@dos/core/limits';
import { and, desc, eq, ne } from 'drizzle-orm';
import { isShownTo } from '../../access/dogs';
import { found } from '../../access/found';
import type { Viewer } from '../../access/viewer';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { lock } from '../../db/locks';
import { mapPage, pastTimeCursor, toPage } from '../../db/paging';
import { users } from '../../db/schema/account/users';
import { dogs, favourites } from '../../db/schema/dogs';
import { neighbourRow, toNeighbourDog } from '../dogs/profiles';

export async function listFavourites(
  { db }: Context,
  viewer: Viewer,
  { cursor, limit }: PageQuery,
): Promise<Page<NeighbourDog>> {
  const rows = await db
    .select({ dog: neighbourRow(viewer.id), addedAt: favourites.createdAt })
    .from(favourites)
    .innerJoin(dogs, eq(dogs.id, favourites.dogId))
    .innerJoin(users, eq(users.id, dogs.ownerId))
    .where(
      and(
        eq(favourites.userId, viewer.id),
        isShownTo(viewer.id),
        pastTimeCursor(cursor, [favourites.createdAt, favourites.dogId], 'desc'),
      ),
    )
    .orderBy(desc(favourites.createdAt), desc(favourites.dogId))
    .limit(limit + 1);
  const page = toPage(rows, limit, ({ addedAt, dog }) => [addedAt, dog.id]);
  return mapPage(page, ({ dog }) => toNeighbourDog(viewer, dog));
}

/** Nearby reads all of a viewer's favourites for each page, so there is a limit. */
async function requireRoomForFavourite(tx: Database, userId: string, dogId: string): Promise<void> {
  await lock(tx, 'favourites-of', userId);
  const isAnother = and(eq(favourites.userId, userId), ne(favourites.dogId, dogId));
  if ((await tx.$count(favourites, isAnother)) >= limits.favourites) {
    throw new Refusal(
      'limit_reached',
      `You can keep ${limits.favourites} favourites at most. Remove one first.`,
    );
  }
}

export function addFavourite({ db, clock }: Context, viewer: Viewer, dogId: string): Promise<void> {
  return db.transaction(async (tx) => {
    await requireRoomForFavourite(tx, viewer.id, dogId);
    const shown = await tx
      .select({ id: dogs.id })
      .from(dogs)
      .where(and(eq(dogs.id, dogId), isShownTo(viewer.id)))
      .for('key share');
    await tx
      .insert(favourites)
      .values({ userId: viewer.id, dogId: found(shown, 'dog').id, createdAt: clock.now() })
      .onConflictDoNothing();
  });
}

export async function removeFavourite(
  { db }: Context,
  viewer: Viewer,
  dogId: string,
): Promise<void> {
  await db
    .delete(favourites)
    .where(and(eq(favourites.userId, viewer.id), eq(favourites.dogId, dogId)));
}
