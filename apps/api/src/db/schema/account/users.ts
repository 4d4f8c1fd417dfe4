import type { NotificationTopic } from '@dos/core/api/inbox';
import { sql } from 'drizzle-orm';
import { doublePrecision, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId, textList } from '../columns';

export const users = pgTable(
  'users',
  {
    id: primaryId(),
    /** E.164. Deleting the account clears it, which frees the number. */
    phone: text().unique(),
    displayName: text().notNull().default(''),
    avatarUrl: text(),
    approxLat: doublePrecision(),
    approxLng: doublePrecision(),
    cell: integer(),
    areaName: text(),
    offsetLat: doublePrecision().notNull(),
    offsetLng: doublePrecision().notNull(),
    mutedTopics: textList<NotificationTopic>(),
    createdAt: instant().notNull(),
    suspendedAt: instant(),
    deletedAt: instant(),
  },
  (table) => [
    index().on(table.cell),
    index()
      .on(table.deletedAt)
      .where(sql`${table.deletedAt} is not null`),
  ],
);

export const userRef = () => uuid().references(() => users.id, { onDelete: 'cascade' });
