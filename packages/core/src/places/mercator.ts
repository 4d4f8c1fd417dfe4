import { supportedLatitude, wrapLongitude, type Position } from './grid';

/** On the Web Mercator square: 0 to 1 from the west and from the north. */
export interface WorldPoint {
  x: number;
  y: number;
}

/** One of the 2^zoom by 2^zoom squares that the world is cut into. */
export interface Tile {
  zoom: number;
  x: number;
  y: number;
}

/** Tiles stop at about 20 km across, so asking for one says little about where someone looks. */
export const MAX_TILE_ZOOM = 11;

/** Squares along a tile's side in the pattern that shows where people live. */
export const TILE_SQUARES = 96;

const RADIANS_PER_DEGREE = Math.PI / 180;

export function toWorld({ lat, lng }: Position): WorldPoint {
  const stretched = Math.atanh(Math.sin(supportedLatitude(lat) * RADIANS_PER_DEGREE));
  return { x: lng / 360 + 0.5, y: 0.5 - stretched / (2 * Math.PI) };
}

export function fromWorld({ x, y }: WorldPoint): Position {
  const lat = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
  return { lat: supportedLatitude(lat), lng: wrapLongitude((x - 0.5) * 360) };
}
