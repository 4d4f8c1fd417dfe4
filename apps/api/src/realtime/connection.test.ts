import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { expect, it } from 'vitest';
import { WebSocketServer } from 'ws';
import { openSocket } from '../../test/socket';
import { Connection } from './connection';

it('drops a peer that stops reading, instead of buffering for it', async ({ onTestFinished }) => {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => server.close());
  await once(server, 'listening');
  const accepted = once(server, 'connection');
  const peer = await openSocket({
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
  });
  const connection = new Connection((await accepted)[0]);
  peer.ws.pause();

  const message = 'a'.repeat(64 * 1024);
  for (let sent = 0; sent < 1000; sent++)
    connection.send({ type: 'error', code: 'invalid', message });
  expect(connection.isOpen).toBe(false);
});
