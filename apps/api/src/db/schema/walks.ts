import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { userRef } from './account/users';
import { instant, primaryId } from './columns';
import { dogRef } from './dogs';

/** A walk's status follows from `cancelledAt` and the clock. */
export const walks = pgTable(
  'walks',
  {
    id: primaryId(),
    organizerId: userRef().notNull(),
    title: text().notNull(),
    startAt: instant().notNull(),
    durationMin: integer().notNull(),
    areaLat: doublePrecision().notNull(),
    areaLng: doublePrecision().notNull(),
    areaLabel: text().notNull(),
    /** The nearest town, which stands in for the label until someone joins. */
    areaName: text().notNull(),
    cell: integer().notNull(),
    isOpen: boolean().notNull(),
    createdAt: instant().notNull(),
    cancelledAt: instant(),
  },
  (table) => [index().on(table.organizerId), index().on(table.cell, table.startAt)],
);

export const walkParticipants = pgTable(
  'walk_participants',
  {
    walkId: uuid()
      .notNull()
      .references(() => walks.id, { onDelete: 'cascade' }),
    userId: userRef().notNull(),
    status: text({ enum: ['invited', 'going', 'left'] }).notNull(),
    /** With `left`: they did not choose to, and cannot come back. */
    isRemoved: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ name: 'walk_participants_pkey', columns: [table.walkId, table.userId] }),
    index().on(table.userId),
  ],
);

/** The dogs that each participant brings. */
export const walkCompanions = pgTable(
  'walk_companions',
  {
    walkId: uuid()
      .notNull()
      .references(() => walks.id, { onDelete: 'cascade' }),
    userId: userRef().notNull(),
    dogId: dogRef().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'walk_companions_pkey',
      columns: [table.walkId, table.userId, table.dogId],
    }),
    index().on(table.userId),
    index().on(table.dogId),
  ],
);
