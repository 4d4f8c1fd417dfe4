import { KM_PER_DEGREE } from '@dos/core/places/distance';
import {
  CELL_DEGREES,
  GRID_COLUMNS,
  GRID_ROWS,
  cellAt,
  cellCentre,
  cellColumn,
  cellRow,
  type Cell,
} from '@dos/core/places/grid';

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Consecutive cells, which an index on `cell` reads in one sweep. */
export interface CellRun {
  first: Cell;
  last: Cell;
}

/** The rows of the smallest box around a circle. The circle must not reach a pole. */
export function cellRunsAround(origin: Cell, radiusKm: number): CellRun[] {
  const degrees = radiusKm / KM_PER_DEGREE;
  const narrowing = Math.cos(cellCentre(origin).lat * RADIANS_PER_DEGREE);
  const degreesAcross =
    Math.asin(Math.sin(degrees * RADIANS_PER_DEGREE) / narrowing) / RADIANS_PER_DEGREE;
  const rows = Math.ceil(degrees / CELL_DEGREES);
  const columns = Math.ceil(degreesAcross / CELL_DEGREES);

  const runs: CellRun[] = [];
  const lastRow = Math.min(GRID_ROWS - 1, cellRow(origin) + rows);
  for (let row = Math.max(0, cellRow(origin) - rows); row <= lastRow; row++) {
    const first = cellAt(row, cellColumn(origin) - columns);
    const last = cellAt(row, cellColumn(origin) + columns);
    if (first <= last) runs.push({ first, last });
    // The row crosses the date line.
    else runs.push({ first, last: cellAt(row, GRID_COLUMNS - 1) }, { first: cellAt(row, 0), last });
  }
  return runs;
}
