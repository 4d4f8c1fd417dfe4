// Opens the web app offline. The API is left alone: the app keeps its replies, by account.
import { clientsClaim, type WorkboxPlugin } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst } from 'workbox-strategies';
import { PHOTO_CACHE, TAKE_OVER } from './lib/device/worker-contract';

/** Filled in by the build. */
declare const APP_FILES: PrecacheEntry[];
declare const APP_PAGE: string;
declare function skipWaiting(): Promise<void>;

const MOST_PHOTOS = 1000;

// Workbox's own expiry would list the photos' URLs in a database that sign-out cannot erase.
const photoUpkeep: WorkboxPlugin = {
  cacheWillUpdate: async ({ response }) =>
    response.ok && (await caches.has(PHOTO_CACHE)) ? response : null,
  async cacheDidUpdate() {
    if (!(await caches.has(PHOTO_CACHE))) return;
    const cache = await caches.open(PHOTO_CACHE);
    for (const oldest of (await cache.keys()).slice(0, -MOST_PHOTOS)) await cache.delete(oldest);
  },
  // A photo that was shown before this worker began is in the browser's own cache.
  handlerDidError: ({ request }) => fetch(request).catch(() => Response.error()),
};

precacheAndRoute(APP_FILES);
// As on the server, a path without an extension is one of the app's screens.
registerRoute(
  new NavigationRoute(createHandlerBoundToURL(APP_PAGE), { denylist: [/^[^?]*\.\w+(\?|$)/] }),
);
registerRoute(
  // A link with a query is a signed one to a chat photo, which is never stored.
  ({ url, sameOrigin }) => sameOrigin && url.pathname.startsWith('/media/') && !url.search,
  new CacheFirst({
    cacheName: PHOTO_CACHE,
    // Sign-out could not erase a second copy in the browser's cache.
    fetchOptions: { cache: 'no-store' },
    plugins: [photoUpkeep],
  }),
);

clientsClaim();
// A new release waits to be asked, because an open page may still need the old one's files.
addEventListener('message', ({ data }) => data === TAKE_OVER && void skipWaiting());
