import { dogsApi, type Dog } from '@dos/core/api/dogs';
import { favouritesApi, nearbyApi } from '@dos/core/api/nearby';
import { useApiQuery, type ApiQuery } from '@/hooks/api/use-api';
import { cachedItems, keyOf } from '@/lib/api/cache';
import { isRefusal } from '@/lib/api/failures';
import { queryClient } from '@/lib/api/query-client';

export function useMyDogs(): ApiQuery<typeof dogsApi.mine> {
  return useApiQuery(dogsApi.mine, {}, { retention: 'always' });
}

function findInLists(id: string): Dog | undefined {
  // A list that has not been refreshed must not bring back a dog that the server says is gone.
  const { error } = queryClient.getQueryState(keyOf(dogsApi.read, { params: { id } })) ?? {};
  if (isRefusal(error, 'not_found')) return undefined;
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
