import { MAX_LATITUDE, approximate, type Position } from '@dos/core/places/grid';
import { requestPosition } from '@/lib/device/position';

export type LocateProblem = 'denied' | 'timedOut' | 'unavailable' | 'tooNearPole';
export type LocateResult = { position: Position } | { problem: LocateProblem };

const TIMEOUT_MS = 10_000;

function resultOf(exact: Position | null, offset: Position): LocateResult {
  if (!exact) return { problem: 'denied' };
  if (Math.abs(exact.lat) > MAX_LATITUDE) return { problem: 'tooNearPole' };
  return { position: approximate(exact, offset) };
}

/** The app's only way to the device's position. The exact one never leaves this module. */
export async function locateApproximately(offset: Position): Promise<LocateResult> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const { position } = await requestPosition();
    const timeout = new Promise<LocateResult>((resolve) => {
      timer = setTimeout(() => resolve({ problem: 'timedOut' }), TIMEOUT_MS);
    });
    return await Promise.race([position.then((exact) => resultOf(exact, offset)), timeout]);
  } catch {
    return { problem: 'unavailable' };
  } finally {
    clearTimeout(timer);
  }
}
