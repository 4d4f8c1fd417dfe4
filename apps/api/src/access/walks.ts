import { limits } from '@dos/core/limits';
import { cellsWithin } from '@dos/core/places/distance';
import { subMinutes } from 'date-fns/subMinutes';
import { eq, exists, gt, sql, type SQL } from 'drizzle-orm';
import { walks, type walkParticipants } from '../db/schema/walks';
import { areFriends, hasAcceptedFriendship, isVisibleTo, type UserId } from './people';
import type { Viewer } from './viewer';

// The predicates are for queries on `walks`.

type Attendance = (typeof walkParticipants.$inferSelect)['status'];

export function attends(userId: UserId, ...statuses: Attendance[]): SQL {
  return exists(sql`(
    select from walk_participants attendee
    where attendee.walk_id = ${walks.id} and attendee.user_id = ${userId}
      and attendee.status in ${statuses})`);
}

export function isNotOver(now: Date): SQL {
  // Implied by the second condition, but an index can serve it.
  const startedLately = gt(walks.startAt, subMinutes(now, limits.walkMaxMinutes));
  return sql`(${startedLately}
    and ${walks.startAt} + ${walks.durationMin} * interval '1 minute' > ${now.toISOString()})`;
}

/**
 * The user is going, or has an invitation, which lasts as long as the friendship behind it. A query
 * that has joined their row of `walk_participants` passes its `status`, to save looking it up.
 */
export function hasPlaceInWalk(userId: UserId, status?: SQL): SQL {
  const is = (attendance: Attendance): SQL =>
    status ? eq(status, attendance) : attends(userId, attendance);
  return sql`(${is('going')}
    or (${is('invited')} and ${hasAcceptedFriendship(userId, walks.organizerId)}))`;
}

/** The user has a place, and may see the organiser. */
export function isInWalk(userId: UserId, status?: SQL): SQL {
  return sql`(${isVisibleTo(userId, walks.organizerId)} and ${hasPlaceInWalk(userId, status)})`;
}

/** The walk is open, still on and near the viewer. It may yet be hidden from them. */
export function isOpenAround(viewer: Viewer, now: Date): SQL {
  const cells = viewer.cell === null ? [] : cellsWithin(viewer.cell, limits.openWalkKm);
  return sql`(${walks.isOpen} and ${walks.cancelledAt} is null and ${isNotOver(now)}
    and ${walks.cell} = any(${sql.param(cells.map(({ cell }) => cell))}::integer[]))`;
}

/** Neither a block nor the organiser keeps the user out of the walk. */
export function isWelcome(userId: UserId): SQL {
  return sql`(${isVisibleTo(userId, walks.organizerId)} and not exists (
    select from walk_participants attendee
    where attendee.walk_id = ${walks.id} and attendee.user_id = ${userId} and attendee.is_removed))`;
}

/** Whoever may see a walk may join it. That includes a friend who left and thought again. */
export function isWalkShownTo(viewer: Viewer, now: Date): SQL {
  const mayReturn = sql`(${attends(viewer.id, 'left')} and ${areFriends(viewer.id, walks.organizerId)})`;
  return sql`(${isInWalk(viewer.id)}
    or ((${isOpenAround(viewer, now)} or ${mayReturn}) and ${isWelcome(viewer.id)}))`;
}

/** A participant counts for the viewer unless they have a block with the viewer or the organiser. */
export function isFellowWalker(viewerId: UserId, userId: UserId): SQL {
  return sql`(${isVisibleTo(viewerId, userId)} and ${isVisibleTo(walks.organizerId, userId)})`;
}
