import type { CaredDog } from '@dos/core/api/dogs';
import { useMyDogs } from '@/hooks/dogs/use-dogs';
import { useNearbySearch } from '@/stores/nearby/search';

interface OwnDogs {
  living: CaredDog[];
  /** The one that the user chose, among several. */
  chosen: CaredDog | undefined;
  /** Whom Nearby finds company for. */
  seeking: CaredDog[];
  isKnown: boolean;
}

export function useOwnDogs(): OwnDogs {
  const { data } = useMyDogs();
  const forDogId = useNearbySearch((search) => search.forDogId);
  const living = data?.items.filter(({ hasDied }) => !hasDied) ?? [];
  const chosen = living.length > 1 ? living.find(({ id }) => id === forDogId) : undefined;
  return { living, chosen, seeking: chosen ? [chosen] : living, isKnown: data !== undefined };
}
