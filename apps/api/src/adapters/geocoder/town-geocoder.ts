import { placeLabel } from '@dos/core/api/places';
import { placeIndex } from '../gazetteer/gazetteer';
import { labelledPlace } from '../gazetteer/labelled-place';
import { townsOfAddress } from '../gazetteer/resolve';
import type { Geocoder } from './geocoder';

/** Finds the town of an address in the bundled gazetteer. */
export const townGeocoder: Geocoder = {
  async locate(address, from = {}) {
    const index = await placeIndex();
    return townsOfAddress(index, address, from).map((id) => {
      const place = labelledPlace(index, id);
      return { lat: place.lat, lng: place.lng, label: placeLabel(place), precision: 'town' };
    });
  },
};
