import { randomUUID } from 'node:crypto';
import { REPORT_TARGETS } from '@dos/core/api/safety';
import { eq } from 'drizzle-orm';
import { afterAll, expect, it } from 'vitest';
import { addDog, ok, startTestServer } from '../../../test/harness';
import { reports } from '../../db/schema/safety';

const server = await startTestServer();
afterAll(server.close);

const report = (user, targetType, targetId, id?) =>
  user.post('/reports', { id, targetType, targetId, reason: 'Spam' });

it('files one report for a retried submit', async () => {
  const [reporter, owner] = [await server.signUp(), await server.signUp()];
  const [dog, id] = [await addDog(owner), randomUUID()];
  await Promise.all(
    [report(reporter, 'dog', dog.id, id), report(reporter, 'dog', dog.id, id)].map(ok),
  );
  expect(await server.db.select().from(reports).where(eq(reports.targetId, dog.id))).toMatchObject([
    { reporterId: reporter.id, reason: 'Spam' },
  ]);
});

it('keeps the reason as it was last sent', async () => {
  const [reporter, { id: targetId }, id] = [
    await server.signUp(),
    await server.signUp(),
    randomUUID(),
  ];
  await ok(report(reporter, 'user', targetId, id));
  await ok(reporter.post('/reports', { id, targetType: 'user', targetId, reason: 'And threats' }));
  expect(await server.db.select().from(reports).where(eq(reports.id, id))).toMatchObject([
    { reason: 'And threats' },
  ]);
});

it.each(REPORT_TARGETS)('refuses a %s that does not exist', async (type) => {
  expect((await report(await server.signUp(), type, randomUUID())).status).toBe(404);
});

it('refuses what the reporter cannot see, but a block shields nobody they know', async () => {
  const [owner, stranger, friend] = [
    await server.signUp(),
    await server.signUp(),
    await server.signUp(),
  ];
  const hidden = await addDog(owner, { isHidden: true });
  expect((await report(stranger, 'dog', hidden.id)).status).toBe(404);

  await server.befriend(owner, friend);
  await ok(owner.put(`/blocks/${stranger.id}`));
  await ok(owner.put(`/blocks/${friend.id}`));
  expect((await report(stranger, 'user', owner.id)).status).toBe(404);
  expect((await report(owner, 'user', stranger.id)).status).toBe(204);
  expect((await report(friend, 'user', owner.id)).status).toBe(204);
});
