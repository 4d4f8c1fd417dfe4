import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build as bundle } from 'esbuild';
import { filesMatching, hashOf } from './files';

const SOURCE = fileURLToPath(new URL('../../apps/mobile/service-worker.ts', import.meta.url));

/** Leaves out what few people need: the 3 MB HEIC decoder, and fonts for other alphabets. */
const HASHED_FILES = /^(?!.*heic-to)(_expo|assets)\/.*\.(js|png)$|-(latin|icons)\.\w+\.woff2$/;

/** The worker lists the release's files, so a browser sees each release as a new worker. */
export async function writeServiceWorker(build: string): Promise<void> {
  const files = [
    { url: 'index.html', revision: hashOf(await readFile(join(build, 'index.html'))) },
    ...(await filesMatching(build, HASHED_FILES)).map((url) => ({ url, revision: null })),
  ];
  await bundle({
    entryPoints: [SOURCE],
    outfile: join(build, 'service-worker.js'),
    bundle: true,
    minify: true,
    target: 'es2020',
    define: { APP_FILES: JSON.stringify(files), 'process.env.NODE_ENV': '"production"' },
  });
}
