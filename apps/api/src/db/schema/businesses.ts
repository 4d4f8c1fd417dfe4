import { SUBSCRIPTION_STATUSES } from '@dos/core/api/businesses/billing';
import { CATEGORIES } from '@dos/core/api/businesses/listings';
import type { Stars } from '@dos/core/api/businesses/reviews';
import {
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { userRef } from './account/users';
import { instant, primaryId, textList } from './columns';

export const businesses = pgTable(
  'businesses',
  {
    id: primaryId(),
    ownerId: userRef().notNull(),
    name: text().notNull(),
    category: text({ enum: CATEGORIES }).notNull(),
    address: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    cell: integer().notNull(),
    phone: text().notNull(),
    hours: text().notNull(),
    description: text().notNull(),
    photoUrls: textList(),
    ratingSum: integer().notNull().default(0),
    ratingCount: integer().notNull().default(0),
    subscriptionStatus: text({ enum: SUBSCRIPTION_STATUSES }).notNull().default('none'),
    subscriptionRef: text(),
    pastDueSince: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.ownerId, table.createdAt, table.id),
    index().on(table.cell, table.id),
    index().on(table.category, table.cell, table.id),
  ],
);

export const businessRef = () => uuid().references(() => businesses.id, { onDelete: 'cascade' });

export const reviews = pgTable(
  'reviews',
  {
    id: primaryId(),
    businessId: businessRef().notNull(),
    authorId: userRef().notNull(),
    stars: integer().$type<Stars>().notNull(),
    text: text().notNull(),
    reply: text(),
    /** The review has been edited since the business saw it and replied. */
    isReplyOutdated: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.authorId, table.businessId),
    index().on(table.businessId, table.createdAt, table.id),
  ],
);

export const announcements = pgTable(
  'announcements',
  {
    id: primaryId(),
    businessId: businessRef().notNull(),
    text: text().notNull(),
    radiusKm: integer().notNull(),
    sentAt: instant().notNull(),
  },
  (table) => [index().on(table.businessId, table.sentAt)],
);

export const businessStats = pgTable(
  'business_stats',
  {
    businessId: businessRef().notNull(),
    day: date().notNull(),
    views: integer().notNull().default(0),
    callTaps: integer().notNull().default(0),
    announcementReach: integer().notNull().default(0),
  },
  (table) => [primaryKey({ name: 'business_stats_pkey', columns: [table.businessId, table.day] })],
);
