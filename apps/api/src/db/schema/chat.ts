import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { userRef } from './account/users';
import { instant, primaryId } from './columns';

export const conversations = pgTable(
  'conversations',
  {
    id: primaryId(),
    /** The member whose id sorts first. */
    firstUserId: userRef().notNull(),
    secondUserId: userRef().notNull(),
    lastSeq: integer().notNull().default(0),
    lastMessageAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.firstUserId, table.secondUserId),
    index().on(table.secondUserId),
    check('conversations_members_sorted', sql`${table.firstUserId} < ${table.secondUserId}`),
  ],
);

export const messages = pgTable(
  'messages',
  {
    id: primaryId(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id, { onDelete: 'cascade' }),
    /** Counts up from 1 within the conversation, in commit order. */
    seq: integer().notNull(),
    senderId: userRef().notNull(),
    text: text().notNull(),
    photoUrl: text(),
    sentAt: instant().notNull(),
    readAt: instant(),
  },
  (table) => [
    uniqueIndex().on(table.conversationId, table.seq),
    index().on(table.senderId),
    index('messages_unread_index')
      .on(table.conversationId, table.senderId)
      .where(sql`${table.readAt} is null`),
  ],
);
