import type { NeighbourDog } from '@dos/core/api/dogs';
import { favouritesApi } from '@dos/core/api/nearby';
import { useApiPages, type PagedQuery } from '@/hooks/api/use-api';
import { useHeartWishes } from './favourites';

export function useIsFavourite(dog: NeighbourDog): boolean {
  return useHeartWishes((wishes) => wishes[dog.id] ?? dog.isFavourite);
}

/** A dog leaves at the tap, and is back in its place if the server refuses. */
export function useFavourites(): PagedQuery<NeighbourDog> {
  const query = useApiPages(favouritesApi.list, { query: {} });
  const wishes = useHeartWishes();
  if (!query.data) return query;
  return { ...query, data: query.data.filter(({ id }) => wishes[id] !== false) };
}
