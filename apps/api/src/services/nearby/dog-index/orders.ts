import type { NearbySort } from '@dos/core/api/nearby';
import type { Matcher } from './matcher';
import { AT } from './record';
import type { Strip } from './strip';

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

const NEAREST: Order = { best: 0, worst: 0, scoreAt: () => 0, next: (_strip, from) => from };

// Each order has its own loop, since a shared one would call a different function for every dog.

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

function bestMatch({ ranker }: Matcher): Order {
  return {
    best: ranker.best,
    worst: Infinity,
    scoreAt: (strip, index) => ranker.rankAt(strip, index),
    next(strip, from, end, floor, ceiling) {
      for (let index = from; index < end; index++) {
        const score = ranker.rankAt(strip, index);
        if (score < ceiling && score >= floor) return index;
      }
      return end;
    },
  };
}

export function orderFor(sort: NearbySort, matcher: Matcher): Order {
  if (sort === 'match') return bestMatch(matcher);
  return sort === 'newest' ? NEWEST : NEAREST;
}
