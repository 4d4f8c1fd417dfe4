import type { NotificationTopic } from '@dos/core/api/inbox';
import { sql } from 'drizzle-orm';
import { date, doublePrecision, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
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
    /** Where the user's Nearby looks, if not at home. */
    visitingCell: integer(),
    visitingAreaName: text(),
    offsetLat: doublePrecision().notNull(),
    offsetLng: doublePrecision().notNull(),
    mutedTopics: textList<NotificationTopic>(),
    /** Dogs added near home after this are news. Null unless the user has asked for it. */
    newDogsSince: instant(),
    /** Outlasts the switch, so that turning it off and on brings no second item that day. */
    newDogsToldAt: instant(),
    createdAt: instant().notNull(),
    /** In UTC. It takes an unused account's dogs out of Nearby, and is never sent to others. */
    lastUsedOn: date()
      .notNull()
      .default(sql`(now() at time zone 'utc')::date`),
    suspendedAt: instant(),
    deletedAt: instant(),
  },
  (table) => [
    index().on(table.cell),
    index()
      .on(table.newDogsSince)
      .where(sql`${table.newDogsSince} is not null`),
    index()
      .on(table.deletedAt)
      .where(sql`${table.deletedAt} is not null`),
  ],
);

export const userRef = () => uuid().references(() => users.id, { onDelete: 'cascade' });
