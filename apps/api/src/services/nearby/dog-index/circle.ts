import { cellsWithin, nearness } from '@dos/core/places/distance';
import { GRID_COLUMNS, cellAt, cellColumn, cellRow, type Cell } from '@dos/core/places/grid';
import { LRUCache } from 'lru-cache';

/** A circle's shape depends only on its row, so it is drawn once, clear of the date line. */
const MIDDLE_COLUMN = GRID_COLUMNS / 2;

function nearestFirst(origin: Cell, radiusKm: number): Cell[] {
  return cellsWithin(origin, radiusKm)
    .map(({ cell }) => ({ cell, near: nearness(origin, cell) }))
    .sort((a, b) => a.near - b.near)
    .map(({ cell }) => cell);
}

const shapes = new LRUCache<string, Cell[], { row: number; radiusKm: number }>({
  maxSize: 500_000,
  sizeCalculation: ({ length }) => length,
  memoMethod: (_key, _stale, { context }) =>
    nearestFirst(cellAt(context.row, MIDDLE_COLUMN), context.radiusKm),
});

/** Every cell within the radius, nearest first. */
export function circleAround(origin: Cell, radiusKm: number): Cell[] {
  const context = { row: cellRow(origin), radiusKm };
  const shape = shapes.memo(`${context.row}:${radiusKm}`, { context });
  const eastward = cellColumn(origin) - MIDDLE_COLUMN;
  // No row of the shape is as long as all of it.
  const mayCrossDateLine = Math.abs(eastward) + shape.length >= MIDDLE_COLUMN;
  return mayCrossDateLine
    ? shape.map((cell) => cellAt(cellRow(cell), cellColumn(cell) + eastward))
    : shape.map((cell) => cell + eastward);
}
