import { once } from 'node:events';
import { connect } from 'node:net';
import { limits } from '@dos/core/limits';
import { afterAll, expect, it, onTestFinished, vi } from 'vitest';
import { newPhone, ok, plainImage, startTestServer } from '../../test/harness';
import { UNDER_WAY } from '../services/photos/intake';

const server = await startTestServer({ env: { RATE_LIMITS: 'on' } });
let closing: Promise<void> | undefined;
const close = () => (closing ??= server.close());
afterAll(close);

const FORM = 'Content-Type: multipart/form-data; boundary=edge';
const FILE_PART = '--edge\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';
const photo = await plainImage().jpeg().toBuffer();

/** Speaks HTTP by hand, because client libraries smooth over what these tests look for. */
async function startRequest(line: string, ...headers: string[]) {
  const socket = connect(Number(new URL(server.url).port), '127.0.0.1');
  onTestFinished(() => void socket.destroy());
  let received = '';
  socket.on('data', (bytes) => (received += bytes));
  const failure = new Promise((resolve) =>
    socket.on('error', resolve).on('close', () => resolve(null)),
  );
  await once(socket, 'connect');
  socket.write([`${line} HTTP/1.1`, 'Host: test', ...headers, '', ''].join('\r\n'));
  const reply = () => vi.waitUntil(() => received.endsWith('}') && received, 30_000);
  return { socket, reply, failure };
}

const startUpload = ({ token }, ...headers: string[]) =>
  startRequest('POST /media', `Authorization: Bearer ${token}`, FORM, ...headers);

it('serves a request that offers an upgrade as plain HTTP, body and all', async () => {
  const body = JSON.stringify({ phone: newPhone() });
  const { socket, reply } = await startRequest(
    'POST /auth/code',
    ...['Connection: Upgrade, HTTP2-Settings', 'Upgrade: h2c', 'HTTP2-Settings: AAMAAABk'],
    ...['Content-Type: application/json', `Content-Length: ${body.length}`],
  );
  socket.write(body);
  expect(await reply()).toMatch(/^HTTP\/1.1 200/);
});

it.each(['/healthz', '/nowhere'])('does not keep the socket of an upgrade to %s', async (path) => {
  const request = await startRequest(
    `GET ${path}`,
    'Connection: Upgrade, close',
    'Upgrade: websocket',
  );
  expect(await request.reply()).toMatch(/^HTTP\/1.1 (200|404)/);
  expect(await request.failure).toBeNull();
});

it('refuses a photo by its declared size at once, and lets the client finish sending', async () => {
  const body = Buffer.alloc(2 * limits.photoBytes);
  const user = await server.signUp();
  const upload = await startUpload(user, 'Connection: close', `Content-Length: ${body.length}`);
  expect(await upload.reply()).toMatch(/^HTTP\/1.1 413.*15 MB or less/s);
  upload.socket.write(body);
  expect(await upload.failure).toBeNull();
});

it('refuses a photo of undeclared size as soon as it passes the limit', async () => {
  const user = await server.signUp();
  const upload = await startUpload(user, 'Connection: close', 'Transfer-Encoding: chunked');
  const send = (chunk: string) =>
    upload.socket.write(`${chunk.length.toString(16)}\r\n${chunk}\r\n`);
  send(FILE_PART + 'a'.repeat(limits.photoBytes + 1000));
  expect(await upload.reply()).toMatch(/^HTTP\/1.1 413.*15 MB or less/s);
  for (const chunk of ['a'.repeat(limits.photoBytes), '\r\n--edge--\r\n', '']) send(chunk);
  expect(await upload.failure).toBeNull();
});

it("bounds one account's uploads, serves others past them, and frees abandoned ones", async () => {
  const [slow, other] = [await server.signUp(), await server.signUp()];
  const stalled = await Promise.all(
    Array.from({ length: UNDER_WAY.perAccount + 1 }, () =>
      startUpload(slow, 'Content-Length: 9999'),
    ),
  );
  // Half stall before the photo, and half inside it.
  stalled.forEach(({ socket }, at) => at % 2 && socket.write(`${FILE_PART}half a photo`));
  expect(await Promise.any(stalled.map(({ reply }) => reply()))).toMatch(
    /429.*20 photos at a time/s,
  );
  await ok(other.upload(photo));

  for (const { socket } of stalled) socket.destroy();
  await vi.waitFor(
    () =>
      Promise.allSettled(
        Array.from({ length: UNDER_WAY.perAccount }, () => slow.upload(photo)),
      ).then((replies: any[]) =>
        expect(replies.filter(({ value }) => value.status !== 200)).toEqual([]),
      ),
    { timeout: 60_000, interval: 500 },
  );
});

it('closes despite stalled clients, and first answers one that finishes', async () => {
  const body = JSON.stringify({ phone: newPhone() });
  const post = () =>
    startRequest(
      'POST /auth/code',
      'Content-Type: application/json',
      `Content-Length: ${body.length}`,
    );
  const [stalled, finishing] = [await post(), await post()];
  await fetch(`${server.url}/healthz`);

  const closed = close();
  await expect.poll(() => server.app.server.listening).toBe(false);
  finishing.socket.write(body);
  expect(await finishing.reply()).toMatch(/^HTTP\/1.1 200/);
  await closed;
  await stalled.failure;
});
