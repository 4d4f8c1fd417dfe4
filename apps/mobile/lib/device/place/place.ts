/** A named point, or an address whose position may only be its town's. */
export type Place = { lat: number; lng: number } & ({ name: string } | { address: string });

/** What a map's search field understands. */
export function placeAsText(place: Place): string {
  return 'address' in place ? place.address : `${place.lat.toFixed(5)}, ${place.lng.toFixed(5)}`;
}
