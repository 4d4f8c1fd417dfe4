import { inboxApi, type InboxItem, type UnreadCounts } from '@dos/core/api/inbox';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useApiMutation, useApiPages, useApiQuery, type PagedQuery } from '@/hooks/api/use-api';
import { useIsOnline } from '@/hooks/api/use-is-online';

const NOTHING_UNREAD: UnreadCounts = { messages: 0, friendRequests: 0, inbox: 0 };

export function useUnreadCounts(): UnreadCounts {
  return useApiQuery(inboxApi.unread, {}).data ?? NOTHING_UNREAD;
}

interface Inbox {
  query: PagedQuery<InboxItem>;
  /** Items that were unread at some point of this visit. */
  newIds: ReadonlySet<string>;
}

/** Showing the inbox marks it as read. */
export function useInbox(): Inbox {
  const query = useApiPages(inboxApi.list, { query: {} });
  const isShown = [useIsFocused(), useIsOnline()].every(Boolean);
  const [newIds, setNewIds] = useState<ReadonlySet<string>>(new Set());
  const { mutate: markRead } = useApiMutation(inboxApi.markRead, {
    // The badge stays, and the next visit tries again.
    onError: () => undefined,
  });

  const unreadIds = query.data?.filter(({ readAt }) => !readAt).map(({ id }) => id) ?? [];
  if (unreadIds.some((id) => !newIds.has(id))) setNewIds(new Set([...newIds, ...unreadIds]));

  const upToId = query.data?.[0]?.id;
  const hasUnread = useUnreadCounts().inbox > 0;
  useEffect(() => {
    if (upToId && hasUnread && isShown) markRead({ body: { upToId } });
  }, [upToId, hasUnread, isShown, markRead]);

  return { query, newIds };
}
