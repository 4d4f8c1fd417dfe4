import { Refusal } from '@dos/core/api/errors';
import type { NewFriendRequest } from '@dos/core/api/friends/friendships';
import type { RequestReason } from '@dos/core/friends/reasons';
import { and, eq, sql } from 'drizzle-orm';
import { isOnShow, isShownTo } from '../../access/dogs';
import { found, notFound } from '../../access/found';
import type { Viewer } from '../../access/viewer';
import type { Database } from '../../db/database';
import { dogs } from '../../db/schema/dogs';
import { walkParticipants } from '../../db/schema/walks';

interface NamedDog {
  id: string;
  name: string;
}

/** Whom a request goes to, which dogs it names, and why. */
export interface Introduction {
  userId: string;
  viaDog: NamedDog | null;
  fromDog: NamedDog | null;
  reason: RequestReason | null;
}

const REASON_SENTENCES: Record<RequestReason, string> = {
  'walk-together': 'They suggest a walk together.',
  play: 'They suggest some play.',
  'calm-company': 'They are looking for calm company.',
  'puppy-socialising': 'They suggest some puppy socialising.',
};

async function findRecipient(
  tx: Database,
  viewerId: string,
  input: NewFriendRequest,
): Promise<Pick<Introduction, 'userId' | 'viaDog'>> {
  if ('viaDogId' in input) {
    const shown = await tx
      .select({ userId: dogs.ownerId, viaDog: { id: dogs.id, name: dogs.name } })
      .from(dogs)
      .where(and(eq(dogs.id, input.viaDogId), isShownTo(viewerId)))
      .for('key share');
    return found(shown, 'dog');
  }
  const onWalk = await tx
    .select({ userId: walkParticipants.userId })
    .from(walkParticipants)
    .where(and(eq(walkParticipants.walkId, input.viaWalkId), eq(walkParticipants.status, 'going')));
  const isGoing = (id: string): boolean => onWalk.some(({ userId }) => userId === id);
  if (!isGoing(viewerId) || !isGoing(input.toUserId)) throw notFound('person');
  return { userId: input.toUserId, viaDog: null };
}

/** Only an owner may name a dog: a co-carer would tell a stranger who its carers are. */
async function findSendersDog(tx: Database, viewerId: string, id: string): Promise<NamedDog> {
  const owned = await tx
    .select({ name: dogs.name, isListed: sql<boolean>`${isOnShow}` })
    .from(dogs)
    .where(and(eq(dogs.id, id), eq(dogs.ownerId, viewerId)))
    .for('key share');
  const { name, isListed } = found(owned, 'dog');
  if (isListed) return { id, name };
  throw new Refusal('invalid', `Others cannot see ${name}, so a request cannot name this dog.`);
}

export async function findIntroduction(
  tx: Database,
  viewerId: string,
  input: NewFriendRequest,
): Promise<Introduction> {
  return {
    ...(await findRecipient(tx, viewerId, input)),
    fromDog: input.fromDogId ? await findSendersDog(tx, viewerId, input.fromDogId) : null,
    reason: input.reason ?? null,
  };
}

export function requestNotice(sender: Viewer, { viaDog, fromDog, reason }: Introduction): string {
  const who = fromDog ? `${sender.displayName} and ${fromDog.name}` : sender.displayName;
  const request = viaDog
    ? `${who} would like to be friends with you and ${viaDog.name}.`
    : `${who}, from your walk, would like to be friends.`;
  return reason ? `${request} ${REASON_SENTENCES[reason]}` : request;
}
