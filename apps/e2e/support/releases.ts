import { once } from 'node:events';
import { cp, mkdtemp, readFile, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { createServer, request } from 'node:http';
import { tmpdir } from 'node:os';
import { extname, join } from 'node:path';
import { writeServiceWorker } from '../../../scripts/web/service-worker';

const BUILD = new URL('../../mobile/dist', import.meta.url);
const TYPES = { '.html': 'text/html', '.js': 'text/javascript' };

/** Stamps the page, and renames every script, so that the last release's are gone. */
async function makeRelease(folder, name) {
  const renamed = (text) => text.replace(/(-[0-9a-f]{32})(-\w+)?\.js/g, `$1-${name}.js`);
  const scripts = join(folder, '_expo/static/js/web');
  for (const script of await readdir(scripts)) {
    const path = join(scripts, script);
    await writeFile(path, renamed(await readFile(path, 'utf8')));
    await rename(path, renamed(path));
  }
  const path = join(folder, 'index.html');
  const page = renamed(await readFile(path, 'utf8'));
  await writeFile(path, page.replace(/<html[^>]*/, `<html lang="en" data-release="${name}"`));
  await writeServiceWorker(folder);
}

/**
 * Stands in front of a server with a copy of the web build, which `release` replaces. Nothing of it
 * may be cached, so whatever a page still finds of an old release comes from the service worker.
 */
export async function startReleases(backend) {
  const folder = await mkdtemp(join(tmpdir(), 'dos-e2e-'));
  await cp(BUILD, folder, { recursive: true, filter: (path) => !/\.(br|gz)$|heic-to/.test(path) });
  const front = createServer(async (incoming, reply) => {
    const { url, method, headers } = incoming;
    if (!url.startsWith('/app/')) {
      const passed = request(backend.url + url, { method, headers }, (answer) =>
        answer.pipe(reply.writeHead(answer.statusCode, answer.headers)),
      );
      return incoming.pipe(passed.on('error', () => reply.destroy()));
    }
    const path = url.slice('/app/'.length).split('?')[0];
    const file = extname(path) ? path : 'index.html';
    const content = await readFile(join(folder, file)).catch(() => null);
    const type = TYPES[extname(file)] ?? 'application/octet-stream';
    reply.writeHead(content ? 200 : 404, { 'content-type': type, 'cache-control': 'no-store' });
    reply.end(content);
  });
  await once(front.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${front.address().port}`,
    release: (name) => makeRelease(folder, name),
    async stop() {
      front.close().closeAllConnections();
      await rm(folder, { recursive: true });
    },
  };
}
