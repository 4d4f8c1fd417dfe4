import { Refusal } from '@dos/core/api/errors';
import { limits } from '@dos/core/limits';
import type { PhotoSize } from '@dos/core/photos';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { formatOf, type ImageFormat } from './image-formats';

const ACCEPTED_FORMATS: ImageFormat[] = ['JPEG', 'PNG', 'WebP'];
const ADVICE = 'Use a JPEG, PNG or WebP photo.';
const THUMBHASH_SIDE = 64;
/** What libjpeg says of whole pictures from some cameras. Its other warnings mean lost data. */
const HARMLESS_WARNING =
  /extraneous bytes before marker 0x(?!d[0-7])|Invalid SOS|unknown (JFIF|Adobe)/i;

/** Node has four worker threads, and reading a thumbnail needs one of them. */
const onThread = pLimit(2);
/** A progressive or interlaced photo is decoded whole, at up to 8 bytes a pixel. */
const oneLargeAtATime = pLimit(1);
const LARGE_PIXELS = 8_000_000;

const ENCODINGS: Record<PhotoSize, { longSide: number; quality: number; effort: number }> = {
  full: { longSide: limits.photoLongSide, quality: 78, effort: 2 },
  card: { longSide: 640, quality: 66, effort: 4 },
  thumb: { longSide: 240, quality: 72, effort: 4 },
};

// No upload is read twice, so the cache would only hold memory.
sharp.cache(false);

export interface ProcessedPhoto {
  files: Record<PhotoSize, Buffer>;
  thumbhash: string;
}

function unsupported(message: string): Refusal {
  return new Refusal('unsupported_photo', message);
}

/** Reads only the header, so that refusals are quick. Returns the number of pixels. */
async function checkHeader(bytes: Buffer, format: ImageFormat | undefined): Promise<number> {
  const unreadable = unsupported(`That file is not an image, or is damaged. ${ADVICE}`);
  if (!format) throw unreadable;
  if (!ACCEPTED_FORMATS.includes(format)) {
    throw unsupported(`${format} files are not supported. ${ADVICE}`);
  }
  const header = sharp(bytes, { limitInputPixels: false, failOn: 'error' });
  const { width, height } = await header.metadata().catch(() => Promise.reject(unreadable));
  if (width * height > limits.photoPixels) {
    throw new Refusal(
      'too_large',
      `Use a photo of ${limits.photoPixels / 1e6} megapixels or fewer.`,
    );
  }
  return width * height;
}

function fitWithin(image: Sharp, longSide: number): Sharp {
  return image.resize(longSide, longSide, { fit: 'inside', withoutEnlargement: true });
}

/** Upright sRGB pixels on white. Nothing but pixels goes further, so no metadata can. */
async function toPixels(bytes: Buffer, failOn: 'warning' | 'error'): Promise<Sharp> {
  const upright = sharp(bytes, { autoOrient: true, failOn });
  const { data, info } = await fitWithin(upright, limits.photoLongSide)
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
}

/** libjpeg paints what is missing grey and only warns, so for a JPEG most warnings refuse it. */
function decode(bytes: Buffer, isJpeg: boolean): Promise<Sharp> {
  return toPixels(bytes, isJpeg ? 'warning' : 'error')
    .catch((error: Error) => {
      if (!HARMLESS_WARNING.test(error.message)) throw error;
      return toPixels(bytes, 'error');
    })
    .catch(() => {
      throw unsupported('That photo is damaged or cut off. Choose it again, or pick another.');
    });
}

function encode(pixels: Sharp, size: PhotoSize): Promise<Buffer> {
  const { longSide, ...options } = ENCODINGS[size];
  return fitWithin(pixels.clone(), longSide).webp(options).toBuffer();
}

async function thumbhashOf(pixels: Sharp): Promise<string> {
  const { data, info } = await fitWithin(pixels.clone(), THUMBHASH_SIDE)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64url');
}

export async function processPhoto(bytes: Buffer): Promise<ProcessedPhoto> {
  const format = formatOf(bytes);
  const isLarge = (await checkHeader(bytes, format)) > LARGE_PIXELS;
  const decoded = (): Promise<Sharp> => onThread(decode, bytes, format === 'JPEG');
  const pixels = await (isLarge ? oneLargeAtATime(decoded) : decoded());
  const [full, card, thumb, thumbhash] = await Promise.all([
    onThread(encode, pixels, 'full' as const),
    onThread(encode, pixels, 'card' as const),
    onThread(encode, pixels, 'thumb' as const),
    onThread(thumbhashOf, pixels),
  ]);
  return { files: { full, card, thumb }, thumbhash };
}
