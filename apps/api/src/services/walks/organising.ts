import { randomUUID } from 'node:crypto';
import { Refusal, fieldRefusal } from '@dos/core/api/errors';
import { startProblem, type NewWalk, type Walk } from '@dos/core/api/walks';
import { cellOf, wrapLongitude } from '@dos/core/places/grid';
import { and, eq, inArray, isNull, ne, notInArray, or, sql, type SQL } from 'drizzle-orm';
import { areFriends } from '../../access/people';
import type { Viewer } from '../../access/viewer';
import { isInWalk, isNotOver } from '../../access/walks';
import type { Context } from '../../context';
import { isRepeatedCreate } from '../../db/client-ids';
import type { Database } from '../../db/database';
import { users } from '../../db/schema/account/users';
import { notifications } from '../../db/schema/inbox';
import { walkParticipants, walks } from '../../db/schema/walks';
import { eventSubjectId, notify, notifyOfEach } from '../inbox/notify';
import { spend } from '../safety/caps/caps';
import { holdWalk, requirePlanned, setAttendance } from './attending';
import { readWalk } from './reading';

/** A condition on `users`: everyone who is going to the walk or is invited. */
function everyoneIn(walkId: string | SQL): SQL {
  return sql`${users.id} = any(array(
    select member.user_id from walk_participants member join walks on walks.id = member.walk_id
    where member.walk_id = ${walkId} and ${isInWalk(sql`member.user_id`, sql`member.status`)}))`;
}

async function invite(
  tx: Database,
  viewer: Viewer,
  walkId: string,
  inviteeIds: string[],
): Promise<void> {
  if (inviteeIds.length === 0) return;
  const friends = and(inArray(users.id, inviteeIds), areFriends(viewer.id, users.id));
  if ((await tx.$count(users, friends)) < inviteeIds.length) {
    throw fieldRefusal('inviteeIds', 'You can only invite your friends.');
  }
  await tx
    .insert(walkParticipants)
    .values(inviteeIds.map((userId) => ({ walkId, userId, status: 'invited' as const })));
}

/**
 * The user may have edited the form before retrying, so a repeat replaces the first try, unless
 * someone has answered it meanwhile. Returns whether the first try is gone.
 */
async function withdrawFirstTry(
  tx: Database,
  viewer: Viewer,
  walkId: string,
  now: Date,
): Promise<boolean> {
  const { status } = await holdWalk(tx, viewer, walkId, now);
  const answers = and(
    eq(walkParticipants.walkId, walkId),
    ne(walkParticipants.userId, viewer.id),
    ne(walkParticipants.status, 'invited'),
  );
  if (status !== 'planned' || (await tx.$count(walkParticipants, answers)) > 0) return false;
  await tx.delete(walks).where(eq(walks.id, walkId));
  return true;
}

/** The first try's other notices stay, so that nobody is told the same twice. */
async function withdrawOutdatedNotices(
  tx: Database,
  walkId: string,
  { inviteeIds, title }: Pick<NewWalk, 'inviteeIds' | 'title'>,
): Promise<void> {
  const { eventId, userId, body } = notifications;
  await tx
    .delete(notifications)
    .where(and(eq(eventId, walkId), or(notInArray(userId, inviteeIds), ne(body, title))));
}

export async function createWalk(
  context: Context,
  viewer: Viewer,
  { id = randomUUID(), inviteeIds, dogIds, ...fields }: NewWalk,
): Promise<Walk> {
  const { db, clock, gazetteer } = context;
  const now = clock.now();
  const startAt = new Date(fields.startAt);
  const problem = startProblem(startAt, now);
  if (problem) throw fieldRefusal('startAt', problem);
  const { areaLat: lat, areaLng } = fields;
  // Wrapping a longitude that needs none would disturb its last digits.
  const point = { lat, lng: Math.abs(areaLng) > 180 ? wrapLongitude(areaLng) : areaLng };
  const town = await gazetteer.nearest(point);

  return db.transaction(async (tx) => {
    const isRepeat = await isRepeatedCreate(tx, walks.id, id, eq(walks.organizerId, viewer.id));
    if (isRepeat && !(await withdrawFirstTry(tx, viewer, id, now))) {
      return readWalk(tx, viewer, id, now);
    }
    await spend(tx, context, ['plannedWalks', viewer.id], ['newWalks', viewer.id]);
    await tx.insert(walks).values({
      ...fields,
      id,
      organizerId: viewer.id,
      startAt,
      areaLng: point.lng,
      areaName: town.name,
      cell: cellOf(point),
      createdAt: now,
    });
    await setAttendance(tx, { walkId: id, userId: viewer.id, status: 'going' }, dogIds);
    await invite(tx, viewer, id, inviteeIds);
    if (isRepeat) await withdrawOutdatedNotices(tx, id, { inviteeIds, title: fields.title });
    await notify(tx, {
      recipients: inviteeIds,
      topic: 'walks',
      title: `${viewer.displayName} invited you to a walk`,
      body: fields.title,
      subject: { type: 'walk', id },
      actorId: viewer.id,
      at: now,
      eventId: id,
    });
    return readWalk(tx, viewer, id, now);
  });
}

export function cancelWalk({ db, clock }: Context, viewer: Viewer, walkId: string): Promise<Walk> {
  const now = clock.now();
  return db.transaction(async (tx) => {
    const walk = await holdWalk(tx, viewer, walkId, now);
    if (walk.organizerId !== viewer.id) {
      throw new Refusal('forbidden', 'Only the organiser can cancel this walk.');
    }
    if (walk.status !== 'cancelled') {
      requirePlanned(walk);
      await tx.update(walks).set({ cancelledAt: now }).where(eq(walks.id, walkId));
      await notify(tx, {
        recipients: everyoneIn(walkId),
        owedTo: sql`${users.id} in (
          select user_id from walk_participants where walk_id = ${walkId} and status = 'going')`,
        topic: 'walks',
        title: `${viewer.displayName} cancelled a walk`,
        body: walk.title,
        subject: { type: 'walk', id: walkId },
        actorId: viewer.id,
        at: now,
      });
    }
    return readWalk(tx, viewer, walkId, now);
  });
}

/** For when the organiser or their words are being removed, so the notices hold neither. */
export async function cancelWalksUnsigned(
  tx: Database,
  which: SQL,
  reason: string,
  now: Date,
): Promise<void> {
  const cancelled = await tx
    .update(walks)
    .set({ cancelledAt: now })
    .where(and(which, isNull(walks.cancelledAt), isNotOver(now)))
    .returning({ id: walks.id, areaName: walks.areaName });
  const organiser = sql`(select organizer_id from walks where id = ${eventSubjectId})`;
  await notifyOfEach(
    tx,
    {
      recipients: sql`${everyoneIn(eventSubjectId)} and ${ne(users.id, organiser)}`,
      topic: 'walks',
      title: 'A walk was cancelled',
      actorId: null,
      at: now,
    },
    cancelled.map(({ id, areaName }) => ({
      body: `The walk near ${areaName} is off, because ${reason}.`,
      subject: { type: 'walk', id },
    })),
  );
}
