import { once } from 'node:events';
import { CLOSE_CODES } from '@dos/core/api/socket';
import { afterAll, afterEach, expect, it, vi } from 'vitest';
import { ok, startTestServer } from '../../test/harness';
import { connect, openSocket } from '../../test/socket';
import { endAllSessions } from '../services/account/sessions';
import { HEARTBEAT_MS } from './connection';
import { FRAMES_PER_WINDOW, REFUSED_FRAMES } from './frame-limit';
import { SOCKETS_PER_USER } from './roster';
import { AUTH_TIMEOUT_MS } from './serve-socket';

const server = await startTestServer({ env: { RATE_LIMITS: 'on' } });
afterAll(server.close);
afterEach(() => void vi.useRealTimers());

async function expectAlive(socket) {
  socket.send({ type: 'ping' });
  expect(await socket.next('pong')).toEqual({ type: 'pong' });
}

it.each([{ type: 'auth', token: 'made-up' }, { type: 'ping' }])(
  'closes a socket that opens with %j',
  async (frame) => {
    const socket = await openSocket(server);
    socket.send(frame);
    expect(await socket.closed).toBe(CLOSE_CODES.unauthenticated);
    expect(socket.frames).toMatchObject([{ type: 'error', code: 'unauthenticated' }]);
  },
);

it('closes a socket that never signs in', async () => {
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  const socket = await openSocket(server);
  vi.advanceTimersByTime(AUTH_TIMEOUT_MS);
  vi.useRealTimers();
  expect(await socket.closed).toBe(CLOSE_CODES.refused);
});

it('refuses malformed and oversized frames, and harms no one else', async () => {
  const [a, b] = [await server.signUp(), await server.signUp()];
  const { conversationId } = await server.befriend(a, b);
  const [socket, bystander] = [await connect(server, a), await connect(server, b)];

  for (const frame of [
    '{',
    'null',
    '[]',
    '{"type":"bark"}',
    '{"type":"message:send"}',
    Buffer.from([255]),
  ]) {
    socket.ws.send(frame);
    expect((await socket.next('error')).code).toBe('invalid');
  }
  const { id } = socket.say(conversationId, 'a'.repeat(65 * 1024));
  expect(await socket.next('error')).toMatchObject({
    id,
    code: 'too_large',
    message: 'A frame can hold 64 KB at most.',
  });
  await expectAlive(socket);

  socket.say(conversationId, 'a'.repeat(1024 * 1024));
  expect(await socket.closed).toBe(1009);
  bystander.say(conversationId, 'Still here');
  expect((await bystander.next('message:new')).message.seq).toBe(1);
});

it("closes one session's sockets at sign-out, and all when the account ends", async () => {
  const phone = await server.signUp();
  server.clock.advance({ minutes: 1 });
  const tablet = await server.signIn(phone.phone);
  const [onPhone, onTablet] = [await connect(server, phone), await connect(server, tablet)];

  await ok(phone.post('/auth/sign-out'));
  expect(await onPhone.closed).toBe(CLOSE_CODES.unauthenticated);
  await expectAlive(onTablet);
  await server.db.transaction((tx) => endAllSessions(tx, tablet.id));
  expect(await onTablet.closed).toBe(CLOSE_CODES.unauthenticated);
});

it('drops a peer that misses a heartbeat, and keeps one that answers', async () => {
  const user = await server.signUp();
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const [silent, answering] = [
    await connect(server, user, { autoPong: false }),
    await connect(server, user),
  ];
  const pinged = once(answering.ws, 'ping');
  vi.advanceTimersByTime(HEARTBEAT_MS);
  await pinged;
  await expectAlive(answering);
  vi.advanceTimersByTime(HEARTBEAT_MS);

  expect(await silent.closed).toBe(1006);
  await expectAlive(answering);
});

it('limits the sockets of one account', async () => {
  const user = await server.signUp();
  await Promise.all(Array.from({ length: SOCKETS_PER_USER }, () => connect(server, user)));
  const extra = await openSocket(server);
  extra.send({ type: 'auth', token: user.token });
  expect(await extra.closed).toBe(CLOSE_CODES.refused);
  expect(extra.frames).toMatchObject([{ code: 'limit_reached' }]);
});

it("refuses an account's frames on every socket when they come too fast, for a while", async () => {
  const user = await server.signUp();
  const [socket, second] = [await connect(server, user), await connect(server, user)];
  for (let sent = 0; sent < FRAMES_PER_WINDOW; sent++) socket.send({ type: 'ping' });
  const { code, retryAfterSeconds } = await socket.next('error');
  expect(code).toBe('rate_limited');
  second.send({ type: 'ping', id: 'second' });
  expect(await second.next('error')).toMatchObject({ id: 'second', code: 'rate_limited' });

  server.clock.advance({ seconds: retryAfterSeconds });
  await expectAlive(second);
});

it.each(['send', 'ping'])('closes a flood of %ss, and refuses a reconnect', async (method) => {
  const user = await server.signUp();
  const [socket, bystander] = [
    await connect(server, user),
    await connect(server, await server.signUp()),
  ];
  let answers = 0;
  for (const event of ['message', 'pong']) socket.ws.on(event, () => answers++);
  for (let sent = 0; sent < 5000; sent++) socket.ws[method]('{"type":"ping"}');

  expect(await socket.closed).toBe(CLOSE_CODES.refused);
  expect(answers).toBe(FRAMES_PER_WINDOW + REFUSED_FRAMES);
  await expectAlive(bystander);
  const again = await openSocket(server);
  again.send({ type: 'auth', token: user.token });
  expect(await again.closed).toBe(CLOSE_CODES.refused);
  expect(again.frames).toMatchObject([{ code: 'rate_limited' }]);
});
