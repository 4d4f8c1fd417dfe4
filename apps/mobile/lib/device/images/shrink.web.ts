import { loadBrowserImage } from './browser-image';
import { uploadDimensions } from './geometry';

/** A canvas is sRGB and holds only pixels. Unlike expo-image-manipulator's, it scales natively. */
export async function shrinkPhoto(uri: string): Promise<string> {
  const image = await loadBrowserImage(uri);
  if (!image) throw new Error('The browser cannot decode this image.');
  await image.decode();

  const { width, height } = uploadDimensions(image);
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser has no canvas to spare.');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);

  const jpeg = await new Promise<Blob | null>((done) => canvas.toBlob(done, 'image/jpeg', 0.85));
  if (!jpeg) throw new Error('The browser cannot encode this image.');
  return URL.createObjectURL(jpeg);
}
