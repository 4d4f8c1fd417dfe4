import { chatApi, type Message } from '@dos/core/api/chat';
import type { Page } from '@dos/core/api/common';
import type { RequestOf } from '@dos/core/api/endpoint';
import type { ReadReceipt } from '@dos/core/api/socket';
import { limits } from '@dos/core/limits';
import type { InfiniteData } from '@tanstack/react-query';
import { editCachedPages, pagesKeyOf, queriesOf, refreshQueries } from '@/lib/api/cache';
import { queryClient } from '@/lib/api/query-client';

type Thread = InfiniteData<Page<Message>>;

export function threadInput(id: string): RequestOf<typeof chatApi.messages> {
  return { params: { id }, query: { limit: limits.pageSize } };
}

function newestSeq(messages: Message[]): number {
  return messages[0]?.seq ?? 0;
}

/** Adds the message if it is the next one. After a gap the thread is fetched again instead. */
export function cacheMessage(message: Message): void {
  const input = threadInput(message.conversationId);
  editCachedPages(
    chatApi.messages,
    (items, page) =>
      page === 0 && message.seq === newestSeq(items) + 1 ? [message, ...items] : items,
    input,
  );
  const newest = queryClient.getQueryData<Thread>(pagesKeyOf(chatApi.messages, input))?.pages[0];
  if (newest && newestSeq(newest.items) < message.seq) {
    void refreshQueries(queriesOf(chatApi.messages, input));
  }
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
  editCachedPages(chatApi.messages, (items) => items.map(markRead), threadInput(conversationId));
}

/** Every cached page is fetched again on opening, so a thread that is left keeps only its newest. */
export function dropOlderPages(conversationId: string): void {
  queryClient.setQueryData<Thread>(
    pagesKeyOf(chatApi.messages, threadInput(conversationId)),
    (thread) =>
      thread && { pages: thread.pages.slice(0, 1), pageParams: thread.pageParams.slice(0, 1) },
  );
}
