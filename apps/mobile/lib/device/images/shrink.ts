import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { uploadDimensions } from './geometry';
import type { PhotoFormat } from './types';

/**
 * Redraws a photo upright and at upload size into a temporary file. Only pixels are carried over,
 * so the position and all other metadata stay behind.
 */
export async function shrinkPhoto(uri: string, format: PhotoFormat): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The picker's dimensions can be those from before the photo was turned upright.
  const upright = await context.renderAsync();
  const resized = await context.resize(uploadDimensions(upright)).renderAsync();
  try {
    // JPEG would turn transparency black on Android. WebP keeps it for the server to put on white.
    const isOpaque = format === 'jpeg' || format === 'heic';
    const saved = await resized.saveAsync({
      format: isOpaque ? SaveFormat.JPEG : SaveFormat.WEBP,
      compress: 0.85,
    });
    return saved.uri;
  } finally {
    for (const bitmap of [upright, resized, context]) bitmap.release();
  }
}
