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
/** Cells that count as 1 km apart can be farther than that, but not this far. */
const CLOSE_CELLS_KM = 2.5;

/** Consecutive cells, which an index on `cell` reads in one sweep. */
export interface CellRun {
  first: Cell;
  last: Cell;
}

/** Degrees east or west that a circle reaches along a parallel. */
function halfChord(centreLat: number, radiusKm: number, lat: number): number {
  const [from, to] = [centreLat * RADIANS_PER_DEGREE, lat * RADIANS_PER_DEGREE];
  const radius = (radiusKm / KM_PER_DEGREE) * RADIANS_PER_DEGREE;
  const cosine =
    (Math.cos(radius) - Math.sin(from) * Math.sin(to)) / (Math.cos(from) * Math.cos(to));
  return Math.acos(Math.min(1, cosine)) / RADIANS_PER_DEGREE;
}

/** Rows that cover a circle and a little more. The circle must not reach a pole. */
export function cellRunsAround(origin: Cell, radiusKm: number): CellRun[] {
  const rows = Math.ceil(radiusKm / KM_PER_DEGREE / CELL_DEGREES);
  const { lat } = cellCentre(origin);
  const coveredKm = Math.max(radiusKm, CLOSE_CELLS_KM);

  const runs: CellRun[] = [];
  const lastRow = Math.min(GRID_ROWS - 1, cellRow(origin) + rows);
  for (let row = Math.max(0, cellRow(origin) - rows); row <= lastRow; row++) {
    const degrees = halfChord(lat, coveredKm, cellCentre(cellAt(row, 0)).lat);
    const columns = Math.ceil(degrees / CELL_DEGREES);
    const first = cellAt(row, cellColumn(origin) - columns);
    const last = cellAt(row, cellColumn(origin) + columns);
    if (first <= last) runs.push({ first, last });
    // The row crosses the date line.
    else runs.push({ first, last: cellAt(row, GRID_COLUMNS - 1) }, { first: cellAt(row, 0), last });
  }
  return runs;
}
