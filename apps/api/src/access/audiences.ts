import type { Change, Subject } from '@dos/core/api/changes';
import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import { isOpenInvite } from './carers';
import { isOnShow } from './dogs';
import { isUnblocked, isVisibleTo, type UserId } from './people';
import { isInWalk } from './walks';

/** One user who may see one record privately. */
export type Listener = Change & { userId: string };

/** Selects a record's `id` with the `user_id` of each person who may see it privately. */
type Audience = (now: Date) => SQL;

const carersOfDogs: Audience = () => sql`
  select id, owner_id as user_id from dogs
  union all
  select dog_id, user_id from carers join dogs on dogs.id = dog_id
  where status = 'active' and ${isVisibleTo(sql`user_id`, sql`owner_id`)}`;

function pairsOf(table: SQL, first: SQL, second: SQL): Audience {
  const side = (own: SQL, other: SQL): SQL =>
    sql`select id, ${own} as user_id from ${table} where ${isVisibleTo(own, other)}`;
  return () => sql`${side(first, second)} union all ${side(second, first)}`;
}

const oneself: Audience = () => sql`select id, id as user_id from users`;

/** The editor always hears. Null means that nobody else does. */
const AUDIENCES: Record<Subject, Audience | null> = {
  account: oneself,
  export: oneself,
  inbox: null,
  favourite: null,
  pass: null,
  person: null,
  dog: carersOfDogs,
  health: carersOfDogs,
  invite: (now) => sql`
    select carers.id, owner_id as user_id from carers join dogs on dogs.id = dog_id
    where ${isOpenInvite(now)}
    union all
    select carers.id, users.id from carers join dogs on dogs.id = dog_id
    join users on users.phone = invited_phone
    where ${isOpenInvite(now)} and ${isVisibleTo(sql`users.id`, sql`owner_id`)}`,
  friendship: pairsOf(sql`friendships`, sql`from_user_id`, sql`to_user_id`),
  conversation: pairsOf(sql`conversations`, sql`first_user_id`, sql`second_user_id`),
  walk: () => sql`
    select walks.id, walker.user_id from walks join walk_participants walker on walk_id = walks.id
    where ${isInWalk(sql`walker.user_id`, sql`walker.status`)}`,
  business: () => sql`select id, owner_id as user_id from businesses`,
  review: () => sql`
    select reviews.id, user_id from reviews join businesses on businesses.id = business_id,
      unnest(array[author_id, owner_id]) user_id
    where ${isUnblocked(sql`author_id`, sql`owner_id`)}`,
};

/** The subjects that two people can see privately together, apart from their friendship. */
const SHARED: Subject[] = ['dog', 'invite', 'conversation', 'walk'];

function audienceOf(subject: Subject, now: Date): SQL {
  const audience = AUDIENCES[subject];
  if (!audience) throw new Error(`Only its editor hears of a change to ${subject}.`);
  return sql`(${audience(now)})`;
}

/** `ids` selects records of that subject. */
function listenersTo(subject: Subject, ids: SQL, now: Date): SQL {
  return sql`select ${subject}::text subject, id, user_id as "userId"
    from ${audienceOf(subject, now)} audience where id = any(array(${ids}))`;
}

function listenersSharingWith(userId: UserId, now: Date, subjects = SHARED): SQL {
  const ofSubject = (subject: Subject): SQL =>
    listenersTo(
      subject,
      sql`select id from ${audienceOf(subject, now)} own where user_id = ${userId}`,
      now,
    );
  return sql.join(subjects.map(ofSubject), sql` union all `);
}

/** A dog that is hidden, or has died, leaves its walks as their other participants see them. */
const walksShowing = (dogId: string): SQL => sql`
  select walk_id from walk_companions join dogs on dogs.id = dog_id
  where dog_id = ${dogId} and ${isOnShow}`;

/** Records that a change to another can open or close to someone. */
const DEPENDANTS: Partial<Record<Subject, (id: string, editorId: string, now: Date) => SQL>> = {
  dog: (id, _, now) => sql`
    ${listenersTo('invite', sql`select id from carers where dog_id = ${id}`, now)} union all
    ${listenersTo('walk', walksShowing(id), now)}`,
  // An invitation to a walk lasts as long as the friendship.
  friendship: (_, editorId, now) => listenersSharingWith(editorId, now, ['walk']),
  person: (id, editorId, now) => sql`
    select * from (${listenersSharingWith(editorId, now)}) shared
    where "userId" in (${id}, ${editorId})`,
};

async function select(db: Database, listeners: SQL): Promise<Listener[]> {
  return (await db.execute<Pick<Listener, keyof Listener>>(listeners)).rows;
}

export async function readAudience(
  db: Database,
  { subject, id }: Change,
  now: Date,
): Promise<Listener[]> {
  return AUDIENCES[subject] ? select(db, listenersTo(subject, sql`select ${id}::uuid`, now)) : [];
}

export async function readDependantAudiences(
  db: Database,
  { subject, id }: Change,
  editorId: string,
  now: Date,
): Promise<Listener[]> {
  const listeners = DEPENDANTS[subject]?.(id, editorId, now);
  return listeners ? select(db, listeners) : [];
}

/** The audience of every record that this user shares. */
export function readSharedAudiences(db: Database, userId: string, now: Date): Promise<Listener[]> {
  return select(db, listenersSharingWith(userId, now));
}
