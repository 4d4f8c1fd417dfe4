import { limits } from '@dos/core/limits';
import type { PhotoFormat, PickedPhoto } from '@/lib/device/images/types';
import { PhotoProblem } from './problem';

/** Matched against the first bytes, one character each. File names and MIME types often lie. */
const SIGNATURES: readonly [PhotoFormat, RegExp][] = [
  ['jpeg', /^\xff\xd8\xff/],
  ['png', /^\x89PNG/],
  ['webp', /^RIFF[^]{4}WEBP/],
  ['gif', /^GIF8/],
  ['avif', /^[^]{4}ftypavi[fs]/],
  ['heic', /^[^]{4}ftyp(hei|hev|mif1|msf1)/],
];

const JPEG_MARKER = 0xff;
const JPEG_START_OF_SCAN = 0xda;
const JPEG_END = [JPEG_MARKER, 0xd9] as const;
const PNG_END = [0x49, 0x45, 0x4e, 0x44] as const;

function contains(bytes: Uint8Array, run: readonly [number, ...number[]], from: number): boolean {
  for (let at = bytes.indexOf(run[0], from); at !== -1; at = bytes.indexOf(run[0], at + 1)) {
    if (run.every((byte, offset) => bytes[at + offset] === byte)) return true;
  }
  return false;
}

/** The end marker must follow the pixels: a thumbnail has its own, and a motion photo a tail. */
function isWholeJpeg(bytes: Uint8Array, view: DataView): boolean {
  let at = 2;
  while (at + 4 <= bytes.length && bytes[at + 1] !== JPEG_START_OF_SCAN) {
    const isPadding = bytes[at] !== JPEG_MARKER || bytes[at + 1] === JPEG_MARKER;
    at += isPadding ? 1 : 2 + view.getUint16(at + 2);
  }
  return contains(bytes, JPEG_END, at);
}

/** Decoders draw a cut-off file with a grey lower half instead of failing. */
function isWhole(bytes: Uint8Array, format: PhotoFormat): boolean {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  switch (format) {
    case 'jpeg':
      return isWholeJpeg(bytes, view);
    case 'png':
      return contains(bytes, PNG_END, 0);
    case 'webp':
      return bytes.length >= 8 + view.getUint32(4, true);
    default:
      return true;
  }
}

/** Tells the format from the bytes, or throws the reason why the file will not do. */
export async function inspectPhoto(picked: PickedPhoto): Promise<PhotoFormat> {
  if (picked.byteSize > limits.pickedPhotoBytes) throw new PhotoProblem('tooManyBytes');

  const bytes = await picked.readBytes();
  const head = String.fromCharCode(...bytes.subarray(0, 1024));
  const [format] = SIGNATURES.find(([, signature]) => signature.test(head)) ?? [];

  if (!format) throw new PhotoProblem(/<svg/i.test(head) ? 'svg' : 'notImage');
  if (picked.width * picked.height > limits.pickedPhotoPixels)
    throw new PhotoProblem('tooManyPixels');
  if (!isWhole(bytes, format)) throw new PhotoProblem('cutOff');
  return format;
}
