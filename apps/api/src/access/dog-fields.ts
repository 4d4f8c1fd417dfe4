import type { DogProfile, NeighbourDog } from '@dos/core/api/dogs';
import { users } from '../db/schema/account/users';
import { dogs } from '../db/schema/dogs';
import { personColumns } from './people';

// What may be shown of a dog. These select from `dogs` joined to the owner's `users`.

export const profileColumns = {
  id: dogs.id,
  ownerId: dogs.ownerId,
  owner: personColumns,
  name: dogs.name,
  breed: dogs.breed,
  breedOther: dogs.breedOther,
  isMix: dogs.isMix,
  secondBreed: dogs.secondBreed,
  birthDate: dogs.birthDate,
  isBirthDateEstimated: dogs.isBirthDateEstimated,
  estimateUnit: dogs.estimateUnit,
  sex: dogs.sex,
  size: dogs.size,
  isNeutered: dogs.isNeutered,
  inSeasonUntil: dogs.inSeasonUntil,
  meetsDogsFrom: dogs.meetsDogsFrom,
  temperament: dogs.temperament,
  walkTimes: dogs.walkTimes,
  pace: dogs.pace,
  notes: dogs.notes,
  photoUrls: dogs.photoUrls,
  coverFocus: { x: dogs.coverFocusX, y: dogs.coverFocusY },
  focalPoints: dogs.focalPoints,
} satisfies Record<keyof DogProfile, unknown>;

/** The fields of a `NeighbourDog` that depend on who is looking. */
type PersonalField = 'distanceKm' | 'isFavourite' | 'friendship';

/** All the others. Nearby sends these as the database writes them, so this is their allow-list. */
export const listedColumns = {
  ...profileColumns,
  approxLat: users.approxLat,
  approxLng: users.approxLng,
} satisfies Record<Exclude<keyof NeighbourDog, PersonalField>, unknown>;
