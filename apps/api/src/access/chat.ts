import { and, eq, sql, type SQL } from 'drizzle-orm';
import { prepared, type Database } from '../db/database';
import { conversations } from '../db/schema/chat';
import { found } from './found';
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

const otherMember = prepared((db) => {
  const viewerId = sql.placeholder('viewerId');
  return db
    .select({ id: otherMemberOf(viewerId) })
    .from(conversations)
    .where(and(eq(conversations.id, sql.placeholder('conversationId')), isReadableBy(viewerId)))
    .prepare('other_member');
});

/** The other member's id, or "not found" for anyone who may not read the conversation. */
export async function requireOtherMember(
  db: Database,
  viewerId: string,
  conversationId: string,
): Promise<string> {
  return found(await otherMember(db).execute({ viewerId, conversationId }), 'chat').id;
}
