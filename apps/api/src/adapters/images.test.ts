import { gzipSync } from 'node:zlib';
import sharp from 'sharp';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { expect, it, onTestFinished, vi } from 'vitest';
import { plainImage } from '../../test/harness';
import { processPhoto } from './images';

async function colourAt(image: Buffer, left: number, top: number) {
  const pixel = sharp(image, { ignoreIcc: true }).extract({ left, top, width: 1, height: 1 });
  return [...(await pixel.raw().toBuffer())];
}

const near = (colour: number[]) => colour.map((value) => expect.closeTo(value, -1.3));

it('turns a photo upright, fits it within 1600 px and keeps no metadata in any size', async () => {
  const redLeftEdge = {
    input: await plainImage(200, 1600, 'red').png().toBuffer(),
    left: 0,
    top: 0,
  };
  const sideways = await plainImage(2400, 1600, 'blue')
    .composite([redLeftEdge])
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  const { files } = await processPhoto(sideways);

  expect(await sharp(files.full).metadata()).toMatchObject({ width: 1067, height: 1600 });
  expect(await colourAt(files.full, 500, 20)).toEqual(near([255, 0, 0]));
  for (const file of Object.values(files)) {
    const { format, exif, icc, xmp } = await sharp(file).metadata();
    expect([format, exif, icc, xmp]).toEqual(['webp', undefined, undefined, undefined]);
  }
});

it('never enlarges, and gives a ThumbHash of the picture', async () => {
  const { files, thumbhash } = await processPhoto(
    await plainImage(90, 60, 'red').webp().toBuffer(),
  );
  expect(await sharp(files.full).metadata()).toMatchObject({ width: 90, height: 60 });
  const { r, g } = thumbHashToAverageRGBA(Buffer.from(thumbhash, 'base64url'));
  expect([r, g]).toEqual([expect.closeTo(1, 0.7), expect.closeTo(0, 0.7)]);
});

it('puts transparency on white', async () => {
  const clear = sharp({ create: { width: 20, height: 20, channels: 4, background: '#00000000' } });
  const { files } = await processPhoto(await clear.png().toBuffer());
  expect(await colourAt(files.full, 0, 0)).toEqual(near([255, 255, 255]));
});

it('converts other colour spaces to sRGB', async () => {
  const wide = await plainImage(20, 20, 'red').withIccProfile('p3').png().toBuffer();
  expect(await colourAt(wide, 0, 0)).not.toEqual(near([255, 0, 0]));
  expect(await colourAt((await processPhoto(wide)).files.full, 0, 0)).toEqual(near([255, 0, 0]));

  const grey = await plainImage(20, 20, '#808080').toColourspace('b-w').jpeg().toBuffer();
  expect(await colourAt((await processPhoto(grey)).files.full, 0, 0)).toEqual(
    near([128, 128, 128]),
  );
});

const noise = { type: 'gaussian', mean: 128, sigma: 40 } as const;
const wholeJpeg = await sharp({
  create: { width: 400, height: 400, channels: 3, background: 'tan', noise },
})
  .jpeg()
  .toBuffer();

const END_OF_IMAGE = Buffer.from([0xff, 0xd9]);
const halfOf = (jpeg: Buffer) => Buffer.concat([jpeg.subarray(0, jpeg.length / 2), END_OF_IMAGE]);

it('accepts the quirks of whole JPEGs from some cameras', async () => {
  const scan = wholeJpeg.indexOf(Buffer.from([0xff, 0xda]));
  const padded = Buffer.concat([
    wholeJpeg.subarray(0, scan),
    Buffer.alloc(3),
    wholeJpeg.subarray(scan),
  ]);
  const oddScanHeader = Buffer.from(wholeJpeg).fill(0, scan + 12, scan + 13);
  const { thumbhash } = await processPhoto(wholeJpeg);
  for (const jpeg of [padded, oddScanHeader]) {
    expect((await processPhoto(jpeg)).thumbhash).toBe(thumbhash);
  }
});

it('never shows an SVG to the image library, even behind a JPEG signature', async () => {
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');
  const metadata = vi.spyOn(sharp.prototype, 'metadata');
  onTestFinished(() => metadata.mockRestore());
  await expect(processPhoto(svg)).rejects.toThrow(/^SVG/);
  await expect(processPhoto(gzipSync(svg))).rejects.toThrow(/not an image/);
  expect(metadata).not.toHaveBeenCalled();
  await expect(processPhoto(Buffer.concat([wholeJpeg.subarray(0, 3), svg]))).rejects.toThrow(
    /not an image/,
  );
});

it('leaves threads free for reading files, however many photos arrive', async () => {
  let busiest = 0;
  const note = () =>
    (busiest = Math.max(busiest, sharp.counters().process + sharp.counters().queue));
  await Promise.all(Array.from({ length: 8 }, () => processPhoto(wholeJpeg).then(note)));
  expect(busiest).toBeLessThanOrEqual(2);
});

it.each([
  ['a text file', Buffer.from('not a photo'), /not an image/],
  ['an empty file', Buffer.alloc(0), /not an image/],
  ['a GIF', await plainImage().gif().toBuffer(), /^GIF/],
  ['a TIFF', await plainImage().tiff().toBuffer(), /^TIFF/],
  ['an AVIF', await plainImage().avif().toBuffer(), /^AVIF/],
  ['a cut-off JPEG', wholeJpeg.subarray(0, wholeJpeg.length / 2), /cut off/],
  ['a JPEG that ends properly but lacks half its data', halfOf(wholeJpeg), /cut off/],
  [
    'the same, progressive',
    halfOf(await sharp(wholeJpeg).jpeg({ progressive: true }).toBuffer()),
    /cut off/,
  ],
  [
    'too many pixels',
    await plainImage(7100, 7100).jpeg({ quality: 1 }).toBuffer(),
    /50 megapixels/,
  ],
])('refuses %s and names the cause', async (_name, bytes, message) => {
  await expect(processPhoto(bytes)).rejects.toThrow(message);
});
