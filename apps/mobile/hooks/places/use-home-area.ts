import type { Position } from '@dos/core/places/grid';
import { useAccount } from '@/hooks/account/use-account';

/** The user's approximate position. Null only before profile setup. */
export function useHomePosition(): Position | null {
  const { approxLat: lat, approxLng: lng } = useAccount();
  return lat === null || lng === null ? null : { lat, lng };
}
