import { isUnsaved, type PhotoKey } from '@/stores/photos/keys';
import { useTransfers, useUploadedUrls } from '@/stores/photos/uploads';

interface PhotoState {
  /** For `Photo`. Undefined for the moment that it takes to find the file after a restart. */
  url: string | undefined;
  /** From 0 to 1 while it is on its way, otherwise null. */
  progress: number | null;
  failure: string | undefined;
}

export function usePhotoUrl(key: PhotoKey | undefined): string | undefined {
  const ownCopy = useTransfers((all) => (key ? all[key]?.uri : undefined));
  return key && isUnsaved(key) ? ownCopy : key;
}

export function usePhotoState(key: PhotoKey | undefined): PhotoState {
  const url = usePhotoUrl(key);
  const transfer = useTransfers((all) => (key ? all[key] : undefined));
  const isOnServer = useUploadedUrls(({ urls }) => !key || !isUnsaved(key) || key in urls);
  const failure = transfer?.failure?.message;
  return { url, failure, progress: isOnServer || failure ? null : (transfer?.progress ?? 0) };
}
