import type { ResponseOf } from '@dos/core/api/endpoint';
import { photosApi } from '@dos/core/api/photos';
import { onlineManager } from '@tanstack/react-query';
import { exchange } from '@/lib/api/client';
import { OfflineError } from '@/lib/api/failures';
import { serverUrl } from '@/lib/api/server-url';
import { photoFiles } from '@/lib/device/images/files';
import { sendFile } from '@/lib/device/images/send-file';
import { shrinkPhoto } from '@/lib/device/images/shrink';
import { isUnsaved, type PhotoKey } from '@/stores/photos/keys';
import { noteUpload, updateTransfer, useTransfers, useUploadedUrls } from '@/stores/photos/uploads';
import type { CheckedPhoto } from './choose';
import { PhotoProblem, photoFailureMessage } from './problem';

/** A slow upload may take as long as it needs. One that stops moving for this long has failed. */
const STALL_MS = 30_000;

const preparing = new Map<PhotoKey, Promise<void>>();
const uploading = new Map<PhotoKey, Promise<string>>();

/** A decoded photo can take 200 MB, so they are resized one at a time. */
let lastInLine: Promise<unknown> = Promise.resolve();

async function keepResizedCopy(key: PhotoKey, { uri, format }: CheckedPhoto): Promise<void> {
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

/** Shows a photo at once and makes the resized copy, which is all that is ever kept or sent. */
export function preparePhoto(key: PhotoKey, photo: CheckedPhoto): Promise<void> {
  updateTransfer(key, { uri: photo.uri });
  const prepared = lastInLine
    .then(() => keepResizedCopy(key, photo))
    .finally(() => {
      preparing.delete(key);
      photo.release();
    });
  preparing.set(key, prepared);
  lastInLine = Promise.allSettled([prepared]);
  return prepared;
}

async function send(key: PhotoKey): Promise<string> {
  await preparing.get(key);
  const uri = await showOwnCopy(key);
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
      const isWaitingForConnection = wasOffline && error instanceof OfflineError;
      const failure = { message: photoFailureMessage(error), isWaitingForConnection };
      updateTransfer(key, { failure });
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
 * The URLs to save, in the order given. It waits for uploads under way and tries failed ones again.
 * Null if any photo is still not on the server: a save must never go ahead without it.
 */
export async function uploadedUrls(keys: readonly PhotoKey[]): Promise<string[] | null> {
  const results = await Promise.allSettled(keys.map(uploadPhoto));
  const urls = results.flatMap((result) => (result.status === 'fulfilled' ? result.value : []));
  return urls.length === keys.length ? urls : null;
}
