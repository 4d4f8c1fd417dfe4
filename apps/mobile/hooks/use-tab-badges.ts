import type { TabParams } from '@/navigation/params';

export function useTabBadges(): Partial<Record<keyof TabParams, number>> {
  return {};
}
