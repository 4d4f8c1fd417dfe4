import type { TabParams } from '@/navigation/params';
import { useUnreadCounts } from './use-inbox';

export function useTabBadges(): Partial<Record<keyof TabParams, number>> {
  const { messages, friendRequests, inbox } = useUnreadCounts();
  return { Chats: messages + friendRequests, Me: inbox };
}
