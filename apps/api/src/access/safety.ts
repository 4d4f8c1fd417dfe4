import type { ReportTarget } from '@dos/core/api/safety';
import { exists, sql, type SQL } from 'drizzle-orm';
import { businesses, reviews } from '../db/schema/businesses';
import { conversations, messages } from '../db/schema/chat';
import { dogs } from '../db/schema/dogs';
import { walks } from '../db/schema/walks';
import { isListedFor } from './businesses';
import { hasMember } from './chat';
import { isCaredForBy, isOnShow } from './dogs';
import { isActiveUser, isPair, isVisibleTo, type UserId } from './people';
import type { Viewer } from './viewer';
import { attends, isOpenAround } from './walks';

/** The two have had a request, a walk, a dog or a review between them. */
function haveMet(a: string, b: string): SQL {
  const areThey = (first: string, second: string): SQL =>
    sql`(${sql.raw(first)}, ${sql.raw(second)}) in ((${a}, ${b}), (${b}, ${a}))`;
  return exists(sql`(
    select from friendships where ${isPair([sql`from_user_id`, sql`to_user_id`], a, b)}
    union all select from walk_participants one join walk_participants other using (walk_id)
      where one.user_id = ${a} and other.user_id = ${b}
    union all select from carers join dogs on dogs.id = dog_id where ${areThey('user_id', 'owner_id')}
    union all select from carers one join carers other using (dog_id)
      where one.user_id = ${a} and other.user_id = ${b}
    union all select from reviews join businesses on businesses.id = business_id
      where ${areThey('author_id', 'owner_id')})`);
}

/** The viewer's Blocked users screen lists this id. */
function isInBlockList(viewerId: string, id: UserId): SQL {
  return exists(sql`(
    select from blocks where blocker_id = ${viewerId} and blocked_id = ${id} and not is_inherited
    union all select from kept_blocks where blocker_id = ${viewerId} and former_id = ${id})`);
}

/** "Block and report" blocks first, so the viewer's own block hides nothing from a report. */
function isOrWasVisible(viewerId: string, id: UserId): SQL {
  return sql`(${isVisibleTo(viewerId, id)} or ${isInBlockList(viewerId, id)})`;
}

const reviewsWithListings = sql`${reviews} join ${businesses} on ${businesses.id} = ${reviews.businessId}`;

/** A block does not stop its maker reporting, nor shield anyone from the people they have met. */
const RULES: Record<ReportTarget, (viewer: Viewer, id: string, now: Date) => SQL> = {
  user: (viewer, id) => sql`
    select where ${isOrWasVisible(viewer.id, id)} or ${haveMet(viewer.id, id)}`,
  dog: (viewer, id) => sql`
    select from ${dogs}
    where ${dogs.id} = ${id} and (${isCaredForBy(viewer.id)}
      or (${isOnShow} and ${isOrWasVisible(viewer.id, dogs.ownerId)}))`,
  conversation: (viewer, id) => sql`
    select from ${conversations} where ${conversations.id} = ${id} and ${hasMember(viewer.id)}`,
  message: (viewer, id) => sql`
    select from ${messages} join ${conversations} on ${conversations.id} = ${messages.conversationId}
    where ${messages.id} = ${id} and ${hasMember(viewer.id)}`,
  walk: (viewer, id, now) => sql`
    select from ${walks} where ${walks.id} = ${id}
      and (${attends(viewer.id, 'invited', 'going', 'left')}
        or (${isOpenAround(viewer, now)} and ${isOrWasVisible(viewer.id, walks.organizerId)}))`,
  business: (_viewer, id) => sql`
    select from ${businesses} where ${businesses.id} = ${id} and ${isActiveUser(businesses.ownerId)}`,
  review: (viewer, id) => sql`
    select from ${reviewsWithListings} where ${reviews.id} = ${id}
      and (${isOrWasVisible(viewer.id, reviews.authorId)} or ${businesses.ownerId} = ${viewer.id})`,
  reply: (viewer, id) => sql`
    select from ${reviewsWithListings} where ${reviews.id} = ${id} and ${reviews.reply} is not null
      and (${isListedFor(viewer.id)} or ${reviews.authorId} = ${viewer.id})`,
};

export function isReportableBy(viewer: Viewer, type: ReportTarget, id: string, now: Date): SQL {
  return exists(sql`(${RULES[type](viewer, id, now)})`);
}
