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

/** The file that holds a picked photo as it came, until it has been resized. */
export function originalFile(key: PhotoKey, format: string): string {
  return `${key}.${format}`;
}

export function keyOfFile(file: string): PhotoKey {
  return file.replace(/\.\w+$/, '');
}

export function belongsTo(userId: string, key: PhotoKey): boolean {
  return key.startsWith(`${userId}_`);
}
