import { randomUUID } from 'node:crypto';
import { Refusal } from '@dos/core/api/errors';
import type { Friendship, NewFriendRequest } from '@dos/core/api/friends/friendships';
import { limits } from '@dos/core/limits';
import { addHours, formatDistanceStrict } from 'date-fns';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { requireExpected } from '../../access/expected-state';
import { notFound } from '../../access/found';
import { holds, isPair, isVisibleTo } from '../../access/people';
import type { Viewer } from '../../access/viewer';
import type { Context } from '../../context';
import { isRepeatedCreate } from '../../db/client-ids';
import { onlyRow, type Database } from '../../db/database';
import { lock } from '../../db/locks';
import { conversations } from '../../db/schema/chat';
import { friendships } from '../../db/schema/friends';
import { notifications } from '../../db/schema/inbox';
import { sendSignal } from '../../realtime/signals';
import { signalWithDependants } from '../changes';
import { notify } from '../inbox/notify';
import { spend } from '../safety/caps/caps';
import { findIntroduction, requestNotice } from './introductions';
import { isLive, readFriendship } from './rows';

type Parties = Pick<Friendship, 'id' | 'fromUserId' | 'toUserId'>;

function isBetween(a: string, b: string): SQL {
  return isPair([friendships.fromUserId, friendships.toUserId], a, b);
}

/** Requests, answers and blocks between two users take turns. */
export function lockPair(tx: Database, a: string, b: string): Promise<void> {
  return lock(tx, 'pair', a, b);
}

function signalFriendship(tx: Database, { fromUserId, toUserId }: Parties): Promise<void> {
  const pair: [string, string] = [fromUserId, toUserId];
  return sendSignal(tx, { kind: 'friendship', userIds: pair, pair });
}

/** Any change of status also takes back the unread notice about the one before. */
async function changeStatus(
  tx: Database,
  friendship: Parties,
  changes: Pick<Friendship, 'status' | 'conversationId'> & { updatedAt: Date },
): Promise<void> {
  const { id, fromUserId, toUserId } = friendship;
  await tx.update(friendships).set(changes).where(eq(friendships.id, id));
  await tx
    .delete(notifications)
    .where(
      and(
        sql`${notifications.userId} in (${fromUserId}, ${toUserId})`,
        eq(notifications.subjectId, id),
        isNull(notifications.readAt),
      ),
    );
  await signalFriendship(tx, friendship);
}

/** Two people have one conversation, which opens again if they become friends again. */
async function makeFriends(
  tx: Database,
  viewer: Viewer,
  request: Parties,
  now: Date,
): Promise<void> {
  const { fromUserId, toUserId } = request;
  const [firstUserId, secondUserId] =
    fromUserId < toUserId ? [fromUserId, toUserId] : [toUserId, fromUserId];
  const { id: conversationId } = onlyRow(
    await tx
      .insert(conversations)
      .values({ firstUserId, secondUserId, createdAt: now })
      .onConflictDoUpdate({
        target: [conversations.firstUserId, conversations.secondUserId],
        set: { firstUserId },
      })
      .returning({ id: conversations.id }),
  );
  await changeStatus(tx, request, { status: 'accepted', conversationId, updatedAt: now });
  await notify(tx, {
    recipients: [fromUserId],
    topic: 'friends',
    title: 'New friend',
    body: `${viewer.displayName} accepted your friend request.`,
    subject: { type: 'friendship', id: request.id },
    actorId: viewer.id,
    at: now,
  });
}

/** Ends a request or friendship between the two, if there is one. A decline keeps its wait. */
export async function endFriendship(tx: Database, a: string, b: string, now: Date): Promise<void> {
  const [live] = await tx
    .select()
    .from(friendships)
    .where(and(isBetween(a, b), isLive));
  if (!live) return;
  await changeStatus(tx, live, { status: 'cancelled', conversationId: null, updatedAt: now });
}

function requireWaitIsOver(declinedAt: Date, now: Date): void {
  const allowedAt = addHours(declinedAt, 24 * limits.declinedRequestDays);
  if (now >= allowedAt) return;
  const wait = formatDistanceStrict(allowedAt, now, { roundingMethod: 'ceil' });
  throw new Refusal('conflict', `You can send this person another request in ${wait}.`);
}

export function requestFriendship(
  context: Context,
  viewer: Viewer,
  input: NewFriendRequest,
): Promise<Friendship> {
  const { id = randomUUID() } = input;
  const now = context.clock.now();
  return context.db.transaction(async (tx) => {
    if (await isRepeatedCreate(tx, friendships.id, id, eq(friendships.fromUserId, viewer.id))) {
      return readFriendship(tx, viewer, id);
    }
    const introduction = await findIntroduction(tx, viewer.id, input);
    const { userId, viaDog, fromDog, reason } = introduction;
    if (userId === viewer.id) throw new Refusal('invalid', 'You cannot send yourself a request.');
    await lockPair(tx, viewer.id, userId);
    if (!(await holds(tx, isVisibleTo(viewer.id, userId)))) throw notFound('person');

    const [last] = await tx.select().from(friendships).where(isBetween(viewer.id, userId));
    const wasMine = last?.fromUserId === viewer.id;
    if (last?.status === 'pending' && !wasMine) {
      await makeFriends(tx, viewer, last, now);
      // This request named no friendship, so `handle` cannot see the invitations that it revives.
      await signalWithDependants(tx, { subject: 'friendship', id: last.id }, viewer.id, now);
    }
    if (last?.status === 'pending' || last?.status === 'accepted') {
      return readFriendship(tx, viewer, last.id);
    }
    if (last?.status === 'declined' && wasMine) requireWaitIsOver(last.updatedAt, now);
    await spend(
      tx,
      context,
      ['pendingRequests', viewer.id],
      ['friendRequests', viewer.id],
      ['requestsToOne', viewer.id, userId],
    );

    const request = { id, fromUserId: viewer.id, toUserId: userId };
    if (last) await tx.delete(friendships).where(eq(friendships.id, last.id));
    await tx.insert(friendships).values({
      ...request,
      viaDogId: viaDog?.id,
      fromDogId: fromDog?.id,
      reason,
      status: 'pending',
      updatedAt: now,
    });
    await signalFriendship(tx, request);
    await notify(tx, {
      recipients: [userId],
      topic: 'friends',
      title: 'Friend request',
      body: requestNotice(viewer, introduction),
      subject: { type: 'friendship', id },
      actorId: viewer.id,
      at: now,
    });
    return readFriendship(tx, viewer, id);
  });
}

/** Repeating a decision changes nothing, so a retry is safe. */
export function decideFriendship(
  { db, clock }: Context,
  viewer: Viewer,
  id: string,
  status: 'accepted' | 'declined' | 'cancelled',
  expected?: 'pending' | 'accepted',
): Promise<Friendship> {
  const now = clock.now();
  return db.transaction(async (tx) => {
    const { person } = await readFriendship(tx, viewer, id);
    await lockPair(tx, viewer.id, person.id);
    const current = await readFriendship(tx, viewer, id);
    if (current.status === status) return current;
    if (current.status === 'pending' || current.status === 'accepted') {
      requireExpected(expected, current.status, {
        pending: 'That request has not been answered yet.',
        accepted: `${person.displayName} has already accepted, so you are now friends.`,
      });
    }

    const isUnfriending = current.status === 'accepted' && status === 'cancelled';
    if (!isUnfriending) {
      if (current.status !== 'pending')
        throw new Refusal('conflict', 'That request is no longer open.');
      if ((current.fromUserId === viewer.id) !== (status === 'cancelled')) {
        throw new Refusal(
          'forbidden',
          'The sender can cancel a request, and its recipient can answer it.',
        );
      }
    }
    if (status === 'accepted') await makeFriends(tx, viewer, current, now);
    else await changeStatus(tx, current, { status, conversationId: null, updatedAt: now });
    return readFriendship(tx, viewer, id);
  });
}
