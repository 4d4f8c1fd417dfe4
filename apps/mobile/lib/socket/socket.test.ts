import { RESEND_MS, sendMessage } from '@/hooks/chat/send-message';
import { noteReachability } from '@/lib/api/connection';
import { server } from '@/test/phone';
import { serverSocket } from './socket';

const frame = { type: 'message:send', id: 'message-1', conversationId: 'chat', text: 'Hello' };
let close;

beforeEach(() => {
  jest.useFakeTimers();
  close = serverSocket.keepOpen('secret');
});
afterEach(() => {
  close();
  jest.useRealTimers();
});

function msUntilNextAttempt() {
  const [start, attempts] = [Date.now(), server.sockets.length];
  while (server.sockets.length === attempts) jest.advanceTimersToNextTimer();
  return Date.now() - start;
}

it('sends the token in the first frame and never in the URL', () => {
  server.sockets[0].accept();
  expect(server.sockets[0]).toMatchObject({
    url: 'ws://localhost:3000/ws',
    sent: [{ type: 'auth', token: 'secret' }],
  });
});

it('waits longer after each failure, up to a limit, and starts over once connected', () => {
  for (const longest of [500, 1000, 2000, 4000, 8000, 15_000, 15_000]) {
    server.sockets.at(-1).drop();
    const wait = msUntilNextAttempt();
    expect(wait).toBeGreaterThanOrEqual(longest / 2);
    expect(wait).toBeLessThanOrEqual(longest);
  }
  server.sockets.at(-1).accept();
  server.sockets.at(-1).drop();
  expect(msUntilNextAttempt()).toBeLessThanOrEqual(500);
});

it('replaces a connection that stops answering pings', () => {
  const [socket] = server.sockets;
  socket.accept();
  jest.advanceTimersByTime(25_000);
  socket.emit({ type: 'pong' });
  jest.advanceTimersByTime(34_000);
  expect(socket).toMatchObject({
    isClosed: false,
    sent: [{ type: 'auth' }, { type: 'ping' }, { type: 'ping' }],
  });
  jest.advanceTimersByTime(2000);
  expect([socket.isClosed, server.sockets.length]).toEqual([true, 2]);
});

it('connects at once when the network returns, and never after it is closed', () => {
  noteReachability(false);
  noteReachability(true);
  expect(server.sockets).toHaveLength(2);
  close();
  jest.advanceTimersByTime(60_000);
  expect(server.sockets.map(({ isClosed }) => isClosed)).toEqual([true, true]);
});

it('sends once an attempt in progress succeeds, and resends when no acknowledgement comes', async () => {
  const [socket] = server.sockets;
  const sending = sendMessage(frame);
  socket.accept();
  jest.advanceTimersByTime(RESEND_MS);
  expect(socket.sent.slice(1)).toEqual([frame, frame]);
  socket.emit({ type: 'message:new', message: { id: frame.id } });
  await expect(sending).resolves.toBeUndefined();
});

it('refuses to send while the socket is down', async () => {
  const sending = sendMessage(frame);
  server.sockets[0].drop();
  await expect(sending).rejects.toThrow("You're offline");
});
