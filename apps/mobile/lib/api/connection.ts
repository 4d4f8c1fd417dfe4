import { systemApi } from '@dos/core/api/system';
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { OfflineError } from './failures';
import { serverUrl } from './server-url';

const PROBE_INTERVAL_MS = 2000;
/** A phone opens only about five connections to one host, so no more than three probes may hang. */
const PROBE_TIMEOUT_MS = 5500;

let nextProbe: ReturnType<typeof setTimeout> | undefined;
let failures = 0;

/** "Online" means that our server answers. While it does not, it is asked again and again. */
export function noteReachability(isReachable: boolean): void {
  onlineManager.setOnline(isReachable);
  clearTimeout(nextProbe);
  if (!isReachable) nextProbe = setTimeout(probe, PROBE_INTERVAL_MS);
}

/**
 * Learns from an exchange whether the server answers. A reply counts only if nothing has failed since
 * its request left: every return refetches the screen, so one failing route would do that without end.
 */
export async function overConnection<Reply>(exchange: () => Promise<Reply>): Promise<Reply> {
  const failuresBefore = failures;
  const reply = await exchange().catch(() => {
    failures += 1;
    noteReachability(false);
    throw new OfflineError();
  });
  if (failures === failuresBefore) noteReachability(true);
  return reply;
}

async function askServer(): Promise<boolean> {
  const abort = new AbortController();
  const timeout = setTimeout(() => abort.abort(), PROBE_TIMEOUT_MS);
  try {
    const response = await fetch(serverUrl(systemApi.health.path), { signal: abort.signal });
    await response.text();
    return response.ok;
  } finally {
    clearTimeout(timeout);
  }
}

function probe(): void {
  // Scheduled first, so that a probe that hangs does not hold up the next.
  noteReachability(onlineManager.isOnline());
  // A failure is no news: by the time it comes, another request may have got through.
  askServer().then(
    (isUp) => isUp && noteReachability(true),
    () => undefined,
  );
}

export function watchConnection(): void {
  // NetInfo's own probe would call a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) noteReachability(false);
    else if (!onlineManager.isOnline()) probe();
  });
}
