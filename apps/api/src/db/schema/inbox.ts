import { INBOX_TOPICS, NOTIFICATION_SUBJECTS } from '@dos/core/api/inbox';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { sessions } from './account/sign-in';
import { userRef } from './account/users';
import { instant, primaryId } from './columns';

export const notifications = pgTable(
  'notifications',
  {
    id: primaryId(),
    /** Shared by every recipient's row for one event. */
    eventId: uuid().notNull(),
    userId: userRef().notNull(),
    /** Who caused it. Their name or words may be in the text, so it goes with their account. */
    actorId: userRef(),
    topic: text({ enum: INBOX_TOPICS }).notNull(),
    title: text().notNull(),
    body: text().notNull(),
    subjectType: text({ enum: NOTIFICATION_SUBJECTS }).notNull(),
    subjectId: uuid().notNull(),
    createdAt: instant().notNull(),
    readAt: instant(),
  },
  (table) => [
    uniqueIndex().on(table.eventId, table.userId),
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.actorId),
    index().on(table.userId, table.subjectId),
    index('notifications_unread_index')
      .on(table.userId)
      .where(sql`${table.readAt} is null`),
  ],
);

/** A push registration. It ends with the session that made it. */
export const devices = pgTable('devices', {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  platform: text({ enum: ['ios', 'android', 'web'] }).notNull(),
  token: text().notNull(),
  registeredAt: instant().notNull(),
});
