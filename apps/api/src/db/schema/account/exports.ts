import { index, pgTable } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../columns';
import { userRef } from './users';

export const dataExports = pgTable(
  'data_exports',
  {
    id: primaryId(),
    userId: userRef().notNull(),
    requestedAt: instant().notNull(),
    readyAt: instant(),
    expiresAt: instant(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
);
