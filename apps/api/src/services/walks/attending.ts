import { Refusal, fieldRefusal } from '@dos/core/api/errors';
import type { Walk } from '@dos/core/api/walks';
import { and, eq, inArray } from 'drizzle-orm';
import { isCaredForBy } from '../../access/dogs';
import { requireExpected } from '../../access/expected-state';
import { found } from '../../access/found';
import type { Viewer } from '../../access/viewer';
import { isWalkShownTo } from '../../access/walks';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { lock } from '../../db/locks';
import { dogs } from '../../db/schema/dogs';
import { walkCompanions, walkParticipants, walks } from '../../db/schema/walks';
import { notify } from '../inbox/notify';
import { spend } from '../safety/caps/caps';
import { readWalk, statusOf } from './reading';

type HeldWalk = typeof walks.$inferSelect & Pick<Walk, 'status' | 'myStatus'>;

type Standing = NonNullable<Walk['myStatus']> | 'outside';

const NEWS: Record<Standing, string> = {
  outside: 'You are no longer invited to this walk.',
  invited: 'You have not joined this walk.',
  going: 'You have already joined this walk.',
  left: 'You have since said that you cannot come. Join again if you can.',
};

/** The walk, if the viewer may see it. Other changes to it wait until the transaction ends. */
export async function holdWalk(
  tx: Database,
  viewer: Viewer,
  walkId: string,
  now: Date,
): Promise<HeldWalk> {
  await lock(tx, 'walk', walkId);
  const rows = await tx
    .select({ walk: walks, myStatus: walkParticipants.status })
    .from(walks)
    .leftJoin(
      walkParticipants,
      and(eq(walkParticipants.walkId, walks.id), eq(walkParticipants.userId, viewer.id)),
    )
    .where(and(eq(walks.id, walkId), isWalkShownTo(viewer, now)));
  const { walk, myStatus } = found(rows, 'walk');
  return { ...walk, myStatus, status: statusOf(walk, now) };
}

export function requirePlanned({ status }: HeldWalk): void {
  if (status === 'cancelled') throw new Refusal('conflict', 'This walk was cancelled.');
  if (status === 'done') throw new Refusal('conflict', 'This walk is over.');
}

export async function setAttendance(
  tx: Database,
  { walkId, userId, status, isRemoved = false }: typeof walkParticipants.$inferInsert,
  dogIds: string[] = [],
): Promise<void> {
  await tx
    .insert(walkParticipants)
    .values({ walkId, userId, status, isRemoved })
    .onConflictDoUpdate({
      target: [walkParticipants.walkId, walkParticipants.userId],
      set: { status, isRemoved },
    });
  await tx
    .delete(walkCompanions)
    .where(and(eq(walkCompanions.walkId, walkId), eq(walkCompanions.userId, userId)));
  if (dogIds.length === 0) return;

  const cared = await tx
    .select({ id: dogs.id })
    .from(dogs)
    .where(and(inArray(dogs.id, dogIds), isCaredForBy(userId), eq(dogs.hasDied, false)))
    .for('key share');
  if (cared.length < dogIds.length) {
    throw fieldRefusal('dogIds', 'You can only bring dogs that you look after.');
  }
  await tx.insert(walkCompanions).values(dogIds.map((dogId) => ({ walkId, userId, dogId })));
}

function tellOrganizer(
  tx: Database,
  viewer: Viewer,
  walk: HeldWalk,
  news: string,
  at: Date,
): Promise<string[]> {
  return notify(tx, {
    recipients: [walk.organizerId],
    topic: 'walks',
    title: `${viewer.displayName} ${news}`,
    body: walk.title,
    subject: { type: 'walk', id: walk.id },
    actorId: viewer.id,
    at,
  });
}

export function joinWalk(
  context: Context,
  viewer: Viewer,
  walkId: string,
  dogIds?: string[],
  expected?: Standing,
): Promise<Walk> {
  const now = context.clock.now();
  return context.db.transaction(async (tx) => {
    const walk = await holdWalk(tx, viewer, walkId, now);
    requirePlanned(walk);
    requireExpected(expected, walk.myStatus ?? 'outside', NEWS);
    await setAttendance(tx, { walkId, userId: viewer.id, status: 'going' }, dogIds);
    if (walk.myStatus !== 'going') {
      await spend(tx, context, ['joinsOfWalk', viewer.id, walkId]);
      await tellOrganizer(tx, viewer, walk, 'joined your walk', now);
    }
    return readWalk(tx, viewer, walkId, now);
  });
}

export function leaveWalk(
  { db, clock }: Context,
  viewer: Viewer,
  walkId: string,
  expected?: 'invited' | 'going',
): Promise<void> {
  const now = clock.now();
  return db.transaction(async (tx) => {
    const walk = await holdWalk(tx, viewer, walkId, now);
    if (walk.organizerId === viewer.id) {
      throw new Refusal('conflict', 'The organiser cannot leave a walk. Cancel it instead.');
    }
    if (walk.myStatus === null || walk.myStatus === 'left') return;
    requirePlanned(walk);
    requireExpected(expected, walk.myStatus, NEWS);
    await setAttendance(tx, { walkId, userId: viewer.id, status: 'left' });
    await tellOrganizer(tx, viewer, walk, "can't come to your walk", now);
  });
}
