import { REPORT_TARGETS } from '@dos/core/api/safety';
import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { userRef } from './account/users';
import { instant, primaryId } from './columns';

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
