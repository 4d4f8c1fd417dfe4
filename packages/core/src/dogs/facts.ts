import { subYears } from 'date-fns/subYears';
import type { DogProfile } from '../api/dogs';
import { fromCalendarDate, toCalendarDate, type CalendarDate } from '../calendar';
import { isInSeason, isReadyToMeet } from './readiness';
import type { Pace, WalkTime } from './routine';
import type { Temperament } from './temperament';
import { AGE_BANDS, AGE_BAND_YEARS, type AgeBand, type Sex, type Size } from './traits';

/** What is true of a dog until its profile changes. */
export type LastingFact = Temperament | Sex | Size | WalkTime | Pace | 'intact';

/** What the calendar can change. */
export const DATED_FACTS = [...AGE_BANDS, 'in-season', 'not-ready'] as const;

/** Fit is judged on these alone. An unanswered field gives none. */
export type Fact = LastingFact | (typeof DATED_FACTS)[number];

export type FitDog = Pick<
  DogProfile,
  | 'temperament'
  | 'sex'
  | 'size'
  | 'birthDate'
  | 'isNeutered'
  | 'inSeasonUntil'
  | 'meetsDogsFrom'
  | 'walkTimes'
  | 'pace'
>;

/** The latest birth date of a dog that is this many years old. */
export function lastBirthDate(years: number, today: CalendarDate): CalendarDate {
  return toCalendarDate(subYears(fromCalendarDate(today), years));
}

/** A dog born on a day that is still tomorrow for the viewer is a puppy too. */
export function ageBandOn(today: CalendarDate, birthDate: CalendarDate): AgeBand {
  const isWithin = (band: AgeBand): boolean =>
    birthDate > lastBirthDate(AGE_BAND_YEARS[band].below ?? 0, today);
  return AGE_BANDS.find(isWithin) ?? 'senior';
}

export function factsOf(dog: FitDog, today: CalendarDate): Set<Fact> {
  const facts = new Set<Fact>([...dog.temperament, ...dog.walkTimes, dog.sex, dog.size]);
  facts.add(ageBandOn(today, dog.birthDate));
  if (dog.pace) facts.add(dog.pace);
  if (dog.isNeutered === false) facts.add('intact');
  if (isInSeason(dog, today)) facts.add('in-season');
  if (!isReadyToMeet(dog, today)) facts.add('not-ready');
  return facts;
}

/** A sort of dog: it has one fact from each list in `needs`, and none of `lacks`. */
export interface Kind {
  needs: readonly (readonly Fact[])[];
  lacks: readonly Fact[];
}

export function isKind(facts: ReadonlySet<Fact>, { needs, lacks }: Kind): boolean {
  const has = (fact: Fact): boolean => facts.has(fact);
  return needs.every((anyOf) => anyOf.some(has)) && !lacks.some(has);
}
