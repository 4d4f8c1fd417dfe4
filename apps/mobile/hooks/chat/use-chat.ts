import { chatApi, type Conversation, type Message } from '@dos/core/api/chat';
import { useEffect } from 'react';
import { useApiPages, useApiQuery, type ApiQuery, type PagedQuery } from '@/hooks/api/use-api';
import { cachedItems } from '@/lib/api/cache';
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

/** A thread's messages, newest first. */
export function useMessages(conversationId: string): PagedQuery<Message> {
  const query = useApiPages(chatApi.messages, threadInput(conversationId), {
    staleTime: 0,
    refetchInterval: PHOTO_LINK_REFRESH_MS,
  });
  useEffect(() => () => dropOlderPages(conversationId), [conversationId]);

  return query;
}
