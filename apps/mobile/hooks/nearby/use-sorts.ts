import { NEARBY_SORTS, type NearbySort } from '@dos/core/api/nearby';
import { setSort, useNearbySearch } from '@/stores/nearby/search';
import { useOwnDogs } from './use-own-dogs';

interface Sorts {
  offered: readonly NearbySort[];
  inUse: NearbySort;
  choose: (sort: NearbySort) => void;
}

/** Without a dog, Best match goes by the name of Nearest, and so takes over once there is one. */
export function useSorts(): Sorts {
  const sort = useNearbySearch((search) => search.sort);
  const { living, isKnown } = useOwnDogs();
  if (!isKnown || living.length > 0) return { offered: NEARBY_SORTS, inUse: sort, choose: setSort };
  return {
    offered: ['nearest', 'newest'],
    inUse: sort === 'match' ? 'nearest' : sort,
    choose: (chosen) => setSort(chosen === 'nearest' ? 'match' : chosen),
  };
}
