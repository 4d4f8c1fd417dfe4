import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import subsetFont from 'subset-font';
import { BASE, filesMatching, hashOf } from './files';

/** A browser fetches a subset only for text that needs it. It has its own fonts for other scripts. */
const TEXT_SUBSETS = {
  extended: 'U+100-36F,U+1D00-1EFF,U+2C60-2C7F,U+A720-A7FF',
  'greek-cyrillic': 'U+370-52F,U+1F00-1FFF,U+2DE0-2DFF,U+A640-A69F',
  symbols: 'U+E3F,U+2030-20AB,U+20AD-2BFF',
  latin: 'U+20-FF,U+2000-202F,U+20AC',
};

/** What browsers apply unasked, and tabular figures. Inter's alternates would double a subset. */
const FEATURES = ['calt', 'ccmp', 'kern', 'locl', 'mark', 'mkmk', 'tnum'];

function charactersIn(ranges: string): string {
  return ranges
    .split(',')
    .flatMap((range) => {
      const [first = 0, last = first] = range
        .slice(2)
        .split('-')
        .map((hex) => parseInt(hex, 16));
      return Array.from({ length: last - first + 1 }, (_, at) => String.fromCodePoint(first + at));
    })
    .join('');
}

/** The icons that the source names in quotes, each with its outline twin. */
async function iconRanges(sources: string[]): Promise<string> {
  const glyphs = createRequire(import.meta.url)(
    '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json',
  ) as Record<string, number>;
  const words = new Set<string>();
  for (const file of sources.filter((source) => /\.tsx?$/.test(source))) {
    const quoted = (await readFile(file, 'utf8')).match(/(?<=['"])[a-z-]+(?=['"])/g);
    quoted?.forEach((word) => words.add(word));
  }
  return Object.entries(glyphs)
    .filter(([name]) => words.has(name) || words.has(name.replace(/-outline$/, '')))
    .map(([, glyph]) => `U+${glyph.toString(16)}`)
    .join();
}

/** Replaces each exported font with WOFF2 subsets. Returns the tags that declare them. */
export async function subsetFonts(build: string, sources: string[]): Promise<string[]> {
  await mkdir(join(build, 'fonts'));
  const faces: string[] = [];
  for (const file of await filesMatching(build, /\.ttf$/)) {
    const whole = await readFile(join(build, file));
    await rm(join(build, file));
    const [family] = basename(file).split('.');
    const isIcons = family === 'Ionicons';
    const subsets = isIcons ? { icons: await iconRanges(sources) } : TEXT_SUBSETS;
    for (const [subset, ranges] of Object.entries(subsets)) {
      const options = { targetFormat: 'woff2', keepFeatures: FEATURES, noHinting: true } as const;
      const font = await subsetFont(whole, charactersIn(ranges), options);
      const path = `fonts/${family}-${subset}.${hashOf(font)}.woff2`;
      await writeFile(join(build, path), font);
      const use = isIcons ? 'font-display:block' : `font-display:swap;unicode-range:${ranges}`;
      faces.push(`@font-face{font-family:${family};src:url(${BASE}${path});${use}}`);
    }
  }
  return [`<style>${faces.join('')}</style>`];
}
