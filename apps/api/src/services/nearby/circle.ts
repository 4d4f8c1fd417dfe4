import { cellsWithin, greatCircleKm } from '@dos/core/location/distance';
import {
  GRID_COLUMNS,
  cellAt,
  cellCentre,
  cellColumn,
  cellRow,
  type Cell,
} from '@dos/core/location/grid';
import { LRUCache } from 'lru-cache';

/** A circle's shape depends only on its row, so it is drawn once, clear of the date line. */
const MIDDLE_COLUMN = GRID_COLUMNS / 2;

interface Shape {
  /** Each row spans `reach` columns either way. `middle` indexes its middle cell in `ranks`. */
  rows: { row: number; reach: number; middle: number }[];
  /** Each cell's place in the nearest-first order, row by row. */
  ranks: number[];
  ranksLiteral: string;
}

/** Consecutive cells. The rank of each is `ranks[cell + shift]`. */
export interface Span {
  first: Cell;
  last: Cell;
  shift: number;
}

export interface Circle {
  spans: Span[];
  /** As PostgreSQL writes an array that counts from 0. */
  ranksLiteral: string;
  rankOf: (cell: Cell) => number | undefined;
}

/** Cells that count as equally near go by their true distance, and then by number. */
function nearestFirst(origin: Cell, radiusKm: number): Cell[] {
  const metres = (km: number): number => Math.round(km * 1000);
  return cellsWithin(origin, radiusKm)
    .map(({ cell, distance }) => ({
      cell,
      counted: metres(distance),
      actual: metres(greatCircleKm(cellCentre(origin), cellCentre(cell))),
    }))
    .sort((a, b) => a.counted - b.counted || a.actual - b.actual || a.cell - b.cell)
    .map(({ cell }) => cell);
}

function drawShape(originRow: number, radiusKm: number): Shape {
  const ranked = nearestFirst(cellAt(originRow, MIDDLE_COLUMN), radiusKm)
    .map((cell, rank) => ({ cell, rank }))
    .sort((a, b) => a.cell - b.cell);
  const rows: Shape['rows'] = [];
  for (const [index, { cell }] of ranked.entries()) {
    if (rows.at(-1)?.row === cellRow(cell)) continue;
    const reach = MIDDLE_COLUMN - cellColumn(cell);
    rows.push({ row: cellRow(cell), reach, middle: index + reach });
  }
  const ranks = ranked.map(({ rank }) => rank);
  return { rows, ranks, ranksLiteral: `[0:${ranks.length - 1}]={${ranks.join()}}` };
}

const shapes = new LRUCache<string, Shape>({
  maxSize: 1_000_000,
  sizeCalculation: ({ ranks }) => ranks.length,
});

export function circleAround(origin: Cell, radiusKm: number): Circle {
  const key = `${cellRow(origin)}:${radiusKm}`;
  const shape = shapes.get(key) ?? drawShape(cellRow(origin), radiusKm);
  shapes.set(key, shape);

  const spans: Span[] = [];
  for (const { row, reach, middle } of shape.rows) {
    const first = cellAt(row, cellColumn(origin) - reach);
    const last = cellAt(row, cellColumn(origin) + reach);
    const fromFirst = { first, last, shift: middle - reach - first };
    if (first <= last) spans.push(fromFirst);
    else {
      // The row crosses the date line.
      spans.push({ ...fromFirst, last: cellAt(row, GRID_COLUMNS - 1) });
      spans.push({ first: cellAt(row, 0), last, shift: middle + reach - last });
    }
  }

  return {
    spans,
    ranksLiteral: shape.ranksLiteral,
    rankOf(cell) {
      const span = spans.find(({ first, last }) => first <= cell && cell <= last);
      return span && shape.ranks[cell + span.shift];
    },
  };
}

/** The part of the circle that is in the given cells. */
export function narrowCircle(circle: Circle, cells: Cell[]): Circle {
  const spans = circle.spans.flatMap(({ first, last, shift }) =>
    [...new Set(cells)]
      .filter((cell) => first <= cell && cell <= last)
      .map((cell) => ({ first: cell, last: cell, shift })),
  );
  return { ...circle, spans };
}
