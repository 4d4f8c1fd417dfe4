import { randomUUID } from 'node:crypto';
import type { Message } from '@dos/core/api/chat';
import type { Page, PageQuery } from '@dos/core/api/common';
import { Refusal } from '@dos/core/api/errors';
import type { MessageRead, MessageSend } from '@dos/core/api/socket';
import { and, desc, eq, isNull, lt, lte, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { requireOtherMember } from '../access/conversations';
import { found } from '../access/found';
import type { Viewer } from '../access/viewer';
import type { Context } from '../context';
import { isRepeatedCreate } from '../db/client-ids';
import { onlyRow, prepared, type Database } from '../db/database';
import { mapPage, readCursor, toPage } from '../db/paging';
import { conversations, messages } from '../db/schema/chat';
import { friendships } from '../db/schema/friendships';
import { notifications } from '../db/schema/notifications';
import { sendSignal } from '../realtime/signals';
import { signPhotoUrl } from './media';
import { notify } from './notify';
import { setPhotos } from './photos';

const PREVIEW_LENGTH = 140;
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

function isInboxItemOf(userId: string, conversationId: string): SQL | undefined {
  return and(eq(notifications.userId, userId), eq(notifications.subjectId, conversationId));
}

/** A new message is signalled to both members once it is committed. A repeat signals nothing. */
export function sendMessage(
  { db, clock }: Context,
  viewer: Viewer,
  { id = randomUUID(), conversationId, text, photoUrl }: MessageSend,
): Promise<{ id: string; isRepeat: boolean }> {
  return db.transaction(async (tx) => {
    const recipientId = await requireOtherMember(tx, viewer.id, conversationId);
    const isOwn = sql`${messages.senderId} = ${viewer.id} and ${messages.conversationId} = ${conversationId}`;
    if (await isRepeatedCreate(tx, messages.id, id, isOwn)) return { id, isRepeat: true };
    await requireOpen(tx, conversationId);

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

    // A chat has one inbox item, its latest, so that it cannot bury everything else.
    await tx.delete(notifications).where(isInboxItemOf(recipientId, conversationId));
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

export function markMessagesRead(
  { db, clock }: Context,
  viewer: Viewer,
  { conversationId, upToSeq: seenSeq = Infinity }: MessageRead,
): Promise<void> {
  const readAt = clock.now();
  return db.transaction(async (tx) => {
    const senderId = await requireOtherMember(tx, viewer.id, conversationId);
    const { lastSeq } = onlyRow(
      await tx
        .select({ lastSeq: conversations.lastSeq })
        .from(conversations)
        .where(eq(conversations.id, conversationId))
        .for('no key update'),
    );
    const upToSeq = Math.min(seenSeq, lastSeq);
    await tx
      .update(messages)
      .set({ readAt })
      .where(
        and(
          eq(messages.conversationId, conversationId),
          eq(messages.senderId, senderId),
          isNull(messages.readAt),
          lte(messages.seq, upToSeq),
        ),
      );
    if (upToSeq === lastSeq) {
      await tx
        .update(notifications)
        .set({ readAt })
        .where(isInboxItemOf(viewer.id, conversationId));
    }
    const receipt = { conversationId, readerId: viewer.id, upToSeq };
    await sendSignal(tx, { kind: 'message-read', userIds: [viewer.id, senderId], ...receipt });
  });
}
