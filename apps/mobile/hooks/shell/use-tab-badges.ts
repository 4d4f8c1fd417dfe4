import { useHealthAlertCount } from '@/hooks/health/use-health-reminders';
import { useUnreadCounts } from '@/hooks/inbox/use-inbox';
import type { TabParams } from '@/navigation/params';

export function useTabBadges(): Partial<Record<keyof TabParams, number>> {
  const { messages, friendRequests, inbox } = useUnreadCounts();
  const healthAlerts = useHealthAlertCount();
  return { Chats: messages + friendRequests, Me: inbox + healthAlerts };
}
