import type { TileContent, Town } from '@dos/core/api/places';
import { TILE_SQUARES, fromWorld, toWorld, type Tile } from '@dos/core/places/mercator';
import type { PlaceIndex } from './place-index';

const TOWNS_PER_TILE = 60;
/** One town is named per block of squares, so a crowded coast leaves names for the interior. */
const BLOCK_SQUARES = 6;

function runsOf(squares: Uint8Array): TileContent['settled'] {
  const runs: TileContent['settled'] = [];
  squares.forEach((isSettled, square) => {
    if (!isSettled) return;
    const column = square % TILE_SQUARES;
    const run = column > 0 && squares[square - 1] ? runs.at(-1) : undefined;
    if (run) run[2]++;
    else runs.push([Math.floor(square / TILE_SQUARES), column, 1]);
  });
  return runs;
}

export function describeTile(index: PlaceIndex, tile: Tile): TileContent {
  const tiles = 2 ** tile.zoom;
  const north = fromWorld({ x: 0, y: tile.y / tiles }).lat;
  const south = fromWorld({ x: 0, y: (tile.y + 1) / tiles }).lat;
  const squares = new Uint8Array(TILE_SQUARES ** 2);
  const namedBlocks = new Set<number>();
  const towns: Town[] = [];

  index.eachBetween(south, north, (id) => {
    const position = index.position(id);
    const { x, y } = toWorld(position);
    const column = Math.floor((x * tiles - tile.x) * TILE_SQUARES);
    const row = Math.floor((y * tiles - tile.y) * TILE_SQUARES);
    if (Math.min(column, row) < 0 || Math.max(column, row) >= TILE_SQUARES) return;
    squares[row * TILE_SQUARES + column] = 1;

    if (towns.length === TOWNS_PER_TILE) return;
    const block =
      Math.floor(row / BLOCK_SQUARES) * TILE_SQUARES + Math.floor(column / BLOCK_SQUARES);
    if (namedBlocks.has(block)) return;
    namedBlocks.add(block);
    towns.push({ name: index.name(id), ...position, population: index.population(id) });
  });

  return { towns, settled: runsOf(squares) };
}
