import { z } from 'zod';
import { MIXED_BREED, OTHER_BREED, findBreed } from '../breeds/catalogue';
import { calendarDate } from '../calendar';
import { ESTIMATE_UNITS } from '../dogs/age';
import { PACES, WALK_TIMES } from '../dogs/routine';
import { TEMPERAMENTS, contradicts } from '../dogs/temperament';
import { SEXES, SIZES } from '../dogs/traits';
import { baseShape } from '../edits';
import { limits } from '../limits';
import { line, requiredLine, text } from '../text';
import {
  friendshipLink,
  id,
  idParams,
  page,
  person,
  uploadedPhotoUrl,
  uploadedPhotoUrls,
} from './common';
import { endpoint } from './endpoint';

export const breedId = z
  .string('Choose a breed.')
  .refine((value) => findBreed(value) !== undefined, 'Choose a breed from the list, or "Other".');

/** The point of a photo that crops keep in view, as fractions from the top left. */
const coverFocus = z.object({ x: z.number().min(0).max(1), y: z.number().min(0).max(1) });
export type CoverFocus = z.output<typeof coverFocus>;
export type FocalPoints = Record<string, CoverFocus>;

const dogProfile = z.object({
  id: z.string(),
  ownerId: z.string(),
  owner: person,
  name: z.string(),
  breed: z.string(),
  /** The owner's own words when `breed` is `other`. */
  breedOther: z.string(),
  isMix: z.boolean(),
  secondBreed: z.string().nullable().default(null),
  birthDate: z.string(),
  isBirthDateEstimated: z.boolean(),
  estimateUnit: z.enum(ESTIMATE_UNITS).nullable().default(null),
  sex: z.enum(SEXES),
  size: z.enum(SIZES),
  /** Null when the owner has not said. */
  isNeutered: z.boolean().nullable().default(null),
  inSeasonUntil: z.string().nullable().default(null),
  meetsDogsFrom: z.string().nullable().default(null),
  temperament: z.array(z.enum(TEMPERAMENTS)),
  walkTimes: z.array(z.enum(WALK_TIMES)).default([]),
  pace: z.enum(PACES).nullable().default(null),
  notes: z.string(),
  /** The first is the cover. */
  photoUrls: z.array(z.string()),
  coverFocus: z.object({ x: z.number(), y: z.number() }),
  /** By URL, for the other photos. One that is missing is centred. */
  focalPoints: z.record(z.string(), coverFocus).default({}),
});
export type DogProfile = z.output<typeof dogProfile>;

/** A dog as its owner and co-carers see it. */
const caredDog = dogProfile.extend({
  role: z.enum(['owner', 'cocarer']),
  isHidden: z.boolean(),
  /** The moderators took it down, so it stays hidden. */
  isRemoved: z.boolean().optional(),
  hasDied: z.boolean().default(false),
  isShared: z.boolean(),
  createdAt: z.string(),
});
export type CaredDog = z.output<typeof caredDog>;

/** A dog as everyone else sees it. Place fields are null while either side has no area. */
export const neighbourDog = dogProfile.extend({
  distanceKm: z.int().nullable(),
  approxLat: z.number().nullable(),
  approxLng: z.number().nullable(),
  isFavourite: z.boolean(),
  friendship: friendshipLink.nullable(),
});
export type NeighbourDog = z.output<typeof neighbourDog>;

/** Lists leave these out, so a profile opened from one gets them a moment later. */
const openedDog = neighbourDog.extend({
  livesWith: z.array(dogProfile).optional(),
  /** The viewer said "Not for us". */
  isPassed: z.boolean().optional(),
});
export type OpenedDog = z.output<typeof openedDog>;

export type Dog = CaredDog | OpenedDog;

export function isCaredFor(dog: Dog): dog is CaredDog {
  return 'role' in dog;
}

export const dogFields = z.object({
  name: requiredLine(limits.name, "Enter your dog's name."),
  breed: breedId,
  breedOther: line(limits.name),
  isMix: z.boolean(),
  secondBreed: breedId
    .refine((value) => value !== OTHER_BREED && value !== MIXED_BREED, 'Choose a named breed.')
    .nullable(),
  birthDate: calendarDate,
  isBirthDateEstimated: z.boolean(),
  estimateUnit: z.enum(ESTIMATE_UNITS).nullable(),
  sex: z.enum(SEXES, 'Choose male or female.'),
  size: z.enum(SIZES, 'Choose a size.'),
  isNeutered: z.boolean().nullable(),
  inSeasonUntil: calendarDate.nullable(),
  meetsDogsFrom: calendarDate.nullable(),
  temperament: z
    .array(z.enum(TEMPERAMENTS))
    .overwrite((tags) => [...new Set(tags)])
    .refine(
      (tags) => !tags.some((a) => tags.some((b) => contradicts(a, b))),
      'Two of these tags contradict each other.',
    ),
  walkTimes: z
    .array(z.enum(WALK_TIMES))
    .overwrite((times) => WALK_TIMES.filter((time) => times.includes(time))),
  pace: z.enum(PACES).nullable(),
  notes: text(limits.notes),
  photoUrls: uploadedPhotoUrls,
  coverFocus,
  /** By URL. A photo that is left out keeps its point. */
  focalPoints: z.record(uploadedPhotoUrl, coverFocus),
  isHidden: z.boolean(),
});

const newDog = dogFields
  .partial()
  .required({ name: true, breed: true, birthDate: true, sex: true, size: true })
  .extend({ id: id.optional() });
export type NewDog = z.output<typeof newDog>;

const dogChanges = dogFields.partial().extend({
  ...baseShape,
  /** Only the owner may set it, or take it back. */
  hasDied: z.boolean().optional(),
  /** The photos that the editor started from. With it, another carer's photo changes are merged. */
  basePhotoUrls: uploadedPhotoUrls.optional(),
});
export type DogChanges = z.output<typeof dogChanges>;

export const dogsApi = {
  mine: endpoint({
    method: 'GET',
    path: '/me/dogs',
    summary: 'List the dogs that you own or help to care for',
    access: 'session',
    response: page(caredDog),
  }),
  create: endpoint({
    method: 'POST',
    path: '/dogs',
    summary: 'Add a dog',
    access: 'session',
    body: newDog,
    response: caredDog,
  }),
  read: endpoint({
    method: 'GET',
    path: '/dogs/:id',
    summary: 'Read a dog',
    access: 'session',
    params: idParams,
    response: z.union([caredDog, openedDog]),
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/dogs/:id',
    summary: 'Change the given fields of a dog',
    access: 'session',
    params: idParams,
    body: dogChanges,
    response: caredDog,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/dogs/:id',
    summary: 'Delete a dog and its health record',
    access: 'session',
    params: idParams,
  }),
};
