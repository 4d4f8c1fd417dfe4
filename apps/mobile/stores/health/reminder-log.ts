import { z } from 'zod';
import { createAccountStore } from '@/lib/storage/account-store';

const timesById = z.record(z.string(), z.number());

/** What this phone has already reminded of, so that nothing is raised twice. */
export const useReminderLog = createAccountStore({
  name: 'reminder-log',
  schema: z.object({
    version: z.literal(1),
    scheduled: timesById,
    raised: timesById,
    /** Raised while the system would not show them. Permission may be a tap away. */
    unshown: z.array(z.string()),
    seen: z.array(z.string()),
  }),
  initial: { version: 1, scheduled: {}, raised: {}, unshown: [], seen: [] },
});

export function markRemindersSeen(ids: string[]): void {
  useReminderLog.setState(({ seen }) => ({ seen: [...new Set([...seen, ...ids])] }));
}
