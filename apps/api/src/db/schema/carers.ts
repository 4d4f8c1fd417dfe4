import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { userRef } from './account/users';
import { instant, primaryId } from './columns';
import { dogRef } from './dogs';

/** Co-carers and their invites. The owner is `dogs.ownerId` and has no row here. */
export const carers = pgTable(
  'carers',
  {
    id: primaryId(),
    dogId: dogRef().notNull(),
    /** Set on acceptance. */
    userId: userRef(),
    invitedPhone: text().notNull(),
    status: text({ enum: ['pending', 'active', 'revoked', 'declined'] }).notNull(),
    invitedAt: instant().notNull(),
  },
  (table) => [index().on(table.dogId), index().on(table.userId), index().on(table.invitedPhone)],
);
