import { REQUEST_REASONS } from '@dos/core/friends/reasons';
import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { userRef } from './account/users';
import { conversations } from './chat';
import { instant, primaryId } from './columns';
import { dogs } from './dogs';

/** At most one row for a pair of users, whichever of them asked. */
export const friendships = pgTable(
  'friendships',
  {
    id: primaryId(),
    fromUserId: userRef().notNull(),
    toUserId: userRef().notNull(),
    viaDogId: uuid().references(() => dogs.id, { onDelete: 'set null' }),
    fromDogId: uuid().references(() => dogs.id, { onDelete: 'set null' }),
    reason: text({ enum: REQUEST_REASONS }),
    status: text({ enum: ['pending', 'accepted', 'declined', 'cancelled'] }).notNull(),
    conversationId: uuid().references(() => conversations.id, { onDelete: 'set null' }),
    updatedAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('friendships_pair_index').on(
      sql`least(${table.fromUserId}, ${table.toUserId})`,
      sql`greatest(${table.fromUserId}, ${table.toUserId})`,
    ),
    index().on(table.fromUserId, table.status),
    index().on(table.toUserId, table.status),
    index().on(table.viaDogId),
    index().on(table.fromDogId),
    index().on(table.conversationId),
  ],
);
