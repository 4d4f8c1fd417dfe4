import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';
import { afterAll, expect, it } from 'vitest';
import { startTestServer } from '../../test/harness';

const SCRIPT = `index-${'a1'.repeat(16)}.js`;

const webBuildDir = await mkdtemp(join(tmpdir(), 'dos-test-'));
await writeFile(join(webBuildDir, 'index.html'), '<title>App</title>');
await writeFile(join(webBuildDir, SCRIPT), 'start()');
await writeFile(join(webBuildDir, `${SCRIPT}.gz`), gzipSync('start()'));
await writeFile(join(webBuildDir, `${SCRIPT}.br`), brotliCompressSync('start()'));
const server = await startTestServer({ settings: { webBuildDir } });
afterAll(() => server.close().finally(() => rm(webBuildDir, { recursive: true })));
const { guest } = server;

it("leads from / to the app, and serves it at any screen's address", async () => {
  expect((await guest.get('/')).headers.location).toBe('/app/');
  for (const url of ['/app/', '/app/dogs/123']) {
    const { body, headers } = await guest.get(url);
    expect(body).toBe('<title>App</title>');
    expect(headers['cache-control']).toContain('max-age=0');
    expect(headers.etag ?? headers['last-modified']).toBeUndefined();
    expect(headers['content-security-policy']).toContain("script-src 'self'");
    expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
  }
});

it.each([
  ['gzip, deflate, br, zstd', 'br'],
  ['gzip, deflate', 'gzip'],
])('serves a hashed file to “%s” as %s, to be cached for good', async (accepted, encoding) => {
  const reply = await guest.request({
    url: `/app/${SCRIPT}`,
    headers: { 'accept-encoding': accepted },
  });
  expect(reply.headers).toMatchObject({
    'content-encoding': encoding,
    vary: expect.stringMatching(/accept-encoding/i),
    'cache-control': expect.stringContaining('immutable'),
  });
});

it('answers 404 for a missing file, and says how to make a missing build', async () => {
  expect((await guest.get('/app/gone.js')).status).toBe(404);
  await rm(join(webBuildDir, 'index.html'));
  expect((await guest.get('/app/')).body.message).toContain('npm run build:web');
});
