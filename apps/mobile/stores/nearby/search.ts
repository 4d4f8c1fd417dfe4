import {
  DEFAULT_RADIUS_KM,
  NEARBY_SORTS,
  RADII_KM,
  WIDEST_RADIUS_KM,
  type NearbySort,
  type RadiusKm,
} from '@dos/core/api/nearby';
import { z } from 'zod';
import { create } from 'zustand';
import { createAccountStore } from '@/lib/storage/account-store';
import { NO_FILTERS, filtersSchema, type Filters } from '@/stores/nearby/filters';

export const useNearbySearch = createAccountStore({
  name: 'nearby-search',
  schema: z.object({
    version: z.literal(2),
    radiusKm: z.literal(RADII_KM),
    filters: filtersSchema,
    sort: z.enum(NEARBY_SORTS),
    /** Null for all of the user's dogs. */
    forDogId: z.string().nullable(),
    isCompact: z.boolean(),
  }),
  initial: {
    version: 2,
    radiusKm: DEFAULT_RADIUS_KM,
    filters: NO_FILTERS,
    sort: 'match',
    forDogId: null,
    isCompact: false,
  },
  migrations: {
    // A dog had to have every chosen tag.
    1: ({ filters: { temperament, ...filters }, ...rest }: { filters: { temperament: [] } }) => ({
      ...rest,
      filters: {
        ...NO_FILTERS,
        ...filters,
        wantedTags: temperament,
        needsEveryTag: temperament.length > 1,
      },
    }),
  },
});

/** Lasts only while the search box is open. */
export const useSoughtName = create<{ name: string }>(() => ({ name: '' }));

export function setSoughtName(name: string): void {
  useSoughtName.setState({ name });
}

export function setRadius(radiusKm: RadiusKm): void {
  useNearbySearch.setState({ radiusKm });
}

export function setFilters(filters: Filters): void {
  useNearbySearch.setState({ filters });
}

export function setSort(sort: NearbySort): void {
  useNearbySearch.setState({ sort });
}

export function showNewestDogs(): void {
  useNearbySearch.setState({ radiusKm: WIDEST_RADIUS_KM, sort: 'newest' });
}

export function setForDog(forDogId: string | null): void {
  useNearbySearch.setState({ forDogId });
}

export function setCompact(isCompact: boolean): void {
  useNearbySearch.setState({ isCompact });
}
