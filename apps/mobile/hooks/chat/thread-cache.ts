import { chatApi, type Message } from '@dos/core/api/chat';
import type { Page } from '@dos/core/api/common';
import type { RequestOf } from '@dos/core/api/endpoint';
import type { ReadReceipt } from '@dos/core/api/socket';
import { limits } from '@dos/core/limits';
import type { InfiniteData } from '@tanstack/react-query';
import { editCachedPages, pagesKeyOf } from '@/lib/api/cache';
import { editThroughFetches } from '@/lib/api/live-cache';
import { queryClient } from '@/lib/api/query-client';

type Thread = InfiniteData<Page<Message>>;

export function threadInput(id: string): RequestOf<typeof chatApi.messages> {
  return { params: { id }, query: { limit: limits.pageSize } };
}

/** Adds the message if it is the next one. After a gap the thread is fetched again instead. */
export function cacheMessage(message: Message): void {
  const input = threadInput(message.conversationId);
  const queryKey = pagesKeyOf(chatApi.messages, input);
  editThroughFetches([chatApi.messages], () => {
    const thread = queryClient.getQueryData<Thread>(queryKey);
    if (!thread) return;
    const nextSeq = (thread.pages[0]?.items[0]?.seq ?? 0) + 1;
    if (message.seq === nextSeq) {
      editCachedPages(
        chatApi.messages,
        (items, page) => (page === 0 ? [message, ...items] : items),
        input,
      );
    } else if (message.seq > nextSeq) {
      void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
    }
  });
}

export function cacheReceipt({ conversationId, readerId, fromSeq, upToSeq }: ReadReceipt): void {
  const readAt = new Date().toISOString();
  const markRead = (message: Message): Message =>
    message.senderId !== readerId &&
    message.seq >= fromSeq &&
    message.seq <= upToSeq &&
    !message.readAt
      ? { ...message, readAt }
      : message;
  editThroughFetches([chatApi.messages], () =>
    editCachedPages(chatApi.messages, (items) => items.map(markRead), threadInput(conversationId)),
  );
}

/** Every cached page is fetched again on opening, so a thread that is left keeps only its newest. */
export function dropOlderPages(conversationId: string): void {
  queryClient.setQueryData<Thread>(
    pagesKeyOf(chatApi.messages, threadInput(conversationId)),
    (thread) =>
      thread && { pages: thread.pages.slice(0, 1), pageParams: thread.pageParams.slice(0, 1) },
  );
}
