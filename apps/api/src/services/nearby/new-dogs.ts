import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { WIDEST_RADIUS_KM } from '@dos/core/api/nearby';
import { limits } from '@dos/core/limits';
import { cellsWithin } from '@dos/core/places/distance';
import { max } from 'date-fns/max';
import { subHours } from 'date-fns/subHours';
import { and, eq, gt, isNotNull, isNull, lte, not, or, sql, type SQL } from 'drizzle-orm';
import { isCaredForBy, isShownTo } from '../../access/dogs';
import { isActive } from '../../access/people';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { users } from '../../db/schema/account/users';
import { dogs, passes } from '../../db/schema/dogs';
import { notify } from '../inbox/notify';

/** Counting stops here, which keeps the query short in a city. */
const MOST_COUNTED = 20;

export async function setWantsNewDogs(
  tx: Database,
  userId: string,
  isWanted: boolean,
  now: Date,
): Promise<void> {
  await tx
    .update(users)
    .set({ newDogsSince: isWanted ? now : null })
    .where(and(eq(users.id, userId), isWanted ? isNull(users.newDogsSince) : undefined));
}

function isDue(now: Date): SQL | undefined {
  const { newDogsSince, newDogsToldAt } = users;
  const hasRested = or(isNull(newDogsToldAt), lte(newDogsToldAt, subHours(now, 24)));
  return and(isNotNull(newDogsSince), hasRested, isActive);
}

async function countNewDogs(
  tx: Database,
  userId: string,
  home: number,
  since: Date,
): Promise<number> {
  const cells = cellsWithin(home, WIDEST_RADIUS_KM).map(({ cell }) => cell);
  const found = await tx
    .select({ id: dogs.id })
    .from(dogs)
    .innerJoin(users, eq(users.id, dogs.ownerId))
    .leftJoin(passes, and(eq(passes.dogId, dogs.id), eq(passes.userId, userId)))
    .where(
      and(
        sql`${users.cell} = any(${sql.param(cells)}::int[])`,
        gt(dogs.createdAt, since),
        isShownTo(userId),
        not(isCaredForBy(userId)),
        isNull(passes.dogId),
      ),
    )
    .limit(MOST_COUNTED + 1);
  return found.length;
}

/** It names no dog, so nothing of another account outlives a block or a deletion. */
function wording(count: number): { title: string; body: string } {
  const where = `within ${WIDEST_RADIUS_KM} km of your area.`;
  if (count === 1) return { title: 'A new dog nearby', body: `A dog has joined ${where}` };
  const number = count > MOST_COUNTED ? `Over ${MOST_COUNTED}` : count;
  return { title: 'New dogs nearby', body: `${number} dogs have joined ${where}` };
}

async function tellIfDue(tx: Database, userId: string, now: Date): Promise<void> {
  const isUser = eq(users.id, userId);
  const [user] = await tx
    .select({ home: users.cell, since: users.newDogsSince })
    .from(users)
    .where(and(isUser, isDue(now)))
    .for('no key update');
  if (!user?.since || user.home === null) return;

  // After a move, the dogs that have long lived in the new area are no news.
  const since = max([user.since, subHours(now, 24 * limits.newDogDays)]);
  const count = await countNewDogs(tx, userId, user.home, since);
  if (count === 0) return;
  await tx.update(users).set({ newDogsSince: now, newDogsToldAt: now }).where(isUser);
  await notify(tx, {
    ...wording(count),
    recipients: [userId],
    topic: 'nearby',
    subject: { type: 'nearby', id: userId },
    actorId: null,
    at: now,
  });
}

/** Gives each user who asked one inbox item in 24 hours at most. Later dogs wait for the next. */
export async function tellOfNewDogs({ db, clock }: Context): Promise<void> {
  for (const { id } of await db.select({ id: users.id }).from(users).where(isDue(clock.now()))) {
    await db.transaction((tx) => tellIfDue(tx, id, clock.now()));
    await yieldToRequests();
  }
}
