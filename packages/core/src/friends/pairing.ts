import type { CalendarDate } from '../calendar';
import type { FitDog } from '../dogs/facts';
import { fitHints, fitRank } from '../dogs/fit';

export interface Pair<Dog> {
  theirs: Dog;
  ours: Dog;
}

/**
 * The two dogs that a meeting is about: the best match among each side's preferred dogs, which
 * are those in the first list of ids that has any. Undefined if either side has no dog.
 */
export function bestPair<Dog extends FitDog & { id: string }>(
  theirDogs: readonly Dog[],
  ownDogs: readonly Dog[],
  preferences: readonly (readonly string[])[],
  today: CalendarDate,
): Pair<Dog> | undefined {
  const candidates = (dogs: readonly Dog[]): readonly Dog[] =>
    preferences
      .map((ids) => dogs.filter(({ id }) => ids.includes(id)))
      .find((preferred) => preferred.length > 0) ?? dogs;
  const [best] = candidates(theirDogs)
    .flatMap((theirs) => candidates(ownDogs).map((ours) => ({ theirs, ours })))
    .map((pair) => ({ pair, rank: fitRank(fitHints(pair.theirs, [pair.ours], today)) }))
    .sort((a, b) => a.rank - b.rank);
  return best?.pair;
}
