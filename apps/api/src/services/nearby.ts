import { id, type Page } from '@dos/core/api/common';
import type { NeighbourDog } from '@dos/core/api/dogs';
import type { ParsedRequestOf } from '@dos/core/api/endpoint';
import {
  RADII_KM,
  type DogFilters,
  type OccupiedCell,
  type RadiusKm,
  type nearbyApi,
} from '@dos/core/api/nearby';
import { AGE_BAND_YEARS } from '@dos/core/dogs/traits';
import { cellsWithin, distanceBand } from '@dos/core/location/distance';
import { and, arrayContains, count, eq, inArray, not, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { isCaredForBy, isShownTo } from '../access/dogs';
import type { Viewer } from '../access/viewer';
import type { Context } from '../context';
import { mapPage, readCursor, toPage } from '../db/paging';
import { dogs } from '../db/schema/dogs';
import { users } from '../db/schema/users';
import { neighbourColumns, toNeighbourDog } from './dog-profiles';

type NearbyQuery = ParsedRequestOf<typeof nearbyApi.dogs>['query'];

function matches(
  { clock }: Context,
  viewer: Viewer,
  cells: number[],
  filters: DogFilters,
): SQL | undefined {
  const { breed, size, sex, temperament, ageBand } = filters;
  const today = filters.today ?? clock.now().toISOString().slice(0, 10);
  const years = sql`extract(year from age(${today}::date, ${dogs.birthDate}))`;
  const bands = ageBand.map((band) => AGE_BAND_YEARS[band]);
  return and(
    sql`${users.cell} = any(${sql.param(cells)}::int[])`,
    isShownTo(viewer.id),
    not(isCaredForBy(viewer.id)),
    breed.length > 0 ? inArray(dogs.breed, breed) : undefined,
    size.length > 0 ? inArray(dogs.size, size) : undefined,
    sex && eq(dogs.sex, sex),
    temperament.length > 0 ? arrayContains(dogs.temperament, temperament) : undefined,
    or(
      ...bands.map(({ from, below }) => sql`(${years} >= ${from} and ${years} < ${below ?? 999})`),
    ),
  );
}

export async function listNearbyDogs(
  context: Context,
  viewer: Viewer,
  query: NearbyQuery,
): Promise<Page<NeighbourDog>> {
  if (viewer.cell === null) return { items: [], nextCursor: null };
  const cells = cellsWithin(viewer.cell, query.radiusKm)
    .map(({ cell }) => cell)
    .filter((cell) => query.cell.length === 0 || query.cell.includes(cell));
  const rank = sql`array_position(${sql.param(cells)}::int[], ${users.cell})`;
  const last = query.cursor ? readCursor(z.tuple([z.int(), id]), query.cursor) : undefined;
  const rows = await context.db
    .select(neighbourColumns(viewer.id))
    .from(dogs)
    .innerJoin(users, eq(users.id, dogs.ownerId))
    .where(
      and(
        matches(context, viewer, cells, query),
        last && sql`(${rank}, ${dogs.id}) > (${cells.indexOf(last[0]) + 1}, ${last[1]}::uuid)`,
      ),
    )
    .orderBy(rank, dogs.id)
    .limit(query.limit + 1);
  const page = toPage(rows, query.limit, (row) => [row.cell ?? 0, row.id]);
  return mapPage(page, (row) => toNeighbourDog(viewer, row));
}

export async function listOccupiedCells(
  context: Context,
  viewer: Viewer,
  query: DogFilters & { radiusKm: RadiusKm },
): Promise<Page<OccupiedCell>> {
  const inRange = viewer.cell === null ? [] : cellsWithin(viewer.cell, query.radiusKm);
  const rows = await context.db
    .select({
      cell: users.cell,
      count: count(),
      photoUrl: sql<string | null>`min(${dogs.photoUrls}[1])`,
    })
    .from(dogs)
    .innerJoin(users, eq(users.id, dogs.ownerId))
    .where(
      matches(
        context,
        viewer,
        inRange.map(({ cell }) => cell),
        query,
      ),
    )
    .groupBy(users.cell);
  const byCell = new Map(rows.map((row) => [row.cell, row]));
  const items = inRange.flatMap(({ cell, distance }) => {
    const row = byCell.get(cell);
    return row ? { ...row, cell, distanceKm: distanceBand(distance) } : [];
  });
  return { items, nextCursor: null };
}

export async function countNearbyDogs(
  context: Context,
  viewer: Viewer,
  filters: DogFilters,
): Promise<Page<{ radiusKm: RadiusKm; count: number }>> {
  const cells = await listOccupiedCells(context, viewer, { ...filters, radiusKm: 10 });
  const items = RADII_KM.map((radiusKm) => ({
    radiusKm,
    count: cells.items.reduce(
      (sum, cell) => sum + (cell.distanceKm <= radiusKm ? cell.count : 0),
      0,
    ),
  }));
  return { items, nextCursor: null };
}
