import { findBreed } from '@dos/core/breeds/catalogue';
import { POPULAR_BREED_IDS } from '@dos/core/breeds/popular';
import type { BreedSuggestion } from '@dos/core/breeds/search';
import { useLaterModule } from '@/hooks/ui/use-later-module';
import { laterModule } from '@/lib/later-module';

const breedSearch = laterModule(() => import('@dos/core/breeds/search'));

/** Fetches the search, with its aliases, before the picker is opened. */
export function usePreloadedBreedSearch(): void {
  useLaterModule(breedSearch);
}

/**
 * Before a search, the breeds that were already chosen lead the popular ones. Undefined while the
 * search has yet to arrive in a browser.
 */
export function useBreedSuggestions(
  query: string,
  chosenIds: readonly string[],
  offersMixes: boolean,
): BreedSuggestion[] | undefined {
  const search = useLaterModule(breedSearch);
  if (query !== '' && offersMixes) return search?.suggestBreeds(query);
  const breeds =
    query === ''
      ? [...new Set([...chosenIds, ...POPULAR_BREED_IDS])].flatMap((id) => findBreed(id) ?? [])
      : search?.searchBreeds(query);
  return breeds?.map((breed) => ({ breed, isMix: false }));
}
