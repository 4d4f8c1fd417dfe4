import { KM_PER_DEGREE, greatCircleKm } from '@dos/core/places/distance';
import { cellCentre, cellOf, type Position } from '@dos/core/places/grid';
import type { PlaceIndex } from './place-index';

/** A city's name reaches further than a village's: London's about seven times as far. */
const REACH_EXPONENT = 0.2;
/** Past this, size stops counting: a far-off city does not name the wilderness. */
const LONGEST_REACH_KM = 25;

/** Degrees of latitude to search, widening until no place outside them could win. */
const BANDS = [0.3, 3, 180];

/**
 * Depends on the position's cell alone, so the name tells nothing finer. The largest town in the
 * cell itself always wins: choosing a town by name gives that name back.
 */
export function nearestTown(index: PlaceIndex, position: Position, smallest = 0): number {
  const cell = cellOf(position);
  const centre = cellCentre(cell);
  let best = { id: 0, remoteness: Infinity };

  for (const degrees of BANDS) {
    index.eachBetween(centre.lat - degrees, centre.lat + degrees, (id) => {
      if (index.population(id) < smallest) return;
      const town = index.position(id);
      const km = cellOf(town) === cell ? 0 : greatCircleKm(centre, town);
      const remoteness =
        km / index.population(id) ** REACH_EXPONENT + Math.max(0, km - LONGEST_REACH_KM);
      if (remoteness < best.remoteness) best = { id, remoteness };
    });
    if (best.remoteness < degrees * KM_PER_DEGREE - LONGEST_REACH_KM) break;
  }
  return best.id;
}
