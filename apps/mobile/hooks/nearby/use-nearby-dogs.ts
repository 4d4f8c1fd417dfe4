import { nearbyApi, type NearbyDog } from '@dos/core/api/nearby';
import { sortDogs } from '@dos/core/nearby/search';
import { cellOf, type Cell } from '@dos/core/places/grid';
import { useApiPages, type PagedQuery } from '@/hooks/api/use-api';
import { useIsOnline } from '@/hooks/api/use-is-online';
import { today } from '@/lib/i18n/dates';
import { useLeavingDogs } from './passes';
import { cellOfDog, useSavedDogs, within } from './saved-dogs';
import { useOwnDogs } from './use-own-dogs';
import { searchReadOptions, useListQuery } from './use-search';
import { useNearbyOrigin } from './use-visiting';

export type NearbyDogs = Omit<PagedQuery<NearbyDog>, 'data'> & {
  data: NearbyDog[] | undefined;
  /** Offline, and the server may have more. */
  isPartial: boolean;
};

/** The dogs that fit the search, optionally in some cells only. Saved dogs fill in for the server. */
export function useNearbyDogs(cells?: Cell[]): NearbyDogs {
  const search = useListQuery();
  const cell = cells && [...cells].sort((a, b) => a - b);
  const query = useApiPages(
    nearbyApi.dogs,
    { query: { ...search, cell } },
    searchReadOptions(search),
  );
  const isCutOff = !useIsOnline() && (!query.data || query.hasNextPage);
  const isTyping = search.q !== undefined && query.isPending;
  const saved = useSavedDogs(search, isCutOff || isTyping);
  const { seeking } = useOwnDogs();
  const origin = useNearbyOrigin();
  const leaving = useLeavingDogs();

  function withSaved(): NearbyDog[] | undefined {
    if (!saved || !origin) return query.data;
    const fetched = query.data ?? [];
    const ids = new Set(fetched.map(({ id }) => id));
    const more = within(search.radiusKm, saved).filter(
      (dog) => !ids.has(dog.id) && (cell?.includes(cellOfDog(dog)) ?? true),
    );
    // Only the server can say that nobody has the name.
    if (!isCutOff && more.length === 0) return query.data;
    const searcher = { ownDogs: seeking, today: today(), origin: cellOf(origin) };
    return [...fetched, ...sortDogs(more, search.sort, searcher)];
  }

  const data = withSaved()?.filter(({ id }) => !leaving[id]);
  const isPartial = isCutOff && data !== undefined;
  const paging = isPartial && { hasNextPage: false, isFetchNextPageError: false };
  return { ...query, ...paging, data, isPartial };
}
