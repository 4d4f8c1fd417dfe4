import { CLOSE_CODES } from '@dos/core/api/socket';
import type { Context } from '../context';
import { loadMessage } from '../services/chat/messages';
import { readFriendshipLink } from '../services/friends/rows';
import { readEventItems } from '../services/inbox/inbox';
import type { Member, Roster } from './roster';
import type { Signal } from './signals';

/** Turns signals from any server into frames for the sockets on this one, until the result is called. */
export function startFanOut(context: Context, roster: Roster): () => void {
  const queues = new Map<string, Promise<void>>();

  function close(members: Member[], code: number): void {
    for (const { connection } of members) connection.socket.close(code);
  }

  async function deliver(signal: Signal, userIds: string[]): Promise<void> {
    switch (signal.kind) {
      case 'changed':
        return roster.send(userIds, { type: 'changed', subject: signal.subject, id: signal.id });
      case 'message': {
        const message = await loadMessage(context, signal.messageId);
        return roster.send(userIds, { type: 'message:new', message });
      }
      case 'message-read': {
        const { conversationId, readerId, fromSeq, upToSeq } = signal;
        return roster.send(userIds, {
          type: 'message:read',
          conversationId,
          readerId,
          fromSeq,
          upToSeq,
        });
      }
      case 'friendship':
        for (const viewerId of userIds) {
          const userId = signal.pair[0] === viewerId ? signal.pair[1] : signal.pair[0];
          const link = await readFriendshipLink(context.db, viewerId, userId);
          roster.send([viewerId], { type: 'friendship:changed', userId, link });
        }
        return;
      case 'notification':
        for (const { userId, item } of await readEventItems(context.db, signal.eventId, userIds)) {
          roster.send([userId], { type: 'notification:new', notification: item });
        }
        return;
      case 'sessions-ended': {
        const hasEnded = ({ sessionId }: Member): boolean =>
          (signal.sessionId ?? sessionId) === sessionId;
        return close(roster.members(userIds).filter(hasEnded), CLOSE_CODES.unauthenticated);
      }
    }
  }

  async function onSignal(signal: Signal): Promise<void> {
    const userIds = signal.userIds.filter((id) => roster.has(id));
    if (userIds.length === 0) return;
    // Loads can finish in any order, so events for the same people wait for each other.
    const audience = signal.userIds.toSorted().join();
    const turn = Promise.resolve(queues.get(audience))
      .then(() => deliver(signal, userIds))
      .catch((err: unknown) => {
        context.log.error({ err }, 'An event could not be delivered');
        close(roster.members(userIds), CLOSE_CODES.reconnect);
      });
    queues.set(audience, turn);
    await turn;
    if (queues.get(audience) === turn) queues.delete(audience);
  }

  return context.signals.subscribe({
    onSignal,
    // Connecting again checks each session, and makes each app fetch what it missed.
    onReconnect: () => close(roster.members(), CLOSE_CODES.reconnect),
  });
}
