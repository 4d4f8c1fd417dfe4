import type { Category, Listing, ListingSearch } from '@dos/core/api/businesses';
import { cell as cellNumber, id, type Page } from '@dos/core/api/common';
import { limits } from '@dos/core/limits';
import { cellDistance, type CellInRange } from '@dos/core/location/distance';
import type { Cell } from '@dos/core/location/grid';
import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { isListedFor, type Business } from '../../access/businesses';
import type { Viewer } from '../../access/viewer';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { mapPage, readCursor, toPage } from '../../db/paging';
import { businesses } from '../../db/schema/businesses';
import { cellRunsAround } from './cell-runs';
import { toListing } from './listing-shapes';

// The search widens until it has a page, so a city reads a few cells and open country reads a wide
// but empty stretch of the index. The order is distance, then cell, then id.

const REACHES_KM = [3, 10, 30, 80, limits.serviceKm];
const BEFORE_EVERY_ID = '00000000-0000-0000-0000-000000000000';
const cursorKey = z.tuple([cellNumber, id]);

interface Search {
  db: Database;
  viewerId: string;
  origin: Cell;
  category: Category | undefined;
  /** The last listing of the page before. */
  after: { cell: Cell; id: string };
}

function nearestFirst(a: CellInRange, b: CellInRange): number {
  return a.distance - b.distance || a.cell - b.cell;
}

function isInCategory({ category }: Search): SQL {
  return category ? eq(businesses.category, category) : sql`true`;
}

/** The cells within reach that hold a listing of the category, in order. */
async function occupiedCells(search: Search, reachKm: number): Promise<CellInRange[]> {
  const runs = cellRunsAround(search.origin, reachKm);
  const { rows } = await search.db.execute<{ cell: Cell }>(sql`
    select occupied.cell
    from unnest(
      ${sql.param(runs.map(({ first }) => first))}::int[],
      ${sql.param(runs.map(({ last }) => last))}::int[]) run (first, last),
    lateral (
      select distinct ${businesses.cell} from ${businesses}
      where ${businesses.cell} between run.first and run.last and ${isInCategory(search)}) occupied`);
  return rows
    .map(({ cell }) => ({ cell, distance: cellDistance(search.origin, cell) }))
    .filter(({ distance }) => distance <= reachKm)
    .sort(nearestFirst);
}

/** Reads the cells in the given order, and stops once it has `count` listings. */
async function listingsIn(search: Search, cells: Cell[], count: number): Promise<Business[]> {
  const { db, viewerId, after } = search;
  const lastId = sql`case when place.cell = ${after.cell}
    then ${after.id}::uuid else ${BEFORE_EVERY_ID}::uuid end`;
  const inCell = db
    .select()
    .from(businesses)
    .where(
      and(
        eq(businesses.cell, sql`place.cell`),
        gt(businesses.id, lastId),
        isInCategory(search),
        isListedFor(viewerId),
      ),
    )
    .orderBy(businesses.id)
    .limit(count)
    .as('listing');
  const rows = await db
    .select()
    .from(sql`unnest(${sql.param(cells)}::int[]) with ordinality place (cell, rank)`)
    .crossJoinLateral(inCell)
    .orderBy(sql`place.rank`, inCell.id)
    .limit(count);
  return rows.map(({ listing }) => listing);
}

async function nearestListings(search: Search, count: number): Promise<Business[]> {
  const { origin, after } = search;
  const start = { cell: after.cell, distance: cellDistance(origin, after.cell) };
  const listings: Business[] = [];
  let searchedKm = -1;
  for (const reachKm of REACHES_KM.filter((km) => km >= start.distance)) {
    const cells = (await occupiedCells(search, reachKm))
      .filter((place) => place.distance > searchedKm && nearestFirst(place, start) >= 0)
      .map(({ cell }) => cell);
    if (cells.length > 0)
      listings.push(...(await listingsIn(search, cells, count - listings.length)));
    if (listings.length === count) break;
    searchedKm = reachKm;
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
  const search = { db, viewerId: viewer.id, origin, category, after: { cell, id: lastId } };
  const page = toPage(await nearestListings(search, limit + 1), limit, (row) => [row.cell, row.id]);
  return mapPage(page, (row) => toListing(viewer, row));
}
