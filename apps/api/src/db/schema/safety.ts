import { REPORT_TARGETS } from '@dos/core/api/safety';
import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { userRef, users } from './account/users';
import { instant, primaryId } from './columns';

export const blocks = pgTable(
  'blocks',
  {
    blockerId: userRef().notNull(),
    blockedId: userRef().notNull(),
    createdAt: instant().notNull(),
    /** It follows from a kept block, so the blocker must not learn of it. */
    isInherited: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ name: 'blocks_pkey', columns: [table.blockerId, table.blockedId] }),
    index().on(table.blockedId, table.blockerId),
  ],
);

/** Deleted accounts that were blocked, reported or suspended, under the id that they had. */
export const formerAccounts = pgTable(
  'former_accounts',
  {
    id: uuid().primaryKey(),
    /** Null after a year, and while the number has a new account. */
    numberHash: text(),
    /** When the number last lost its account. */
    deletedAt: instant().notNull(),
    suspendedAt: instant(),
    successorId: uuid().references(() => users.id, { onDelete: 'set null' }),
  },
  (table) => [index().on(table.numberHash), index().on(table.successorId)],
);

/** Blocks on deleted accounts. */
export const keptBlocks = pgTable(
  'kept_blocks',
  {
    blockerId: userRef().notNull(),
    formerId: uuid()
      .notNull()
      .references(() => formerAccounts.id, { onDelete: 'cascade' }),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ name: 'kept_blocks_pkey', columns: [table.blockerId, table.formerId] }),
    index().on(table.formerId),
  ],
);

/** The one key behind `numberHash`. Unlike the server's secret, it goes into backups. */
export const numberKey = pgTable('number_key', { value: text().primaryKey() });

/** A profile, a listing or one message, as it stood when it was reported. */
export interface CopiedItem {
  authorId: string;
  words: string[];
  photoUrls: string[];
  /** For a message. */
  sentAt?: string;
}

export const reports = pgTable(
  'reports',
  {
    id: primaryId(),
    reporterId: uuid().references(() => users.id, { onDelete: 'set null' }),
    targetType: text({ enum: REPORT_TARGETS }).notNull(),
    targetId: uuid().notNull(),
    reason: text().notNull(),
    /** Whom it is about: a user or a former account. */
    authorId: uuid(),
    /** Null for a report from before copies were kept, until one is made. */
    copy: jsonb().$type<CopiedItem[]>(),
    createdAt: instant().notNull(),
    resolvedAt: instant(),
    /** Set when the author or the reporter deletes their account. */
    expiresAt: instant(),
  },
  (table) => [
    index().on(table.reporterId),
    index().on(table.targetId),
    index().on(table.authorId),
    index('reports_uncopied_index')
      .on(table.id)
      .where(sql`${table.copy} is null`),
  ],
);

/** Each recent use of a cap. The key is a hash of the cap's name and of whom it counts for. */
export const capUses = pgTable(
  'cap_uses',
  { id: primaryId(), capKey: text().notNull(), liftsAt: instant().notNull() },
  (table) => [index().on(table.capKey, table.liftsAt), index().on(table.liftsAt)],
);
