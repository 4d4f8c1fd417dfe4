import { dogsApi, type Dog } from '@dos/core/api/dogs';
import { friendsApi } from '@dos/core/api/friends/friendships';
import { peopleApi, type PersonPage } from '@dos/core/api/friends/people';
import { favouritesApi, nearbyApi } from '@dos/core/api/nearby';
import { useApiQuery, type ApiQuery } from '@/hooks/api/use-api';
import { cachedItems, queriesOf } from '@/lib/api/cache';
import { cachedAccount } from '@/stores/account/cache-upkeep';

export function useMyDogs(): ApiQuery<typeof dogsApi.mine> {
  return useApiQuery(dogsApi.mine, {}, { retention: 'always' });
}

function findInLists(id: string): Dog | undefined {
  // A profile's distance is from home, and Nearby's is from the area being visited.
  const distance = cachedAccount()?.visiting && { distanceKm: null };
  return [
    ...cachedItems(dogsApi.mine),
    ...cachedItems(nearbyApi.dogs).map((dog) => ({ ...dog, ...distance })),
    ...cachedItems(favouritesApi.list),
    ...cachedItems(friendsApi.list).flatMap(({ theirDog }) => theirDog ?? []),
    ...queriesOf(peopleApi.read).flatMap(
      ({ state }) => (state.data as PersonPage | undefined)?.dogs ?? [],
    ),
  ].find((dog) => dog.id === id);
}

/** Opens at once, and offline, from any list that has shown the dog. */
export function useDogProfile(id: string): ApiQuery<typeof dogsApi.read> {
  return useApiQuery(dogsApi.read, { params: { id } }, { initialData: () => findInLists(id) });
}
