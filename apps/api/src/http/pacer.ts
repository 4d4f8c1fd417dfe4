import { LRUCache } from 'lru-cache';

/** Enough for a screen full of photos, and over in a tenth of a second. */
export const BURST = 100;
const MOST_CALLERS = 10_000;

/**
 * Spaces each caller's requests `gapMs` apart after a burst, so that nobody else queues behind them.
 * The result says how long a request must wait. However long a caller rests, it earns one burst.
 */
export function createPacer(): (caller: string, gapMs: number, nowMs: number) => number {
  const lastTurns = new LRUCache<string, number>({ max: MOST_CALLERS });
  return (caller, gapMs, nowMs) => {
    const turn = Math.max(lastTurns.get(caller) ?? -Infinity, nowMs - BURST * gapMs) + gapMs;
    lastTurns.set(caller, turn);
    return Math.max(0, turn - nowMs);
  };
}
