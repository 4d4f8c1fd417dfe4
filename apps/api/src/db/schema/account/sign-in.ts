import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../columns';
import { userRef } from './users';

export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    userId: userRef().notNull(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    createdAt: instant().notNull(),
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
    wrongAttempts: integer().notNull().default(0),
    lockedUntil: instant(),
  },
  (table) => [index().on(table.sentAt)],
);

/** Recent texts, for the caps. Each is counted under several keys, which are hashes. */
export const sentTexts = pgTable(
  'sent_texts',
  { id: primaryId(), capKey: text().notNull(), sentAt: instant().notNull() },
  (table) => [index().on(table.capKey, table.sentAt), index().on(table.sentAt)],
);

/** Lets a phone learn, however late, that its account was deleted. Nothing here leads to anyone. */
export const deletedSessions = pgTable('deleted_sessions', { tokenHash: text().primaryKey() });
