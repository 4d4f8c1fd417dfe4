import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '@dos/core/api/errors';
import { systemApi } from '@dos/core/api/system';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { createPacer } from './pacer';

/** An address is allowed more, since many phones can share one and photos come without a session. */
export const REQUESTS_PER_WINDOW = { account: 500, address: 2000 };
const WINDOW_MS = 10_000;
/** Between requests that follow a burst. At this pace, no caller takes much of a processor. */
const GAP_MS = { account: 10, address: 5 };

/** A client that ignores this many refusals waits for each further one, which slows its loop. */
const PROMPT_REFUSALS = 20;
const HOLD_MS = 1000;
const MOST_HELD = 2000;

const kindOf = ({ viewer }: FastifyRequest): 'account' | 'address' =>
  viewer ? 'account' : 'address';

function callerOf({ viewer, ip, routeOptions }: FastifyRequest): string {
  if (viewer) return viewer.id;
  // Counted apart, so that a monitor hears the truth from an address that is busy.
  return normalizeIP(ip) + (routeOptions.url === systemApi.health.path ? ' health' : '');
}

function tooMany(waitMs: number): Refusal {
  const retryAfterSeconds = Math.ceil(waitMs / 1000);
  return new Refusal('rate_limited', 'Too many requests. Wait a little and try again.', {
    retryAfterSeconds,
  });
}

/**
 * Returns the check that every request passes once its viewer is known. A route's `rateLimit`
 * adds a limit of its own for each minute.
 */
export async function addRequestLimits(
  app: FastifyInstance,
): Promise<(request: FastifyRequest) => Promise<void>> {
  await app.register(rateLimit, {
    global: false,
    hook: 'preParsing',
    timeWindow: 60_000,
    keyGenerator: callerOf,
    errorResponseBuilder: (_request, { ttl }) => tooMany(ttl),
  });
  const count = app.createRateLimit({
    max: (request) => REQUESTS_PER_WINDOW[kindOf(request)],
    timeWindow: WINDOW_MS,
    ban: PROMPT_REFUSALS,
  });

  const msToWait = createPacer();
  let held = 0;
  return async (request) => {
    const tally = await count(request);
    if (tally.isAllowed) return;
    if (!tally.isExceeded) {
      const earlyMs = msToWait(tally.key, GAP_MS[kindOf(request)], performance.now());
      return earlyMs > 0 ? sleep(earlyMs) : undefined;
    }
    if (tally.isBanned && held < MOST_HELD) {
      held++;
      await sleep(HOLD_MS);
      held--;
    }
    throw tooMany(tally.ttl);
  };
}
