import { limits } from '@dos/core/limits';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { uploadDimensions } from './geometry';
import type { PhotoFormat } from './types';

const UPLOAD_BOX = { maxWidth: limits.photoLongSide, maxHeight: limits.photoLongSide };

/**
 * Redraws a photo upright and at upload size into a temporary file. Only pixels are carried over,
 * so the position and all other metadata stay behind.
 */
export async function shrinkPhoto(uri: string, format: PhotoFormat): Promise<string> {
  const isFromCamera = format === 'jpeg' || format === 'heic';
  // The manipulator decodes every pixel, 800 MB at 200 megapixels. This decodes only what is needed,
  // but gives an animation in a form that the manipulator refuses on Android.
  const sampled = isFromCamera ? await Image.loadAsync({ uri }, UPLOAD_BOX) : undefined;
  const context = ImageManipulator.manipulate(sampled ?? uri);
  // The picker's dimensions can be those from before the photo was turned upright.
  const upright = await context.renderAsync();
  const resized = await context.resize(uploadDimensions(upright)).renderAsync();
  try {
    // JPEG would turn transparency black on Android. WebP keeps it for the server to put on white.
    const saved = await resized.saveAsync({
      format: isFromCamera ? SaveFormat.JPEG : SaveFormat.WEBP,
      compress: 0.85,
    });
    return saved.uri;
  } finally {
    for (const bitmap of [upright, resized, context, sampled]) bitmap?.release();
  }
}
