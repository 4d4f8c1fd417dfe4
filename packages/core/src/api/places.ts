import { z } from 'zod';
import { limits } from '../limits';
import { MAX_TILE_ZOOM } from '../places/mercator';
import { requiredText, text } from '../text';
import { cell, latitude, longitude, page } from './common';
import { endpoint } from './endpoint';

const place = z.object({
  name: z.string(),
  /** Only where its region has another town of this name. */
  district: z.string().optional(),
  /** Empty where a country has no regions. */
  region: z.string(),
  country: z.string(),
  lat: z.number(),
  lng: z.number(),
});
export type Place = z.output<typeof place>;

/** "Oxford, England, United Kingdom", without repeats such as "Hamburg, Hamburg". */
export function placeLabel({ name, district, region, country }: Place): string {
  return [...new Set([name, district, region, country])].filter(Boolean).join(', ');
}

const town = z.object({ name: z.string(), lat: z.number(), lng: z.number(), population: z.int() });
export type Town = z.output<typeof town>;

const tileContent = z.object({
  /** The main towns, spread over the tile, largest first. */
  towns: z.array(town),
  /** Runs of squares that hold a town, as row, first column and length. See `TILE_SQUARES`. */
  settled: z.array(z.tuple([z.int(), z.int(), z.int()])),
});
export type TileContent = z.output<typeof tileContent>;

const tileNumber = z.coerce.number<number>().int().min(0);
const tile = z
  .object({ zoom: tileNumber.max(MAX_TILE_ZOOM), x: tileNumber, y: tileNumber })
  .refine(({ zoom, x, y }) => Math.max(x, y) < 2 ** zoom, 'That tile is outside the map.');

const streetTiles = z.object({
  /** Raster tiles 256 pixels wide, with `{z}`, `{x}` and `{y}` to fill in. */
  urlTemplate: z.string(),
  attribution: z.string(),
});
export type StreetTileSource = z.output<typeof streetTiles>;

const geocoded = z.object({
  lat: z.number(),
  lng: z.number(),
  /** What the address was taken to mean. */
  label: z.string(),
  precision: z.enum(['building', 'street', 'town']),
});
export type Geocoded = z.output<typeof geocoded>;

export const placesApi = {
  search: endpoint({
    method: 'GET',
    path: '/places',
    summary: 'Search towns by name, with any district, county, state or country; best first',
    access: 'session',
    query: z.object({ q: text(limits.address).default('') }),
    response: page(place),
  }),
  nearest: endpoint({
    method: 'GET',
    path: '/places/nearest',
    summary: 'Name the town nearest to a cell of the location grid',
    access: 'session',
    query: z.object({ cell }),
    response: place,
  }),
  tile: endpoint({
    method: 'GET',
    path: '/places/tiles/:zoom/:x/:y',
    summary: 'Read the main towns within the bounds of a map tile',
    access: 'session',
    params: tile,
    response: tileContent,
  }),
  map: endpoint({
    method: 'GET',
    path: '/places/map',
    summary: "Read where the operator's street tiles are; null when there are none",
    access: 'session',
    response: z.object({ streetTiles: streetTiles.nullable() }),
  }),
  geocode: endpoint({
    method: 'POST',
    path: '/geocode',
    summary: 'Find an address; `near` settles towns that share a name and defaults to your area',
    access: 'session',
    body: z.object({
      address: requiredText(limits.address, 'Enter an address.'),
      near: z.object({ lat: latitude, lng: longitude }).optional(),
    }),
    response: geocoded,
  }),
};
