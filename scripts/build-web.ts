// Exports the web build when its sources have changed, and makes it small, installable and offline.
import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { addCompileHint } from './web/compile-hint';
import { compressFiles } from './web/compress';
import { subsetFonts } from './web/fonts';
import { writeManifest } from './web/manifest';
import { completePage } from './web/page';
import { writeServiceWorker } from './web/service-worker';

const APP = 'apps/mobile';
const BUILD = join(APP, 'dist');
const STAMP = join(BUILD, '.sources');
const NOT_SOURCE = /^(node_modules|dist|ios|android|test|\..*)$|\.test\.|\.tsbuildinfo$/;

function filesUnder(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) =>
      entry.isDirectory() ? filesUnder(join(folder, entry.name)) : join(folder, entry.name),
    );
}

const sources = [...filesUnder(APP), ...filesUnder('packages/core/src')];
const fingerprint = [...sources, ...filesUnder('scripts/web'), 'package-lock.json']
  .reduce((hash, file) => hash.update(file).update(readFileSync(file)), createHash('sha256'))
  .digest('hex');

if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== fingerprint) {
  console.log('Building the web app…');
  execSync('npx expo export --platform web', {
    cwd: APP,
    stdio: ['ignore', 'ignore', 'inherit'],
    // This build talks to the server that serves it, whatever address a phone is given.
    env: { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: '' },
  });
  const tags = await Promise.all([writeManifest(BUILD), subsetFonts(BUILD, sources)]);
  await completePage(BUILD, tags.flat());
  await addCompileHint(BUILD);
  await writeServiceWorker(BUILD);
  await compressFiles(BUILD);
  writeFileSync(STAMP, fingerprint);
}
