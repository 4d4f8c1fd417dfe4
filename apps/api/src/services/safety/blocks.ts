import type { Page, PageQuery } from '@dos/core/api/common';
import { Refusal } from '@dos/core/api/errors';
import { DELETED_ACCOUNT, type BlockedPerson } from '@dos/core/api/safety';
import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import { isActive } from '../../access/people';
import type { Viewer } from '../../access/viewer';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { pastTimeCursor, toPage } from '../../db/paging';
import { users } from '../../db/schema/account/users';
import { blocks, formerAccounts, keptBlocks } from '../../db/schema/safety';
import { endFriendship, lockPair } from '../friends/friendships';
import { dropFromEachOthersWalks } from '../walks/removal';
import { settleInheritedBlocks } from './former-accounts';

const isOwnBlockOf = (viewer: Viewer): ReturnType<typeof and> =>
  and(eq(blocks.blockerId, viewer.id), eq(blocks.isInherited, false));

export async function listBlocked(
  { db }: Context,
  viewer: Viewer,
  { cursor, limit }: PageQuery,
): Promise<Page<BlockedPerson>> {
  const blocked = db
    .select({ id: blocks.blockedId, at: blocks.createdAt })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(and(isOwnBlockOf(viewer), isActive))
    .unionAll(
      db
        .select({ id: keptBlocks.formerId, at: keptBlocks.createdAt })
        .from(keptBlocks)
        .where(eq(keptBlocks.blockerId, viewer.id)),
    )
    .as('blocked');
  const rows = await db
    .select({
      id: blocked.id,
      displayName: sql<string>`coalesce(${users.displayName}, ${DELETED_ACCOUNT})`,
      avatarUrl: users.avatarUrl,
      isDeleted: sql<boolean>`${users.id} is null`,
      blockedAt: blocked.at,
    })
    .from(blocked)
    .leftJoin(users, and(eq(users.id, blocked.id), isActive))
    .where(pastTimeCursor(cursor, [blocked.at, blocked.id], 'desc'))
    .orderBy(desc(blocked.at), desc(blocked.id))
    .limit(limit + 1);
  return toPage(rows, limit, (row) => [row.blockedAt, row.id]);
}

/** Holds a former account, so that its number's next sign-in waits, and settles its successor. */
async function changeKeptBlock(
  tx: Database,
  formerId: string,
  change: () => Promise<unknown>,
): Promise<void> {
  const [former] = await tx
    .select({ successorId: formerAccounts.successorId })
    .from(formerAccounts)
    .where(eq(formerAccounts.id, formerId))
    .for('no key update');
  if (!former) return;
  await change();
  if (former.successorId) await settleInheritedBlocks(tx, former.successorId);
}

/** Answers the same for someone who is gone or has blocked the viewer, so it gives neither away. */
export async function blockUser(
  { db, clock }: Context,
  viewer: Viewer,
  userId: string,
): Promise<void> {
  if (userId === viewer.id) throw new Refusal('invalid', 'You cannot block yourself.');
  const block = { blockerId: viewer.id, createdAt: clock.now() };
  await db.transaction(async (tx) => {
    await lockPair(tx, viewer.id, userId);
    // Takes turns with their deletion, which keeps only the blocks that it finds.
    const [user] = await tx
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, userId), isNull(users.deletedAt)))
      .for('share');
    if (!user) {
      return changeKeptBlock(tx, userId, () =>
        tx.execute(sql`
          insert into kept_blocks (blocker_id, former_id, created_at)
          select ${viewer.id}, id, ${block.createdAt.toISOString()} from former_accounts
          where id = ${userId} and exists (
            select from reports where author_id = ${userId} and reporter_id = ${viewer.id})
          on conflict do nothing`),
      );
    }
    await tx
      .insert(blocks)
      .values({ ...block, blockedId: userId })
      .onConflictDoUpdate({
        target: [blocks.blockerId, blocks.blockedId],
        set: { ...block, isInherited: false },
        setWhere: eq(blocks.isInherited, true),
      });
    await endFriendship(tx, viewer.id, userId, block.createdAt);
    await dropFromEachOthersWalks(tx, viewer.id, userId, block.createdAt);
  });
}

export function unblockUser({ db, clock }: Context, viewer: Viewer, userId: string): Promise<void> {
  return db.transaction(async (tx) => {
    const undone = await tx
      .delete(blocks)
      .where(and(isOwnBlockOf(viewer), eq(blocks.blockedId, userId)))
      .returning();
    if (undone.length > 0) {
      await settleInheritedBlocks(tx, userId);
      // Again, for a join that crossed the block, and for blocks that earlier releases made.
      await dropFromEachOthersWalks(tx, viewer.id, userId, clock.now());
    }
    const isKept = and(eq(keptBlocks.blockerId, viewer.id), eq(keptBlocks.formerId, userId));
    await changeKeptBlock(tx, userId, () => tx.delete(keptBlocks).where(isKept));
  });
}
