import { randomUUID } from 'node:crypto';
import { Refusal } from '@dos/core/api/errors';
import { CLOSE_CODES, type ClientFrame } from '@dos/core/api/socket';
import { authenticate } from '../access/viewer';
import type { Context } from '../context';
import { toRefusal } from '../http/errors';
import { noteUse } from '../services/account/last-use';
import { loadMessage, markMessagesRead, sendMessage } from '../services/chat/messages';
import { withTicket } from '../services/saving';
import type { Connection } from './connection';
import type { FrameLimit } from './frame-limit';
import { readFrame } from './frames';
import type { Roster } from './roster';

export const AUTH_TIMEOUT_MS = 10_000;
/** A flooding socket is left unread this long before it is closed, or it would be back at once. */
const HOLD_MS = 1000;

/** What all of a server's sockets share. */
interface Shared {
  roster: Roster;
  frameLimit: FrameLimit | undefined;
}

export function serveSocket(
  context: Context,
  { roster, frameLimit }: Shared,
  connection: Connection,
): void {
  const authTimeout = setTimeout(() => connection.dismiss(CLOSE_CODES.refused), AUTH_TIMEOUT_MS);
  let sessionToken: string | undefined;
  let sender: string = randomUUID();

  async function signIn(token: string): Promise<void> {
    const viewer = await authenticate(context.db, token);
    sender = viewer.id;
    const excess = frameLimit?.(sender);
    if (excess) throw excess.refusal;
    await noteUse(context, viewer);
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
      const { id, isRepeat } = await withTicket(context, viewer.id, frame.ticket, () =>
        sendMessage(context, viewer, frame),
      );
      if (isRepeat)
        connection.send({ type: 'message:new', message: await loadMessage(context, id) });
    }
  }

  function refuse(id: string | undefined, error: Error): void {
    if (!(error instanceof Refusal)) context.log.error({ err: error }, 'A frame failed');
    const { code, body } = toRefusal(error);
    connection.send({ type: 'error', id, ...body });
    if (code === 'unauthenticated') connection.dismiss(CLOSE_CODES.unauthenticated);
    else if (!sessionToken)
      connection.dismiss(CLOSE_CODES.refused, code === 'rate_limited' ? HOLD_MS : 0);
  }

  connection.read({
    async onFrame(bytes) {
      const { id, frame } = readFrame(bytes);
      const excess = frameLimit?.(sender);
      await answer(excess?.refusal ?? frame).catch((error: Error) => refuse(id, error));
      if (excess?.isFlood) connection.dismiss(CLOSE_CODES.refused, HOLD_MS);
    },
    onControlFrame() {
      if (frameLimit?.(sender)?.isFlood) connection.dismiss(CLOSE_CODES.refused, HOLD_MS);
    },
  });
  connection.socket.once('close', () => clearTimeout(authTimeout));
}
