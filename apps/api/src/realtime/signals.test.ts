import { randomUUID } from 'node:crypto';
import { afterAll, expect, it } from 'vitest';
import { startTestServer } from '../../test/harness';
import { sendSignal } from './signals';

const server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
afterAll(server.close);

it('delivers on commit only, to any number of users, past a subscriber that fails', async () => {
  const told: string[] = [];
  server.context.signals.subscribe({ onSignal: () => Promise.reject(new Error('Broken')) });
  server.context.signals.subscribe({ onSignal: ({ userIds }) => void told.push(...userIds) });
  const signal = {
    kind: 'message',
    conversationId: randomUUID(),
    messageId: randomUUID(),
  } as const;
  const userIds = Array.from({ length: 1000 }, () => randomUUID());

  const rolledBack = server.db.transaction(async (tx) => {
    await sendSignal(tx, { ...signal, userIds: [randomUUID()] });
    tx.rollback();
  });
  await expect(rolledBack).rejects.toThrow();
  await server.db.transaction((tx) => sendSignal(tx, { ...signal, userIds }));

  await expect.poll(() => told).toEqual(userIds);
});
