import { randomUUID } from 'node:crypto';
import { afterAll, expect, it, vi } from 'vitest';
import { ok, startTestServer } from '../../../test/harness';
import { notifications } from '../../db/schema/inbox';
import { notify, type Notice } from './notify';

const server = await startTestServer();
afterAll(server.close);

it('tells each recipient once, except the actor, the muted and the blocked', async () => {
  const everyone = await Promise.all(Array.from({ length: 4 }, () => server.signUp()));
  const [actor, listener, muted, blocker] = everyone;
  await ok(muted.patch('/me', { mutedTopics: ['walks'] }));
  await server.block(blocker, actor);
  const onSignal = vi.fn();
  server.context.signals.subscribe({ onSignal });
  const notice: Notice = {
    recipients: everyone.map(({ id }) => id),
    topic: 'walks',
    title: 'Walk cancelled',
    body: 'Round the lake',
    subject: { type: 'walk', id: randomUUID() },
    actorId: actor.id,
    at: server.clock.now(),
    eventId: randomUUID(),
  };

  expect(await notify(server.db, notice)).toEqual([listener.id]);
  expect(await notify(server.db, notice)).toEqual([]);

  expect(await server.db.select().from(notifications)).toMatchObject([
    { userId: listener.id, title: 'Walk cancelled', subjectType: 'walk', readAt: null },
  ]);
  await expect
    .poll(() => onSignal.mock.calls)
    .toEqual([[{ kind: 'notification', userIds: [listener.id], eventId: notice.eventId }]]);
});
