import type { Conversation } from '@dos/core/api/chat';
import type { Page, PageQuery } from '@dos/core/api/common';
import { and, desc, eq, exists, gt, or, sql, type SQL } from 'drizzle-orm';
import { isReadableBy, otherMemberOf } from '../../access/chat';
import { found } from '../../access/found';
import { personColumns } from '../../access/people';
import type { Viewer } from '../../access/viewer';
import type { Context } from '../../context';
import { pastTimeCursor, toPage } from '../../db/paging';
import { users } from '../../db/schema/account/users';
import { conversations, messages } from '../../db/schema/chat';
import { toMessage } from './messages';

const activeAt = sql`coalesce(${conversations.lastMessageAt}, ${conversations.createdAt})`;

const isOpen = exists(sql`(
  select from friendships friend
  where friend.conversation_id = ${conversations.id} and friend.status = 'accepted')`);

async function selectConversations(
  context: Context,
  viewerId: string,
  where: SQL | undefined,
  limit: number,
): Promise<(Conversation & { activeAt: Date })[]> {
  const rows = await context.db
    .select({
      conversation: conversations,
      person: personColumns,
      lastMessage: messages,
      isOpen: sql<boolean>`${isOpen}`,
      unreadCount: sql<number>`(
        select count(*)::int from messages unread
        where unread.conversation_id = ${conversations.id} and unread.sender_id = ${users.id}
          and unread.read_at is null)`,
    })
    .from(conversations)
    .innerJoin(users, eq(users.id, otherMemberOf(viewerId)))
    .leftJoin(
      messages,
      and(eq(messages.conversationId, conversations.id), eq(messages.seq, conversations.lastSeq)),
    )
    .where(and(isReadableBy(viewerId), where))
    .orderBy(desc(activeAt), desc(conversations.id))
    .limit(limit);
  return rows.map(({ conversation, lastMessage, ...rest }) => ({
    ...rest,
    id: conversation.id,
    memberIds: [conversation.firstUserId, conversation.secondUserId],
    lastMessageAt: conversation.lastMessageAt?.toISOString() ?? null,
    lastMessage: lastMessage && toMessage(context, lastMessage),
    activeAt: conversation.lastMessageAt ?? conversation.createdAt,
  }));
}

export async function listConversations(
  context: Context,
  viewer: Viewer,
  { cursor, limit }: PageQuery,
): Promise<Page<Conversation>> {
  const where = and(
    or(gt(conversations.lastSeq, 0), isOpen),
    pastTimeCursor(cursor, [activeAt, conversations.id], 'desc'),
  );
  const rows = await selectConversations(context, viewer.id, where, limit + 1);
  return toPage(rows, limit, (row) => [row.activeAt, row.id]);
}

export async function readConversation(
  context: Context,
  viewer: Viewer,
  id: string,
): Promise<Conversation> {
  return found(await selectConversations(context, viewer.id, eq(conversations.id, id), 1), 'chat');
}
