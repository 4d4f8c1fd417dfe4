import { Refusal } from '@dos/core/api/errors';
import type { Geocoded, Place } from '@dos/core/api/places';
import { countryOfPhone } from '@dos/core/phone';
import { cellCentre, type Position } from '@dos/core/places/grid';
import { eq } from 'drizzle-orm';
import type { Viewer } from '../../access/viewer';
import type { Whereabouts } from '../../adapters/gazetteer/preference';
import type { Context } from '../../context';
import { users } from '../../db/schema/account/users';

const NAMED_RIVALS = 3;

/** The home area or, until there is one, the country of the phone number. */
async function whereaboutsOf({ db }: Context, viewer: Viewer): Promise<Whereabouts> {
  if (viewer.cell !== null) return { near: cellCentre(viewer.cell) };
  const [user] = await db.select({ phone: users.phone }).from(users).where(eq(users.id, viewer.id));
  return { countryCode: countryOfPhone(user?.phone ?? '') };
}

export async function searchPlaces(
  context: Context,
  viewer: Viewer,
  text: string,
): Promise<Place[]> {
  return context.gazetteer.search(text, await whereaboutsOf(context, viewer));
}

function questionAbout(rivals: Geocoded[]): string {
  if (rivals.length === 0) {
    return 'We could not tell where that is. Add the town and country, or choose the place on the map.';
  }
  const choices = rivals.slice(0, NAMED_RIVALS).map(({ label }) => `“${label}”`);
  return `Did you mean ${choices.join(' or ')}? Add the county or state, or choose the place on the map.`;
}

/** Refuses an unknown or ambiguous address. Call it outside a transaction: it may use the network. */
export async function locateAddress(
  context: Context,
  viewer: Viewer,
  address: string,
  near?: Position,
): Promise<Geocoded> {
  const from = near ? { near } : await whereaboutsOf(context, viewer);
  const found = await context.geocoder.locate(address, from);
  if (found[0] && found.length === 1) return found[0];
  const message = questionAbout(found);
  throw new Refusal('address_unknown', message, { fields: { address: message } });
}
