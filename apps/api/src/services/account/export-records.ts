import { and, eq, getTableColumns, ne, or, sql } from 'drizzle-orm';
import { subscriptionAt } from '../../access/businesses';
import { isCaredForBy, isShownTo } from '../../access/dogs';
import { isActive, isUnblocked, isVisibleTo } from '../../access/people';
import { isInWalk } from '../../access/walks';
import type { Database } from '../../db/database';
import { users } from '../../db/schema/account/users';
import { announcements, businesses, reviews } from '../../db/schema/businesses';
import { dogs, favourites, passes } from '../../db/schema/dogs';
import { friendships } from '../../db/schema/friends';
import { healthEntries } from '../../db/schema/health';
import { blocks, reports } from '../../db/schema/safety';
import { walkParticipants, walks } from '../../db/schema/walks';
import { selectCaredDogs } from '../dogs/profiles';
import { statusOf } from '../walks/reading';
import { readAccount } from './profile';

type ReadRecords = (db: Database, userId: string, now: Date) => Promise<object>;

const health: ReadRecords = async (db, userId) => {
  const rows = await db
    .select({ dogName: dogs.name, entry: healthEntries })
    .from(healthEntries)
    .innerJoin(dogs, eq(dogs.id, healthEntries.dogId))
    .where(isCaredForBy(userId))
    .orderBy(healthEntries.dogId, healthEntries.date, healthEntries.id);
  return rows.map(({ dogName, entry }) => ({ dogName, ...entry }));
};

/** Another organiser's meeting point is their data, so only its label comes, and only once joined. */
const myWalks: ReadRecords = async (db, userId, now) => {
  const rows = await db
    .select({
      walk: walks,
      organizerName: users.displayName,
      myStatus: walkParticipants.status,
      dogIds: sql<string[]>`array(
        select dog_id from walk_companions where walk_id = ${walks.id} and user_id = ${userId})`,
    })
    .from(walkParticipants)
    .innerJoin(walks, eq(walks.id, walkParticipants.walkId))
    .innerJoin(users, eq(users.id, walks.organizerId))
    .where(and(eq(walkParticipants.userId, userId), isInWalk(userId)))
    .orderBy(walks.startAt, walks.id);
  return rows.map(({ walk, ...mine }) => {
    const { id, organizerId, title, startAt, durationMin, isOpen, areaName } = walk;
    return {
      ...{ id, organizerId, title, startAt, durationMin, isOpen, areaName },
      ...mine,
      status: statusOf(walk, now),
      ...(mine.myStatus === 'going' && { areaLabel: walk.areaLabel }),
      ...(organizerId === userId && { areaLat: walk.areaLat, areaLng: walk.areaLng }),
    };
  });
};

const myReviews: ReadRecords = async (db, userId) => {
  const rows = await db
    .select({ businessName: businesses.name, review: reviews })
    .from(reviews)
    .innerJoin(businesses, eq(businesses.id, reviews.businessId))
    .where(eq(reviews.authorId, userId))
    .orderBy(reviews.createdAt);
  return rows.map(({ businessName, review }) => ({ businessName, ...review }));
};

const dogsIn =
  (list: typeof favourites): ReadRecords =>
  (db, userId) =>
    db
      .select({ dogId: dogs.id, dogName: dogs.name, createdAt: list.createdAt })
      .from(list)
      .innerJoin(dogs, eq(dogs.id, list.dogId))
      .where(and(eq(list.userId, userId), isShownTo(userId)))
      .orderBy(list.createdAt);

const friends: ReadRecords = (db, userId) => {
  const { conversationId: _, ...request } = getTableColumns(friendships);
  const { fromUserId, toUserId, status, updatedAt } = request;
  return db
    .select({ ...request, displayName: users.displayName })
    .from(friendships)
    .innerJoin(users, sql`${users.id} in (${fromUserId}, ${toUserId})`)
    .where(
      and(
        or(eq(fromUserId, userId), eq(toUserId, userId)),
        ne(users.id, userId),
        isActive,
        isUnblocked(userId, users.id),
        sql`${status} in ('pending', 'accepted')`,
      ),
    )
    .orderBy(updatedAt);
};

const listings: ReadRecords = async (db, userId, now) => {
  const rows = await db
    .select()
    .from(businesses)
    .where(eq(businesses.ownerId, userId))
    .orderBy(businesses.createdAt);
  return rows.map((row) => ({ ...row, ...subscriptionAt(row, now) }));
};

const replies: ReadRecords = (db, userId) =>
  db
    .select({ businessId: businesses.id, reviewId: reviews.id, reply: reviews.reply })
    .from(reviews)
    .innerJoin(businesses, eq(businesses.id, reviews.businessId))
    .where(
      and(
        eq(businesses.ownerId, userId),
        sql`${reviews.reply} is not null`,
        isVisibleTo(userId, reviews.authorId),
      ),
    )
    .orderBy(reviews.createdAt);

const myAnnouncements: ReadRecords = async (db, userId) => {
  const rows = await db
    .select({ announcement: announcements })
    .from(announcements)
    .innerJoin(businesses, eq(businesses.id, announcements.businessId))
    .where(eq(businesses.ownerId, userId))
    .orderBy(announcements.sentAt);
  return rows.map(({ announcement }) => announcement);
};

const blocked: ReadRecords = (db, userId) =>
  db
    .select({ userId: users.id, displayName: users.displayName, createdAt: blocks.createdAt })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(and(eq(blocks.blockerId, userId), eq(blocks.isInherited, false), isActive))
    .orderBy(blocks.createdAt);

const myReports: ReadRecords = (db, userId) => {
  const { targetType, targetId, reason, createdAt } = reports;
  return db
    .select({ targetType, targetId, reason, createdAt })
    .from(reports)
    .where(eq(reports.reporterId, userId))
    .orderBy(createdAt);
};

/** The files that are small enough to read whole. Other people appear by id and name at most. */
export const RECORD_FILES: Record<string, ReadRecords> = {
  'user.json': (db, userId) => readAccount(db, userId),
  'dogs.json': (db, userId) => selectCaredDogs(db, userId),
  'health.json': health,
  'walks.json': myWalks,
  'reviews.json': myReviews,
  'favourites.json': dogsIn(favourites),
  'passes.json': dogsIn(passes),
  'friends.json': friends,
  'listings.json': listings,
  'replies.json': replies,
  'announcements.json': myAnnouncements,
  'blocks.json': blocked,
  'reports.json': myReports,
};
