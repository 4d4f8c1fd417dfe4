import { RADII_KM } from '@dos/core/api/nearby';
import { KM_PER_DEGREE } from '@dos/core/places/distance';
import { CELL_DEGREES, cellCentre, type Cell, type Position } from '@dos/core/places/grid';
import type { MapFocus } from './camera';

const RING_SIDES = 96;

/** The circle itself, last, and the standard distances inside it. */
export function distanceRings({ centre, radiusKm }: MapFocus): MapFocus[] {
  const radii = [...RADII_KM.filter((km) => km < radiusKm), radiusKm];
  return radii.map((km) => ({ centre, radiusKm: km }));
}

/** Closed and anticlockwise from due north, as GeoJSON wants. Flat-earth maths is fine at 10 km. */
export function ringOutline({ centre, radiusKm }: MapFocus): Position[] {
  const degrees = radiusKm / KM_PER_DEGREE;
  const widening = 1 / Math.cos((centre.lat * Math.PI) / 180);
  return Array.from({ length: RING_SIDES + 1 }, (_, corner) => {
    const angle = (2 * Math.PI * (corner % RING_SIDES)) / RING_SIDES;
    return {
      lat: centre.lat + degrees * Math.cos(angle),
      lng: centre.lng - degrees * widening * Math.sin(angle),
    };
  });
}

export function cellBounds(cell: Cell): { northWest: Position; southEast: Position } {
  const { lat, lng } = cellCentre(cell);
  const half = CELL_DEGREES / 2;
  return {
    northWest: { lat: lat + half, lng: lng - half },
    southEast: { lat: lat - half, lng: lng + half },
  };
}
