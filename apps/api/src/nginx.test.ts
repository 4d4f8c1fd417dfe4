import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { chmod, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { request } from 'node:https';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { limits } from '@dos/core/limits';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { plainImage, startTestServer } from '../test/harness';
import { connect } from '../test/socket';

const EXAMPLE = new URL('../../../docs/nginx.conf', import.meta.url);
const hasNginx = !spawnSync('nginx', ['-v']).error;

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

const addressRoute = (app) =>
  void app.get('/address', { config: { access: 'public' } }, ({ ip }) => ip);

describe.runIf(hasNginx)('behind the nginx example', () => {
  let server, nginx, folder, url, ca;

  async function send(path, { body, ...options } = {}) {
    const [response] = await once(request(url + path, { ca, ...options }).end(body), 'response');
    return { status: response.statusCode, body: await text(response) };
  }

  beforeAll(async () => {
    server = await startTestServer({
      env: { TRUST_PROXY: '127.0.0.1' },
      extraRoutes: [addressRoute],
    });
    folder = await mkdtemp(join(tmpdir(), 'dos-nginx-'));
    // Started by root, the workers run as nobody.
    await chmod(folder, 0o755);
    const certificate =
      'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
    const files = '-keyout privkey.pem -out fullchain.pem';
    execFileSync('openssl', `${certificate} ${files}`.split(' '), { cwd: folder, stdio: 'ignore' });
    ca = await readFile(join(folder, 'fullchain.pem'));

    const address = `127.0.0.1:${await freePort()}`;
    url = `https://${address}`;
    const example = (await readFile(EXAMPLE, 'utf8'))
      .replace('listen 443', `listen ${address}`)
      .replaceAll('/etc/ssl/dogs.example', folder)
      .replace('/var/log/nginx', folder)
      .replaceAll('http://127.0.0.1:3000', server.url);
    const scratch = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi']
      .map((kind) => `${kind}_temp_path ${kind};`)
      .join(' ');
    const settings = `daemon off; pid pid; events {} http { access_log off; ${scratch}\n${example} }`;
    await writeFile(join(folder, 'nginx.conf'), settings);
    nginx = spawn('nginx', ['-p', folder, '-c', 'nginx.conf', '-e', 'stderr'], {
      stdio: 'inherit',
    });
    await vi.waitFor(() => send('/healthz'), { timeout: 30_000 });
  });

  afterAll(async () => {
    nginx.kill();
    await once(nginx, 'close');
    await server.close();
    await rm(folder, { recursive: true });
  });

  it('carries the socket', async () => {
    const socket = await connect({ url }, await server.signUp(), { ca });
    socket.send({ type: 'ping' });
    expect(await socket.next('pong')).toEqual({ type: 'pong' });
  });

  it('takes a photo of the largest size', async () => {
    const { token } = await server.signUp();
    const photo = Buffer.concat([await plainImage().jpeg().toBuffer()], limits.photoBytes);
    const form = new FormData();
    form.append('file', new Blob([photo]), 'photo.jpg');
    const encoded = new Response(form);
    const reply = await send('/media', {
      method: 'POST',
      headers: { ...Object.fromEntries(encoded.headers), authorization: `Bearer ${token}` },
      body: Buffer.from(await encoded.arrayBuffer()),
    });
    expect(reply).toEqual({ status: 200, body: expect.stringContaining('full.webp') });
  });

  it('keeps the URL of a failed request out of its log', async () => {
    const headers = { 'content-length': 2 * limits.photoBytes, connection: 'close' };
    expect((await send('/media?q=beagle', { method: 'POST', headers })).status).toBe(413);
    expect(await readFile(join(folder, 'error.log'), 'utf8')).toBe('');
  });

  it('sees the client’s own address, whatever the client claims', async () => {
    const headers = { 'x-forwarded-for': '127.0.0.9' };
    expect((await send('/address', { localAddress: '127.0.0.2', headers })).body).toBe('127.0.0.2');
  });
});
