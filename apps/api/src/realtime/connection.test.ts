import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { expect, it, onTestFinished, vi } from 'vitest';
import { WebSocketServer } from 'ws';
import { openSocket } from '../../test/socket';
import { Connection } from './connection';

async function connectPeer() {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => server.close());
  await once(server, 'listening');
  const accepted = once(server, 'connection');
  const peer = await openSocket({
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
  });
  return { peer, connection: new Connection((await accepted)[0]) };
}

it('stops reading while frames wait for their answers, and loses none', async () => {
  const { peer, connection } = await connectPeer();
  const answered: number[] = [];
  let release;
  const released = new Promise((resolve) => (release = resolve));
  connection.read({
    onFrame: (bytes) => released.then(() => void answered.push(JSON.parse(String(bytes)).n)),
    onControlFrame: vi.fn(),
  });
  const sent = Array.from({ length: 100 }, (_, n) => n);
  for (const n of sent) peer.send({ n, padding: 'a'.repeat(10_000) });

  await vi.waitUntil(() => connection.socket.isPaused, 10_000);
  release();
  await vi.waitFor(() => expect(answered).toEqual(sent), 10_000);
});

it('drops a peer that stops reading, instead of buffering for it', async () => {
  const { peer, connection } = await connectPeer();
  peer.ws.pause();

  const message = 'a'.repeat(64 * 1024);
  for (let sent = 0; sent < 1000; sent++)
    connection.send({ type: 'error', code: 'invalid', message });
  expect(connection.isOpen).toBe(false);
});
