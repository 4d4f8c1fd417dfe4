import type { ActiveCarer, Carer, InvitedCarer } from '@dos/core/api/carers';
import type { Page } from '@dos/core/api/common';
import type { CaredDog } from '@dos/core/api/dogs';
import { Refusal } from '@dos/core/api/errors';
import { and, eq, gt, inArray, or } from 'drizzle-orm';
import { inviteExpiry, isCoCarer, isOpenInvite } from '../../access/carers';
import { requireCarer, requireOwnerRole } from '../../access/dogs';
import { requireExpected } from '../../access/expected-state';
import { found } from '../../access/found';
import { isVisibleTo, personColumns } from '../../access/people';
import type { Viewer } from '../../access/viewer';
import type { Context } from '../../context';
import { onlyRow, type Database } from '../../db/database';
import { users } from '../../db/schema/account/users';
import { carers } from '../../db/schema/carers';
import { dogs } from '../../db/schema/dogs';
import { notifications } from '../../db/schema/inbox';
import { walkCompanions, walks } from '../../db/schema/walks';
import { selectCaredDogs } from '../dogs/profiles';
import { notify } from '../inbox/notify';
import { spend } from '../safety/caps/caps';

export function toInvitedCarer(row: typeof carers.$inferSelect): InvitedCarer {
  const { id, invitedPhone, invitedAt } = row;
  const expiresAt = inviteExpiry(invitedAt);
  return { id, role: 'cocarer', status: 'pending', invitedPhone, expiresAt };
}

/** The owner sees everyone who holds a place, even across a block, so that they can free it. */
export async function listCarers(
  { db, clock }: Context,
  viewer: Viewer,
  dogId: string,
): Promise<Page<Carer>> {
  const { dog, role } = await requireCarer(db, viewer.id, dogId);
  const isListed =
    role === 'owner'
      ? or(isCoCarer, isOpenInvite(clock.now()))
      : and(isCoCarer, isVisibleTo(viewer.id, carers.userId));
  const [owners, rows] = await Promise.all([
    db.select(personColumns).from(users).where(eq(users.id, dog.ownerId)),
    db
      .select({ carer: carers, person: personColumns })
      .from(carers)
      .leftJoin(users, eq(users.id, carers.userId))
      .where(and(eq(carers.dogId, dogId), isListed))
      .orderBy(carers.invitedAt, carers.id),
  ]);
  const person = onlyRow(owners);
  const owner: ActiveCarer = { id: person.id, role: 'owner', status: 'active', person };
  const others = rows.map(({ carer, person }): Carer =>
    person ? { id: carer.id, role: 'cocarer', status: 'active', person } : toInvitedCarer(carer),
  );
  return { items: [owner, ...others], nextCursor: null };
}

async function takeOffWalks(tx: Database, userId: string, dogId: string, now: Date): Promise<void> {
  const isTheirs = and(eq(walkCompanions.userId, userId), eq(walkCompanions.dogId, dogId));
  const upcoming = tx.select({ id: walks.id }).from(walks).where(gt(walks.startAt, now));
  await tx.delete(walkCompanions).where(and(isTheirs, inArray(walkCompanions.walkId, upcoming)));
}

/** The owner revokes an invite or removes a co-carer. A co-carer may remove only themself. */
export function removeCarer(
  { db, clock }: Context,
  viewer: Viewer,
  dogId: string,
  carerId: string,
  expected?: Carer['status'],
): Promise<void> {
  return db.transaction(async (tx) => {
    const access = await requireCarer(tx, viewer.id, dogId, { forUpdate: true });
    const isHeld = inArray(carers.status, ['pending', 'active']);
    const isTarget = and(eq(carers.id, carerId), eq(carers.dogId, dogId), isHeld);
    const rows = await tx
      .select({ userId: carers.userId })
      .from(carers)
      .where(isTarget)
      .for('update');
    const isLeaving = rows[0]?.userId === viewer.id;
    if (!isLeaving) requireOwnerRole(access, 'remove a carer');
    if (carerId === viewer.id) {
      throw new Refusal('conflict', 'Make a co-carer the owner before you leave.');
    }
    const { userId } = found(rows, 'carer');
    requireExpected(expected, userId === null ? 'pending' : 'active', {
      pending: 'That invite has not been accepted yet.',
      active: 'That invite has already been accepted, so they are now a co-carer.',
    });
    await tx.update(carers).set({ status: 'revoked' }).where(isTarget);
    if (userId === null) {
      await tx.delete(notifications).where(eq(notifications.eventId, carerId));
      return;
    }

    const { name, ownerId } = access.dog;
    await takeOffWalks(tx, userId, dogId, clock.now());
    await notify(tx, {
      recipients: [isLeaving ? ownerId : userId],
      topic: 'carers',
      title: name,
      body: isLeaving
        ? `${viewer.displayName} is no longer a co-carer.`
        : `${viewer.displayName} removed you as a co-carer.`,
      subject: { type: 'dog', id: dogId },
      actorId: viewer.id,
      at: clock.now(),
    });
  });
}

/** The two swap places. Pending invites were the former owner's to make, so they are revoked. */
export function transferDog(
  context: Context,
  viewer: Viewer,
  dogId: string,
  carerId: string,
): Promise<CaredDog> {
  const { db, clock } = context;
  return db.transaction(async (tx) => {
    const access = await requireCarer(tx, viewer.id, dogId, { forUpdate: true });
    requireOwnerRole(access, 'transfer ownership');
    const isOfDog = eq(carers.dogId, dogId);
    const heirs = await tx
      .select({ id: users.id })
      .from(carers)
      .innerJoin(users, eq(users.id, carers.userId))
      .where(and(eq(carers.id, carerId), isOfDog, isCoCarer, isVisibleTo(viewer.id, users.id)));
    const heir = found(heirs, 'co-carer');
    await spend(tx, context, ['dogs', heir.id]);

    const { phone } = onlyRow(await tx.select().from(users).where(eq(users.id, viewer.id)));
    await tx.update(dogs).set({ ownerId: heir.id }).where(eq(dogs.id, dogId));
    await tx
      .update(carers)
      .set({ status: 'revoked' })
      .where(and(isOfDog, or(eq(carers.id, carerId), eq(carers.status, 'pending'))));
    await tx.insert(carers).values({
      dogId,
      userId: viewer.id,
      invitedPhone: phone ?? '',
      status: 'active',
      invitedAt: clock.now(),
    });
    await notify(tx, {
      recipients: [heir.id],
      topic: 'carers',
      title: access.dog.name,
      body: `${viewer.displayName} made you the owner.`,
      subject: { type: 'dog', id: dogId },
      actorId: viewer.id,
      at: clock.now(),
    });
    return found(await selectCaredDogs(tx, viewer.id, eq(dogs.id, dogId)), 'dog');
  });
}
