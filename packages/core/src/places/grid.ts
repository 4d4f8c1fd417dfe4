export interface Position {
  lat: number;
  lng: number;
}

/** One 0.01° square, numbered row by row from the south-west. Fits a 32-bit integer. */
export type Cell = number;

export const MAX_LATITUDE = 85;
export const CELL_DEGREES = 0.01;
export const GRID_COLUMNS = 36_000;
export const GRID_ROWS = 17_001;
const CELLS_PER_DEGREE = 100;
const EQUATOR_ROW = MAX_LATITUDE * CELLS_PER_DEGREE;
const MERIDIAN_COLUMN = GRID_COLUMNS / 2;

/** Under 300 m everywhere, and under half a cell, so an offset never leaves its cell. */
const OFFSET_RADIUS_DEGREES = 0.0026;

function modulo(value: number, divisor: number): number {
  return ((value % divisor) + divisor) % divisor;
}

function toMicrodegrees(degrees: number): number {
  return Math.round(degrees * 1e6) / 1e6;
}

export function supportedLatitude(lat: number): number {
  return Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat));
}

export function wrapLongitude(lng: number): number {
  return modulo(lng + 180, 360) - 180;
}

/** Columns wrap round the date line. */
export function cellAt(row: number, column: number): Cell {
  return row * GRID_COLUMNS + modulo(column, GRID_COLUMNS);
}

export function cellRow(cell: Cell): number {
  return Math.floor(cell / GRID_COLUMNS);
}

export function cellColumn(cell: Cell): number {
  return cell % GRID_COLUMNS;
}

export function cellOf({ lat, lng }: Position): Cell {
  if (!(Math.abs(lat) <= MAX_LATITUDE)) {
    throw new RangeError(`Latitudes beyond ±${MAX_LATITUDE}° are not supported.`);
  }
  return cellAt(
    Math.round(lat * CELLS_PER_DEGREE) + EQUATOR_ROW,
    Math.round(lng * CELLS_PER_DEGREE) + MERIDIAN_COLUMN,
  );
}

export function cellCentre(cell: Cell): Position {
  return {
    lat: (cellRow(cell) - EQUATOR_ROW) / CELLS_PER_DEGREE,
    lng: (cellColumn(cell) - MERIDIAN_COLUMN) / CELLS_PER_DEGREE,
  };
}

/** Draws an account's offset evenly from a disc. `random` gives numbers in [0, 1). */
export function drawOffset(random: () => number): Position {
  const radius = OFFSET_RADIUS_DEGREES * Math.sqrt(random());
  const angle = 2 * Math.PI * random();
  return {
    lat: toMicrodegrees(radius * Math.sin(angle)),
    lng: toMicrodegrees(radius * Math.cos(angle)),
  };
}

/**
 * The only position that leaves the phone or is stored. Applying it twice changes nothing, so the
 * server applies it again to whatever a client sends.
 */
export function approximate(position: Position, offset: Position): Position {
  const centre = cellCentre(cellOf(position));
  return {
    lat: toMicrodegrees(supportedLatitude(centre.lat + offset.lat)),
    lng: toMicrodegrees(wrapLongitude(centre.lng + offset.lng)),
  };
}
