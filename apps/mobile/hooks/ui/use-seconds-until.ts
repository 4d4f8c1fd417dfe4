import { useSyncExternalStore } from 'react';

function everyTick(onTick: () => void): () => void {
  const timer = setInterval(onTick, 250);
  return () => clearInterval(timer);
}

/** Counts down to a moment given in epoch milliseconds, and stops at 0. */
export function useSecondsUntil(moment: number): number {
  return useSyncExternalStore(everyTick, () =>
    Math.max(0, Math.ceil((moment - Date.now()) / 1000)),
  );
}
