import { randomUUID } from 'node:crypto';
import type { InboxTopic, NotificationSubject } from '@dos/core/api/inbox';
import { addHours } from 'date-fns/addHours';
import { sql, type SQL } from 'drizzle-orm';
import { isActive, isUnblocked } from '../../access/people';
import type { Database } from '../../db/database';
import { lock } from '../../db/locks';
import { users } from '../../db/schema/account/users';
import { sendSignal, type Signal } from '../../realtime/signals';
import { ALERT_CAPS } from '../safety/caps/table';
import { capKey, liveUses } from '../safety/caps/uses';

type CappedTopic = keyof typeof ALERT_CAPS;

/** Who caused it. They are not told, nor is anyone with a block between them. */
type Cause =
  { actorId: string; topic: CappedTopic | 'messages' } | { actorId: null; topic: InboxTopic };

type Audience = Cause & {
  /** User ids, or a condition on `users`. */
  recipients: string[] | SQL;
  /** A condition on `users`: these hear even past the cap, because their own act led to it. */
  owedTo?: SQL;
  title: string;
  at: Date;
};

interface Event {
  body: string;
  subject: { type: NotificationSubject; id: string };
  /** Give the same one on a retry, and nobody is told twice. */
  eventId?: string;
}

export type Notice = Audience & Event;

/** The id of each event's subject, for the `recipients` condition of `notifyOfEach`. */
export const eventSubjectId = sql`event.subject_id`;

/** Whether `earlier`, the same actor's item on the same topic, is outdated by `due`. */
function isRepeatIn(topic: InboxTopic): SQL {
  // Each request has a new id, but two people have one friendship.
  if (topic === 'friends') return sql`true`;
  return topic === 'announcements' ? sql`false` : sql`earlier.subject_id = due.subject_id`;
}

/** Whether the joined user may be alerted, and the statement that counts those who were `told`. */
async function holdAlertCap(tx: Database, notice: Audience): Promise<[SQL, SQL]> {
  if (notice.actorId === null || notice.topic === 'messages') return [sql`true`, sql`select`];
  const { actorId, topic, at, owedTo = sql`false` } = notice;
  const { max, hours } = ALERT_CAPS[topic];
  const name = `alerts:${topic}`;
  await lock(tx, `cap:${name}`, actorId);
  const uses = liveUses(capKey(name, [actorId, sql`${users.id}`]), at);
  return [
    sql`(${owedTo}) or (select count(*) from (${uses}) uses) < ${max}`,
    sql`insert into cap_uses (cap_key, lifts_at)
      select ${capKey(name, [actorId, sql`user_id`])}, ${addHours(at, hours).toISOString()}::timestamptz
      from told`,
  ];
}

/**
 * Writes inbox rows for those who want them and signals their sockets. Returns who was told.
 * A repeat takes the place of the actor's earlier item. Past the cap, it only rewords that item.
 */
export function notify(tx: Database, notice: Notice): Promise<string[]> {
  return notifyOfEach(tx, notice, [notice]);
}

/** As `notify`, for any number of like events at once. */
export async function notifyOfEach(
  tx: Database,
  audience: Audience,
  events: Event[],
): Promise<string[]> {
  if (events.length === 0) return [];
  const { recipients, topic, title, actorId, at } = audience;
  const isRecipient = Array.isArray(recipients)
    ? sql`${users.id} = any(${sql.param(recipients)}::uuid[])`
    : recipients;
  const mayHearFromActor = actorId
    ? sql`${users.id} <> ${actorId} and ${isUnblocked(actorId, users.id)}`
    : sql`true`;
  const eventRows = events.map(({ eventId = randomUUID(), body, subject }) => ({
    id: eventId,
    body,
    subject_type: subject.type,
    subject_id: subject.id,
  }));
  const [hasRoom, countAlerts] = await holdAlertCap(tx, audience);
  const isOutdated = sql`earlier.user_id = due.user_id and earlier.actor_id = ${actorId}::uuid
    and earlier.topic = ${topic} and earlier.event_id <> due.id and ${isRepeatIn(topic)}`;

  // `offset 0` finds each event's recipients by index, instead of scanning every user once.
  const { rows } = await tx.execute<{ eventId: string; userIds: string[] }>(sql`
    with due as (
      select event.*, recipient.* from json_to_recordset(${JSON.stringify(eventRows)}::text::json)
        event (id uuid, body text, subject_type text, subject_id uuid), lateral (
        select ${users.id} as user_id, ${hasRoom} as has_room from ${users}
        where (${isRecipient}) and ${isActive} and ${mayHearFromActor}
          and ${topic} <> all(${users.mutedTopics})
          and not exists (
            select from notifications same where same.event_id = event.id and same.user_id = ${users.id})
        offset 0) recipient),
    replaced as (
      delete from notifications earlier using due where due.has_room and ${isOutdated}),
    reworded as (
      update notifications earlier set title = ${title}, body = due.body, subject_id = due.subject_id
      from due where not due.has_room and ${isOutdated}),
    told as (
      insert into notifications
        (event_id, user_id, actor_id, topic, title, body, subject_type, subject_id, created_at)
      select id, user_id, ${actorId}::uuid, ${topic}, ${title}, body, subject_type, subject_id,
        ${at.toISOString()}::timestamptz
      from due where has_room
      on conflict do nothing
      returning event_id, user_id),
    counted as (${countAlerts})
    select event_id as "eventId", json_agg(user_id) as "userIds" from told group by event_id`);

  await sendSignal(tx, ...rows.map((row): Signal => ({ kind: 'notification', ...row })));
  return rows.flatMap(({ userIds }) => userIds);
}
