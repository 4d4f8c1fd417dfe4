import type { Cell } from '@dos/core/places/grid';
import { idPrefixAt } from './id-list';
import type { Matcher } from './matcher';
import { AT } from './record';
import type { DogInStrip, Strip } from './strip';
import type { StripCache } from './strip-cache';

/** Dogs are listed by a whole-number score, lowest first. Nearness and then id break ties. */
export interface Order {
  /** No score is lower. */
  best: number;
  /** No score is higher. */
  worst: number;
  scoreAt: (strip: Strip, index: number) => number;
  /** The first index from `from` on whose score is at least `floor` and under `ceiling`, or `end`. */
  next: (strip: Strip, from: number, end: number, floor: number, ceiling: number) => number;
}

export interface FoundDog extends DogInStrip {
  cell: Cell;
}

export interface ScoredDog extends FoundDog {
  score: number;
}

/** Where the page before ended. */
export interface Place {
  score: number;
  cell: Cell;
  id: string;
}

interface Search {
  /** Nearest first, with the cell of `after` among them. */
  cells: Cell[];
  matcher: Matcher;
  order: Order;
  after: Place | null;
  most: number;
}

/**
 * The first matches in the order. Dogs are met nearest first and by id, so one that only ties with
 * the last of a full list stays out, and the search ends when no better score is possible.
 */
export async function findBest(
  strips: StripCache,
  { cells, matcher, order, after, most }: Search,
): Promise<ScoredDog[]> {
  const found: ScoredDog[] = [];
  let ceiling = Infinity;

  function scan(strip: Strip, cell: Cell, from: number, end: number, floor: number): void {
    if (floor > order.worst) return;
    for (let index = from; index < end && floor < ceiling;) {
      index = order.next(strip, index, end, floor, ceiling);
      const match = matcher.next(strip, index, end);
      if (match === index && index < end) {
        const score = order.scoreAt(strip, index);
        const place = found.findLastIndex((other) => other.score <= score) + 1;
        found.splice(place, 0, { strip, index, cell, score });
        if (found.length > most) found.pop();
        ceiling = found[most - 1]?.score ?? Infinity;
      }
      index = Math.max(match, index + 1);
    }
  }

  // Up to the place where the last page ended, only a worse score than its last is still unread.
  const floor = after?.score ?? order.best;
  const resumeAt = after ? cells.indexOf(after.cell) : -1;
  const first = after && floor >= order.worst ? resumeAt : 0;
  await strips.walk(cells, first, matcher, (strip, cell, place) => {
    const [start, end] = [strip.startOf(cell), strip.endOf(cell)];
    let unread = place < resumeAt ? end : start;
    if (after && place === resumeAt) unread = strip.indexAfter(cell, after.id);
    scan(strip, cell, start, unread, floor + 1);
    scan(strip, cell, unread, end, floor);
    return ceiling <= floor;
  });
  return found;
}

/** Two strips can be of different ages, so a dog whose owner is moving just now may be in both. */
export function withoutRepeats(found: FoundDog[]): FoundDog[] {
  const prefixes = new Set(found.map(({ strip, index }) => idPrefixAt(strip, AT.id, index)));
  if (prefixes.size === found.length) return found;
  const ids = found.map(({ strip, index }) => strip.idAt(AT.id, index));
  return found.filter((_, place) => ids.indexOf(ids[place] as string) === place);
}

export function firstInCell(strip: Strip, cell: Cell, matcher: Matcher): FoundDog | null {
  const index = matcher.next(strip, strip.startOf(cell), strip.endOf(cell));
  return index < strip.endOf(cell) ? { strip, index, cell } : null;
}

export function countInCell(strip: Strip, cell: Cell, matcher: Matcher): number {
  const end = strip.endOf(cell);
  let count = 0;
  for (let index = strip.startOf(cell); (index = matcher.next(strip, index, end)) < end; index++) {
    count++;
  }
  return count;
}
