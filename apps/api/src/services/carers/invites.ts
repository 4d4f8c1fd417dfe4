import { randomUUID } from 'node:crypto';
import type { Invite, InviteOutcome, NewInvite } from '@dos/core/api/carers';
import type { Page } from '@dos/core/api/common';
import type { CaredDog } from '@dos/core/api/dogs';
import { Refusal, fieldRefusal } from '@dos/core/api/errors';
import { limits } from '@dos/core/limits';
import { and, desc, eq, inArray, or } from 'drizzle-orm';
import { inviteExpiry, isAddressedTo, isCoCarer, isOpenInvite } from '../../access/carers';
import { requireCarer, requireOwnerRole } from '../../access/dogs';
import { found } from '../../access/found';
import { isActive, nameInNotices, personColumns } from '../../access/people';
import type { Viewer } from '../../access/viewer';
import type { Context } from '../../context';
import { isRepeatedCreate } from '../../db/client-ids';
import { onlyRow, type Database } from '../../db/database';
import { users } from '../../db/schema/account/users';
import { carers } from '../../db/schema/carers';
import { dogs } from '../../db/schema/dogs';
import { inviteText } from '../account/text-wording';
import { countText, mayStillArrive, requirePhone, sendText } from '../account/texts';
import { selectCaredDogs } from '../dogs/profiles';
import { notify } from '../inbox/notify';
import { toInvitedCarer } from './carers';

type CarerRow = typeof carers.$inferSelect;

interface InviteRequest extends NewInvite {
  dogId: string;
  /** The network address that asked, for the caps on texts. */
  address: string;
  /** Where the link leads. Never from a request's headers, which its sender chooses. */
  linkOrigin: string | undefined;
}

/** Takes one of the dog's places for this number, or returns the invite that already has. */
async function holdPlace(
  tx: Database,
  viewer: Viewer,
  invite: Pick<CarerRow, 'id' | 'dogId' | 'invitedPhone' | 'invitedAt'>,
): Promise<{ row: CarerRow; isNew: boolean }> {
  const { id, dogId, invitedPhone, invitedAt } = invite;
  const access = await requireCarer(tx, viewer.id, dogId, { forUpdate: true });
  requireOwnerRole(access, 'invite co-carers');
  if (await tx.$count(users, and(eq(users.id, viewer.id), eq(users.phone, invitedPhone)))) {
    throw fieldRefusal('phone', 'That is your own number.');
  }

  const isOfDog = eq(carers.dogId, dogId);
  const held = await tx
    .select()
    .from(carers)
    .where(and(isOfDog, or(isCoCarer, isOpenInvite(invitedAt))));
  const row = held.find((carer) => carer.invitedPhone === invitedPhone);
  if (row?.status === 'active') throw fieldRefusal('phone', 'They are already a co-carer.');
  if (row) return { row, isNew: false };
  if (await isRepeatedCreate(tx, carers.id, id, isOfDog)) {
    throw new Refusal('conflict', 'That invite has already been sent.');
  }
  if (held.length >= limits.coCarers) {
    throw new Refusal(
      'limit_reached',
      `A dog can have ${limits.coCarers} co-carers at most, counting pending invites.`,
    );
  }
  const values = { ...invite, status: 'pending' } as const;
  return { row: onlyRow(await tx.insert(carers).values(values).returning()), isNew: true };
}

/** Puts a number's open invites in its account's inbox, each once. Without an account, nothing. */
export async function announceInvites(tx: Database, phone: string, now: Date): Promise<void> {
  const invites = await tx
    .select({
      id: carers.id,
      dogName: dogs.name,
      owner: { id: users.id, displayName: nameInNotices },
    })
    .from(carers)
    .innerJoin(dogs, eq(dogs.id, carers.dogId))
    .innerJoin(users, eq(users.id, dogs.ownerId))
    .where(and(eq(carers.invitedPhone, phone), isOpenInvite(now), isActive));
  for (const { id, dogName, owner } of invites) {
    await notify(tx, {
      recipients: eq(users.phone, phone),
      topic: 'carers',
      title: 'Co-carer invitation',
      body: `${owner.displayName} invited you to help look after ${dogName}.`,
      subject: { type: 'invite', id },
      actorId: owner.id,
      at: now,
      eventId: id,
    });
  }
}

export async function inviteCarer(
  context: Context,
  viewer: Viewer,
  { id = randomUUID(), phone, dogId, address, linkOrigin }: InviteRequest,
): Promise<InviteOutcome> {
  const { db, clock } = context;
  const invitedPhone = requirePhone(phone);
  const { row, counted } = await db.transaction(async (tx) => {
    const held = await holdPlace(tx, viewer, { id, dogId, invitedPhone, invitedAt: clock.now() });
    const text = {
      to: invitedPhone,
      text: inviteText(id, linkOrigin),
      address,
      senderId: viewer.id,
    };
    return { row: held.row, counted: held.isNew ? await countText(tx, context, text) : null };
  });
  const outcome = { ...toInvitedCarer(row), wasAlreadyInvited: !counted };
  if (!counted) return outcome;
  try {
    await sendText(context, counted);
  } catch (error) {
    if (!mayStillArrive(error)) {
      await db.delete(carers).where(and(eq(carers.id, id), eq(carers.status, 'pending')));
    }
    throw error;
  } finally {
    await db.transaction((tx) => announceInvites(tx, invitedPhone, clock.now()));
  }
  return outcome;
}

export async function listMyInvites({ db, clock }: Context, viewer: Viewer): Promise<Page<Invite>> {
  const rows = await db
    .select({
      id: carers.id,
      invitedAt: carers.invitedAt,
      dogName: dogs.name,
      photoUrls: dogs.photoUrls,
      owner: personColumns,
    })
    .from(carers)
    .innerJoin(dogs, eq(dogs.id, carers.dogId))
    .innerJoin(users, eq(users.id, dogs.ownerId))
    .where(and(isAddressedTo(viewer.id), isOpenInvite(clock.now())))
    .orderBy(desc(carers.invitedAt), carers.id)
    .limit(limits.pageSize);
  const items = rows.map(({ invitedAt, photoUrls, ...invite }) => ({
    ...invite,
    dogPhotoUrl: photoUrls[0] ?? null,
    expiresAt: inviteExpiry(invitedAt),
  }));
  return { items, nextCursor: null };
}

/** Records the answer and returns the dog. Giving the same answer again changes nothing. */
async function answerInvite(
  tx: Database,
  viewer: Viewer,
  { inviteId, now }: { inviteId: string; now: Date },
  status: 'active' | 'declined',
): Promise<typeof dogs.$inferSelect> {
  const isThisInvite = eq(carers.id, inviteId);
  const itsDog = tx.select({ id: carers.dogId }).from(carers).where(isThisInvite);
  // Takes turns with a revocation or a transfer.
  await tx.select({ id: dogs.id }).from(dogs).where(inArray(dogs.id, itsDog)).for('no key update');

  const userId = status === 'active' ? viewer.id : null;
  const isRepeat = and(eq(carers.status, status), userId ? eq(carers.userId, userId) : undefined);
  const rows = await tx
    .select({ dog: dogs })
    .from(carers)
    .innerJoin(dogs, eq(dogs.id, carers.dogId))
    .where(and(isThisInvite, isAddressedTo(viewer.id), or(isOpenInvite(now), isRepeat)));
  const { dog } = found(rows, 'invite');
  await tx.update(carers).set({ status, userId }).where(isThisInvite);
  return dog;
}

export function acceptInvite(
  { db, clock }: Context,
  viewer: Viewer,
  inviteId: string,
): Promise<CaredDog> {
  const now = clock.now();
  return db.transaction(async (tx) => {
    const dog = await answerInvite(tx, viewer, { inviteId, now }, 'active');
    await notify(tx, {
      recipients: [dog.ownerId],
      topic: 'carers',
      title: dog.name,
      body: `${viewer.displayName} is now a co-carer.`,
      subject: { type: 'dog', id: dog.id },
      actorId: viewer.id,
      at: now,
      eventId: inviteId,
    });
    return found(await selectCaredDogs(tx, viewer.id, eq(dogs.id, dog.id)), 'dog');
  });
}

/** The owner is not told by whom: the invite just leaves their list. */
export async function declineInvite(
  { db, clock }: Context,
  viewer: Viewer,
  inviteId: string,
): Promise<void> {
  const now = clock.now();
  await db.transaction((tx) => answerInvite(tx, viewer, { inviteId, now }, 'declined'));
}
