import { PHOTO_CACHE } from '../worker-contract';

// The service worker fills this cache only while it exists, so a photo that was on its way at
// sign-out is not kept. Plain HTTP has no caches.

export async function keepShownPhotos(): Promise<void> {
  if (isSecureContext) await caches.open(PHOTO_CACHE);
}

export async function eraseShownPhotos(): Promise<void> {
  if (isSecureContext) await caches.delete(PHOTO_CACHE);
}
