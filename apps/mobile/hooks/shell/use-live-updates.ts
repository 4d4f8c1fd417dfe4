import { profileApi } from '@dos/core/api/account/profile';
import { chatApi } from '@dos/core/api/chat';
import { inboxApi, type InboxItem } from '@dos/core/api/inbox';
import { CLOSE_CODES } from '@dos/core/api/socket';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { cacheMessage, cacheReceipt } from '@/hooks/chat/thread-cache';
import { cacheAnnouncedLink } from '@/hooks/friends/link-cache';
import { push } from '@/hooks/inbox/push/local-push';
import { queriesOf, refresh, refreshQueries } from '@/lib/api/cache';
import { changeableQueries } from '@/lib/api/cache-news';
import { navigationRef } from '@/lib/navigation-ref';
import { serverSocket, type SocketEvent } from '@/lib/socket/socket';
import { NEARBY, noteChanges } from '@/stores/account/outdated-reads';
import { useSession } from '@/stores/account/session';

function isWatchingThread(conversationId: string): boolean {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  const params = route?.params as { conversationId?: string } | undefined;
  return focusManager.isFocused() && params?.conversationId === conversationId;
}

function announce({ id, title, body, subjectType, subjectId }: InboxItem): void {
  const isMessage = subjectType === 'conversation';
  // The open thread marks it as read at once.
  if (isMessage && isWatchingThread(subjectId)) return;
  noteChanges({ subject: 'inbox' });
  const subject = { type: subjectType, id: subjectId };
  void push.scheduleLocal({ id: isMessage ? subjectId : id, title, body, subject });
}

function apply(event: SocketEvent, userId: string): void {
  switch (event.type) {
    case 'changed':
      return noteChanges(event);
    case 'message:new':
      cacheMessage(event.message);
      return void refresh(chatApi.list, inboxApi.unread);
    case 'message:read':
      cacheReceipt(event);
      if (event.readerId !== userId) return;
      void push.dismiss(event.conversationId);
      return void refresh(chatApi.list, inboxApi.list, inboxApi.unread);
    case 'friendship:changed':
      cacheAnnouncedLink(event.userId, event.link);
      // A link also ends when the other person blocks this one, or closes their account.
      return noteChanges({ subject: event.link ? 'friendship' : 'person' });
    case 'notification:new':
      return announce(event.notification);
    case 'closed':
      // Not at the first close, which also comes in the middle of our own sign-out or deletion.
      if (event.code === CLOSE_CODES.unauthenticated && !event.wasReady)
        void refresh(profileApi.read);
      return;
    default:
  }
}

/** Keeps the socket open, applies its events, and fetches what was missed while it was down. */
export function useLiveUpdates(): void {
  const session = useSession((state) => state.session);
  useEffect(() => {
    if (!session) return;
    let hasBeenDown = false;
    const unsubscribe = serverSocket.subscribe((event) => {
      hasBeenDown ||= event.type === 'closed';
      if (event.type !== 'ready') return apply(event, session.userId);
      // The app's first reads may have missed a frame too, but Nearby is not worth fetching twice.
      const spared = hasBeenDown ? [] : NEARBY.flatMap((read) => queriesOf(read));
      void refreshQueries(changeableQueries().filter((query) => !spared.includes(query)));
    });
    const close = serverSocket.keepOpen(session.token);
    return () => {
      unsubscribe();
      close();
    };
  }, [session]);
}
