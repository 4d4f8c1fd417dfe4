export const PHOTO_SIZES = ['full', 'card', 'thumb'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** The focal point of a photo that has not been given one. */
export const CENTRE = { x: 0.5, y: 0.5 };

export interface PhotoRef {
  id: string;
  /** Base64url. It rides in the URL, so any photo anywhere has a placeholder at no extra cost. */
  thumbhash: string;
}

const PHOTO_PATH = /\/media\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\/([\w-]+)\/full\.webp/;

/** The URL that records store: the full size, from the server's root. */
export function photoUrl({ id, thumbhash }: PhotoRef): string {
  return `/media/${id}/${thumbhash}/full.webp`;
}

export function parsePhotoUrl(url: string): PhotoRef | null {
  const [, id, thumbhash] = PHOTO_PATH.exec(url) ?? [];
  return id && thumbhash ? { id, thumbhash } : null;
}

export function photoUrlAtSize(url: string, size: PhotoSize): string {
  return url.replace('/full.webp', `/${size}.webp`);
}
