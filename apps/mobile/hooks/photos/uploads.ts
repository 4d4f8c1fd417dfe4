import type { ResponseOf } from '@dos/core/api/endpoint';
import { photosApi } from '@dos/core/api/photos';
import { onlineManager } from '@tanstack/react-query';
import { exchange } from '@/lib/api/client';
import { OfflineError } from '@/lib/api/failures';
import { serverUrl } from '@/lib/api/server-url';
import { photoFiles } from '@/lib/device/images/files';
import { sendFile } from '@/lib/device/images/send-file';
import { shrinkPhoto } from '@/lib/device/images/shrink';
import type { PhotoFormat } from '@/lib/device/images/types';
import { isUnsaved, keyOfFile, originalFile, type PhotoKey } from '@/stores/photos/keys';
import { noteUpload, updateTransfer, useTransfers, useUploadedUrls } from '@/stores/photos/uploads';
import type { CheckedPhoto } from './choose';
import { PhotoProblem, photoFailureMessage } from './problem';

/** A slow upload may take as long as it needs. One that stops moving for this long has failed. */
const STALL_MS = 30_000;

/** A connection that breaks on every upload is not worth a sixth try. */
const MOST_INTERRUPTIONS = 5;

const preparing = new Map<PhotoKey, Promise<void>>();
const uploading = new Map<PhotoKey, Promise<string>>();

/** A decoded photo can take 200 MB, so they are resized one at a time. */
let lastInLine: Promise<unknown> = Promise.resolve();

async function keepResizedCopy(key: PhotoKey, uri: string, format: PhotoFormat): Promise<void> {
  const resized = await shrinkPhoto(uri, format).catch(() => {
    throw new PhotoProblem(format === 'heic' ? 'heic' : 'unreadable');
  });
  await photoFiles.keep(key, resized).catch(() => {
    throw new PhotoProblem('noSpace');
  });
  await showOwnCopy(key);
}

async function showOwnCopy(key: PhotoKey): Promise<string | null> {
  const uri = await photoFiles.uriOf(key).catch(() => null);
  if (uri) updateTransfer(key, { uri });
  return uri;
}

/** Makes the resized copy, which is all that is ever sent, and then deletes the original. */
function resizeInTurn(
  key: PhotoKey,
  original: Promise<string>,
  format: PhotoFormat,
): Promise<void> {
  const prepared = lastInLine
    .then(async () => keepResizedCopy(key, await original, format))
    .finally(() => {
      preparing.delete(key);
      return Promise.allSettled([photoFiles.remove(originalFile(key, format))]);
    });
  preparing.set(key, prepared);
  lastInLine = Promise.allSettled([prepared]);
  return prepared;
}

/** So that a restart does not lose a photo that is waiting its turn. Resolves to where it now is. */
async function keepOriginal(key: PhotoKey, { uri, format }: CheckedPhoto): Promise<string> {
  const file = originalFile(key, format);
  // With no room for the original, there may still be some for its resized copy.
  await Promise.allSettled([photoFiles.keep(file, uri)]);
  const kept = (await photoFiles.uriOf(file).catch(() => null)) ?? uri;
  updateTransfer(key, { uri: kept });
  return kept;
}

export function preparePhoto(key: PhotoKey, photo: CheckedPhoto): Promise<void> {
  updateTransfer(key, {});
  return resizeInTurn(key, keepOriginal(key, photo), photo.format).finally(photo.release);
}

/** Carries on with an original that an earlier launch did not get to. */
async function resizeLeftOriginal(key: PhotoKey): Promise<string | null> {
  const file = (await photoFiles.keys()).find((name) => keyOfFile(name) === key);
  const uri = file && (await photoFiles.uriOf(file));
  if (!uri) return null;
  await resizeInTurn(key, Promise.resolve(uri), file.slice(key.length + 1) as PhotoFormat);
  return showOwnCopy(key);
}

async function send(key: PhotoKey): Promise<string> {
  await preparing.get(key);
  const uri = (await showOwnCopy(key)) ?? (await resizeLeftOriginal(key));
  if (!uri) throw new PhotoProblem('missing');

  const abort = new AbortController();
  let stall = setTimeout(() => abort.abort(), STALL_MS);
  function onProgress(progress: number): void {
    clearTimeout(stall);
    stall = setTimeout(() => abort.abort(), STALL_MS);
    updateTransfer(key, { progress });
  }
  const { url } = await exchange<ResponseOf<typeof photosApi.upload>>((headers) =>
    sendFile(uri, {
      url: serverUrl(photosApi.upload.path),
      headers,
      signal: abort.signal,
      onProgress,
    }),
  ).finally(() => clearTimeout(stall));
  noteUpload(key, url);
  return url;
}

/** The photo's URL on the server. It is sent unless that has been done or is under way. */
function uploadPhoto(key: PhotoKey): Promise<string> {
  const url = isUnsaved(key) ? useUploadedUrls.getState().urls[key] : key;
  if (url) return Promise.resolve(url);
  const underWay = uploading.get(key);
  if (underWay) return underWay;

  const wasOffline = !onlineManager.isOnline();
  updateTransfer(key, { progress: 0, failure: undefined });
  const upload = send(key)
    .catch((error: unknown) => {
      const interruptions =
        (useTransfers.getState()[key]?.interruptions ?? 0) + (wasOffline ? 0 : 1);
      const isWaitingForConnection =
        error instanceof OfflineError && interruptions <= MOST_INTERRUPTIONS;
      const failure = { message: photoFailureMessage(error), isWaitingForConnection };
      updateTransfer(key, { failure, interruptions });
      throw error;
    })
    .finally(() => uploading.delete(key));
  uploading.set(key, upload);
  return upload;
}

/** Uploads in the background. A failure shows on the photo itself. */
export function startUpload(key: PhotoKey): void {
  void Promise.allSettled([uploadPhoto(key)]);
}

/** Carries on with a photo after it is added, after a restart, and when the connection returns. */
export function resumeUpload(key: PhotoKey, isOnline: boolean): void {
  const { uri, failure } = useTransfers.getState()[key] ?? {};
  if (!uri) void showOwnCopy(key);
  if (!failure || (failure.isWaitingForConnection && isOnline)) startUpload(key);
}

/**
 * Waits for uploads under way, and tries failed ones again. Resolves to why a photo is still not on
 * the server, if one is not: a save must never go ahead without it.
 */
export async function uploadPhotos(keys: readonly PhotoKey[]): Promise<Error | undefined> {
  const results = await Promise.allSettled(keys.map(uploadPhoto));
  return results.find((result) => result.status === 'rejected')?.reason;
}
