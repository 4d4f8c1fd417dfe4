import type { OccupiedCell } from '@dos/core/api/nearby';
import { distanceLabel } from '@/lib/distance-label';

export interface AreaSummary {
  count: number;
  photoUrl: string | undefined;
  /** "~2 km", or "<1 km – ~3 km" for cells that merged. */
  distance: string;
}

/** What one marker says about its cells, which come nearest first. */
export function summariseArea(cells: readonly OccupiedCell[]): AreaSummary {
  const bands = cells.map(({ distanceKm }) => distanceKm);
  const ends = new Set([Math.min(...bands), Math.max(...bands)]);
  return {
    count: cells.reduce((sum, { count }) => sum + count, 0),
    photoUrl: cells.flatMap(({ photoUrl }) => photoUrl ?? [])[0],
    distance: [...ends].map(distanceLabel).join(' – '),
  };
}
