import { date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from './columns';
import { dogRef } from './dogs';
import { users } from './users';

export const healthEntries = pgTable(
  'health_entries',
  {
    id: primaryId(),
    dogId: dogRef().notNull(),
    type: text({ enum: ['vaccination', 'deworming', 'visit', 'insurance'] }).notNull(),
    date: date().notNull(),
    title: text().notNull(),
    product: text(),
    nextDueDate: date(),
    vet: text(),
    policyNo: text(),
    insurer: text(),
    validUntil: date(),
    notes: text(),
    /** An entry outlives its author's account. */
    createdBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.dogId, table.date, table.id), index().on(table.createdBy)],
);
