import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterAll, expect, it } from 'vitest';
import { startTestServer } from '../../test/harness';
import { postgresUrl } from '../../test/storage';
import { toRefusal } from '../http/errors';
import { registerDevice } from '../services/inbox/inbox';
import { users } from './schema/account/users';

const server = await startTestServer();
afterAll(server.close);
const { db } = server;

it.runIf(postgresUrl)('finishes both sides of a deadlock, each once', async () => {
  const pair = [await server.signUp({ name: 'A' }), await server.signUp({ name: 'B' })];
  const arrivals = [];
  const holdsFirst = pair.map(() => new Promise((resolve) => arrivals.push(resolve)));
  const mark = async (tx, { id }) => {
    const isUser = eq(users.id, id);
    const [{ displayName }] = await tx.select().from(users).where(isUser).for('update');
    await tx
      .update(users)
      .set({ displayName: `${displayName}+` })
      .where(isUser);
  };

  await Promise.all(
    [0, 1].map((side) =>
      db.transaction(async (tx) => {
        await mark(tx, pair[side]);
        arrivals[side]();
        await Promise.all(holdsFirst);
        await mark(tx, pair[1 - side]);
      }),
    ),
  );
  const replies = await Promise.all(pair.map((user) => user.get('/me')));
  expect(replies.map(({ body }) => body.displayName)).toEqual(['A++', 'B++']);
});

it('refuses a write whose record was deleted after the access check', async () => {
  const signedOutMeanwhile = { ...(await server.signUp()), sessionId: randomUUID() };
  const device = { platform: 'ios', token: 'device' };
  const error = await registerDevice(server.context, signedOutMeanwhile, device).catch((e) => e);
  expect(toRefusal(error).code).toBe('conflict');
});
