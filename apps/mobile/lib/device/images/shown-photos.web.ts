import { PHOTO_CACHE } from '../worker-contract';

const UNFINISHED = 'erasing-photos';

// The service worker fills this cache only while it exists, so a photo that was on its way at
// sign-out is not kept. Plain HTTP has no caches.

export async function keepShownPhotos(): Promise<void> {
  if (isSecureContext) await caches.open(PHOTO_CACHE);
}

export async function eraseShownPhotos(): Promise<void> {
  if (!isSecureContext) return;
  const erased = caches.delete(PHOTO_CACHE);
  localStorage.setItem(UNFINISHED, 'true');
  finishErasingPhotos();
  await erased;
}

/**
 * A photo that was shown before the worker began is in the browser's own cache, which only a reply
 * from the server can clear. That can take seconds, so nothing waits for it.
 */
export function finishErasingPhotos(): void {
  if (!localStorage.getItem(UNFINISHED)) return;
  fetch('/app/cache', { method: 'DELETE' }).then(
    ({ ok }) => ok && localStorage.removeItem(UNFINISHED),
    () => undefined,
  );
}
