import { createHmac, randomBytes } from 'node:crypto';
import { limits } from '@dos/core/limits';
import { subDays } from 'date-fns/subDays';
import { and, eq, gt, isNotNull, isNull, lte, notExists, sql, type SQL } from 'drizzle-orm';
import { holds } from '../../access/people';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { lock } from '../../db/locks';
import type { users } from '../../db/schema/account/users';
import { blocks, formerAccounts, keptBlocks, numberKey, reports } from '../../db/schema/safety';

// Blocks, reports and suspensions outlast an account, and pass to its number's next one.

type Leaver = Pick<typeof users.$inferSelect, 'id' | 'suspendedAt'> & { phone: string };

function hashNumber(key: string, phone: string): string {
  return createHmac('sha256', key).update(phone).digest('base64url');
}

/** Made only when it is first needed, because a backup is restored into a database with no rows. */
async function holdKey(tx: Database): Promise<string> {
  await lock(tx, 'number-key');
  const [stored] = await tx.select().from(numberKey);
  if (stored) return stored.value;
  const value = randomBytes(32).toString('hex');
  await tx.insert(numberKey).values({ value });
  return value;
}

/** Call it as the account is deleted. Of an account with nothing against it, nothing is kept. */
export async function keepFormerAccount(tx: Database, leaver: Leaver, now: Date): Promise<void> {
  const { id, phone, suspendedAt } = leaver;
  const isBlockOnLeaver = and(eq(blocks.blockedId, id), eq(blocks.isInherited, false));
  const isPredecessor = eq(formerAccounts.successorId, id);
  const hasAnythingAgainst = sql`(exists (select from ${blocks} where ${isBlockOnLeaver})
    or exists (select from ${reports} where ${eq(reports.authorId, id)})
    or exists (select from ${formerAccounts} where ${isPredecessor}))`;
  if (!suspendedAt && !(await holds(tx, hasAnythingAgainst))) return;

  const kept = { numberHash: hashNumber(await holdKey(tx), phone), deletedAt: now };
  await tx
    .update(formerAccounts)
    .set({ ...kept, successorId: null })
    .where(isPredecessor);
  await tx.insert(formerAccounts).values({ ...kept, id, suspendedAt });
  const { blockerId, blockedId: formerId, createdAt } = blocks;
  await tx
    .insert(keptBlocks)
    .select(tx.select({ blockerId, formerId, createdAt }).from(blocks).where(isBlockOnLeaver));
}

/** A condition on `formerAccounts`: those that had this number within the year. */
async function hadNumber(tx: Database, phone: string, now: Date): Promise<SQL | undefined> {
  const [key] = await tx.select().from(numberKey);
  if (!key) return sql`false`;
  return and(
    eq(formerAccounts.numberHash, hashNumber(key.value, phone)),
    gt(formerAccounts.deletedAt, subDays(now, limits.numberHashDays)),
  );
}

/** Makes the inherited blocks on a user match the kept blocks on their former accounts. */
export async function settleInheritedBlocks(tx: Database, userId: string): Promise<void> {
  await tx.delete(blocks).where(and(eq(blocks.blockedId, userId), blocks.isInherited));
  await tx.execute(sql`
    insert into blocks (blocker_id, blocked_id, created_at, is_inherited)
    select blocker_id, successor_id, created_at, true
    from kept_blocks join former_accounts on id = former_id where successor_id = ${userId}
    on conflict do nothing`);
}

/** Hands a new account what its number's former ones left. Says whether one is suspended. */
export async function succeedFormerAccounts(
  tx: Database,
  { id, phone }: { id: string; phone: string },
  now: Date,
): Promise<{ isSuspended: boolean }> {
  const former = await tx
    .update(formerAccounts)
    .set({ successorId: id, numberHash: null })
    .where(await hadNumber(tx, phone, now))
    .returning({ suspendedAt: formerAccounts.suspendedAt });
  if (former.length > 0) await settleInheritedBlocks(tx, id);
  return { isSuspended: former.some(({ suspendedAt }) => suspendedAt) };
}

/**
 * A hash goes after its year, or once nothing needs it. A kept block stays in its maker's list all
 * the same, since its going would tell them that the number has no new account.
 */
export async function forgetFormerAccounts({ db, clock }: Context): Promise<void> {
  const { id, deletedAt, numberHash, suspendedAt } = formerAccounts;
  const isOld = lte(deletedAt, subDays(clock.now(), limits.numberHashDays));
  await db
    .update(formerAccounts)
    .set({ numberHash: null, suspendedAt: null })
    .where(and(isOld, isNotNull(numberHash)));
  await db
    .delete(formerAccounts)
    .where(
      and(
        isNull(suspendedAt),
        notExists(db.select().from(keptBlocks).where(eq(keptBlocks.formerId, id))),
        notExists(db.select().from(reports).where(eq(reports.authorId, id))),
      ),
    );
}
