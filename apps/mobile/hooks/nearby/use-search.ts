import type { DogFilters, NearbySort, RadiusKm } from '@dos/core/api/nearby';
import type { Retention } from '@/lib/api/query-client';
import { today } from '@/lib/i18n/dates';
import type { Filters } from '@/stores/nearby/filters';
import { useNearbySearch, useSoughtName } from '@/stores/nearby/search';
import { useOwnDogs } from './use-own-dogs';

export type FilterQuery = { [Name in keyof DogFilters]: DogFilters[Name] | undefined };

interface ListQuery extends FilterQuery {
  radiusKm: RadiusKm;
  sort: NearbySort;
}

/** Equal searches must make equal cache keys, however their filters were ticked. */
function inOrder<Value extends string>(values: readonly Value[]): Value[] | undefined {
  return values.length > 0 ? [...values].sort() : undefined;
}

/** What the server is asked for these filters, with the name and the dog that are being sought. */
export function useFilterQuery(filters: Filters): FilterQuery {
  const { name } = useSoughtName();
  const { chosen } = useOwnDogs();
  const needsEveryTag = filters.needsEveryTag && filters.wantedTags.length > 1;
  return {
    breed: inOrder(filters.breed),
    size: inOrder(filters.size),
    ageBand: inOrder(filters.ageBand),
    sex: filters.sex,
    walkTime: inOrder(filters.walkTime),
    temperament: needsEveryTag ? inOrder(filters.wantedTags) : undefined,
    anyTag: needsEveryTag ? undefined : inOrder(filters.wantedTags),
    avoidTag: inOrder(filters.avoidedTags),
    hideFriends: filters.hideFriends || undefined,
    suits: filters.suits || undefined,
    forDog: filters.suits ? chosen?.id : undefined,
    q: name || undefined,
  };
}

/** Best match is nearest first for someone without a dog, so the list need not wait to know. */
export function useListQuery(): ListQuery {
  const { radiusKm, sort, filters } = useNearbySearch();
  const { chosen } = useOwnDogs();
  const query = useFilterQuery(filters);
  return { ...query, radiusKm, sort, forDog: sort === 'match' ? chosen?.id : query.forDog };
}

export function searchReadOptions({ q }: FilterQuery): {
  unkeyedQuery: () => object;
  retention: Retention;
} {
  return {
    // Ages count from the user's today, but yesterday's list must still open offline.
    unkeyedQuery: () => ({ today: today() }),
    // Each half-typed name would push a list worth keeping off the phone.
    retention: q ? 'never' : 'recent',
  };
}
