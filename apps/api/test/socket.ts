import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';
import WebSocket, { type ClientOptions } from 'ws';

/** A socket that has not signed in. It is closed when the test ends. */
export async function openSocket({ url }: { url: string }, options?: ClientOptions) {
  const ws = new WebSocket(`${url.replace('http', 'ws')}/ws`, options);
  const frames: any[] = [];
  const taken = new Set();
  ws.on('message', (bytes) => frames.push(JSON.parse(String(bytes))));
  const closed = new Promise<number>((resolve) => ws.once('close', resolve));
  onTestFinished(() => ws.terminate());
  await once(ws, 'open');

  const send = (frame: object) => ws.send(JSON.stringify(frame));
  /** The earliest frame of this type that has not been returned yet. */
  const next = (type: string) =>
    vi
      .waitUntil(() => frames.find((frame) => frame.type === type && !taken.has(frame)), {
        timeout: 20_000,
        interval: 5,
      })
      .then((frame) => (taken.add(frame), frame));
  return {
    ws,
    frames,
    /** Resolves to the close code. */
    closed,
    send,
    next,
    say(conversationId: string, text: string, more: object = {}) {
      const frame = { type: 'message:send', id: randomUUID(), conversationId, text, ...more };
      send(frame);
      return frame;
    },
  };
}

export async function connect(
  server: { url: string },
  { token }: { token: string },
  options?: ClientOptions,
) {
  const socket = await openSocket(server, options);
  socket.send({ type: 'auth', token });
  await socket.next('ready');
  return socket;
}
