import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import common from '../../apps/mobile/locales/en/common.json';
import { palettes } from '../../apps/mobile/theme/tokens';
import { BASE } from './files';

const SIZES = [180, 192, 512];

/** Writes what lets a browser install the app. Returns the tags that name it. */
export async function writeManifest(build: string): Promise<string[]> {
  for (const size of SIZES) {
    await sharp('apps/mobile/assets/icon.png')
      .resize(size)
      .toFile(join(build, `icon-${size}.png`));
  }
  const manifest = {
    id: BASE,
    name: common.appName,
    start_url: BASE,
    scope: BASE,
    display: 'standalone',
    background_color: palettes.light.solidBlue,
    theme_color: palettes.light.page,
    icons: SIZES.flatMap((size) =>
      ['any', 'maskable'].map((purpose) => ({
        src: `icon-${size}.png`,
        sizes: `${size}x${size}`,
        type: 'image/png',
        purpose,
      })),
    ),
  };
  await writeFile(join(build, 'manifest.webmanifest'), JSON.stringify(manifest));
  return [
    `<link rel="manifest" href="${BASE}manifest.webmanifest">`,
    `<link rel="apple-touch-icon" href="${BASE}icon-180.png">`,
    ...Object.entries(palettes).flatMap(([scheme, { page }]) => [
      `<meta name="theme-color" media="(prefers-color-scheme:${scheme})" content="${page}">`,
      `<style media="(prefers-color-scheme:${scheme})">body{background:${page}}</style>`,
    ]),
  ];
}
