import { IncomingMessage } from 'node:http';
import type { Socket } from 'node:net';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { SOCKET_PATH } from '@dos/core/api/socket';
import type { FastifyInstance } from 'fastify';

const DISCARD_FOR_MS = 30_000;
const CLOSING_GRACE_MS = 3000;

/**
 * Once anything listens for upgrades, Node hands it every request that offers one, without a body.
 * Node 20 has no `shouldUpgradeCallback`, so this declines all but the socket's. The rest are then
 * served as plain HTTP.
 */
export class RequestThatUpgradesOnlyToSocket extends IncomingMessage {
  get upgrade(): boolean {
    return (
      this.method === 'GET' &&
      this.url?.split('?')[0] === SOCKET_PATH &&
      this.headers.upgrade?.toLowerCase() === 'websocket'
    );
  }

  set upgrade(_isOffered: boolean) {}
}

function isStillSending({ complete, destroyed, headers }: IncomingMessage): boolean {
  const hasBody = 'transfer-encoding' in headers || Number(headers['content-length']) > 0;
  return hasBody && complete === false && !destroyed;
}

async function* thenDiscardBody(reply: string, request: IncomingMessage): AsyncGenerator<string> {
  yield reply;
  const signal = AbortSignal.timeout(DISCARD_FOR_MS);
  await finished(request.unpipe().resume(), { signal }).catch(() => request.destroy());
}

/**
 * Closing on a client in mid-send resets the connection, and it never sees why. So an early reply
 * goes out whole at once, and the connection stays until the rest of the request has been read.
 */
export function lingerAfterEarlyReplies(app: FastifyInstance): void {
  app.addHook('onSend', ({ raw }, reply, payload, done) => {
    if (typeof payload !== 'string' || !isStillSending(raw)) return done();
    reply.header('content-length', Buffer.byteLength(payload));
    done(null, Readable.from(thenDiscardBody(payload, raw)));
  });
}

/** On closing, requests get a moment to finish. Node would wait for a stalled client for ever. */
export function cutConnectionsAfterGrace(app: FastifyInstance): void {
  const sockets = new Set<Socket>();
  app.server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  app.addHook('preClose', (done) => {
    setTimeout(() => sockets.forEach((socket) => socket.destroy()), CLOSING_GRACE_MS).unref();
    done();
  });
}
