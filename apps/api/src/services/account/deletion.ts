import type { SharedDog } from '@dos/core/api/account/data';
import type { Change } from '@dos/core/api/changes';
import type { Page } from '@dos/core/api/common';
import { and, eq } from 'drizzle-orm';
import { isVisibleTo, personColumns } from '../../access/people';
import type { Viewer } from '../../access/viewer';
import type { Context } from '../../context';
import type { Database } from '../../db/database';
import { dataExports } from '../../db/schema/account/exports';
import { users } from '../../db/schema/account/users';
import { carers } from '../../db/schema/carers';
import { dogs } from '../../db/schema/dogs';
import { signalChange } from '../changes';
import { keepFormerAccount } from '../safety/former-accounts';
import { startReportsExpiry } from '../safety/report-copies';
import { closeAccount } from './closing';
import { markSessionsDeleted } from './sessions';

export async function listDogsAtStake({ db }: Context, viewer: Viewer): Promise<Page<SharedDog>> {
  const isOwned = eq(dogs.ownerId, viewer.id);
  const owned = await db
    .select({ id: dogs.id, name: dogs.name })
    .from(dogs)
    .where(isOwned)
    .orderBy(dogs.createdAt, dogs.id);
  const helpers = await db
    .select({ dogId: dogs.id, person: personColumns })
    .from(carers)
    .innerJoin(dogs, eq(dogs.id, carers.dogId))
    .innerJoin(users, eq(users.id, carers.userId))
    .where(and(isOwned, eq(carers.status, 'active'), isVisibleTo(viewer.id, users.id)))
    .orderBy(users.displayName);
  const items = owned.map((dog) => ({
    ...dog,
    coCarers: helpers.filter(({ dogId }) => dogId === dog.id).map(({ person }) => person),
  }));
  return { items: items.filter(({ coCarers }) => coCarers.length > 0), nextCursor: null };
}

/** Invites are bound to the number, so its next account would inherit them. */
async function leaveOthersDogs(tx: Database, phone: string, now: Date): Promise<void> {
  const isToNumber = eq(carers.invitedPhone, phone);
  const places = await tx.select().from(carers).where(isToNumber);
  if (places.length === 0) return;
  const changes = places.map(({ id, dogId, status }): Change =>
    status === 'active' ? { subject: 'dog', id: dogId } : { subject: 'invite', id },
  );
  await signalChange(tx, changes, now);
  await tx.delete(carers).where(isToNumber);
}

/** Hides the account and frees its number in one step. The purge job removes the rest. */
export function deleteAccount({ db, clock, jobs }: Context, { id }: Viewer): Promise<void> {
  const now = clock.now();
  return db.transaction(async (tx) => {
    const [user] = await tx
      .select({ phone: users.phone, suspendedAt: users.suspendedAt })
      .from(users)
      .where(eq(users.id, id))
      .for('no key update');
    if (!user?.phone) return;

    await startReportsExpiry(tx, id, now);
    await keepFormerAccount(tx, { ...user, id, phone: user.phone }, now);
    await markSessionsDeleted(tx, id);
    await closeAccount(tx, id, { phone: null, deletedAt: now }, now);
    await leaveOthersDogs(tx, user.phone, now);
    await tx.delete(dataExports).where(eq(dataExports.userId, id));
    await jobs.enqueue(tx, 'purge-accounts', {});
  });
}
