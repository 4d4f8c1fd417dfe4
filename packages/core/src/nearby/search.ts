import type { NeighbourDog } from '../api/dogs';
import type { DogFilters, NearbySort } from '../api/nearby';
import { MIXED_BREED } from '../breeds/catalogue';
import type { CalendarDate } from '../calendar';
import { factsOf, type Fact, type FitDog } from '../dogs/facts';
import { fitHints, fitRank } from '../dogs/fit';
import { nearness } from '../places/distance';
import { cellOf, type Cell } from '../places/grid';
import { foldName } from './names';

// What Nearby's filters and sorts mean, one dog at a time. The phone uses this on saved dogs, and
// the server's index is tested against it.

export interface Searcher {
  /** The chosen dog, or all of the viewer's living dogs. */
  ownDogs: readonly FitDog[];
  today: CalendarDate;
}

/** Empty allows any. */
const allows = <Value>(wanted: readonly Value[] = [], has: (value: Value) => boolean): boolean =>
  wanted.length === 0 || wanted.some(has);

export function passesFilters(
  dog: NeighbourDog,
  filters: Partial<DogFilters>,
  { ownDogs, today }: Searcher,
): boolean {
  const facts = factsOf(dog, today);
  const has = (fact: Fact): boolean => facts.has(fact);
  const isBreed = (breed: string): boolean =>
    breed === dog.breed || breed === dog.secondBreed || (breed === MIXED_BREED && dog.isMix);
  const { sex, temperament = [], avoidTag = [], q = '' } = filters;
  return (
    allows(filters.breed, isBreed) &&
    [filters.size, filters.ageBand, filters.anyTag, filters.walkTime, sex && [sex]].every((anyOf) =>
      allows<Fact>(anyOf, has),
    ) &&
    temperament.every(has) &&
    !avoidTag.some(has) &&
    foldName(dog.name).includes(foldName(q)) &&
    !(filters.hideFriends && dog.friendship?.state === 'friends') &&
    !(filters.suits && fitRank(fitHints(dog, ownDogs, today)) > 0)
  );
}

/**
 * In the server's order, seen from `origin`. When a dog was added never leaves the server, so
 * `newest` only brings the new dogs forward, and keeps the order that it was given.
 */
export function sortDogs<Dog extends NeighbourDog & { isNew?: boolean }>(
  dogs: readonly Dog[],
  sort: NearbySort,
  { ownDogs, today, origin }: Searcher & { origin: Cell },
): Dog[] {
  if (sort === 'newest') return [...dogs].sort((a, b) => Number(!a.isNew) - Number(!b.isNew));
  return dogs
    .map((dog) => {
      const cell = cellOf({ lat: dog.approxLat ?? 0, lng: dog.approxLng ?? 0 });
      const rank = sort === 'match' ? fitRank(fitHints(dog, ownDogs, today)) : 0;
      return { dog, rank, near: nearness(origin, cell) };
    })
    .sort((a, b) => a.rank - b.rank || a.near - b.near || (a.dog.id < b.dog.id ? -1 : 1))
    .map(({ dog }) => dog);
}
