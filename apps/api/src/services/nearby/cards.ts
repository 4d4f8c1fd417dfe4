import { id, type Page } from '@dos/core/api/common';
import type { NeighbourDog } from '@dos/core/api/dogs';
import { eq, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Viewer } from '../../access/viewer';
import type { Database } from '../../db/database';
import { mapPage, toPage } from '../../db/paging';
import { dogs } from '../../db/schema/dogs';
import { users } from '../../db/schema/users';
import { neighbourRow, toNeighbourDog } from '../dog-profiles';
import { viewerId } from './filters';

/** The last dog's cell and id. */
export const cursorKey = z.tuple([z.int(), id]);

export type CardReader = (
  viewer: Viewer,
  limit: number,
  values: Record<string, unknown>,
) => Promise<Page<NeighbourDog>>;

/** Prepares a search that selects `id` and `rank`, with the profiles of the dogs that it finds. */
export function prepareCards(db: Database, name: string, search: SQL): CardReader {
  const statement = db
    .select({ dog: neighbourRow(viewerId) })
    .from(sql`(${search}) picked`)
    .innerJoin(dogs, sql`${dogs.id} = picked.id`)
    .innerJoin(users, eq(users.id, dogs.ownerId))
    .orderBy(sql`picked.rank, picked.id`)
    .prepare(name);

  return async (viewer, limit, values) => {
    const rows = await statement.execute({ ...values, viewerId: viewer.id, limit: limit + 1 });
    const page = toPage(rows, limit, ({ dog }) => [dog.cell, dog.id]);
    return mapPage(page, ({ dog }) => toNeighbourDog(viewer, dog));
  };
}
