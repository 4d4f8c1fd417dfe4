import { Refusal } from '@dos/core/api/errors';
import type { Geocoded } from '@dos/core/api/places';
import { cellCentre, type Position } from '@dos/core/places/grid';
import type { Viewer } from '../../access/viewer';
import type { Context } from '../../context';

/** Refuses an unknown or ambiguous address. Call it outside a transaction: it may use the network. */
export async function locateAddress(
  { geocoder }: Context,
  viewer: Viewer,
  address: string,
  near?: Position,
): Promise<Geocoded> {
  const home = viewer.cell === null ? undefined : cellCentre(viewer.cell);
  const found = await geocoder.locate(address, near ?? home);
  if (found) return found;
  const message =
    'We could not tell where that is. Add the town and country, or choose the place on the map.';
  throw new Refusal('address_unknown', message, { fields: { address: message } });
}
