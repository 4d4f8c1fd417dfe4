import { randomUUID } from 'node:crypto';
import { afterAll, expect, it } from 'vitest';
import { ok, startTestServer } from '../../../test/harness';
import { devices } from '../../db/schema/inbox';
import { notify } from './notify';

const server = await startTestServer();
afterAll(server.close);

async function tell({ id }, title) {
  server.clock.advance({ seconds: 1 });
  const subject = { type: 'walk', id: randomUUID() } as const;
  await notify(server.db, {
    recipients: [id],
    topic: 'walks',
    title,
    body: '',
    subject,
    actorId: null,
    at: server.clock.now(),
  });
}

it('pages the inbox, and marks as read only what its owner has seen', async () => {
  const [user, other] = [await server.signUp(), await server.signUp()];
  await tell(other, 'Theirs');
  for (const title of ['One', 'Two', 'Three']) await tell(user, title);
  const first = await ok(user.get('/notifications?limit=2'));
  const second = await ok(user.get(`/notifications?cursor=${first.nextCursor}`));
  expect([...first.items, ...second.items].map(({ title }) => title)).toEqual([
    'Three',
    'Two',
    'One',
  ]);

  await ok(other.post('/notifications/read', { upToId: first.items[0].id }));
  await ok(user.post('/notifications/read', { upToId: first.items[1].id }));
  expect((await ok(user.get('/me/unread'))).inbox).toBe(1);
  expect((await ok(other.get('/me/unread'))).inbox).toBe(1);
});

it('keeps the latest registration of a session until it ends', async () => {
  const user = await server.signUp();
  for (const token of ['old', 'new']) await ok(user.put('/me/device', { platform: 'ios', token }));
  expect(await server.db.select().from(devices)).toMatchObject([{ platform: 'ios', token: 'new' }]);
  await ok(user.post('/auth/sign-out'));
  expect(await server.db.select().from(devices)).toEqual([]);
});
