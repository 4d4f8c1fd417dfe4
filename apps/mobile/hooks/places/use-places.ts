import {
  placesApi,
  type Place,
  type StreetTileSource,
  type TileContent,
} from '@dos/core/api/places';
import { cellOf, type Position } from '@dos/core/places/grid';
import type { Tile } from '@dos/core/places/mercator';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useApiQuery, type ApiQuery } from '@/hooks/api/use-api';
import { useSettled } from '@/hooks/ui/use-settled';
import { keyOf } from '@/lib/api/cache';
import { request } from '@/lib/api/client';
import { queryClient } from '@/lib/api/query-client';

export interface LoadedTile extends TileContent {
  tile: Tile;
}

const SETTLE_MS = 120;
const TILE_MEMORY_MS = 5 * 60_000;

// Where someone searched or looked would be a history of places, so none of it is stored.
const UNSTORED = { retention: 'never', staleTime: Infinity } as const;
const TILE_POLICY = {
  meta: { retention: UNSTORED.retention },
  staleTime: UNSTORED.staleTime,
  gcTime: TILE_MEMORY_MS,
};

/** `isCurrent` is false while the results still belong to earlier text. */
export function usePlaceSearch(typed: string): {
  query: ApiQuery<typeof placesApi.search>;
  isCurrent: boolean;
} {
  const q = useSettled(typed.trim(), SETTLE_MS);
  const query = useApiQuery(
    placesApi.search,
    { query: { q } },
    { ...UNSTORED, enabled: q !== '', keepPrevious: q !== '' },
  );
  return { query, isCurrent: q === typed.trim() && !query.isPlaceholderData };
}

/** Only the position's cell is sent. */
export function useNearestTown(position: Position | null): Place | undefined {
  const cell = position ? cellOf(position) : -1;
  return useApiQuery(
    placesApi.nearest,
    { query: { cell } },
    { ...UNSTORED, enabled: position !== null },
  ).data;
}

export function useStreetTileSource(): StreetTileSource | undefined {
  const policy = { retention: 'never', staleTime: TILE_MEMORY_MS } as const;
  return useApiQuery(placesApi.map, {}, policy).data?.streetTiles ?? undefined;
}

async function loadTile(tile: Tile): Promise<LoadedTile> {
  const input = { params: tile };
  const content = await queryClient.fetchQuery({
    ...TILE_POLICY,
    queryKey: keyOf(placesApi.tile, input),
    queryFn: () => request(placesApi.tile, input),
  });
  return { tile, ...content };
}

/** The last set of tiles stays on the map until all of the next have arrived. */
export function useMapTiles(tiles: Tile[]): LoadedTile[] | undefined {
  const wanted = useSettled(JSON.stringify(tiles), SETTLE_MS);
  return useQuery({
    ...TILE_POLICY,
    queryKey: [...keyOf(placesApi.tile), wanted],
    queryFn: () => Promise.all((JSON.parse(wanted) as Tile[]).map(loadTile)),
    placeholderData: keepPreviousData,
  }).data;
}
