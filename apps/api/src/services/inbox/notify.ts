import { randomUUID } from 'node:crypto';
import type { InboxTopic, NotificationSubject } from '@dos/core/api/inbox';
import { sql, type SQL } from 'drizzle-orm';
import { isActive, isUnblocked } from '../../access/people';
import type { Database } from '../../db/database';
import { users } from '../../db/schema/account/users';
import { sendSignal, type Signal } from '../../realtime/signals';

export interface Notice {
  /** User ids, or a condition on `users`. */
  recipients: string[] | SQL;
  topic: InboxTopic;
  title: string;
  body: string;
  subject: { type: NotificationSubject; id: string };
  /** Who caused it. They are not told, nor is anyone with a block between them. */
  actorId: string | null;
  at: Date;
  /** Give the same one on a retry, and nobody is told twice. */
  eventId?: string;
}

type Event = Pick<Notice, 'body' | 'subject' | 'eventId'>;

/** The id of each event's subject, for the `recipients` condition of `notifyOfEach`. */
export const eventSubjectId = sql`event.subject_id`;

/** Writes inbox rows for those who want them and signals their sockets. Returns who was told. */
export function notify(tx: Database, notice: Notice): Promise<string[]> {
  return notifyOfEach(tx, notice, [notice]);
}

/** As `notify`, for any number of like events in two statements. */
export async function notifyOfEach(
  tx: Database,
  { recipients, topic, title, actorId, at }: Omit<Notice, keyof Event>,
  events: Event[],
): Promise<string[]> {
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

  // `offset 0` finds each event's recipients by index, instead of scanning every user once.
  const { rows } = await tx.execute<{ eventId: string; userIds: string[] }>(sql`
    with told as (
      insert into notifications
        (event_id, user_id, actor_id, topic, title, body, subject_type, subject_id, created_at)
      select event.id, recipient.id, ${actorId}::uuid, ${topic}, ${title}, event.body,
        event.subject_type, event.subject_id, ${at.toISOString()}::timestamptz
      from json_to_recordset(${JSON.stringify(eventRows)}::text::json)
        event (id uuid, body text, subject_type text, subject_id uuid), lateral (
        select ${users.id} from ${users}
        where (${isRecipient}) and ${isActive} and ${mayHearFromActor}
          and ${topic} <> all(${users.mutedTopics})
        offset 0) recipient
      on conflict do nothing
      returning event_id, user_id)
    select event_id as "eventId", json_agg(user_id) as "userIds" from told group by event_id`);

  await sendSignal(tx, ...rows.map((row): Signal => ({ kind: 'notification', ...row })));
  return rows.flatMap(({ userIds }) => userIds);
}
