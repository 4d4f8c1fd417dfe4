import { SOCKET_PATH } from '@dos/core/api/socket';
import { limits } from '@dos/core/limits';
import websocket from '@fastify/websocket';
import type { Routes } from '../http/handle';
import { Connection } from '../realtime/connection';
import { startFanOut } from '../realtime/fan-out';
import { createFrameLimit } from '../realtime/frame-limit';
import { Roster } from '../realtime/roster';
import { serveSocket } from '../realtime/serve-socket';

/** A frame past the limit is refused by name. One past this is not read: the socket closes with 1009. */
const UNREAD_FRAME_BYTES = 4 * limits.jsonBytes;

export const socketRoutes: Routes = async (app, context) => {
  await app.register(websocket, {
    options: {
      maxPayload: UNREAD_FRAME_BYTES,
      // Each frame gets a turn of the event loop to itself, so a burst lets requests in between.
      allowSynchronousEvents: false,
      // `Connection` answers pings, so that it can stop.
      autoPong: false,
    },
    // `ws` has already closed the socket, with the code that says why.
    errorHandler: (err) => context.log.debug({ err }, 'A socket failed'),
    // A phone that has lost its signal would hold up a closing handshake, and so the shutdown.
    async preClose() {
      for (const socket of app.websocketServer.clients) socket.terminate();
    },
  });

  const roster = new Roster();
  const frameLimit = context.settings.hasRateLimits ? createFrameLimit(context.clock) : undefined;
  const stopFanOut = startFanOut(context, roster);
  app.addHook('onClose', async () => stopFanOut());

  // The session arrives in the first frame, since a URL would end up in logs.
  app.get(SOCKET_PATH, { websocket: true, config: { access: 'public' } }, (socket) =>
    serveSocket(context, { roster, frameLimit }, new Connection(socket)),
  );
};
