import type { NeighbourDog } from '@dos/core/api/dogs';
import { nearbyApi, type RadiusKm } from '@dos/core/api/nearby';
import { walksApi } from '@dos/core/api/walks';
import type { Cell } from '@dos/core/places/grid';
import { useApiPages, useApiQuery, type ApiQuery, type PagedQuery } from '@/hooks/api/use-api';
import { refresh } from '@/lib/api/cache';
import { today } from '@/lib/i18n/dates';
import type { Filters } from '@/stores/nearby/filters';
import { useNearbySearch } from '@/stores/nearby/search';

interface Matches {
  /** Within the chosen radius. Undefined until the server has said. */
  count: number | undefined;
  /** The nearest wider radius that has any. */
  wider: { radiusKm: RadiusKm; count: number } | undefined;
  hasFailed: boolean;
}

// Ages count from the user's today, but yesterday's list must still open offline.
const FROM_TODAY = { unkeyedQuery: () => ({ today: today() }) };

/** The dogs that fit the remembered search, optionally in some cells only. */
export function useNearbyDogs(cell?: Cell[]): PagedQuery<NeighbourDog> {
  const { radiusKm, filters } = useNearbySearch();
  return useApiPages(nearbyApi.dogs, { query: { radiusKm, ...filters, cell } }, FROM_TODAY);
}

export function useOccupiedCells(): ApiQuery<typeof nearbyApi.cells> {
  const { radiusKm, filters } = useNearbySearch();
  return useApiQuery(nearbyApi.cells, { query: { radiusKm, ...filters } }, FROM_TODAY);
}

export function useMatches(filters: Filters): Matches {
  const radiusKm = useNearbySearch((search) => search.radiusKm);
  const { data, isError } = useApiQuery(nearbyApi.counts, { query: filters }, FROM_TODAY);
  return {
    count: data?.items.find((ring) => ring.radiusKm === radiusKm)?.count,
    wider: data?.items.find((ring) => ring.radiusKm > radiusKm && ring.count > 0),
    hasFailed: isError && !data,
  };
}

/** All that the screen shows, together, so that list, counts and map keep agreeing. */
export function refreshNearby(): Promise<void> {
  return refresh(...Object.values(nearbyApi), walksApi.nearby);
}
