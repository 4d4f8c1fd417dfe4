import type { OccupiedCell } from '@dos/core/api/nearby';
import { t } from 'i18next';
import { distanceLabel } from '@/lib/i18n/distance-label';

export interface AreaSummary {
  count: number;
  photoUrl: string | undefined;
  /** "~2 km", or "<1 km to ~3 km" for cells that merged. */
  distance: string;
}

/** What one marker says about its cells. */
export function summariseArea(cells: readonly OccupiedCell[]): AreaSummary {
  const bands = cells.map(({ distanceKm }) => distanceKm);
  const [from, to] = [distanceLabel(Math.min(...bands)), distanceLabel(Math.max(...bands))];
  return {
    count: cells.reduce((sum, { count }) => sum + count, 0),
    photoUrl: cells.flatMap(({ photoUrl }) => photoUrl ?? [])[0],
    distance: from === to ? from : t('nearby.map.span', { from, to }),
  };
}
