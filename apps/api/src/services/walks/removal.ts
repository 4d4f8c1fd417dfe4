import { Refusal } from '@dos/core/api/errors';
import { and, eq, sql } from 'drizzle-orm';
import { found } from '../../access/found';
import type { Viewer } from '../../access/viewer';
import { isNotOver } from '../../access/walks';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { walkParticipants } from '../../db/schema/walks';
import { notify } from '../inbox/notify';
import { holdWalk, requirePlanned, setAttendance } from './attending';

/** The walk is hidden from them for good. Repeating it changes nothing. */
export function removeParticipant(
  { db, clock }: Context,
  viewer: Viewer,
  walkId: string,
  userId: string,
): Promise<void> {
  const now = clock.now();
  return db.transaction(async (tx) => {
    const walk = await holdWalk(tx, viewer, walkId, now);
    if (walk.organizerId !== viewer.id) {
      throw new Refusal('forbidden', 'Only the organiser can remove someone from this walk.');
    }
    if (userId === viewer.id) {
      throw new Refusal('conflict', 'The organiser cannot leave a walk. Cancel it instead.');
    }
    const participants = await tx
      .select({ status: walkParticipants.status })
      .from(walkParticipants)
      .where(and(eq(walkParticipants.walkId, walkId), eq(walkParticipants.userId, userId)));
    const { status } = found(participants, 'person');
    requirePlanned(walk);
    await setAttendance(tx, { walkId, userId, status: 'left', isRemoved: true });
    if (status !== 'going') return;
    await notify(tx, {
      recipients: [userId],
      owedTo: sql`true`,
      topic: 'walks',
      title: 'You were taken off a walk',
      body: walk.title,
      subject: { type: 'walk', id: walkId },
      actorId: viewer.id,
      at: now,
    });
  });
}

/** For a block. Undoing it then gives no place back, though an open walk can be joined afresh. */
export async function dropFromEachOthersWalks(
  tx: Database,
  a: string,
  b: string,
  now: Date,
): Promise<void> {
  await tx.execute(sql`
    with dropped as (
      update walk_participants set status = 'left', is_removed = is_removed or not is_open
      from walks
      where walks.id = walk_id and ${isNotOver(now)}
        and (organizer_id, user_id) in ((${a}, ${b}), (${b}, ${a}))
      returning walk_id, user_id)
    delete from walk_companions where (walk_id, user_id) in (select * from dropped)`);
}
