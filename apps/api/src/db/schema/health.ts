import { HEALTH_TYPES } from '@dos/core/api/health';
import { date, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './account/users';
import { instant, primaryId } from './columns';
import { dogRef } from './dogs';

export const healthEntries = pgTable(
  'health_entries',
  {
    id: primaryId(),
    dogId: dogRef().notNull(),
    type: text({ enum: HEALTH_TYPES }).notNull(),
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
  (table) => [index().on(table.dogId, table.createdAt, table.id), index().on(table.createdBy)],
);

/** The ids of entries and edits that must never be applied again, however late a repeat arrives. */
export const spentHealthIds = pgTable(
  'spent_health_ids',
  { dogId: dogRef().notNull(), id: uuid().notNull() },
  (table) => [primaryKey({ name: 'spent_health_ids_pkey', columns: [table.dogId, table.id] })],
);
