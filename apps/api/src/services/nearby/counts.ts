import type { Page } from '@dos/core/api/common';
import { RADII_KM, type DogFilters, type OccupiedCell, type RadiusKm } from '@dos/core/api/nearby';
import { cellDistance, distanceBand } from '@dos/core/places/distance';
import type { Cell } from '@dos/core/places/grid';
import type { Context } from '../../context';
import { circleAround } from './circle';
import { Matcher } from './filters';
import { countInCell, findInCell } from './search';
import type { Seeker } from './seeker';
import type { Strip } from './strip';

const WIDEST_RADIUS_KM = Math.max(...RADII_KM);

interface CountedCell {
  strip: Strip;
  cell: Cell;
  distanceKm: number;
  count: number;
}

async function countByCell(
  { cell: origin, strips, ties }: Seeker,
  radiusKm: number,
  matcher: Matcher,
): Promise<CountedCell[]> {
  if (origin === null) return [];
  const counted: CountedCell[] = [];
  await strips.walk(circleAround(origin, radiusKm), matcher, (strip, cell) => {
    const count = countInCell(strip, cell, { matcher, ties });
    if (count === 0) return;
    counted.push({ strip, cell, count, distanceKm: distanceBand(cellDistance(origin, cell)) });
  });
  return counted;
}

export async function listOccupiedCells(
  { clock }: Context,
  seeker: Seeker,
  { radiusKm, ...filters }: DogFilters & { radiusKm: RadiusKm },
): Promise<Page<OccupiedCell>> {
  const counted = await countByCell(seeker, radiusKm, new Matcher(filters, clock.now()));

  const withPhoto = {
    matcher: new Matcher(filters, clock.now(), ['has-photo']),
    ties: seeker.ties,
  };
  const pictured = counted.flatMap(({ strip, cell }) => findInCell(strip, cell, withPhoto, 1));
  const cards = await seeker.cards.read(pictured);
  const covers = new Map(cards.map(({ dog, cover }) => [dog.cell, cover]));

  const items = counted.map(({ cell, distanceKm, count }) => ({
    cell,
    distanceKm,
    count,
    photoUrl: covers.get(cell) ?? null,
  }));
  return { items: items.sort((a, b) => a.cell - b.cell), nextCursor: null };
}

export async function countNearbyDogs(
  { clock }: Context,
  seeker: Seeker,
  filters: DogFilters,
): Promise<Page<{ radiusKm: RadiusKm; count: number }>> {
  const cells = await countByCell(seeker, WIDEST_RADIUS_KM, new Matcher(filters, clock.now()));
  const items = RADII_KM.map((radiusKm) => ({
    radiusKm,
    count: cells.reduce(
      (sum, { distanceKm, count }) => sum + (distanceKm <= radiusKm ? count : 0),
      0,
    ),
  }));
  return { items, nextCursor: null };
}
