import { queuedEdit, type QueuedEdit } from '@dos/core/health/queue';
import { z } from 'zod';
import { createAccountStore } from '@/lib/storage/account-store';

/** Every health edit passes through here, online or not. Oldest first. */
export const useHealthQueue = createAccountStore({
  name: 'health-queue',
  schema: z.object({ version: z.literal(1), edits: z.array(queuedEdit) }),
  initial: { version: 1, edits: [] },
});

export function updateHealthQueue(update: (edits: QueuedEdit[]) => QueuedEdit[]): void {
  useHealthQueue.setState(({ edits }) => ({ edits: update(edits) }));
}
