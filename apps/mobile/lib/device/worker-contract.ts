// What the pages and the service worker agree on. An old page may meet a new worker, so keep these.

export const PHOTO_CACHE = 'shown-photos';
export const TAKE_OVER = 'take-over';
