import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { filesMatching } from './files';

/** Brotli's best is some twenty times slower, so only the first download gets it. */
const QUALITY = { first: 11, later: 7 };

/** Writes the copies that the server sends. Browsers ask for brotli only on secure connections. */
export async function compressFiles(build: string): Promise<void> {
  const page = await readFile(join(build, 'index.html'), 'utf8');

  async function compress(file: string): Promise<void> {
    const path = join(build, file);
    const content = await readFile(path);
    const quality = page.includes(`${file}" defer`) ? QUALITY.first : QUALITY.later;
    const params = { [constants.BROTLI_PARAM_QUALITY]: quality };
    await writeFile(`${path}.br`, await promisify(brotliCompress)(content, { params }));
    await writeFile(`${path}.gz`, await promisify(gzip)(content));
  }

  await Promise.all((await filesMatching(build, /\.(js|html|ico)$/)).map(compress));
}
