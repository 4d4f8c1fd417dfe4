import { limits } from '@dos/core/limits';
import { sql, type SQL } from 'drizzle-orm';
import { isShownTo } from '../../../access/dogs';
import { isActiveUser } from '../../../access/people';
import { isNotOver } from '../../../access/walks';

const DAY = 24;
const WEEK = 7 * DAY;

/** Counts uses over a rolling period. `RATE_LIMITS=off` lifts those that refuse a request. */
interface Rate {
  hours: number;
}

/** Counts records that exist. */
interface Holding {
  /** Selects, for each, when it stops counting by itself, or null. */
  held: (holderId: string, now: Date) => SQL;
  /** What makes room sooner. */
  remedy?: string;
}

export type Cap = (Rate | Holding) & {
  max: number;
  /** Names the limit to whoever reaches it. `{max}` stands for the number. */
  rule: string;
};

const rowsOf =
  (table: string, column: string): Holding['held'] =>
  (holderId) =>
    sql`select null::timestamptz from ${sql.identifier(table)} where ${sql.identifier(column)} = ${holderId}`;

/** A dog that the user cannot see is not on their screen to be removed, so it takes no room. */
const shownDogsIn =
  (list: string): Holding['held'] =>
  (userId) => sql`
    select null::timestamptz from ${sql.identifier(list)} list join dogs on dogs.id = list.dog_id
    where list.user_id = ${userId} and ${isShownTo(userId)}`;

const ACCOUNT_CAPS = {
  dogs: {
    max: limits.dogsPerAccount,
    held: rowsOf('dogs', 'owner_id'),
    rule: 'An account can have {max} dogs at most.',
  },
  favourites: {
    max: limits.favourites,
    held: shownDogsIn('favourites'),
    rule: 'You can keep {max} favourites at most.',
    remedy: 'Remove one first.',
  },
  passes: {
    max: limits.passes,
    held: shownDogsIn('passes'),
    rule: 'You can pass on {max} dogs at most.',
    remedy: 'Bring one back in Settings first.',
  },
  listings: {
    max: limits.listingsPerAccount,
    held: rowsOf('businesses', 'owner_id'),
    rule: 'An account can have {max} listings at most.',
    remedy: 'Delete one first.',
  },
  plannedWalks: {
    max: limits.plannedWalks,
    held: (userId, now) => sql`
      select start_at + duration_min * interval '1 minute' from walks
      where organizer_id = ${userId} and cancelled_at is null and ${isNotOver(now)}`,
    rule: 'You can have {max} walks planned at once.',
    remedy: 'Cancelling one makes room now.',
  },
  pendingRequests: {
    max: limits.pendingFriendRequests,
    held: (userId) => sql`
      select null::timestamptz from friendships
      where from_user_id = ${userId} and status = 'pending' and ${isActiveUser(sql`to_user_id`)}`,
    rule: 'You can have {max} requests waiting at once.',
    remedy: 'Cancel one first.',
  },
  friendRequests: { max: 100, hours: DAY, rule: 'You can send {max} friend requests a day.' },
  // A cancelled walk frees its place, but stays in its invitees' lists.
  newWalks: { max: 100, hours: DAY, rule: 'You can plan {max} walks a day.' },
  areaChanges: { max: 30, hours: DAY, rule: 'You can change your area {max} times a day.' },
  reports: { max: 30, hours: DAY, rule: 'You can send {max} reports a day.' },
  uploads: { max: 300, hours: DAY, rule: 'You can upload {max} photos a day.' },
} satisfies Record<string, Cap>;

/** Counted for a listing, or for an account and the person or walk that it acts on. */
const CONTACT_CAPS = {
  announcements: {
    max: 1,
    held: (businessId, now) => sql`
      select sent_at + interval '24 hours' from announcements
      where business_id = ${businessId} and sent_at > ${now.toISOString()}::timestamptz - interval '24 hours'`,
    rule: 'You can send one announcement every 24 hours.',
  },
  requestsToOne: { max: 3, hours: WEEK, rule: 'You can send one person {max} requests a week.' },
  messagesToOne: { max: 1000, hours: DAY, rule: 'You can send one person {max} messages a day.' },
  joinsOfWalk: { max: 5, hours: DAY, rule: 'You can join the same walk {max} times a day.' },
} satisfies Record<string, Cap>;

/** A number's allowance is larger than one address's part of it, so no stranger can use it up. */
const TEXT_CAPS = {
  codesFromAddress: {
    max: 10,
    hours: DAY,
    rule: 'One network can ask for {max} codes a day for this number.',
  },
  codesToNumber: { max: 30, hours: DAY, rule: 'A number can be sent {max} codes a day.' },
  invitesFromAddress: {
    max: 10,
    hours: DAY,
    rule: 'One network can send this number {max} invites a day.',
  },
  invitesToNumber: { max: 20, hours: DAY, rule: 'A number can be sent {max} invites a day.' },
  invitesFromSender: { max: 30, hours: DAY, rule: 'You can send {max} invites a day.' },
} satisfies Record<string, Cap>;

/** Each `max` is a percentage of `SMS_DAILY_LIMIT`. */
export const TEXT_SHARES = {
  textsFromAddress: { max: 5, hours: DAY, rule: 'One network can ask for {max} texts a day.' },
  /** Any text counts, so that how soon it is spent says nothing of who has an account. */
  textsToAnyone: { max: 70, hours: DAY, rule: 'This service has sent its texts for the day.' },
  /** What that leaves is kept for codes to numbers that have an account. */
  texts: { max: 100, hours: DAY, rule: 'This service has sent its texts for the day.' },
} satisfies Record<string, Cap>;

export const CAPS = { ...ACCOUNT_CAPS, ...CONTACT_CAPS, ...TEXT_CAPS, ...TEXT_SHARES };
export type CapName = keyof typeof CAPS;

export const isTextCap = (name: CapName): boolean => name in TEXT_CAPS || name in TEXT_SHARES;

/**
 * How often one account can alert one person, by topic. Past it the action stands, and the person
 * is not disturbed. A chat needs none, since `messagesToOne` refuses the message itself.
 */
export const ALERT_CAPS = {
  friends: { max: 10, hours: DAY },
  walks: { max: 20, hours: DAY },
  carers: { max: 20, hours: DAY },
  reviews: { max: 20, hours: DAY },
  announcements: { max: 1, hours: DAY },
} satisfies Record<string, Rate & { max: number }>;
