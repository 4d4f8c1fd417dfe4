import type { PhotoFormat } from './types';

let worker: Worker | undefined;

function startWorker(): Worker {
  const started = new Worker(new URL('./shrink-worker', window.location.href));
  started.addEventListener('error', () => (worker = undefined));
  return started;
}

// Started ahead of need, so that a photo can still be added once the connection has gone.
setTimeout(() => (worker ??= startWorker()));

/** Off the main thread, where scaling a large photo would hold up typing. Null if it fails. */
function redraw(source: Blob | ImageBitmap): Promise<Blob | null> {
  const redrawer = (worker ??= startWorker());
  const { port1: replies, port2 } = new MessageChannel();
  return new Promise((resolve) => {
    replies.onmessage = ({ data }: MessageEvent<Blob | null>) => resolve(data);
    redrawer.onerror = () => resolve(null);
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
