import type { DogProfile } from '@dos/core/api/dogs';
import { photoUrlAtSize } from '@dos/core/photos';
import { Image } from 'expo-image';
import { useEffect, useRef } from 'react';
import { useIsOnline } from '@/hooks/api/use-is-online';
import { serverUrl } from '@/lib/api/server-url';

/** Fetches a list's covers ahead of the scroll, which also keeps them for when it is offline. */
export function useSavedCovers(dogs: readonly DogProfile[] | undefined): void {
  const requested = useRef(new Set<string>());
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) return requested.current.clear();
    for (const cover of dogs?.flatMap(({ photoUrls }) => photoUrls[0] ?? []) ?? []) {
      if (requested.current.has(cover)) continue;
      requested.current.add(cover);
      void Image.prefetch(serverUrl(photoUrlAtSize(cover, 'card')), 'disk');
    }
  }, [dogs, isOnline]);
}
