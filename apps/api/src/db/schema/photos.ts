import { sql } from 'drizzle-orm';
import { boolean, check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { userRef, users } from './account/users';
import { businessRef } from './businesses';
import { messages } from './chat';
import { instant, primaryId } from './columns';
import { dogRef } from './dogs';
import { reports } from './safety';

export const media = pgTable(
  'media',
  {
    id: primaryId(),
    /** The row outlives the account, so that the sweep can still find the files. */
    uploaderId: uuid().references(() => users.id, { onDelete: 'set null' }),
    thumbhash: text().notNull(),
    wasAttached: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.uploaderId)],
);

/** Where each photo is shown. Deleting the record deletes the use, and an unused photo is swept. */
export const mediaUses = pgTable(
  'media_uses',
  {
    id: primaryId(),
    mediaId: uuid()
      .notNull()
      .references(() => media.id),
    dogId: dogRef(),
    businessId: businessRef(),
    messageId: uuid().references(() => messages.id, { onDelete: 'cascade' }),
    avatarUserId: userRef(),
    /** Keeps the files for the operator, and shows them to nobody. */
    reportId: uuid().references(() => reports.id, { onDelete: 'cascade' }),
  },
  ({ mediaId, dogId, businessId, messageId, avatarUserId, reportId }) => [
    index().on(mediaId),
    ...[dogId, businessId, messageId, avatarUserId, reportId].map((subject) =>
      index()
        .on(subject)
        .where(sql`${subject} is not null`),
    ),
    check(
      'media_uses_one_subject',
      sql`num_nonnulls(${dogId}, ${businessId}, ${messageId}, ${avatarUserId}, ${reportId}) = 1`,
    ),
  ],
);
