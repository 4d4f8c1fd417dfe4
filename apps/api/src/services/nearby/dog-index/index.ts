// Nearby's index: tables that triggers derive from `dogs` and `users`, a log of their changes, and
// each server's copy in memory. The rest of the server imports this file alone.

import type { Page } from '@dos/core/api/common';
import type { DogFilters, NearbyDog, OccupiedCell } from '@dos/core/api/nearby';
import type { Authenticator, Viewer } from '../../../access/viewer';
import type { Context } from '../../../context';
import type { ReadyJson } from '../../../ready-json';
import { countByRadius, listOccupiedCells, type CellsQuery, type RadiusCounts } from './counts';
import { readPage, type PageQuery } from './page';
import { authenticateWithView } from './view';

export { trimChanges } from './changes';
export { nearbyTables, startRebuilding } from './rebuild';
export { warmUpNearby } from './warm-up';

/** The dogs around one viewer, as of one request. */
export interface NearbyIndex {
  page: (context: Context, query: PageQuery) => Promise<ReadyJson<Page<NearbyDog>>>;
  counts: (context: Context, query: DogFilters) => Promise<RadiusCounts>;
  cells: (context: Context, query: CellsQuery) => Promise<Page<OccupiedCell>>;
}

/** The only way to the index, because the query that checks the session also brings it up to date. */
export const authenticateNearbyViewer: Authenticator<Viewer & { nearby: NearbyIndex }> = async (
  db,
  token,
  rawQuery,
) => {
  const viewer = await authenticateWithView(db, token, rawQuery);
  const { view } = viewer;
  const nearby: NearbyIndex = {
    page: (context, query) => readPage(context, view, query),
    counts: ({ clock }, query) => countByRadius(view, query, clock.now()),
    cells: ({ clock }, query) => listOccupiedCells(view, query, clock.now()),
  };
  return Object.assign(viewer, { nearby });
};
