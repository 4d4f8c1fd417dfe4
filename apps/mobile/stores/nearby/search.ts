import { DEFAULT_RADIUS_KM, RADII_KM, type RadiusKm } from '@dos/core/api/nearby';
import { z } from 'zod';
import { createAccountStore } from '@/lib/storage/account-store';
import { NO_FILTERS, filtersSchema, type Filters } from '@/stores/nearby/filters';

export const useNearbySearch = createAccountStore({
  name: 'nearby-search',
  schema: z.object({
    version: z.literal(1),
    radiusKm: z.literal(RADII_KM),
    filters: filtersSchema,
  }),
  initial: { version: 1, radiusKm: DEFAULT_RADIUS_KM, filters: NO_FILTERS },
});

export function setRadius(radiusKm: RadiusKm): void {
  useNearbySearch.setState({ radiusKm });
}

export function setFilters(filters: Filters): void {
  useNearbySearch.setState({ filters });
}
