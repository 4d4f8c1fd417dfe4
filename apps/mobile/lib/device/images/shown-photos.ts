import { Image } from 'expo-image';

/** The image view keeps them by itself. */
export async function keepShownPhotos(): Promise<void> {}

export async function eraseShownPhotos(): Promise<void> {
  await Image.clearDiskCache();
}

/** A phone needs no server for that. */
export function finishErasingPhotos(): void {}
