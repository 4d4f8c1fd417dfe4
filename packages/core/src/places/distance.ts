import {
  CELL_DEGREES,
  GRID_COLUMNS,
  GRID_ROWS,
  cellAt,
  cellCentre,
  cellColumn,
  cellRow,
  type Cell,
  type Position,
} from './grid';

const EARTH_RADIUS_KM = 6371.0088;
const RADIANS_PER_DEGREE = Math.PI / 180;
export const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;
const CELL_HEIGHT_KM = KM_PER_DEGREE * CELL_DEGREES;
const CLOSE_GAP_KM = 0.5;

export interface CellInRange {
  cell: Cell;
  /** For ordering on the server. Only its band is ever sent. */
  distance: number;
}

export function greatCircleKm(from: Position, to: Position): number {
  const northward = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const eastward = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const narrowing = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = Math.min(1, northward ** 2 + narrowing * eastward ** 2);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

function cellWidthKm(lat: number): number {
  return CELL_HEIGHT_KM * Math.cos(lat * RADIANS_PER_DEGREE);
}

/**
 * Kilometres between two cells' centres. Cells whose edges are within 500 m count as at most 1 km
 * apart: otherwise neighbours on either side of a grid line would read "~2 km".
 */
export function cellDistance(from: Cell, to: Cell): number {
  const rows = Math.abs(cellRow(from) - cellRow(to));
  const columnsEastward = Math.abs(cellColumn(from) - cellColumn(to));
  const columns = Math.min(columnsEastward, GRID_COLUMNS - columnsEastward);
  const fromLat = cellCentre(from).lat;
  const toLat = cellCentre(to).lat;

  // Measured from longitude 0, so cells mirrored east and west tie exactly.
  const km = greatCircleKm({ lat: fromLat, lng: 0 }, { lat: toLat, lng: columns * CELL_DEGREES });
  const polewardEdge = Math.max(Math.abs(fromLat), Math.abs(toLat)) + CELL_DEGREES / 2;
  const gapKm = Math.hypot(
    Math.max(0, rows - 1) * CELL_HEIGHT_KM,
    Math.max(0, columns - 1) * cellWidthKm(polewardEdge),
  );
  return gapKm <= CLOSE_GAP_KM ? Math.min(km, 1) : km;
}

/** The `distanceKm` that others see: whole kilometres, rounded up, at least 1. */
export function distanceBand(distance: number): number {
  return Math.max(1, Math.ceil(distance));
}

/** Every cell whose band is within the radius, nearest first, ties by cell number. */
export function cellsWithin(origin: Cell, radiusKm: number): CellInRange[] {
  const rowReach = Math.ceil(radiusKm / CELL_HEIGHT_KM);
  const firstRow = Math.max(0, cellRow(origin) - rowReach);
  const lastRow = Math.min(GRID_ROWS - 1, cellRow(origin) + rowReach);
  const found: CellInRange[] = [];
  for (let row = firstRow; row <= lastRow; row++) {
    for (let step = 0; ; step++) {
      const cell = cellAt(row, cellColumn(origin) + step);
      const distance = cellDistance(origin, cell);
      if (distance > radiusKm) break;
      found.push({ cell, distance });
      if (step > 0) found.push({ cell: cellAt(row, cellColumn(origin) - step), distance });
    }
  }
  return found.sort((a, b) => a.distance - b.distance || a.cell - b.cell);
}

/**
 * Orders the cells of a 10 km circle: those that count as equally near go by their true distance,
 * and then from south to north and from west to east. It is not a length.
 */
export function nearness(origin: Cell, cell: Cell): number {
  const metres = (km: number): number => Math.round(km * 1000);
  const counted = metres(cellDistance(origin, cell));
  const actual = metres(greatCircleKm(cellCentre(origin), cellCentre(cell)));
  const northward = cellRow(cell) - cellRow(origin);
  const isEast = cellColumn(cellAt(0, cellColumn(cell) - cellColumn(origin))) < GRID_COLUMNS / 2;
  return ((counted * 2 ** 16 + actual) * 2 ** 8 + northward) * 2 + Number(isEast);
}
