import { randomUUID } from 'node:crypto';
import type { Message } from '@dos/core/api/chat';
import type { Page, PageQuery } from '@dos/core/api/common';
import { Refusal } from '@dos/core/api/errors';
import type { MessageRead, MessageSend } from '@dos/core/api/socket';
import {
  and,
  between,
  desc,
  eq,
  exists,
  isNull,
  lt,
  lte,
  ne,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { z } from 'zod';
import { requireOtherMember } from '../../access/chat';
import { found } from '../../access/found';
import type { UserId } from '../../access/people';
import type { Viewer } from '../../access/viewer';
import type { Context } from '../../context';
import { isRepeatedCreate } from '../../db/client-ids';
import { onlyRow, prepared, type Database } from '../../db/database';
import { mapPage, readCursor, toPage } from '../../db/paging';
import { conversations, messages } from '../../db/schema/chat';
import { friendships } from '../../db/schema/friends';
import { notifications } from '../../db/schema/inbox';
import { sendSignal } from '../../realtime/signals';
import { notify } from '../inbox/notify';
import { setPhotos } from '../photos/attachments';
import { signPhotoUrl } from '../photos/uploads';
import { spend } from '../safety/caps/caps';

const PREVIEW_LENGTH = 140;
const HIGHEST_SEQ = 2 ** 31 - 1;
const seqKey = z.tuple([z.int32()]);

export function toMessage(context: Context, row: typeof messages.$inferSelect): Message {
  return {
    ...row,
    photoUrl: row.photoUrl && signPhotoUrl(context, row.photoUrl),
    sentAt: row.sentAt.toISOString(),
    readAt: row.readAt?.toISOString() ?? null,
  };
}

const messageById = prepared((db) =>
  db
    .select()
    .from(messages)
    .where(eq(messages.id, sql.placeholder('id')))
    .prepare('message_by_id'),
);

/** For the socket, which has already established who is entitled to it. */
export async function loadMessage(context: Context, id: string): Promise<Message> {
  return toMessage(context, found(await messageById(context.db).execute({ id }), 'message'));
}

export async function listMessages(
  context: Context,
  viewer: Viewer,
  conversationId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Message>> {
  await requireOtherMember(context.db, viewer.id, conversationId);
  const isOlder = cursor ? lt(messages.seq, readCursor(seqKey, cursor)[0]) : undefined;
  const rows = await context.db
    .select()
    .from(messages)
    .where(and(eq(messages.conversationId, conversationId), isOlder))
    .orderBy(desc(messages.seq))
    .limit(limit + 1);
  return mapPage(
    toPage(rows, limit, ({ seq }) => [seq]),
    (row) => toMessage(context, row),
  );
}

/** Holds the friendship until the transaction ends, so that no message lands after its end. */
async function requireOpen(tx: Database, conversationId: string): Promise<void> {
  const [friendship] = await tx
    .select({ id: friendships.id })
    .from(friendships)
    .where(and(eq(friendships.conversationId, conversationId), eq(friendships.status, 'accepted')))
    .for('share');
  if (!friendship) throw new Refusal('forbidden', 'This chat is closed. Only friends can write.');
}

function previewOf(text: string): string {
  const characters = [...(text || 'Sent a photo.')];
  const ellipsis = characters.length > PREVIEW_LENGTH ? '…' : '';
  return characters.slice(0, PREVIEW_LENGTH).join('') + ellipsis;
}

function isInboxItemOf(userId: UserId, conversationId: string | SQLWrapper): SQL | undefined {
  return and(eq(notifications.userId, userId), eq(notifications.subjectId, conversationId));
}

/** A new message is signalled to both members once it is committed. A repeat signals nothing. */
export async function sendMessage(
  context: Context,
  viewer: Viewer,
  { id = randomUUID(), conversationId, text, photoUrl }: MessageSend,
): Promise<{ id: string; isRepeat: boolean }> {
  const { db, clock } = context;
  const recipientId = await requireOtherMember(db, viewer.id, conversationId);
  return db.transaction(async (tx) => {
    const isOwn = sql`${messages.senderId} = ${viewer.id} and ${messages.conversationId} = ${conversationId}`;
    if (await isRepeatedCreate(tx, messages.id, id, isOwn)) return { id, isRepeat: true };
    await requireOpen(tx, conversationId);
    await spend(tx, context, ['messagesToOne', viewer.id, recipientId]);

    const sentAt = clock.now();
    const { seq } = onlyRow(
      await tx
        .update(conversations)
        .set({ lastSeq: sql`${conversations.lastSeq} + 1`, lastMessageAt: sentAt })
        .where(eq(conversations.id, conversationId))
        .returning({ seq: conversations.lastSeq }),
    );
    await tx
      .insert(messages)
      .values({ id, conversationId, seq, senderId: viewer.id, text, sentAt });
    if (photoUrl) await setPhotos(tx, viewer.id, { type: 'message', id }, [photoUrl]);
    const userIds = [viewer.id, recipientId];
    await sendSignal(tx, { kind: 'message', userIds, conversationId, messageId: id });

    await notify(tx, {
      recipients: [recipientId],
      topic: 'messages',
      title: viewer.displayName,
      body: previewOf(text),
      subject: { type: 'conversation', id: conversationId },
      actorId: viewer.id,
      at: sentAt,
    });
    return { id, isRepeat: false };
  });
}

/** One statement, so a message that arrives meanwhile stays unread, and so does its inbox item. */
const markRead = prepared((db) => {
  const conversationId = sql.placeholder('conversationId');
  const readerId = sql.placeholder('readerId');
  const seenSeq = sql.placeholder('seenSeq');
  const changes = { readAt: sql`${sql.placeholder('readAt')}` };
  const isThisChat = eq(conversations.id, conversationId);
  const hasSeenAll = exists(
    sql`(select from ${conversations} where ${isThisChat} and ${lte(conversations.lastSeq, seenSeq)})`,
  );
  const isNewlySeen = and(
    eq(messages.conversationId, conversationId),
    ne(messages.senderId, readerId),
    isNull(messages.readAt),
    between(messages.seq, sql.placeholder('fromSeq'), seenSeq),
  );
  return db
    .with(
      db.$with('read_messages').as(db.update(messages).set(changes).where(isNewlySeen)),
      db.$with('read_item').as(
        db
          .update(notifications)
          .set(changes)
          .where(and(isInboxItemOf(readerId, conversationId), hasSeenAll)),
      ),
    )
    .select({ lastSeq: conversations.lastSeq })
    .from(conversations)
    .where(isThisChat)
    .prepare('mark_messages_read');
});

export async function markMessagesRead(
  { db, clock }: Context,
  { id: readerId }: Viewer,
  { conversationId, fromSeq = 1, upToSeq: seenSeq = HIGHEST_SEQ }: MessageRead,
): Promise<void> {
  const senderId = await requireOtherMember(db, readerId, conversationId);
  const readAt = clock.now().toISOString();
  const { lastSeq } = found(
    await markRead(db).execute({ conversationId, readerId, fromSeq, seenSeq, readAt }),
    'chat',
  );
  const receipt = { conversationId, readerId, fromSeq, upToSeq: Math.min(seenSeq, lastSeq) };
  await sendSignal(db, { kind: 'message-read', userIds: [readerId, senderId], ...receipt });
}
