import { Refusal } from '@dos/core/api/errors';
import { LRUCache } from 'lru-cache';
import type { Clock } from '../adapters/clock';

export const FRAMES_PER_WINDOW = 100;
/** A sender that carries on past this many refusals is flooding. */
export const REFUSED_FRAMES = 20;
const WINDOW_MS = 10_000;
const REMEMBERED_SENDERS = 50_000;

export interface Excess {
  refusal: Refusal;
  isFlood: boolean;
}

/** Counts one frame. The sender is an account's id, or a socket that has not signed in. */
export type FrameLimit = (sender: string) => Excess | undefined;

/** One for the server, so that more sockets and reconnecting gain an account nothing. */
export function createFrameLimit(clock: Clock): FrameLimit {
  const windows = new LRUCache<string, { end: number; frames: number }>({
    max: REMEMBERED_SENDERS,
  });
  return (sender) => {
    const now = clock.now().getTime();
    let window = windows.get(sender);
    if (!window || now >= window.end) {
      window = { end: now + WINDOW_MS, frames: 0 };
      windows.set(sender, window);
    }
    if (++window.frames <= FRAMES_PER_WINDOW) return undefined;
    return {
      refusal: new Refusal('rate_limited', 'You are sending too fast. Wait a few seconds.', {
        retryAfterSeconds: Math.ceil((window.end - now) / 1000),
      }),
      isFlood: window.frames > FRAMES_PER_WINDOW + REFUSED_FRAMES,
    };
  };
}
