import { Refusal } from '@dos/core/api/errors';
import type { Geocoded } from '@dos/core/api/places';
import { greatCircleKm } from '@dos/core/places/distance';
import { MAX_LATITUDE, type Position } from '@dos/core/places/grid';
import type { Logger } from 'pino';
import { z } from 'zod';
import { NEAR_KM, SAME_PLACE_KM } from '../gazetteer/preference';
import type { Geocoder } from './geocoder';

const TIMEOUT_MS = 5000;
const CANDIDATES = 10;

/** Nominatim's ranks: lower ones are counties, regions and countries. */
const FIRST_RANK = { county: 12, town: 13, street: 26, building: 28 };
const TOWN_TYPES = new Set(['city', 'town', 'village', 'municipality', 'borough']);
/** Degrees to each side of the whole degree nearest to the user. */
const VIEWBOX_REACH = 1.5;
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
  // A town that is its own county or state has that rank. Older servers send no address type.
  const isTown = addresstype ? TOWN_TYPES.has(addresstype) : rank === FIRST_RANK.county;
  return rank >= FIRST_RANK.town || isTown ? 'town' : null;
}

function plausible(matches: Match[], near?: Position): Match[] {
  const local = matches.filter((match) => near && greatCircleKm(near, match) <= NEAR_KM);
  const [best, ...others] = local.length > 0 ? local : matches;
  if (!best) return [];
  const isRival = (other: Match): boolean =>
    precisionOf(other) === precisionOf(best) &&
    greatCircleKm(best, other) > SAME_PLACE_KM &&
    (best.importance ?? 0) - (other.importance ?? 0) < CLEAR_LEAD;
  return [best, ...others.filter(isRival)];
}

/** Without it, the ten best "High Streets" in the world may all be far away. */
function viewboxAround(near: Position): string {
  const corner = (side: number): number[] => [
    Math.max(-180, Math.min(180, Math.round(near.lng) + side * VIEWBOX_REACH)),
    Math.round(near.lat) + side * VIEWBOX_REACH,
  ];
  return [...corner(-1), ...corner(1)].join();
}

async function search(
  baseUrl: string,
  address: string,
  near: Position | undefined,
  timeoutMs: number,
): Promise<Match[]> {
  const url = new URL(baseUrl);
  url.pathname = `${url.pathname.replace(/\/(?:search\/?)?$/, '')}/search`;
  url.searchParams.set('q', address);
  url.searchParams.set('format', 'jsonv2');
  url.searchParams.set('limit', String(CANDIDATES));
  if (near) url.searchParams.set('viewbox', viewboxAround(near));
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

/** Asks the operator's own server. It learns the user's area to a whole degree only. */
export function nominatimGeocoder(baseUrl: string, log: Logger, timeoutMs = TIMEOUT_MS): Geocoder {
  return {
    async locate(address, { near } = {}) {
      const matches = await search(baseUrl, address, near, timeoutMs).catch((err: unknown) => {
        log.warn({ err }, 'The server at GEOCODER_URL failed');
        throw new Refusal(
          'unavailable',
          'Addresses cannot be looked up just now. Try again, or choose the place on the map.',
        );
      });
      const onMap = matches.filter(({ lat }) => Math.abs(lat) <= MAX_LATITUDE);
      return plausible(onMap, near).flatMap((match) => {
        const { lat, lng, display_name: label } = match;
        const precision = precisionOf(match);
        return precision ? [{ lat, lng, label, precision }] : [];
      });
    },
  };
}
