import { loadBrowserImage } from './browser-image';
import type { PhotoSource, PickedPhoto } from './types';

async function toPicked(file: File): Promise<PickedPhoto> {
  const uri = URL.createObjectURL(file);
  const image = await loadBrowserImage(uri);
  return {
    name: file.name,
    uri,
    byteSize: file.size,
    width: image?.naturalWidth ?? 0,
    height: image?.naturalHeight ?? 0,
    readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    release: () => URL.revokeObjectURL(uri),
  };
}

/** expo-image-picker's web body rejects a whole selection if one file is not an image. */
export async function pickPhotos(
  source: PhotoSource,
  limit: number,
): Promise<PickedPhoto[] | 'denied'> {
  const input = document.createElement('input');
  Object.assign(input, {
    type: 'file',
    accept: 'image/*,.heic,.heif',
    multiple: limit > 1,
    hidden: true,
  });
  if (source === 'camera') input.setAttribute('capture', 'environment');
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return Promise.all(Array.from(input.files ?? [], toPicked));
}

/** A page that is closed behind the camera gets nothing back. */
export async function takeInterruptedPick(): Promise<PickedPhoto[]> {
  return [];
}
