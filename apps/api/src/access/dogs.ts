import type { CaredDog } from '@dos/core/api/dogs';
import { Refusal } from '@dos/core/api/errors';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import { dogs } from '../db/schema/dogs';
import { found } from './found';
import { isVisibleTo, type UserId } from './people';

// The predicates are for queries on `dogs`.

export type DogRole = CaredDog['role'];

/** The viewer owns the dog, or is an active co-carer who may see its owner. */
export function isCaredForBy(viewerId: UserId): SQL {
  return sql`(${dogs.id} in (
      select owned.id from dogs owned where owned.owner_id = ${viewerId}
      union all
      select carer.dog_id from carers carer
      where carer.user_id = ${viewerId} and carer.status = 'active')
    and ${isVisibleTo(viewerId, dogs.ownerId)})`;
}

/** Its owner lets others see it. */
export const isOnShow = sql`(not ${dogs.isHidden} and not ${dogs.hasDied})`;

/** The viewer may see the dog's public profile. */
export function isShownTo(viewerId: UserId): SQL {
  return sql`(${isOnShow} and ${isVisibleTo(viewerId, dogs.ownerId)})`;
}

/** Arrays of ids: a viewer's Nearby leaves out these dogs, and every dog of these owners. */
export function keptFromNearby(viewerId: UserId): Record<'ownerIds' | 'dogIds', SQL> {
  return {
    ownerIds: sql`array(
      select blocked_id from blocks where blocker_id = ${viewerId}
      union all select blocker_id from blocks where blocked_id = ${viewerId}) || ${viewerId}`,
    dogIds: sql`array(
      select dog_id from carers where user_id = ${viewerId} and status = 'active'
      union all select dog_id from passes where user_id = ${viewerId})`,
  };
}

export interface DogAccess {
  dog: typeof dogs.$inferSelect;
  role: DogRole;
}

/**
 * The dog and the viewer's role, or "not found" for anyone but a carer. With `forUpdate`, other
 * changes to the dog wait until the transaction ends.
 */
export async function requireCarer(
  db: Database,
  viewerId: string,
  dogId: string,
  { forUpdate = false } = {},
): Promise<DogAccess> {
  // Locked first, so that the role is read after whoever held the lock has committed.
  if (forUpdate) {
    await db.select({ id: dogs.id }).from(dogs).where(eq(dogs.id, dogId)).for('no key update');
  }
  const rows = await db
    .select()
    .from(dogs)
    .where(and(eq(dogs.id, dogId), isCaredForBy(viewerId)));
  const dog = found(rows, 'dog');
  return { dog, role: dog.ownerId === viewerId ? 'owner' : 'cocarer' };
}

/** `action` completes "Only the owner can …". */
export function requireOwnerRole({ role }: DogAccess, action: string): void {
  if (role !== 'owner') throw new Refusal('forbidden', `Only the owner can ${action}.`);
}
