import { TAKE_OVER } from './worker-contract';

let hasBeenUsed = false;

export function watchForUse(): void {
  for (const type of ['pointerdown', 'click', 'keydown', 'input', 'wheel']) {
    addEventListener(type, () => (hasBeenUsed = true), {
      capture: true,
      passive: true,
      once: true,
    });
  }
}

/**
 * Installs the service worker, and moves to each new release when that can lose nothing: before the
 * first touch, or while the page is out of sight and at rest.
 */
export function followReleases(isAtRest: () => boolean): void {
  // Browsers offer workers only over HTTPS and on localhost.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const workers = navigator.serviceWorker;
  let registration: ServiceWorkerRegistration | undefined;
  let hasWorker = workers.controller !== null;
  let isOutdated = false;

  function moveIfSafe(): void {
    if (hasBeenUsed && !(document.hidden && isAtRest())) return;
    if (isOutdated) location.reload();
    else registration?.waiting?.postMessage(TAKE_OVER);
  }

  function awaitInstall(): void {
    registration?.installing?.addEventListener('statechange', moveIfSafe);
    moveIfSafe();
  }

  // Another tab may be the one that moved.
  workers.addEventListener('controllerchange', () => {
    isOutdated = hasWorker;
    hasWorker = true;
    moveIfSafe();
  });
  document.addEventListener('visibilitychange', () => {
    if (document.hidden) moveIfSafe();
    // An installed app can stay open for weeks. Offline, this waits for the next return.
    else registration?.update().catch(() => undefined);
  });
  void workers.ready.then((ready) => {
    registration = ready;
    ready.addEventListener('updatefound', awaitInstall);
    awaitInstall();
  });
  // The app works without one, and the next start tries again.
  workers.register('/app/service-worker.js').catch(() => undefined);
}
