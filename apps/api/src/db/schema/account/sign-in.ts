import { index, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../columns';
import { userRef } from './users';

export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    userId: userRef().notNull(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    createdAt: instant().notNull(),
    /** To the hour. The default starts the count for sessions from before it was kept. */
    lastUsedAt: instant().notNull().defaultNow(),
  },
  (table) => [index().on(table.userId)],
);

/** One row for each number that is signing in. */
export const signIns = pgTable(
  'sign_ins',
  {
    phoneHash: text().primaryKey(),
    codeHash: text(),
    sentAt: instant().notNull(),
    /** They work too, while it is not known that a newer one was sent. */
    earlierCodes: jsonb().$type<{ hash: string; sentAt: string }[]>().notNull().default([]),
    wrongAttempts: integer().notNull().default(0),
    lockedUntil: instant(),
  },
  (table) => [index().on(table.sentAt)],
);

/** Lets a phone learn, however late, that its account was deleted. Nothing here leads to anyone. */
export const deletedSessions = pgTable('deleted_sessions', { tokenHash: text().primaryKey() });
