import { exists, notExists, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../db/database';
import { users } from '../db/schema/account/users';

// Subqueries here name their own aliases, so they are safe inside a query on the same table.

/** A user's id: a value, a column or a placeholder. */
export type UserId = string | SQLWrapper;

/** Selects core's `person` from a joined `users`. */
export const personColumns = {
  id: users.id,
  displayName: users.displayName,
  avatarUrl: users.avatarUrl,
};

/** What a notice calls the joined user. The API can be used before a name is set. */
export const nameInNotices = sql<string>`coalesce(nullif(${users.displayName}, ''), 'Someone')`;

/** For a query that joins `users`: the account is neither deleted nor suspended. */
export const isActive = sql`(${users.deletedAt} is null and ${users.suspendedAt} is null)`;

export function isActiveUser(userId: UserId): SQL {
  return exists(sql`(
    select from users active_user
    where active_user.id = ${userId}
      and active_user.deleted_at is null and active_user.suspended_at is null)`);
}

export function hasNotBlocked(blocker: UserId, blocked: UserId): SQL {
  return notExists(sql`(
    select from blocks block where block.blocker_id = ${blocker} and block.blocked_id = ${blocked})`);
}

/** Neither has blocked the other. */
export function isUnblocked(a: UserId, b: UserId): SQL {
  return sql`(${hasNotBlocked(a, b)} and ${hasNotBlocked(b, a)})`;
}

/** The rule under everything that shows one user to another. */
export function isVisibleTo(viewerId: UserId, userId: UserId): SQL {
  return sql`(${isActiveUser(userId)} and ${isUnblocked(viewerId, userId)})`;
}

/** Matches the two columns to the two users in either order, as the pair index on friendships does. */
export function isPair([from, to]: [SQLWrapper, SQLWrapper], a: UserId, b: UserId): SQL {
  return sql`(least(${from}, ${to}) = least(${a}::uuid, ${b}::uuid)
    and greatest(${from}, ${to}) = greatest(${a}::uuid, ${b}::uuid))`;
}

/** Whether or not they may see each other. */
export function hasAcceptedFriendship(a: UserId, b: UserId): SQL {
  const pair = isPair([sql`friend.from_user_id`, sql`friend.to_user_id`], a, b);
  return exists(sql`(select from friendships friend where ${pair} and friend.status = 'accepted')`);
}

/** They are friends now, and the viewer may see the other. */
export function areFriends(viewerId: UserId, userId: UserId): SQL {
  return sql`(${hasAcceptedFriendship(viewerId, userId)} and ${isVisibleTo(viewerId, userId)})`;
}

/** Asks a predicate on its own: `await holds(tx, areFriends(viewer.id, otherId))`. */
export async function holds(db: Database, predicate: SQL): Promise<boolean> {
  const { rows } = await db.execute<{ holds: boolean | null }>(sql`select ${predicate} as holds`);
  return rows[0]?.holds === true;
}
