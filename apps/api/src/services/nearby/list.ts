import type { Page } from '@dos/core/api/common';
import type { NeighbourDog } from '@dos/core/api/dogs';
import type { ParsedRequestOf } from '@dos/core/api/endpoint';
import type { nearbyApi } from '@dos/core/api/nearby';
import type { Viewer } from '../../access/viewer';
import type { Context } from '../../context';
import { preparedVariants } from '../../db/database';
import { readCursor } from '../../db/paging';
import { cursorKey, prepareCards } from './cards';
import { circleAround, narrowCircle } from './circle';
import { filterValues, shapeOf, type FilterShape } from './filters';
import { circleValues, pageOfEntries } from './statements';

const cardReader = preparedVariants('nearby_page', (db, shape: FilterShape, name) =>
  prepareCards(db, name, pageOfEntries(shape)),
);

export async function listNearbyDogs(
  { db, clock }: Context,
  viewer: Viewer,
  query: ParsedRequestOf<typeof nearbyApi.dogs>['query'],
): Promise<Page<NeighbourDog>> {
  if (viewer.cell === null) return { items: [], nextCursor: null };
  const circle = circleAround(viewer.cell, query.radiusKm);
  const [afterCell, afterId] = query.cursor ? readCursor(cursorKey, query.cursor) : [null, null];

  return cardReader(db, shapeOf(query))(viewer, query.limit, {
    ...circleValues(query.cell.length > 0 ? narrowCircle(circle, query.cell) : circle),
    ...filterValues(query, clock.now()),
    // A cursor from outside the circle, left by a move, has no rank and so ends the list.
    afterRank: afterCell === null ? -1 : (circle.rankOf(afterCell) ?? null),
    afterId,
  });
}
