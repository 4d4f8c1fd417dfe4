import { cropPosition, uploadDimensions } from '@/lib/device/images/geometry';
import { inspectPhoto } from './inspect';

const inspect = (text, extra = {}) => {
  const bytes = Uint8Array.from(text, (char) => char.charCodeAt(0));
  return inspectPhoto({
    byteSize: bytes.length,
    width: 10,
    height: 10,
    readBytes: async () => bytes,
    ...extra,
  });
};

const THUMBNAIL = '\xff\xe1\x00\x08\xff\xd8ab\xff\xd9';
const JPEG = `\xff\xd8${THUMBNAIL}\xff\xda\x00\x02pixels\xff\xd9`;

it.each([
  ['a JPEG', 'jpeg', JPEG],
  ['a motion photo with a film after its end', 'jpeg', `${JPEG}\0\0\0\x18ftypmp42`],
  ['a PNG', 'png', '\x89PNG\r\n\x1a\npixelsIEND\xaeB`\x82'],
  ['a WebP', 'webp', 'RIFF\x0a\0\0\0WEBPpixels'],
  ['a HEIC', 'heic', '\0\0\0\x18ftypheic'],
])('takes %s as %s', async (_, format, text) => {
  await expect(inspect(text)).resolves.toBe(format);
});

it.each([
  ['an empty file', /not an image/, ''],
  ['text', /not an image/, 'Feed at six.'],
  ['a film', /not an image/, '\0\0\0\x18ftypmp42'],
  ['an SVG', /SVG/, '\xef\xbb\xbf<?xml version="1.0"?>\n<svg/>'],
  ['half a PNG', /cut off/, '\x89PNG\r\n\x1a\npix'],
  ['half a WebP', /cut off/, 'RIFF\x0a\0\0\0WEBPpix'],
])('refuses %s', async (_, message, text) => {
  await expect(inspect(text)).rejects.toThrow(message);
});

it('refuses a JPEG that is cut off anywhere, though its thumbnail is whole', async () => {
  for (let length = 3; length < JPEG.length; length++) {
    await expect(inspect(JPEG.slice(0, length))).rejects.toThrow(/cut off/);
  }
});

it.each([
  [8160, 6144, 9e6],
  [4032, 3024, 16e6],
  [16_320, 12_240, 60e6],
])('takes a camera’s %i × %i original of %i bytes', async (width, height, byteSize) => {
  await expect(inspect(JPEG, { width, height, byteSize })).resolves.toBe('jpeg');
});

it('names the limit that a photo is past, without reading a heavy one', async () => {
  await expect(inspect(JPEG, { width: 20_000, height: 10_501 })).rejects.toThrow(/210 megapixels/);
  await expect(inspect(JPEG, { byteSize: 105e6, readBytes: null })).rejects.toThrow(/100 MB/);
});

it.each([
  [4032, 3024, 1600, 1200],
  [1200, 1800, 1067, 1600],
  [640, 480, 640, 480],
  [40_000, 2, 1600, 1],
])('resizes %i × %i to %i × %i', (width, height, ...expected) => {
  expect(Object.values(uploadDimensions({ width, height }))).toEqual(expected);
});

it('keeps the focal point inside any crop that shows a quarter of the photo or more', () => {
  for (let percent = 0; percent <= 100; percent++) {
    for (const shown of [0.25, 0.4, 0.56, 0.75, 1]) {
      const focus = percent / 100;
      const start = (parseFloat(cropPosition({ x: 0.5, y: focus }).top) / 100) * (1 - shown);
      expect(focus).toBeGreaterThanOrEqual(start - 1e-9);
      expect(focus).toBeLessThanOrEqual(start + shown + 1e-9);
    }
  }
});
