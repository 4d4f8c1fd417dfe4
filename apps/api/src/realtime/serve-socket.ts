import { Refusal } from '@dos/core/api/errors';
import { CLOSE_CODES, type ClientFrame } from '@dos/core/api/socket';
import { authenticate } from '../access/viewer';
import type { Context } from '../context';
import { toRefusal } from '../http/errors';
import { renewSession } from '../services/account/sessions';
import { loadMessage, markMessagesRead, sendMessage } from '../services/chat/messages';
import type { Connection } from './connection';
import { createFrameLimit, readFrame } from './frames';
import type { Roster } from './roster';

export const AUTH_TIMEOUT_MS = 10_000;

/** Answers one socket's frames, one at a time so that messages keep their order. */
export function serveSocket(context: Context, roster: Roster, connection: Connection): void {
  const { socket } = connection;
  const checkRate = context.settings.hasRateLimits ? createFrameLimit(context.clock) : undefined;
  const authTimeout = setTimeout(() => socket.close(CLOSE_CODES.refused), AUTH_TIMEOUT_MS);
  let sessionToken: string | undefined;
  let lastFrame = Promise.resolve();

  async function signIn(token: string): Promise<void> {
    const viewer = await authenticate(context.db, token);
    await renewSession(context, viewer);
    if (!connection.isOpen) return;
    const member = roster.join(viewer, connection);
    // The session may have ended just before the roster could hear of it.
    await authenticate(context.db, token);
    clearTimeout(authTimeout);
    sessionToken = token;
    member.isReady = true;
    connection.send({ type: 'ready' });
  }

  async function answer(frame: ClientFrame | Refusal): Promise<void> {
    if (frame instanceof Refusal) throw frame;
    if (frame.type === 'auth') {
      if (sessionToken) throw new Refusal('invalid', 'This socket is already signed in.');
      return signIn(frame.token);
    }
    if (frame.type === 'ping' && sessionToken) return connection.send({ type: 'pong' });

    // Checked for each frame, as for each request.
    const viewer = await authenticate(context.db, sessionToken);
    if (frame.type === 'message:read') await markMessagesRead(context, viewer, frame);
    if (frame.type === 'message:send') {
      const { id, isRepeat } = await sendMessage(context, viewer, frame);
      if (isRepeat)
        connection.send({ type: 'message:new', message: await loadMessage(context, id) });
    }
  }

  function refuse(id: string | undefined, error: Error): void {
    if (!(error instanceof Refusal)) context.log.error({ err: error }, 'A frame failed');
    const { code, body } = toRefusal(error);
    connection.send({ type: 'error', id, ...body });
    if (code === 'unauthenticated') socket.close(CLOSE_CODES.unauthenticated);
    else if (!sessionToken) socket.close(CLOSE_CODES.refused);
  }

  socket.on('message', (bytes: Buffer) => {
    const { id, frame } = readFrame(bytes);
    const overLimit = checkRate?.();
    if (overLimit) return refuse(id, overLimit);
    lastFrame = lastFrame.then(() => answer(frame)).catch((error: Error) => refuse(id, error));
  });
  socket.once('close', () => clearTimeout(authTimeout));
}
