import { systemApi } from '@dos/core/api/system';
import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { serverUrl } from './server-url';

const PROBE_INTERVAL_MS = 2000;

let nextProbe: ReturnType<typeof setTimeout> | undefined;

/** "Online" means that our server answers. While it does not, it is asked again and again. */
export function noteReachability(isReachable: boolean): void {
  onlineManager.setOnline(isReachable);
  clearTimeout(nextProbe);
  if (!isReachable) nextProbe = setTimeout(probe, PROBE_INTERVAL_MS);
}

function probe(): void {
  // Scheduled first, so that a probe that hangs does not hold up the next.
  noteReachability(onlineManager.isOnline());
  fetch(serverUrl(systemApi.health.path)).then(
    ({ ok }) => ok && noteReachability(true),
    () => noteReachability(false),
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
