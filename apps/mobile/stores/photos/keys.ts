import { parsePhotoUrl } from '@dos/core/photos';
import { newClientId } from '@/lib/ids';

/** A saved photo's URL, or the name of an unsaved photo's file on this device. */
export type PhotoKey = string;

export function isUnsaved(key: PhotoKey): boolean {
  return parsePhotoUrl(key) === null;
}

export function newPhotoKey(userId: string): PhotoKey {
  return `${userId}_${newClientId()}`;
}

export function belongsTo(userId: string, key: PhotoKey): boolean {
  return key.startsWith(`${userId}_`);
}
