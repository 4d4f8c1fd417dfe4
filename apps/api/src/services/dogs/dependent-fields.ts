import type { DogChanges } from '@dos/core/api/dogs';
import { fieldRefusal } from '@dos/core/api/errors';
import { MIXED_BREED, OTHER_BREED } from '@dos/core/breeds/catalogue';
import type { CalendarDate } from '@dos/core/calendar';
import { canBeInSeason, isInSeason, isReadyToMeet } from '@dos/core/dogs/readiness';
import type { dogs } from '../../db/schema/dogs';

// Some fields only make sense with others. One that a change sets against the rest is refused; one
// that a change merely outdates, as neutering does a season, is cleared.

type StoredDog = typeof dogs.$inferSelect;
type Changes = Pick<DogChanges, keyof DogChanges & keyof StoredDog>;

export function settleBreeds(
  stored: StoredDog,
  changes: Changes,
): Pick<StoredDog, 'breedOther' | 'isMix' | 'secondBreed'> {
  const { breed, breedOther, isMix, secondBreed } = { ...stored, ...changes };
  const isCross = changes.secondBreed ? (changes.isMix ?? true) : isMix;
  const fits = isCross && breed !== MIXED_BREED && breed !== secondBreed;
  if (changes.secondBreed && !fits) {
    throw fieldRefusal('secondBreed', 'A second breed is for a mix of two different breeds.');
  }
  return {
    breedOther: breed === OTHER_BREED ? breedOther : '',
    isMix: isCross,
    secondBreed: fits ? secondBreed : null,
  };
}

/** `today` is the earliest that it is anywhere, so that no date lapses before its owner's day. */
export function settleDates(
  stored: StoredDog,
  changes: Changes,
  today: CalendarDate,
): Pick<StoredDog, 'inSeasonUntil' | 'meetsDogsFrom'> {
  const dog = { ...stored, ...changes };
  if (changes.inSeasonUntil && !canBeInSeason(dog)) {
    throw fieldRefusal('inSeasonUntil', 'A male or neutered dog cannot be in season.');
  }
  return {
    inSeasonUntil: canBeInSeason(dog) && isInSeason(dog, today) ? dog.inSeasonUntil : null,
    meetsDogsFrom: isReadyToMeet(dog, today) ? null : dog.meetsDogsFrom,
  };
}
