import type { CalendarDate } from '../calendar';
import type { Sex } from './traits';

// Both dates lapse by themselves, so ask these and never whether a date is set.

export function isInSeason(
  { inSeasonUntil }: { inSeasonUntil: CalendarDate | null },
  today: CalendarDate,
): boolean {
  return inSeasonUntil !== null && today <= inSeasonUntil;
}

export function isReadyToMeet(
  { meetsDogsFrom }: { meetsDogsFrom: CalendarDate | null },
  today: CalendarDate,
): boolean {
  return meetsDogsFrom === null || meetsDogsFrom <= today;
}

export function canBeInSeason(dog: { sex: Sex | null; isNeutered: boolean | null }): boolean {
  return dog.sex === 'female' && dog.isNeutered !== true;
}
