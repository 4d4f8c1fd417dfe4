import { randomUUID } from 'node:crypto';
import type { Page, PageQuery } from '@dos/core/api/common';
import type { ClosedChat, NewReport } from '@dos/core/api/safety';
import { and, desc, eq, gt, isNull, not, sql } from 'drizzle-orm';
import { hasMember, isReadableBy, otherMemberOf } from '../../access/chat';
import { notFound } from '../../access/found';
import { hasNotBlocked, holds } from '../../access/people';
import { isReportableBy } from '../../access/safety';
import type { Viewer } from '../../access/viewer';
import type { Context } from '../../context';
import { isRepeatedCreate } from '../../db/client-ids';
import { onlyRow, type Database } from '../../db/database';
import { pastTimeCursor, toPage } from '../../db/paging';
import { users } from '../../db/schema/account/users';
import { conversations } from '../../db/schema/chat';
import { reports } from '../../db/schema/safety';
import { spend } from './caps/caps';
import { keepCopy, startReportsExpiry } from './report-copies';

/** Takes turns with the author's deletion, so that no report misses its expiry. */
async function expireIfAuthorIsGone(tx: Database, reportId: string, now: Date): Promise<void> {
  const { authorId } = onlyRow(await tx.select().from(reports).where(eq(reports.id, reportId)));
  if (!authorId) return;
  const [author] = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, authorId), isNull(users.deletedAt)))
    .for('share');
  if (!author) await startReportsExpiry(tx, authorId, now);
}

export function fileReport(
  context: Context,
  viewer: Viewer,
  { id = randomUUID(), ...fields }: NewReport,
): Promise<void> {
  const { targetType, targetId } = fields;
  const now = context.clock.now();
  return context.db.transaction(async (tx) => {
    if (await isRepeatedCreate(tx, reports.id, id, eq(reports.reporterId, viewer.id))) {
      // The user may have added to it before retrying.
      await tx.update(reports).set({ reason: fields.reason }).where(eq(reports.id, id));
      return;
    }
    await spend(tx, context, ['reports', viewer.id]);
    if (!(await holds(tx, isReportableBy(viewer, targetType, targetId, now))))
      throw notFound(targetType);
    const report = { ...fields, id, reporterId: viewer.id, createdAt: now };
    await tx.insert(reports).values(report);
    await keepCopy(tx, report);
    await expireIfAuthorIsGone(tx, id, now);
  });
}

/** Chats that the other side has closed, so that blocking first is no way to escape a report. */
export async function listClosedChats(
  { db }: Context,
  viewer: Viewer,
  { cursor, limit }: PageQuery,
): Promise<Page<ClosedChat>> {
  const { id, lastMessageAt } = conversations;
  const rows = await db
    .select({ id, lastMessageAt: sql<string>`to_json(${lastMessageAt})` })
    .from(conversations)
    .where(
      and(
        hasMember(viewer.id),
        gt(conversations.lastSeq, 0),
        not(isReadableBy(viewer.id)),
        hasNotBlocked(viewer.id, otherMemberOf(viewer.id)),
        pastTimeCursor(cursor, [lastMessageAt, id], 'desc'),
      ),
    )
    .orderBy(desc(lastMessageAt), desc(id))
    .limit(limit + 1);
  const chats = rows.map((row) => ({
    ...row,
    lastMessageAt: new Date(row.lastMessageAt).toISOString(),
  }));
  return toPage(chats, limit, (chat) => [chat.lastMessageAt, chat.id]);
}
