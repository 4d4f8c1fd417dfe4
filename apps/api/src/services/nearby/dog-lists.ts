import type { Page, PageQuery } from '@dos/core/api/common';
import type { NeighbourDog } from '@dos/core/api/dogs';
import { Refusal } from '@dos/core/api/errors';
import { limits } from '@dos/core/limits';
import { and, desc, eq, getTableName, ne } from 'drizzle-orm';
import { isShownTo } from '../../access/dogs';
import { found } from '../../access/found';
import type { Viewer } from '../../access/viewer';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { lock } from '../../db/locks';
import { mapPage, pastTimeCursor, toPage } from '../../db/paging';
import { users } from '../../db/schema/account/users';
import { dogs, favourites, passes } from '../../db/schema/dogs';
import { neighbourRow, toNeighbourDog } from '../dogs/profiles';

/** Dogs that a user has marked in private. Nearby reads each list whole, so each has a limit. */
interface DogList {
  table: typeof favourites;
  limit: number;
  whenFull: string;
}

export const FAVOURITES: DogList = {
  table: favourites,
  limit: limits.favourites,
  whenFull: `You can keep ${limits.favourites} favourites at most. Remove one first.`,
};

export const PASSES: DogList = {
  table: passes,
  limit: limits.passes,
  whenFull: `You can pass on ${limits.passes} dogs at most. Bring one back in Settings first.`,
};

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

async function requireRoom(
  tx: Database,
  { table, limit, whenFull }: DogList,
  userId: string,
  dogId: string,
): Promise<void> {
  await lock(tx, `${getTableName(table)}-of`, userId);
  const isAnother = and(eq(table.userId, userId), ne(table.dogId, dogId));
  if ((await tx.$count(table, isAnother)) >= limit) throw new Refusal('limit_reached', whenFull);
}

export function addToDogList(
  { db, clock }: Context,
  viewer: Viewer,
  list: DogList,
  dogId: string,
): Promise<void> {
  return db.transaction(async (tx) => {
    await requireRoom(tx, list, viewer.id, dogId);
    const shown = await tx
      .select({ id: dogs.id })
      .from(dogs)
      .where(and(eq(dogs.id, dogId), isShownTo(viewer.id)))
      .for('key share');
    await tx
      .insert(list.table)
      .values({ userId: viewer.id, dogId: found(shown, 'dog').id, createdAt: clock.now() })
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
