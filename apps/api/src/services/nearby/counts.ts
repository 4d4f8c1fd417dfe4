import type { Page } from '@dos/core/api/common';
import { RADII_KM, type DogFilters, type OccupiedCell, type RadiusKm } from '@dos/core/api/nearby';
import { cellDistance, distanceBand } from '@dos/core/location/distance';
import type { Cell } from '@dos/core/location/grid';
import { sql, type SQL } from 'drizzle-orm';
import type { Viewer } from '../../access/viewer';
import type { Context } from '../../context';
import { preparedVariants, type Database } from '../../db/database';
import { circleAround } from './circle';
import { filterValues, shapeOf, type FilterShape } from './filters';
import { cellCounts, circleValues } from './statements';

const WIDEST_RADIUS_KM = Math.max(...RADII_KM);

type CountReader = (
  viewerId: string,
  origin: Cell,
  values: Record<string, unknown>,
) => Promise<OccupiedCell[]>;

/** Prepares a search that selects `cell`, `count` and `cover`. */
export function prepareCounts(db: Database, name: string, search: SQL): CountReader {
  const statement = db
    .select({ cell: sql<Cell>`cell`, count: sql<number>`count`, cover: sql<string | null>`cover` })
    .from(sql`(${search}) counts`)
    .orderBy(sql`cell`)
    .prepare(name);

  return async (viewerId, origin, values) => {
    const rows = await statement.execute({ ...values, viewerId });
    return rows.map(({ cell, count, cover }) => ({
      cell,
      distanceKm: distanceBand(cellDistance(origin, cell)),
      count,
      photoUrl: cover,
    }));
  };
}

const countReader = preparedVariants(
  'nearby_counts',
  (db, variant: FilterShape & { withCovers: boolean }, name) =>
    prepareCounts(db, name, cellCounts(variant, variant.withCovers)),
);

async function countByCell(
  { db, clock }: Context,
  viewer: Viewer,
  filters: DogFilters,
  { radiusKm, withCovers }: { radiusKm: number; withCovers: boolean },
): Promise<OccupiedCell[]> {
  if (viewer.cell === null) return [];
  return countReader(db, { ...shapeOf(filters), withCovers })(viewer.id, viewer.cell, {
    ...circleValues(circleAround(viewer.cell, radiusKm)),
    ...filterValues(filters, clock.now()),
  });
}

export async function listOccupiedCells(
  context: Context,
  viewer: Viewer,
  { radiusKm, ...filters }: DogFilters & { radiusKm: RadiusKm },
): Promise<Page<OccupiedCell>> {
  const items = await countByCell(context, viewer, filters, { radiusKm, withCovers: true });
  return { items, nextCursor: null };
}

export async function countNearbyDogs(
  context: Context,
  viewer: Viewer,
  filters: DogFilters,
): Promise<Page<{ radiusKm: RadiusKm; count: number }>> {
  const cells = await countByCell(context, viewer, filters, {
    radiusKm: WIDEST_RADIUS_KM,
    withCovers: false,
  });
  const items = RADII_KM.map((radiusKm) => ({
    radiusKm,
    count: cells.reduce((sum, cell) => sum + (cell.distanceKm <= radiusKm ? cell.count : 0), 0),
  }));
  return { items, nextCursor: null };
}
