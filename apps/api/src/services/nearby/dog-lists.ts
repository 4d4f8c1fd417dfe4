import type { Page, PageQuery } from '@dos/core/api/common';
import type { NeighbourDog } from '@dos/core/api/dogs';
import { and, desc, eq } from 'drizzle-orm';
import { isShownTo } from '../../access/dogs';
import { found } from '../../access/found';
import type { Viewer } from '../../access/viewer';
import type { Context } from '../../context';
import { lock } from '../../db/locks';
import { mapPage, pastTimeCursor, toPage } from '../../db/paging';
import { users } from '../../db/schema/account/users';
import { dogs, favourites, passes } from '../../db/schema/dogs';
import { neighbourRow, toNeighbourDog } from '../dogs/profiles';
import { spend } from '../safety/caps/caps';
import type { CapName } from '../safety/caps/table';

/** Dogs that a user has marked in private. Nearby reads each list whole, so each has a cap. */
interface DogList {
  table: typeof favourites;
  cap: CapName;
}

export const FAVOURITES: DogList = { table: favourites, cap: 'favourites' };
export const PASSES: DogList = { table: passes, cap: 'passes' };

export async function readDogList(
  { db }: Context,
  viewer: Viewer,
  { table }: DogList,
  { cursor, limit }: PageQuery,
): Promise<Page<NeighbourDog>> {
  const rows = await db
    .select({ dog: neighbourRow(viewer.id), addedAt: table.createdAt })
    .from(table)
    .innerJoin(dogs, eq(dogs.id, table.dogId))
    .innerJoin(users, eq(users.id, dogs.ownerId))
    .where(
      and(
        eq(table.userId, viewer.id),
        isShownTo(viewer.id),
        pastTimeCursor(cursor, [table.createdAt, table.dogId], 'desc'),
      ),
    )
    .orderBy(desc(table.createdAt), desc(table.dogId))
    .limit(limit + 1);
  const page = toPage(rows, limit, ({ addedAt, dog }) => [addedAt, dog.id]);
  return mapPage(page, ({ dog }) => toNeighbourDog(viewer, dog));
}

export function addToDogList(
  context: Context,
  viewer: Viewer,
  { table, cap }: DogList,
  dogId: string,
): Promise<void> {
  return context.db.transaction(async (tx) => {
    // A double tap on the last place that is free must not be refused.
    await lock(tx, cap, viewer.id, dogId);
    const isListed = await tx.$count(
      table,
      and(eq(table.userId, viewer.id), eq(table.dogId, dogId)),
    );
    if (!isListed) await spend(tx, context, [cap, viewer.id]);
    const shown = await tx
      .select({ id: dogs.id })
      .from(dogs)
      .where(and(eq(dogs.id, dogId), isShownTo(viewer.id)))
      .for('key share');
    await tx
      .insert(table)
      .values({ userId: viewer.id, dogId: found(shown, 'dog').id, createdAt: context.clock.now() })
      .onConflictDoNothing();
  });
}

export async function removeFromDogList(
  { db }: Context,
  viewer: Viewer,
  { table }: DogList,
  dogId: string,
): Promise<void> {
  await db.delete(table).where(and(eq(table.userId, viewer.id), eq(table.dogId, dogId)));
}
