import type { Page } from '@dos/core/api/common';
import { RADII_KM, type DogFilters, type OccupiedCell, type RadiusKm } from '@dos/core/api/nearby';
import { cellDistance, distanceBand } from '@dos/core/places/distance';
import type { Cell } from '@dos/core/places/grid';
import { circleAround } from './circle';
import { Matcher } from './matcher';
import { countInCell, firstInCell } from './search';
import type { Strip } from './strip';
import type { View } from './view';

const WIDEST_RADIUS_KM = Math.max(...RADII_KM);

export type CellsQuery = DogFilters & { radiusKm: RadiusKm };
export type RadiusCounts = Page<{ radiusKm: RadiusKm; count: number }>;

interface CountedCell {
  strip: Strip;
  cell: Cell;
  distanceKm: number;
  count: number;
}

async function countByCell(
  { origin, strips }: View,
  radiusKm: number,
  matcher: Matcher,
): Promise<CountedCell[]> {
  if (origin === null) return [];
  const counted: CountedCell[] = [];
  await strips.walk(circleAround(origin, radiusKm), 0, matcher, (strip, cell) => {
    const count = countInCell(strip, cell, matcher);
    if (count > 0) {
      counted.push({ strip, cell, count, distanceKm: distanceBand(cellDistance(origin, cell)) });
    }
    return false;
  });
  return counted;
}

export async function listOccupiedCells(
  view: View,
  { radiusKm, ...filters }: CellsQuery,
  now: Date,
): Promise<Page<OccupiedCell>> {
  const counted = await countByCell(view, radiusKm, new Matcher(filters, view.relations, now));

  const withPhoto = new Matcher(filters, view.relations, now, ['has-photo']);
  const pictured = counted.flatMap(({ strip, cell }) => firstInCell(strip, cell, withPhoto) ?? []);
  const cards = await view.cards.read(pictured);
  const covers = new Map(cards.map(({ dog, cover }) => [dog.cell, cover]));

  const items = counted.map(({ cell, distanceKm, count }) => ({
    cell,
    distanceKm,
    count,
    photoUrl: covers.get(cell) ?? null,
  }));
  return { items: items.sort((a, b) => a.cell - b.cell), nextCursor: null };
}

export async function countByRadius(
  view: View,
  filters: DogFilters,
  now: Date,
): Promise<RadiusCounts> {
  const cells = await countByCell(
    view,
    WIDEST_RADIUS_KM,
    new Matcher(filters, view.relations, now),
  );
  const items = RADII_KM.map((radiusKm) => ({
    radiusKm,
    count: cells.reduce(
      (sum, { distanceKm, count }) => sum + (distanceKm <= radiusKm ? count : 0),
      0,
    ),
  }));
  return { items, nextCursor: null };
}
