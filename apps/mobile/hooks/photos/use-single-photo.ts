import { useEffect } from 'react';
import { useIsOnline } from '@/hooks/api/use-is-online';
import type { PhotoSource } from '@/lib/device/images/types';
import { isUnsaved, type PhotoKey } from '@/stores/photos/keys';
import type { PhotoPlace } from '@/stores/photos/picking';
import { resumeUpload, startUpload } from './uploads';
import { usePhotoChoice } from './use-photo-choice';
import { usePhotoState } from './use-photo-state';

export interface SinglePhoto {
  choose: (source: PhotoSource) => void;
  remove: () => void;
  /** For `Photo`. Undefined while there is nothing to show. */
  url: string | undefined;
  /** From 0 to 1 while it uploads, otherwise null. */
  progress: number | null;
  /** Why the file was refused or the upload failed. */
  problem: string | undefined;
  /** Set while a failed upload can be tried again. */
  retry: (() => void) | undefined;
}

/** Edits one photo that the caller holds, such as an avatar. A new one uploads in the background. */
export function useSinglePhoto(
  place: PhotoPlace,
  key: PhotoKey | null,
  setKey: (key: PhotoKey | null) => void,
): SinglePhoto {
  const isOnline = useIsOnline();
  const { choose, problems } = usePhotoChoice({
    place,
    room: 1,
    onChosen: (chosen) => chosen.forEach((only) => setKey(only)),
    // A photo that cannot be resized gives way to the one that it was picked to replace.
    onUnusable: () => setKey(key),
  });
  const { url, progress, failure } = usePhotoState(key ?? undefined);

  useEffect(() => {
    if (key && isUnsaved(key)) resumeUpload(key, isOnline);
  }, [key, isOnline]);

  return {
    choose,
    remove: () => setKey(null),
    url,
    progress,
    problem: problems[0] ?? failure,
    retry: key && failure ? () => startUpload(key) : undefined,
  };
}
