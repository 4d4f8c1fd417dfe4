import type { Place, TileContent } from '@dos/core/api/places';
import type { Position } from '@dos/core/places/grid';
import type { Tile } from '@dos/core/places/mercator';
import { LRUCache } from 'lru-cache';
import { loadTables } from './load-tables';
import { labelledPlace } from './labelled-place';
import { nearestTown } from './nearest';
import { PlaceIndex } from './place-index';
import type { Whereabouts } from './preference';
import { suggestTowns } from './resolve';
import { describeTile } from './tile';

/** The world's towns, from GeoNames (CC BY 4.0). */
export interface Gazetteer {
  search(query: string, from?: Whereabouts): Promise<Place[]>;
  /** The town that people at this position would say they are in or near. */
  nearest(position: Position): Promise<Place>;
  tile(tile: Tile): Promise<TileContent>;
}

let loading: Promise<PlaceIndex> | undefined;
const tiles = new LRUCache<string, TileContent>({ max: 128 });

/** Loaded on first use and shared by the whole process. */
export function placeIndex(): Promise<PlaceIndex> {
  loading ??= loadTables().then(
    (tables) => new PlaceIndex(tables),
    (error: unknown) => {
      loading = undefined;
      throw error;
    },
  );
  return loading;
}

export const gazetteer: Gazetteer = {
  async search(query, from = {}) {
    const index = await placeIndex();
    return suggestTowns(index, query, from).map((id) => labelledPlace(index, id));
  },
  async nearest(position) {
    const index = await placeIndex();
    return index.place(nearestTown(index, position));
  },
  async tile(tile) {
    const key = `${tile.zoom}/${tile.x}/${tile.y}`;
    const content = tiles.get(key) ?? describeTile(await placeIndex(), tile);
    tiles.set(key, content);
    return content;
  },
};
