import type { Page, PageQuery, Person } from '@dos/core/api/common';
import { Refusal } from '@dos/core/api/errors';
import { and, desc, eq } from 'drizzle-orm';
import { isActive, personColumns } from '../../access/people';
import type { Viewer } from '../../access/viewer';
import type { Context } from '../../context';
import { pastTimeCursor, toPage } from '../../db/paging';
import { users } from '../../db/schema/account/users';
import { blocks } from '../../db/schema/safety';
import { endFriendship, lockPair } from '../friends/friendships';

export async function listBlocked(
  { db }: Context,
  viewer: Viewer,
  { cursor, limit }: PageQuery,
): Promise<Page<Person>> {
  const rows = await db
    .select({ ...personColumns, blockedAt: blocks.createdAt })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(
      and(
        eq(blocks.blockerId, viewer.id),
        isActive,
        pastTimeCursor(cursor, [blocks.createdAt, blocks.blockedId], 'desc'),
      ),
    )
    .orderBy(desc(blocks.createdAt), desc(blocks.blockedId))
    .limit(limit + 1);
  return toPage(rows, limit, (row) => [row.blockedAt, row.id]);
}

/** Answers the same for someone who is gone or has blocked the viewer, so it gives neither away. */
export async function blockUser(
  { db, clock }: Context,
  viewer: Viewer,
  userId: string,
): Promise<void> {
  if (userId === viewer.id) throw new Refusal('invalid', 'You cannot block yourself.');
  const now = clock.now();
  await db.transaction(async (tx) => {
    await lockPair(tx, viewer.id, userId);
    const [user] = await tx
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, userId))
      .for('key share');
    if (!user) return;
    await tx
      .insert(blocks)
      .values({ blockerId: viewer.id, blockedId: userId, createdAt: now })
      .onConflictDoNothing();
    await endFriendship(tx, viewer.id, userId, now);
  });
}

export async function unblockUser({ db }: Context, viewer: Viewer, userId: string): Promise<void> {
  await db.delete(blocks).where(and(eq(blocks.blockerId, viewer.id), eq(blocks.blockedId, userId)));
}
