import type { Listing, ListingSearch } from '@dos/core/api/businesses/listings';
import { cell as cellNumber, id, type Page } from '@dos/core/api/common';
import { limits } from '@dos/core/limits';
import { cellDistance, type CellInRange } from '@dos/core/places/distance';
import type { Cell } from '@dos/core/places/grid';
import { z } from 'zod';
import type { Business } from '../../access/businesses';
import type { Viewer } from '../../access/viewer';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { mapPage, readCursor, toPage } from '../../db/paging';
import {
  BEFORE_EVERY_ID,
  countListingsPerCell,
  countNearestPerCell,
  readListingsInCells,
  type ListingScope,
} from './cell-queries';
import { cellRunsAround } from './cell-runs';
import { toListing } from './listing-shapes';

// The search widens until it has a page, so a city reads a few cells and open country reads a wide
// but empty stretch of the index. The order is distance, then cell, then id.

const NEAR_STEPS_KM = [3, 12];
const WIDE_REACHES_KM = [50, limits.serviceKm];
/** Each row that is looked at costs two index searches. Leaving some out only overstates the reach. */
const SAMPLED_ROWS = 100;
const cursorKey = z.tuple([cellNumber, id]);

function nearestFirst(a: CellInRange, b: CellInRange): number {
  return a.distance - b.distance || a.cell - b.cell;
}

function withDistances(
  origin: Cell,
  counts: [Cell, number][],
): (CellInRange & { count: number })[] {
  return counts.map(([cell, count]) => ({ cell, count, distance: cellDistance(origin, cell) }));
}

/**
 * The reaches to try, in order. A wide one may hold a whole city, so a look at the near ends of its
 * rows comes first, and says how far the page is likely to reach.
 */
async function* reachesKm(
  db: Database,
  origin: Cell,
  scope: ListingScope,
  limit: number,
): AsyncGenerator<number> {
  const startKm = cellDistance(origin, scope.after.cell);
  yield* NEAR_STEPS_KM.map((km) => Math.min(startKm + km, limits.serviceKm));
  for (const wideKm of WIDE_REACHES_KM.filter((km) => km >= startKm)) {
    const runs = cellRunsAround(origin, wideKm).filter(
      (_, at, all) => at % Math.ceil(all.length / SAMPLED_ROWS) === 0,
    );
    const nearest = withDistances(
      origin,
      await countNearestPerCell(db, scope, runs, { origin, limit }),
    );
    let passed = 0;
    const likely = nearest.sort(nearestFirst).find(({ count }) => (passed += count) >= limit);
    if (likely) yield Math.min(likely.distance, wideKm);
    if (likely || wideKm === limits.serviceKm) yield wideKm;
  }
}

async function nearestListings(
  db: Database,
  origin: Cell,
  scope: ListingScope,
  wanted: number,
): Promise<Business[]> {
  const start = { cell: scope.after.cell, distance: cellDistance(origin, scope.after.cell) };
  const listings: Business[] = [];
  let readUpToKm = -1;
  for await (const reachKm of reachesKm(db, origin, scope, wanted)) {
    if (reachKm <= readUpToKm) continue;
    const counts = await countListingsPerCell(db, scope, cellRunsAround(origin, reachKm));
    const unread = withDistances(origin, counts)
      .filter(({ distance }) => distance > readUpToKm && distance <= reachKm)
      .filter((place) => nearestFirst(place, start) >= 0);
    const missing = wanted - listings.length;
    const atMost = unread.reduce((sum, { count }) => sum + count, 0);
    if (atMost < missing && reachKm < limits.serviceKm) continue;

    const cells = unread.sort(nearestFirst).map(({ cell }) => cell);
    listings.push(...(await readListingsInCells(db, scope, cells, missing)));
    if (listings.length === wanted) break;
    readUpToKm = reachKm;
  }
  return listings;
}

export async function searchListings(
  { db }: Context,
  viewer: Viewer,
  { category, cursor, limit }: ListingSearch,
): Promise<Page<Listing>> {
  const origin = viewer.cell;
  if (origin === null) return { items: [], nextCursor: null };
  const [cell, lastId] = cursor ? readCursor(cursorKey, cursor) : [origin, BEFORE_EVERY_ID];
  const scope = { viewerId: viewer.id, category, after: { cell, id: lastId } };
  const rows = await nearestListings(db, origin, scope, limit + 1);
  const page = toPage(rows, limit, (row) => [row.cell, row.id]);
  return mapPage(page, (row) => toListing(viewer, row));
}
