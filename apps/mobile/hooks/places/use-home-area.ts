import { profileApi } from '@dos/core/api/account/profile';
import { businessesApi } from '@dos/core/api/businesses/listings';
import { dogsApi } from '@dos/core/api/dogs';
import { favouritesApi, nearbyApi } from '@dos/core/api/nearby';
import { walksApi } from '@dos/core/api/walks';
import type { Position } from '@dos/core/places/grid';
import { useAccount } from '@/hooks/account/use-account';
import { useApiMutation, type ApiMutation } from '@/hooks/api/use-api';
import { cacheReply, discard } from '@/lib/api/cache';

/** Every read whose contents, order or distances depend on the user's area. */
const AREA_BOUND_READS = [
  ...Object.values(nearbyApi),
  favouritesApi.list,
  dogsApi.read,
  walksApi.mine,
  walksApi.nearby,
  walksApi.read,
  businessesApi.search,
  businessesApi.mine,
  businessesApi.read,
];

/** The user's approximate position. Null only before profile setup. */
export function useHomePosition(): Position | null {
  const { approxLat: lat, approxLng: lng } = useAccount();
  return lat === null || lng === null ? null : { lat, lng };
}

/** Saves an area. In one step, its name and position replace the old ones and the lists empty. */
export function useAreaUpdate(): ApiMutation<typeof profileApi.update> {
  return useApiMutation(profileApi.update, {
    onSuccess: (account) => {
      void discard(...AREA_BOUND_READS);
      cacheReply(profileApi.read, {}, account);
    },
  });
}
