import { photoFiles } from '@/lib/device/images/files';
import { belongsTo, isUnsaved, keyOfFile, type PhotoKey } from './keys';
import { forgetUploads, useTransfers, useUploadedUrls } from './uploads';

/** Deletes this device's copies of photos that have been saved or given up. */
export async function releasePhotos(keys: readonly PhotoKey[]): Promise<void> {
  const unsaved = keys.filter(isUnsaved);
  if (unsaved.length === 0) return;
  forgetUploads(unsaved);
  // A file that will not go now is found again by the next sweep.
  await Promise.allSettled(unsaved.map(photoFiles.remove));
}

async function storedKeys(userId: string): Promise<PhotoKey[]> {
  const keys = await photoFiles.keys().catch(() => []);
  return keys.filter((key) => belongsTo(userId, key));
}

/** Deletes what earlier launches left behind and no draft holds. */
export async function sweepPhotos(userId: string, inDrafts: readonly PhotoKey[]): Promise<void> {
  const isLeftOver = (file: string): boolean =>
    !inDrafts.includes(keyOfFile(file)) && !useTransfers.getState()[keyOfFile(file)];
  const uploaded = Object.keys(useUploadedUrls.getState().urls);
  await releasePhotos([...uploaded, ...(await storedKeys(userId))].filter(isLeftOver));
}

export async function eraseAccountPhotos(userId: string): Promise<void> {
  await releasePhotos(await storedKeys(userId));
}
