import type { ReportTarget } from '@dos/core/api/safety';
import { exists, sql, type SQL } from 'drizzle-orm';
import { businesses, reviews } from '../db/schema/businesses';
import { conversations, messages } from '../db/schema/chat';
import { dogs } from '../db/schema/dogs';
import { blocks } from '../db/schema/safety';
import { walks } from '../db/schema/walks';
import { hasMember, otherMemberOf } from './chat';
import { isCaredForBy, isShownTo } from './dogs';
import { isActiveUser, isVisibleTo } from './people';
import type { Viewer } from './viewer';
import { isWalkShownTo } from './walks';

/** A block does not stop its maker reporting, nor shield anyone from the people they wrote to. */
const RULES: Record<ReportTarget, (viewer: Viewer, id: string, now: Date) => SQL> = {
  user: (viewer, id) => sql`
    select where ${isActiveUser(id)} and (${isVisibleTo(viewer.id, id)}
      or exists (select from ${blocks} where ${blocks.blockerId} = ${viewer.id} and ${blocks.blockedId} = ${id})
      or exists (select from ${conversations} where ${hasMember(viewer.id)} and ${otherMemberOf(viewer.id)} = ${id}))`,
  dog: (viewer, id) => sql`
    select from ${dogs}
    where ${dogs.id} = ${id} and (${isShownTo(viewer.id)} or ${isCaredForBy(viewer.id)})`,
  message: (viewer, id) => sql`
    select from ${messages} join ${conversations} on ${conversations.id} = ${messages.conversationId}
    where ${messages.id} = ${id} and ${hasMember(viewer.id)}`,
  walk: (viewer, id, now) => sql`
    select from ${walks} where ${walks.id} = ${id} and ${isWalkShownTo(viewer, now)}`,
  business: (_viewer, id) => sql`
    select from ${businesses} where ${businesses.id} = ${id} and ${isActiveUser(businesses.ownerId)}`,
  review: (viewer, id) => sql`
    select from ${reviews} where ${reviews.id} = ${id} and ${isVisibleTo(viewer.id, reviews.authorId)}`,
};

export function isReportableBy(viewer: Viewer, type: ReportTarget, id: string, now: Date): SQL {
  return exists(sql`(${RULES[type](viewer, id, now)})`);
}
