import { onlineManager } from '@tanstack/react-query';

const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 60_000;

type Subscribe = (onChange: () => void) => () => void;

/**
 * Runs `work` now, at each change and whenever the connection returns, never twice at once. Work
 * that rejects is tried again after a growing pause. Returns the function that stops it.
 */
export function keepTrying(work: () => Promise<void>, ...changes: Subscribe[]): () => void {
  let state: 'idle' | 'working' | 'outdated' | 'stopped' = 'idle';
  let retryMs = FIRST_RETRY_MS;
  let retry: ReturnType<typeof setTimeout> | undefined;

  function finish(hasFailed: boolean): void {
    if (state === 'stopped') return;
    const isOutdated = state === 'outdated';
    state = 'idle';
    if (hasFailed && onlineManager.isOnline()) retry = setTimeout(run, retryMs);
    retryMs = hasFailed ? Math.min(retryMs * 2, LONGEST_RETRY_MS) : FIRST_RETRY_MS;
    if (isOutdated && !hasFailed) run();
  }

  function run(): void {
    if (state === 'working') state = 'outdated';
    if (state !== 'idle' || !onlineManager.isOnline()) return;
    state = 'working';
    clearTimeout(retry);
    work().then(
      () => finish(false),
      () => finish(true),
    );
  }

  const subscriptions = [onlineManager.subscribe, ...changes].map((subscribe) => subscribe(run));
  run();
  return () => {
    state = 'stopped';
    clearTimeout(retry);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
