/** Mapbox's web library has no tap events and needs an account, so browsers get the drawn map. */
export function loadMapboxMap(): null {
  return null;
}
