import { z } from 'zod';
import { calendarDate } from '../calendar';
import { TEMPERAMENTS } from '../dogs/temperament';
import { AGE_BANDS, SEXES, SIZES } from '../dogs/traits';
import { WALK_TIMES } from '../dogs/routine';
import { limits } from '../limits';
import { text } from '../text';
import { account } from './account/profile';
import { cell, id, latitude, longitude, page, pageQuery, queryList } from './common';
import { breedId, neighbourDog } from './dogs';
import { endpoint } from './endpoint';

export const RADII_KM = [1, 3, 5, 10] as const;
export type RadiusKm = (typeof RADII_KM)[number];
export const DEFAULT_RADIUS_KM: RadiusKm = 3;
export const WIDEST_RADIUS_KM: RadiusKm = 10;

const radiusKm = z.coerce
  .number<RadiusKm>()
  .pipe(z.literal(RADII_KM, 'Choose a radius of 1, 3, 5 or 10 km.'))
  .default(DEFAULT_RADIUS_KM);

export const NEARBY_SORTS = ['match', 'nearest', 'newest'] as const;
export type NearbySort = (typeof NEARBY_SORTS)[number];

const tags = queryList(z.enum(TEMPERAMENTS));

/** The app gives a boolean, and a URL its name. */
const flag = z.union([z.boolean(), z.stringbool()], 'Use true or false.').optional();

/** A dog matches any value within a filter, unless the filter says otherwise. */
const dogFilters = z.object({
  /** The first or the second breed. `mixed` takes in every mix. */
  breed: queryList(breedId),
  size: queryList(z.enum(SIZES)),
  ageBand: queryList(z.enum(AGE_BANDS)),
  sex: z.enum(SEXES).optional(),
  /** It has every one of these. */
  temperament: tags,
  anyTag: tags,
  /** It has none of these. */
  avoidTag: tags,
  walkTime: queryList(z.enum(WALK_TIMES)),
  /** Any part of the name, whatever the case or accents. */
  q: text(limits.name).optional(),
  /** Only dogs without a caution. */
  suits: flag,
  /** The one of your dogs that `suits` and `sort=match` are for. Otherwise they are for all. */
  forDog: id.optional(),
  /** Leaves out your friends' dogs. */
  hideFriends: flag,
  /** The viewer's today, which ages and fit count from. Defaults to today in UTC. */
  today: calendarDate.optional(),
});
export type DogFilters = z.output<typeof dogFilters>;

const nearbyDog = neighbourDog.extend({
  /** Added in the last `limits.newDogDays`. */
  isNew: z.boolean().default(false),
});
export type NearbyDog = z.output<typeof nearbyDog>;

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
    summary:
      'List dogs around your area or the one you are visiting, optionally in given cells only',
    access: 'session',
    query: z.object({
      radiusKm,
      sort: z.enum(NEARBY_SORTS, 'Sort by match, nearest or newest.').default('nearest'),
      ...dogFilters.shape,
      cell: queryList(cell),
      ...pageQuery.shape,
    }),
    response: page(nearbyDog),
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

const pass = { ...favourite, path: '/passes/:dogId' } as const;

/** "Not for us". The dog's owner is never told. */
export const passesApi = {
  list: endpoint({
    method: 'GET',
    path: '/passes',
    summary: 'List the dogs that you have passed on, newest first',
    access: 'session',
    query: pageQuery,
    response: page(neighbourDog),
  }),
  add: endpoint({ ...pass, method: 'PUT', summary: 'Leave a dog out of your Nearby' }),
  remove: endpoint({ ...pass, method: 'DELETE', summary: 'Bring a dog back to your Nearby' }),
};

const visit = { path: '/me/visiting', access: 'session', response: account } as const;

export const visitingApi = {
  start: endpoint({
    ...visit,
    method: 'PUT',
    summary: "Move Nearby's dogs, counts and map to another area. Your home area stays",
    body: z.object({ approxLat: latitude, approxLng: longitude }),
  }),
  end: endpoint({ ...visit, method: 'DELETE', summary: 'Bring Nearby back to your home area' }),
};
