import { randomUUID } from 'node:crypto';
import type { NotificationSubject, NotificationTopic } from '@dos/core/api/notifications';
import { sql, type SQL } from 'drizzle-orm';
import { isActive, isUnblocked } from '../access/people';
import type { Database } from '../db/database';
import { users } from '../db/schema/users';
import { sendSignal } from '../realtime/signals';

export interface Notice {
  /** User ids, or a condition on `users`. */
  recipients: string[] | SQL;
  topic: NotificationTopic;
  title: string;
  body: string;
  subject: { type: NotificationSubject; id: string };
  /** Who caused it. They are not told, nor is anyone with a block between them. */
  actorId: string | null;
  at: Date;
  /** Give the same one on a retry, and nobody is told twice. */
  eventId?: string;
}

/** Writes inbox rows for those who want them and signals their sockets. Returns who was told. */
export async function notify(tx: Database, notice: Notice): Promise<string[]> {
  const { recipients, topic, title, body, subject, actorId, at, eventId = randomUUID() } = notice;
  const isRecipient = Array.isArray(recipients)
    ? sql`${users.id} = any(${sql.param(recipients)}::uuid[])`
    : recipients;
  const mayHearFromActor = actorId
    ? sql`${users.id} <> ${actorId} and ${isUnblocked(actorId, users.id)}`
    : sql`true`;

  const { rows } = await tx.execute<{ user_id: string }>(sql`
    insert into notifications
      (event_id, user_id, actor_id, topic, title, body, subject_type, subject_id, created_at)
    select ${eventId}::uuid, ${users.id}, ${actorId}::uuid, ${topic}, ${title}, ${body},
      ${subject.type}, ${subject.id}::uuid, ${at.toISOString()}::timestamptz
    from ${users}
    where (${isRecipient}) and ${isActive} and ${mayHearFromActor}
      and ${topic} <> all(${users.mutedTopics})
    on conflict do nothing
    returning user_id`);

  const userIds = rows.map((row) => row.user_id);
  await sendSignal(tx, { kind: 'notification', userIds, eventId });
  return userIds;
}
