import { profileApi, type Account } from '@dos/core/api/account/profile';
import { visitingApi } from '@dos/core/api/nearby';
import { approximate, type Position } from '@dos/core/places/grid';
import { useAccount } from '@/hooks/account/use-account';
import { useApiMutation } from '@/hooks/api/use-api';
import { useHomePosition } from '@/hooks/places/use-home-area';
import { cacheReply } from '@/lib/api/cache';

interface Visits {
  isSaving: boolean;
  visit: (position: Position, onDone: () => void) => void;
  goHome: () => void;
}

/** Where Nearby looks from: the area being visited, or else home. */
export function useNearbyOrigin(): Position | null {
  const { visiting } = useAccount();
  const home = useHomePosition();
  return visiting ? { lat: visiting.approxLat, lng: visiting.approxLng } : home;
}

export function useVisits(): Visits {
  const { locationOffset } = useAccount();
  const onSuccess = (account: Account): void => cacheReply(profileApi.read, {}, account);
  const start = useApiMutation(visitingApi.start, { onSuccess });
  const end = useApiMutation(visitingApi.end, { onSuccess });
  return {
    isSaving: start.isPending || end.isPending,
    visit(position, onDone) {
      const { lat, lng } = approximate(position, locationOffset);
      start.mutate({ body: { approxLat: lat, approxLng: lng } }, { onSuccess: onDone });
    },
    goHome: () => end.mutate({}),
  };
}
