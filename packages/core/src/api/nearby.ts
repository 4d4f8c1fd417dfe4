import { z } from 'zod';
import { calendarDate } from '../calendar';
import { TEMPERAMENTS } from '../dogs/temperament';
import { AGE_BANDS, SEXES, SIZES } from '../dogs/traits';
import { cell, id, page, pageQuery, queryList } from './common';
import { breedId, neighbourDog } from './dogs';
import { endpoint } from './endpoint';

export const RADII_KM = [1, 3, 5, 10] as const;
export type RadiusKm = (typeof RADII_KM)[number];
export const DEFAULT_RADIUS_KM: RadiusKm = 3;

const radiusKm = z.coerce
  .number<RadiusKm>()
  .pipe(z.literal(RADII_KM, 'Choose a radius of 1, 3, 5 or 10 km.'))
  .default(DEFAULT_RADIUS_KM);

/** A dog matches any value within a filter, except `temperament`, where it must have every tag. */
const dogFilters = z.object({
  breed: queryList(breedId),
  size: queryList(z.enum(SIZES)),
  ageBand: queryList(z.enum(AGE_BANDS)),
  sex: z.enum(SEXES).optional(),
  temperament: queryList(z.enum(TEMPERAMENTS)),
  /** The viewer's today, which age bands count from. Defaults to today in UTC. */
  today: calendarDate.optional(),
});
export type DogFilters = z.output<typeof dogFilters>;

const occupiedCell = z.object({
  cell: z.int(),
  distanceKm: z.int(),
  count: z.int(),
  /** The cover of one matching dog. */
  photoUrl: z.string().nullable(),
});
export type OccupiedCell = z.output<typeof occupiedCell>;

export const nearbyApi = {
  dogs: endpoint({
    method: 'GET',
    path: '/nearby/dogs',
    summary: 'List dogs around your area, nearest first, optionally in given cells only',
    access: 'session',
    query: z.object({ radiusKm, ...dogFilters.shape, cell: queryList(cell), ...pageQuery.shape }),
    response: page(neighbourDog),
  }),
  counts: endpoint({
    method: 'GET',
    path: '/nearby/counts',
    summary: 'Count matching dogs within each radius',
    access: 'session',
    query: dogFilters,
    response: page(z.object({ radiusKm: z.literal(RADII_KM), count: z.int() })),
  }),
  cells: endpoint({
    method: 'GET',
    path: '/nearby/cells',
    summary: 'Count matching dogs in each occupied cell, for the map',
    access: 'session',
    query: dogFilters.extend({ radiusKm }),
    response: page(occupiedCell),
  }),
};

const favourite = {
  path: '/favourites/:dogId',
  access: 'session',
  params: z.object({ dogId: id }),
} as const;

export const favouritesApi = {
  list: endpoint({
    method: 'GET',
    path: '/favourites',
    summary: 'List your favourite dogs, newest first',
    access: 'session',
    query: pageQuery,
    response: page(neighbourDog),
  }),
  add: endpoint({ ...favourite, method: 'PUT', summary: 'Add a favourite' }),
  remove: endpoint({ ...favourite, method: 'DELETE', summary: 'Remove a favourite' }),
};
