import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { userRef } from './account/users';
import { instant } from './columns';

/** What became of each write that carried a ticket. A refused one leaves no row. */
export const saveTickets = pgTable(
  'save_tickets',
  {
    userId: userRef().notNull(),
    id: uuid().notNull(),
    status: text({ enum: ['running', 'saved', 'missed'] }).notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ name: 'save_tickets_pkey', columns: [table.userId, table.id] }),
    index().on(table.createdAt),
  ],
);
