import { RADII_KM, nearbyApi, type OccupiedCell, type RadiusKm } from '@dos/core/api/nearby';
import { walksApi } from '@dos/core/api/walks';
import type { Loadable } from '@/hooks/api/loadable';
import { useApiQuery } from '@/hooks/api/use-api';
import { useIsOnline } from '@/hooks/api/use-is-online';
import { refresh } from '@/lib/api/cache';
import type { Filters } from '@/stores/nearby/filters';
import { useNearbySearch } from '@/stores/nearby/search';
import { occupiedBy, useSavedDogs, within } from './saved-dogs';
import { searchReadOptions, useFilterQuery } from './use-search';

interface Matches {
  /** Within the chosen radius. Undefined until it is known. */
  count: number | undefined;
  /** The nearest wider radius that has any. */
  wider: { radiusKm: RadiusKm; count: number } | undefined;
  /** Offline, so these are counts of the saved dogs. */
  isPartial: boolean;
  hasFailed: boolean;
}

/** Offline, a map of the saved dogs, so that every marker opens to the dogs that it counts. */
export function useOccupiedCells(): Loadable<OccupiedCell[]> & { isPartial: boolean } {
  const { radiusKm, filters } = useNearbySearch();
  const query = { ...useFilterQuery(filters), radiusKm };
  const { data, error, refetch } = useApiQuery(
    nearbyApi.cells,
    { query },
    searchReadOptions(query),
  );
  const saved = useSavedDogs(query, !useIsOnline());
  return {
    data: saved ? occupiedBy(within(radiusKm, saved)) : data?.items,
    isPartial: saved !== undefined,
    error,
    refetch,
  };
}

export function useMatches(filters: Filters): Matches {
  const radiusKm = useNearbySearch((search) => search.radiusKm);
  const query = useFilterQuery(filters);
  const { data, isError } = useApiQuery(nearbyApi.counts, { query }, searchReadOptions(query));
  const saved = useSavedDogs(query, !useIsOnline());
  const rings = saved
    ? RADII_KM.map((km) => ({ radiusKm: km, count: within(km, saved).length }))
    : data?.items;
  return {
    count: rings?.find((ring) => ring.radiusKm === radiusKm)?.count,
    wider: rings?.find((ring) => ring.radiusKm > radiusKm && ring.count > 0),
    isPartial: saved !== undefined,
    hasFailed: isError && !rings,
  };
}

/** All that the screen shows, together, so that list, counts and map keep agreeing. */
export function refreshNearby(): Promise<void> {
  return refresh(...Object.values(nearbyApi), walksApi.nearby);
}
