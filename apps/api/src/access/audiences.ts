import type { Change, Subject } from '@dos/core/api/changes';
import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../db/database';
import { isOpenInvite } from './carers';
import { isCaredForBy, isOnShow } from './dogs';
import { isActiveUser, isUnblocked, isVisibleTo, type UserId } from './people';
import { hasPlaceInWalk, isNotOver } from './walks';

/** One user who may see one record privately. */
export type Listener = Change & { userId: string };

/** A fact about a record that follows from another. When it comes or goes, the record has changed. */
export type Mark = Change & {
  /** Someone who may see the record, and must hear even if that is what they lose. */
  userId: string | null;
  detail?: string | null;
};

/**
 * Selects a record's `id` with the `user_id` of each person who has a place in it. They see it for as
 * long as they may see its `host_id`: the owner, the organiser or the other of a pair.
 */
type Places = (now: Date) => SQL;

const carersOfDogs: Places = () => sql`
  select id, owner_id as user_id, owner_id as host_id from dogs
  union all
  select dog_id, user_id, owner_id from carers join dogs on dogs.id = dog_id where status = 'active'`;

function pairsOf(table: SQL, first: SQL, second: SQL): Places {
  return () => sql`
    select id, ${first} as user_id, ${second} as host_id from ${table}
    union all select id, ${second}, ${first} from ${table}`;
}

const oneself: Places = () => sql`select id, id as user_id, id as host_id from users`;

/** The editor always hears. Null means that nobody else does. */
const PLACES: Record<Subject, Places | null> = {
  account: oneself,
  export: oneself,
  inbox: null,
  favourite: null,
  pass: null,
  person: null,
  dog: carersOfDogs,
  health: carersOfDogs,
  invite: (now) => sql`
    select carers.id, owner_id as user_id, owner_id as host_id
    from carers join dogs on dogs.id = dog_id where ${isOpenInvite(now)}
    union all
    select carers.id, users.id, owner_id from carers join dogs on dogs.id = dog_id
    join users on users.phone = invited_phone where ${isOpenInvite(now)}`,
  friendship: pairsOf(sql`friendships`, sql`from_user_id`, sql`to_user_id`),
  conversation: pairsOf(sql`conversations`, sql`first_user_id`, sql`second_user_id`),
  walk: () => sql`
    select walks.id, walker.user_id, organizer_id as host_id
    from walks join walk_participants walker on walk_id = walks.id
    where ${hasPlaceInWalk(sql`walker.user_id`, sql`walker.status`)}`,
  business: () => sql`select id, owner_id as user_id, owner_id as host_id from businesses`,
  review: () => sql`
    select reviews.id, user_id, user_id as host_id
    from reviews join businesses on businesses.id = business_id,
      unnest(array[author_id, owner_id]) user_id
    where ${isUnblocked(sql`author_id`, sql`owner_id`)}`,
};

/** The subjects that two people can see privately together, apart from their friendship. */
const SHARED: Subject[] = ['dog', 'invite', 'conversation', 'walk'];

const [user, host] = [sql`place.user_id`, sql`place.host_id`];

const unionOf = (selects: SQL[]): SQL => sql.join(selects, sql` union all `);

function placesWhere(subject: Subject, condition: SQL, now: Date): SQL {
  const places = PLACES[subject];
  if (!places) throw new Error(`Only its editor hears of a change to ${subject}.`);
  return sql`select ${subject}::text subject, * from (${places(now)}) place where ${condition}`;
}

/** `offset 0` has each place checked by index, which also takes far less planning. */
function listenersIn(places: SQL, isOpen = isVisibleTo(user, host)): SQL {
  return sql`select subject, id, user_id as "userId" from (${places} offset 0) place where ${isOpen}`;
}

/** The places that either of two users has as the other's guest. */
function placesBetween(a: UserId, b: UserId, subjects: Subject[], now: Date): SQL {
  const isBetween = sql`user_id in (${a}, ${b}) and host_id in (${a}, ${b}) and user_id <> host_id`;
  return unionOf(subjects.map((subject) => placesWhere(subject, isBetween, now)));
}

/** A dog leaves a walk when it is hidden, dies or loses that carer. One still on follows its looks. */
const walksShowing = (dogId: string, now: Date): SQL => sql`
  select 'walk' as subject, walk_id as id, null as "userId",
    (select concat(name, photo_urls[1]) from walks where id = walk_id and ${isNotOver(now)}) as detail
  from walk_companions bringer join dogs on dogs.id = dog_id
  where dog_id = ${dogId} and ${isOnShow}
    and (bringer.user_id = owner_id or ${isCaredForBy(sql`bringer.user_id`)})`;

/** Selects marks on the records that a change to this one can reach. Each runs twice for a write. */
const DEPENDANTS: Partial<Record<Subject, (id: string, editorId: string, now: Date) => SQL[]>> = {
  dog: (id, _, now) => [
    listenersIn(
      placesWhere('invite', sql`id = any(array(select id from carers where dog_id = ${id}))`, now),
    ),
    walksShowing(id, now),
  ],
  // An invitation to a walk lasts as long as the friendship.
  friendship(id, _, now) {
    const side = (column: SQL): SQL => sql`(select ${column} from friendships where id = ${id})`;
    return [
      listenersIn(placesBetween(side(sql`from_user_id`), side(sql`to_user_id`), ['walk'], now)),
    ];
  },
  person: (id, editorId, now) => [listenersIn(placesBetween(id, editorId, SHARED, now))],
};

async function selectAll<Row extends Mark>(db: Database, selects: SQL[]): Promise<Row[]> {
  const results: Row[][] = [];
  for (const select of selects) results.push((await db.execute(select)).rows as Row[]);
  return results.flat();
}

export function readAudiences(db: Database, changes: Change[], now: Date): Promise<Listener[]> {
  const subjects = [...new Set(changes.map(({ subject }) => subject))];
  const listenersTo = (subject: Subject): SQL => {
    const ids = changes.filter((change) => change.subject === subject).map(({ id }) => id);
    // Inside a subquery, the list cannot make PostgreSQL plan each call afresh.
    const isChanged = sql`id = any((select ${sql.param(ids)}::uuid[])::uuid[])`;
    return listenersIn(placesWhere(subject, isChanged, now));
  };
  return selectAll(db, subjects.filter((subject) => PLACES[subject]).map(listenersTo));
}

export function readDependantMarks(
  db: Database,
  changes: Change[],
  editorId: string,
  now: Date,
): Promise<Mark[]> {
  return selectAll(
    db,
    changes.flatMap(({ subject, id }) => DEPENDANTS[subject]?.(id, editorId, now) ?? []),
  );
}

/** The audience of every record that this user shares, as it is while their account is open. */
export function readSharedAudiences(db: Database, userId: string, now: Date): Promise<Listener[]> {
  const isOpen = sql`(host_id = ${userId} or ${isActiveUser(host)}) and ${isUnblocked(user, host)}`;
  const listenersTo = (subject: Subject): SQL => {
    const own = listenersIn(placesWhere(subject, sql`user_id = ${userId}`, now), isOpen);
    const isShared = sql`id = any(array(select id from (${own}) own))`;
    return listenersIn(placesWhere(subject, isShared, now), isOpen);
  };
  return selectAll(db, SHARED.map(listenersTo));
}
