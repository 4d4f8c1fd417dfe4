import { MAX_TILE_ZOOM, toWorld, type Tile } from '@dos/core/places/mercator';
import { worldSize, type Point, type Viewport } from './camera';

function range(first: number, last: number): number[] {
  return Array.from({ length: Math.max(0, last - first + 1) }, (_, n) => first + n);
}

/** The view's edges, in tiles of the given zoom. West and east run on past the date line. */
function edges(view: Viewport, zoom: number): Record<'west' | 'east' | 'north' | 'south', number> {
  const tiles = 2 ** zoom;
  const centre = toWorld(view.centre);
  const halfWidth = view.width / 2 / worldSize(view.zoom);
  const halfHeight = view.height / 2 / worldSize(view.zoom);
  return {
    west: (centre.x - halfWidth) * tiles,
    east: (centre.x + halfWidth) * tiles,
    north: (centre.y - halfHeight) * tiles,
    south: (centre.y + halfHeight) * tiles,
  };
}

function tilesAt(view: Viewport, zoom: number): Tile[] {
  const tiles = 2 ** zoom;
  const { west, east, north, south } = edges(view, zoom);
  const columns = range(Math.floor(west), Math.floor(east)).map((x) => (x + 2 * tiles) % tiles);
  const rows = range(Math.max(0, Math.floor(north)), Math.min(tiles - 1, Math.floor(south)));
  return [...new Set(columns)].flatMap((x) => rows.map((y) => ({ zoom, x, y })));
}

/** The gazetteer's tiles. */
export function tilesInView(view: Viewport): Tile[] {
  return tilesAt(view, Math.min(MAX_TILE_ZOOM, Math.round(view.zoom)));
}

/** Street tiles are half as wide as the camera's, so their level is one higher. */
export function streetZoom(view: Viewport): number {
  return Math.round(view.zoom) + 1;
}

export function streetTilesInView(view: Viewport): Tile[] {
  return tilesAt(view, streetZoom(view));
}

/** A tile's side on screen, and its top left corner: two corners when the world repeats in view. */
export function tileFrames(tile: Tile, view: Viewport): { side: number; corners: Point[] } {
  const tiles = 2 ** tile.zoom;
  const side = worldSize(view.zoom) / tiles;
  const { west, east, north } = edges(view, tile.zoom);
  const corners = [tile.x - tiles, tile.x, tile.x + tiles]
    .filter((x) => x + 1 > west && x < east)
    .map((x) => ({ x: (x - west) * side, y: (tile.y - north) * side }));
  return { side, corners };
}
