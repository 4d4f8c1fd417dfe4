import { setImmediate } from 'node:timers/promises';
import { eq, inArray, isNotNull } from 'drizzle-orm';
import { hasMember } from '../../access/chat';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { users } from '../../db/schema/account/users';
import { conversations, messages } from '../../db/schema/chat';
import { notifications } from '../../db/schema/inbox';
import { sweepMedia } from '../photos/sweep';
import { startReportsExpiry } from '../safety/report-copies';
import { signalAccountStatus } from './closing';
import { sweepExports } from './exports';

const BATCH_SIZE = 500;

/** The embedded database blocks the event loop, so requests get a turn between batches. */
async function inBatches(deleteBatch: () => Promise<unknown[]>): Promise<void> {
  while ((await deleteBatch()).length > 0) await setImmediate();
}

function deleteMessageBatch(db: Database, conversationId: string): Promise<unknown[]> {
  const { id } = messages;
  const batch = db
    .select({ id })
    .from(messages)
    .where(eq(messages.conversationId, conversationId))
    .limit(BATCH_SIZE);
  return db.delete(messages).where(inArray(id, batch)).returning({ id });
}

/** One announcement leaves a row with every owner in its area. */
function deleteNoticeBatch(db: Database, actorId: string): Promise<unknown[]> {
  const { id } = notifications;
  const batch = db
    .select({ id })
    .from(notifications)
    .where(eq(notifications.actorId, actorId))
    .limit(BATCH_SIZE);
  return db.delete(notifications).where(inArray(id, batch)).returning({ id });
}

async function purgeAccount(db: Database, userId: string): Promise<void> {
  const threads = await db
    .select({ id: conversations.id })
    .from(conversations)
    .where(hasMember(userId));
  for (const { id } of threads) await inBatches(() => deleteMessageBatch(db, id));
  await inBatches(() => deleteNoticeBatch(db, userId));
  await db.delete(users).where(eq(users.id, userId));
}

/** Takes no user id, so that the job's own record holds nothing of the account either. */
export async function purgeAccounts(context: Context): Promise<void> {
  const { db } = context;
  const deleted = await db.select().from(users).where(isNotNull(users.deletedAt));
  // Not in the request, since an old account shares hundreds of walks and chats.
  for (const { id } of deleted) await signalAccountStatus(db, id, context.clock.now());
  for (const { id, deletedAt } of deleted) {
    // An earlier release may have deleted the account, and left its reports with no expiry.
    if (deletedAt) await startReportsExpiry(db, id, deletedAt);
    await purgeAccount(db, id);
  }
  await sweepExports(context);
  await sweepMedia(context);
}
