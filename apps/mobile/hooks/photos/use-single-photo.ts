import { useEffect, useEffectEvent, useState } from 'react';
import type { PhotoSource } from '@/lib/device/images/types';
import { releasePhotos } from '@/stores/photos/cleanup';
import type { PhotoKey } from '@/stores/photos/keys';
import { useUploadedUrls } from '@/stores/photos/uploads';
import { startUpload } from './uploads';
import { usePhotoChoice } from './use-photo-choice';
import { usePhotoState } from './use-photo-state';

export interface SinglePhoto {
  choose: (source: PhotoSource) => void;
  /** The photo that is on its way, or that failed, for `Photo`. */
  previewUrl: string | undefined;
  /** From 0 to 1 while it uploads, otherwise null. */
  progress: number | null;
  /** Why the file was refused or the upload failed. */
  problem: string | undefined;
  /** Set while a failed upload can be tried again. */
  retry: (() => void) | undefined;
  cancel: () => void;
}

/** Picks, resizes and uploads one photo, as for an avatar or a chat message. */
export function useSinglePhoto(onUploaded: (url: string) => void): SinglePhoto {
  const [key, setKey] = useState<PhotoKey>();
  const cancel = (): void => setKey(undefined);
  const { choose, problems } = usePhotoChoice(cancel);
  const { url, progress, failure } = usePhotoState(key);
  const deliver = useEffectEvent(onUploaded);

  useEffect(() => {
    if (!key) return;
    startUpload(key);
    const stopWatching = useUploadedUrls.subscribe(({ urls }) => {
      const uploadedUrl = urls[key];
      if (!uploadedUrl) return;
      stopWatching();
      setKey(undefined);
      deliver(uploadedUrl);
    });
    return () => {
      stopWatching();
      void releasePhotos([key]);
    };
  }, [key]);

  return {
    choose: (source) => void choose(source, 1).then(([chosen]) => chosen && setKey(chosen)),
    previewUrl: url,
    progress,
    problem: problems[0] ?? failure,
    retry: key && failure ? () => startUpload(key) : undefined,
    cancel,
  };
}
