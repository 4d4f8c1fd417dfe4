import type { TabParams } from '@/navigation/params';
import { useHealthAlertCount } from './use-health-reminders';
import { useUnreadCounts } from './use-inbox';

export function useTabBadges(): Partial<Record<keyof TabParams, number>> {
  const { messages, friendRequests, inbox } = useUnreadCounts();
  const healthAlerts = useHealthAlertCount();
  return { Chats: messages + friendRequests, Me: inbox + healthAlerts };
}
