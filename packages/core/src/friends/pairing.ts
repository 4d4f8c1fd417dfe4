import type { CalendarDate } from '../calendar';
import type { FitDog } from '../dogs/facts';
import { fitHints, fitRank } from '../dogs/fit';

export interface Pair<Dog> {
  theirs: Dog;
  ours: Dog;
}

/**
 * The two dogs that a meeting is about: on each side a preferred one if there is any, and then the
 * best match. Undefined if either side has no dog.
 */
export function bestPair<Dog extends FitDog & { id: string }>(
  theirDogs: readonly Dog[],
  ownDogs: readonly Dog[],
  preferredIds: readonly string[],
  today: CalendarDate,
): Pair<Dog> | undefined {
  function candidates(dogs: readonly Dog[]): readonly Dog[] {
    const preferred = dogs.filter(({ id }) => preferredIds.includes(id));
    return preferred.length > 0 ? preferred : dogs;
  }
  const [best] = candidates(theirDogs)
    .flatMap((theirs) => candidates(ownDogs).map((ours) => ({ theirs, ours })))
    .map((pair) => ({ pair, rank: fitRank(fitHints(pair.theirs, [pair.ours], today)) }))
    .sort((a, b) => a.rank - b.rank);
  return best?.pair;
}
