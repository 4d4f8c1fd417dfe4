import { REPORT_TARGETS } from '@dos/core/api/safety';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from './columns';
import { userRef } from './users';

export const blocks = pgTable(
  'blocks',
  {
    blockerId: userRef().notNull(),
    blockedId: userRef().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ name: 'blocks_pkey', columns: [table.blockerId, table.blockedId] }),
    index().on(table.blockedId, table.blockerId),
  ],
);

export const reports = pgTable(
  'reports',
  {
    id: primaryId(),
    reporterId: userRef().notNull(),
    targetType: text({ enum: REPORT_TARGETS }).notNull(),
    targetId: uuid().notNull(),
    reason: text().notNull(),
    createdAt: instant().notNull(),
    resolvedAt: instant(),
  },
  (table) => [index().on(table.reporterId), index().on(table.targetId)],
);
