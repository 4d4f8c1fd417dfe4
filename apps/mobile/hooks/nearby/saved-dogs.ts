import { nearbyApi, type NearbyDog, type OccupiedCell } from '@dos/core/api/nearby';
import { passesFilters } from '@dos/core/nearby/search';
import { cellOf, type Cell } from '@dos/core/places/grid';
import { notifyManager, replaceEqualDeep } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { cachedItems } from '@/lib/api/cache';
import { queryClient } from '@/lib/api/query-client';
import { today } from '@/lib/i18n/dates';
import { useOwnDogs } from './use-own-dogs';
import type { FilterQuery } from './use-search';

const NONE: NearbyDog[] = [];
let saved = NONE;

function watchCache(onChange: () => void): () => void {
  return queryClient.getQueryCache().subscribe(notifyManager.batchCalls(onChange));
}

/** The freshest copy of each dog in any list. The same array until one of them changes. */
function readSaved(): NearbyDog[] {
  const byId = new Map<string, NearbyDog>();
  for (const dog of cachedItems(nearbyApi.dogs)) if (!byId.has(dog.id)) byId.set(dog.id, dog);
  saved = replaceEqualDeep(saved, [...byId.values()]);
  return saved;
}

/** Answers a search from the dogs already fetched. Undefined unless it is needed and there are some. */
export function useSavedDogs(query: FilterQuery, isNeeded: boolean): NearbyDog[] | undefined {
  const dogs = useSyncExternalStore(watchCache, () => (isNeeded ? readSaved() : NONE));
  const { seeking } = useOwnDogs();
  if (dogs.length === 0) return undefined;
  const searcher = { ownDogs: seeking, today: today() };
  return dogs.filter((dog) => passesFilters(dog, query, searcher));
}

export function within(radiusKm: number, dogs: readonly NearbyDog[]): NearbyDog[] {
  return dogs.filter(({ distanceKm }) => distanceKm !== null && distanceKm <= radiusKm);
}

export function cellOfDog({ approxLat, approxLng }: NearbyDog): Cell {
  return cellOf({ lat: approxLat ?? 0, lng: approxLng ?? 0 });
}

export function occupiedBy(dogs: readonly NearbyDog[]): OccupiedCell[] {
  const cells = new Map<Cell, OccupiedCell>();
  for (const dog of dogs) {
    const cell = cellOfDog(dog);
    const known = cells.get(cell);
    cells.set(cell, {
      cell,
      distanceKm: dog.distanceKm ?? 1,
      count: (known?.count ?? 0) + 1,
      photoUrl: known?.photoUrl ?? dog.photoUrls[0] ?? null,
    });
  }
  return [...cells.values()];
}
