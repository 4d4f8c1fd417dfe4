import { randomInt } from 'node:crypto';
import { profileApi, type Account, type AccountChanges } from '@dos/core/api/account/profile';
import { Refusal } from '@dos/core/api/errors';
import { utcToday } from '@dos/core/calendar';
import { approximate, cellCentre, cellOf, drawOffset, type Position } from '@dos/core/places/grid';
import { eq } from 'drizzle-orm';
import { found } from '../../access/found';
import type { Viewer } from '../../access/viewer';
import type { Context } from '../../context';
import { onlyRow, type Database } from '../../db/database';
import { users } from '../../db/schema/account/users';
import { setWantsNewDogs } from '../nearby/new-dogs';
import { requireMergeable } from '../conflicts';
import { plainPhotoUrls, setPhotos } from '../photos/attachments';
import { spend } from '../safety/caps/caps';
import { succeedFormerAccounts } from '../safety/former-accounts';

type User = typeof users.$inferSelect;
type Area = Pick<User, 'approxLat' | 'approxLng' | 'cell' | 'areaName'> &
  Record<'visitingCell' | 'visitingAreaName', null>;

function visitOf({ visitingCell, visitingAreaName, ...user }: User): Account['visiting'] {
  if (visitingCell === null) return null;
  const offset = { lat: user.offsetLat, lng: user.offsetLng };
  const { lat, lng } = approximate(cellCentre(visitingCell), offset);
  return { approxLat: lat, approxLng: lng, areaName: visitingAreaName ?? '' };
}

function toAccount(user: User): Account {
  return {
    id: user.id,
    phone: user.phone ?? '',
    displayName: user.displayName,
    avatarUrl: user.avatarUrl,
    approxLat: user.approxLat,
    approxLng: user.approxLng,
    areaName: user.areaName,
    visiting: visitOf(user),
    locationOffset: { lat: user.offsetLat, lng: user.offsetLng },
    mutedTopics: user.mutedTopics,
    wantsNewDogs: user.newDogsSince !== null,
    createdAt: user.createdAt.toISOString(),
  };
}

export async function findOrCreateAccount(
  tx: Database,
  phone: string,
  now: Date,
): Promise<Account> {
  const [existing] = await tx.select().from(users).where(eq(users.phone, phone));
  const suspension = new Refusal('forbidden', 'This account has been suspended.');
  if (existing?.suspendedAt) throw suspension;
  if (existing) return toAccount(existing);

  const offset = drawOffset(() => randomInt(2 ** 32) / 2 ** 32);
  const created = await tx
    .insert(users)
    .values({
      phone,
      offsetLat: offset.lat,
      offsetLng: offset.lng,
      createdAt: now,
      lastUsedOn: utcToday(now),
    })
    .returning();
  const account = toAccount(onlyRow(created));
  if ((await succeedFormerAccounts(tx, account, now)).isSuspended) throw suspension;
  return account;
}

export async function readAccount(db: Database, userId: string): Promise<Account> {
  return toAccount(found(await db.select().from(users).where(eq(users.id, userId)), 'account'));
}

/** The phone has already blurred the position. Doing it again keeps a faulty client's out too. */
async function areaAround(
  { db, gazetteer }: Context,
  userId: string,
  position: Position,
): Promise<Area> {
  const { locationOffset } = await readAccount(db, userId);
  const { lat, lng } = approximate(position, locationOffset);
  const town = await gazetteer.nearest(position);
  // Whoever moves house wants to see the new area, so a visit ends.
  const noVisit = { visitingCell: null, visitingAreaName: null };
  return {
    approxLat: lat,
    approxLng: lng,
    cell: cellOf(position),
    areaName: town.name,
    ...noVisit,
  };
}

export async function updateAccount(
  context: Context,
  viewer: Viewer,
  { approxLat: lat, approxLng: lng, ...edit }: AccountChanges,
): Promise<Account> {
  const area =
    lat !== undefined && lng !== undefined
      ? await areaAround(context, viewer.id, { lat, lng })
      : null;
  return context.db.transaction(async (tx) => {
    const held = await tx.select().from(users).where(eq(users.id, viewer.id)).for('no key update');
    const user = found(held, 'account');
    const { displayName, avatarUrl, mutedTopics, wantsNewDogs } = requireMergeable(
      profileApi.update,
      toAccount(user),
      { ...edit, ...area, avatarUrl: edit.avatarUrl && plainPhotoUrls([edit.avatarUrl])[0] },
    );
    if (area && user.cell !== null && area.cell !== user.cell) {
      await spend(tx, context, ['areaChanges', viewer.id]);
    }
    if (displayName || mutedTopics || area) {
      await tx
        .update(users)
        .set({ displayName, mutedTopics, ...area })
        .where(eq(users.id, viewer.id));
    }
    if (wantsNewDogs !== undefined) {
      await setWantsNewDogs(tx, viewer.id, wantsNewDogs, context.clock.now());
    }
    if (avatarUrl !== undefined) {
      await setPhotos(
        tx,
        viewer.id,
        { type: 'avatar', id: viewer.id },
        avatarUrl ? [avatarUrl] : [],
      );
    }
    return readAccount(tx, viewer.id);
  });
}
