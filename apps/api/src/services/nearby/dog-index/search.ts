import type { Cell } from '@dos/core/places/grid';
import type { Matcher } from './filters';
import { DOG_IDS, type DogInStrip, type Strip } from './strip';
import type { Relations } from './relations';

interface Search {
  matcher: Matcher;
  relations: Relations;
}

export interface FoundDog extends DogInStrip {
  cell: Cell;
}

/** Up to `most` of a cell's matching dogs that the viewer may see, in order of id. */
export function findInCell(
  strip: Strip,
  cell: Cell,
  { matcher, relations }: Search,
  most: number,
  afterId?: string,
): FoundDog[] {
  const found: FoundDog[] = [];
  const end = strip.endOf(cell);
  let index = afterId ? strip.indexAfter(cell, afterId) : strip.startOf(cell);
  for (; found.length < most && (index = strip.nextMatch(matcher, index, end)) < end; index++) {
    if (!relations.keepsOut(strip, index)) found.push({ strip, index, cell });
  }
  return found;
}

/** Two strips can be of different ages, so a dog whose owner is moving just now may be in both. */
export function withoutRepeats(found: FoundDog[]): FoundDog[] {
  const prefixes = new Set(found.map(({ strip, index }) => strip.idPrefixAt(DOG_IDS, index)));
  if (prefixes.size === found.length) return found;
  const ids = found.map(({ strip, index }) => strip.idAt(DOG_IDS, index));
  return found.filter((_, place) => ids.indexOf(ids[place] as string) === place);
}

export function countInCell(strip: Strip, cell: Cell, { matcher, relations }: Search): number {
  const end = strip.endOf(cell);
  let count = 0;
  for (
    let index = strip.startOf(cell);
    (index = strip.nextMatch(matcher, index, end)) < end;
    index++
  ) {
    if (!relations.keepsOut(strip, index)) count++;
  }
  return count;
}
