import { readFile } from 'node:fs/promises';
import sharp, { type Sharp } from 'sharp';

/** What Playwright's file chooser takes. */
export interface TestFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

const COLOURS = {
  red: [220, 30, 30],
  green: [30, 180, 30],
  blue: [30, 30, 220],
  yellow: [230, 220, 30],
  white: [255, 255, 255],
} as const;

export type Colour = keyof typeof COLOURS;

function filled(colour: Colour, width: number, height: number): Sharp {
  const [r, g, b] = COLOURS[colour];
  return sharp({ create: { width, height, channels: 3, background: { r, g, b } } });
}

export function jpegFile(name: string, buffer: Buffer): TestFile {
  return { name, mimeType: 'image/jpeg', buffer };
}

/** One flat colour, by which a test can tell the photo again wherever it turns up. */
export async function plainPhoto(colour: Colour, width = 640, height = 480): Promise<TestFile> {
  return jpegFile(`${colour}.jpg`, await filled(colour, width, height).jpeg().toBuffer());
}

/** As a phone held upright saves it: on its side, tagged, with a position. Red belongs on top. */
export async function sidewaysPhoto(): Promise<TestFile> {
  const leftHalf = await filled('red', 1200, 1600).png().toBuffer();
  const buffer = await filled('blue', 2400, 1600)
    .composite([{ input: leftHalf, gravity: 'west' }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3230/100' } })
    .jpeg()
    .toBuffer();
  return jpegFile('sideways.jpg', buffer);
}

/** A green square with a transparent border. */
export async function transparentPhoto(): Promise<TestFile> {
  const border = { top: 100, bottom: 100, left: 100, right: 100, background: '#0000' };
  const square = await filled('green', 200, 200).ensureAlpha().png().toBuffer();
  const buffer = await sharp(square).extend(border).png().toBuffer();
  return { name: 'cut-out.png', mimeType: 'image/png', buffer };
}

/** Green in Display P3, whose numbers are a duller colour if the profile is ignored. */
export async function wideGamutPhoto(): Promise<TestFile> {
  const buffer = await filled('green', 400, 400).withIccProfile('p3').jpeg().toBuffer();
  return jpegFile('wide-gamut.jpg', buffer);
}

/** Plain green at 320 × 240. It is kept as a file because sharp cannot write HEIC. */
export async function heicPhoto(): Promise<TestFile> {
  const buffer = await readFile(new URL('green.heic', import.meta.url));
  return { name: 'IMG_2.HEIC', mimeType: 'image/heic', buffer };
}

/** Soft shapes under sensor noise, which costs an encoder about as much as a real photo. */
export async function busyPhoto(width: number, height: number): Promise<TestFile> {
  const noise = (columns: number, rows: number, sigma: number): Sharp =>
    sharp({
      create: {
        width: columns,
        height: rows,
        channels: 3,
        background: 'black',
        noise: { type: 'gaussian', mean: 128, sigma },
      },
    });
  const shapes = await noise(48, 36, 50).png().toBuffer();
  const grain = await noise(width, height, 12).png({ compressionLevel: 0 }).toBuffer();
  const buffer = await sharp(shapes)
    .resize(width, height)
    .composite([{ input: grain, blend: 'overlay' }])
    .jpeg({ quality: 85 })
    .toBuffer();
  return jpegFile('busy.jpg', buffer);
}

/** The colour at a point, given as fractions from the top left. */
export async function pixelAt(image: Buffer, x = 0.5, y = 0.5): Promise<number[]> {
  const { data, info } = await sharp(image).raw().toBuffer({ resolveWithObject: true });
  const at =
    (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * info.channels;
  return [...data.subarray(at, at + 3)];
}

/** Which of the test colours is at a point, allowing for compression. */
export async function colourAt(image: Buffer, x = 0.5, y = 0.5): Promise<string> {
  const pixel = await pixelAt(image, x, y);
  const match = Object.entries(COLOURS).find(([, colour]) =>
    colour.every((channel, index) => Math.abs(channel - (pixel[index] ?? NaN)) <= 12),
  );
  return match?.[0] ?? `rgb(${pixel.join(', ')})`;
}
