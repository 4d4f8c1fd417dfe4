import { useHealthQueue } from '@/stores/health/queue';

/** How many health edits exist only on this phone, refused ones included. */
export function usePendingEditCount(): number {
  return useHealthQueue(({ edits }) => edits.length);
}
