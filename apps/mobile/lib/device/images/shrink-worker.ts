import { uploadDimensions } from './geometry';

/** A canvas is sRGB and holds only pixels, so the position and all other metadata stay behind. */
async function redraw(source: Blob | ImageBitmap): Promise<Blob> {
  const image = source instanceof Blob ? await createImageBitmap(source) : source;
  try {
    const { width, height } = uploadDimensions(image);
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    if (!context) throw new Error('The browser has no canvas to spare.');
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = 'high';
    context.drawImage(image, 0, 0, width, height);
    return await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
  } finally {
    image.close();
  }
}

self.onmessage = ({ data, ports: [reply] }: MessageEvent<Blob | ImageBitmap>) => {
  redraw(data).then(
    (jpeg) => reply?.postMessage(jpeg),
    () => reply?.postMessage(null),
  );
};
