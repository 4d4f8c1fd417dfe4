import type { Geocoded } from '@dos/core/api/places';
import type { Whereabouts } from '../gazetteer/preference';

export interface Geocoder {
  /** None when the address is unknown, and several, likeliest first, when it is ambiguous. */
  locate(address: string, from?: Whereabouts): Promise<Geocoded[]>;
}
