import type { FriendshipLink } from '@dos/core/api/friends/friendships';
import { sql, type SQL } from 'drizzle-orm';
import { isPair, type UserId } from '../../access/people';

// A link is a live friendship or request, as one of its two users sees it.

const isLive = sql`link.status in ('pending', 'accepted')`;

function linkAsSeenBy(viewerId: UserId): SQL {
  return sql`json_build_object(
    'id', link.id,
    'state', case when link.status = 'accepted' then 'friends'
      when link.from_user_id = ${viewerId} then 'requested' else 'incoming' end,
    'conversationId', case when link.status = 'accepted' then link.conversation_id end)`;
}

export function friendshipLinkWith(viewerId: UserId, userId: UserId): SQL<FriendshipLink | null> {
  return sql`(
    select ${linkAsSeenBy(viewerId)} from friendships link
    where ${isPair([sql`link.from_user_id`, sql`link.to_user_id`], viewerId, userId)} and ${isLive})`;
}

/** All of the viewer's, each as the other user's id and the link. */
export function friendshipLinksOf(viewerId: UserId): SQL<[string, FriendshipLink][]> {
  const linksWhere = (own: SQL, other: SQL): SQL => sql`
    select json_build_array(${other}, ${linkAsSeenBy(viewerId)}) from friendships link
    where ${own} = ${viewerId} and ${isLive}`;
  const [from, to] = [sql`link.from_user_id`, sql`link.to_user_id`];
  return sql`array(${linksWhere(from, to)} union all ${linksWhere(to, from)})`;
}
