import { dogsApi, type CaredDog } from '@dos/core/api/dogs';
import { useMyDogs } from '@/hooks/dogs/use-dogs';
import { cachedItems, queriesOf } from '@/lib/api/cache';

// A request can name only a dog that the sender owns and lets others see.

function isListed({ role, isHidden, hasDied }: CaredDog): boolean {
  return role === 'owner' && !isHidden && !hasDied;
}

export function useOwnListedDogs(): CaredDog[] {
  return useMyDogs().data?.items.filter(isListed) ?? [];
}

/** Asked at a tap, so that no card in a list has to watch the user's dogs. */
export function hasNoListedDog(): boolean {
  const isKnown = queriesOf(dogsApi.mine).some(({ state }) => state.data !== undefined);
  return isKnown && !cachedItems(dogsApi.mine).some(isListed);
}
