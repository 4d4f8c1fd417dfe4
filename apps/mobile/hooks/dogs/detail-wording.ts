import { isCaredFor, type Dog, type DogProfile } from '@dos/core/api/dogs';
import { breedLabel } from '@dos/core/breeds/label';
import { fromCalendarDate, type CalendarDate } from '@dos/core/calendar';
import { isInSeason, isReadyToMeet } from '@dos/core/dogs/readiness';
import { TIMES_OF_DAY, WALK_DAYS, type WalkTime } from '@dos/core/dogs/routine';
import { mostImportantFirst } from '@dos/core/dogs/temperament';
import { t } from 'i18next';
import { formatAs, formatDay, today } from '@/lib/i18n/dates';
import { dotted } from '@/lib/i18n/dotted';
import { breedAndAge, temperamentLabel } from './wording';

// A dog's optional answers in words. Each is empty when nothing has been said.

/** "22 July", with the year only if it is another. */
function comingDay(date: CalendarDate): string {
  const isThisYear = date.startsWith(today().slice(0, 4));
  return isThisYear ? formatAs('dayOfThisYear', fromCalendarDate(date)) : formatDay(date);
}

export function seasonText(dog: Pick<DogProfile, 'inSeasonUntil'>): string {
  return dog.inSeasonUntil && isInSeason(dog, today())
    ? t('dogs.meeting.inSeason', { day: comingDay(dog.inSeasonUntil) })
    : '';
}

export function notReadyText(dog: Pick<DogProfile, 'meetsDogsFrom'>): string {
  return dog.meetsDogsFrom && !isReadyToMeet(dog, today())
    ? t('dogs.meeting.notReady', { day: comingDay(dog.meetsDogsFrom) })
    : '';
}

export function neuteredText({ isNeutered }: Pick<DogProfile, 'isNeutered'>): string {
  return isNeutered === null ? '' : t(`dogs.neutered.${isNeutered}`);
}

export function meetingSummary(
  dog: Pick<DogProfile, 'isNeutered' | 'inSeasonUntil' | 'meetsDogsFrom'>,
): string {
  return dotted(seasonText(dog), notReadyText(dog), neuteredText(dog));
}

export function temperamentSummary({ temperament }: Pick<DogProfile, 'temperament'>): string {
  return dotted(...mostImportantFirst(temperament).map(temperamentLabel));
}

/** "Weekdays: early, evening · Weekends: morning", or "Every day: morning". */
export function walkTimesText(walkTimes: readonly WalkTime[]): string {
  const days = WALK_DAYS.map((day) => {
    const times = TIMES_OF_DAY.filter((time) => walkTimes.includes(`${day}-${time}`));
    return {
      day: t(`dogs.walks.day.${day}`),
      times:
        times.length === TIMES_OF_DAY.length
          ? t('dogs.walks.anyTime')
          : times.map((time) => t(`dogs.walks.time.${time}`).toLowerCase()).join(', '),
    };
  });
  const isDaily = new Set(days.map(({ times }) => times)).size === 1;
  const lines = isDaily ? [{ ...days[0], day: t('dogs.walks.everyDay') }] : days;
  return dotted(
    ...lines.map(({ day, times = '' }) => times && t('dogs.walks.slots', { day, times })),
  );
}

export function walksSummary({ walkTimes, pace }: Pick<DogProfile, 'walkTimes' | 'pace'>): string {
  return dotted(walkTimesText(walkTimes), pace && t(`dogs.walks.paces.${pace}`));
}

/** The line under a dog's name. A dog that has died grows no older. */
export function dogSummary(dog: Dog): string {
  return isCaredFor(dog) && dog.hasDied ? breedLabel(dog) : breedAndAge(dog);
}
