import type { Geocoded } from '@dos/core/api/places';
import type { Position } from '@dos/core/places/grid';

export interface Geocoder {
  /** Null when the address is unknown or ambiguous. `near` settles places that share a name. */
  locate(address: string, near?: Position): Promise<Geocoded | null>;
}

/** How far from `near` a place still counts as the one that its user means. */
export const NEAR_KM = 100;

/** Matches this close together are one place listed twice, not rivals. */
export const SAME_PLACE_KM = 15;
