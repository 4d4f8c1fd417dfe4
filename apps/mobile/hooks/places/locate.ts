import { MAX_LATITUDE, approximate, type Position } from '@dos/core/places/grid';
import { askToLocate, readDevicePosition } from '@/lib/device/position';

export type LocateProblem = 'denied' | 'timedOut' | 'unavailable' | 'tooNearPole';
export type LocateResult = { position: Position } | { problem: LocateProblem };

const TIMEOUT_MS = 10_000;

async function readApproximately(offset: Position): Promise<LocateResult> {
  const exact = await readDevicePosition();
  if (!exact) return { problem: 'denied' };
  if (Math.abs(exact.lat) > MAX_LATITUDE) return { problem: 'tooNearPole' };
  return { position: approximate(exact, offset) };
}

/** The app's only way to the device's position. The exact one never leaves this module. */
export async function locateApproximately(offset: Position): Promise<LocateResult> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    if (!(await askToLocate())) return { problem: 'denied' };
    const timeout = new Promise<LocateResult>((resolve) => {
      timer = setTimeout(() => resolve({ problem: 'timedOut' }), TIMEOUT_MS);
    });
    return await Promise.race([readApproximately(offset), timeout]);
  } catch {
    return { problem: 'unavailable' };
  } finally {
    clearTimeout(timer);
  }
}
