import type { CalendarDate } from '../calendar';
import { factsOf, type Fact, type FitDog } from '../dogs/facts';

/** Strangers cannot write to each other, so a request says why with one of these. */
export const REQUEST_REASONS = [
  'walk-together',
  'play',
  'calm-company',
  'puppy-socialising',
] as const;
export type RequestReason = (typeof REQUEST_REASONS)[number];

const WANTS_CALM: Fact[] = ['calm', 'senior', 'rather-watch', 'prefers-calm-dogs'];
const WANTS_ROOM: Fact[] = ['reactive', 'needs-space', 'prefers-own-company'];
const PLAYS: Fact[] = ['playful', 'chase', 'wrestle', 'gentle-play'];

/** The reason that suits two dogs best. */
export function likeliestReason(pair: [FitDog, FitDog], today: CalendarDate): RequestReason {
  const dogs = pair.map((dog) => factsOf(dog, today));
  const count = (facts: Fact[]): number =>
    dogs.filter((dog) => facts.some((fact) => dog.has(fact))).length;
  if (count(WANTS_ROOM) > 0) return 'walk-together';
  if (count(WANTS_CALM) > 0) return 'calm-company';
  if (count(['puppy']) > 0) return 'puppy-socialising';
  return count(PLAYS) === 2 ? 'play' : 'walk-together';
}
