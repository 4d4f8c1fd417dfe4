import { RADII_KM } from '@dos/core/api/nearby';
import { cellAt, cellRow } from '@dos/core/places/grid';
import type { Database } from '../../../db/database';
import { circleAround } from './circle';
import { STRIP_CELLS } from './rows';
import { MOST_DOGS } from './strip-cache';
import type { Census } from './strip-reader';
import { copyOn } from './view';

/** A larger reply would leave the process holding more memory than it needs. */
const DOGS_AT_A_TIME = 10_000;
const QUERIES_AT_A_TIME = 3;
const MOST_CIRCLES = 1000;
/** After this the server starts anyway, and loads the rest as it is asked for. */
const LONGEST_MS = 5000;

function toBatches(census: Census): number[][] {
  const batches: number[][] = [];
  let dogsBefore = 0;
  for (const [number, dogs] of census) {
    if (dogsBefore + dogs > MOST_DOGS) break;
    (batches[Math.floor(dogsBefore / DOGS_AT_A_TIME)] ??= []).push(number);
    dogsBefore += dogs;
  }
  return batches.filter(Boolean);
}

/** The widest circle takes longer to draw than to search, and each row of the grid has its own. */
function drawCircles(census: Census, deadline: number): void {
  const rows = new Set(census.map(([number]) => cellRow(number * STRIP_CELLS)));
  for (const row of [...rows].slice(0, MOST_CIRCLES)) {
    if (performance.now() < deadline) circleAround(cellAt(row, 0), Math.max(...RADII_KM));
  }
}

/** Loads the fullest strips before the server listens, so that no first search waits for a city. */
export async function warmUpNearby(db: Database): Promise<void> {
  const deadline = performance.now() + LONGEST_MS;
  const { source, strips, readViewers } = copyOn(db);
  await readViewers([]);
  if (!source.isReady) return;

  const census = await strips.reader.census();
  const batches = toBatches(census).values();
  async function loadInTurn(): Promise<void> {
    for (const numbers of batches) {
      if (performance.now() < deadline) await strips.read(numbers);
    }
  }
  await Promise.all(Array.from({ length: QUERIES_AT_A_TIME }, loadInTurn));
  drawCircles(census, deadline);
}
