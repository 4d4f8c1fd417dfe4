import { setImmediate } from 'node:timers/promises';
import { eq, inArray, isNotNull, sql } from 'drizzle-orm';
import { hasMember } from '../../access/chat';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { users } from '../../db/schema/account/users';
import { conversations, messages } from '../../db/schema/chat';
import { notifications } from '../../db/schema/inbox';
import { reports } from '../../db/schema/safety';
import { sweepMedia } from '../photos/sweep';
import { sweepExports } from './exports';

const BATCH_SIZE = 500;

/** The embedded database blocks the event loop, so requests get a turn between batches. */
async function inBatches(deleteBatch: () => Promise<unknown[]>): Promise<void> {
  while ((await deleteBatch()).length > 0) await setImmediate();
}

function deleteMessageBatch(db: Database, conversationId: string): Promise<unknown[]> {
  return db.transaction(async (tx) => {
    const batch = await tx
      .select({ id: messages.id })
      .from(messages)
      .where(eq(messages.conversationId, conversationId))
      .limit(BATCH_SIZE);
    const ids = batch.map(({ id }) => id);
    await tx.delete(reports).where(inArray(reports.targetId, ids));
    await tx.delete(messages).where(inArray(messages.id, ids));
    return ids;
  });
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

  await db.transaction(async (tx) => {
    // A report names its target without a foreign key. Everything else follows the user's row.
    await tx.delete(reports).where(sql`${reports.targetId} in (
      select ${userId}::uuid
      union all select id from dogs where owner_id = ${userId}
      union all select id from walks where organizer_id = ${userId}
      union all select id from reviews where author_id = ${userId}
      union all select id from businesses where owner_id = ${userId}
      union all select reviews.id from reviews join businesses on businesses.id = business_id
        where owner_id = ${userId})`);
    await tx.delete(users).where(eq(users.id, userId));
  });
}

/** Takes no user id, so that the job's own record holds nothing of the account either. */
export async function purgeAccounts(context: Context): Promise<void> {
  const { db } = context;
  const deleted = await db.select({ id: users.id }).from(users).where(isNotNull(users.deletedAt));
  for (const { id } of deleted) await purgeAccount(db, id);
  await sweepExports(context);
  await sweepMedia(context);
}
