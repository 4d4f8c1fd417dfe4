import { Refusal } from '@dos/core/api/errors';
import type { Geocoded } from '@dos/core/api/places';
import { greatCircleKm } from '@dos/core/places/distance';
import { MAX_LATITUDE, type Position } from '@dos/core/places/grid';
import type { Logger } from 'pino';
import { z } from 'zod';
import { NEAR_KM, SAME_PLACE_KM, type Geocoder } from './geocoder';

const TIMEOUT_MS = 5000;
const CANDIDATES = 10;

/** Nominatim's ranks: lower ones are counties, regions and countries. */
const FIRST_RANK = { town: 13, street: 26, building: 28 };
/** A rival this close in importance makes the address ambiguous. */
const CLEAR_LEAD = 0.1;

const degrees = z.string().min(1).pipe(z.coerce.number());
const searchReply = z.array(
  z
    .object({
      lat: degrees,
      lon: degrees,
      display_name: z.string(),
      place_rank: z.number(),
      addresstype: z.string().optional(),
      importance: z.number().nullish(),
    })
    .transform(({ lon, ...rest }) => ({ ...rest, lng: lon })),
);
type Match = z.output<typeof searchReply>[number];

function precisionOf({ place_rank: rank, addresstype }: Match): Geocoded['precision'] | null {
  if (rank >= FIRST_RANK.building) return 'building';
  if (rank >= FIRST_RANK.street) return 'street';
  // A city that is also a state or a county, such as Berlin, has that rank.
  return rank >= FIRST_RANK.town || addresstype === 'city' ? 'town' : null;
}

function onlyPlausible(matches: Match[], near?: Position): Match | null {
  const local = matches.filter((match) => near && greatCircleKm(near, match) <= NEAR_KM);
  const [best, ...others] = local.length > 0 ? local : matches;
  if (!best) return null;
  const isRival = (other: Match): boolean =>
    precisionOf(other) === precisionOf(best) &&
    greatCircleKm(best, other) > SAME_PLACE_KM &&
    (best.importance ?? 0) - (other.importance ?? 0) < CLEAR_LEAD;
  return others.some(isRival) ? null : best;
}

async function search(baseUrl: string, address: string, timeoutMs: number): Promise<Match[]> {
  const url = new URL(baseUrl);
  url.pathname = `${url.pathname.replace(/\/(?:search\/?)?$/, '')}/search`;
  url.searchParams.set('q', address);
  url.searchParams.set('format', 'jsonv2');
  url.searchParams.set('limit', String(CANDIDATES));
  const response = await fetch(url, {
    headers: { 'user-agent': 'dog-owner-social', 'accept-language': 'en' },
    signal: AbortSignal.timeout(timeoutMs),
  });
  if (!response.ok) throw new Error(`It answered ${response.status}.`);
  // A parser's own message would quote the reply, and with it the address.
  const reply = searchReply.safeParse(await response.json().catch(() => null));
  if (!reply.success) throw new Error('Its reply is not in the jsonv2 format.');
  return reply.data;
}

/** Asks the operator's own server. A user's area is applied here and never sent to it. */
export function nominatimGeocoder(baseUrl: string, log: Logger, timeoutMs = TIMEOUT_MS): Geocoder {
  return {
    async locate(address, near) {
      const matches = await search(baseUrl, address, timeoutMs).catch((err: unknown) => {
        log.warn({ err }, 'The server at GEOCODER_URL failed');
        throw new Refusal(
          'unavailable',
          'Addresses cannot be looked up just now. Try again, or choose the place on the map.',
        );
      });
      const match = onlyPlausible(
        matches.filter(({ lat }) => Math.abs(lat) <= MAX_LATITUDE),
        near,
      );
      const precision = match && precisionOf(match);
      if (!match || !precision) return null;
      return { lat: match.lat, lng: match.lng, label: match.display_name, precision };
    },
  };
}
