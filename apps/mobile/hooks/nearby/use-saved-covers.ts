import type { DogProfile } from '@dos/core/api/dogs';
import { photoUrlAtSize, type PhotoSize } from '@dos/core/photos';
import { Image } from 'expo-image';
import { useEffect, useRef } from 'react';
import { useIsOnline } from '@/hooks/api/use-is-online';
import { serverUrl } from '@/lib/api/server-url';

/** Fetches a list's covers ahead of the scroll, which also keeps them for when it is offline. */
export function useSavedCovers(dogs: readonly DogProfile[] | undefined, size: PhotoSize): void {
  const requested = useRef(new Set<string>());
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) return requested.current.clear();
    // After the frame that shows the list, which these would hold up.
    const timer = setTimeout(() => {
      for (const cover of dogs?.flatMap(({ photoUrls }) => photoUrls[0] ?? []) ?? []) {
        const url = serverUrl(photoUrlAtSize(cover, size));
        if (requested.current.has(url)) continue;
        requested.current.add(url);
        void Image.prefetch(url, 'disk');
      }
    });
    return () => clearTimeout(timer);
  }, [dogs, size, isOnline]);
}
