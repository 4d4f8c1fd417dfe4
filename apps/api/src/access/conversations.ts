import { sql, type SQL } from 'drizzle-orm';
import { conversations } from '../db/schema/chat';
import { isVisibleTo, type UserId } from './people';

// The predicates are for queries on `conversations`.

const { firstUserId, secondUserId } = conversations;

export function otherMemberOf(viewerId: UserId): SQL<string> {
  return sql`case when ${firstUserId} = ${viewerId} then ${secondUserId} else ${firstUserId} end`;
}

export function hasMember(viewerId: UserId): SQL {
  return sql`(${firstUserId} = ${viewerId} or ${secondUserId} = ${viewerId})`;
}

/** Former friends can still read what they wrote. A block hides it from both. */
export function isReadableBy(viewerId: UserId): SQL {
  return sql`(${hasMember(viewerId)} and ${isVisibleTo(viewerId, otherMemberOf(viewerId))})`;
}
