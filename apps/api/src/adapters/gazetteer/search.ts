import type { Place } from '@dos/core/api/places';
import { searchWords } from '@dos/core/text';
import { describesArea } from './areas';
import { keyOfWords } from './name-keys';
import type { NameMatch, PlaceIndex } from './place-index';

const RESULTS = 8;
const LONGEST_NAME_WORDS = 8;
/** Matches come largest first, so those past this many are too small to win. */
const CANDIDATES = 60;
/** Bounds the work for a word such as "san" followed by a region that fits none of them. */
const EXAMINED = 600;

/** What a place's population is multiplied by, so "Bath" puts Bath before the larger Bathinda. */
const WEIGHTS = {
  whole: { main: 8, other: 0.5 },
  start: { main: 1, other: 0.05 },
};

/** Reads the query as a name, finished or not, followed by any of county, region and country. */
export function searchPlaces(index: PlaceIndex, query: string): Place[] {
  const words = searchWords(query).filter((word) => !/\d{4}/.test(word));
  const scores = new Map<number, number>();

  function score(matches: Iterable<NameMatch>, fit: keyof typeof WEIGHTS, rest: string[]): void {
    let examined = 0;
    let accepted = 0;
    for (const { id, isMainName } of matches) {
      if (++examined > EXAMINED || accepted === CANDIDATES) return;
      if (rest.length > 0 && !describesArea(index.area(id), rest, { isTyping: true })) continue;
      accepted++;
      const value = index.population(id) * WEIGHTS[fit][isMainName ? 'main' : 'other'];
      scores.set(id, Math.max(value, scores.get(id) ?? 0));
    }
  }

  for (let length = Math.min(words.length, LONGEST_NAME_WORDS); length > 0; length--) {
    const key = keyOfWords(words.slice(0, length));
    const rest = words.slice(length);
    score(index.named(key), 'whole', rest);
    if (rest.length === 0) score(index.startingWith(key), 'start', rest);
    else if (scores.size === 0) score(index.startingWith(`${key} `), 'start', rest);
  }

  return [...scores]
    .sort(([, a], [, b]) => b - a)
    .slice(0, RESULTS)
    .map(([id]) => index.place(id));
}
