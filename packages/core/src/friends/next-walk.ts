import { addDays } from 'date-fns/addDays';
import { fromCalendarDate, toCalendarDate } from '../calendar';
import type { FitDog } from '../dogs/facts';
import { isInSeason, isReadyToMeet } from '../dogs/readiness';
import { TIMES_OF_DAY, sharedWalkTimes, type TimeOfDay } from '../dogs/routine';
import type { Pair } from './pairing';

const START_HOURS: Record<TimeOfDay, number> = {
  early: 7,
  morning: 10,
  afternoon: 15,
  evening: 18,
};

/** Long enough for the friend to see the invitation and get there. */
const NOTICE_MS = 2 * 60 * 60 * 1000;

/** A dog that cannot meet others for longer than this gets no suggestion. */
const DAYS_AHEAD = 90;

const WEEKEND_DAYS = [0, 6];

/** The next local time when both dogs usually walk, and neither is in season or not yet ready. */
export function nextSharedWalk({ theirs, ours }: Pair<FitDog>, now: Date): Date | undefined {
  const shared = sharedWalkTimes(theirs.walkTimes, ours.walkTimes);
  if (shared.length === 0) return undefined;
  const noon = fromCalendarDate(toCalendarDate(now));
  for (let ahead = 0; ahead <= DAYS_AHEAD; ahead++) {
    const day = addDays(noon, ahead);
    const date = toCalendarDate(day);
    if ([theirs, ours].some((dog) => isInSeason(dog, date) || !isReadyToMeet(dog, date))) continue;
    const kind = WEEKEND_DAYS.includes(day.getDay()) ? 'weekend' : 'weekday';
    const start = TIMES_OF_DAY.filter((time) => shared.includes(`${kind}-${time}`))
      .map((time) => new Date(day).setHours(START_HOURS[time]))
      .find((instant) => instant >= now.getTime() + NOTICE_MS);
    if (start !== undefined) return new Date(start);
  }
  return undefined;
}
