import { Refusal } from '@dos/core/api/errors';
import { limits } from '@dos/core/limits';
import type { PhotoSize } from '@dos/core/photos';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const ADVICE = 'Use a JPEG, PNG or WebP photo.';
const THUMBHASH_SIDE = 64;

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

/** Reads only the header, so that refusals are quick. */
async function checkHeader(bytes: Buffer): Promise<void> {
  const header = async (): Promise<Metadata> =>
    sharp(bytes, { limitInputPixels: false }).metadata();
  const { format, compression, width, height } = await header().catch(() => {
    throw unsupported(`That file is not an image, or is damaged. ${ADVICE}`);
  });
  if (!ACCEPTED_FORMATS.includes(format)) {
    const heifKind = compression === 'av1' ? 'AVIF' : 'HEIC';
    const name = format === 'heif' ? heifKind : format.toUpperCase();
    throw unsupported(`${name} files are not supported. ${ADVICE}`);
  }
  if (width * height > limits.photoPixels) {
    throw new Refusal(
      'too_large',
      `Use a photo of ${limits.photoPixels / 1e6} megapixels or fewer.`,
    );
  }
}

function fitWithin(image: Sharp, longSide: number): Sharp {
  return image.resize(longSide, longSide, { fit: 'inside', withoutEnlargement: true });
}

/** Upright sRGB pixels on white. Nothing but pixels goes further, so no metadata can. */
async function decode(bytes: Buffer): Promise<Sharp> {
  const upright = sharp(bytes, { autoOrient: true, failOn: 'error' });
  const { data, info } = await fitWithin(upright, limits.photoLongSide)
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(() => {
      throw unsupported('That photo is damaged or cut off. Choose it again, or pick another.');
    });
  return sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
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
  await checkHeader(bytes);
  const pixels = await decode(bytes);
  const [full, card, thumb, thumbhash] = await Promise.all([
    encode(pixels, 'full'),
    encode(pixels, 'card'),
    encode(pixels, 'thumb'),
    thumbhashOf(pixels),
  ]);
  return { files: { full, card, thumb }, thumbhash };
}
