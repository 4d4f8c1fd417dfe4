import { and, eq, inArray, or } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { users } from '../../db/schema/account/users';
import { reviews } from '../../db/schema/businesses';
import { friendships } from '../../db/schema/friends';
import { walks } from '../../db/schema/walks';
import { sendSignal, type Signal } from '../../realtime/signals';
import { recalculateRatings } from '../businesses/ratings';
import { signalSharedRecords } from '../changes';
import { cancelWalksUnsigned } from '../walks/organising';
import { endAllSessions } from './sessions';

type Closure = { suspendedAt: Date } | { deletedAt: Date; phone: null };

/** Updates the thread or the request on the other side's open app. */
async function signalFriends(tx: Database, userId: string): Promise<void> {
  const { fromUserId, toUserId, status } = friendships;
  const live = await tx
    .select({ fromUserId, toUserId })
    .from(friendships)
    .where(
      and(
        or(eq(fromUserId, userId), eq(toUserId, userId)),
        inArray(status, ['pending', 'accepted']),
      ),
    );
  const signals = live.map((link): Signal => {
    const otherId = link.fromUserId === userId ? link.toUserId : link.fromUserId;
    return { kind: 'friendship', userIds: [otherId], pair: [userId, otherId] };
  });
  await sendSignal(tx, ...signals);
}

/** Tells the open screens of everyone who knows an account that it has closed or come back. */
export async function signalAccountStatus(tx: Database, userId: string, now: Date): Promise<void> {
  await signalFriends(tx, userId);
  await signalSharedRecords(tx, userId, now);
}

/** A closed account's reviews count for nothing. */
export function recalculateRatingsBy(tx: Database, authorId: string): Promise<void> {
  return recalculateRatings(
    tx,
    tx.select({ id: reviews.businessId }).from(reviews).where(eq(reviews.authorId, authorId)),
  );
}

/** Takes an account out of everyone's sight. `signalAccountStatus` then tells their open screens. */
export async function closeAccount(
  tx: Database,
  userId: string,
  closure: Closure,
  now: Date,
): Promise<void> {
  await cancelWalksUnsigned(
    tx,
    eq(walks.organizerId, userId),
    "its organiser's account was closed",
    now,
  );
  await tx.update(users).set(closure).where(eq(users.id, userId));
  await recalculateRatingsBy(tx, userId);
  await endAllSessions(tx, userId);
}
