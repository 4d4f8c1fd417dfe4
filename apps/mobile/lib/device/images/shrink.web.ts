import type { PhotoFormat } from './types';

let worker: Worker | undefined;

/** Off the main thread, where scaling a large photo would hold up typing. Null if it fails. */
function redraw(source: Blob | ImageBitmap): Promise<Blob | null> {
  const redrawer = (worker ??= new Worker(new URL('./shrink-worker', window.location.href)));
  const { port1: replies, port2 } = new MessageChannel();
  return new Promise((resolve) => {
    replies.onmessage = ({ data }: MessageEvent<Blob | null>) => resolve(data);
    redrawer.onerror = () => {
      worker = undefined;
      resolve(null);
    };
    redrawer.postMessage(source, source instanceof Blob ? [port2] : [port2, source]);
  });
}

/** Only Safari reads HEIC itself. The decoder is large, so it is fetched when first needed. */
async function decodeHeic(blob: Blob): Promise<ImageBitmap> {
  const { heicTo } = await import('heic-to/csp');
  return heicTo({ blob, type: 'bitmap' });
}

/** Redraws a photo upright and at upload size, without its metadata. */
export async function shrinkPhoto(uri: string, format: PhotoFormat): Promise<string> {
  const original = await (await fetch(uri)).blob();
  const jpeg =
    (await redraw(original)) ?? (format === 'heic' && (await redraw(await decodeHeic(original))));
  if (!jpeg) throw new Error('The browser cannot decode this image.');
  return URL.createObjectURL(jpeg);
}
