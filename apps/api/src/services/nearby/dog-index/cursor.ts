import { id } from '@dos/core/api/common';
import type { NearbySort } from '@dos/core/api/nearby';
import { z } from 'zod';
import { seal, unseal } from '../../../access/signing';
import type { Context } from '../../../context';
import { readCursor } from '../../../db/paging';
import type { Place } from './search';

// The last dog's cell, id and score. A score under `newest` is when the dog was added, which is
// nobody else's business, so it is sealed.

type Secret = Pick<Context, 'secret'>;

const NEAREST = z.tuple([z.int(), id]);
const MATCH = z.tuple([z.int(), id, z.int()]);

export function keyOfPlace(
  context: Secret,
  sort: NearbySort,
  { cell, id, score }: Place,
): (string | number)[] {
  if (sort === 'nearest') return [cell, id];
  return [cell, id, sort === 'match' ? score : seal(context, String(score))];
}

export function readPlace(context: Secret, sort: NearbySort, cursor: string): Place {
  const newest = (): z.ZodType<[number, string, number]> =>
    z.tuple([z.int(), id, z.string().transform((score) => Number(unseal(context, score)))]);
  const [cell, dogId, score = 0] = readCursor<[number, string, number?]>(
    sort === 'nearest' ? NEAREST : sort === 'match' ? MATCH : newest(),
    cursor,
  );
  return { cell, id: dogId, score };
}
