import { chatApi, type Conversation, type Message } from '@dos/core/api/chat';
import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useAccount } from '@/hooks/account/use-account';
import { useApiPages, useApiQuery, type ApiQuery, type PagedQuery } from '@/hooks/api/use-api';
import { cachedItems } from '@/lib/api/cache';
import { serverSocket } from '@/lib/socket/socket';
import { dropOlderPages, threadInput } from './thread-cache';

/** Sooner than the links to a thread's photos expire. */
const PHOTO_LINK_REFRESH_MS = 25 * 60_000;

export function useConversations(): PagedQuery<Conversation> {
  return useApiPages(chatApi.list, { query: {} });
}

export function useConversation(id: string): ApiQuery<typeof chatApi.read> {
  return useApiQuery(
    chatApi.read,
    { params: { id } },
    {
      initialData: () => cachedItems(chatApi.list).find((conversation) => conversation.id === id),
    },
  );
}

function useIsAppActive(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}

function useIsSocketReady(): boolean {
  return useSyncExternalStore(subscribeToSocket, () => serverSocket.isReady);
}

function subscribeToSocket(onChange: () => void): () => void {
  return serverSocket.subscribe(onChange);
}

/** A thread's messages, newest first. They are marked as read while they are in front of the user. */
export function useMessages(conversationId: string): PagedQuery<Message> {
  const account = useAccount();
  const query = useApiPages(chatApi.messages, threadInput(conversationId), {
    staleTime: 0,
    refetchInterval: PHOTO_LINK_REFRESH_MS,
  });
  const canReport = [useIsFocused(), useIsAppActive(), useIsSocketReady()].every(Boolean);
  const upToSeq = query.data?.find(
    ({ senderId, readAt }) => senderId !== account.id && !readAt,
  )?.seq;

  useEffect(() => {
    if (canReport && upToSeq) serverSocket.send({ type: 'message:read', conversationId, upToSeq });
  }, [canReport, conversationId, upToSeq]);
  useEffect(() => () => dropOlderPages(conversationId), [conversationId]);

  return query;
}
