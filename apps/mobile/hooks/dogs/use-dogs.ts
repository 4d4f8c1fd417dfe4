import { dogsApi, type Dog } from '@dos/core/api/dogs';
import { favouritesApi, nearbyApi } from '@dos/core/api/nearby';
import { useApiQuery, type ApiQuery } from '@/hooks/api/use-api';
import { cachedItems } from '@/lib/api/cache';

export function useMyDogs(): ApiQuery<typeof dogsApi.mine> {
  return useApiQuery(dogsApi.mine, {}, { retention: 'always' });
}

function findInLists(id: string): Dog | undefined {
  return [
    ...cachedItems(dogsApi.mine),
    ...cachedItems(nearbyApi.dogs),
    ...cachedItems(favouritesApi.list),
  ].find((dog) => dog.id === id);
}

/** Opens at once, and offline, from any list that has shown the dog. */
export function useDogProfile(id: string): ApiQuery<typeof dogsApi.read> {
  return useApiQuery(dogsApi.read, { params: { id } }, { initialData: () => findInLists(id) });
}
