import { profileApi } from '@dos/core/api/account/profile';
import { chatApi } from '@dos/core/api/chat';
import { inboxApi, type InboxItem } from '@dos/core/api/inbox';
import { CLOSE_CODES } from '@dos/core/api/socket';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { cacheMessage, cacheReceipt } from '@/hooks/chat/thread-cache';
import {
  FRIENDSHIP_READS,
  PEOPLE_READS,
  cacheLink,
  refreshPeople,
} from '@/hooks/friends/people-cache';
import { push } from '@/hooks/inbox/push/local-push';
import { refresh } from '@/lib/api/cache';
import { refreshFromNow } from '@/lib/api/live-cache';
import { navigationRef } from '@/lib/navigation-ref';
import { serverSocket, type SocketEvent } from '@/lib/socket/socket';
import { useSession } from '@/stores/account/session';
import { OUTDATED_READS } from './outdated-reads';

const INBOX_READS = [inboxApi.list, inboxApi.unread];
const LIVE_READS = [...PEOPLE_READS, ...Object.values(OUTDATED_READS).flat()];

function isWatchingThread(conversationId: string): boolean {
  const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
  const params = route?.params as { conversationId?: string } | undefined;
  return focusManager.isFocused() && params?.conversationId === conversationId;
}

function announce({ id, title, body, subjectType, subjectId }: InboxItem): void {
  const isMessage = subjectType === 'conversation';
  // The open thread marks it as read at once.
  if (isMessage && isWatchingThread(subjectId)) return;
  void refreshFromNow(...INBOX_READS, ...(OUTDATED_READS[subjectType] ?? []));
  const subject = { type: subjectType, id: subjectId };
  void push.scheduleLocal({ id: isMessage ? subjectId : id, title, body, subject });
}

function apply(event: SocketEvent, userId: string): void {
  switch (event.type) {
    case 'message:new':
      cacheMessage(event.message);
      return void refreshFromNow(chatApi.list, inboxApi.unread);
    case 'message:read':
      cacheReceipt(event);
      if (event.readerId !== userId) return;
      void push.dismiss(event.conversationId);
      return void refreshFromNow(chatApi.list, ...INBOX_READS);
    case 'friendship:changed':
      cacheLink(event.userId, event.link);
      return void (event.link ? refreshFromNow(...FRIENDSHIP_READS) : refreshPeople());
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
      void refreshFromNow(...(hasBeenDown ? LIVE_READS : [chatApi.messages, ...FRIENDSHIP_READS]));
    });
    const close = serverSocket.keepOpen(session.token);
    return () => {
      unsubscribe();
      close();
    };
  }, [session]);
}
