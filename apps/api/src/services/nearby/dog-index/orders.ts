import type { NearbySort } from '@dos/core/api/nearby';
import type { Matcher } from './matcher';
import { AT } from './record';
import type { Order } from './search';

const NEAREST: Order = { best: 0, worst: 0, scoreAt: () => 0, next: (_strip, from) => from };

const NEWEST: Order = {
  best: -Infinity,
  worst: Infinity,
  scoreAt: (strip, index) => -strip.numberAt(AT.createdAt, index),
  next(strip, from, end, floor, ceiling) {
    for (let index = from; index < end; index++) {
      const score = -strip.numberAt(AT.createdAt, index);
      if (score < ceiling && score >= floor) return index;
    }
    return end;
  },
};

export function orderFor(sort: NearbySort, matcher: Matcher): Order {
  if (sort === 'match') return matcher.ranker;
  return sort === 'newest' ? NEWEST : NEAREST;
}
