import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build as bundle } from 'esbuild';
import { filesMatching, hashOf } from './files';
import { installedPage } from './page';

const SOURCE = fileURLToPath(new URL('../../apps/mobile/service-worker.ts', import.meta.url));
const PAGE = 'installed.html';

/** Leaves out what few people need: the 3 MB HEIC decoder, and fonts for other alphabets. */
const HASHED_FILES = /^(?!.*heic-to)(_expo|assets)\/.*\.(js|png)$|-(latin|icons)\.\w+\.woff2$/;

/** The worker lists the release's files, so a browser sees each release as a new worker. */
export async function writeServiceWorker(build: string): Promise<void> {
  const page = Buffer.from(await installedPage(build));
  await writeFile(join(build, PAGE), page);
  const files = [
    { url: PAGE, revision: hashOf(page) },
    ...(await filesMatching(build, HASHED_FILES)).map((url) => ({ url, revision: null })),
  ];
  await bundle({
    entryPoints: [SOURCE],
    outfile: join(build, 'service-worker.js'),
    bundle: true,
    minify: true,
    target: 'es2020',
    define: {
      APP_FILES: JSON.stringify(files),
      APP_PAGE: JSON.stringify(PAGE),
      'process.env.NODE_ENV': '"production"',
    },
  });
}
